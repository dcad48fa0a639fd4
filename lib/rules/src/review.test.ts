import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ayahsInSurah,
  ayahsOf,
  countAyahs,
  FATIHAH,
  holdsAll,
  holdsIndex,
  intersection,
  lessonsInRound,
  pageMap,
  suggestedReviewPlan,
  union,
  without,
} from '.';
import { at, ayah, dayAt, juzCurriculum, ownLevels, passage, Pupil, short } from './testing/lessons';

const plan = (recentPages, olderPages) => ({ reviewPlan: { recentPages, olderPages } });
const next = (pupil, kind) => short(pupil.standing.nextReviews[kind]);
const hafiz = (olderPages) =>
  new Pupil({ memorised: [passage('1:1-114:6')], ...plan(5, olderPages) }, juzCurriculum('forward'));

const someone = fc.record({
  surahs: fc.uniqueArray(fc.integer({ min: 1, max: 114 }), { minLength: 3, maxLength: 25 }),
  start: fc.integer({ min: 2, max: 114 }),
  direction: fc.constantFrom('forward', 'backward'),
  recentPages: fc.constantFrom(0, 1, 5),
  olderPages: fc.constantFrom(2, 3.5, 5, 10, 20),
  roundGoes: fc.constantFrom('forward', 'backward'),
});

function pupilOf({ surahs, start, direction, recentPages, olderPages, roundGoes }) {
  const memorised = surahs.map((surah) => ({ from: { surah, ayah: 1 }, to: { surah, ayah: ayahsInSurah(surah) } }));
  const pupil = new Pupil(
    { start: { surah: start, ayah: 1 }, direction, memorised, ...plan(recentPages, olderPages) },
    ownLevels(604),
  );
  // A review that runs to the mushaf's start turns the rounds that follow.
  return roundGoes === 'backward' ? pupil.review(dayAt(0), 'older', passage('2:1-1:7')) : pupil;
}

/** Hears older review until the round ends. Gives each portion with what could come up on its day. */
function hearRound(pupil, firstDay, learns) {
  const heard = [];
  for (
    const { roundsDone } = pupil.standing;
    pupil.standing.roundsDone === roundsDone && pupil.standing.nextReviews.older;
  ) {
    const date = dayAt(firstDay + heard.length);
    const { recent, older } = pupil.standing.nextReviews;
    heard.push({ ayahs: ayahsOf(older), due: without(pupil.tally.memorised, recent ? ayahsOf(recent) : []) });
    if (learns && pupil.standing.nextPortion) pupil.recite(date);
    pupil.review(date, 'older', { ...older, editedAt: at(date, '11:00') }).forget(dayAt(firstDay + heard.length));
  }
  return heard;
}

const outsideFatihah = (set) => without(set, FATIHAH);

test('a round holds every memorised ayah outside the recent part exactly once, gaps or not', () => {
  const property = fc.property(someone, (facts) => {
    const pupil = pupilOf(facts);
    const lessons = lessonsInRound(pupil.tally, pupil.course.reviewPlan);
    const heard = hearRound(pupil, 1, false);
    fc.pre(heard.length > 0);
    const { due } = heard[0];
    const expected = holdsIndex(due, 7) ? due : outsideFatihah(due);
    expect(union(...heard.map(({ ayahs }) => ayahs))).toEqual(expected);
    expect(heard.reduce((sum, { ayahs }) => sum + countAyahs(ayahs), 0)).toBe(countAyahs(expected));
    expect(heard).toHaveLength(lessons);
  });
  fc.assert(property, { seed: 6, numRuns: 150 });
});

