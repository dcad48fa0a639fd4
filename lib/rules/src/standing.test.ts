import fc from 'fast-check';
import { expect, test } from 'vitest';
import { baselineBefore, tallyOf } from '.';
import { at, ayah, dayAt, juzCurriculum, ownLevels, passage, Pupil, short } from './testing/lessons';

test('15 days of 20 lines finish a 20-page level exactly, with the right days left on each', () => {
  const pupil = new Pupil({ planType: 'lines', dailyAmount: 20 });
  for (let done = 0; done < 15; done++) {
    expect(pupil.standing).toMatchObject({ daysLeft: 15 - done, canPromote: false });
    pupil.recite(dayAt(done));
  }
  expect(pupil.standing).toMatchObject({ positionPages: 20, progressPct: 100, daysLeft: 0, canPromote: true });
});

test('a promotion carries the excess over, and the last level completes', () => {
  const recited = (curriculum) => new Pupil({}, curriculum).recite(dayAt(0), { achievedPages: 21 });
  expect(recited().promote(dayAt(0)).standing).toMatchObject({ positionPages: 1, daysLeft: 29 });
  expect(recited(ownLevels(20)).standing).toMatchObject({ completed: true, canPromote: false, plannedPages: 0 });
});

test('the lesson that completes the last level is still planned', () => {
  const pupil = new Pupil({}, ownLevels(20)).recite(dayAt(0), { achievedPages: 20 });
  expect([0, 1].map((day) => pupil.turn(dayAt(day)).plannedPages)).toEqual([1, 0]);
});

test('a repeat moves nothing, and setting the next portion credits nothing', () => {
  const pupil = new Pupil({ start: ayah('67:1') }).recite(dayAt(0), { repeat: true });
  expect(short(pupil.standing.nextPortion)).toBe('67:1-67:12');
  pupil.recite(dayAt(1)).move({ start: ayah('36:1') }, { date: dayAt(2) });
  expect(pupil.standing).toMatchObject({ positionPages: 1, memorisedPages: 1, nextPortion: { from: ayah('36:1') } });
});

test('a baseline taken on any day gives the same tally as the whole history', () => {
  const marks = [{ ...ayah('67:2'), word: 1, kind: 'mistake' }];
  const step = fc.constantFrom(
    (pupil, date) => pupil.recite(date),
    (pupil, date) => pupil.recite(date, { repeat: true, marks }),
    (pupil, date) => pupil.recite(date).review(date, 'older').review(date, 'recent'),
    (pupil, date) => pupil.recite(date).take({ type: 'mark', date, status: 'absent', editedAt: at(date, '11:00') }),
    (pupil, date) => pupil.recite(date).move({ start: ayah('18:5') }, { date, editedAt: at(date, '11:00') }),
    (pupil, date) => pupil.take({ type: 'correction', date, pages: 2, reason: 'Slip' }),
    (pupil, date) => pupil.take({ type: 'move', date, remove: [passage('110:1-110:3')] }),
  );
  const curriculum = fc.constantFrom(ownLevels(604), juzCurriculum('backward'));
  const property = fc.property(fc.array(step, { maxLength: 29 }), curriculum, fc.nat(30), (steps, levels, cut) => {
    const pupil = new Pupil(
      { start: ayah('70:1'), direction: 'backward', reviewPlan: { recentPages: 2, olderPages: 10 } },
      levels,
    );
    steps.forEach((take, day) => take(pupil, dayAt(day)));
    const baseline = JSON.parse(JSON.stringify(baselineBefore(pupil.state, dayAt(cut))));
    expect(tallyOf({ ...pupil.state, baseline })).toEqual(pupil.tally);
  });
  fc.assert(property, { seed: 2, numRuns: 200 });
});

test('a baseline is no larger after three years than after three months', () => {
  const pupil = new Pupil(
    { start: ayah('77:1'), dailyAmount: 0.5, reviewPlan: { recentPages: 5, olderPages: 10 } },
    juzCurriculum('backward'),
  );
  const sizes = Array.from({ length: 1095 }, (_, day) => {
    pupil
      .recite(dayAt(day))
      .review(dayAt(day), 'recent')
      .review(dayAt(day), 'older')
      .forget(dayAt(day + 1));
    return JSON.stringify(pupil.state.baseline).length;
  });
  expect(sizes.at(-1)).toBeLessThan(1.1 * sizes[90]);
});
