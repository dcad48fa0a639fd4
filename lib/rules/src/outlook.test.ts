import { expect, test } from 'vitest';
import {
  addDays,
  blankDay,
  daysFromTo,
  daysLeftAtPace,
  keepsMissing,
  keepsRepeating,
  runningTotals,
  WEEKDAYS,
} from '.';
import { heardDay } from './testing/lessons';

const dayAt = (index) => addDays('2027-01-01', index);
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
