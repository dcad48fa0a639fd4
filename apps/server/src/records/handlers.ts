import type { Handlers } from '../http/handlers';

export const recordHandlers = {} satisfies Handlers;
