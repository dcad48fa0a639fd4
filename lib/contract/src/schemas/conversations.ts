import { LIMITS, withoutDirectionMarks } from '@tasmee/rules';
import * as z from 'zod';
import { freeText, id, says } from './fields';

const member = z.enum(['parent', 'student']);
export type FamilyMember = z.infer<typeof member>;

const linkState = z.enum(['none', 'shared', 'opened']);
export type LinkState = z.infer<typeof linkState>;

const thread = z.object({
  id,
  kind: z.enum(['circle', 'parent']),
  studentId: id.optional(),
  name: z.string().describe("The circle's or the student's"),
});

export const conversation = thread
  .extend({
    links: z.object({ parent: linkState, student: linkState }).optional(),
    endedLinks: z.array(member).optional().describe('Whose link ended by itself, so that they need a new one'),
    latest: z.object({ text: z.string(), sentAt: z.string() }).nullable().describe('Of the unread ones, if any'),
    unread: z.int().describe('Messages from families that no teacher has seen'),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversation>;

export const unreadCount = z.object({ circleId: id, unread: z.int() }).meta({ id: 'UnreadCount' });

export const memberChoice = z.object({ member: member.optional() });

export const memberLink = z.object({ url: z.string(), token: z.string() }).meta({ id: 'MemberLink' });

const familyThread = thread.extend({ heardAt: z.string().nullable().describe('When someone else last wrote in it') });

export const linkHolder = z
  .object({ member, studentId: id, studentName: z.string(), conversations: z.array(familyThread) })
  .meta({ id: 'LinkHolder' });
export type LinkHolder = z.infer<typeof linkHolder>;

const messageText = freeText(LIMITS.messageLength, 'message_length')
  .refine((text) => withoutDirectionMarks(text).trim() !== '', says('message_empty'))
  .trim();

/** What a member sends over the chat's socket. */
export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), conversationId: id }),
  z.object({ type: z.literal('earlier'), conversationId: id, before: id }),
  z.object({ type: z.literal('read'), conversationId: id, upTo: id }),
  z.object({
    type: z.literal('message'),
    conversationId: id,
    text: messageText,
    clientId: freeText(100, 'invalid_field').optional(),
  }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export interface ChatMessage {
  id: string;
  conversationId: string;
  /** A teacher's id, or the student's for a message from the family. */
  senderId: string;
  senderRole: 'teacher' | FamilyMember;
  /** The teacher's or the student's name; empty once the account is deleted. */
  senderName: string;
  text: string;
  sentAt: string;
  clientId: string | null;
  /** For the teacher: a family's message that is still to be marked read. */
  unread: boolean;
}

export type ServerFrame =
  | { type: 'history' | 'earlier'; conversationId: string; messages: ChatMessage[]; more: boolean }
  | ({ type: 'message' } & ChatMessage)
  | { type: 'withdrawn'; conversationId: string; id: string }
  | { type: 'error'; code: string; message: string };
