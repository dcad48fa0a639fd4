import { dayIn, earnsPraise, type Day, type Mark } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useSaveChanges } from '@/hooks/data/useSaves';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { outcomeOf, type Outcome } from '@/services/records/lesson';
import { staffName } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { isPending, unsentOn } from '@/services/store/unsent';
import type { Entry } from '@/services/turn/drafts';
import { withMore, type Size } from '@/services/turn/extents';
import { TRIED_AGAIN } from '@/services/turn/figures';
import type { Task } from '@/services/turn/task';
import { Button, FailureNotice, Notice } from '../kit';
import { OUTCOME_LOOKS } from './partLooks';

const pill = { compact: true, kind: 'outline' } as const;

/** Says why a recitation cannot be saved, and offers the two marks that would allow it. */
export function AwayNotice({ student, date, mark }: { student: StudentFile; date: Day; mark: Mark }) {
  const { t } = useText();
  const save = useSaveChanges();
  const { id: studentId, name, gender: about } = student;
  const markAs = (status: 'late' | 'present') => () => save.mutate([{ type: 'mark', studentId, date, status }]);
  return (
    <>
      <Notice tone="bad" text={t('recitation.away', { name, status: t(`attendance.${mark.status}`, { about }) })}>
        <Button {...pill} icon="clock" label={t('attendance.arrivedLate', { about })} onPress={markAs('late')} />
        <Button {...pill} icon="check" label={t('attendance.markPresent', { about })} onPress={markAs('present')} />
      </Notice>
      <FailureNotice error={save.error} />
    </>
  );
}

interface Props {
  task: Task;
  size: Size;
  outcome: Outcome;
  /** It was entered on another day. */
  locked: boolean;
  onEnter: (entry: Entry) => void;
  onRemove: () => void;
}

/** How the open part went, and the ways to go on from there. */
export function PartNotice({ task, size, outcome, locked, onEnter, onRemove }: Props) {
  const { t, format, problem } = useText();
  const words = useRecordText();
  const directory = useDirectory();
  const { student, date, saved, part } = task;
  const day = dayIn(student.history.days, date);

  const lines: string[] = [];
  if (saved) {
    const { title, detail } = words.result(saved, day, student);
    const waiting = unsentOn(student.unsent, 'recitation', date).some(isPending);
    const praise = earnsPraise(day) && t(waiting ? 'recitation.praiseQueued' : 'recitation.praiseSent');
    const name = staffName(directory, saved.teacherId) ?? t('common.formerTeacher');
    const author = saved.teacherId !== directory.teacher.id && t('recitation.heardBy', { name });
    lines.push(t('recitation.already', { result: format.line(title, detail, author, praise) }));
  }
  const savedAs = saved && outcomeOf(saved);
  // A record that is opened from Unsynced may be a Repeat or Not prepared that is still to be saved.
  if (outcome !== 'passed' && outcome !== savedAs)
    lines.push(format.line(t('recitation.unsaved'), t(`recitation.${outcome}`, { about: student.gender })));
  const more = part === 'lesson' && outcome === 'passed' && withMore(task, size);

  return (
    <>
      <Notice {...OUTCOME_LOOKS[savedAs ?? outcome]} text={lines.join('\n')}>
        {!locked && (
          <>
            <Button
              compact
              kind={outcome === 'passed' ? 'outline' : 'main'}
              label={t('recitation.tryAgain')}
              onPress={() => onEnter({ ...TRIED_AGAIN, ...(!size.portion?.pages && { extent: undefined }) })}
            />
            {more && <Button {...pill} label={t('recitation.addMore')} onPress={() => onEnter({ extent: more })} />}
            {saved && <Button {...pill} label={t('recitation.remove')} onPress={onRemove} />}
          </>
        )}
      </Notice>
      {locked && <Notice icon="lock" text={problem('same_day_only')} />}
    </>
  );
}
