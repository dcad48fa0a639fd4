import type { Circle } from '@tasmee/contract';
import { addDays, anyHearingOn, dayIn, daysFromTo, LIMITS, meetsOn, scheduleOf, type Day } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useSaveChanges } from '@/hooks/data/useSaves';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, DateField, FailureNotice, Notice, Sheet, toast } from '../kit';

interface Props {
  student: StudentFile;
  circle: Circle;
  /** The days of a leave that was given, to be changed. */
  leave?: readonly Day[];
  onClose: () => void;
}

/** Excuses the circle's meeting days in a range, leaving out any on which the student was already heard. */
export function LeaveSheet({ student, circle, leave = [], onClose }: Props) {
  const { t } = useText();
  // A cancelled lesson is excused too, as it may be held after all.
  const schedule = scheduleOf(circle, useDirectory().facility, []);
  const today = useToday();
  const [from, setFrom] = useState(leave[0] ?? addDays(today, 1));
  const [chosenEnd, setEnd] = useState(leave.at(-1) ?? from);
  const save = useSaveChanges();

  const to = chosenEnd < from ? from : chosenEnd;
  const max = addDays(today, LIMITS.recordDays);
  const dates = daysFromTo(from, to).filter(
    (date) => leave.includes(date) || (meetsOn(schedule, date) && !anyHearingOn(dayIn(student.history.days, date))),
  );

  function change(wanted: readonly Day[]) {
    const mark = (date: Day) => ({ type: 'mark' as const, studentId: student.id, date });
    const given = wanted.filter((date) => !leave.includes(date));
    const dropped = leave.filter((date) => !wanted.includes(date));
    save.mutate(
      [
        ...given.map((date) => ({ ...mark(date), status: 'excused' as const })),
        ...dropped.map((date) => ({ ...mark(date), deleted: true })),
      ],
      {
        onSuccess() {
          toast(t(wanted.length > 0 ? 'student.leaveSaved' : 'student.leaveCancelled'));
          onClose();
        },
      },
    );
  }

  const footer = (
    <Button
      label={t('common.save')}
      disabled={dates.length === 0}
      busy={save.isPending}
      onPress={() => change(dates)}
    />
  );
  const title = t(leave.length > 0 ? 'student.onLeave' : 'student.excuse');
  return (
    <Sheet title={title} subtitle={student.name} footer={footer} onClose={onClose}>
      <DateField label={t('calendar.from')} value={from} min={today} max={max} onChange={setFrom} />
      <DateField label={t('calendar.to')} value={to} min={from} max={max} onChange={setEnd} />
      <Notice text={t('student.excuseDays', { count: dates.length })} />
      <FailureNotice error={save.error} />
      {leave.length > 0 && <Button kind="danger" label={t('student.cancelLeave')} onPress={() => change([])} />}
    </Sheet>
  );
}
