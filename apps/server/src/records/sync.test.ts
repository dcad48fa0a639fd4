import { stampAt } from '@tasmee/rules';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { daysAgo, ok, stampNow, startRestorableServer, startTestServer, today } from '../testing';
import { ayah, change, lesson, range, recite, review, told } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);
const { admin, enrol, levels, circle, addCircle, colleague } = await server.centre();
const read = (student, list = '') => ok(admin.get(`/students/${student.id}${list}`));
const send = async (teacher, ...changes) => told((await ok(teacher.post('/sync', { changes }))).changes);
const plan = { name: 'Walk-in', gender: 'male', planType: 'pages', dailyAmount: 1 };
const enrolment = (student, fields = {}) =>
  change('enrol', student, { ...plan, circleId: circle.id, levelId: levels[0].id, ...fields });
const newcomer = () => ({ id: randomUUID() });

test("an afternoon's changes arrive as one batch, and sending it again changes nothing", async () => {
  const student = newcomer();
  const { id: circleId } = await addCircle();
  const key = { studentId: student.id, date: today() };
  const enrolled = enrolment(student, { circleId, positionPages: 19, start: ayah('67:1') });
  const batch = {
    recitations: [lesson(0, { ...key, achievedPages: 2 })],
    reviews: [{ ...key, kind: 'older', pages: 3, mistakes: 0, hesitations: 0, editedAt: stampNow() }],
    attendance: [{ ...key, date: daysAgo(-2), status: 'excused', editedAt: stampNow() }],
    changes: [
      change('promotion', student, { id: randomUUID(), fromLevelId: levels[0].id }),
      change('edit', student, { planType: 'lines', dailyAmount: 8 }),
      change('correction', student, { id: randomUUID(), pages: 0.5, reason: 'Missed' }),
      { type: 'cancellation', circleId, date: daysAgo(-1), editedAt: stampNow() },
      enrolled,
      { type: 'badge' },
      change('edit', student, { name: '' }),
      7,
    ],
  };
  const cursors = new Set();
  for (let tries = 0; tries < 2; tries++) {
    const { protocol, attendance, recitations, reviews, changes } = await ok(admin.post('/sync', batch));
    expect([protocol, ...told([...attendance, ...recitations, ...reviews, ...changes])]).toEqual([
      ...[2, ...Array(8).fill('applied')],
      ...['unknown_change', 'invalid', 'invalid'],
    ]);
    cursors.add((await ok(admin.get('/changes'))).cursor);
  }
  expect(cursors.size).toBe(1);
  expect(await read(student)).toMatchObject({ levelId: levels[1].id, positionPages: 1.5, planType: 'lines' });
});

test('two edits merge field by field, whichever arrives first', async () => {
  const student = await enrol();
  const earlier = change('edit', student, { name: 'Earlier', parentName: 'Kept' });
  expect(await send(admin, change('edit', student, { name: 'Later' }), earlier)).toEqual(['applied', 'superseded']);
  expect(await read(student)).toMatchObject({ name: 'Later', parentName: 'Kept' });
});

test("a route's edit outranks one from a phone whose clock is a little ahead", async () => {
  const student = await enrol();
  await send(admin, change('edit', student, { name: 'Ahead', editedAt: stampAt(Date.now() + 120_000, 180) }));
  expect((await ok(admin.patch(`/students/${student.id}`, { name: 'Now' }))).name).toBe('Now');
});

test('a portion that was set stays next when an earlier lesson syncs late, and is dated today', async () => {
  const student = await enrol({ start: ayah('67:1') });
  const offline = lesson(0, range('67:1-67:12'));
  await ok(admin.patch(`/students/${student.id}`, { start: ayah('36:1') }));
  await ok(admin.put(`/students/${student.id}/recitations/${today()}`, offline));
  expect(await read(student)).toMatchObject({ start: ayah('36:1'), nextPortion: { from: ayah('36:1') } });
  await ok(admin.patch(`/students/${student.id}`, { start: ayah('18:1') }));
  expect(await read(student, '/adjustments')).toMatchObject([{ date: today() }, { date: today() }]);
});

