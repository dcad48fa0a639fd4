import { toUnits } from './amounts';
import { dayNumber, type Day } from './days';
import { ayahsOf, ayahsOfAll, holdsAll, union, WHOLE_QURAN, without, type AyahSet } from './mushaf/ayah-sets';
import { isSameAyah, pageOfIndex, type Ayah, type Passage } from './mushaf/ayahs';
import { ayahsBefore, lessonAyahs, orderOf, type Path } from './mushaf/paths';
import { extentOfUnits } from './mushaf/portion';
import {
  heardOn,
  isAway,
  isPassed,
  rangeOf,
  reviewsOn,
  type Hearing,
  type Recitation,
  type Review,
  type StudentDay,
} from './records';
import { roundAfter, type Round } from './review';
import { stampTime } from './stamps';
import { savedTime, type Adjustment, type History, type Origin, type Restart } from './students';
import { weakPlacesAfter, type TrackedWeakPlace } from './weak-places';

/** Where new lessons have got to. */
export interface Bookmark extends Path {
  /** The ayah after the last lesson, memorised or not. Null at the path's end. */
  next: Ayah | null;
  /** The teacher set `next`, and no lesson has followed. */
  isSet: boolean;
  /** The last ayah passed in a lesson. */
  last: Ayah | null;
  /** Units planned less units covered, which the next portion makes up. */
  remainder: number;
}

type HeardPages = readonly [day: number, firstPage: number, lastPage: number];

/** What a history adds up to. Its size is bounded by the mushaf's, however long the history. */
export interface Tally {
  /** Opening pages, counted lessons and adjustments, summed. It may be below 0. */
  units: number;
  bookmark: Bookmark;
  memorised: AyahSet;
  /** What lay before the student's start, unlearnt. The path does not return to it. */
  skipped: AyahSet;
  /** A lesson has been passed, which fixes where the student started. */
  hasBegun: boolean;
  round: Round;
  /** A weak page to hear in place of the round's next portion. */
  givenReview: Passage | null;
  weakPlaces: readonly TrackedWeakPlace[];
  /** What was passed lately, oldest first. */
  heard: readonly HeardPages[];
}

/** Sums up everything dated before `before`. */
export interface Baseline extends Tally {
  before: Day;
}

export const BEFORE_ALL_DAYS: Day = '0001-01-01';
const AFTER_ALL_DAYS: Day = '9999-12-31';

/** How many days before its date a baseline remembers hearings from. */
export const HEARD_DAYS_KEPT = 30;

const bookmarkAt = ({ from, direction, juzOrder }: Restart, last: Ayah | null): Bookmark => ({
  next: from,
  direction,
  juzOrder,
  isSet: true,
  last,
  remainder: 0,
});

export function openingBaseline(origin: Origin): Baseline {
  const memorised = ayahsOfAll(origin.cameWith);
  return {
    before: BEFORE_ALL_DAYS,
    units: toUnits(origin.openingPages),
    bookmark: bookmarkAt({ ...origin, from: origin.start }, null),
    memorised,
    skipped: without(ayahsBefore(origin, origin.start), memorised),
    hasBegun: false,
    round: { last: null, direction: 'forward', done: 0 },
    givenReview: null,
    weakPlaces: [],
    heard: [],
  };
}

function adjust(tally: Tally, adjustment: Adjustment) {
  const { kind, pages, restart, add, remove, review } = adjustment;
  tally.units += toUnits(pages);
  const editsSet = add.length + remove.length > 0;
  const [added, removed] = [ayahsOfAll(add), ayahsOfAll(remove)];
  tally.memorised = without(union(tally.memorised, added), removed);
  if (restart) {
    tally.bookmark = bookmarkAt(restart, editsSet ? null : tally.bookmark.last);
    if (!tally.hasBegun) tally.skipped = without(ayahsBefore(restart, restart.from), tally.memorised);
  }
  tally.skipped = without(tally.skipped, union(added, removed));
  if (kind === 'weak_page') tally.givenReview = review;
}

/** A remainder is carried only past the very portion that an amount gave: any other range was the teacher's choice. */
function remainderAfter({ bookmark, memorised }: Tally, lesson: Recitation, range: Passage): number {
  if (lesson.planType === 'verses') return 0;
  const order = orderOf(bookmark);
  const opening = { order, first: order.placeOf(range.from), open: without(WHOLE_QURAN, memorised) };
  const ayahs = order.placeOf(range.to) + 1 - opening.first;
  for (const amount of new Set([toUnits(lesson.dailyPages), toUnits(lesson.achievedPages)])) {
    const extent = extentOfUnits(opening, amount, bookmark.remainder);
    if (extent.ayahs === ayahs) return bookmark.remainder + (extent.cutShort ? 0 : amount - extent.units);
  }
  return 0;
}

function noteHearing(tally: Tally, heard: HeardPages[], day: StudentDay, hearing: Hearing, ayahs: AyahSet) {
  const passed = isPassed(hearing, day) ? ayahs : [];
  tally.weakPlaces = weakPlacesAfter(tally.weakPlaces, day.date, hearing.marks, passed);
  for (const [first, end] of passed) heard.push([dayNumber(day.date), pageOfIndex(first), pageOfIndex(end - 1)]);
}

