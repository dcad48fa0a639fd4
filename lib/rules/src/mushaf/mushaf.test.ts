import fc from 'fast-check';
import { findPage } from 'quran-meta/hafs';
import { expect, test } from 'vitest';
import {
  ayahAtIndex,
  ayahsOf,
  holdsIndex,
  intersection,
  juzLevels,
  pageOf,
  pagesOfSet,
  surahsMatching,
  toUnits,
  union,
  without,
} from '..';
import { measureMushaf } from '../../scripts/measure-mushaf';
import { passage } from '../testing/lessons';
import table from './table.generated.json';

test('the table is what its sources give, and puts every ayah on its page', () => {
  expect(table).toEqual(measureMushaf());
  expect(Math.min(...table.weights)).toBeGreaterThan(0);
  const ayahs = table.weights.map((_, place) => ayahAtIndex(place));
  expect(ayahs.map(pageOf)).toEqual(ayahs.map((each) => findPage(each.surah, each.ayah)));
});

test('Al-Baqarah is 48 pages and juz 30 is 23, either way', () => {
  const pages = ['2:1-2:286', '78:1-114:6', '114:1-78:40'].map((text) => pagesOfSet(ayahsOf(passage(text))));
  expect(pages).toEqual([48, 23, 23]);
});

test.each([
  ['forward', 604],
  ['backward', 603],
])('%s the juz levels add up to the %i pages that a student recites', (direction, pages) => {
  expect(juzLevels(direction).reduce((sum, level) => sum + toUnits(level.sizePages), 0)).toBe(toUnits(pages));
});

test('sets of ayahs join, part and meet as plain sets do', () => {
  const spans = fc.array(fc.tuple(fc.nat(40), fc.nat(8)).map(([first, length]) => [first, first + length]));
  const members = (list) => Array.from({ length: 50 }, (_, index) => holdsIndex(list, index));
  const property = fc.property(spans, spans, (a, b) => {
    const both = (combine) => members(a).map((held, index) => combine(held, members(b)[index]));
    expect(members(union(a, b))).toEqual(both((x, y) => x || y));
    expect(members(without(union(a), union(b)))).toEqual(both((x, y) => x && !y));
    expect(members(intersection(union(a), union(b)))).toEqual(both((x, y) => x && y));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ['الانسان', 76],
  ['سورة المُلْك', 67],
  ['البقره', 2],
  ['٦٧', 67],
  ['11', 11],
  ['ق', 50],
  ['yaseen', 36],
  ['Al-Baqara', 2],
  ['ali imran', 3],
  ['Al Naas', 114],
  ['noor', 24],
])('searching %s finds surah %i first', (query, surah) => {
  expect(surahsMatching(query)[0]).toBe(surah);
});

test('an empty search lists every surah in order', () => {
  expect(surahsMatching(' ')).toEqual(Array.from({ length: 114 }, (_, index) => index + 1));
});
