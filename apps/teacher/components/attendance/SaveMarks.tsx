import { heardOn, isAttending, type AttendanceStatus, type Day, type StudentDay } from '@tasmee/rules';
import { useSaveMarks } from '@/hooks/data/useSaves';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, confirm, FailureNotice, toast } from '../kit';

interface Props {
  changes: { student: StudentFile; day: StudentDay; status: AttendanceStatus }[];
  date: Day;
  onSaved: () => void;
}

/** Saves the sheet, after asking about each absence that would stop a recitation from counting. */
export function SaveMarks({ changes, date, onSaved }: Props) {
  const { t } = useText();
  const save = useSaveMarks();

  async function submit() {
    // The save is over before a spinner could be seen, and drawing one would hold it up.
    if (save.isPending) return;
    for (const { student, day, status } of changes) {
      if (isAttending(status) || !heardOn(day)) continue;
      const title = t('attendance.heardTitle', { name: student.name, about: student.gender });
      if (!(await confirm(title, t('attendance.heardText'), t('attendance.markAnyway')))) return;
    }
    const marks = changes.map(({ student, status }) => ({ studentId: student.id, date, status }));
    save.mutate(marks, {
      onSuccess() {
        if (marks.length > 0) toast(t('attendance.saved'));
        onSaved();
      },
    });
  }

  return (
    <>
      <FailureNotice error={save.error} />
      <Button label={t('common.save')} onPress={() => void submit()} />
    </>
  );
}
