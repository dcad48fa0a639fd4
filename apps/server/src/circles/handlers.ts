import type { Handlers } from '../http/handlers';

export const circleHandlers = {} satisfies Handlers;
