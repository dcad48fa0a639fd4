import type { Handlers } from '../http/handlers';

export const statisticsHandlers = {} satisfies Handlers;
