import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { teachers } from '@tasmee/db';
import { openTestDatabase } from '@tasmee/db/testing';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { expect, onTestFinished, test } from 'vitest';
import { takeDailyBackup } from './daily-backups';

test("the last seven days' backups are kept, other files are left, and an empty database replaces none", async () => {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  const folder = temporaryFolder();
  for (const name of ['before-upgrade.gz', 'daily-2027-01-01.gz.partial']) writeFileSync(join(folder, name), '');
  await database.orm.insert(teachers).values({ email: 'a@example.test', passwordHash: '', name: 'A', gender: 'male' });

  for (let day = 10; day <= 19; day++) {
    for (const hour of ['08', '20']) await takeDailyBackup(database, folder, new Date(`2027-01-${day}T${hour}:00Z`));
  }
  await database.orm.delete(teachers);
  await takeDailyBackup(database, folder, new Date('2027-01-20T08:00Z'));

  const week = [13, 14, 15, 16, 17, 18, 19].map((day) => `daily-2027-01-${day}.gz`);
  expect(readdirSync(folder).sort()).toEqual(['before-upgrade.gz', ...week]);
});
