import type { PlanType } from './amounts';
import type { Day } from './days';
import { qualityGrade, quantityPct, type Penalties, type Slips } from './grades';
import type { Ayah, Passage } from './mushaf/ayahs';
import type { Stamp, Stamped } from './stamps';
import type { WordMark } from './word-marks';

export const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const REVIEW_KINDS = ['recent', 'older'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** What the student's whole day was to hold, as the teacher saw it. Every record keeps it. */
export interface DayPlan {
  /** Of the new lesson. */
  plannedPages: number;
  plannedReviewPages: number;
}

/** A teacher's attendance mark. */
export interface Mark extends Stamped, DayPlan {
  status: AttendanceStatus;
}

/** What a lesson and a review have in common. */
export interface Hearing extends Stamped, DayPlan, Slips, Penalties {
  /** Both ends, or neither. */
  from: Ayah | null;
  to: Ayah | null;
  marks: WordMark[];
  repeat: boolean;
  unprepared: boolean;
  /** A removed record is kept, so that its stamp still outranks older edits. */
  deleted: boolean;
  /** The author's day when it was first entered: the only day on which it can be edited. */
  enteredOn: Day;
  /** Its turn among the day's changes. */
  enteredAt: Stamp;
}

/** How an amount relates to ayahs. */
export interface Measure {
  planType: PlanType;
  /** A range counts for its true weight, and not for the amount that was set. */
  weighed: boolean;
}

/** A day's new lesson, with the plan and penalties that the teacher saw. */
export interface Recitation extends Hearing, Measure {
  achievedPages: number;
  /** The plan's daily amount, from which the next portion's remainder follows. */
  dailyPages: number;
  /** Nobody picked the range, so it moves on when a forgotten day takes its ayahs. */
  proposed: boolean;
  /** It was sent with an amount alone. */
  rangeDerived: boolean;
  /** Its pages are a primer's, and it has no ayahs. */
  primer: boolean;
  note: string;
  praise: boolean;
}

export interface Review extends Hearing {
  kind: ReviewKind;
  pages: number;
  reviewGradePages: number;
  /** The plan's recent part, which the round leaves out. */
  recentPages: number;
}

/** All that is recorded of one student on one day. Phone and server store this shape. */
export interface StudentDay {
  date: Day;
  mark: Mark | null;
  /** The clearing of the mark, in its place, so that its stamp still outranks older ones. */
  clearedMark: Mark | null;
  recitation: Recitation | null;
  /** At most one of each kind, removed ones included. */
  reviews: Review[];
}

export const blankDay = (date: Day): StudentDay => ({
  date,
  mark: null,
  clearedMark: null,
  recitation: null,
  reviews: [],
});

export const dayIn = (days: readonly StudentDay[], date: Day): StudentDay =>
  days.findLast((day) => day.date === date) ?? blankDay(date);

export const isAttending = (status: AttendanceStatus): boolean => status === 'present' || status === 'late';

/** The day's lesson, unless it was removed. */
export const heardOn = (day: StudentDay | undefined): Recitation | null =>
  day?.recitation && !day.recitation.deleted ? day.recitation : null;

/** The day's reviews that were not removed. */
export const reviewsOn = (day: StudentDay | undefined): Review[] =>
  day?.reviews.filter(({ deleted }) => !deleted) ?? [];

export const reviewOn = (day: StudentDay | undefined, kind: ReviewKind): Review | null =>
  reviewsOn(day).find((review) => review.kind === kind) ?? null;

/** The lesson or, failing one, a review. */
export const anyHearingOn = (day: StudentDay | undefined): Hearing | null => heardOn(day) ?? reviewsOn(day)[0] ?? null;

export const rangeOf = ({ from, to }: Pick<Hearing, 'from' | 'to'>): Passage | null =>
  from && to ? { from, to } : null;

/** The teacher's mark or, failing one, the automatic `present` of a student who was heard. */
export function attendanceOn(day: StudentDay | undefined): (Mark & { automatic: boolean }) | null {
  if (day?.mark) return { ...day.mark, automatic: false };
  const heard = anyHearingOn(day);
  if (!heard) return null;
  const { plannedPages, plannedReviewPages, editedAt, teacherId } = heard;
  return { status: 'present', plannedPages, plannedReviewPages, editedAt, teacherId, automatic: true };
}

export const isAway = (day: StudentDay | undefined): boolean => !!day?.mark && !isAttending(day.mark.status);

export const isPassed = (hearing: Hearing, day: StudentDay): boolean =>
  !hearing.deleted && !hearing.repeat && !hearing.unprepared && !isAway(day);

/** Whether the day's lesson moves the student on. */
export function isCounted(day: StudentDay): boolean {
  const heard = heardOn(day);
  return heard !== null && !heard.repeat && !isAway(day);
}

export const creditedPages = (day: StudentDay | undefined): number =>
  day && isCounted(day) ? (day.recitation?.achievedPages ?? 0) : 0;

export const passedReviews = (day: StudentDay): Review[] => day.reviews.filter((review) => isPassed(review, day));

/** Praise needs a lesson or a review that was passed. */
export const earnsPraise = (day: StudentDay): boolean =>
  !!heardOn(day)?.praise && (creditedPages(day) > 0 || passedReviews(day).some(({ pages }) => pages > 0));

export const lessonGrade = (recitation: Recitation): number | null =>
  recitation.achievedPages > 0 ? qualityGrade(recitation, recitation) : null;

export const lessonQuantity = (recitation: Recitation): number | null =>
  quantityPct(recitation.achievedPages, recitation.plannedPages);

export const reviewGrade = (
  review: Slips & Penalties & Pick<Review, 'pages' | 'reviewGradePages' | 'unprepared'>,
): number | null => (review.unprepared ? null : qualityGrade(review, review, review.pages, review.reviewGradePages));

/** `days` with `changed` in place of those of the same date, oldest first. */
export function mergeDays(days: readonly StudentDay[], changed: readonly StudentDay[]): StudentDay[] {
  const byDate = new Map([...days, ...changed].map((day) => [day.date, day]));
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** The same for one day, in `days` that are already oldest first. */
export function withDay(days: readonly StudentDay[], day: StudentDay): StudentDay[] {
  const before = days.findLastIndex(({ date }) => date < day.date) + 1;
  return [...days.slice(0, before), day, ...days.slice(before + Number(days[before]?.date === day.date))];
}
