import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BEFORE_ALL_DAYS, courseOf, rangeOf, reviewGrade, standingOf, tallyOf, upgradeStudent } from '..';
import { at, ayah, dayAt, juzCurriculum, ownLevels, passage, short } from '../testing/lessons';
import { replayFirstFormat } from './format-1-ranges';

const oldDay = (index, fields = {}) => ({
  date: dayAt(index),
  mark: null,
  recitation: {
    ...{ achievedPages: 1, plannedPages: 1, planType: 'pages', weighed: false, from: null, to: null, reviews: [] },
    ...{ mistakes: 0, hesitations: 0, mistakePenalty: 1, hesitationPenalty: 0.5, note: '' },
    ...{ praise: false, repeat: false, unprepared: false, deleted: false },
    ...{ enteredOn: dayAt(index), editedAt: at(dayAt(index)), teacherId: 'teacher' },
    ...fields,
  },
});

const oldRestart = (index, from, direction, setOn = index) => ({
  ...{ id: `restart ${index}`, kind: 'portion', date: dayAt(index), pages: 0, restart: { from, direction } },
  ...{ teacherId: 'teacher', createdAt: `${dayAt(setOn)}T12:00:00.000Z` },
});

function upgraded(start, direction, curriculum, days = [], adjustments = []) {
  const profile = {
    id: 'pupil',
    levelId: curriculum.levels[0].id,
    planType: 'pages',
    dailyAmount: 1,
    start,
    direction,
    enrolledOn: dayAt(0),
  };
  const baseline = { before: BEFORE_ALL_DAYS, units: 600, bookmark: { next: start, direction, remainder: 0 } };
  const state = upgradeStudent({ profile, baseline, days, adjustments }, curriculum);
  const old = replayFirstFormat(baseline.bookmark, days, adjustments);
  return { state, old, standing: standingOf(tallyOf(state), courseOf(state.profile, curriculum)) };
}

test('lessons keep the ayahs that their amounts gave, and reviews their ranges and grades', () => {
  const reviews = [{ kind: 'older', pages: 23, mistakes: 15, hesitations: 0, ...passage('78:1-114:6') }];
  const { state, standing } = upgraded(ayah('67:1'), 'forward', ownLevels(20), [
    oldDay(0),
    oldDay(1),
    oldDay(2, { reviews }),
  ]);
  expect(state.days.map(({ recitation }) => short(rangeOf(recitation)))).toEqual([
    '67:1-67:12',
    '67:13-67:26',
    '67:27-68:15',
  ]);
  expect(state.days[2].reviews).toMatchObject(reviews);
  expect(reviewGrade(state.days[2].reviews[0])).toBe(9.5);
  expect(standing).toMatchObject({ positionPages: 5, memorisedPages: 3, nextPortion: { from: ayah('68:16') } });
});

test.each([
  ['2:25', 'backward', 'backward', 'J1', 15],
  ['78:1', 'forward', 'backward', 'J30', 0],
  ['114:1', 'forward', 'forward', 'J30', 0],
  ['67:13', 'forward', 'forward', 'J29', 5],
])('at %s going %s in a %s facility, the level is %s at %i%', (start, direction, follows, levelId, progress) => {
  const { state, standing } = upgraded(ayah(start), direction, juzCurriculum(follows));
  expect([state.profile.levelId, Math.floor(standing.progressPct), standing.nextPortion.from]).toEqual([
    levelId,
    progress,
    ayah(start),
  ]);
});

test("word marks that an old phone pulled from a newer server outlast the phone's update", () => {
  const marks = [{ ...ayah('67:1'), word: 1, kind: 'mistake' }];
  const { state } = upgraded(ayah('67:1'), 'forward', ownLevels(20), [oldDay(0, { marks })]);
  expect(state.days[0].recitation.marks).toEqual(marks);
});

test('a portion that was set after a lesson is dated on that day, and still follows it', () => {
  const { state, standing } = upgraded(
    ayah('67:1'),
    'forward',
    ownLevels(20),
    [oldDay(0)],
    [oldRestart(1, ayah('36:1'), 'forward', 0)],
  );
  expect([state.adjustments[0].date, standing.nextPortion.from]).toEqual([dayAt(0), ayah('36:1')]);
});

test('every student keeps their next ayah, whatever their history', () => {
  const anAyah = fc.record({ surah: fc.constantFrom(1, 2, 36, 66, 67, 68, 78, 110, 113), ayah: fc.constantFrom(1, 3) });
  const direction = fc.constantFrom('forward', 'backward');
  const lesson = fc.record({ achievedPages: fc.constantFrom(0, 0.5, 1, 3), repeat: fc.boolean() });
  const restart = fc.option(fc.tuple(anAyah, direction, fc.nat(1)), { freq: 2 });
  const curriculum = fc.constantFrom(ownLevels(604), juzCurriculum('forward'), juzCurriculum('backward'));
  const property = fc.property(
    anAyah,
    direction,
    curriculum,
    fc.array(fc.tuple(lesson, restart)),
    (start, way, levels, steps) => {
      const days = steps.map(([fields], index) => oldDay(index, fields));
      const adjustments = steps.flatMap(([, set], index) =>
        set ? oldRestart(index + 1, set[0], set[1], index + set[2]) : [],
      );
      const { old, standing } = upgraded(start, way, levels, days, adjustments);
      fc.pre(old.bookmark.next !== null);
      expect(standing.nextPortion.from).toEqual(old.bookmark.next);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 1000 });
});
