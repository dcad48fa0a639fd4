import { anyHearingOn, type DayPlan, type Mark, type StudentDay } from '../records';
import { authorOf, planOf } from './hearings';
import { outcomeByStamp, timingRefusal } from './timing';
import { applied, refused, type Judging, type MarkChange, type Verdict } from './types';

export function judgeMark(
  day: StudentDay,
  edit: MarkChange,
  judging: Judging,
  current: () => DayPlan,
): Verdict<StudentDay> {
  const stored = day.mark ?? day.clearedMark;
  const isSame = () => (edit.deleted ? !day.mark : edit.status === day.mark?.status);
  const outcome = outcomeByStamp(edit.editedAt, stored?.editedAt, isSame);
  if (outcome) return { outcome, state: day };
  const code = timingRefusal(edit, judging, edit.status === 'excused' || !!edit.deleted);
  if (code) return refused(code);

  // Leave that was given ahead takes the plan of the day on which the student comes after all.
  const kept = day.mark && day.mark.status !== 'excused' ? day.mark : anyHearingOn(day);
  const mark: Mark = {
    status: edit.status ?? stored?.status ?? 'present',
    ...planOf(edit, kept, current),
    editedAt: edit.editedAt,
    teacherId: authorOf(edit, judging),
  };
  return applied({ ...day, mark: edit.deleted ? null : mark, clearedMark: edit.deleted ? mark : null });
}
