import { addDays, stampAt } from '@tasmee/rules';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer, today } from '../testing';
import { lesson, mark, recite, told } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);
const { admin, enrol, colleague } = await server.centre();
const read = (student, list = '') => ok(admin.get(`/students/${student.id}${list}`));
const mulk = (ayah) => ({ surah: 67, ayah });

test('a recitation is graded, marks the student present, and an edit replaces it', async () => {
  const student = await enrol({ start: mulk(1) });
  const first = await ok(recite(admin, student, 0, { achievedPages: 2, mistakes: 1 }));
  expect(first).toMatchObject({
    qualityGrade: 9,
    quantityPct: 100,
    plannedPages: 1,
    counted: true,
    from: mulk(1),
    to: mulk(26),
    teacherId: admin.id,
  });
  expect(await read(student)).toMatchObject({ progressPct: 10, daysLeft: 18, nextPortion: { from: mulk(27) } });
  expect(await read(student, '/attendance')).toMatchObject([{ status: 'present', automatic: true }]);

  expect((await ok(recite(admin, student, 0, { achievedPages: 3 }))).id).toBe(first.id);
  expect((await read(student)).positionPages).toBe(3);
  await ok(recite(admin, student, 0, { deleted: true }));
  expect([(await read(student)).positionPages, await read(student, '/recitations')]).toEqual([0, []]);
});

test('15 days of 20 lines finish a 20-page level exactly', async () => {
  const student = await enrol({ planType: 'lines', dailyAmount: 20 });
  for (let left = 14; left >= 0; left--) {
    await ok(recite(admin, student, left, { achievedPages: 20 / 15 }));
    expect(await read(student)).toMatchObject({ daysLeft: left, canPromote: left === 0 });
  }
  expect(await read(student)).toMatchObject({ positionPages: 20, progressPct: 100 });
});

test('an absence refuses a recitation, and uncounts one that was already heard', async () => {
  const student = await enrol();
  await ok(recite(admin, student, 0));
  await ok(mark(admin, student, 0, 'absent'));
  expect(await recite(admin, student, 0)).toMatchObject({ status: 409, body: { code: 'not_attending' } });
  expect(await read(student, '/recitations')).toMatchObject([{ counted: false }]);
  expect((await read(student)).positionPages).toBe(0);
  await ok(mark(admin, student, 0, 'late'));
  expect((await read(student)).positionPages).toBe(1);
});

test('a record keeps its plan and penalties when the settings change', async () => {
  const other = await server.centre();
  const student = await other.enrol();
  await ok(recite(other.admin, student, 0));
  await ok(other.admin.patch('/facility', { mistakePenalty: 3 }));
  await ok(other.admin.patch(`/students/${student.id}`, { dailyAmount: 4 }));
  expect(await ok(recite(other.admin, student, 0, { mistakes: 1 }))).toMatchObject({
    qualityGrade: 9,
    plannedPages: 1,
  });
  expect(await ok(recite(other.admin, student, 1, { mistakes: 1 }))).toMatchObject({
    qualityGrade: 7,
    quantityPct: 25,
  });
});

test('portions follow date order, and history pages newest first', async () => {
  const student = await enrol({ start: mulk(1) });
  await ok(recite(admin, student, 1));
  await ok(recite(admin, student, 2));
  expect(await read(student, '/recitations?limit=1')).toMatchObject([
    { date: daysAgo(1), from: mulk(13), to: mulk(26) },
  ]);
  expect(await read(student, `/days?before=${daysAgo(1)}`)).toMatchObject([
    { recitation: { from: mulk(1), to: mulk(12) } },
  ]);
});

describe('sync', () => {
  test('judges each record on its own, attendance first, in the order sent', async () => {
    const [student, away, foreign] = [await enrol(), await enrol(), await (await server.centre()).enrol()];
    const key = { studentId: student.id, date: today() };
    const absentAt = stampNow();
    const [earlier, later] = [lesson(0, key), lesson(0, { ...key, achievedPages: 2 })];
    const reply = await ok(
      admin.post('/sync', {
        attendance: [
          { studentId: away.id, date: today(), status: 'absent', editedAt: absentAt },
          { ...key, date: addDays(today(), 2), status: 'present', editedAt: stampNow() },
          { ...key, status: 'present', editedAt: stampAt(Date.now() + 600_000, 0) },
        ],
        recitations: [
          later,
          later,
          earlier,
          null,
          { ...later, mistakes: 100 },
          { ...later, studentId: away.id },
          { ...later, studentId: foreign.id },
        ],
      }),
    );
    expect(told(reply.attendance)).toEqual(['applied', 'future_day', 'clock_ahead']);
    expect(told(reply.recitations)).toEqual([
      'applied',
      'applied',
      'superseded',
      'invalid',
      'invalid',
      'not_attending',
      'not_found',
    ]);
    expect(reply.recitations[2].record.achievedPages).toBe(2);
    expect((await read(student)).positionPages).toBe(2);
  });

  test("accepts an archived student's record, and none from a colleague", async () => {
    const student = await enrol();
    await ok(admin.post(`/students/${student.id}/archive`));
    expect((await recite(await colleague(), student, 0)).status).toBe(404);
    expect((await recite(admin, student, 0)).status).toBe(200);
  });

  test('refuses 501 records whole', async () => {
    const student = await enrol();
    const recitations = Array(501).fill(lesson(0, { studentId: student.id, date: today() }));
    expect(await admin.post('/sync', { recitations })).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('500') },
    });
    expect(await read(student, '/recitations')).toEqual([]);
  });

  test('racing writers end on the latest stamp', async () => {
    const student = await enrol();
    const edits = Array.from({ length: 12 }, (_, index) => lesson(0, { achievedPages: index + 1 })).reverse();
    await Promise.all(edits.map((edit) => ok(admin.put(`/students/${student.id}/recitations/${today()}`, edit))));
    expect((await read(student)).positionPages).toBe(12);
  });
});

test('whatever order a year of edits arrives in, the position equals a recount', async () => {
  const step = fc.record({
    ago: fc.oneof(fc.nat(20), fc.nat(365)),
    kind: fc.constantFrom('heard', 'heard', 'repeat', 'absent', 'correction'),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
    const student = await enrol({ start: { surah: 2, ayah: 6 }, planType: 'verses', dailyAmount: 5 });
    const [heard, absent] = [new Map(), new Set()];
    let corrections = 0;
    for (const [index, { ago, kind }] of steps.entries()) {
      const editedAt = stampAt(Date.parse(daysAgo(ago)) + index, 0);
      if (kind === 'correction') {
        await ok(
          admin.post(`/students/${student.id}/corrections`, { pages: 1, reason: 'Recount', date: daysAgo(ago) }),
        );
        corrections++;
      } else if (kind === 'absent') {
        await ok(mark(admin, student, ago, 'absent', editedAt));
        absent.add(ago);
      } else if (
        (await recite(admin, student, ago, { achievedPages: 0.5, repeat: kind === 'repeat', editedAt })).status === 200
      ) {
        heard.set(ago, kind);
      }
      const passed = [...heard].filter(([day, how]) => how === 'heard' && !absent.has(day)).length;
      expect((await read(student)).positionPages).toBe(passed / 2 + corrections);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 2, endOnFailure: true });
});
