import { afterAll, expect, test, vi } from 'vitest';
import { RIGHTS_CHANNEL } from '../access/rights';
import { ok, PASSWORD, stampNow, startTestServer, today } from '../testing';

const server = await startTestServer();
afterAll(server.close);

const departures = {
  leaving: (teacher) => teacher.post('/facility/leave'),
  removal: (teacher, admin) => admin.delete(`/teachers/${teacher.id}`),
  'deleting the account': (teacher) => teacher.post('/me/delete', { password: PASSWORD }),
};

test.each(Object.entries(departures))('%s frees the circles and keeps the records', async (_, depart) => {
  const { admin, circle, addCircle, enrol, colleague } = await server.centre();
  const teacher = await colleague();
  await ok(admin.patch(`/circles/${circle.id}`, { teacherId: teacher.id }));
  await addCircle({ cover: { teacherId: teacher.id, until: today() } });
  const path = `/students/${(await enrol()).id}/attendance`;
  await ok(teacher.put(`${path}/${today()}`, { status: 'late', editedAt: stampNow() }));

  expect((await depart(teacher, admin)).status).toBe(204);
  expect(await ok(admin.get('/circles'))).toMatchObject([{ teacherId: null }, { teacherId: admin.id, cover: null }]);
  expect(await ok(admin.get(path))).toMatchObject([{ status: 'late' }]);
  expect([401, 404]).toContain((await teacher.get(path)).status);
});

test.each(Object.entries(departures))('%s is refused to the last admin while others remain', async (_, depart) => {
  const { admin, colleague } = await server.centre();
  const teacher = await colleague();
  expect((await depart(admin, admin)).body.code).toBe('last_admin');
  await ok(admin.patch(`/teachers/${teacher.id}`, { isAdmin: true }));
  await ok(depart(admin, admin));
  expect(await ok(teacher.get('/teachers'))).toMatchObject([{ id: teacher.id }]);
});

test.each(Object.entries(departures))('%s by the only teacher never strands students', async (_, depart) => {
  const { admin, facility, enrol } = await server.centre();
  const student = await enrol();
  await ok(admin.post(`/students/${student.id}/archive`));
  expect((await depart(admin, admin)).body.code).toBe('only_teacher');

  await ok(admin.delete(`/students/${student.id}`));
  await ok(depart(admin, admin));
  const stranger = await server.signUp();
  expect((await stranger.post('/facilities/join', { inviteCode: facility.inviteCode })).status).toBe(404);
});

test('two admins who demote each other at once leave one admin', async () => {
  const { admin, colleague } = await server.centre();
  const second = await colleague();
  expect((await admin.patch(`/teachers/${admin.id}`, { isAdmin: false })).body.code).toBe('last_admin');
  await ok(admin.patch(`/teachers/${second.id}`, { isAdmin: true }));
  const replies = await Promise.all([
    admin.patch(`/teachers/${second.id}`, { isAdmin: false }),
    second.patch(`/teachers/${admin.id}`, { isAdmin: false }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('a removed admin needs a new code to join again, and then has no role, circle or shared push token', async () => {
  const { admin, facility, addCircle, colleague } = await server.centre();
  const teacher = await colleague();
  await ok(teacher.put('/me/push-token', { token: 'private' }));
  await ok(admin.patch(`/teachers/${teacher.id}`, { isAdmin: true }));
  await addCircle({ teacherId: teacher.id });
  await ok(admin.delete(`/teachers/${teacher.id}`));
  expect((await teacher.post('/facilities/join', { inviteCode: facility.inviteCode })).status).toBe(404);
  await ok(teacher.post('/facilities/join', await ok(admin.get('/facility'))));
  expect(await ok(teacher.get('/circles'))).toEqual([]);
  expect((await ok(admin.get('/teachers')))[1]).toMatchObject({ isAdmin: false, pushToken: null });
});

test('a removal and a sign-out are each announced to the other server processes', async () => {
  const { admin, facility, colleague } = await server.centre();
  const teacher = await colleague();
  const heard = [];
  const stop = await server.database.listen(RIGHTS_CHANNEL, (id) => heard.push(id));
  await ok(admin.delete(`/teachers/${teacher.id}`));
  await ok(admin.post('/auth/sign-out', { refreshToken: admin.refreshToken }));
  await vi.waitFor(() => expect(heard).toEqual([facility.id, facility.id]), { timeout: 30_000 });
  await stop();
});
