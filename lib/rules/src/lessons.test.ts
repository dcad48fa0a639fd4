import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  AYAH_COUNT,
  ayahsInSurah,
  ayahsOf,
  countAyahs,
  indexOfAyah,
  JUZ_NUMBERS,
  moveEnd,
  NAMED_PATHS,
  orderOf,
  overlaps,
  startsPage,
  surahSpan,
  toUnits,
  union,
  unitsOfSet,
  unitsOfSpan,
  WHOLE_QURAN,
} from '.';
import { ayah, dayAt, juzCurriculum, label, ownLevels, passage, Pupil, short } from './testing/lessons';

const PAGE = 300;

/** Every portion from Al-Fatihah to the path's end, promoting on the way. */
function walk(path, plan) {
  const pupil = new Pupil({ ...path, ...plan, start: ayah('1:1') }, juzCurriculum('backward'));
  const ranges = [];
  for (let day = 0, before = pupil.standing; before.nextPortion; day++) {
    expect(before.completed).toBe(false);
    ranges.push(before.nextPortion);
    pupil.recite(dayAt(day));
    const after = pupil.standing;
    if (before.nextPortion.to.surah > 1 && after.progressPct <= before.progressPct)
      throw new Error('The rail stood still');
    before = after.canPromote ? pupil.promote(dayAt(day)).standing : after;
    pupil.forget(dayAt(day + 1));
  }
  return { ranges, end: pupil.standing };
}

function checkPortions(ranges, path, amount) {
  const order = orderOf(path);
  const share = (test, among) => among.filter(test).length / among.length;
  const runsOn = (range) =>
    [...order.run(WHOLE_QURAN, order.placeOf(range.to))].flatMap(([a, b]) => b - a).reduce((a, b) => a + b) > 1;
  const whole = ranges.filter(runsOn).map((range) => ({ ...range, units: unitsOfSet(ayahsOf(range)) }));
  const endsSurah = ({ to }) => to.ayah === ayahsInSurah(to.surah);
  const ofLastSurah = ({ to }) => unitsOfSpan([surahSpan(to.surah)[0], indexOfAyah(to) + 1]);
  const inside = whole.filter((range) => !endsSurah(range));
  const faults = (test) => inside.filter(test).map(short);

  expect(
    faults((range) => range.from.surah !== range.to.surah && (amount <= PAGE || ofLastSurah(range) < PAGE / 2)),
  ).toEqual([]);
  expect(faults(({ to }) => unitsOfSpan(surahSpan(to.surah)) <= amount)).toEqual([]);
  expect(
    faults((range) => unitsOfSpan(surahSpan(range.to.surah)) - ofLastSurah(range) < Math.min(amount, PAGE) / 3),
  ).toEqual([]);
  if (amount % PAGE === 0) {
    expect(share((range) => endsSurah(range) || startsPage(indexOfAyah(range.to) + 1), whole)).toBeGreaterThanOrEqual(
      0.98,
    );
  }
  expect(share(({ units }) => units >= amount / 2 && units <= 1.5 * amount, whole)).toBeGreaterThanOrEqual(0.85);
  let [drift, worst] = [0, 0];
  for (const { units } of whole) worst = Math.max(worst, Math.abs((drift += units - amount)));
  expect(worst).toBeLessThanOrEqual(Math.max(1.5 * PAGE, amount / 2));
}

function checkWalk(path, plan) {
  const { ranges, end } = walk(path, plan);
  const sets = ranges.map(ayahsOf);
  expect(union(...sets)).toEqual(WHOLE_QURAN);
  expect(sets.reduce((sum, set) => sum + countAyahs(set), 0)).toBe(AYAH_COUNT);
  expect(end).toMatchObject({ progressPct: 100, completed: true, hafiz: true, daysLeft: 0, memorisedPages: 604 });
  if (plan.planType !== 'verses')
    checkPortions(ranges, path, toUnits(plan.planType === 'lines' ? plan.dailyAmount / 15 : plan.dailyAmount));
  return ranges;
}

const pages = (dailyAmount) => ({ planType: 'pages', dailyAmount });
const lines = (dailyAmount) => ({ planType: 'lines', dailyAmount });

test.each(Object.keys(NAMED_PATHS))(
  'along the whole path %s, every portion is one that a teacher would set',
  (name) => {
    for (const plan of [lines(4), lines(10), ...[0.5, 1, 1.5, 2, 3, 5].map(pages)]) checkWalk(NAMED_PATHS[name], plan);
  },
);

