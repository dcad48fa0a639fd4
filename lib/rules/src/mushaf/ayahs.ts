import { UNITS_PER_PAGE } from '../amounts';
import table from './table.generated.json' with { type: 'json' };

export interface Ayah {
  surah: number;
  ayah: number;
}

/** A range of ayahs, both ends included. From a later surah to an earlier one, it takes surahs in falling order. */
export interface Passage {
  from: Ayah;
  to: Ayah;
}

/** Ayahs that follow each other in print, by index from 0. The end is left out. */
export type Span = readonly [first: number, end: number];

export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SURAH_COUNT = table.ayahCounts.length;
export const AYAH_COUNT = table.weights.length;
export const PAGE_COUNT = 604;

const surahStarts = [0];
for (const count of table.ayahCounts) surahStarts.push(surahStarts.at(-1)! + count);

export const ayahsInSurah = (surah: number): number => table.ayahCounts[surah - 1] ?? 0;
export const surahSpan = (surah: number): Span => [surahStarts[surah - 1]!, surahStarts[surah]!];

export const isAyah = ({ surah, ayah }: Ayah): boolean =>
  Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahsInSurah(surah);

export const isSameAyah = (a: Ayah, b: Ayah): boolean => a.surah === b.surah && a.ayah === b.ayah;
export const isSamePassage = (a: Passage, b: Passage): boolean => isSameAyah(a.from, b.from) && isSameAyah(a.to, b.to);

/** The ayah's index in print. */
export const indexOfAyah = ({ surah, ayah }: Ayah): number => surahStarts[surah - 1]! + ayah - 1;

/** The first of `count` positions at which `reached` holds, or `count`. It must hold from there on. */
export function firstWhere(count: number, reached: (position: number) => boolean): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (reached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function ayahAtIndex(index: number): Ayah {
  const surah = firstWhere(SURAH_COUNT, (before) => surahStarts[before]! > index);
  return { surah, ayah: index - surahStarts[surah - 1]! + 1 };
}

let printedTotals: Uint32Array | undefined;

/** The weight of all that is printed before `index`, which may be one past the last. */
export function unitsBeforeIndex(index: number): number {
  if (!printedTotals) {
    const totals = (printedTotals = new Uint32Array(AYAH_COUNT + 1));
    table.weights.forEach((weight, at) => (totals[at + 1] = totals[at]! + weight));
  }
  return printedTotals[index]!;
}

export const unitsOfSpan = ([first, end]: Span): number => unitsBeforeIndex(end) - unitsBeforeIndex(first);

export const pageOfIndex = (index: number): number => Math.floor(unitsBeforeIndex(index) / UNITS_PER_PAGE) + 1;
export const pageOf = (ayah: Ayah): number => pageOfIndex(indexOfAyah(ayah));
export const startsPage = (index: number): boolean => unitsBeforeIndex(index) % UNITS_PER_PAGE === 0;

export function pageSpan(page: number): Span {
  const startOf = (number: number) => firstWhere(AYAH_COUNT, (index) => pageOfIndex(index) >= number);
  return [startOf(page), startOf(page + 1)];
}

export const passageOfSpan = ([first, end]: Span): Passage => ({ from: ayahAtIndex(first), to: ayahAtIndex(end - 1) });
