import { existsSync } from 'node:fs';
import type { Database } from './database';
import { clusterIn } from './files';
import { dropOutdatedTriggers } from './journal/triggers';
import { migrate } from './migrate';

export type DatabaseLocation = { url: string } | { dir: string } | { memory: true };

// Each engine is loaded only when used: the embedded one costs far more memory than the whole server.
async function connect(location: DatabaseLocation): Promise<Database> {
  if ('url' in location) return (await import('./postgres')).connectPostgres(location.url);
  if ('dir' in location) return (await import('./embedded/folder')).openFolder(location.dir);
  return (await import('./embedded/engine')).openMemory();
}

/** Opens a database and brings it up to this release's schema. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const database = await connect(location);
  try {
    await database.transaction((tx) => dropOutdatedTriggers(tx).then(() => migrate(tx)));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Whether `openDatabase({ dir })` would find a database there, rather than make one. */
export const isDatabaseFolder = (dir: string) => existsSync(clusterIn(dir));
