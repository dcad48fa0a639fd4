import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database, Session } from '../database';
import { StorageError } from '../errors';
import { migrate, readMigrations, refuseNewerData, storedVersion } from '../migrate';
import { settings } from '../schema';
import { checkBackupFile, readBackupFile, writeBackupFile, type Header } from './file';
import { allTables, holdsData, readRows, writeRows } from './rows';

export { holdsData };

/** Writes one consistent state of the database, which may be in use. */
export function backUp(database: Database, path: string): Promise<void> {
  return database.transaction(
    async (tx) => {
      const header = { dataVersion: await storedVersion(tx), takenAt: new Date().toISOString() };
      await writeBackupFile(path, header, readRows(tx));
    },
    { snapshot: true },
  );
}

/** An older backup is loaded into a scratch database of its own age, and the usual migrations bring it up to date. */
async function writeUpgradedRows(target: Session, path: string, dataVersion: number): Promise<void> {
  const { databaseOn, startEngine } = await import('../embedded/engine');
  const dataDir = await mkdtemp(join(tmpdir(), 'tasmee-upgrade-'));
  try {
    const scratch = databaseOn(await startEngine({ dataDir }), 'embedded');
    try {
      await scratch.transaction((tx) => migrate(tx, dataVersion));
      await scratch.transaction((tx) => writeRows(tx, readBackupFile(path)));
      await scratch.transaction((tx) => migrate(tx));
      await scratch.transaction((tx) => writeRows(target, readRows(tx)));
    } finally {
      await scratch.close();
    }
  } finally {
    await rm(dataDir, { recursive: true });
  }
}

/** Fills an empty database from a backup: wholly, or not at all. */
export async function restore(database: Database, path: string): Promise<Header> {
  const header = await checkBackupFile(path);
  refuseNewerData(header.dataVersion);
  await database.transaction(async (tx) => {
    await tx.query(`lock table ${allTables}`);
    if (await holdsData(tx)) {
      throw new StorageError(
        'not_empty',
        'This database already holds data, and nothing was changed. Restore into a new DATA_DIR or an empty PostgreSQL database.',
      );
    }
    await tx.query(`truncate ${allTables}`);
    if (header.dataVersion === readMigrations().length) await writeRows(tx, readBackupFile(path));
    else await writeUpgradedRows(tx, path, header.dataVersion);

    // Phones see the new epoch, and resend what the backup lacks.
    const value = randomUUID();
    await tx.orm
      .insert(settings)
      .values({ key: 'epoch', value })
      .onConflictDoUpdate({ target: settings.key, set: { value } });
    await tx.query(`analyze ${allTables}`);
  });
  return header;
}
