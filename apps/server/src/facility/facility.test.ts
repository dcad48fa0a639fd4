import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer, today } from '../testing';

const server = await startTestServer();
afterAll(server.close);

const CENTRE = { name: 'Al-Noor Centre', type: 'centre', gradingMode: 'both' };

test('the creator becomes admin of an empty facility, and a retry makes no second one', async () => {
  const teacher = await server.signUp();
  const body = { ...CENTRE, id: randomUUID() };
  const [first, retry] = await Promise.all([teacher.post('/facilities', body), teacher.post('/facilities', body)]);
  expect(first).toMatchObject({ status: 201, body: { ...body, mistakePenalty: 1, hesitationPenalty: 0.5 } });
  expect(first.body.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
  expect(retry).toEqual(first);
  expect(await ok(teacher.get('/me'))).toMatchObject({ isAdmin: true, facilityId: body.id });
  expect(await ok(teacher.get('/levels'))).toEqual([]);
  expect((await teacher.post('/facilities', CENTRE)).body.code).toBe('already_member');

  const stranger = await server.signUp();
  expect((await stranger.post('/facilities', body)).status).toBe(404);
  expect((await ok(stranger.get('/me'))).facilityId).toBeNull();
});

test('a code ignores case and spaces, shows no circle, and stops working once replaced', async () => {
  const { admin, facility } = await server.centre();
  const teacher = await server.signUp();
  const join = (who, inviteCode) => who.post('/facilities/join', { inviteCode });
  const joined = await join(teacher, [...facility.inviteCode.toLowerCase()].join(' '));
  expect(joined).toEqual({ status: 200, body: { ...facility, inviteCode: undefined } });
  expect(await join(teacher, facility.inviteCode)).toEqual(joined);
  expect(await ok(teacher.get('/circles'))).toEqual([]);

  const { inviteCode } = await ok(admin.post('/facility/invite-code'));
  const late = await server.signUp();
  expect(await join(late, facility.inviteCode)).toMatchObject({ status: 404, body: { message: 'Code not found' } });
  expect((await join(late, inviteCode)).status).toBe(200);
  expect((await join((await server.centre()).admin, inviteCode)).body.code).toBe('already_member');
});

test('settings change one at a time, with penalties kept in hundredths', async () => {
  const { admin, facility } = await server.centre();
  const holidays = [{ name: 'Eid', from: '2027-03-09', to: '2027-03-12' }];
  await ok(admin.patch('/facility', { mistakePenalty: 0.29, holidays }));
  await ok(admin.patch('/facility', { hesitationPenalty: 0.126, studyDays: [4, 0, 4] }));
  const changed = { mistakePenalty: 0.29, hesitationPenalty: 0.13, holidays, studyDays: [0, 4] };
  expect(await ok(admin.get('/facility'))).toEqual({ ...facility, ...changed });
});

test('every circle keeps a meeting day, whichever side changes', async () => {
  const { admin, addCircle } = await server.centre();
  const friday = await addCircle({ name: 'Friday', weekdays: [5] });
  expect((await admin.patch('/facility', { studyDays: [0, 1] })).body.message).toContain('Friday');
  await ok(admin.delete(`/circles/${friday.id}`));
  await ok(admin.patch('/facility', { studyDays: [0, 1] }));
  expect(await admin.post('/circles', { name: 'New', weekdays: [5], remote: false })).toMatchObject({
    status: 409,
    body: { code: 'no_meeting_day', field: 'weekdays' },
  });
  expect(await ok(admin.get('/circles'))).toHaveLength(1);
});

test('every circle of a remote facility is remote', async () => {
  const { admin, circle, addCircle } = await server.centre();
  await ok(admin.patch('/facility', { type: 'remote' }));
  await addCircle({ remote: false });
  await ok(admin.patch(`/circles/${circle.id}`, { remote: false }));
  expect((await ok(admin.get('/circles'))).map(({ remote }) => remote)).toEqual([true, true]);
});

test('a branch is created once, and deleted only without circles', async () => {
  const { admin, addCircle } = await server.centre();
  const body = { id: randomUUID(), name: 'North' };
  expect(await ok(admin.post('/branches', body))).toEqual(await ok(admin.post('/branches', body)));
  const circle = await addCircle({ name: 'Dawn', branchId: body.id });
  expect((await admin.delete(`/branches/${body.id}`)).body.message).toContain('Dawn');
  await ok(admin.delete(`/circles/${circle.id}`));
  await ok(admin.delete(`/branches/${body.id}`));
  expect(await ok(admin.get('/branches'))).toEqual([]);
});

test('only active students keep a level from being deleted', async () => {
  const { admin, levels, enrol } = await server.centre();
  const student = await enrol();
  const remove = () => admin.delete(`/levels/${levels[0].id}`);
  expect(await remove()).toMatchObject({ status: 409, body: { message: 'Move students first' } });
  await ok(admin.post(`/students/${student.id}/archive`));
  await ok(remove());
  expect((await ok(admin.get(`/students/${student.id}`))).levelName).toBe('L1');
});

test("the facility's day counts active students as marked, attending and heard", async () => {
  const { admin, circle, addCircle, enrol } = await server.centre();
  const empty = await addCircle();
  const mark = (status) => ['attendance', { status }];
  const hear = (fields) => ['recitations', { achievedPages: 1, mistakes: 0, hesitations: 0, ...fields }];
  const days = [[], [mark('late')], [mark('excused')], [hear()], [hear(), mark('absent')]];
  let student;
  for (const records of [...days, [hear(), hear({ deleted: true })], [hear()]]) {
    student = await enrol();
    for (const [kind, body] of records)
      await ok(admin.put(`/students/${student.id}/${kind}/${today()}`, { ...body, editedAt: stampNow() }));
  }
  await ok(admin.post(`/students/${student.id}/archive`));

  expect(await ok(admin.get('/facility/today'))).toMatchObject([
    { circleId: circle.id, students: 6, marked: 4, attending: 2, heard: 1 },
    { circleId: empty.id, students: 0, marked: 0, attending: 0, heard: 0 },
  ]);
  expect((await ok(admin.get(`/facility/today?date=${daysAgo(1)}`)))[0]).toMatchObject({ students: 6, marked: 0 });

  // A student who moves takes the day along.
  await ok(admin.post(`/students/${student.id}/restore`));
  await ok(admin.patch(`/students/${student.id}`, { circleId: empty.id }));
  expect(await ok(admin.get('/facility/today'))).toMatchObject([{ heard: 1 }, { students: 1, heard: 1 }]);
});

test('a server that is closed to new facilities refuses one', async () => {
  const closed = await startTestServer({
    database: { ...server.database, close: async () => {} },
    closedToNewFacilities: true,
  });
  const reply = await (await closed.signUp()).post('/facilities', { name: 'New', type: 'centre', gradingMode: 'both' });
  await closed.close();
  expect(reply).toMatchObject({ status: 403, body: { code: 'facilities_closed' } });
});
