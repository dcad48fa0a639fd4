import { accountRoutes } from './accounts';
import { circleRoutes } from './circles';
import { conversationRoutes } from './conversations';
import { facilityRoutes } from './facility';
import { recordRoutes } from './records';
import { rosterRoutes } from './roster';
import { studentRoutes } from './students';

export type { Route } from './route';

/** The whole API. The server's router, the OpenAPI description and the app's client all come from it. */
export const routes = {
  ...accountRoutes,
  ...facilityRoutes,
  ...circleRoutes,
  ...studentRoutes,
  ...recordRoutes,
  ...conversationRoutes,
  ...rosterRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
