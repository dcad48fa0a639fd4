import { toPages, toUnits } from './amounts';
import { addDays, daysFromTo, type Day } from './days';
import { expectedPages } from './outlook';
import {
  anyHearingOn,
  attendanceOn,
  creditedPages,
  heardOn,
  isAttending,
  isAway,
  lessonGrade,
  passedReviews,
  reviewGrade,
  reviewsOn,
  type StudentDay,
} from './records';

export interface Period {
  from: Day;
  to: Day;
}

/** A window includes its last day. */
export const periodEnding = (to: Day, days: number): Period => ({ from: addDays(to, 1 - days), to });

export interface Quantities {
  plannedPages: number;
  achievedPages: number;
}

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const mean = (values: number[]) => (values.length > 0 ? total(values) / values.length : null);

/** The marks that count: an excused day is neither attended nor missed. */
const expectedMarks = (days: readonly StudentDay[]) =>
  days.flatMap((day) => attendanceOn(day) ?? []).filter(({ status }) => status !== 'excused');

function quantitiesOf(days: readonly StudentDay[]): Quantities {
  return {
    plannedPages: toPages(total(days.map((day) => toUnits(expectedPages(day))))),
    achievedPages: toPages(total(days.map((day) => toUnits(creditedPages(day))))),
  };
}

/** How far one student's days fall short of their plan; 0 if they do not. */
export function shortfallOf(days: readonly StudentDay[]): number {
  const { plannedPages, achievedPages } = quantitiesOf(days);
  return toPages(Math.max(0, toUnits(plannedPages) - toUnits(achievedPages)));
}

function gradeOn(day: StudentDay): number | null {
  const heard = heardOn(day);
  return heard && isAttending(attendanceOn(day)!.status) ? lessonGrade(heard) : null;
}

function reviewQuantitiesOf(days: readonly StudentDay[]) {
  return {
    plannedReviewPages: toPages(total(days.map((day) => toUnits(expectedPages(day, 'plannedReviewPages'))))),
    reviewedPages: toPages(total(days.flatMap(passedReviews).map(({ pages }) => toUnits(pages)))),
  };
}

/** The same shortfall for review. */
export function reviewShortfallOf(days: readonly StudentDay[]): number {
  const { plannedReviewPages, reviewedPages } = reviewQuantitiesOf(days);
  return toPages(Math.max(0, toUnits(plannedReviewPages) - toUnits(reviewedPages)));
}

const reviewGradesOn = (day: StudentDay) =>
  isAway(day) ? [] : reviewsOn(day).flatMap((review) => reviewGrade(review) ?? []);

/** A day as every figure takes it once its lesson is cancelled: it plans nothing, and nobody missed it. */
export function asCancelled<Recorded extends StudentDay>(day: Recorded): Recorded {
  const nothing = { plannedPages: 0, plannedReviewPages: 0 };
  const { mark, recitation, reviews } = day;
  return {
    ...day,
    mark: mark && { ...mark, ...nothing, status: isAway(day) ? 'excused' : mark.status },
    recitation: recitation && { ...recitation, ...nothing },
    reviews: reviews.map((review) => ({ ...review, ...nothing })),
  };
}

/** One circle's days, given the dates on which it cancelled its lesson. */
export const discountCancelled = <Recorded extends StudentDay>(
  days: readonly Recorded[],
  cancelled: readonly Day[],
): readonly Recorded[] =>
  cancelled.length === 0 ? days : days.map((day) => (cancelled.includes(day.date) ? asCancelled(day) : day));

/** The figures of any students' days. */
export const totalsOf = (days: readonly StudentDay[]) => ({
  attendanceRate: mean(expectedMarks(days).map(({ status }) => (isAttending(status) ? 100 : 0))),
  averageGrade: mean(days.flatMap((day) => gradeOn(day) ?? [])),
  ...quantitiesOf(days),
  averageReviewGrade: mean(days.flatMap(reviewGradesOn)),
  ...reviewQuantitiesOf(days),
});

/** The same for days within `period`, in all and for each date. */
export function figuresOf(days: readonly StudentDay[], { from, to }: Period) {
  return {
    ...totalsOf(days),
    daily: daysFromTo(from, to).map((date) => ({ date, ...quantitiesOf(days.filter((day) => day.date === date)) })),
  };
}

/** The server stores these beside each day, in this order, so that the database can sum a whole facility's days. */
export const DAY_FIGURES = [
  'attended',
  'absent',
  'heard',
  'planned',
  'achieved',
  'reviewed',
  'graded',
  'halves',
] as const;
export type DayFigure = (typeof DAY_FIGURES)[number];

/** Whole numbers: 1 or 0 for what happened, pages in units, and the lesson's grade in halves. */
export function dayFigures(day: StudentDay): number[] {
  const attended = !isAway(day) && attendanceOn(day) !== null;
  const grade = gradeOn(day);
  const figures: Record<DayFigure, number> = {
    attended: Number(attended),
    absent: Number(day.mark?.status === 'absent'),
    heard: Number(attended && anyHearingOn(day) !== null),
    planned: toUnits(expectedPages(day)),
    achieved: toUnits(creditedPages(day)),
    reviewed: total(passedReviews(day).map(({ pages }) => toUnits(pages))),
    graded: Number(grade !== null),
    halves: 2 * (grade ?? 0),
  };
  return DAY_FIGURES.map((name) => figures[name]);
}
