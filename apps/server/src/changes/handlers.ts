import type { Handlers } from '../http/handlers';

export const changeHandlers = {} satisfies Handlers;
