import * as z from 'zod';
import { conversation, linkHolder, memberChoice, memberLink, unreadCount } from '../schemas/conversations';
import { circleMonth, monthQuery, progress, progressQuery } from '../schemas/progress';
import type { Route } from './route';

export const conversationRoutes = {
  listConversations: {
    method: 'get',
    path: '/circles/:id/conversations',
    summary: "A circle's group and its parents' threads",
    openTo: 'member',
    reply: z.array(conversation),
  },
  countUnread: {
    method: 'get',
    path: '/me/unread',
    summary: 'The circles that the caller teaches which have unread messages',
    openTo: 'member',
    reply: z.array(unreadCount),
  },
  createMemberLink: {
    method: 'post',
    path: '/students/:id/parent-link',
    summary: 'Make a private link for a parent or student',
    openTo: 'member',
    body: memberChoice,
    reply: memberLink,
    status: 201,
  },
  revokeMemberLink: {
    method: 'delete',
    path: '/students/:id/parent-link',
    summary: 'Revoke a private link',
    openTo: 'member',
    query: memberChoice,
    body: memberChoice,
  },
  openMemberLink: {
    method: 'get',
    path: '/me/link',
    summary: 'Whose link the token is, and the conversations that it opens',
    openTo: 'bearer',
    reply: linkHolder,
  },
  readProgress: {
    method: 'get',
    path: '/me/progress',
    summary: "How the student of a link's token is doing",
    openTo: 'bearer',
    query: progressQuery,
    reply: progress,
  },
  readCircleMonth: {
    method: 'get',
    path: '/circles/:id/month',
    summary: "31 days of each active student's records, for their reports",
    openTo: 'member',
    query: monthQuery,
    reply: circleMonth,
  },
} as const satisfies Record<string, Route>;
