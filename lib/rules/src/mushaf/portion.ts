import { toPages, toUnits, UNITS_PER_LINE, UNITS_PER_VERSE, type PlanType } from '../amounts';
import {
  AYAH_COUNT,
  ayahAfter,
  endsPageOrSurah,
  isSameAyah,
  measureRange,
  readingOrder,
  type Ayah,
  type Passage,
  type Direction,
  type ReadingOrder,
} from './ayahs';

/** Where a student's next portion starts. */
export interface Bookmark {
  /** Null at the end of the mushaf. */
  next: Ayah | null;
  direction: Direction;
  /** Units credited less units covered, which the next portion makes up. */
  remainder: number;
}

/** How an amount relates to ayahs. */
export interface Measure {
  planType: PlanType;
  /** Verses count for their true weight, and not ten to a page. */
  weighed: boolean;
}

export const measureOf = (planType: PlanType, levelsFollow: Direction | null): Measure => ({
  planType,
  weighed: planType === 'verses' && levelsFollow !== null,
});

export const bookmarkAt = (next: Ayah | null, direction: Direction): Bookmark => ({ next, direction, remainder: 0 });

export const defaultDirection = (start: Ayah, levelsFollow: Direction | null): Direction =>
  levelsFollow ?? (start.surah >= 79 ? 'backward' : 'forward');

function nearestEnd(order: ReadingOrder, first: number, aim: number, preferBreaks: boolean): number {
  const target = order.unitsBefore(first) + aim;
  const miss = (place: number) => Math.abs(order.unitsBefore(place + 1) - target);
  if (preferBreaks) {
    let best: number | undefined;
    const earliest = Math.max(first, order.placeReaching(target - UNITS_PER_LINE));
    for (let place = earliest; place < AYAH_COUNT && miss(place) <= UNITS_PER_LINE; place++) {
      if (endsPageOrSurah(order.ayahAt(place)) && (best === undefined || miss(place) < miss(best))) best = place;
    }
    if (best !== undefined) return best;
  }
  const past = Math.max(first, order.placeReaching(target));
  return past > first && miss(past - 1) <= miss(past) ? past - 1 : past;
}

/** Exactly `count` ayahs from `from`, or as many as the mushaf has left. */
export function rangeOfAyahs(from: Ayah, direction: Direction, count: number): Passage {
  const order = readingOrder(direction);
  return { from, to: order.ayahAt(Math.min(AYAH_COUNT, order.placeOf(from) + Math.max(1, count)) - 1) };
}

/** The ayahs that `pages` cover from the bookmark. */
export function rangeOfPages(bookmark: Bookmark, pages: number, measure: Measure): Passage | null {
  const { next: from, direction, remainder } = bookmark;
  if (!from) return null;
  const units = toUnits(pages);
  const byVerses = measure.planType === 'verses';
  if (byVerses && !measure.weighed) return rangeOfAyahs(from, direction, Math.round(units / UNITS_PER_VERSE));
  const order = readingOrder(direction);
  const aim = byVerses ? units : Math.max(units + remainder, units / 2);
  return { from, to: order.ayahAt(nearestEnd(order, order.placeOf(from), aim, !byVerses)) };
}

/** What a range is credited as, when the teacher picks its last ayah. */
export function pagesOfRange(range: Passage, direction: Direction, measure: Measure): number {
  const { pages, ayahs } = measureRange(range, direction);
  return measure.planType === 'verses' && !measure.weighed ? toPages(ayahs * UNITS_PER_VERSE) : pages;
}

/** The bookmark after `range` was passed for `pages`. */
export function moveBookmark(bookmark: Bookmark, range: Passage, pages: number, measure: Measure): Bookmark {
  const moved = bookmarkAt(ayahAfter(range.to, bookmark.direction), bookmark.direction);
  const proposed = measure.planType === 'verses' ? null : rangeOfPages(bookmark, pages, measure);
  if (!proposed || !isSameAyah(proposed.from, range.from) || !isSameAyah(proposed.to, range.to)) return moved;
  const covered = toUnits(measureRange(range, bookmark.direction).pages);
  return { ...moved, remainder: bookmark.remainder + toUnits(pages) - covered };
}
