import type { Day } from '../days';
import type { Penalties, Slips } from '../grades';
import type { Curriculum } from '../levels';
import type { Passage } from '../mushaf/ayahs';
import type { Move, PlaceWish } from '../placement';
import type { AttendanceStatus, DayPlan, Hearing, Recitation, Review } from '../records';
import type { Stamp } from '../stamps';
import type { Adjustment, Details, Profile } from '../students';
import type { Audience } from '../teaching';

/** Every change is stamped, and takes effect on its author's own day. */
interface Dated {
  date: Day;
  editedAt: Stamp;
}

interface OfStudent extends Dated {
  studentId: string;
}

/** What an edit leaves out is kept from the stored record, or taken from the student's plan. */
interface RecordEdit extends OfStudent, Partial<DayPlan> {
  deleted?: boolean;
  /** Believed only of what a phone sends back after a restore. */
  teacherId?: string;
}

type HearingOptions = 'from' | 'to' | 'marks' | 'repeat' | 'unprepared' | 'enteredAt' | keyof Penalties;
export interface HearingEdit extends RecordEdit, Slips, Partial<Pick<Hearing, HearingOptions>> {}

export interface MarkChange extends RecordEdit {
  type: 'mark';
  /** Needed unless the mark is cleared. */
  status?: AttendanceStatus;
}

export type ListedReview = Pick<
  ReviewChange,
  'kind' | 'pages' | 'from' | 'to' | 'marks' | 'repeat' | 'unprepared' | keyof Slips
>;

type LessonOptions = 'planType' | 'weighed' | 'dailyPages' | 'proposed' | 'primer' | 'note' | 'praise';
export interface RecitationChange extends HearingEdit, Partial<Pick<Recitation, LessonOptions>> {
  type: 'recitation';
  achievedPages: number;
  /** The day's reviews as the sender has them. Those of the sender's that it leaves out are removed. */
  reviews?: ListedReview[];
}

export interface ReviewChange
  extends HearingEdit, Pick<Review, 'kind' | 'pages'>, Partial<Pick<Review, 'reviewGradePages' | 'recentPages'>> {
  type: 'review';
}

export type RecordChange = MarkChange | RecitationChange | ReviewChange;

type NeededDetails = 'circleId' | 'name' | 'gender' | 'planType' | 'dailyAmount';
export interface EnrolChange
  extends OfStudent, PlaceWish, Pick<Details, NeededDetails>, Partial<Omit<Details, NeededDetails | 'status'>> {
  type: 'enrol';
}

/** Names only the fields that were changed. It also archives, restores, and moves to another circle. */
export interface EditChange extends OfStudent, Partial<Details> {
  type: 'edit';
}

/** Its id is that of the adjustment that it stores, so a resend stores nothing. */
interface Adjusting extends OfStudent {
  id: string;
}

/** Level, position, next portion, path, or what is memorised: the result of `moveOf`. */
export interface MoveChange extends Adjusting, Partial<Move> {
  type: 'move';
}

export interface CorrectionChange extends Adjusting {
  type: 'correction';
  pages: number;
  reason: string;
}

export interface PromotionChange extends Adjusting {
  type: 'promotion';
  fromLevelId: string;
}

export interface WeakPageChange extends Adjusting {
  type: 'weak_page';
  review: Passage | null;
}

/** A student as a phone holds them, sent back after a restore. It merges with whatever the server has. */
export interface ReinstateChange extends OfStudent {
  type: 'reinstate';
  profile: Profile;
  adjustments: Adjustment[];
}

export type PositionChange = MoveChange | CorrectionChange | PromotionChange | WeakPageChange;
export type StudentChange = RecordChange | EnrolChange | EditChange | PositionChange | ReinstateChange;

export interface CancellationChange extends Dated {
  type: 'cancellation';
  circleId: string;
  reason?: string;
  deleted?: boolean;
}

export interface ReviewWeekChange extends Dated {
  type: 'review_week';
  circleId: string;
  on: boolean;
}

export type CircleChange = CancellationChange | ReviewWeekChange;
export type Change = StudentChange | CircleChange;

export interface CircleFacts {
  audience: Audience;
  closed: boolean;
  /** Its active students. */
  studentCount: number;
  reviewWeek: boolean;
}

/** What a change is judged against, beside the student. Rights are the caller's to check, by `rightNeeded`. */
export interface Judging extends Penalties {
  now: number;
  teacherId: string;
  reviewGradePages: number;
  curriculum: Curriculum;
  /** The student's circle, and any that a change moves them to. */
  circle: (id: string) => CircleFacts | undefined;
  /** When the server was last restored. What is stamped before that and names its author was accepted once already. */
  restoredAt?: number;
}

/** Each is the key of a problem. */
export type RefusalCode =
  | 'not_found'
  | 'clock_ahead'
  | 'future_day'
  | 'too_far_ahead'
  | 'too_old'
  | 'same_day_only'
  | 'not_attending'
  | 'not_for_audience'
  | 'circle_full'
  | 'circle_is_closed'
  | 'level_needed'
  | 'level_is_gone'
  | 'level_unfinished'
  | 'last_level'
  | 'is_archived'
  | 'below_zero'
  | `daily_${Details['planType']}`;

/** `state` is the very object that was passed in, unless something changed. An edit may win some fields and lose others. */
export type Verdict<State> =
  { outcome: 'applied' | 'superseded'; state: State } | { outcome: 'refused'; code: RefusalCode };

export const applied = <State>(state: State) => ({ outcome: 'applied' as const, state });
export const refused = (code: RefusalCode) => ({ outcome: 'refused' as const, code });
