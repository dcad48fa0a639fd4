import type { Day } from './days';
import { qualityGrade, quantityPct, type Penalties, type Slips } from './grades';
import type { Ayah } from './mushaf/ayahs';
import type { Measure } from './mushaf/portion';
import type { Stamp } from './stamps';

export const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const REVIEW_KINDS = ['recent', 'older'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** A teacher's attendance mark. */
export interface Mark {
  status: AttendanceStatus;
  plannedPages: number;
  editedAt: Stamp;
  teacherId: string;
}

export interface Review extends Slips {
  kind: ReviewKind;
  pages: number;
  from: Ayah | null;
  to: Ayah | null;
}

/** A day's hearing, with the plan and penalties that the teacher saw. */
export interface Recitation extends Slips, Penalties, Measure {
  achievedPages: number;
  plannedPages: number;
  /** As sent. Where an end is missing, replaying the history derives it. */
  from: Ayah | null;
  to: Ayah | null;
  reviews: Review[];
  note: string;
  praise: boolean;
  repeat: boolean;
  unprepared: boolean;
  /** A removed recitation is kept, so that its stamp still outranks older edits. */
  deleted: boolean;
  /** The author's day when it was first entered: the only day on which it can be edited. */
  enteredOn: Day;
  editedAt: Stamp;
  teacherId: string;
}

/** All that is recorded of one student on one day. Phone and server store this shape. */
export interface StudentDay {
  date: Day;
  mark: Mark | null;
  recitation: Recitation | null;
}

export const blankDay = (date: Day): StudentDay => ({ date, mark: null, recitation: null });

export const isAttending = (status: AttendanceStatus): boolean => status === 'present' || status === 'late';

/** The day's recitation, unless it was removed. */
export const heardOn = (day: StudentDay | undefined): Recitation | null =>
  day?.recitation && !day.recitation.deleted ? day.recitation : null;

/** The teacher's mark or, failing one, the automatic `present` of a student who was heard. */
export function attendanceOn(day: StudentDay | undefined): (Mark & { automatic: boolean }) | null {
  if (day?.mark) return { ...day.mark, automatic: false };
  const heard = heardOn(day);
  if (!heard) return null;
  const { plannedPages, editedAt, teacherId } = heard;
  return { status: 'present', plannedPages, editedAt, teacherId, automatic: true };
}

export const isAway = (day: StudentDay | undefined): boolean => !!day?.mark && !isAttending(day.mark.status);

/** Whether the day's recitation moves the student on. */
export function isCounted(day: StudentDay): boolean {
  const heard = heardOn(day);
  return heard !== null && !heard.repeat && !isAway(day);
}

export const creditedPages = (day: StudentDay | undefined): number =>
  day && isCounted(day) ? (day.recitation?.achievedPages ?? 0) : 0;

export const lessonGrade = (recitation: Recitation): number | null =>
  recitation.achievedPages > 0 ? qualityGrade(recitation, recitation) : null;

export const lessonQuantity = (recitation: Recitation): number | null =>
  quantityPct(recitation.achievedPages, recitation.plannedPages);

export const reviewGrade = (review: Review, penalties: Penalties): number =>
  qualityGrade(review, penalties, review.pages);

/** `days` with `changed` in place of those of the same date, oldest first. */
export function mergeDays(days: readonly StudentDay[], changed: readonly StudentDay[]): StudentDay[] {
  const byDate = new Map([...days, ...changed].map((day) => [day.date, day]));
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
