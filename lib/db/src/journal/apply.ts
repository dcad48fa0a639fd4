import { advanceCounters, quote } from '../backup/rows';
import type { Session } from '../database';
import { checkJournal, journalIn, readJournal, type FoundJournal } from './file';
import { listOf } from './sql';
import type { Shape } from './tables';

/** The latest journal of the backup's own server, unless it is older than the backup. */
export async function findJournal(settings: Record<string, string>, folders: string[]): Promise<FoundJournal | null> {
  const { signingKey, journalFolder, journalPosition = 0 } = settings;
  if (!signingKey) return null;
  const places = new Set(journalFolder ? [...folders, journalFolder] : folders);
  const found: FoundJournal[] = [];
  for (const folder of places) {
    const journal = await checkJournal(journalIn(folder, signingKey));
    if (journal && journal.position >= Number(journalPosition)) found.push(journal);
    for (const later of journal?.continuedIn ?? []) places.add(later);
  }
  return found.sort((a, b) => b.position - a.position || Number(b.isComplete) - Number(a.isComplete))[0] ?? null;
}

/** Rows may then change in any order. Gives the way back, which checks them all. */
async function deferForeignKeys(tx: Session): Promise<() => Promise<void>> {
  const keys = await tx.query<{ alter: string }>(
    `select format('alter table %s alter constraint %I', conrelid::regclass, conname) as alter from pg_constraint
     where contype = 'f' and not condeferrable and connamespace = quote_ident(current_schema())::regnamespace`,
  );
  for (const { alter } of keys) await tx.query(`${alter} deferrable initially deferred`);
  return async () => {
    await tx.query('set constraints all immediate');
    for (const { alter } of keys) await tx.query(`${alter} not deferrable`);
  };
}

/** The table's rows as the journal last saw them. */
const latestOf = ({ name, columns }: Shape) => `
  select ${listOf(columns, 'r')} from (
    select distinct on (key) row from journal_rows where name = '${name}' order by key, place desc
  ) e, jsonb_populate_record(null::${quote(name)}, e.row) r where e.row is not null`;

/** Ends a write so that it notes the students whom it touched. */
function notingStudents({ name, columns }: Shape, write: string): string {
  const student = name === 'students' ? 'id' : columns.find((column) => column === 'student_id');
  if (!student) return write;
  return `with written as (${write} returning t.${student}) insert into touched_students table written`;
}

const deleteGone = (shape: Shape) => `
  delete from ${quote(shape.name)} t where not exists (
    select from (${latestOf(shape)}) l where (${listOf(shape.key, 'l')}) = (${listOf(shape.key, 't')}))`;

function writeLatest(shape: Shape): string {
  const { name, key, columns } = shape;
  return `
    insert into ${quote(name)} as t (${listOf(columns)}) overriding system value ${latestOf(shape)}
    on conflict (${listOf(key)}) do update set (${listOf(columns)}) = row(${listOf(columns, 'excluded')})
    where (${listOf(columns, 't')}) is distinct from (${listOf(columns, 'excluded')})`;
}

/** A changed student's cached sums are stale, and what an erased one left behind has no foreign key to take it along. */
async function tidyStudents(tx: Session, journalled: Shape[]): Promise<void> {
  const caches = await tx.query<{ reset: string }>(
    `select format('%I = default', column_name) as reset from information_schema.columns
     where table_schema = current_schema() and table_name = 'students' and column_name <> all($1::text[])`,
    [journalled.find(({ name }) => name === 'students')!.columns],
  );
  await tx.query(`update students set ${caches.map(({ reset }) => reset).join()} where id in (table touched_students)`);
  const erased = '(table touched_students except select id from students)';
  await tx.query(`delete from messages where conversation_id in ${erased} or sender_id in ${erased}`);
  const holders = await tx.query<{ name: string }>(
    `select table_name as name from information_schema.columns
     where table_schema = current_schema() and column_name = 'student_id' and table_name <> all($1::text[])`,
    [journalled.map(({ name }) => name)],
  );
  for (const { name } of holders) await tx.query(`delete from ${quote(name)} where student_id in ${erased}`);
}

/** Makes the journalled tables what the journal holds. The database must be at the journal's data version. */
export async function applyJournal(tx: Session, journal: FoundJournal): Promise<void> {
  await tx.query('create temp table journal_rows (place serial, name text, key jsonb, row jsonb) on commit drop');
  await tx.query('create temp table touched_students (id uuid) on commit drop');
  for await (const { table, json } of readJournal(journal)) {
    await tx.query(
      'insert into journal_rows (name, key, row) select $1, * from jsonb_to_recordset($2::text::jsonb) as (key jsonb, row jsonb)',
      [table, json],
    );
  }
  await tx.query('analyze journal_rows');
  const checkForeignKeys = await deferForeignKeys(tx);
  // Deleted first, as a new account may have a deleted one's email.
  for (const write of [deleteGone, writeLatest])
    for (const shape of journal.shapes) await tx.query(notingStudents(shape, write(shape)));
  await tidyStudents(tx, journal.shapes);
  await checkForeignKeys();
  await advanceCounters(tx);
}
