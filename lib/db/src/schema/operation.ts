import { bigint, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** What every server process must agree on: the signing key, the journal's place, and a restore's `epoch` and `restoredAt`. */
export const settings = pgTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

/** The columns, and their order, are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

/** The rows that changed lately, by table name and primary key. Triggers add them, and the journal numbers them. */
export const journalMarks = pgTable(
  'journal_marks',
  {
    position: bigint('position', { mode: 'number' }),
    name: text('name').notNull(),
    key: jsonb('key').notNull(),
  },
  (table) => [index('journal_marks_by_position').on(table.position)],
);