test('a forgotten day moves the proposed lessons after it, stored or in the same batch', async () => {
  const proposal = (student, ago) => ({
    ...lesson(0, { ...range('67:1-67:12'), proposed: true, plannedPages: 1 }),
    studentId: student.id,
    date: daysAgo(ago),
  });
  const [apart, together] = [await enrol({ start: ayah('67:1') }), await enrol({ start: ayah('67:1') })];
  await ok(admin.post('/sync', { recitations: [proposal(apart, 0)] }));
  await ok(admin.post('/sync', { recitations: [proposal(apart, 1), proposal(together, 0), proposal(together, 1)] }));
  for (const student of [apart, together])
    expect(await read(student, '/recitations')).toMatchObject([range('67:13-67:26'), range('67:1-67:12')]);
});

test('a record that turns out to need the history gets it', async () => {
  const student = await enrol({ start: ayah('67:1') });
  const stored = await ok(recite(admin, student, 0, { ...range('67:1-67:26'), weighed: true }));
  expect(stored.achievedPages).toBe(2);
});

test('what a cover or a former teacher saved in time is accepted, and nothing saved since', async () => {
  const [cover, former] = [await colleague(), await colleague()];
  const taught = await addCircle({ teacherId: former.id, cover: { teacherId: cover.id, until: daysAgo(1) } });
  const student = await enrol({ circleId: taught.id });
  const inTime = change('edit', student, { name: 'Renamed', editedAt: stampAt(Date.now() - 1000, 0) });
  await ok(admin.patch(`/circles/${taught.id}`, { teacherId: admin.id }));

  expect(await ok(recite(cover, student, 1))).toMatchObject({ teacherId: cover.id });
  expect((await recite(cover, student, 0)).status).toBe(404);
  const byCover = change('edit', student, { name: 'No', editedAt: `${daysAgo(1)}T12:00:00Z` });
  expect(await send(cover, byCover)).toEqual(['forbidden']);
  const late = change('edit', student, { name: 'No', editedAt: stampAt(Date.now() + 1000, 0) });
  expect(await send(former, inTime, late)).toEqual(['applied', 'not_found']);
  expect((await read(student)).name).toBe('Renamed');
});

test('a right that has ended moves no student, and shows nothing that was written since', async () => {
  const former = await colleague();
  const [lost, kept] = [await addCircle({ teacherId: former.id }), await addCircle({ teacherId: former.id })];
  const student = await enrol({ circleId: lost.id });
  const { student: profile } = (await ok(former.get('/changes'))).circles[0].students[0];
  const editedAt = stampNow();
  await ok(admin.patch(`/circles/${lost.id}`, { teacherId: admin.id }));
  const moved = { ...profile, circleId: kept.id, stamps: { circleId: editedAt } };
  const takings = [
    change('edit', student, { circleId: kept.id, editedAt }),
    enrolment(student, { circleId: kept.id, editedAt }),
    change('reinstate', student, { profile: moved, adjustments: [], editedAt }),
  ];
  expect(await send(former, ...takings)).toEqual(['not_found', 'invalid', 'not_found']);

  await ok(review(admin, student, 0, 'older'));
  expect(await ok(recite(former, student, 0, { editedAt }))).toMatchObject({ teacherId: former.id, reviews: [] });
  await ok(recite(admin, student, 0, { note: 'Private' }));
  expect((await recite(former, student, 0, { editedAt })).status).toBe(404);
});

test("a review week plans no new lesson, and leaves each student's own setting", async () => {
  const { id: circleId } = await addCircle();
  const students = [await enrol({ circleId, name: 'A', reviewOnly: true }), await enrol({ circleId, name: 'B' })];
  const after = async (reviewOnly) => {
    await ok(admin.put(`/circles/${circleId}/review-only`, { reviewOnly }));
    const listed = await ok(admin.get(`/circles/${circleId}/students`));
    return listed.flatMap((student) => [student.reviewOnly, student.plannedPages]);
  };
  expect(await after(true)).toEqual([true, 0, false, 0]);
  expect(await ok(recite(admin, students[1], 0))).toMatchObject({ plannedPages: 0 });
  expect(await after(false)).toEqual([true, 0, false, 1]);
});

test('a cancellation is taken back only by a later stamp', async () => {
  const cancel = (body, ahead = 1) => admin.put(`/circles/${circle.id}/cancellations/${daysAgo(-ahead)}`, body);
  const stale = { editedAt: stampNow(), deleted: true };
  await ok(cancel({ editedAt: stampNow(), reason: 'Rain' }));
  expect(await ok(cancel(stale))).toMatchObject({ reason: 'Rain', deleted: false });
  expect(await ok(cancel({ editedAt: stampNow(), deleted: true }))).toMatchObject({ deleted: true });
  expect((await cancel({ editedAt: stampNow() }, 61)).body.code).toBe('too_far_ahead');
});

