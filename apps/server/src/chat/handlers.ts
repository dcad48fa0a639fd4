import type { Handlers } from '../http/handlers';

export const chatHandlers = {} satisfies Handlers;
