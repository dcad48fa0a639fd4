import { describe, expect, test } from 'vitest';
import { ayahsOfAll, juzAndPages, ladderOf, moveOf, NAMED_PATHS, namedParts, pagesOfSet, WHOLE_QURAN } from '.';
import { ayah, dayAt, juzCurriculum, level, ownLevels, passage, Pupil, short } from './testing/lessons';

const [backward, forward] = [juzCurriculum('backward'), juzCurriculum('forward')];
const place = ({ state, standing }) => [
  state.profile.levelId,
  Math.floor(standing.progressPct),
  short(standing.nextPortion).split('-')[0],
];

test.each([
  ['nothing, backward', {}, backward, ['J30', 0, '1:1']],
  ['nothing, forward', {}, forward, ['J1', 0, '1:1']],
  ['a level alone', { levelId: 'J29' }, backward, ['J29', 0, '77:1']],
  ['a level and its pages', { levelId: 'J29', positionPages: 1 }, forward, ['J29', 5, '67:13']],
  ['An-Nas in a forward facility', { start: ayah('114:1') }, forward, ['J30', 0, '114:1']],
  [
    'An-Naba, forward, in a backward facility',
    { start: ayah('78:1'), direction: 'forward' },
    backward,
    ['J30', 0, '78:1'],
  ],
  ['Al-Baqarah 25, backward', { start: ayah('2:25') }, backward, ['J1', 15, '2:25']],
  ['Al-Baqarah 267, backward', { start: ayah('2:267') }, backward, ['J3', 43, '2:267']],
  ['Al-Baqarah after juz 30', { start: ayah('2:1'), ...NAMED_PATHS.lastJuzFirst }, backward, ['J1', 0, '2:1']],
  ['what is memorised alone', { memorised: [passage('78:1-114:6')] }, backward, ['J29', 0, '77:1']],
  ['a level that disagrees with the start', { levelId: 'J30', start: ayah('77:1') }, backward, ['J29', 0, '77:1']],
])('given %s, a student is placed without being credited for more', (_, wish, curriculum, expected) => {
  expect(place(new Pupil(wish, curriculum))).toEqual(expected);
});

test("on a facility's own levels, only a backward path counts what lies before the start", () => {
  const memorised = (wish) => new Pupil(wish).standing.memorisedPages;
  expect([{}, { start: ayah('77:1'), direction: 'backward' }, { start: ayah('67:1') }].map(memorised)).toEqual([
    1, 24, 0,
  ]);
});

test('going backward, the last juz are completed in the order 7, 5, 6, 4, 1, 2, 3', () => {
  const ladder = ladderOf(backward, NAMED_PATHS.fromNas);
  expect(ladder.slice(-7).map((rung) => rung.level.juz)).toEqual([7, 5, 6, 4, 1, 2, 3]);
  expect(ladder.reduce((sum, { units }) => sum + units, 0)).toBe(603 * 300);
});

test("ordinary levels cut the student's own path by their sizes", () => {
  const pupil = new Pupil({ start: ayah('77:1') }, { ...ownLevels(23, 20, 600), levelsFollow: 'backward' });
  expect([pupil.state.profile.levelId, short(pupil.standing.levelStretch)]).toEqual(['L2', '77:1-67:30']);
});

test("verses count juz 30's 564 ayahs where levels follow the mushaf, and ten to a page elsewhere", () => {
  const plan = { start: ayah('114:1'), planType: 'verses', dailyAmount: 10 };
  expect([backward, ownLevels(23)].map((curriculum) => new Pupil(plan, curriculum).standing.daysLeft)).toEqual([
    57, 23,
  ]);
});

test('promotion passes over whole levels, and carries what lies beyond', () => {
  const pupil = new Pupil(
    { start: ayah('78:31'), memorised: [passage('58:1-58:6'), passage('67:1-78:30'), passage('79:1-114:6')] },
    backward,
  );
  expect(pupil.recite(dayAt(0)).standing).toMatchObject({ canPromote: true, levelPages: 23, positionPages: 44 });
  expect(pupil.promote(dayAt(0)).standing.positionPages).toBe(1);
  expect(place(pupil)).toEqual(['J28', 5, '66:1']);
});

test('a primer counts its own pages and gives no ayahs, and then leads to the first juz', () => {
  const pupil = new Pupil(
    { levelId: 'Qaida', positionPages: 31 },
    juzCurriculum('backward', [], [level('Qaida', 32, { primer: true })]),
  );
  expect(pupil.standing).toMatchObject({
    positionPages: 31,
    levelPages: 32,
    plannedPages: 1,
    nextPortion: null,
    daysLeft: 1,
  });
  pupil.take({ type: 'recitation', achievedPages: 2, mistakes: 0, hesitations: 0, ...passage('114:1-112:4') });
  expect(pupil.standing).toMatchObject({ positionPages: 33, memorisedPages: 0 });
  expect(place(pupil.promote(dayAt(0)))).toEqual(['J30', 0, '1:1']);
});

describe('where levels follow the mushaf, level, position and next lesson move together', () => {
  const atMulk = () =>
    new Pupil(
      { start: ayah('67:13'), direction: 'forward', memorised: [passage('1:1-67:12'), passage('112:1-114:6')] },
      forward,
    );

  test.each([
    [{ levelId: 'J28' }, ['J28', 0, '58:1']],
    [{ levelId: 'J30' }, ['J30', 4, '78:1']],
    [{ positionPages: 2 }, ['J29', 10, '67:27']],
    [{ positionPages: 0 }, ['J29', 0, '67:1']],
    [{ start: ayah('58:7'), reached: true }, ['J28', 5, '58:7']],
    [{ start: ayah('72:1') }, ['J29', 5, '72:1']],
    [NAMED_PATHS.fromNas, ['J30', 4, '111:1']],
  ])('%j', (wish, expected) => expect(place(atMulk().move(wish))).toEqual(expected));

  test('a correction adds or takes off ayahs at the edge', () => {
    const corrected = (pages) => place(atMulk().take({ type: 'correction', pages, reason: 'Slip' }));
    expect([1, -1].map(corrected)).toEqual([
      ['J29', 10, '67:27'],
      ['J29', 0, '67:1'],
    ]);
  });

  test('a wish for what already holds changes nothing', () => {
    const { tally, course } = atMulk();
    expect(
      moveOf(tally, course, { levelId: 'J29', positionPages: 1, start: ayah('67:13'), direction: 'forward' }),
    ).toBeNull();
  });
});

test('a set is told in juz, surahs and pages', () => {
  const set = ayahsOfAll(['67:1-67:30', '68:1-68:15', '78:1-114:6'].map(passage));
  expect(namedParts(set)).toEqual([
    { kind: 'juz', first: 30, last: 30 },
    { kind: 'surahs', first: 67, last: 67 },
    { kind: 'ayahs', passage: passage('68:1-68:15') },
  ]);
  expect([set, WHOLE_QURAN].map(juzAndPages)).toEqual([
    { juz: 1, pages: 3 },
    { juz: 30, pages: 0 },
  ]);
  expect(pagesOfSet(set)).toBe(26);
  const pagesIn = (range) => juzAndPages(ayahsOfAll([passage(range)])).pages;
  expect(['67:1-67:25', '114:1-114:6'].map(pagesIn)).toEqual([1.5, 0.4]);
});
