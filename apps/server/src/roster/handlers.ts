import type { Handlers } from '../http/handlers';

export const rosterHandlers = {} satisfies Handlers;