test('while new lessons go on, only memorised ayahs come up, none twice, and new ones by the next round', () => {
  const property = fc.property(someone, (facts) => {
    const pupil = pupilOf(facts);
    const first = hearRound(pupil, 1, true);
    const second = hearRound(pupil, 1 + first.length, true);
    fc.pre(second.length > 0);
    for (const round of [first, second]) {
      expect(round.every(({ ayahs, due }) => holdsAll(due, ayahs))).toBe(true);
      const all = union(...round.map(({ ayahs }) => ayahs));
      expect(round.reduce((sum, { ayahs }) => sum + countAyahs(ayahs), 0)).toBe(countAyahs(all));
      const dueThroughout = round.map(({ due }) => due).reduce(intersection);
      expect(without(outsideFatihah(dueThroughout), all)).toEqual([]);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});

test('recent review ends at the last ayah passed, and reaches back over no jump or gap', () => {
  const pupil = new Pupil({ start: ayah('67:1'), ...plan(2, 0) });
  expect(next(pupil, 'recent')).toBeNull();
  expect(next(pupil.recite(dayAt(0)), 'recent')).toBe('67:1-67:12');
  expect(next(pupil.recite(dayAt(1)).recite(dayAt(2)).recite(dayAt(3)), 'recent')).toBe('67:27-68:42');
  const afterJuz30 = new Pupil({ start: ayah('2:1'), direction: 'backward', juzOrder: [30], ...plan(5, 0) });
  expect(next(afterJuz30.recite(dayAt(0)), 'recent')).toBe('2:1-2:5');
  expect(next(new Pupil({ start: ayah('108:1'), ...plan(2, 0) }), 'recent')).toBe('114:1-109:6');
});

test('a round goes on from where, and the way that, the last passed review went', () => {
  const pupil = new Pupil({ start: ayah('66:1'), direction: 'backward', ...plan(0, 10) });
  expect(next(pupil, 'older')).toBe('67:1-71:28');
  expect(next(pupil.review(dayAt(0), 'older', passage('114:1-87:19')), 'older')).toBe('86:1-78:40');
  pupil.review(dayAt(1), 'older', { ...passage('86:1-78:40'), repeat: true }).review(dayAt(2), 'older', { pages: 3 });
  expect(next(pupil, 'older')).toBe('86:1-78:40');
});

test('a round that meets the recent part inside a long surah steps over it, and does not trail it', () => {
  const pupil = new Pupil({ start: ayah('3:62'), direction: 'backward', ...plan(2, 5) }, ownLevels(604));
  const portions = [0, 1, 2, 3].map((day) => {
    const { older } = pupil.standing.nextReviews;
    pupil.recite(dayAt(day)).review(dayAt(day), 'older', { ...older, editedAt: at(dayAt(day), '11:00') });
    return short(older);
  });
  expect(portions.map((portion) => portion.split('-')[0])).toEqual(['3:1', '3:38', '4:1', '4:24']);
});

test("a hafiz's rail and days left are those of the round, a juz a day", () => {
  const pupil = hafiz(20);
  expect(pupil.standing).toMatchObject({
    plannedPages: 0,
    progressPct: 0,
    daysLeft: 30,
    nextReviews: { recent: null },
  });
  expect(next(pupil, 'older')).toBe('1:1-2:141');
  for (let day = 0; day < 31; day++) pupil.review(dayAt(day), 'older');
  expect(pupil.standing).toMatchObject({ roundsDone: 1, daysLeft: 29, showsRound: true });
});

test('a weak page given as review comes up once, and does not move the round', () => {
  const pupil = hafiz(20).take({ type: 'weak_page', review: passage('67:1-67:12') });
  expect(next(pupil, 'older')).toBe('67:1-67:12');
  expect(next(pupil.review(dayAt(1), 'older'), 'older')).toBe('1:1-2:141');
});

test('a plan is offered from what is memorised', () => {
  const offered = (pupil) => suggestedReviewPlan(pupil.tally, 1);
  expect(offered(new Pupil({ start: ayah('77:1'), direction: 'backward' }))).toEqual(plan(5, 2).reviewPlan);
  expect(offered(hafiz(0))).toEqual(plan(0, 20).reviewPlan);
});

test('a marked ayah is weak until it has been passed clean twice, and the map shows it', () => {
  const marks = [{ ...ayah('67:2'), word: 3, kind: 'tajweed' }];
  const pupil = new Pupil({ start: ayah('67:1') }).recite(dayAt(0), { marks });
  const page562 = passage('67:1-67:12');
  pupil.review(dayAt(1), 'recent', page562).review(dayAt(2), 'recent', { ...page562, repeat: true });
  expect(pupil.tally.weakPlaces).toMatchObject([{ ...ayah('67:2'), words: [3], lastMarkedOn: dayAt(0) }]);
  expect(pageMap(pupil.tally, dayAt(5)).slice(561, 563)).toEqual([
    { memorised: 1, daysSinceHeard: 4, weak: true },
    { memorised: 0, daysSinceHeard: null, weak: false },
  ]);
  expect(pupil.review(dayAt(3), 'older', page562).tally.weakPlaces).toEqual([]);
});
