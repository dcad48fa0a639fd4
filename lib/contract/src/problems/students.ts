import type { Wording } from './wording';

export const studentProblems = {} satisfies Record<string, Wording>;
