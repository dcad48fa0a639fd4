import type { Wording } from './wording';

export const accountProblems = {} satisfies Record<string, Wording>;
