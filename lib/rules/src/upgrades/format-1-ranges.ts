import { toUnits, UNITS_PER_LINE, UNITS_PER_VERSE } from '../amounts';
import type { Day } from '../days';
import { unitsOfSet } from '../mushaf/ayah-sets';
import {
  AYAH_COUNT,
  ayahsInSurah,
  firstWhere,
  indexOfAyah,
  isSamePassage,
  startsPage,
  type Ayah,
  type Direction,
  type Passage,
} from '../mushaf/ayahs';
import { lessonAyahs, readingOrder } from '../mushaf/paths';
import type { ReadingOrder } from '../mushaf/reading-order';
import type { FirstAdjustment, FirstDay, FirstRecitation } from './format-1';

// Format 1 stored some lessons as an amount alone. This is the rule that gave them their ayahs, so it never changes.

export interface FirstBookmark {
  next: Ayah | null;
  direction: Direction;
  remainder: number;
}

const placeReaching = (order: ReadingOrder, units: number) =>
  firstWhere(AYAH_COUNT - 1, (place) => order.unitsBefore(place + 1) >= units);

const endsPageOrSurah = (ayah: Ayah) => ayah.ayah === ayahsInSurah(ayah.surah) || startsPage(indexOfAyah(ayah) + 1);

function nearestEnd(order: ReadingOrder, first: number, aim: number, preferBreaks: boolean): number {
  const target = order.unitsBefore(first) + aim;
  const miss = (place: number) => Math.abs(order.unitsBefore(place + 1) - target);
  if (preferBreaks) {
    let best: number | undefined;
    const earliest = Math.max(first, placeReaching(order, target - UNITS_PER_LINE));
    for (let place = earliest; place < AYAH_COUNT && miss(place) <= UNITS_PER_LINE; place++) {
      if (endsPageOrSurah(order.ayahAt(place)) && (best === undefined || miss(place) < miss(best))) best = place;
    }
    if (best !== undefined) return best;
  }
  const past = Math.max(first, placeReaching(order, target));
  return past > first && miss(past - 1) <= miss(past) ? past - 1 : past;
}

function rangeOfAmount({ next: from, direction, remainder }: FirstBookmark, lesson: FirstRecitation): Passage | null {
  if (!from) return null;
  const order = readingOrder(direction);
  const [first, units] = [order.placeOf(from), toUnits(lesson.achievedPages)];
  const byVerses = lesson.planType === 'verses';
  const last =
    byVerses && !lesson.weighed
      ? Math.min(AYAH_COUNT, first + Math.max(1, Math.round(units / UNITS_PER_VERSE))) - 1
      : nearestEnd(order, first, byVerses ? units : Math.max(units + remainder, units / 2), !byVerses);
  return { from, to: order.ayahAt(last) };
}

function rangeOfLesson(bookmark: FirstBookmark, lesson: FirstRecitation): Passage | null {
  const { from, to, achievedPages } = lesson;
  if (from && to) return { from, to };
  if (achievedPages === 0) return null;
  if (to) return { from: bookmark.next ?? to, to };
  return rangeOfAmount(from ? { ...bookmark, next: from, remainder: 0 } : bookmark, lesson);
}

function bookmarkAfter(bookmark: FirstBookmark, range: Passage, lesson: FirstRecitation): FirstBookmark {
  const { direction } = bookmark;
  const proposed = lesson.planType === 'verses' ? null : rangeOfAmount(bookmark, lesson);
  const covered = unitsOfSet(lessonAyahs(range, { direction, juzOrder: [] }));
  const carries = proposed && isSamePassage(proposed, range);
  const remainder = carries ? bookmark.remainder + toUnits(lesson.achievedPages) - covered : 0;
  return { next: readingOrder(direction).ayahAfter(range.to), direction, remainder };
}

/** Each lesson's range by date, and the bookmark after them all. Adjustments came before their day's lesson. */
export function replayFirstFormat(
  opening: FirstBookmark,
  days: readonly FirstDay[],
  adjustments: readonly FirstAdjustment[],
) {
  const ranges = new Map<Day, Passage>();
  const waiting = adjustments.filter(({ restart }) => restart);
  let bookmark = opening;
  const restartThrough = (date?: Day) => {
    while (waiting[0] && (!date || waiting[0].date <= date)) {
      const { from, direction } = waiting.shift()!.restart!;
      bookmark = { next: from, direction, remainder: 0 };
    }
  };
  for (const { date, mark, recitation: lesson } of days) {
    if (!lesson || lesson.deleted) continue;
    restartThrough(date);
    const range = rangeOfLesson(bookmark, lesson);
    if (!range) continue;
    ranges.set(date, range);
    const isAway = mark?.status === 'absent' || mark?.status === 'excused';
    if (!lesson.repeat && !isAway && lesson.achievedPages > 0) bookmark = bookmarkAfter(bookmark, range, lesson);
  }
  restartThrough();
  return { ranges, bookmark };
}
