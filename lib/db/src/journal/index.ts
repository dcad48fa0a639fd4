// The journal is a file beside the backups that follows the journalled tables, so that a restore can bring them up to
// date. Triggers mark each changed row. Whichever process comes next gives the new marks a position, and each
// process copies the rows marked past its own file's position, so processes may share a folder or not.
import { batchOf, quote, readSelect, type Batch } from '../backup/rows';
import type { Database, Session } from '../database';
import { isDatabaseUnavailable, StorageError } from '../errors';
import { storedVersion } from '../migrate';
import { readSetting, storeSetting } from '../settings';
import { append, journalIn, readEnd, writeAnew } from './file';
import { listOf, objectOf } from './sql';
import { JOURNALLED, SHAPES, type Shape } from './tables';
import { installTriggers } from './triggers';

/** A file that is further behind than this is written anew. */
const MARKS_KEPT_MS = 3_600_000;
const SLACK_BYTES = 2 ** 20;

export interface Journal {
  /** Resolves once every change committed before the call is on the disk. */
  catchUp(): Promise<void>;
  /** Rejects while it cannot be written. */
  check(): Promise<void>;
}

async function* everyRow(tx: Session): AsyncGenerator<Batch> {
  for (const { name, key, columns } of SHAPES) {
    const entry = `json_build_object('key', ${objectOf(key, 't')}, 'row', ${objectOf(columns, 't')})`;
    yield* readSelect(tx, name, `select ${entry}::text as json from ${quote(name)} t`);
  }
}

const changedRows = (tx: Session, { name, key, columns }: Shape, after: number) =>
  tx.query<{ json: string; deleted: boolean }>(
    `select json_build_object('key', m.key, 'row', found.row)::text as json, found.row is null as deleted
     from (select distinct key from journal_marks where name = $1 and position > $2) m
     cross join jsonb_populate_record(null::${quote(name)}, m.key) k
     left join lateral (select ${objectOf(columns, 't')} as row from ${quote(name)} t
       where (${listOf(key, 't')}) = (${listOf(key, 'k')})) found on true`,
    [name, after],
  );

/** Null where appending will not do: the marks no longer reach back that far, or someone was erased. */
async function changesAfter(tx: Session, position: number): Promise<Batch[] | null> {
  const marked = await tx.query<{ name: string; first: number; last: number }>(
    'select name, min(position) as first, max(position) as last from journal_marks where position >= $1 group by name',
    [position],
  );
  if (!marked.some(({ first }) => first === position)) return null;
  const batches: Batch[] = [];
  for (const shape of SHAPES) {
    if (!marked.some(({ name, last }) => name === shape.name && last > position)) continue;
    const rows = await changedRows(tx, shape, position);
    if (JOURNALLED[shape.name]!.personal && rows.some(({ deleted }) => deleted)) return null;
    batches.push(batchOf(shape.name, rows));
  }
  return batches;
}

/** Gives the latest position. Backups carry it, with the folder, so that a restore finds a journal no older than they. */
async function numberMarks(tx: Session, folder: string): Promise<number> {
  const latest = Number(await readSetting(tx, 'journalPosition'));
  const position = Math.max(Date.now(), latest + 1);
  const numbered = await tx.query('update journal_marks set position = $1 where position is null returning 1', [
    position,
  ]);
  if (numbered.length === 0) return latest;
  await tx.query('delete from journal_marks where position < $1', [latest - MARKS_KEPT_MS]);
  await storeSetting(tx, 'journalPosition', String(position));
  await storeSetting(tx, 'journalFolder', folder);
  return position;
}

async function copyChanges(tx: Session, folder: string, path: string): Promise<void> {
  // Processes take turns, and each then reads one moment. The lock lets triggers go on marking.
  await tx.query('set transaction isolation level repeatable read');
  await tx.query('lock table journal_marks in share update exclusive mode');
  const position = await numberMarks(tx, folder);
  const end = await readEnd(path);
  if (end?.position === position) return;
  const changes = end && end.bytes < 2 * end.wholeBytes + SLACK_BYTES && (await changesAfter(tx, end.position));
  if (changes) return append(path, changes, { position, wholeBytes: end.wholeBytes });
  await writeAnew(path, { dataVersion: await storedVersion(tx), shapes: SHAPES }, everyRow(tx), position);
}

/** The database must already have its signing key. */
export async function openJournal(database: Database, folder: string): Promise<Journal> {
  await database.transaction(installTriggers);
  const path = journalIn(folder, (await readSetting(database, 'signingKey'))!);

  const copy = () =>
    database
      .transaction((tx) => copyChanges(tx, folder, path))
      .catch((cause: NodeJS.ErrnoException) => {
        // A socket's failure is the database's own.
        if (!cause.syscall || isDatabaseUnavailable(cause)) throw cause;
        const message = `Cannot write the journal in ${folder} (${cause.message}). DATA_DIR must be writable, with room.`;
        throw new StorageError('no_journal', message, { cause });
      });

  // Callers who wait together share the next run.
  let current = Promise.resolve();
  let next: Promise<void> | null = null;
  function start() {
    next = null;
    return (current = copy());
  }
  const catchUp = () => (next ??= current.then(start, start));
  await catchUp();
  return { catchUp, check: () => current.catch(catchUp) };
}
