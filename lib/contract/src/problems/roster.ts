import type { Wording } from './wording';

export const rosterProblems = {} satisfies Record<string, Wording>;
