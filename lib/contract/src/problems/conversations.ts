import type { Wording } from './wording';

export const conversationProblems = {} satisfies Record<string, Wording>;
