import { backUp, restore } from '@tasmee/db/backup';
import { openTestDatabase } from '@tasmee/db/testing';
import { ok, startTestServer } from '@tasmee/server/testing';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from '@tasmee/rules';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { at, deliver, offline } from '../../testing/sync/network';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { MINUTE } from '../../testing/sync/time';

const world = shareServer();
let folder;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'tasmee-restore-'))));
afterAll(() => rm(folder, { recursive: true }));

/** Takes a backup. The function it resolves to puts a server restored from that backup at the same address. */
async function takeBackup() {
  const file = join(folder, 'backup');
  await backUp(world.server.database, file);
  return async () => {
    const port = Number(new URL(world.server.url).port);
    await world.server.close();
    const database = await openTestDatabase();
    await restore(database, file);
    world.server = await startTestServer({ database, port, now: world.now });
  };
}

it('resends what the backup lacks, and shows as refused the records of a student it does not know', async () => {
  const { admin, phone, student, enrol } = await world.centre();
  const [yesterday, twoDaysAgo] = [addDays(phone.today, -1), addDays(phone.today, -2)];
  await phone.recite(student, { date: twoDaysAgo });
  await phone.mark(student, 'late', twoDaysAgo);
  await phone.sync();
  const restoreServer = await takeBackup();

  world.pass(MINUTE);
  const newcomer = await enrol({ name: 'Newcomer' });
  await phone.sync();
  await phone.mark(student, 'present', twoDaysAgo);
  await phone.recite(student, { date: yesterday, achievedPages: 3 });
  await phone.mark(student, 'absent', yesterday);
  await phone.recite(newcomer);
  await phone.sync();
  await phone.recite(student, { achievedPages: 2 });
  const before = (await phone.file(student)).history.days;

  await restoreServer();
  // The app dies between noticing the restore and resending.
  phone.network = (request) => {
    if (request.url === '/changes') phone.network = at('/sync', offline);
    return deliver(request);
  };
  await phone.trySync();
  await phone.start();
  phone.network = deliver;
  await phone.sync();

  expect(phone.unsent).toMatchObject([{ student: { name: 'Newcomer' }, delivery: { code: 'not_found' } }]);
  expect(await phone.file(newcomer)).toBeNull();
  expect((await phone.file(student)).history.days).toEqual(before);
  expect((await (await world.phoneOf(admin)).file(student)).history.days).toEqual(before);
  expect(await ok(admin.get(`/students/${student.id}`))).toMatchObject({ positionPages: 3 });
});

it('resends after the next sign-in, where the restore ended the last one', async () => {
  const { admin, student } = await world.centre();
  const restoreServer = await takeBackup();
  const phone = await world.phoneOf(admin);
  await phone.recite(student, { achievedPages: 2 });
  await phone.sync();

  await restoreServer();
  await phone.trySync();
  expect(phone.account).toBeNull();
  await phone.start();
  await phone.signIn(admin);
  expect(statesOf(phone)).toEqual([]);
  expect(await ok(admin.get(`/students/${student.id}`))).toMatchObject({ positionPages: 2 });
});

it('resends the version that lay beside a refused edit', async () => {
  const { admin, phone, student } = await world.centre();
  const other = await world.phoneOf(admin);
  const restoreServer = await takeBackup();
  const date = phone.today;
  await other.recite(student, { achievedPages: 2 });
  await other.sync();
  world.pass(24 * 60 * MINUTE);
  await phone.recite(student, { date, achievedPages: 5 });
  await phone.sync();
  expect(statesOf(phone)).toEqual(['same_day_only']);

  await restoreServer();
  // Its token was renewed after the backup, so the restored server does not know it.
  await phone.trySync();
  await phone.signIn(admin);
  await other.sync();
  expect([statesOf(phone), statesOf(other)]).toEqual([['same_day_only'], []]);
  expect(await world.daysOf(phone, student)).toMatchObject([{ recitation: { achievedPages: 2 } }]);
});
