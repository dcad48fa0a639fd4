import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createdAt, moment } from './columns';
import { facilityId } from './facility';
import { students } from './students';

export const messages = pgTable(
  'messages',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    /** A circle's id names its group, and a student's id the parent's private thread. */
    conversationId: uuid('conversation_id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    /** A teacher's id, or the student's for a message from the family. */
    senderId: uuid('sender_id').notNull(),
    senderRole: text('sender_role').$type<'teacher' | 'parent' | 'student'>().notNull(),
    text: text('text').notNull(),
    clientId: text('client_id'),
    sentAt: moment('sent_at').notNull().defaultNow(),
  },
  (table) => [
    index('messages_by_conversation').on(table.facilityId, table.conversationId, table.sequence),
    uniqueIndex('messages_by_client_id').on(table.facilityId, table.conversationId, table.senderId, table.clientId),
  ],
);

/** A parent's or student's private way into the chat. Revoking it deletes the row. */
export const memberLinks = pgTable(
  'member_links',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    studentId: uuid('student_id')
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    member: text('member').$type<'parent' | 'student'>().notNull(),
    tokenHash: text('token_hash').notNull().unique(),
    pushToken: text('push_token'),
    openedAt: moment('opened_at'),
    createdAt: createdAt(),
  },
  (table) => [index('member_links_by_student').on(table.facilityId, table.studentId)],
);
