import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { clientOf, ok, stampNow, startTestServer, today } from '../testing';

const server = await startTestServer();
afterAll(server.close);

const female = { gender: 'female' };
const statusOf = async (call) => (await call).status;

async function society() {
  const world = await server.centre({ admin: female, facility: { type: 'society' } });
  const { admin, addCircle, enrol, colleague } = world;
  const women = await ok(admin.post('/branches', { name: 'Women', womenOnly: true }));
  const north = await ok(admin.post('/branches', { name: 'North' }));
  const [teacher, helper] = [await colleague(female), await colleague({ ...female, name: 'Helper' })];
  const duha = await addCircle({ name: 'Duha', branchId: women.id, teacherId: teacher.id });
  const student = await enrol({ circleId: duha.id, gender: 'female', name: 'Aisha' });
  return { ...world, women, north, teacher, helper, duha, student, path: `/circles/${duha.id}` };
}

test("a supervisor has an admin's rights over her branch's circles, and none over settings, staff or chats", async () => {
  const { admin, women, north, teacher, helper, duha, student, path, circle } = await society();
  const made = await ok(admin.patch(`/teachers/${helper.id}`, { supervises: [women.id] }));
  expect(made).toMatchObject({ isAdmin: false, supervises: [women.id] });

  expect(await ok(helper.get('/circles'))).toMatchObject([{ id: duha.id, access: 'admin' }]);
  expect(await ok(helper.get('/facility/today'))).toMatchObject([{ circleId: duha.id }]);
  await ok(helper.patch(`/students/${student.id}`, { dailyAmount: 2 }));
  await ok(helper.patch(path, { name: 'Noon', cover: { teacherId: admin.id, until: today() } }));
  const body = { name: 'New', weekdays: [1], remote: false, teacherId: teacher.id };
  const added = await ok(helper.post('/circles', { ...body, branchId: women.id }));
  expect(added).toMatchObject({ teacherId: teacher.id, access: 'admin' });
  await ok(helper.delete(`/circles/${added.id}`));

  const forbidden = [
    helper.post('/circles', { ...body, branchId: north.id }),
    helper.patch(path, { branchId: north.id }),
    helper.patch('/facility', { name: 'Mine' }),
    helper.patch(`/teachers/${helper.id}`, { supervises: [north.id] }),
    helper.patch(`/branches/${women.id}`, { womenOnly: false }),
  ];
  expect(await Promise.all(forbidden.map(statusOf))).toEqual([403, 403, 403, 403, 403]);
  const hidden = [helper.get(`${path}/conversations`), helper.delete(`/circles/${circle.id}`)];
  expect(await Promise.all(hidden.map(statusOf))).toEqual([404, 404]);
});

test('an assistant takes records and manages nothing', async () => {
  const { admin, teacher, helper, student, path } = await society();
  expect(await statusOf(teacher.patch(path, { assistantIds: [helper.id] }))).toBe(403);
  await ok(admin.patch(path, { assistantIds: [helper.id] }));
  await ok(helper.put(`/students/${student.id}/attendance/${today()}`, { status: 'late', editedAt: stampNow() }));
  expect(await statusOf(helper.patch(path, { name: 'Mine' }))).toBe(403);
  expect(await statusOf(helper.get(`${path}/conversations`))).toBe(404);
  expect(await ok(admin.patch(path, { teacherId: helper.id }))).toMatchObject({ assistantIds: [] });
});

test('no man supervises or assists in a women-only branch, whichever side changes', async () => {
  const { admin, women, north, helper, path, colleague } = await society();
  const man = await colleague({ name: 'Omar' });
  await ok(admin.patch(`/teachers/${man.id}`, { supervises: [north.id] }));
  await ok(admin.patch(`/teachers/${helper.id}`, { supervises: [women.id] }));
  const attempts = [
    await admin.patch(`/teachers/${man.id}`, { supervises: [women.id] }),
    await admin.patch(`/branches/${north.id}`, { womenOnly: true }),
    await admin.patch(path, { assistantIds: [man.id] }),
    await helper.patch('/me', { gender: 'male' }),
  ];
  for (const { body } of attempts)
    expect(body).toMatchObject({ code: 'women_only', message: expect.stringMatching(/Omar|Helper/) });
});

test('removal ends both roles, also after joining again', async () => {
  const { admin, women, helper, path } = await society();
  await ok(admin.patch(`/teachers/${helper.id}`, { supervises: [women.id] }));
  await ok(admin.patch(path, { assistantIds: [helper.id] }));
  await ok(admin.delete(`/teachers/${helper.id}`));
  await ok(helper.post('/facilities/join', await ok(admin.get('/facility'))));
  expect(await ok(helper.get('/circles'))).toEqual([]);
});

test.each([
  ['a handover', ({ admin, path, helper }) => admin.patch(path, { teacherId: helper.id })],
  ['removal', ({ admin, teacher }) => admin.delete(`/teachers/${teacher.id}`)],
  ['leaving', ({ teacher }) => teacher.post('/facility/leave')],
])("%s ends the links that the circle's teacher made", async (_, lose) => {
  const world = await society();
  const { token } = await ok(world.teacher.post(`/students/${world.student.id}/parent-link`));
  const useLink = () => statusOf(clientOf(server.url, token).put('/me/push-token', { token: null }));
  await ok(world.admin.patch(world.path, { assistantIds: [world.helper.id] }));
  expect(await useLink()).toBe(204);
  await ok(lose(world));
  expect(await useLink()).toBe(401);
});

test('only heads get emails, and only those of namesakes', async () => {
  const { admin, teacher, colleague } = await society();
  const twins = [await colleague({ name: 'أحمد' }), await colleague({ name: 'احمد' })];
  await ok(admin.patch(`/teachers/${twins[0].id}`, { isAdmin: true }));
  const staffOf = async (caller) => (await ok(caller.get('/changes'))).directory.staff;
  const told = (await staffOf(admin)).filter(({ email }) => email).map(({ id }) => id);
  expect(told).toEqual(expect.arrayContaining(twins.map(({ id }) => id)));
  expect((await staffOf(admin)).find(({ name }) => name === 'Helper')).not.toHaveProperty('email');
  expect((await staffOf(teacher)).filter(({ email }) => email)).toEqual([]);
});

test.each([
  ['/branches', {}],
  ['/levels', { sizePages: 5 }],
  ['/circles', { weekdays: [1], remote: false }],
])('a retried POST %s stores the latest values once', async (path, fields) => {
  const { admin } = await server.centre();
  const id = randomUUID();
  for (const name of ['First', 'Second']) await ok(admin.post(path, { ...fields, id, name }));
  expect((await ok(admin.get(path))).filter((each) => each.id === id)).toMatchObject([{ name: 'Second' }]);
});

test('so does a retried POST /facilities', async () => {
  const admin = await server.signUp();
  const body = { id: randomUUID(), type: 'centre', gradingMode: 'both' };
  for (const name of ['First', 'Second']) await ok(admin.post('/facilities', { ...body, name }));
  expect(await ok(admin.get('/facility'))).toMatchObject({ name: 'Second' });
});
