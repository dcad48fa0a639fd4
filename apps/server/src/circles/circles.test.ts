import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer, today } from '../testing';

let clock;
const server = await startTestServer({ now: () => clock ?? Date.now() });
afterAll(server.close);

const CIRCLE = { name: 'Dawn', weekdays: [0, 2], remote: false };

test('a teacher creates and edits their own circle, and a retry makes no second one', async () => {
  const { admin, colleague } = await server.centre();
  const teacher = await colleague();
  const body = { ...CIRCLE, id: randomUUID() };
  const created = await teacher.post('/circles', body);
  expect(created).toMatchObject({ status: 201, body: { ...body, teacherId: teacher.id, audience: 'mixed' } });
  expect(await teacher.post('/circles', body)).toEqual(created);

  const edited = await ok(teacher.patch(`/circles/${body.id}`, { ...created.body, name: 'Dusk' }));
  expect(await ok(teacher.get('/circles'))).toEqual([{ ...created.body, name: 'Dusk' }]);
  expect((await ok(admin.get('/circles')))[1]).toEqual({ ...edited, access: 'admin' });
});

test('only an admin names another teacher or a cover', async () => {
  const { admin, addCircle, colleague } = await server.centre();
  const teacher = await colleague();
  const path = `/circles/${(await addCircle({ teacherId: teacher.id })).id}`;
  const cover = { teacherId: admin.id, until: today() };
  for (const fields of [{ teacherId: admin.id }, { cover }]) {
    expect((await teacher.post('/circles', { ...CIRCLE, ...fields })).status).toBe(403);
    expect((await teacher.patch(path, fields)).status).toBe(403);
  }
  await ok(admin.patch(path, { cover }));
  expect((await teacher.patch(path, { cover: null })).status).toBe(403);
  expect(await ok(teacher.get('/circles'))).toMatchObject([{ cover }]);

  expect((await ok(admin.patch(path, { teacherId: admin.id }))).cover).toBeNull();
  expect(await ok(teacher.get('/circles'))).toEqual([]);
  expect((await admin.patch(path, { cover })).body).toMatchObject({ code: 'invalid', field: 'cover' });
});

test("a cover reaches the circle until midnight by the admin's clock, and cannot edit it", async () => {
  clock = Date.parse('2027-03-01T23:55:00+03:00');
  const { addCircle, colleague } = await server.centre();
  const teacher = await colleague();
  const circle = await addCircle({ cover: { teacherId: teacher.id, until: '2027-03-01', utcOffset: 180 } });
  expect(await ok(teacher.get('/circles'))).toMatchObject([{ id: circle.id, access: 'cover' }]);
  expect((await teacher.patch(`/circles/${circle.id}`, { name: 'Mine' })).status).toBe(403);
  clock += 5 * 60_000;
  expect(await ok(teacher.get('/circles'))).toEqual([]);
  clock = undefined;
});

test('only a remote circle keeps a meeting link', async () => {
  const { admin, addCircle } = await server.centre();
  const meetingUrl = 'https://meet.example.test/dawn';
  const path = `/circles/${(await addCircle({ remote: true, meetingUrl })).id}`;
  expect((await admin.patch(path, { meetingUrl: 'javascript:alert(1)' })).body.field).toBe('meetingUrl');
  expect((await ok(admin.patch(path, { name: 'Renamed' }))).meetingUrl).toBe(meetingUrl);
  expect((await ok(admin.patch(path, { remote: false }))).meetingUrl).toBeNull();
});

test('a change of audience names the student in the way, in her own forms', async () => {
  const { admin, circle, enrol } = await server.centre({ admin: { locale: 'ar' } });
  const girl = await enrol({ name: 'مريم', gender: 'female' });
  const narrow = () => admin.patch(`/circles/${circle.id}`, { audience: 'male' });
  expect((await narrow()).body.message).toBe('مريم مسجّلة في الحلقة ولا تناسبها هذه الفئة. انقلها أولًا.');
  await ok(admin.post(`/students/${girl.id}/archive`));
  expect((await ok(narrow())).audience).toBe('male');
});

test('a circle closes once it is empty, and keeps its archived students', async () => {
  const { admin, circle, enrol } = await server.centre();
  const student = await enrol();
  const close = async () => (await admin.delete(`/circles/${circle.id}`)).status;
  expect(await close()).toBe(409);
  await ok(admin.post(`/students/${student.id}/archive`));
  expect([await close(), await close()]).toEqual([204, 204]);
  expect(await ok(admin.get('/circles'))).toEqual([]);
  expect((await admin.patch(`/circles/${circle.id}`, { name: 'Open' })).status).toBe(404);
  expect((await ok(admin.get(`/students/${student.id}`))).status).toBe('archived');
});
