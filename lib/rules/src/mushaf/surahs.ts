import type { Locale } from '../languages';
import { pageOf, type Passage } from './ayahs';
import names from './surah-names.json' with { type: 'json' };

export { findSurah, surahsMatching } from './surah-search';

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