function replayDay(tally: Tally, heard: HeardPages[], day: StudentDay, adjustments: readonly Adjustment[]) {
  const morning = tally.bookmark;
  let beforeLesson: Pick<Tally, 'memorised' | 'bookmark'> | undefined;

  function hearLesson(lesson: Recitation) {
    const { bookmark, memorised } = (beforeLesson = { bookmark: tally.bookmark, memorised: tally.memorised });
    const range = lesson.achievedPages > 0 ? rangeOf(lesson) : null;
    const ayahs = range ? lessonAyahs(range, bookmark) : [];
    noteHearing(tally, heard, day, lesson, ayahs);
    if (lesson.repeat) return;
    tally.units += toUnits(lesson.achievedPages);
    if (!range) return;
    // It starts where the day began, so it was heard before the portion was set, though entered after.
    const wasHeardEarlier =
      morning.next &&
      isSameAyah(morning.next, range.from) &&
      adjustments.some(({ kind, savedAt, restart }) => {
        return (
          kind === 'portion' && savedAt && restart?.from === bookmark.next && !isSameAyah(restart.from, range.from)
        );
      });
    const moved = { next: orderOf(bookmark).ayahAfter(range.to), remainder: remainderAfter(tally, lesson, range) };
    tally.bookmark = { ...bookmark, last: range.to, ...(!wasHeardEarlier && { ...moved, isSet: false }) };
    tally.memorised = union(memorised, ayahs);
    tally.skipped = without(tally.skipped, ayahs);
    tally.hasBegun = true;
  }

  function hearReview(review: Review) {
    const range = rangeOf(review);
    const ayahs = range ? ayahsOf(range) : [];
    noteHearing(tally, heard, day, review, ayahs);
    if (!range || review.kind !== 'older' || !isPassed(review, day)) return;
    const given = tally.givenReview;
    if (given && (isSameAyah(given.from, range.from) || holdsAll(ayahsOf(given), ayahs))) tally.givenReview = null;
    // Its portion was set before the day's lesson, whichever was heard first.
    else tally.round = roundAfter(tally.round, range, beforeLesson ?? tally, review.recentPages);
  }

  const steps = adjustments.map((adjustment) => ({
    time: savedTime(adjustment),
    take: () => adjust(tally, adjustment),
  }));
  if (!isAway(day)) {
    const lesson = heardOn(day);
    if (lesson) steps.unshift({ time: stampTime(lesson.enteredAt), take: () => hearLesson(lesson) });
    for (const review of reviewsOn(day))
      steps.push({ time: stampTime(review.enteredAt), take: () => hearReview(review) });
  }
  for (const { take } of steps.sort((a, b) => a.time - b.time)) take();
}

/** Where a replay stood before its last day, and what it had taken to get there. */
interface Checkpoint {
  days: readonly StudentDay[];
  adjustments: readonly Adjustment[];
  tally: Tally;
}

/** A lesson changes only the last day of a history, whose parts are immutable, so the next replay resumes from here. */
const checkpoints = new WeakMap<Baseline, Checkpoint>();

const startsWith = <Item>(items: readonly Item[], first: readonly Item[]) =>
  first.every((item, place) => item === items[place]);

function checkpointFor(
  baseline: Baseline,
  days: readonly StudentDay[],
  adjustments: readonly Adjustment[],
): Checkpoint {
  const kept = checkpoints.get(baseline);
  if (kept && startsWith(days, kept.days) && startsWith(adjustments, kept.adjustments)) {
    const next = adjustments[kept.adjustments.length];
    if (!next || next.date > kept.days.at(-1)!.date) return kept;
  }
  const { before, ...tally } = baseline;
  return { days: [], adjustments: [], tally };
}

/** The one replay behind every figure: the days before `before`, and the adjustments that `takes` accepts. */
function replay({ baseline, ...history }: History, before: Day, takes: (date: Day) => boolean): Tally {
  const days = history.days.filter(({ date }) => date >= baseline.before && date < before);
  const waiting = history.adjustments.filter(({ date }) => date >= baseline.before && takes(date));
  const start = checkpointFor(baseline, days, waiting);
  const heard = [...start.tally.heard];
  const tally: Tally = { ...start.tally, heard };
  let taken = start.adjustments.length;
  const takeWhile = (due: (date: Day) => boolean) => {
    const first = taken;
    while (taken < waiting.length && due(waiting[taken]!.date)) taken++;
    return waiting.slice(first, taken);
  };
  for (const day of days.slice(start.days.length)) {
    if (day === days.at(-1) && days.length > start.days.length + 1) {
      const reached = { ...tally, heard: [...heard] };
      checkpoints.set(baseline, { days: days.slice(0, -1), adjustments: waiting.slice(0, taken), tally: reached });
    }
    for (const adjustment of takeWhile((date) => date < day.date)) adjust(tally, adjustment);
    replayDay(
      tally,
      heard,
      day,
      takeWhile((date) => date === day.date),
    );
  }
  for (const adjustment of waiting.slice(taken)) adjust(tally, adjustment);
  return tally;
}

/** Where the student stands after everything. */
export const tallyOf = (history: History): Tally => replay(history, AFTER_ALL_DAYS, () => true);

/** Where the student stands on `date`, leaving out that day's own records. */
export const tallyOn = (history: History, date: Day): Tally => replay(history, date, (day) => day <= date);

/** A baseline for `before`, which is no earlier than the history's own. */
export function baselineBefore(history: History, before: Day): Baseline {
  const tally = replay(history, before, (day) => day < before);
  const oldest = dayNumber(before) - HEARD_DAYS_KEPT;
  return { ...tally, before, heard: tally.heard.filter(([day]) => day >= oldest) };
}
