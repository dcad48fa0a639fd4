import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** A family wrote it, and no teacher has seen it. So the mark passes with the circle. */
    unread: boolean('unread').notNull().default(false),
  },
  (table) => [
    index('messages_by_conversation').on(table.facilityId, table.conversationId, table.sequence),
    index('messages_unread')
      .on(table.facilityId, table.conversationId)
      .where(sql`${table.unread}`),
    uniqueIndex('messages_by_client_id').on(table.facilityId, table.conversationId, table.senderId, table.clientId),
  ],
);

/** A parent's or student's private way in. Revoking it on purpose deletes the row. */
export const memberLinks = pgTable(
  'member_links',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    studentId: uuid('student_id')
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    member: text('member').$type<'parent' | 'student'>().notNull(),
    /** Null once the link has ended by itself, and the family needs a new one. */
    tokenHash: text('token_hash').unique(),
    /** They may have kept a copy, so it works only while they teach the student. */
    makerId: uuid('maker_id'),
    pushToken: text('push_token'),
    openedAt: moment('opened_at'),
    createdAt: createdAt(),
  },
  (table) => [index('member_links_by_student').on(table.facilityId, table.studentId)],
);
