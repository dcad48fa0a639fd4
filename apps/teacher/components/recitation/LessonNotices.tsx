import { rangesByDay, type Day, type Mark, type Recitation, type StudentDay } from '@tasmee/rules';
import type { ReactNode } from 'react';
import { useSaveMarks } from '@/hooks/data/useSaves';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { isPending } from '@/services/store/unsent';
import { Button, FailureNotice, Notice } from '../kit';

/** Says why a recitation cannot be saved, and offers the two marks that would allow it. */
export function AwayNotice({ student, date, mark }: { student: StudentFile; date: Day; mark: Mark }) {
  const { t } = useText();
  const save = useSaveMarks();
  const { id: studentId, name, gender: about } = student;
  const markAs = (status: 'late' | 'present') => () => save.mutate([{ studentId, date, status }]);
  return (
    <>
      <Notice tone="bad" text={t('recitation.away', { name, status: t(`attendance.${mark.status}`, { about }) })}>
        <Button
          compact
          kind="outline"
          icon="clock"
          label={t('attendance.arrivedLate', { about })}
          onPress={markAs('late')}
        />
        <Button
          compact
          kind="outline"
          icon="check"
          label={t('attendance.markPresent', { about })}
          onPress={markAs('present')}
        />
      </Notice>
      <FailureNotice error={save.error} />
    </>
  );
}

interface SavedProps {
  student: StudentFile;
  day: StudentDay;
  saved: Recitation;
  children?: ReactNode;
}

export function SavedNotice({ student, day, saved, children }: SavedProps) {
  const { t, format } = useText();
  const { title, detail, reviews } = useRecordText().result(
    saved,
    day,
    student,
    rangesByDay(student.history).get(day.date),
  );
  const waiting = student.unsent.some(
    (entry) => entry.kind === 'recitation' && entry.date === day.date && isPending(entry),
  );
  const praise = saved.praise && t(waiting ? 'recitation.praiseQueued' : 'recitation.praiseSent');
  return (
    <Notice
      tone="good"
      text={[t('recitation.already', { result: format.line(title, detail, praise) }), ...reviews].join('\n')}
    >
      {children}
    </Notice>
  );
}
