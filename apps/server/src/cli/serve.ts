import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Database } from '@tasmee/db';
import { pino } from 'pino';
import { DEMO_ACCOUNT, seedDemo } from '../demo/seed';
import { loggable } from '../http/errors';
import { startServer } from '../server';
import { keepDailyBackups } from './daily-backups';
import { acceptOperations, withDatabase } from './operations';
import type { Settings } from './settings';

const STOP_LIMIT_MS = 20_000;

// Beside the bundle. Run from source, this folder is the code that serves it, and there is only the API.
const webDir = fileURLToPath(new URL('../web', import.meta.url));
const familyDir = fileURLToPath(new URL('../family', import.meta.url));

/** Repeats are ignored: under npm, one Ctrl+C arrives twice. */
const stopSignal = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });

async function runUntilStopped(
  database: Database,
  { location, backupFolder, logLevel, server }: Settings,
  note: string,
) {
  const logger = pino({ level: logLevel });
  const stopped = stopSignal();
  const { url, close } = await startServer({
    ...server,
    database,
    logger,
    webDir: existsSync(join(webDir, 'index.html')) ? webDir : undefined,
    familyDir,
    journalFolder: server.demo ? undefined : backupFolder,
  });
  const address = server.publicUrl ?? url;
  const stops: (() => Promise<unknown>)[] = [close];
  try {
    if ('dir' in location) {
      stops.push(await acceptOperations(database, location.dir, address));
      stops.push(
        keepDailyBackups(database, backupFolder, (error) =>
          logger.error({ error: loggable(error) }, 'daily backup failed'),
        ),
      );
    }
    if (server.demo) await seedDemo(url);
    console.log(`Tasmee is running at ${address}\n${note}`);
    await stopped;
  } finally {
    // Whatever was acknowledged is already on the disk, so a stop that hangs can be cut short.
    setTimeout(() => process.exit(1), STOP_LIMIT_MS).unref();
    await Promise.all(stops.map((stop) => stop()));
  }
}

export function serve(settings: Settings): Promise<void> {
  const { location } = settings;
  const note = `Its data is in ${'dir' in location ? location.dir : 'PostgreSQL'}. Stop it with Ctrl+C.`;
  return withDatabase(location, (database) => runUntilStopped(database, settings, note));
}

/** Touches no stored data and sends no mail, whatever the environment says. */
export function serveDemo(settings: Settings): Promise<void> {
  const demo: Settings = {
    ...settings,
    location: { memory: true },
    server: { ...settings.server, smtpUrl: undefined, demo: DEMO_ACCOUNT },
  };
  return withDatabase(demo.location, async (database) => {
    const note = `This is a demo: nothing is kept once it stops. Sign in as ${DEMO_ACCOUNT.email} with ${DEMO_ACCOUNT.password}.`;
    await runUntilStopped(database, demo, note);
  });
}
