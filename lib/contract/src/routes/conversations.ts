import * as z from 'zod';
import { conversation, linkHolder, memberChoice, memberLink } from '../schemas/conversations';
import type { Route } from './route';

export const conversationRoutes = {
  listConversations: {
    method: 'get',
    path: '/circles/:id/conversations',
    summary: "A circle's group and its parents' threads",
    openTo: 'member',
    reply: z.array(conversation),
  },
  createMemberLink: {
    method: 'post',
    path: '/students/:id/parent-link',
    summary: 'Make a private chat link for a parent or student',
    openTo: 'member',
    body: memberChoice,
    reply: memberLink,
    status: 201,
  },
  revokeMemberLink: {
    method: 'delete',
    path: '/students/:id/parent-link',
    summary: 'Revoke a private chat link',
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
} as const satisfies Record<string, Route>;
