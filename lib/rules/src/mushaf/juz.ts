import { spokenAmount, toPages, UNITS_PER_PAGE } from '../amounts';
import { holdsAll, unitsOfSet, without, type AyahSet } from './ayah-sets';
import {
  AYAH_COUNT,
  ayahAtIndex,
  indexOfAyah,
  passageOfSpan,
  surahSpan,
  unitsOfSpan,
  type Ayah,
  type Direction,
  type Passage,
  type Span,
} from './ayahs';
import table from './table.generated.json' with { type: 'json' };

const spansFrom = (starts: number[]) => starts.map((first, index): Span => [first, starts[index + 1] ?? AYAH_COUNT]);

export const JUZ_SPANS: readonly Span[] = spansFrom(table.juzStarts);
export const HIZB_SPANS: readonly Span[] = spansFrom(table.hizbStarts);
export const JUZ_NUMBERS: readonly number[] = JUZ_SPANS.map((_, index) => index + 1);

/** The customary sizes, in which a review plan is entered. */
export const PAGES_PER_HIZB = 10;
export const PAGES_PER_JUZ = 20;

export const juzSpan = (juz: number): Span => JUZ_SPANS[juz - 1]!;
export const juzOf = (ayah: Ayah): number => JUZ_SPANS.findIndex(([, end]) => indexOfAyah(ayah) < end) + 1;

/** The preset's 30 levels. Going backward, Al-Fatihah's page comes before the levels begin. */
export function juzLevels(direction: Direction): { juz: number; sizePages: number }[] {
  const levels = JUZ_NUMBERS.map((juz) => {
    const outside = juz === 1 && direction === 'backward' ? UNITS_PER_PAGE : 0;
    return { juz, sizePages: toPages(unitsOfSpan(juzSpan(juz)) - outside) };
  });
  return direction === 'forward' ? levels : levels.reverse();
}

const wholeJuzIn = (set: AyahSet) => JUZ_NUMBERS.filter((juz) => holdsAll(set, [juzSpan(juz)]));

/** A total as a teacher says it, "4 juz and 6 pages", rounded down to half a page. Whole juz count as such. */
export function juzAndPages(set: AyahSet): { juz: number; pages: number } {
  const whole = wholeJuzIn(set);
  const rest = unitsOfSet(without(set, whole.map(juzSpan)));
  const juzUnits = PAGES_PER_JUZ * UNITS_PER_PAGE;
  // Only the whole Quran is 30.
  const more = Math.min(Math.floor(rest / juzUnits), Math.max(0, JUZ_NUMBERS.length - 1 - whole.length));
  const [juz, pages] = [whole.length + more, toPages(rest - more * juzUnits)];
  const halves = Math.floor(pages * 2) / 2;
  // A beginner's few lines are not nothing.
  return { juz, pages: juz === 0 && halves === 0 ? spokenAmount('pages', pages) : halves };
}

export type NamedPart = { kind: 'juz' | 'surahs'; first: number; last: number } | { kind: 'ayahs'; passage: Passage };

function surahPartsOf([first, end]: Span): NamedPart[] {
  const [from, to] = [ayahAtIndex(first), ayahAtIndex(end - 1)];
  const lowest = from.surah + Number(from.ayah > 1);
  const highest = to.surah - Number(surahSpan(to.surah)[1] > end);
  const ayahs = (span: Span): NamedPart[] =>
    span[0] < span[1] ? [{ kind: 'ayahs', passage: passageOfSpan(span) }] : [];
  if (lowest > highest) return ayahs([first, end]);
  return [
    ...ayahs([first, surahSpan(lowest)[0]]),
    { kind: 'surahs', first: lowest, last: highest },
    ...ayahs([surahSpan(highest)[1], end]),
  ];
}

/** A set in few words: runs of whole juz, then runs of whole surahs and the ayahs left over. */
export function namedParts(set: AyahSet): NamedPart[] {
  const whole = wholeJuzIn(set);
  const lasts = whole.filter((juz) => !whole.includes(juz + 1));
  const runs = whole
    .filter((juz) => !whole.includes(juz - 1))
    .map((first, index): NamedPart => ({ kind: 'juz', first, last: lasts[index]! }));
  return [...runs, ...without(set, whole.map(juzSpan)).flatMap(surahPartsOf)];
}
