import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import type { Database, Session } from '../database';
import { StorageError } from '../errors';
import { applyJournal, findJournal } from '../journal/apply';
import { noteContinuation, type FoundJournal } from '../journal/file';
import { dropTriggers } from '../journal/triggers';
import { migrate, readMigrations, refuseNewerData, storedVersion } from '../migrate';
import { storeSetting } from '../settings';
import { checkBackupFile, readBackupFile, writeBackupFile } from './file';
import { allTables, holdsData, readRows, writeRows, type Batch } from './rows';
import { withSlices } from './slices';

export { holdsData };

/** Writes one consistent state of the database, which may be in use. */
export async function backUp(database: Database, path: string): Promise<void> {
  const header = { dataVersion: await storedVersion(database), takenAt: new Date().toISOString() };
  const write = (batches: AsyncIterable<Batch>) => writeBackupFile(path, header, batches);
  if (database.kind !== 'postgres') return withSlices(database, write);
  return database.transaction((tx) => write(readRows(tx)), { snapshot: true });
}

/** An older backup is loaded into a scratch database of its own age, and the usual migrations bring it up to date. */
async function writeUpgradedRows(
  target: Session,
  path: string,
  dataVersion: number,
  journal: FoundJournal | null,
): Promise<void> {
  const { databaseOn, startEngine } = await import('../embedded/engine');
  const dataDir = await mkdtemp(join(tmpdir(), 'tasmee-upgrade-'));
  try {
    const scratch = databaseOn(await startEngine({ dataDir }), 'embedded');
    try {
      await scratch.transaction((tx) => migrate(tx, dataVersion));
      await scratch.transaction((tx) => writeRows(tx, readBackupFile(path)));
      if (journal) {
        await scratch.transaction((tx) => migrate(tx, journal.dataVersion));
        await scratch.transaction((tx) => applyJournal(tx, journal));
      }
      await scratch.transaction((tx) => migrate(tx));
      await scratch.transaction((tx) => writeRows(target, readRows(tx)));
    } finally {
      await scratch.close();
    }
  } finally {
    await rm(dataDir, { recursive: true });
  }
}

interface RestoreOptions {
  /** Where the restored server will keep its journal. One is also looked for beside the backup, and where it was then. */
  journalFolder?: string;
  /** Runs before the commit, unless a complete journal was applied. */
  whenUnsure?: (tx: Session) => Promise<void>;
  /** The server's time, which tests move. */
  now?: number;
}

/** Fills an empty database from a backup and its server's journal: wholly, or not at all. */
export async function restore(database: Database, path: string, options: RestoreOptions = {}) {
  const { journalFolder, whenUnsure, now = Date.now() } = options;
  const { dataVersion, takenAt, settings } = await checkBackupFile(path);
  const folders = [dirname(resolve(path)), ...(journalFolder ? [journalFolder] : [])];
  const found = await findJournal(settings, folders);
  const journal = found && found.dataVersion >= dataVersion ? found : null;
  refuseNewerData(journal?.dataVersion ?? dataVersion);
  await database.transaction(async (tx) => {
    await tx.query(`lock table ${allTables}`);
    if (await holdsData(tx)) {
      throw new StorageError(
        'not_empty',
        'This database already holds data, and nothing was changed. Restore into a new DATA_DIR or an empty PostgreSQL database.',
      );
    }
    await dropTriggers(tx);
    await tx.query(`truncate ${allTables}`);
    if (dataVersion < readMigrations().length) await writeUpgradedRows(tx, path, dataVersion, journal);
    else {
      await writeRows(tx, readBackupFile(path));
      if (journal) await applyJournal(tx, journal);
    }
    if (!journal?.isComplete) await whenUnsure?.(tx);

    // Phones see the new epoch, and resend what the backup lacks.
    await storeSetting(tx, 'epoch', randomUUID());
    await storeSetting(tx, 'restoredAt', new Date(now).toISOString());
    // Earlier journals are too old for any backup from now on.
    const latest = journal?.position ?? Number(settings.journalPosition ?? 0);
    await storeSetting(tx, 'journalPosition', String(Math.max(Date.now(), latest + 1)));
    await tx.query(`analyze ${allTables}`);
    // The older backups beside that journal must lead to the one that succeeds it.
    if (journalFolder && journal?.isComplete && dirname(journal.path) !== journalFolder)
      await noteContinuation(journal.path, journalFolder);
  });
  return { takenAt, journal };
}
