import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '@tasmee/db';
import { backUp, holdsData } from '@tasmee/db/backup';

const KEPT = 7;
const CHECK_MS = 3_600_000;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.gz$/;

export async function takeDailyBackup(database: Database, folder: string, now: Date): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  const today = `daily-${now.toISOString().slice(0, 10)}.gz`;
  // Backups of an emptied database must not push out the ones that could refill it.
  if (names.includes(today) || !(await holdsData(database))) return;
  await backUp(database, join(folder, today));

  const expired = names
    .filter((name) => DAILY_NAME.test(name))
    .sort()
    .reverse()
    .slice(KEPT - 1);
  const abandoned = names.filter((name) => name.startsWith('daily-') && name.endsWith('.partial'));
  for (const name of [...expired, ...abandoned]) await rm(join(folder, name), { force: true });
}

/** Looks at start and then hourly, since a centre's computer may be on for only an hour or two a day. */
export function keepDailyBackups(database: Database, folder: string, onError: (error: unknown) => void) {
  let latest = Promise.resolve();
  const check = () => (latest = latest.then(() => takeDailyBackup(database, folder, new Date())).catch(onError));
  const timer = setInterval(check, CHECK_MS);
  void check();
  return () => {
    clearInterval(timer);
    return latest;
  };
}
