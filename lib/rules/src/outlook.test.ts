import { expect, test } from 'vitest';
import {
  blankDay,
  daysFromTo,
  daysLeftAtPace,
  discountCancelled,
  finishDate,
  leavesFrom,
  totalsOf,
  withDaysOff,
  keepsMissing,
  keepsRepeating,
  runningTotals,
  WEEKDAYS,
} from '.';
import { dayAt, heardDay } from './testing/lessons';

const marked = (index, status) => ({ ...blankDay(dayAt(index)), mark: { status, plannedPages: 1 } });
const daily = { weekdays: WEEKDAYS, holidays: [] };

test('the real pace needs five lessons, and counts the meetings that were missed', () => {
  const days = [0, 2, 4, 6, 8].map((index) => heardDay(dayAt(index)));
  expect(daysLeftAtPace(10, days.slice(1), daily, dayAt(10))).toBeNull();
  expect(daysLeftAtPace(10, days, daily, dayAt(10))).toBe(20);
  expect(daysLeftAtPace(10, days, daily, dayAt(8))).toBe(18);
  expect(daysLeftAtPace(10, days, daily, dayAt(28))).toBeNull();
});

test.each([
  [['absent', 'absent', 'absent'], true],
  [['absent', 'excused', 'absent', 'absent'], true],
  [['absent', 'late', 'absent', 'absent'], false],
  [['absent', 'absent'], false],
])('%j keeps missing: %s', (statuses, flagged) => {
  expect(keepsMissing(statuses.map((status, index) => marked(index, status)))).toBe(flagged);
});

test('two repeats running need attention, until the portion is passed', () => {
  const repeats = [0, 1].map((index) => heardDay(dayAt(index), { repeat: true }));
  expect([repeats.slice(1), repeats, [...repeats, heardDay(dayAt(2))]].map(keepsRepeating)).toEqual([
    false,
    true,
    false,
  ]);
});

test('an absence adds to the plan and an excuse does not', () => {
  const days = [heardDay(dayAt(0), { achievedPages: 2 }), marked(1, 'absent'), marked(2, 'excused')];
  expect(runningTotals(days, daysFromTo(dayAt(0), dayAt(3))).at(-1)).toEqual({ planned: 2, achieved: 2 });
});

test('the finish date follows meeting days, and skips holidays, cancelled lessons, leave and a spent today', () => {
  const sunday = dayAt(2);
  const twiceWeekly = { weekdays: [0, 3], holidays: [] };
  expect(finishDate(20, twiceWeekly, [], sunday)).toBe('2027-03-10');
  expect(finishDate(1, twiceWeekly, [heardDay(sunday)], sunday)).toBe('2027-01-06');
  const holidays = [{ name: 'Break', from: '2027-01-06', to: '2027-01-10' }];
  expect(finishDate(2, { ...twiceWeekly, holidays }, [], sunday)).toBe('2027-01-13');
  expect(finishDate(2, withDaysOff(twiceWeekly, [dayAt(5)]), [marked(9, 'excused')], sunday)).toBe('2027-01-13');
  expect(finishDate(0, twiceWeekly, [], sunday)).toBeNull();
});

test('leave runs on over days without a meeting', () => {
  const days = [2, 5, 9, 16].map((index) => marked(index, 'excused'));
  expect(leavesFrom(days, { weekdays: [0, 3], holidays: [] }, dayAt(3))).toEqual([[dayAt(5), dayAt(9)], [dayAt(16)]]);
});

test('a cancelled day plans nothing and counts against nobody', () => {
  const days = discountCancelled([heardDay(dayAt(0)), marked(1, 'absent'), marked(2, 'present')], [dayAt(1), dayAt(2)]);
  expect(totalsOf(days)).toMatchObject({ attendanceRate: 100, plannedPages: 1, achievedPages: 1 });
});
