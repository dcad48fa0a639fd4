import type { Wording } from './wording';

export const facilityProblems = {} satisfies Record<string, Wording>;
