import { addDays, BEFORE_ALL_DAYS, tallyOf } from '@tasmee/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { daysAgo, ok, startTestServer, today } from '../testing';
import { lesson, mark, recite } from '../testing/records';
import { readStates } from './histories';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const start = { surah: 2, ayah: 1 };

const step = fc.record({
  action: fc.constantFrom('recite', 'recite', 'recite', 'repeat', 'remove', 'absent', 'late', 'correct', 'restart'),
  // Few distinct days, on both sides of both baselines, so that edits collide.
  ago: fc.constantFrom(0, 1, 3, 6, 9, 13, 30, 59, 64, 70, 77, 90, 200),
  amount: fc.integer({ min: 1, max: 12 }),
});

/** A baseline forgets which pages were heard long ago. */
const lasting = (history) => ({ ...tallyOf(history), heard: [] });

function perform(teacher, student, { action, ago, amount }, order) {
  const [path, date] = [`/students/${student.id}`, daysAgo(ago)];
  const editedAt = new Date(Date.parse(date) + order).toISOString();
  if (action === 'correct') return teacher.post(`${path}/corrections`, { pages: amount / 4, reason: 'Missed', date });
  if (action === 'restart')
    return teacher.patch(path, { start: { surah: amount, ayah: 1 }, direction: 'forward', date });
  if (action === 'absent' || action === 'late') return mark(teacher, student, ago, action, editedAt);
  const outcome = { repeat: action === 'repeat', deleted: action === 'remove' };
  return recite(teacher, student, ago, { achievedPages: amount / 5, ...outcome, editedAt });
}

test('after any edits, baselines agree with a full recount, on the server and on a phone', async () => {
  const { admin, facility, enrol, addCircle } = await server.centre();
  for (const steps of fc.sample(fc.array(step, { minLength: 30, maxLength: 30 }), { seed: 1, numRuns: 2 })) {
    const circle = await addCircle();
    const student = await enrol({ circleId: circle.id, start });
    let [cursor, phone] = ['', { baseline: { before: '' }, days: [] }];

    for (const [order, each] of steps.entries()) {
      const { status, body } = await perform(admin, student, each, order);
      if (status >= 300) expect(body.code).toBe('not_attending');

      const page = await ok(admin.get(`/changes?cursor=${cursor}`));
      const change = page.circles.find(({ id }) => id === circle.id)?.students[0];
      cursor = page.cursor;
      if (change) {
        expect(change.baseline.before >= phone.baseline.before).toBe(true);
        expect(change.baseline.before <= addDays(today(), -62)).toBe(true);
        const kept = phone.days.filter(({ date }) => !change.days.some((day) => day.date === date));
        phone = { ...change, days: [...kept, ...change.days].sort((a, b) => a.date.localeCompare(b.date)) };
      }

      const stored = await ok(admin.get(`/students/${student.id}`));
      const spans = [{ id: student.id, since: BEFORE_ALL_DAYS }, { id: student.id }];
      const [recount, latest] = (await readStates(server.database, facility.id, spans)).map(lasting);
      expect([lasting(phone), latest]).toEqual([recount, recount]);
      expect(stored.positionPages).toBe(recount.units / 300);
    }
  }
});

const baselinesOf = async ({ id }) =>
  (await server.database.query('select settled, recent from students where id = $1', [id]))[0];

/** Lessons from `first` days ago to `last`, in one sync. */
const teach = (teacher, { id: studentId }, first, last) =>
  ok(
    teacher.post('/sync', {
      recitations: Array.from({ length: first - last + 1 }, (_, step) => first - step).map((ago) =>
        lesson(ago, { studentId, date: daysAgo(ago) }),
      ),
    }),
  );

test('an earlier day drops the recent baseline, and the next current one brings it back', async () => {
  const { admin, enrol } = await server.centre();
  const student = await enrol({ start });
  await teach(admin, student, 90, 1);
  const { settled, recent } = await baselinesOf(student);
  await ok(mark(admin, student, 20, 'absent'));
  expect(await baselinesOf(student)).toEqual({ settled, recent: null });
  expect((await ok(admin.get(`/students/${student.id}`))).positionPages).toBe(89);
  await ok(recite(admin, student, 0));
  expect(await baselinesOf(student)).toMatchObject({ settled, recent: { units: recent.units - 300 } });
});

test('a history that is sent newest first gets its ranges in date order', async () => {
  const { admin, enrol } = await server.centre();
  const [forward, reversed] = [await enrol({ start }), await enrol({ start })];
  await teach(admin, forward, 200, 1);
  const days = Array.from({ length: 200 }, (_, step) => step + 1);
  await ok(
    admin.post('/sync', {
      recitations: days.map((ago) => lesson(ago, { studentId: reversed.id, date: daysAgo(ago) })),
    }),
  );
  const ranges = async ({ id }) =>
    (await ok(admin.get(`/students/${id}/recitations`))).map(({ from, to }) => [from, to]);
  expect(await ranges(reversed)).toEqual(await ranges(forward));
});

test('a baseline is no larger after 500 lessons than after 150', async () => {
  const { admin, enrol } = await server.centre();
  const sizeAfter = async (lessons) => {
    const student = await enrol({ start });
    await teach(admin, student, lessons, 1);
    return JSON.stringify((await baselinesOf(student)).settled).length;
  };
  expect(await sizeAfter(500)).toBeLessThan(1.1 * (await sizeAfter(150)));
});

test('daily lessons move both baselines on', async () => {
  const { admin, enrol } = await server.centre();
  const student = await enrol({ start });
  for (let ago = 100; ago >= 0; ago -= 2) await teach(admin, student, ago, Math.max(0, ago - 1));
  const [settled, recent] = Object.values(await baselinesOf(student)).map(({ units }) => 100 - units / 300);
  expect(settled).toBeGreaterThanOrEqual(62);
  expect(settled).toBeLessThan(62 + 21);
  expect(recent).toBeLessThan(2 + 7);
});
