import { expect, test } from 'vitest';
import {
  ayahsOfAll,
  firstAyahOfJuz,
  gregorianMonthOf,
  juzLevels,
  NAMED_PATHS,
  namedParts,
  placeStudent,
  withListDefaults,
} from '.';

const at = (surah, ayah = 1) => ({ surah, ayah });
const juz30 = { from: at(78), to: at(114, 6) };
const yaSin = { from: at(36), to: at(36, 83) };
const backward = {
  levels: juzLevels('backward').map((level) => ({ ...level, id: `juz ${level.juz}`, name: '', primer: false })),
  levelsFollow: 'backward',
  juzOrder: [],
};
const placed = (row) => placeStudent(withListDefaults(row, { levelId: 'juz 30' }, backward), backward);

test('a juz is entered where the path first meets it', () => {
  const { fromNas, fromFatihah, lastJuzFirst, juzByJuz } = NAMED_PATHS;
  const entries = (juz) => [fromNas, fromFatihah, lastJuzFirst, juzByJuz].map((path) => firstAyahOfJuz(juz, path));
  expect(entries(29)).toEqual([at(77), at(67), at(67), at(67)]);
  expect(entries(1)).toEqual([at(2), at(1), at(2), at(2)]);
});

test('the default level yields to whatever a row says of its place', () => {
  expect(placed({})).toMatchObject({ levelId: 'juz 30', start: at(114) });
  expect(placed({ memorised: [juz30] })).toMatchObject({ levelId: 'juz 29', start: at(77) });
  expect(placed(NAMED_PATHS.fromFatihah)).toMatchObject({ levelId: 'juz 1', start: at(1), cameWith: [] });
  expect(placed({ levelId: 'juz 30', start: at(71) }).levelId).toBe('juz 29');
});

test('what a row has memorised shows its path, or lies beside it', () => {
  const afterJuz30 = placed({ memorised: [juz30], start: at(2, 50) });
  expect(afterJuz30).toMatchObject({ ...NAMED_PATHS.lastJuzFirst, levelId: 'juz 1' });
  expect(afterJuz30.cameWith).toEqual([{ from: at(1), to: at(2, 49) }, juz30]);
  expect(namedParts(ayahsOfAll(placed({ memorised: [yaSin], start: at(77) }).cameWith))).toEqual([
    { kind: 'juz', first: 30, last: 30 },
    { kind: 'surahs', first: 1, last: 1 },
    { kind: 'surahs', first: 36, last: 36 },
  ]);
});

test("a row's own unit takes the default plan's worth", () => {
  const syllabus = { levels: [], levelsFollow: null, juzOrder: [] };
  const amountOf = (row, defaults) => withListDefaults(row, defaults, syllabus).dailyAmount;
  expect(amountOf({ planType: 'lines' }, { planType: 'pages', dailyAmount: 0.5 })).toBe(8);
  expect(amountOf({ planType: 'verses' }, { planType: 'pages', dailyAmount: 0.25 })).toBe(3);
  expect(amountOf({ planType: 'lines', dailyAmount: 5 }, { planType: 'pages', dailyAmount: 1 })).toBe(5);
});

test('a month runs from its first day to its last', () => {
  expect(gregorianMonthOf('2028-02-29')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(gregorianMonthOf('2026-12-31')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});
