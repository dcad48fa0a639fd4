import type { Handlers } from '../http/handlers';

export const accountHandlers = {} satisfies Handlers;
