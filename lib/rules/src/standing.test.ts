import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  amountToPages,
  baselineBefore,
  blankDay,
  finishDate,
  lessonOn,
  rangesByDay,
  standingOf,
  tally,
} from '.';
import { courseWith, heardDay, historyOf } from './testing/lessons';

const dayAt = (index) => addDays('2027-01-01', index);
const standing = (history, course = {}) => standingOf(tally(history), courseWith(course));

test('15 days of 20 lines finish a 20-page level exactly, with the right days left on each', () => {
  const days = [];
  for (let done = 0; done < 15; done++) {
    const now = standing(historyOf(days), { planType: 'lines', dailyAmount: 20 });
    expect(now).toMatchObject({ daysLeft: 15 - done, canPromote: false });
    days.push(heardDay(dayAt(done), { achievedPages: amountToPages('lines', 20) }));
  }
  expect(standing(historyOf(days))).toMatchObject({
    positionPages: 20,
    progressPct: 100,
    daysLeft: 0,
    canPromote: true,
  });
});

test('a promotion carries the excess over, and the last level completes', () => {
  const days = [heardDay(dayAt(0), { achievedPages: 21 })];
  const adjustments = [{ date: dayAt(0), pages: -20, restart: null }];
  expect(standing(historyOf(days, { adjustments }), { levelPages: 30 })).toMatchObject({
    positionPages: 1,
    daysLeft: 29,
  });
  expect(standing(historyOf(days), { isLastLevel: true })).toMatchObject({
    completed: true,
    canPromote: false,
    plannedPages: 0,
  });
});

test('the lesson that completes the last level is still planned', () => {
  const history = historyOf([heardDay(dayAt(0), { achievedPages: 20 })]);
  const planned = (date) => lessonOn(history, courseWith({ isLastLevel: true }), date).plannedPages;
  expect([planned(dayAt(0)), planned(dayAt(1))]).toEqual([1, 0]);
});

test('a repeat moves nothing, and a restart moves the portion without credit', () => {
  const days = [heardDay(dayAt(0), { repeat: true }), heardDay(dayAt(1))];
  const page562 = { from: { surah: 67, ayah: 1 }, to: { surah: 67, ayah: 12 } };
  expect([...rangesByDay(historyOf(days)).values()]).toEqual([page562, page562]);
  const adjustments = [{ date: dayAt(2), pages: 0, restart: { from: { surah: 36, ayah: 1 }, direction: 'forward' } }];
  expect(standing(historyOf(days, { adjustments }))).toMatchObject({
    positionPages: 1,
    nextPortion: { from: { surah: 36, ayah: 1 } },
  });
});

test("weighed verses count juz 30's 564 ayahs, where ten to a page would count 230", () => {
  const history = historyOf([], { start: { surah: 114, ayah: 1 }, direction: 'backward' });
  const plan = { planType: 'verses', dailyAmount: 10, levelPages: 23 };
  expect(standing(history, { ...plan, weighed: true }).daysLeft).toBe(57);
  expect(standing(history, plan).daysLeft).toBe(23);
});

test('a baseline taken on any day gives the same tally as the whole history', () => {
  const lesson = fc.record({ achievedPages: fc.nat(900).map((units) => units / 300), repeat: fc.boolean() });
  const adjustment = fc.record({
    at: fc.nat(30),
    pages: fc.integer({ min: -20, max: 20 }),
    restart: fc.constantFrom(null, { from: { surah: 18, ayah: 5 }, direction: 'backward' }),
  });
  const property = fc.property(
    fc.array(lesson, { maxLength: 30 }),
    fc.array(adjustment),
    fc.nat(31),
    (lessons, changes, cut) => {
      const adjustments = changes.sort((a, b) => a.at - b.at).map((change) => ({ ...change, date: dayAt(change.at) }));
      const history = historyOf(
        lessons.map((fields, index) => heardDay(dayAt(index), fields)),
        { adjustments },
      );
      expect(tally({ ...history, baseline: baselineBefore(history, dayAt(cut)) })).toEqual(tally(history));
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('the finish date follows meeting days, holidays and whether today is spent', () => {
  const sunday = '2027-01-03';
  const twiceWeekly = { weekdays: [0, 3], holidays: [] };
  expect(finishDate(20, twiceWeekly, blankDay(sunday))).toBe('2027-03-10');
  expect(finishDate(1, twiceWeekly, heardDay(sunday))).toBe('2027-01-06');
  const holidays = [{ name: 'Break', from: '2027-01-06', to: '2027-01-10' }];
  expect(finishDate(2, { ...twiceWeekly, holidays }, blankDay(sunday))).toBe('2027-01-13');
  expect(finishDate(0, twiceWeekly, blankDay(sunday))).toBeNull();
});
