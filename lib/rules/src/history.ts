import { toUnits } from './amounts';
import type { Day } from './days';
import type { Ayah, Passage, Direction } from './mushaf/ayahs';
import { bookmarkAt, moveBookmark, rangeOfPages, type Bookmark } from './mushaf/portion';
import { heardOn, isCounted, type Recitation, type StudentDay } from './records';

export const ADJUSTMENT_KINDS = ['correction', 'promotion', 'portion'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** A change of position or portion that is not a recitation. It takes effect before its day's recitation. */
export interface Adjustment {
  date: Day;
  /** Signed. A promotion takes off the size of the level that it leaves. */
  pages: number;
  /** Where portions start afresh, if they do. */
  restart: { from: Ayah; direction: Direction } | null;
}

export interface Tally {
  /** The position within the level, which may be below 0. */
  units: number;
  bookmark: Bookmark;
}

/** Sums up everything dated before `before`. */
export interface Baseline extends Tally {
  before: Day;
}

/** Both lists are oldest first. What is dated before the baseline is ignored. */
export interface History {
  baseline: Baseline;
  days: readonly StudentDay[];
  adjustments: readonly Adjustment[];
}

export const BEFORE_ALL_DAYS: Day = '0001-01-01';
const AFTER_ALL_DAYS: Day = '9999-12-31';

export const openingBaseline = (openingPages: number, start: Ayah, direction: Direction): Baseline => ({
  before: BEFORE_ALL_DAYS,
  units: toUnits(openingPages),
  bookmark: bookmarkAt(start, direction),
});

function rangeOf(recitation: Recitation, bookmark: Bookmark): Passage | null {
  const { from, to, achievedPages } = recitation;
  if (from && to) return { from, to };
  if (achievedPages === 0) return null;
  if (to) return { from: bookmark.next ?? to, to };
  return rangeOfPages(from ? bookmarkAt(from, bookmark.direction) : bookmark, achievedPages, recitation);
}

/** The one fold behind every position and portion, over days before `before` and the adjustments that `takes` accepts. */
function fold(
  { baseline, days, adjustments }: History,
  before: Day,
  takes: (adjustment: Adjustment) => boolean,
  onRange?: (date: Day, range: Passage) => void,
): Tally {
  let { units, bookmark } = baseline;
  const waiting = adjustments.filter((adjustment) => adjustment.date >= baseline.before && takes(adjustment));
  let applied = 0;
  const adjustThrough = (date: Day) => {
    for (let next = waiting[applied]; next && next.date <= date; next = waiting[++applied]) {
      units += toUnits(next.pages);
      if (next.restart) bookmark = bookmarkAt(next.restart.from, next.restart.direction);
    }
  };
  for (const day of days) {
    const heard = heardOn(day);
    if (!heard || day.date < baseline.before || day.date >= before) continue;
    adjustThrough(day.date);
    const range = rangeOf(heard, bookmark);
    if (range) onRange?.(day.date, range);
    if (!isCounted(day) || heard.achievedPages === 0) continue;
    units += toUnits(heard.achievedPages);
    if (range) bookmark = moveBookmark(bookmark, range, heard.achievedPages, heard);
  }
  adjustThrough(AFTER_ALL_DAYS);
  return { units, bookmark };
}

/** Where the student stands after everything. */
export const tally = (history: History): Tally => fold(history, AFTER_ALL_DAYS, () => true);

/** Where the lesson of `date` starts. */
export const bookmarkOn = (history: History, date: Day): Bookmark =>
  fold(history, date, (adjustment) => adjustment.date <= date).bookmark;

/** A baseline for `before`, which is no earlier than the history's own. */
export const baselineBefore = (history: History, before: Day): Baseline => ({
  before,
  ...fold(history, before, (adjustment) => adjustment.date < before),
});

/** Each recitation's range by date: as sent, or derived from its amount. */
export function rangesByDay(history: History): Map<Day, Passage> {
  const ranges = new Map<Day, Passage>();
  fold(
    history,
    AFTER_ALL_DAYS,
    () => true,
    (date, range) => ranges.set(date, range),
  );
  return ranges;
}
