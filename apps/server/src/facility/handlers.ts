import type { Handlers } from '../http/handlers';

export const facilityHandlers = {} satisfies Handlers;
