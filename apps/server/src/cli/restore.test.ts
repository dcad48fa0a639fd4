import {
  appendFileSync,
  copyFileSync,
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { openTestDatabase } from '@tasmee/db/testing';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createResetLink } from '../accounts/reset';
import { startServer } from '../server';
import { clientOf, daysAgo, ok, PASSWORD, stampNow, startRestorableServer, startTestServer, worldAt } from '../testing';
import { restoreServer } from './restore';

async function start(options?) {
  const server = await startRestorableServer(options);
  onTestFinished(server.close);
  const signIn = async ({ teacher }, password = PASSWORD) =>
    (await server.anonymous.post('/auth/sign-in', { email: teacher.email, password })).status;
  const join = async ({ inviteCode }) =>
    (await (await server.signUp()).post('/facilities/join', { inviteCode })).status;
  const opens = async ({ token }) => (await clientOf(server.url, token).put('/me/push-token', { token: null })).status;
  return { server, signIn, join, opens, ...(await server.centre()) };
}

const fileIn = (folder) => join(folder, readdirSync(folder)[0]);
const journalOf = ({ journalFolder }) => readFileSync(fileIn(journalFolder), 'utf8');
const recite = (teacher, { id }, days) =>
  teacher.put(`/students/${id}/recitations/${daysAgo(days)}`, {
    achievedPages: 1,
    mistakes: 0,
    hesitations: 0,
    praise: true,
    editedAt: stampNow(),
  });

test('a restore revives no access and no erased child, and the journal keeps no trace of them', async () => {
  const { server, signIn, join, opens, admin, facility, enrol, colleague } = await start();
  const [removed, demoted, forgetful, leaver] = [
    await colleague(),
    await colleague(),
    await colleague(),
    await colleague({ name: 'Deleted teacher' }),
  ];
  for (const { id } of [removed, demoted]) await ok(admin.patch(`/teachers/${id}`, { isAdmin: true }));
  const [kept, erased] = [await enrol(), await enrol({ name: 'Erased child' })];
  await ok(recite(admin, erased, 1));
  const link = await ok(admin.post(`/students/${kept.id}/parent-link`));
  const reset = await createResetLink(server.database, forgetful.teacher.email, server.url);
  const confirm = (password) =>
    server.anonymous.post('/auth/reset/confirm', { token: new URL(reset).searchParams.get('token'), password });
  const backup = await server.backUp();

  await ok(admin.post(`/students/${erased.id}/archive`));
  await ok(admin.delete(`/students/${erased.id}`));
  expect(journalOf(server)).not.toContain('Erased child');
  await ok(leaver.post('/me/delete', { password: PASSWORD }));
  expect(journalOf(server)).not.toMatch(new RegExp(`Deleted teacher|${leaver.teacher.email}`));
  const namesake = await server.signUp({ email: leaver.teacher.email });
  await ok(admin.delete(`/teachers/${removed.id}`));
  await ok(admin.patch(`/teachers/${demoted.id}`, { isAdmin: false }));
  await ok(confirm('another long password'));
  await ok(admin.delete(`/students/${kept.id}/parent-link`));
  await ok(server.anonymous.post('/auth/sign-out', { refreshToken: demoted.refreshToken }));
  const renewed = await ok(admin.post('/facility/invite-code'));
  const staff = await ok(admin.get('/teachers'));

  expect(await server.restore(backup)).not.toContain('ended');
  expect(await ok(admin.get('/teachers'))).toEqual(staff);
  expect(await ok(removed.get('/me'))).toMatchObject({ facilityId: null, isAdmin: false });
  for (const ended of [demoted, forgetful, leaver]) expect((await ended.get('/me')).status).toBe(401);
  expect((await ok(namesake.get('/me'))).id).toBe(namesake.id);
  expect([await signIn(forgetful), await signIn(forgetful, 'another long password')]).toEqual([401, 200]);
  expect((await confirm('a third long password')).status).toBe(400);
  expect([await join(facility), await join(renewed), await opens(link)]).toEqual([404, 200, 401]);
  expect((await admin.get(`/students/${erased.id}`)).status).toBe(404);
  expect(await server.database.query('select from student_days union all select from messages')).toEqual([]);
});

test('whoever and whatever came after the backup is there for phones to resend into, also after a second restore', async () => {
  const { server, opens, admin, circle, levels, addCircle, enrol, colleague } = await start();
  const [moved, archived] = [await enrol(), await enrol()];
  for (const student of [moved, archived]) await ok(recite(admin, student, 30));
  const { cursor } = await ok(admin.get('/changes'));
  const backup = await server.backUp();

  const newcomer = await colleague();
  const level = await ok(admin.post('/levels', { name: 'L3', sizePages: 10 }));
  const branch = await ok(admin.post('/branches', { name: 'North' }));
  const second = await addCircle({ branchId: branch.id, teacherId: newcomer.id });
  const enrolled = await enrol({ circleId: second.id, levelId: level.id });
  await ok(admin.patch(`/students/${moved.id}`, { circleId: second.id, levelId: level.id, positionPages: 4 }));
  await ok(admin.post(`/students/${archived.id}/corrections`, { pages: 3, reason: 'Missed', date: daysAgo(25) }));
  await ok(admin.post(`/students/${archived.id}/archive`));
  await ok(admin.patch(`/circles/${circle.id}`, { teacherId: newcomer.id }));
  await ok(admin.delete(`/levels/${levels[1].id}`));
  const link = await ok(newcomer.post(`/students/${enrolled.id}/parent-link`));
  const { refreshToken } = await ok(server.anonymous.post('/auth/refresh', newcomer));
  const elsewhere = await server.centre();
  const paths = ['/circles', '/levels', '/branches', ...[moved, archived, enrolled].map(({ id }) => `/students/${id}`)];
  const shown = () => Promise.all(paths.map((path) => ok(admin.get(path))));
  const before = await shown();

  for (let restores = 0; restores < 2; restores++) {
    await server.restore(backup);
    expect(await shown()).toEqual(before);
  }
  expect(await ok(admin.get(`/changes?cursor=${cursor}`))).toMatchObject({ restored: true });
  expect(
    await server.database.query("select from settings where key = 'restoredAt' and value like '2%Z'"),
  ).toHaveLength(1);
  await ok(server.anonymous.post('/auth/refresh', { refreshToken }));
  for (const student of [moved, archived, enrolled]) await ok(recite(newcomer, student, 1));
  expect(await opens(link)).toBe(204);
  await elsewhere.addCircle();
});

