import { describe, expect, test } from 'vitest';
import { attendanceOn, earnsPraise, isCounted, rangeOf, reviewGrade, reviewOn, reviewsOn } from '..';
import { at, ayah, dayAt, juzCurriculum, passage, Pupil, short } from '../testing/lessons';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const slips = { mistakes: 0, hesitations: 0 };
const lesson = (fields = {}) => ({ type: 'recitation', date: MONDAY, achievedPages: 1, ...slips, ...fields });
const review = (fields = {}) => ({ type: 'review', date: MONDAY, kind: 'older', pages: 2, ...slips, ...fields });
const mark = (status, time = '11:00', fields = {}) => ({
  type: 'mark',
  date: MONDAY,
  status,
  editedAt: at(MONDAY, time),
  ...fields,
});
const later = (time) => ({ editedAt: at(MONDAY, time) });
const atMulk = (fields, curriculum) => new Pupil({ start: ayah('67:1'), ...fields }, curriculum);
const mistake = { ...ayah('67:2'), word: 3, kind: 'mistake' };

test('only a strictly later stamp replaces a record', () => {
  const pupil = atMulk().take(lesson({ achievedPages: 2 }));
  const { state } = pupil;
  expect(pupil.judge(lesson({ achievedPages: 3, ...later('09:59') }))).toEqual({ outcome: 'superseded', state });
  expect(pupil.judge(lesson({ achievedPages: 3 }))).toEqual({ outcome: 'superseded', state });
  expect(pupil.take(lesson({ achievedPages: 3, ...later('10:01') })).day(MONDAY).recitation.achievedPages).toBe(3);
});

test.each([
  ['an end alone', lesson({ to: ayah('67:3') })],
  ['an amount alone', lesson()],
  ['a range and marks', lesson({ ...passage('67:1-67:5'), marks: [mistake] })],
  ['a review', review(passage('78:1-114:6'))],
  ['a mark', mark('late', '10:00')],
])('resending %s is applied and changes nothing, in any offset', (_, change) => {
  for (const curriculum of [undefined, juzCurriculum('backward')]) {
    const pupil = atMulk({}, curriculum).take(change);
    const { state } = pupil;
    const verdict = pupil.judge({ ...change, editedAt: `${MONDAY}T07:00:00Z` });
    expect(verdict.outcome).toBe('applied');
    expect(verdict.state).toBe(state);
  }
});

test.each([lesson, review])(
  'a record is edited only on the local day it was entered, unless it was removed',
  (record) => {
    const tuesday = record({ editedAt: at(TUESDAY, '00:10') });
    expect(atMulk().take(record()).judge(tuesday).code).toBe('same_day_only');
    expect(
      atMulk()
        .take(record())
        .judge(record(later('23:50'))).outcome,
    ).toBe('applied');
    expect(
      atMulk()
        .take(record({ deleted: true }))
        .judge(tuesday).outcome,
    ).toBe('applied');
  },
);

test("a review day's note does not stand in the way of its forgotten lesson", () => {
  const pupil = atMulk().take(lesson({ achievedPages: 0, note: 'Review only' }));
  expect(pupil.judge(lesson({ editedAt: at(TUESDAY) })).outcome).toBe('applied');
});

test('an edit keeps the plan, the penalties and the marks that it does not mention', () => {
  const pupil = atMulk().take(lesson({ marks: [mistake] }));
  pupil.take({ type: 'edit', dailyAmount: 5, ...later('11:00') }).take(lesson(later('12:00')), { mistakePenalty: 2 });
  expect(pupil.day(MONDAY).recitation).toMatchObject({
    plannedPages: 1,
    mistakePenalty: 1,
    marks: [mistake],
    mistakes: 1,
  });
});

test.each([
  ['2026-11-05', 'absent', undefined],
  ['2026-11-04', 'absent', 'too_old'],
  ['2027-01-05', 'present', 'future_day'],
  ['2027-03-05', 'excused', undefined],
  ['2027-03-06', 'excused', 'too_far_ahead'],
])('on Monday, marking %s %s gives %s', (date, status, code) => {
  expect(atMulk().judge(mark(status, '11:00', { date })).code).toBe(code);
});

test('a stamp may be five minutes ahead and no more', () => {
  const when = (time) => atMulk().judge(lesson(), { now: Date.parse(at(MONDAY, time)) }).code;
  expect([when('09:55'), when('09:54')]).toEqual([undefined, 'clock_ahead']);
});

test('being heard means present, until any mark says otherwise', () => {
  expect(attendanceOn(atMulk().take(review()).day(MONDAY))).toMatchObject({ status: 'present', automatic: true });
  const pupil = atMulk().take(lesson()).take(mark('absent', '08:00'));
  expect([attendanceOn(pupil.day(MONDAY)).status, isCounted(pupil.day(MONDAY))]).toEqual(['absent', false]);
  expect(pupil.judge(lesson(later('12:00'))).code).toBe('not_attending');
  expect(isCounted(pupil.take(mark('late')).day(MONDAY))).toBe(true);
  expect(
    attendanceOn(
      atMulk()
        .take(lesson({ deleted: true }))
        .day(MONDAY),
    ),
  ).toBeNull();
});

