import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import type { Session } from '../database';
import * as schema from '../schema';

const BATCH_ROWS = 500;

/** Rows stay JSON text from one database to the other, so no value is ever rounded on the way. */
export interface Batch {
  table: string;
  json: string;
}

export const batchOf = (table: string, rows: { json: string }[]): Batch => ({
  table,
  json: `[${rows.map((row) => row.json).join()}]`,
});

/** Every table, after the tables that it refers to. */
function tablesInOrder(): PgTable[] {
  const seen = new Set<PgTable>();
  const visit = (table: PgTable): PgTable[] => {
    if (seen.has(table)) return [];
    seen.add(table);
    return [...getTableConfig(table).foreignKeys.flatMap((key) => visit(key.reference().foreignTable)), table];
  };
  return Object.values<unknown>(schema).flatMap((value) => (is(value, PgTable) ? visit(value) : []));
}

export const quote = (name: string) => `"${name.replaceAll('"', '""')}"`;
export const tables = tablesInOrder();
export const tableNames = tables.map(getTableName);
export const allTables = tableNames.map(quote).join(', ');
// A server fills these just by running.
const bookkeeping: string[] = [schema.settings, schema.rateLimits, schema.journalMarks].map(getTableName);

export async function holdsData(session: Session): Promise<boolean> {
  const probes = tableNames
    .filter((name) => !bookkeeping.includes(name))
    .map((name) => `exists (table ${quote(name)})`);
  return (await session.query(`select 1 where ${probes.join(' or ')}`)).length > 0;
}

/** `select` gives each row as `json`. */
export async function* readSelect(tx: Session, table: string, select: string): AsyncGenerator<Batch> {
  await tx.query(`declare dump no scroll cursor for ${select}`);
  for (;;) {
    const rows = await tx.query<{ json: string }>(`fetch ${BATCH_ROWS} from dump`);
    if (rows.length === 0) break;
    yield batchOf(table, rows);
  }
  await tx.query('close dump');
}

export async function* readRows(tx: Session): AsyncGenerator<Batch> {
  for (const table of tableNames)
    yield* readSelect(tx, table, `select row_to_json(t.*)::text as json from ${quote(table)} t`);
}

export async function writeRows(tx: Session, batches: AsyncIterable<Batch>): Promise<void> {
  for await (const { table, json } of batches) {
    const name = quote(table);
    await tx.query(
      `insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, $1)`,
      [json],
    );
  }
  await advanceCounters(tx);
}

/** Rows that came with their own numbers leave the counters behind. */
export async function advanceCounters(tx: Session): Promise<void> {
  const counters = await tx.query<{ table: string; column: string; sequence: string }>(
    `select * from (
       select table_name::text as table, column_name::text as column,
         pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
       from information_schema.columns where table_schema = current_schema() and table_name = any($1::text[])
     ) columns where sequence is not null`,
    [tableNames],
  );
  for (const { table, column, sequence } of counters) {
    await tx.query(`select setval($1::text::regclass, max(${quote(column)})) from ${quote(table)}`, [sequence]);
  }
}
