import fc from 'fast-check';
import { findPage } from 'quran-meta/hafs';
import { describe, expect, test } from 'vitest';
import {
  AYAH_COUNT,
  bookmarkAt,
  DIRECTIONS,
  juzLevels,
  measureRange,
  moveBookmark,
  pageOf,
  placeInLevels,
  proposedPortion,
  rangeLabel,
  readingOrder,
  surahsMatching,
  toUnits,
} from '..';
import { measureMushaf } from '../../scripts/measure-mushaf';
import { courseWith } from '../testing/lessons';
import table from './table.generated.json';

const ayah = (surah, number) => ({ surah, ayah: number });

test('the table is what its sources give, and puts every ayah on its page', () => {
  expect(table).toEqual(measureMushaf());
  expect(Math.min(...table.weights)).toBeGreaterThan(0);
  const ayahs = table.weights.map((_, place) => readingOrder('forward').ayahAt(place));
  expect(ayahs.map(pageOf)).toEqual(ayahs.map((each) => findPage(each.surah, each.ayah)));
});

test('Al-Baqarah is 48 pages and juz 30 is 23, either way', () => {
  expect(measureRange({ from: ayah(2, 1), to: ayah(2, 286) }, 'forward').pages).toBe(48);
  expect(measureRange({ from: ayah(78, 1), to: ayah(114, 6) }, 'forward').pages).toBe(23);
  expect(measureRange({ from: ayah(114, 1), to: ayah(78, 40) }, 'backward').pages).toBe(23);
});

test.each([
  [ayah(67, 1), 'forward', {}, 'Al-Mulk 1–12'],
  [ayah(114, 1), 'backward', {}, 'An-Nas 1 – Al-Ikhlas 4'],
  [ayah(1, 6), 'backward', { planType: 'verses', dailyAmount: 4 }, 'Al-Fatihah 6 – An-Nas 2'],
  [ayah(2, 282), 'forward', { dailyAmount: 0.25 }, 'Al-Baqarah 282'],
])('from %j %s on %j the portion is %s', (start, direction, plan, label) => {
  expect(rangeLabel(proposedPortion(bookmarkAt(start, direction), courseWith(plan)).range, 'en')).toBe(label);
});

test('any plan from any start takes each ayah once, with credit within a page of what was covered', () => {
  const plan = fc.oneof(
    fc.record({ planType: fc.constant('pages'), dailyAmount: fc.integer({ min: 25, max: 2000 }).map((n) => n / 100) }),
    fc.record({ planType: fc.constant('pages'), dailyAmount: fc.constantFrom(0.25, 0.5, 1) }),
    fc.record({ planType: fc.constant('lines'), dailyAmount: fc.integer({ min: 4, max: 300 }) }),
    fc.record({
      planType: fc.constant('verses'),
      dailyAmount: fc.integer({ min: 3, max: 200 }),
      weighed: fc.boolean(),
    }),
  );
  const property = fc.property(
    plan,
    fc.nat(AYAH_COUNT - 1),
    fc.constantFrom(...DIRECTIONS),
    (fields, start, direction) => {
      const course = courseWith(fields);
      const order = readingOrder(direction);
      let [place, credit, drift] = [start, 0, 0];
      for (let bookmark = bookmarkAt(order.ayahAt(start), direction); bookmark.next;) {
        const { range, pages } = proposedPortion(bookmark, course);
        if (order.placeOf(range.from) !== place || order.placeOf(range.to) < place) return false;
        place = order.placeOf(range.to) + 1;
        credit += toUnits(pages);
        drift = Math.max(drift, Math.abs(credit - (order.unitsBefore(place) - order.unitsBefore(start))));
        bookmark = moveBookmark(bookmark, range, pages, course);
      }
      expect(place).toBe(AYAH_COUNT);
      if (course.planType !== 'verses' || course.weighed) expect(drift).toBeLessThanOrEqual(toUnits(1));
    },
  );
  fc.assert(property, { seed: 3, numRuns: 600 });
});

describe('the juz as levels', () => {
  test.each([
    ['forward', 604],
    ['backward', 603],
  ])('%s they add up to the %i pages that a student recites', (direction, pages) => {
    expect(juzLevels(direction).reduce((sum, level) => sum + toUnits(level.sizePages), 0)).toBe(toUnits(pages));
  });

  test.each([
    [ayah(114, 1), 'backward', 30, 0],
    [ayah(1, 1), 'backward', 30, 0],
    [ayah(77, 1), 'backward', 29, 0],
    [ayah(67, 13), 'forward', 29, 1],
  ])('%j going %s is in juz %i, %i pages in', (start, direction, juz, positionPages) => {
    expect(placeInLevels(juzLevels(direction), start, direction)).toMatchObject({ level: { juz }, positionPages });
  });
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
