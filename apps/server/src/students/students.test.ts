import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../testing';
import { mark, recite } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);
const { admin, enrol, levels, circle, addCircle, colleague } = await server.centre();
const change = (student, body) => admin.patch(`/students/${student.id}`, body);
const plan = {
  circleId: circle.id,
  levelId: levels[0].id,
  name: 'Student',
  gender: 'male',
  planType: 'pages',
  dailyAmount: 1,
};

test('a student starts at An-Nas going backward, and a retried create makes no second one', async () => {
  const id = randomUUID();
  const student = await enrol({ id, name: '  عبد  الله ' });
  expect(student).toMatchObject({
    id,
    name: 'عبد الله',
    direction: 'backward',
    progressPct: 0,
    daysLeft: 20,
    nextPortion: { to: { surah: 112, ayah: 4 } },
  });
  expect(await enrol({ id, name: student.name })).toEqual(student);
});

test.each([
  [{ name: '' }, 'name'],
  [{ name: 'a\u0000b' }, 'name'],
  [{ dailyAmount: 0.2 }, 'dailyAmount'],
  [{ planType: 'lines', dailyAmount: 7.5 }, 'dailyAmount'],
  [{ start: { surah: 1, ayah: 8 } }, 'start'],
  [{ levelId: undefined }, 'levelId'],
])('enrolling with %j is refused beside %s', async (fields, field) => {
  expect(await admin.post('/students', { ...plan, ...fields })).toMatchObject({
    status: 400,
    body: { code: 'invalid', field },
  });
});

test('half a plan is checked against the stored half', async () => {
  expect((await change(await enrol(), { planType: 'lines' })).status).toBe(400);
});

test('promotion carries the excess once, never demotes, and ends at Completed', async () => {
  const student = await enrol({ positionPages: 19 });
  const promote = (level) => admin.post(`/students/${student.id}/promote`, { fromLevelId: level.id });
  expect((await promote(levels[0])).status).toBe(409);
  await ok(recite(admin, student, 0, { achievedPages: 2 }));
  for (const { body } of await Promise.all([promote(levels[0]), promote(levels[0])])) {
    expect(body).toMatchObject({ levelId: levels[1].id, positionPages: 1 });
  }
  await ok(recite(admin, student, 0, { achievedPages: 0.5 }));
  expect(await ok(admin.get(`/students/${student.id}`))).toMatchObject({ levelId: levels[1].id, positionPages: 0 });

  expect(await ok(change(student, { positionPages: 30 }))).toMatchObject({
    positionPages: 30,
    completed: true,
    canPromote: false,
  });
  expect((await promote(levels[1])).status).toBe(409);
  expect(await ok(mark(admin, student, -1, 'excused'))).toMatchObject({ plannedPages: 0 });
  expect(await ok(admin.get(`/students/${student.id}/adjustments`))).toMatchObject([
    { kind: 'correction', pages: 30.5, teacherId: admin.id },
    { kind: 'promotion', pages: -20, fromLevelName: 'L1', toLevelName: 'L2' },
  ]);
});

test('a correction counts once and leaves the portion, and a new portion credits nothing', async () => {
  const student = await enrol({ start: { surah: 67, ayah: 1 } });
  await ok(recite(admin, student, 0));
  const correction = { id: randomUUID(), pages: 2, reason: 'Missed day' };
  for (let tries = 0; tries < 2; tries++) await ok(admin.post(`/students/${student.id}/corrections`, correction));
  expect(await ok(change(student, {}))).toMatchObject({
    positionPages: 3,
    nextPortion: { from: { surah: 67, ayah: 13 } },
  });
  expect(await ok(change(student, { start: { surah: 36, ayah: 1 } }))).toMatchObject({
    positionPages: 3,
    nextPortion: { from: { surah: 36, ayah: 1 } },
  });
  expect(await ok(admin.get(`/students/${student.id}/recitations`))).toMatchObject([{ from: { surah: 67, ayah: 1 } }]);
});

test("a circle's audience limits who is enrolled, moved in, or changed", async () => {
  const girls = await addCircle({ name: 'Girls', audience: 'female' });
  const girl = await enrol({ circleId: girls.id, name: 'Aisha', gender: 'female' });
  const refusals = [
    await admin.post('/students', { ...plan, circleId: girls.id }),
    await change(await enrol(), { circleId: girls.id }),
    await change(girl, { gender: 'male' }),
  ];
  for (const refusal of refusals)
    expect(refusal).toMatchObject({ status: 409, body: { message: expect.stringContaining('Girls') } });
});

