import { backUp } from '@tasmee/db/backup';
import { openTestDatabase } from '@tasmee/db/testing';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { restoreServer } from '../cli/restore';
import { startTestServer } from './server';

/** A test server that keeps its journal, and can lose its database and be restored at the same address. */
export async function startRestorableServer(options = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'tasmee-restorable-'));
  const journalFolder = join(folder, 'journal');
  let running = await startTestServer({ ...options, journalFolder });
  let backups = 0;
  let stopping;
  const stop = () => (stopping ??= running.close());
  const server = {
    ...running,
    journalFolder,
    stop,
    /** Gives the file. */
    async backUp() {
      const file = join(folder, `${++backups}.gz`);
      await backUp(running.database, file);
      return file;
    },
    /** Gives what the command would print. */
    async restore(file, { journalLost = false, move = false } = {}) {
      await stop();
      if (journalLost) await rm(journalFolder, { recursive: true });
      const database = await openTestDatabase();
      const printed = await restoreServer(database, file, { journalFolder, move, now: options.now?.() });
      running = await startTestServer({ ...options, journalFolder, database, port: Number(new URL(server.url).port) });
      [server.database, stopping] = [database, undefined];
      return printed;
    },
    async close() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
  return server;
}
