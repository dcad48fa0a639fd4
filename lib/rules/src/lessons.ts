import { amountToPages, pagesToAmount, toPages, toUnits, UNITS_PER_VERSE } from './amounts';
import { rungsFrom, type Course } from './course';
import { countAyahs, pagesOfSet, union, WHOLE_QURAN, without, type AyahSet } from './mushaf/ayah-sets';
import { AYAH_COUNT, ayahAtIndex, isSameAyah, startsPage, surahSpan, type Ayah, type Passage } from './mushaf/ayahs';
import { lessonAyahs, orderOf, type Path } from './mushaf/paths';
import { extentOfAyahs, extentOfUnits } from './mushaf/portion';
import type { ReadingOrder } from './mushaf/reading-order';
import type { Measure } from './records';
import type { Tally } from './tally';

/** A range, and the pages that reciting it is credited as. A primer's has no range. */
export interface Portion {
  range: Passage | null;
  pages: number;
}

/** Whether a lesson from `first` would go on within the surah that the last one was in. */
function continuesSurah(order: ReadingOrder, last: number, first: number): boolean {
  const { surah } = ayahAtIndex(order.indexAt(last));
  return order.indexAt(first) - order.indexAt(last) === first - last && order.indexAt(first) < surahSpan(surah)[1];
}

/** Where the next new lesson starts, stepping over what is memorised or `held` by another day. */
export function nextAyah({ bookmark, memorised, skipped }: Tally, course: Course, held: AyahSet = []): Ayah | null {
  const order = orderOf(bookmark);
  const gaps = without(WHOLE_QURAN, union(memorised, held));
  const from = bookmark.next ? order.placeOf(bookmark.next) : AYAH_COUNT;
  const onward = order.firstIn(gaps, from);
  const { stretch } = rungsFrom(course, bookmark)[0];
  // A detour comes back by itself once its surah is finished.
  const staysOnCourse = onward !== null && (bookmark.isSet || continuesSurah(order, from - 1, onward));
  const inLevels = stretch && !staysOnCourse ? order.firstIn(gaps, stretch.first) : null;
  const place = inLevels ?? onward ?? order.firstIn(without(gaps, skipped));
  return place === null ? null : order.ayahAt(place);
}

/** What a new lesson is measured from. */
export interface LessonStart extends Path {
  /** Null in a primer, and where nothing is left to learn. */
  from: Ayah | null;
  remainder: number;
  /** The ayahs that a lesson stops at. */
  closed: AyahSet;
}

export function lessonStart(tally: Tally, course: Course, held: AyahSet = []): LessonStart {
  const { direction, juzOrder, remainder } = tally.bookmark;
  const from = course.level.primer ? null : nextAyah(tally, course, held);
  return { direction, juzOrder, from, remainder, closed: union(tally.memorised, held) };
}

/** The same, from a first ayah that the teacher chose. One who goes back over memorised ayahs is not stopped by them. */
export function startingAt(start: LessonStart, from: Ayah): LessonStart {
  if (start.from && isSameAyah(start.from, from)) return start;
  const order = orderOf(start);
  const isClosed = order.firstIn(start.closed, order.placeOf(from)) === order.placeOf(from);
  return { ...start, from, remainder: 0, closed: isClosed ? [] : start.closed };
}

const openingOf = (start: LessonStart, from: Ayah) => {
  const order = orderOf(start);
  return { order, first: order.placeOf(from), open: without(WHOLE_QURAN, start.closed) };
};

/** The portion for an amount in the plan's own unit. */
export function portionOfAmount(start: LessonStart, amount: number, { planType, weighed }: Measure): Portion {
  const pages = amountToPages(planType, amount);
  if (!start.from || pages === 0) return { range: null, pages };
  const opening = openingOf(start, start.from);
  const extent =
    planType === 'verses'
      ? extentOfAyahs(opening, Math.max(1, Math.round(amount)))
      : extentOfUnits(opening, toUnits(pages), start.remainder);
  const range = opening.order.passage(opening.first, opening.first + extent.ayahs);
  return { range, pages: weighed ? toPages(extent.units) : pages };
}

/** What a range is credited as, when the teacher picks it. */
export function portionOfRange(range: Passage, path: Path, { planType, weighed }: Measure): Portion {
  const ayahs = lessonAyahs(range, path);
  return {
    range,
    pages: planType === 'verses' && !weighed ? toPages(countAyahs(ayahs) * UNITS_PER_VERSE) : pagesOfSet(ayahs),
  };
}

/** A portion in the plan's own unit. */
export const amountOfPortion = ({ range, pages }: Portion, path: Path, { planType, weighed }: Measure): number =>
  planType === 'verses' && weighed && range && pages > 0
    ? countAyahs(lessonAyahs(range, path))
    : pagesToAmount(planType, pages);

export type EndMove = 'ayahBack' | 'ayahOn' | 'pageEnd' | 'surahEnd';

/** The range with its end moved in one tap, or null where it can go no further. An end already there goes to the next. */
export function moveEnd(range: Passage, move: EndMove, start: LessonStart): Passage | null {
  const opening = openingOf(startingAt(start, range.from), range.from);
  const { order, first } = opening;
  const limit = first + extentOfAyahs(opening, AYAH_COUNT).ayahs;
  const current = order.placeOf(range.to) + 1;
  const isWanted = (end: number) => {
    const index = order.indexAt(end - 1);
    const endsSurah = index + 1 === surahSpan(ayahAtIndex(index).surah)[1];
    return move === 'ayahOn' || endsSurah || (move === 'pageEnd' && startsPage(index + 1));
  };
  if (move === 'ayahBack') return current - 1 > first ? order.passage(first, current - 1) : null;
  if (current <= first || current >= limit) return null;
  let end = current + 1;
  while (end < limit && !isWanted(end)) end++;
  return order.passage(first, end);
}
