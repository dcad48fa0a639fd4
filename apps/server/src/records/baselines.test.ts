import { addDays, openingBaseline, tally } from '@tasmee/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { daysAgo, ok, startTestServer, today } from '../testing';
import { mark, recite } from '../testing/records';
import { readHistories } from './histories';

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
  for (const steps of fc.sample(fc.array(step, { minLength: 30, maxLength: 30 }), { seed: 1, numRuns: 3 })) {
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
      const baseline = openingBaseline(0, stored.start, stored.direction);
      const [whole] = await readHistories(server.database, facility.id, [{ id: student.id, baseline }]);
      const recount = tally(whole);
      expect(tally(phone)).toEqual(recount);
      expect([stored.positionPages, stored.nextPortion.from]).toEqual([recount.units / 300, recount.bookmark.next]);
    }
  }
});

test('daily lessons move both baselines on', async () => {
  const { admin, enrol } = await server.centre();
  const student = await enrol({ start });
  for (let ago = 100; ago >= 0; ago--) await ok(recite(admin, student, ago));
  const [{ baselines }] = await server.database.query('select baselines from students where id = $1', [student.id]);
  const [settled, recent] = baselines.map(({ units }) => 100 - units / 300);
  expect(settled).toBeGreaterThanOrEqual(62);
  expect(settled).toBeLessThan(62 + 21);
  expect(recent).toBeLessThan(2 + 7);
});
