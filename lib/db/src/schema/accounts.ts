import type { Locale } from '@tasmee/rules';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, moment } from './columns';
import { teachers } from './facility';

const teacherId = () =>
  uuid('teacher_id')
    .notNull()
    .references(() => teachers.id, { onDelete: 'cascade' });

/** One per device. Every token names its sign-in, and dies with it. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    teacherId: teacherId(),
    /** Null while this device has notifications off. */
    pushToken: text('push_token'),
    /** The language that this device shows. Null follows the account's. */
    locale: text('locale').$type<Locale>(),
    createdAt: createdAt(),
  },
  (table) => [index('sign_ins_by_teacher').on(table.teacherId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text('hash').primaryKey(),
    signInId: uuid('sign_in_id')
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** The token that this one succeeds, which works until this one is used. */
    parentHash: text('parent_hash'),
    createdAt: createdAt(),
  },
  (table) => [index('refresh_tokens_by_sign_in').on(table.signInId)],
);

export const passwordResets = pgTable(
  'password_resets',
  { hash: text('hash').primaryKey(), teacherId: teacherId(), expiresAt: moment('expires_at').notNull() },
  (table) => [index('password_resets_by_teacher').on(table.teacherId)],
);
