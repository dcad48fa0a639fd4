import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { dropSliceTriggers } from '../backup/slices';
import type { Database } from '../database';
import { clusterIn, syncPath } from '../files';
import { databaseOn, startEngine } from './engine';
import { lockFolder } from './lock';
import { startRestarting } from './restarting';

export const CHECKPOINT_MS = 60_000;
export const VACUUM_MS = 3_600_000;

/** Made aside and then renamed, so that a crash during the first start leaves no half-made database. */
async function create(cluster: string): Promise<void> {
  const draft = `${cluster}.new`;
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { mode: 0o700 });
  await (await startEngine({ dataDir: draft })).close();
  for (const name of ['.', ...(await readdir(draft, { recursive: true }))]) syncPath(join(draft, name));
  await rename(draft, cluster);
  syncPath(join(cluster, '..'));
}

/** A table at a time, so that requests get their turn in between. */
async function vacuum(database: Database, closing: AbortSignal): Promise<void> {
  const tables = await database.query<{ name: string }>(
    `select oid::regclass::text as name from pg_class
     where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'pg_catalog')`,
  );
  for (const { name } of tables) {
    if (!closing.aborted) await database.query(`vacuum analyze ${name}`);
    await nextTurn();
  }
}

/** The embedded engine has no background workers: left alone, its log and its dead rows grow without end. */
function scheduleUpkeep(database: Database): () => void {
  const closing = new AbortController();
  const every = (ms: number, work: () => Promise<unknown>) =>
    setInterval(() => work().catch((error) => process.emitWarning(`Database upkeep failed: ${error}`)), ms).unref();
  const timers = [
    every(CHECKPOINT_MS, () => database.query('checkpoint')),
    every(VACUUM_MS, () => vacuum(database, closing.signal)),
  ];
  return () => {
    timers.forEach(clearInterval);
    closing.abort();
  };
}

export async function openFolder(path: string): Promise<Database> {
  const dir = resolve(path);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  const unlock = await lockFolder(dir);
  try {
    const cluster = clusterIn(dir);
    if (!existsSync(cluster)) await create(cluster);
    const database = databaseOn(await startRestarting(cluster), 'embedded');
    await dropSliceTriggers(database);
    const stopUpkeep = scheduleUpkeep(database);
    let closing: Promise<void> | undefined;
    return {
      ...database,
      close() {
        stopUpkeep();
        return (closing ??= database.close().finally(unlock));
      },
    };
  } catch (error) {
    await unlock();
    throw error;
  }
}
