import { enrolManyBody, registerQuery, rosterQuery, rosterResult } from '../schemas/roster';
import type { Route } from './route';

export const rosterRoutes = {
  importRoster: {
    method: 'post',
    path: '/circles/:id/roster',
    summary: 'Enrol the students of a class list',
    openTo: 'member',
    query: rosterQuery,
    body: 'file',
    reply: rosterResult,
  },
  enrolMany: {
    method: 'post',
    path: '/circles/:id/students',
    summary: 'Enrol several students, all or none, skipping those already in the circle',
    openTo: 'member',
    body: enrolManyBody,
    reply: rosterResult,
  },
  exportRegister: {
    method: 'get',
    path: '/circles/:id/register',
    summary: "A circle's register as a spreadsheet",
    openTo: 'member',
    query: registerQuery,
    reply: 'file',
  },
} as const satisfies Record<string, Route>;