test('attendance and recitation never wait for the journal, and a change that it cannot hold is not acknowledged', async () => {
  const { server, admin, enrol } = await start({ logger: pino({ level: 'silent' }) });
  const student = await enrol();
  rmSync(server.journalFolder, { recursive: true });
  writeFileSync(server.journalFolder, '');
  const notices = server.database.journalNotices();
  for (const days of [40, 20, 0]) await ok(recite(admin, student, days));
  expect(server.database.journalNotices()).toBe(notices);
  expect((await admin.post('/branches', { name: 'North' })).status).toBe(503);
  expect((await admin.get('/health')).status).toBe(503);

  rmSync(server.journalFolder);
  await ok(admin.get('/health'));
  await ok(admin.post('/branches', { name: 'South' }));
  expect(journalOf(server)).toMatch(/North.*South/s);
});

test('without the journal, or with only a copy of it, every sign-in, link and code ends, unless it is a move', async () => {
  const { server, signIn, join, opens, admin, facility, enrol } = await start();
  const link = await ok(admin.post(`/students/${(await enrol()).id}/parent-link`));
  const backup = await server.backUp();
  const access = async () => [(await admin.get('/me')).status, await opens(link), await join(facility)];

  await server.restore(backup, { journalLost: true, move: true });
  expect(await access()).toEqual([200, 204, 200]);

  const late = await server.signUp();
  const file = fileIn(server.journalFolder);
  copyFileSync(file, `${file}.copy`);
  renameSync(`${file}.copy`, file);
  expect(await server.restore(backup)).toContain('is a copy');
  expect([...(await access()), await signIn(late)]).toEqual([401, 401, 404, 200]);

  expect(await server.restore(backup, { journalLost: true })).toContain(
    `${admin.teacher.email}  Teacher  Centre  (admin)`,
  );
  expect([...(await access()), await signIn(admin), await signIn(late)]).toEqual([401, 401, 404, 200, 401]);
});

test('the right journal is used: not an older one, not a torn end, and the one that a restore elsewhere began', async () => {
  const { server, admin, enrol } = await start();
  const [stale, lost, next] = [temporaryFolder(), temporaryFolder(), temporaryFolder()];
  cpSync(server.journalFolder, stale, { recursive: true });
  await enrol();
  const backup = await server.backUp();
  await enrol();
  async function restoreInto(journalFolder, file = backup) {
    const database = await openTestDatabase();
    onTestFinished(() => database.close());
    const printed = await restoreServer(database, file, { journalFolder });
    return { database, printed, students: (await database.query('select from students')).length };
  }

  await server.stop();
  const home = fileIn(server.journalFolder);
  const old = join(lost, readdirSync(server.journalFolder)[0]);
  renameSync(home, old);
  expect(await restoreInto(stale)).toMatchObject({ printed: expect.stringContaining('No journal'), students: 1 });

  renameSync(old, home);
  appendFileSync(home, 'students\t[{"key": {"id"');
  const { database, ...first } = await restoreInto(next);
  expect(first).toEqual({ printed: expect.not.stringContaining('ended'), students: 2 });
  const successor = await startTestServer({ database, journalFolder: next });
  await ok(clientOf(successor.url, admin.accessToken).post('/branches', { name: 'North' }));
  await successor.close();
  expect(await (await restoreInto(lost)).database.query('select name from branches')).toEqual([{ name: 'North' }]);
});

test('servers on one database keep a shared journal, or one each, whole under parallel changes', async () => {
  const { server, admin } = await start();
  const own = temporaryFolder();
  const others = await Promise.all(
    [server.journalFolder, own].map((journalFolder) =>
      startServer({ database: server.database, host: '127.0.0.1', port: 0, logger: pino(), journalFolder }),
    ),
  );
  const backup = await server.backUp();
  const admins = [server, ...others].map(({ url }) => clientOf(url, admin.accessToken));
  await Promise.all([
    ...Array.from({ length: 18 }, (_, n) => ok(admins[n % 3].post('/branches', { name: `Branch ${n}` }))),
    ...others.map(({ url }) => worldAt(url).centre()),
  ]);
  const branches = await ok(admin.get('/branches'));
  await Promise.all(others.map(({ close }) => close()));

  for (const { name } of branches) expect(journalOf({ journalFolder: own })).toContain(`"${name}"`);
  await server.restore(backup);
  expect(await ok(admin.get('/branches'))).toEqual(branches);
  expect(await server.database.query('select from facilities')).toHaveLength(3);
});
