import * as z from 'zod';
import { circle, createCircleBody, updateCircleBody } from '../schemas/circles';
import { statistics, statisticsQuery } from '../schemas/statistics';
import type { Route } from './route';

export const circleRoutes = {
  listCircles: {
    method: 'get',
    path: '/circles',
    summary: "The circles within the teacher's reach",
    openTo: 'member',
    reply: z.array(circle),
  },
  createCircle: {
    method: 'post',
    path: '/circles',
    summary: 'Add a circle',
    openTo: 'member',
    body: createCircleBody,
    reply: circle,
    status: 201,
  },
  updateCircle: {
    method: 'patch',
    path: '/circles/:id',
    summary: 'Change a circle; only an admin or its supervisor hands it over, or names a cover or assistants',
    openTo: 'member',
    body: updateCircleBody,
    reply: circle,
  },
  closeCircle: {
    method: 'delete',
    path: '/circles/:id',
    summary: 'Close a circle that has no active students, as an admin or its supervisor',
    openTo: 'member',
  },
  getStatistics: {
    method: 'get',
    path: '/circles/:id/statistics',
    summary: "A circle's figures over 7 or 30 days",
    openTo: 'member',
    query: statisticsQuery,
    reply: statistics,
  },
} as const satisfies Record<string, Route>;
