import {
  dayIn,
  isCircleChange,
  isRecordChange,
  type Change,
  type CircleChange,
  type CircleState,
  type Day,
  type Details,
  type Hearing,
  type RecordChange,
  type StudentDay,
  type StudentState,
} from '@tasmee/rules';
import { slotOf } from '../store/unsent';

// Stored records as the changes that would store them again, whole and with their authors.

const sent = <Record extends Hearing>({ enteredOn, ...record }: Record) => record;

export function changesOfDay(studentId: string, day: StudentDay): RecordChange[] {
  const where = { studentId, date: day.date };
  const mark = day.mark ?? day.clearedMark;
  const changes: RecordChange[] = mark ? [{ type: 'mark', ...where, ...mark, deleted: !day.mark }] : [];
  if (day.recitation) {
    const { rangeDerived, ...lesson } = sent(day.recitation);
    changes.push({ type: 'recitation', ...where, ...lesson });
  }
  return [...changes, ...day.reviews.map((review): RecordChange => ({ type: 'review', ...where, ...sent(review) }))];
}

export function changesOfCircle(circleId: string, state: CircleState, today: Day): CircleChange[] {
  const { cancellations, reviewWeek } = state;
  const changes = cancellations.map(({ teacherId, ...each }): CircleChange => ({
    type: 'cancellation',
    circleId,
    ...each,
  }));
  if (!reviewWeek) return changes;
  return [...changes, { type: 'review_week', circleId, date: today, on: reviewWeek.on, editedAt: reviewWeek.editedAt }];
}

/** What is stored where `change` was to be, in the same terms. Undefined where the two cannot be set side by side. */
export function standingVersion(change: Change, student?: StudentState, circle?: CircleState): Change | undefined {
  const isSameSlot = (other: Change) => slotOf(other) === slotOf(change);
  if (isCircleChange(change)) return circle && changesOfCircle(change.circleId, circle, change.date).find(isSameSlot);
  if (!student) return undefined;
  if (isRecordChange(change)) return changesOfDay(change.studentId, dayIn(student.days, change.date)).find(isSameSlot);
  if (change.type !== 'edit') return undefined;
  const edited = Object.keys(change).filter((key): key is keyof Details => key in student.profile);
  return { ...change, ...Object.fromEntries(edited.map((key) => [key, student.profile[key]])) };
}