test('a lesson older than the absence is stored and not counted, whichever arrives first', () => {
  const [first, second] = [atMulk().take(lesson()).take(mark('absent')), atMulk().take(mark('absent')).take(lesson())];
  expect(second.day(MONDAY)).toEqual(first.day(MONDAY));
  expect(second.standing.positionPages).toBe(0);
});

test('a cleared mark is gone, and an older one does not bring it back', () => {
  const pupil = atMulk()
    .take(mark('absent'))
    .take(mark(undefined, '12:00', { deleted: true }));
  expect(pupil.judge(mark('late', '11:30')).outcome).toBe('superseded');
  expect(attendanceOn(pupil.day(MONDAY))).toBeNull();
});

test('praise needs a passed lesson or review', () => {
  const praised = (...changes) =>
    earnsPraise(changes.reduce((pupil, change) => pupil.take(change), atMulk()).day(MONDAY));
  const nothing = lesson({ praise: true, achievedPages: 0, unprepared: true });
  expect([praised(lesson({ praise: true })), praised(nothing, review())]).toEqual([true, true]);
  expect([
    praised(nothing),
    praised(lesson({ praise: true, repeat: true })),
    praised(nothing, review({ repeat: true })),
  ]).toEqual([false, false, false]);
});

describe('reviews', () => {
  const colleague = { teacherId: 'colleague' };

  test("one teacher's review and another's lesson both stand", () => {
    const pupil = atMulk()
      .take(lesson())
      .take(review(later('11:00')), colleague)
      .take(lesson({ reviews: [], ...later('12:00') }));
    expect(pupil.day(MONDAY)).toMatchObject({
      recitation: { teacherId: 'teacher' },
      reviews: [{ ...colleague, deleted: false }],
    });
  });

  test("a recitation's list removes its sender's own, and leaves whole one that it only repeats", () => {
    const older = { kind: 'older', pages: 1, ...slips, mistakes: 1, ...passage('67:1-67:12') };
    const pupil = atMulk()
      .take(review({ kind: 'recent' }))
      .take(review({ ...older, marks: [mistake] }), colleague);
    expect(reviewsOn(pupil.take(lesson(later('11:00'))).day(MONDAY))).toHaveLength(2);
    pupil.take(lesson({ reviews: [older], ...later('12:00') }));
    expect(reviewsOn(pupil.day(MONDAY))).toMatchObject([{ kind: 'older', marks: [mistake], ...colleague }]);
  });

  test.each([
    [5, 6.5],
    [1, 9.5],
  ])('graded by %i pages, fifteen mistakes in juz 30 give %d', (reviewGradePages, grade) => {
    const pupil = atMulk().take(review({ mistakes: 15, ...passage('78:1-114:6') }), { reviewGradePages });
    expect(reviewOn(pupil.day(MONDAY), 'older').pages).toBe(23);
    expect(reviewGrade(reviewOn(pupil.day(MONDAY), 'older'))).toBe(grade);
    expect(pupil.standing.positionPages).toBe(0);
  });
});

describe('a forgotten day', () => {
  const ranges = (pupil) => pupil.state.days.map(({ recitation }) => short(rangeOf(recitation)));
  const enteredLater = { editedAt: at(dayAt(2), '18:00') };

  test.each([undefined, juzCurriculum('forward')])('moves the later proposals on', (curriculum) => {
    const pupil = atMulk({}, curriculum).recite(dayAt(1)).recite(dayAt(2));
    const sent = pupil.day(dayAt(1)).recitation;
    pupil.recite(dayAt(0), enteredLater);
    expect(ranges(pupil)).toEqual(['67:1-67:12', '67:13-67:26', '67:27-67:30']);
    expect(short(pupil.standing.nextPortion)).toMatch(/^68:1-/);
    expect(pupil.judge({ ...sent, type: 'recitation', date: dayAt(1) }).outcome).toBe('applied');
  });

  test('sent as amounts, follows date order whatever the stamps', () => {
    expect(
      ranges(
        atMulk()
          .take(lesson({ date: dayAt(1) }))
          .take(lesson({ date: dayAt(0) })),
      ),
    ).toEqual(['67:1-67:12', '67:13-67:26']);
  });

  test.each([{ proposed: false }, { marks: [mistake] }])('leaves a lesson with %j, and names its day', (fields) => {
    const pupil = atMulk().recite(dayAt(1), fields);
    expect(pupil.turn(dayAt(0)).heldOn).toBe(dayAt(1));
    expect(ranges(pupil.recite(dayAt(0), enteredLater))).toEqual(['67:13-67:26', '67:1-67:12']);
  });

  test('stops short of a later lesson that was picked', () => {
    const turn = atMulk()
      .recite(dayAt(1), { proposed: false, ...passage('67:6-67:12') })
      .turn(dayAt(0));
    expect([turn.heldOn, short(turn.portion.range)]).toEqual([null, '67:1-67:5']);
  });

  test('that only synced late moves nothing', () => {
    expect(ranges(atMulk().recite(dayAt(1)).recite(dayAt(0)))).toEqual(['67:1-67:12', '67:1-67:12']);
  });
});
