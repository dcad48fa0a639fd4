import type { CircleChange, CircleState, Hearing, RecordChange, StudentDay, Day } from '@tasmee/rules';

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
