import * as z from 'zod';
import { circle, createCircleBody, searchQuery, updateCircleBody } from '../schemas/circles';
import { overview, overviewFileQuery, overviewQuery, statistics, statisticsQuery } from '../schemas/statistics';
import { student } from '../schemas/students';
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
  getOverview: {
    method: 'get',
    path: '/facility/statistics',
    summary: 'The figures of every circle that an admin or supervisor oversees',
    openTo: 'member',
    query: overviewQuery,
    reply: overview,
  },
  exportOverview: {
    method: 'get',
    path: '/facility/statistics/export',
    summary: 'The same figures as a spreadsheet',
    openTo: 'member',
    query: overviewFileQuery,
    reply: 'file',
  },
  searchStudents: {
    method: 'get',
    path: '/students',
    summary: 'Up to 50 active students within reach whose name holds every word given',
    openTo: 'member',
    query: searchQuery,
    reply: z.array(student),
  },
} as const satisfies Record<string, Route>;
