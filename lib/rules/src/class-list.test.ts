import { expect, test } from 'vitest';
import { findSurah, gregorianMonthOf, LOCALES, SURAH_COUNT, surahName, withListDefaults } from '.';

test('every surah is found by its number and by either of its names', () => {
  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    const ways = [String(surah), ...LOCALES.map((locale) => surahName(surah, locale))];
    expect(ways.map(findSurah)).toEqual([surah, surah, surah]);
  }
});

test("a row's own unit takes the default plan's worth", () => {
  const syllabus = { levels: [], levelsFollow: null };
  const amountOf = (row, defaults) => withListDefaults(row, defaults, syllabus).dailyAmount;
  expect(amountOf({ planType: 'lines' }, { planType: 'pages', dailyAmount: 0.5 })).toBe(8);
  expect(amountOf({ planType: 'verses' }, { planType: 'pages', dailyAmount: 0.25 })).toBe(3);
  expect(amountOf({ planType: 'lines', dailyAmount: 5 }, { planType: 'pages', dailyAmount: 1 })).toBe(5);
});

test('a month runs from its first day to its last', () => {
  expect(gregorianMonthOf('2028-02-29')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(gregorianMonthOf('2026-12-31')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});
