import type { AttendanceRecord, DayEntry, RecitationRecord, ReviewRecord } from '@tasmee/contract';
import {
  attendanceOn,
  earnsPraise,
  isCounted,
  isPassed,
  lessonGrade,
  lessonQuantity,
  reviewGrade,
  reviewsOn,
  type ReviewKind,
  type StudentDay,
} from '@tasmee/rules';
import type { StoredDay } from './student-write';

const ID_LETTERS = { mark: 'a', recitation: 'b', recent: 'd', older: 'e' };

/** A record's id is its student's, ending in its kind and date, so it needs no storing and never changes. */
function identity({ studentId, circleId, date }: StoredDay, kind: keyof typeof ID_LETTERS) {
  return {
    id: studentId.slice(0, 27) + ID_LETTERS[kind] + date.replaceAll('-', ''),
    studentId,
    circleId,
    date,
    syncState: 'synced' as const,
  };
}

const gradedReviews = (day: StudentDay) =>
  reviewsOn(day).map((review) => ({ ...review, qualityGrade: reviewGrade(review) }));

/** For a day with a mark, or one on which the student was heard. */
export const attendanceRecordOf = (day: StoredDay): AttendanceRecord =>
  Object.assign(identity(day, 'mark'), attendanceOn(day)!, { deleted: false });

/** The stored version of a teacher's mark, which may be its clearing. */
export const markRecordOf = (day: StoredDay): AttendanceRecord =>
  Object.assign(identity(day, 'mark'), day.mark ?? day.clearedMark!, { automatic: false, deleted: !day.mark });

/** For a day that has a recitation. */
export function recitationRecordOf(day: StoredDay): RecitationRecord {
  const recitation = day.recitation!;
  return Object.assign(identity(day, 'recitation'), recitation, {
    reviews: gradedReviews(day),
    counted: isCounted(day),
    qualityGrade: lessonGrade(recitation),
    quantityPct: lessonQuantity(recitation),
    praiseSent: earnsPraise(day),
  });
}

/** For a day that has a review of this kind. */
export function reviewRecordOf(day: StoredDay, kind: ReviewKind): ReviewRecord {
  const review = day.reviews.find((each) => each.kind === kind)!;
  const derived = { qualityGrade: reviewGrade(review), counted: isPassed(review, day) };
  return Object.assign(identity(day, kind), review, derived);
}

export function dayEntryOf(day: StudentDay): DayEntry {
  const { date, mark, clearedMark, recitation, reviews } = day;
  return { date, mark, clearedMark, recitation: recitation && { ...recitation, reviews: gradedReviews(day) }, reviews };
}
