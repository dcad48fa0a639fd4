import { restore } from '@tasmee/db/backup';
import { openTestDatabase } from '@tasmee/db/testing';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { digestOf } from '../accounts/secrets';
import { clientOf, ok, startRestorableServer, startTestServer } from '../testing';
import { openChat } from '../testing/chat';
import { change } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);

async function scene(at = server) {
  const centre = await at.centre({ admin: { gender: 'female' } });
  const { admin, circle, enrol, colleague } = centre;
  const maker = await colleague();
  await ok(admin.patch(`/circles/${circle.id}`, { teacherId: maker.id }));
  const student = await enrol({ gender: 'female', parentContact: '0501234567' });
  const link = await ok(maker.post(`/students/${student.id}/parent-link`));
  const handTo = (teacher, more = {}) => admin.patch(`/circles/${circle.id}`, { teacherId: teacher.id, ...more });
  return { ...centre, maker, student, link, handTo };
}

const opens = ({ url }, { token }) =>
  Promise.all(['/me/link', '/me/progress'].map(async (path) => (await clientOf(url, token).get(path)).status));

const threadOf = async (teacher, { id }) => {
  const { circleId } = await ok(teacher.get(`/students/${id}`));
  return (await ok(teacher.get(`/circles/${circleId}/conversations`))).find((thread) => thread.id === id);
};

test.each([
  ['removal', ({ admin, maker }) => admin.delete(`/teachers/${maker.id}`)],
  ['leaving', ({ maker }) => maker.post('/facility/leave')],
  ['a handover', ({ admin, handTo }) => handTo(admin)],
  [
    'a handover and its undoing',
    async ({ admin, maker, handTo }) => {
      await ok(handTo(admin));
      return handTo(maker);
    },
  ],
  [
    "the circle's passing to a women-only branch",
    async ({ admin, handTo }) =>
      handTo(admin, { branchId: (await ok(admin.post('/branches', { name: 'Women', womenOnly: true }))).id }),
  ],
  [
    "the student's move",
    async ({ admin, student, addCircle }) =>
      admin.patch(`/students/${student.id}`, { circleId: (await addCircle()).id }),
  ],
  [
    "the student's move on a phone",
    async ({ admin, student, addCircle }) =>
      admin.post('/sync', { changes: [change('edit', student, { circleId: (await addCircle()).id })] }),
  ],
  ['a new contact', ({ maker, student }) => maker.patch(`/students/${student.id}`, { parentContact: '0559876543' })],
  [
    'archiving and restoring',
    async ({ maker, student }) => {
      await ok(maker.post(`/students/${student.id}/archive`));
      return maker.post(`/students/${student.id}/restore`);
    },
  ],
])('%s ends a link and its socket, and the next teacher is told', async (_, act) => {
  const world = await scene();
  const { admin, student, link, handTo } = world;
  const parent = await openChat(server.url, link.token);
  await ok(act(world));
  expect(await parent.closed).toBe(4401);
  expect(await opens(server, link)).toEqual([401, 401]);
  await expect(openChat(server.url, link.token)).rejects.toThrow('401');

  await ok(handTo(admin));
  expect(await threadOf(admin, student)).toMatchObject({ links: { parent: 'none' }, endedLinks: ['parent'] });
  expect(await opens(server, await ok(admin.post(`/students/${student.id}/parent-link`)))).toEqual([200, 200]);
  expect(await threadOf(admin, student)).toMatchObject({ links: { parent: 'opened' }, endedLinks: [] });
});

test.each(['delete', 'post'])('a %s of the link closes the old one, and asks for no new one', async (method) => {
  const { maker, student, link } = await scene();
  const parent = await openChat(server.url, link.token);
  await ok(maker[method](`/students/${student.id}/parent-link`));
  expect(await parent.closed).toBe(4401);
  expect(await opens(server, link)).toEqual([401, 401]);
  expect((await threadOf(maker, student)).endedLinks).toEqual([]);
});

test("a link outlasts a move between its maker's own circles", async () => {
  const { maker, student, link, addCircle } = await scene();
  const circle = await addCircle({ teacherId: maker.id, name: 'Evening' });
  await ok(maker.patch(`/students/${student.id}`, { circleId: circle.id }));
  expect(await ok(clientOf(server.url, link.token).get('/me/progress'))).toMatchObject({ circleName: 'Evening' });
});

test('a restore revives no link that has ended since the backup', async () => {
  const restorable = await startRestorableServer();
  onTestFinished(restorable.close);
  const { admin, maker, student, link, handTo } = await scene(restorable);
  const backup = await restorable.backUp();
  for (const teacher of [admin, maker]) await ok(handTo(teacher));
  await restorable.restore(backup);
  expect(await opens(restorable, link)).toEqual([401, 401]);
  expect((await threadOf(maker, student)).endedLinks).toEqual(['parent']);
});

test.each([
  ['passes to the teacher', (circle) => circle, 200],
  ['ends where the teacher had been removed', (circle) => ({ ...circle, teacher_id: null }), 401],
])("the first release's link %s", async (_, editCircle, status) => {
  const lines = readFileSync(new URL('../../../../lib/db/src/backup/fixtures/version-1.txt', import.meta.url), 'utf8')
    .replace('"token_hash":"none"', `"token_hash":"${digestOf('first')}"`)
    .replace(/(?<=^circles\t).*/m, (rows) => JSON.stringify(JSON.parse(rows).map(editCircle)));
  const [database, file] = [await openTestDatabase(), join(temporaryFolder(), 'backup.gz')];
  writeFileSync(file, gzipSync(lines));
  await restore(database, file);
  const upgraded = await startTestServer({ database });
  onTestFinished(upgraded.close);
  expect(await opens(upgraded, { token: 'first' })).toEqual([status, status]);
});