test('a circle holds 500 active students', async () => {
  const full = await addCircle();
  const first = await enrol({ circleId: full.id });
  await server.database.query(
    `insert into students select (jsonb_populate_record(s, jsonb_build_object('id', gen_random_uuid()))).*
    from students s, generate_series(1, 499) where s.id = $1`,
    [first.id],
  );
  expect(await admin.post('/students', { ...plan, circleId: full.id })).toMatchObject({
    status: 409,
    body: { code: 'circle_full' },
  });
  await ok(admin.post(`/students/${first.id}/archive`));
  await enrol({ circleId: full.id });
  expect((await admin.post(`/students/${first.id}/restore`)).body.code).toBe('circle_full');
});

test('the archive keeps history and a deleted level’s name, until the student is erased', async () => {
  const own = await server.centre();
  const student = await own.enrol();
  const path = `/students/${student.id}`;
  await ok(recite(own.admin, student, 1));
  expect((await own.admin.delete(path)).status).toBe(409);
  await ok(own.admin.post(`${path}/archive`));
  await ok(own.admin.delete(`/levels/${own.levels[0].id}`));
  expect(await ok(own.admin.get(`/circles/${own.circle.id}/students`))).toEqual([]);
  expect(await ok(own.admin.get('/archived-students'))).toMatchObject([{ levelName: 'L1', positionPages: 1 }]);

  expect((await own.admin.post(`${path}/restore`)).body.code).toBe('level_is_gone');
  expect(await ok(own.admin.post(`${path}/restore`, { levelId: own.levels[1].id }))).toMatchObject({
    status: 'active',
    positionPages: 0,
  });
  await ok(own.admin.post(`${path}/archive`));
  await ok(own.admin.delete(path));
  expect(await server.database.query('select from student_days where student_id = $1', [student.id])).toEqual([]);
});

test('where levels follow the mushaf, the start places a student and verses are weighed', async () => {
  const teacher = await server.signUp();
  await ok(teacher.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  await ok(teacher.post('/levels/juz', { direction: 'forward' }));
  const { id: circleId } = await ok(teacher.post('/circles', { name: 'Circle', weekdays: [0], remote: false }));
  const fields = { circleId, levelId: undefined, start: { surah: 67, ayah: 13 }, planType: 'verses', dailyAmount: 14 };
  const student = await ok(teacher.post('/students', { ...plan, ...fields }));
  expect(student).toMatchObject({ levelName: 'Juz 29', positionPages: 1, direction: 'forward' });
  expect(await ok(recite(teacher, student, 0))).toMatchObject({ plannedPages: 1, to: { surah: 67, ayah: 26 } });
});

test('a refused edit changes nothing, and a correction cannot go below 0', async () => {
  const student = await enrol({ positionPages: 2 });
  expect((await change(student, { positionPages: 5, planType: 'lines' })).status).toBe(400);
  expect(await admin.post(`/students/${student.id}/corrections`, { pages: -3, reason: 'Recount' })).toMatchObject({
    status: 409,
    body: { code: 'below_zero' },
  });
  expect(await ok(change(student, {}))).toEqual(student);
});

test('a retried create stores what the form holds now', async () => {
  const { id } = await enrol();
  expect(await enrol({ id, name: 'Corrected', positionPages: 3 })).toMatchObject({
    name: 'Corrected',
    positionPages: 3,
  });
});

test.each([
  ['entering a first contact', {}, () => ({ parentContact: '0500' }), 1],
  ['replacing the contact', { parentContact: '0500' }, () => ({ parentContact: '0511' }), 0],
  ["a move among its maker's circles", {}, async () => ({ circleId: (await addCircle()).id }), 1],
  [
    'a move to another teacher',
    {},
    async () => ({ circleId: (await addCircle({ teacherId: (await colleague()).id })).id }),
    0,
  ],
])("a family's link after %s", async (_, fields, edit, links) => {
  const student = await enrol(fields);
  await ok(admin.post(`/students/${student.id}/parent-link`));
  await ok(change(student, await edit()));
  expect(
    await server.database.query('select from member_links where student_id = $1 and token_hash is not null', [
      student.id,
    ]),
  ).toHaveLength(links);
});
