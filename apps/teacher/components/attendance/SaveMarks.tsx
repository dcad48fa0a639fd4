import { anyHearingOn, isAttending, isAway, type AttendanceStatus, type Day, type StudentDay } from '@tasmee/rules';
import { useRef, useState } from 'react';
import { useSaver } from '@/hooks/data/useSaves';
import type { KeptDraft } from '@/hooks/useDraft';
import { usePreview } from '@/hooks/useScreens';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import type { SheetDraft } from '@/services/turn/drafts';
import { Button, confirm, FailureNotice, toast } from '../kit';

interface Props {
  /** A null `mark` clears the saved one. */
  changes: { student: StudentFile; day: StudentDay; mark: AttendanceStatus | null }[];
  date: Day;
  kept: KeptDraft<SheetDraft>;
  onSaved: () => void;
}

/** Saves the sheet, after asking about each absence that would stop a recitation from counting. */
export function SaveMarks({ changes, date, kept, onSaved }: Props) {
  const { t } = useText();
  const save = useSaver();
  const preview = usePreview();
  const saving = useRef(false);
  const [error, setError] = useState<unknown>();

  async function submit() {
    for (const { student, day, mark } of changes) {
      if (!mark || isAttending(mark) || isAway(day) || !anyHearingOn(day)) continue;
      const title = t('attendance.heardTitle', { name: student.name, about: student.gender });
      if (!(await confirm(title, t('attendance.heardText'), t('attendance.markAnyway')))) return;
    }
    const marks = changes.map(({ student, mark }) => ({
      ...({ type: 'mark', studentId: student.id, date } as const),
      ...(mark ? { status: mark } : { deleted: true }),
    }));
    await preview('below');
    kept.handOver();
    await save(marks, { clears: kept.key });
    if (marks.length > 0) toast(t('attendance.saved'));
    onSaved();
  }

  function fail(cause: unknown) {
    void preview(null);
    kept.change(kept.draft);
    setError(cause);
  }

  // The save is over before a spinner could be seen, and drawing one would hold it up.
  async function submitOnce() {
    if (saving.current) return;
    saving.current = true;
    await submit().catch(fail);
    saving.current = false;
  }

  return (
    <>
      <FailureNotice error={error} />
      <Button label={t('common.save')} onPress={() => void submitOnce()} />
    </>
  );
}