test('the same holds for any listed order and any plan', () => {
  const path = fc.record({
    direction: fc.constantFrom('forward', 'backward'),
    juzOrder: fc.shuffledSubarray([...JUZ_NUMBERS]),
  });
  const plan = fc.oneof(
    fc.integer({ min: 4, max: 75 }).map(lines),
    fc.integer({ min: 1, max: 20 }).map((n) => pages(n / 4)),
  );
  fc.assert(
    fc.property(path, plan, (...given) => void checkWalk(...given)),
    { seed: 3, numRuns: 20 },
  );
});

test('a verses plan takes exactly that many ayahs', () => {
  const ranges = checkWalk(NAMED_PATHS.fromNas, { planType: 'verses', dailyAmount: 10 });
  expect(new Set(ranges.slice(1, -1).map((range) => countAyahs(ayahsOf(range))))).toEqual(new Set([10]));
});

test('from An-Nas, a page a day gives the last two pages', () => {
  const pupil = new Pupil();
  expect(label(pupil.standing.nextPortion)).toBe('An-Nas 1 – Al-Ikhlas 4');
  expect(short(pupil.recite(dayAt(0)).standing.nextPortion)).toBe('111:1-109:6');
});

test.each([
  ['67:1', {}, 'Al-Mulk 1–12'],
  ['2:282', { dailyAmount: 0.25 }, 'Al-Baqarah 282'],
  ['1:6', { direction: 'backward', planType: 'verses', dailyAmount: 4 }, 'Al-Fatihah 6–7'],
  ['78:31', NAMED_PATHS.lastJuzFirst, 'An-Naba 31–40'],
  ['67:1', { memorised: [passage('67:5-67:30')] }, 'Al-Mulk 1–4'],
])('from %s with %j the portion is %s', (start, fields, expected) => {
  expect(label(new Pupil({ start: ayah(start), ...fields }).standing.nextPortion)).toBe(expected);
});

test('lessons step over what is memorised, whatever the gaps', () => {
  const known = fc.uniqueArray(fc.integer({ min: 67, max: 114 }), { maxLength: 20 });
  const property = fc.property(known, (surahs) => {
    const memorised = surahs.map((surah) => ({ from: { surah, ayah: 1 }, to: { surah, ayah: ayahsInSurah(surah) } }));
    const pupil = new Pupil({ start: ayah('67:1'), dailyAmount: 2, memorised }, ownLevels(604));
    for (let day = 0; pupil.standing.nextPortion; day++) {
      expect(overlaps(ayahsOf(pupil.standing.nextPortion), pupil.tally.memorised)).toBe(false);
      pupil.recite(dayAt(day));
    }
    expect(pupil.tally.memorised).toEqual(ayahsOf(passage('67:1-114:6')));
  });
  fc.assert(property, { seed: 5, numRuns: 20 });
});

test("at the path's end, lessons return to a gap after the start, and to a surah that was taken out", () => {
  const pupil = new Pupil({ start: ayah('111:1'), direction: 'forward', memorised: [passage('36:1-36:83')] }).recite(
    dayAt(0),
  );
  pupil.move({ start: ayah('113:1') }, { date: dayAt(1) }).recite(dayAt(2));
  expect(short(pupil.recite(dayAt(3)).standing.nextPortion)).toBeNull();
  pupil.take({ type: 'move', date: dayAt(4), remove: [passage('36:1-36:83')] });
  expect(pupil.standing.nextPortion.from).toEqual(ayah('36:1'));
});

test('where levels follow the mushaf, a detour to Ya-Sin comes back by itself', () => {
  const pupil = new Pupil({ start: ayah('68:16'), dailyAmount: 3 }, juzCurriculum('backward'));
  const { positionPages } = pupil.standing;
  pupil.move({ start: ayah('36:1') }).recite(dayAt(1));
  expect(pupil.standing).toMatchObject({ positionPages, nextPortion: { to: ayah('36:83') } });
  expect(pupil.recite(dayAt(2)).standing.nextPortion.from).toEqual(ayah('68:16'));
});

test.each([
  ['67:1-67:12', 'ayahBack', '67:1-67:11'],
  ['67:1-67:1', 'ayahBack', null],
  ['67:1-67:5', 'pageEnd', '67:1-67:12'],
  ['67:1-67:12', 'pageEnd', '67:1-67:26'],
  ['67:1-67:12', 'surahEnd', '67:1-67:30'],
  ['67:1-67:30', 'ayahOn', '67:1-66:1'],
  ['67:1-66:12', 'ayahOn', null],
])('going backward and knowing At-Talaq, %s moved by %s is %s', (range, move, expected) => {
  const { start } = new Pupil({ start: ayah('67:1'), direction: 'backward', memorised: [passage('65:1-65:12')] }).turn(
    dayAt(0),
  );
  expect(short(moveEnd(passage(range), move, start))).toBe(expected);
});
