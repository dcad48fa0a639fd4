import { looseText } from '../typed-text';
import { pageOf, type Passage } from './ayahs';
import names from './surah-names.json';

export const LOCALES = ['ar', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const surahName = (surah: number, locale: Locale): string => names[surah - 1]?.[locale] ?? '';

/** "Al-Mulk 1–12", or "An-Nas 1 – Al-Ikhlas 4" across surahs. */
export function rangeLabel({ from, to }: Passage, locale: Locale): string {
  const start = `${surahName(from.surah, locale)} ${from.ayah}`;
  if (from.surah !== to.surah) return `${start} – ${surahName(to.surah, locale)} ${to.ayah}`;
  return from.ayah === to.ayah ? start : `${start}–${to.ayah}`;
}

/** The pages on which a range starts and ends. */
export const rangePages = ({ from, to }: Passage): { first: number; last: number } => ({
  first: pageOf(from),
  last: pageOf(to),
});

/** Evens out the ways that people spell a name in Latin letters: Yaseen and Ya-Sin, Baqara and Baqarah. */
const spellingKey = (text: string) =>
  looseText(text.replace(/^\s*(surah?|surat|سورة|سوره)\s+/i, ''))
    .replace(/ee|e|y/g, 'i')
    .replace(/oo|ou|o|w/g, 'u')
    .replace(/q/g, 'k')
    .replace(/([dt])h/g, '$1')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');

const ARTICLE = /^(a(?:[lnrtdzs]|sh|dh)-|ال)/i;

function keysOf({ ar, en }: (typeof names)[number]): string[] {
  return [ar, en, ar.replace(ARTICLE, ''), en.replace(ARTICLE, ''), en.replace(ARTICLE, 'al')].map(spellingKey);
}

let searchKeys: string[][] | undefined;

function matchesOf(query: string): { surah: number; rank: number }[] {
  const wanted = spellingKey(query);
  searchKeys ??= names.map((name, index) => [...keysOf(name), String(index + 1)]);
  const rank = (keys: string[]) =>
    [
      keys.includes(wanted),
      keys.some((key) => key.startsWith(wanted)),
      keys.some((key) => key.includes(wanted)),
    ].indexOf(true);
  return searchKeys
    .map((keys, index) => ({ surah: index + 1, rank: rank(keys) }))
    .filter((match) => match.rank >= 0)
    .sort((a, b) => a.rank - b.rank);
}

/** Surah numbers for a name in either script or a number: whole matches, then beginnings, then parts. */
export const surahsMatching = (query: string): number[] => matchesOf(query).map((match) => match.surah);

/** The one surah that a name or number means, or null where it could be none or several. */
export function findSurah(query: string): number | null {
  const matches = matchesOf(query).filter(({ rank }) => rank < 2);
  const best = matches.filter(({ rank }) => rank === matches[0]!.rank).map(({ surah }) => surah);
  const isSpeltSo = (surah: number) =>
    LOCALES.some((locale) => looseText(surahName(surah, locale)) === looseText(query));
  return best.length === 1 ? best[0]! : (best.find(isSpeltSo) ?? null);
}
