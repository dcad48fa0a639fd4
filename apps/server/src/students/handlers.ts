import type { Handlers } from '../http/handlers';

export const studentHandlers = {} satisfies Handlers;
