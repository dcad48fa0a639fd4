import * as z from 'zod';
import { changes, changesQuery } from '../schemas/changes';
import {
  attendanceBody,
  attendanceRecord,
  historyQuery,
  recitationBody,
  recitationRecord,
  studentDay,
  syncBody,
  syncReply,
} from '../schemas/records';
import type { Route } from './route';

export const recordRoutes = {
  putAttendance: {
    method: 'put',
    path: '/students/:id/attendance/:date',
    summary: 'Mark a day; answers the record now stored',
    openTo: 'member',
    body: attendanceBody,
    reply: attendanceRecord,
  },
  putRecitation: {
    method: 'put',
    path: '/students/:id/recitations/:date',
    summary: 'Record a recitation; answers the record now stored',
    openTo: 'member',
    body: recitationBody,
    reply: recitationRecord,
  },
  listAttendance: {
    method: 'get',
    path: '/students/:id/attendance',
    summary: 'Attendance, newest first',
    openTo: 'member',
    query: historyQuery,
    reply: z.array(attendanceRecord),
  },
  listRecitations: {
    method: 'get',
    path: '/students/:id/recitations',
    summary: 'Recitations, newest first, without the removed ones',
    openTo: 'member',
    query: historyQuery,
    reply: z.array(recitationRecord),
  },
  listDays: {
    method: 'get',
    path: '/students/:id/days',
    summary: 'Marks and recitations together, newest first, with every range filled in',
    openTo: 'member',
    query: historyQuery,
    reply: z.array(studentDay),
  },
  pushRecords: {
    method: 'post',
    path: '/sync',
    summary: 'Send up to 500 records, each judged on its own',
    openTo: 'teacher',
    body: syncBody,
    reply: syncReply,
  },
  pullChanges: {
    method: 'get',
    path: '/changes',
    summary: "What changed within the teacher's reach since a cursor",
    openTo: 'teacher',
    query: changesQuery,
    reply: changes,
  },
} as const satisfies Record<string, Route>;
