import {
  anyHearingOn,
  attendanceOn,
  dayIn,
  heardOn,
  isAway,
  lessonGrade,
  REVIEW_KINDS,
  reviewGrade,
  reviewOn,
  turnOn,
  type Day,
  type Recitation,
  type Review,
  type StudentDay,
  type Turn,
} from '@tasmee/rules';
import type { StudentFile } from './students';

/** What a student recites in a day, in the customary order. */
export const PARTS = ['lesson', ...REVIEW_KINDS] as const;
export type Part = (typeof PARTS)[number];

export type PartRecord = Recitation | Review;
export type Outcome = 'passed' | 'repeat' | 'unprepared';

export const isReview = (record: PartRecord): record is Review => 'kind' in record;
export const pagesIn = (record: PartRecord): number => (isReview(record) ? record.pages : record.achievedPages);
export const gradeOf = (record: PartRecord): number | null =>
  isReview(record) ? reviewGrade(record) : lessonGrade(record);

export const outcomeOf = ({ repeat, unprepared }: { repeat?: boolean; unprepared?: boolean }): Outcome =>
  unprepared ? 'unprepared' : repeat ? 'repeat' : 'passed';

/** Null for a part that was not heard. A recitation of no pages only carries the day's note and praise. */
export function recordOf(day: StudentDay, part: Part): PartRecord | null {
  if (part !== 'lesson') return reviewOn(day, part);
  const lesson = heardOn(day);
  return lesson && (lesson.achievedPages > 0 || lesson.unprepared) ? lesson : null;
}

const turns = new WeakMap<StudentFile, { date: Day; turn: Turn }>();

/** A turn replays the history, so it is worked out once for each version of a student. */
export function turnOf(student: StudentFile, date: Day): Turn {
  if (turns.get(student)?.date !== date)
    turns.set(student, { date, turn: turnOn(student.history, student.course, date) });
  return turns.get(student)!.turn;
}

/** The parts that are planned for the day, or were heard on it. */
export function partsOn(student: StudentFile, date: Day): Part[] {
  const { reviewPlan, standing } = student;
  const day = dayIn(student.history.days, date);
  const reviews = reviewPlan.recentPages + reviewPlan.olderPages > 0 || standing.nextReviews.older !== null;
  const isPlanned = (part: Part) =>
    part === 'lesson' ? standing.plannedPages > 0 : reviews && turnOf(student, date).reviews[part] !== null;
  return PARTS.filter((part) => recordOf(day, part) || isPlanned(part));
}

/** What is still to be heard. A student with nothing planned owes a review of the teacher's choosing. */
export function partsOwed(student: StudentFile, date: Day): Part[] {
  const day = dayIn(student.history.days, date);
  if (isAway(day)) return [];
  const parts = partsOn(student, date);
  if (parts.length === 0) return [student.standing.hafiz ? 'older' : 'recent'];
  return parts.filter((part) => !recordOf(day, part));
}

/** Where a student's turn opens. */
export const firstPart = (student: StudentFile, date: Day): Part =>
  partsOwed(student, date)[0] ?? partsOn(student, date)[0] ?? 'recent';

/** Whether a student belongs on a day's list: enrolled by then, or recorded on it all the same. */
export const isOnRoll = (student: StudentFile, date: Day): boolean =>
  student.enrolledOn <= date || attendanceOn(dayIn(student.history.days, date)) !== null;

/** The items that follow `place`, going round to those before it. */
export const roundFrom = <Item>(items: readonly Item[], place: number): Item[] => [
  ...items.slice(place + 1),
  ...items.slice(0, Math.max(0, place)),
];

/** The next student after `afterId`, going round, who still owes a part. */
export function nextToRecite(students: readonly StudentFile[], date: Day, afterId?: string): StudentFile | undefined {
  const place = students.findIndex(({ id }) => id === afterId);
  return roundFrom(students, place).find((student) => partsOwed(student, date).length > 0);
}

/** Hearing leads once everyone is marked, or the teacher has begun to hear without that. */
export function isAttendanceTaken(students: readonly StudentFile[], date: Day): boolean {
  const days = students.map(({ history }) => dayIn(history.days, date));
  return days.every(attendanceOn) || days.some(anyHearingOn);
}
