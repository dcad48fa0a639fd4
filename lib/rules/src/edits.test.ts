import { expect, test } from 'vitest';
import { attendanceOn, blankDay, isCounted, judgeMark, judgeRecitation } from '.';
import { context, editOn, heardDay } from './testing/lessons';

const MONDAY = '2027-01-04';
const at = (time, day = MONDAY) => `${day}T${time}:00+03:00`;
const marked = (day, status, editedAt = at('11:00')) => judgeMark(day, { status, editedAt }, context);
const recited = (day, fields, using = context) => judgeRecitation(day, editOn(MONDAY, fields), using);

test('only a strictly later stamp replaces a record', () => {
  const day = heardDay(MONDAY, { achievedPages: 2 });
  expect(recited(day, { achievedPages: 3, editedAt: at('09:59') })).toEqual({ outcome: 'superseded', day });
  expect(recited(day, { achievedPages: 3 })).toEqual({ outcome: 'superseded', day });
  expect(recited(day, { achievedPages: 3, editedAt: at('10:01') }).day.recitation.achievedPages).toBe(3);
});

test('resending the stored version is applied and changes nothing, in any offset', () => {
  const day = heardDay(MONDAY, { to: { ayah: 3, surah: 67 } });
  const verdict = recited(day, { to: { surah: 67, ayah: 3 }, editedAt: `${MONDAY}T07:00:00Z` });
  expect(verdict.outcome).toBe('applied');
  expect(verdict.day).toBe(day);
});

test('a recitation is edited only on the local day it was entered, unless it was removed', () => {
  const tuesday = { editedAt: at('00:10', '2027-01-05') };
  expect(recited(heardDay(MONDAY), tuesday).code).toBe('same_day_only');
  expect(recited(heardDay(MONDAY), { editedAt: at('23:50') }).outcome).toBe('applied');
  expect(recited(heardDay(MONDAY, { deleted: true }), tuesday).day.recitation.enteredOn).toBe('2027-01-05');
});

test('an edit keeps the plan and penalties of the first save', () => {
  const later = { ...context, plannedPages: 5, mistakePenalty: 2 };
  const { recitation } = recited(heardDay(MONDAY), { editedAt: at('12:00') }, later).day;
  expect(recitation).toMatchObject({ plannedPages: 1, mistakePenalty: 1 });
});

test.each([
  ['2026-11-05', 'absent', undefined],
  ['2026-11-04', 'absent', 'too_old'],
  ['2027-01-05', 'present', 'future_day'],
  ['2027-03-05', 'excused', undefined],
  ['2027-03-06', 'excused', 'too_far_ahead'],
])('on Monday, marking %s %s gives %s', (date, status, code) => {
  expect(marked(blankDay(date), status).code).toBe(code);
});

test('a stamp may be five minutes ahead and no more', () => {
  const when = (now) => recited(blankDay(MONDAY), {}, { ...context, now: Date.parse(at(now)) }).code;
  expect([when('09:55'), when('09:54')]).toEqual([undefined, 'clock_ahead']);
});

test('being heard means present, until any mark says otherwise', () => {
  const day = heardDay(MONDAY);
  expect(attendanceOn(day)).toMatchObject({ status: 'present', automatic: true });
  const absent = marked(day, 'absent', at('08:00')).day;
  expect([attendanceOn(absent).status, isCounted(absent)]).toEqual(['absent', false]);
  expect(recited(absent, { editedAt: at('12:00') }).code).toBe('not_attending');
  expect(isCounted(marked(absent, 'late').day)).toBe(true);
  expect(attendanceOn(heardDay(MONDAY, { deleted: true }))).toBeNull();
});
