import { toPages } from '../amounts';
import { AYAH_COUNT, indexOfAyah, passageOfSpan, surahSpan, unitsOfSpan, type Passage, type Span } from './ayahs';

/** Spans in mushaf order, none touching another. */
export type AyahSet = readonly Span[];

export const WHOLE_QURAN: AyahSet = [[0, AYAH_COUNT]];

/** All that is in any of the lists, which may be in any order and overlap. */
export function union(...lists: (readonly Span[])[]): AyahSet {
  const merged: [number, number][] = [];
  for (const [first, end] of ([] as Span[]).concat(...lists).sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && first <= last[1]) last[1] = Math.max(last[1], end);
    else if (first < end) merged.push([first, end]);
  }
  return merged;
}

export function without(set: AyahSet, taken: AyahSet): AyahSet {
  if (taken.length === 0) return set;
  const kept: Span[] = [];
  let next = 0;
  for (const [first, end] of set) {
    let from = first;
    while (next < taken.length && taken[next]![1] <= from) next++;
    for (let at = next; at < taken.length && taken[at]![0] < end; at++) {
      if (taken[at]![0] > from) kept.push([from, taken[at]![0]]);
      from = taken[at]![1];
    }
    if (from < end) kept.push([from, end]);
  }
  return kept;
}

export const intersection = (a: AyahSet, b: AyahSet): AyahSet => without(a, without(a, b));
export const overlaps = (a: AyahSet, b: AyahSet): boolean => intersection(a, b).length > 0;
export const holdsAll = (set: AyahSet, part: AyahSet): boolean => without(part, set).length === 0;
export const holdsIndex = (set: AyahSet, index: number): boolean =>
  set.some(([first, end]) => first <= index && index < end);

export const unitsOfSet = (set: AyahSet): number => set.reduce((sum, span) => sum + unitsOfSpan(span), 0);
export const pagesOfSet = (set: AyahSet): number => toPages(unitsOfSet(set));
export const countAyahs = (set: AyahSet): number => set.reduce((sum, [first, end]) => sum + end - first, 0);

/** A passage's ayahs, read from its ends. */
export function ayahsOf({ from, to }: Passage): AyahSet {
  const [first, last] = [indexOfAyah(from), indexOfAyah(to)];
  if (from.surah <= to.surah) return first <= last ? [[first, last + 1]] : [];
  const [lowest, highest] = [surahSpan(to.surah), surahSpan(from.surah)];
  return union([
    [lowest[0], last + 1],
    [lowest[1], highest[0]],
    [first, highest[1]],
  ]);
}

export const ayahsOfAll = (passages: readonly Passage[]): AyahSet => union(passages.flatMap(ayahsOf));
export const passagesOf = (set: AyahSet): Passage[] => set.map(passageOfSpan);
