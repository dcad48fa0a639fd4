import { amountToPages, toPages, toUnits, UNITS_PER_LINE, type PlanType } from './amounts';
import { addDays, type Day } from './days';
import { baselineBefore, bookmarkOn, tally, type History, type Tally } from './history';
import { ayahAfter, measureRange, readingOrder, type Passage, type Direction } from './mushaf/ayahs';
import { measureOf, pagesOfRange, rangeOfAyahs, rangeOfPages, type Bookmark, type Measure } from './mushaf/portion';
import { creditedPages, heardOn, isAway, type StudentDay } from './records';
import { nthMeeting, type Schedule } from './schedule';

/** What a student is working towards, and at what rate. */
export interface Course extends Measure {
  dailyAmount: number;
  reviewOnly: boolean;
  levelPages: number;
  isLastLevel: boolean;
}

export function courseOf(
  student: { planType: PlanType; dailyAmount: number; reviewOnly: boolean },
  level: { sizePages: number; isLast: boolean },
  levelsFollow: Direction | null,
): Course {
  const { planType, dailyAmount, reviewOnly } = student;
  const { weighed } = measureOf(planType, levelsFollow);
  return { planType, dailyAmount, reviewOnly, weighed, levelPages: level.sizePages, isLastLevel: level.isLast };
}

/** A range, and the pages that reciting it is credited as. */
export interface Portion {
  range: Passage | null;
  pages: number;
}

/** The portion for an amount in the plan's own unit. */
export function portionOfAmount(bookmark: Bookmark, amount: number, measure: Measure): Portion {
  const pages = amountToPages(measure.planType, amount);
  if (!bookmark.next || pages === 0) return { range: null, pages };
  if (measure.planType !== 'verses') return { range: rangeOfPages(bookmark, pages, measure), pages };
  const range = rangeOfAyahs(bookmark.next, bookmark.direction, Math.round(amount));
  return { range, pages: pagesOfRange(range, bookmark.direction, measure) };
}

/** What the plan proposes next. The mushaf's last portion is credited at what is really left. */
export function proposedPortion(bookmark: Bookmark, course: Course): Portion {
  const portion = portionOfAmount(bookmark, course.dailyAmount, course);
  const { range } = portion;
  if (!range || course.planType === 'verses' || ayahAfter(range.to, bookmark.direction)) return portion;
  const left = toUnits(measureRange(range, bookmark.direction).pages) - bookmark.remainder;
  return { range, pages: toPages(Math.max(UNITS_PER_LINE, left)) };
}

export interface Standing {
  positionPages: number;
  pagesLeft: number;
  /** Unrounded; show it rounded down. */
  progressPct: number;
  /** In study days. */
  daysLeft: number;
  canPromote: boolean;
  completed: boolean;
  /** New pages expected in the next lesson: 0 on review only, or once completed. */
  plannedPages: number;
  nextPortion: Passage | null;
}

function daysToCover(unitsLeft: number, { next, direction }: Bookmark, course: Course): number {
  if (unitsLeft === 0) return 0;
  if (!course.weighed || !next)
    return Math.ceil(unitsLeft / toUnits(amountToPages(course.planType, course.dailyAmount)));
  const order = readingOrder(direction);
  const first = order.placeOf(next);
  return Math.ceil((order.placeReaching(order.unitsBefore(first) + unitsLeft) - first + 1) / course.dailyAmount);
}

export function standingOf({ units, bookmark }: Tally, course: Course): Standing {
  const position = Math.max(0, units);
  const size = toUnits(course.levelPages);
  const unitsLeft = Math.max(0, size - position);
  const completed = unitsLeft === 0 && course.isLastLevel;
  const portion = portionOfAmount(bookmark, course.dailyAmount, course);
  const dailyPages = course.weighed ? portion.pages : amountToPages(course.planType, course.dailyAmount);
  return {
    positionPages: toPages(position),
    pagesLeft: toPages(unitsLeft),
    progressPct: Math.min(100, (position * 100) / size),
    daysLeft: daysToCover(unitsLeft, bookmark, course),
    canPromote: unitsLeft === 0 && !course.isLastLevel,
    completed,
    plannedPages: course.reviewOnly || completed ? 0 : dailyPages,
    nextPortion: portion.range,
  };
}

/** Where the lesson of `date` starts and what it is planned at, leaving out that day's own recitation. */
export function lessonOn(history: History, course: Course, date: Day): { bookmark: Bookmark; plannedPages: number } {
  // Both figures start from the days before this one, which are folded once.
  const rest = date > history.baseline.before ? { ...history, baseline: baselineBefore(history, date) } : history;
  const bookmark = bookmarkOn(rest, date);
  const ownUnits = toUnits(creditedPages(history.days.find((day) => day.date === date)));
  const { plannedPages } = standingOf({ units: tally(rest).units - ownUnits, bookmark }, course);
  return { bookmark, plannedPages };
}

/** Lays study days on the circle's meetings, from `today` unless that is already recited or missed. */
export function finishDate(daysLeft: number, schedule: Schedule, today: StudentDay): Day | null {
  const spent = heardOn(today) !== null || isAway(today);
  return nthMeeting(schedule, spent ? addDays(today.date, 1) : today.date, daysLeft);
}
