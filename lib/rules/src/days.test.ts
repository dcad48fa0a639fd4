import { afterEach, expect, test, vi } from 'vitest';
import { daysFromTo, hijriMonthDays, localDay, stampAt, stampDay, stampTime, toHijri, weekdayOf } from '.';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Jakarta', '2027-01-05T22:00:00Z', '2027-01-06T05:00:00.000+07:00'],
  ['America/Los_Angeles', '2027-01-07T03:00:00Z', '2027-01-06T19:00:00.000-08:00'],
  ['America/St_Johns', '2027-01-07T03:00:00Z', '2027-01-06T23:30:00.000-03:30'],
])('in %s, %s is still 6 January', (zone, moment, stamp) => {
  vi.stubEnv('TZ', zone);
  expect(stampAt(Date.parse(moment))).toBe(stamp);
  expect([localDay(new Date(moment)), stampDay(stamp)]).toEqual(['2027-01-06', '2027-01-06']);
  expect(stampTime(stamp)).toBe(Date.parse(moment));
});

test('weekday 0 is Sunday', () => {
  expect(daysFromTo('2027-01-02', '2027-01-04').map(weekdayOf)).toEqual([6, 0, 1]);
});

test('an offset moves a Hijri month as a whole', () => {
  const { from, to } = hijriMonthDays(1448, 9, 1);
  expect(from).toBe('2027-02-07');
  expect([toHijri(from, 1), toHijri(to, 1).month]).toEqual([{ year: 1448, month: 9, day: 1 }, 9]);
});
