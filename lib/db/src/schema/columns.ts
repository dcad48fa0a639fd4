import { bigint, timestamp } from 'drizzle-orm/pg-core';

export const moment = (name: string) => timestamp(name, { withTimezone: true });

export const createdAt = () => moment('created_at').notNull().defaultNow();

/** The circle's version at the row's last change. Phones pull the rows past the version that they hold. */
export const version = (name = 'version') => bigint(name, { mode: 'number' }).notNull().default(0);
