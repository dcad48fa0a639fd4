import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** What every server process must agree on: the signing key, and the epoch that a restore renews. */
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
