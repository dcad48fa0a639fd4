import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export interface Session {
  orm: PgDatabase<PgQueryResultHKT>;
  /**
   * Plain SQL, for hot paths. Both engines give `date` as 'YYYY-MM-DD', `timestamptz` as a Date, `int8` as a number,
   * `numeric` as a string and JSON parsed. An array parameter is a SQL array, so pass JSON as text.
   */
  query<Row>(text: string, params?: unknown[]): Promise<Row[]>;
}

export interface Database extends Session {
  kind: 'embedded' | 'postgres' | 'memory';
  /**
   * Inside `work` use only `tx`: the embedded engine has one connection, so the database itself would wait forever.
   * `snapshot` reads one consistent state and refuses writes.
   */
  transaction<T>(work: (tx: Session) => Promise<T>, options?: { snapshot?: boolean }): Promise<T>;
  /** Hears `pg_notify`. `onResume` is called after a gap in which payloads may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onResume?: () => void): Promise<() => Promise<void>>;
  /** Grows whenever a statement of this process changes a journalled row, before that statement returns. */
  journalNotices(): number;
  close(): Promise<void>;
}

export const SNAPSHOT_MODE = 'isolation level repeatable read, read only';

export const JOURNAL_NOTICE = 'tasmee_journal';

export function noticeCounter() {
  let count = 0;
  return {
    onNotice: ({ message }: { message?: string }) => void (message === JOURNAL_NOTICE && count++),
    journalNotices: () => count,
  };
}
