import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Session } from './database';
import { StorageError } from './errors';
import { upgradeTeaching } from './upgrades/teaching';

const MIGRATION_LOCK = 0x7a5_3ee;

/** What SQL cannot do. Each runs after the migration that brings the data to its version. */
const DATA_STEPS: Record<number, (tx: Session) => Promise<void>> = { 3: upgradeTeaching };

/** The release bundle keeps the folder at the same relative place. */
export const readMigrations = () =>
  readMigrationFiles({ migrationsFolder: fileURLToPath(new URL('../migrations', import.meta.url)) });

/** A version is the number of migrations applied. */
export async function storedVersion(session: Session): Promise<number> {
  const [row] = await session.query<{ version: number | null }>('select max(version) as version from schema_versions');
  return row?.version ?? 0;
}

export function refuseNewerData(version: number): void {
  const known = readMigrations().length;
  if (version <= known) return;
  throw new StorageError(
    'newer_data',
    `This data was written by a newer release of Tasmee (data version ${version}; this release reads up to ${known}). ` +
      'Install the newer release. Nothing was changed.',
  );
}

/** Run it in a transaction: processes that start together then take turns, and a failed upgrade changes nothing. */
export async function migrate(tx: Session, upTo = Infinity): Promise<void> {
  await tx.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  await tx.query(
    'create table if not exists schema_versions (version integer primary key, applied_at timestamptz not null default now())',
  );
  let version = await storedVersion(tx);
  refuseNewerData(version);
  for (const migration of readMigrations().slice(version, upTo)) {
    for (const statement of migration.sql) await tx.query(statement);
    await DATA_STEPS[++version]?.(tx);
    await tx.query('insert into schema_versions (version) values ($1)', [version]);
  }
}