test("one batch cannot overfill a circle, take someone's id, or bring back an erased child", async () => {
  const { id: circleId } = await addCircle();
  const erased = await enrol({ circleId });
  await ok(admin.post(`/students/${erased.id}/archive`));
  await ok(admin.delete(`/students/${erased.id}`));
  const foreign = await (await server.centre()).enrol();
  const barred = [erased, foreign, circle].map((holder) => enrolment(holder, { circleId }));
  expect(await send(admin, ...barred)).toEqual(['not_found', 'invalid', 'invalid']);

  await enrol({ circleId });
  const outcomes = await send(admin, ...Array.from({ length: 500 }, () => enrolment(newcomer(), { circleId })));
  expect(outcomes).toEqual([...Array(499).fill('applied'), 'circle_full']);
});

test('a level is never deleted from under an enrolment that races it', async () => {
  for (let round = 0; round < 5; round++) {
    const level = await ok(admin.post('/levels', { name: 'Brief', sizePages: 5 }));
    const [[outcome], deletion] = await Promise.all([
      send(admin, enrolment(newcomer(), { levelId: level.id })),
      admin.delete(`/levels/${level.id}`),
    ]);
    expect(`${outcome} ${deletion.status}`).toMatch(/^(applied 409|level_is_gone 204)$/);
  }
});

test('records that race a move all reach the feed of the circle that the student ends in', async () => {
  const [from, to] = [await addCircle(), await addCircle()];
  const student = await enrol({ circleId: from.id });
  const writes = Array.from({ length: 12 }, (_, ago) =>
    ok(
      ago === 5
        ? admin.patch(`/students/${student.id}`, { circleId: to.id })
        : recite(admin, student, ago, { repeat: true }),
    ),
  );
  await Promise.all(writes);
  const { circles } = await ok(admin.get('/changes'));
  expect(circles.find(({ id }) => id === to.id).students[0].days).toHaveLength(11);
});

test('after a restore, records come back with their authors, also for a student who was moved since', async () => {
  const restorable = await startRestorableServer();
  onTestFinished(restorable.close);
  const own = await restorable.centre();
  const [former, stranger] = [await own.colleague(), await restorable.signUp()];
  const left = await own.addCircle({ teacherId: former.id });
  const student = await own.enrol({ circleId: left.id });
  await ok(recite(former, student, 0));
  const backup = await restorable.backUp();
  const heardBy = (teacher, ago) => lesson(ago, { studentId: student.id, date: daysAgo(ago), teacherId: teacher.id });
  const recitations = [heardBy(own.admin, 2), heardBy(stranger, 1)];
  await ok(own.admin.post(`/students/${student.id}/corrections`, { pages: 2, reason: 'Missed', date: daysAgo(20) }));
  await ok(own.admin.patch(`/students/${student.id}`, { circleId: own.circle.id }));
  expect(told((await ok(former.post('/sync', { recitations }))).recitations)).toEqual(['not_found', 'not_found']);

  await restorable.restore(backup);
  const read = () => ok(own.admin.get(`/students/${student.id}`));
  expect((await read()).positionPages).toBe(3);
  expect((await ok(former.post('/sync', { recitations }))).recitations).toMatchObject([
    { record: { teacherId: own.admin.id, circleId: left.id } },
    { record: { teacherId: former.id } },
  ]);
  expect((await recite(former, student, 0)).status).toBe(404);
  expect(await read()).toMatchObject({ positionPages: 5, circleId: own.circle.id });
});

test('a student whom the server lost is reinstated as the feed gave them', async () => {
  const lost = await enrol({ circleId: (await addCircle()).id, start: ayah('67:1') });
  await ok(admin.post(`/students/${lost.id}/corrections`, { pages: 2, reason: 'Missed' }));
  const before = await ok(admin.patch(`/students/${lost.id}`, { name: 'Renamed', start: ayah('36:1') }));
  const { circles } = await ok(admin.get('/changes'));
  const { student: profile, adjustments } = circles.find(({ id }) => id === lost.circleId).students[0];
  await server.database.query('delete from students where id = $1', [lost.id]);
  expect(await send(admin, change('reinstate', lost, { profile, adjustments }))).toEqual(['applied']);
  expect(await read(lost)).toEqual(before);
});
