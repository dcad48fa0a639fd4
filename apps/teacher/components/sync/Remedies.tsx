import { isRecordChange } from '@tasmee/rules';
import { useAccount } from '@/contexts/SessionContext';
import { useStudent } from '@/hooks/data/useStudents';
import { useWatched } from '@/hooks/data/useWatched';
import { useText } from '@/hooks/useText';
import type { Unsent } from '@/services/store/unsent';
import { awaitsAttendance } from '@/services/sync/resend';
import { Button, Inline } from '../kit';
import { useUnsentActions } from './useUnsentActions';

/** What the teacher can do about a save that was refused, replaced or uncounted. */
export function Remedies({ save }: { save: Unsent[] }) {
  const { t } = useText();
  const actions = useUnsentActions();
  const first = save[0]!;
  const { change, circleId, student, delivery, resent } = first;
  const hasCircle = useWatched(useAccount().store.directory)?.circles.some(({ id }) => id === circleId);
  const hasStudent = !!useStudent(student?.id ?? '');
  const isInReach = !resent && (student && change.type !== 'enrol' ? hasStudent : hasCircle);
  const about = student?.gender;
  const mayFix = delivery.state === 'refused' || (delivery.state === 'superseded' && isRecordChange(change));

  return (
    <Inline wraps>
      {isInReach && awaitsAttendance(first) && (
        <>
          <Button
            compact
            label={t('attendance.arrivedLate', { about })}
            onPress={() => actions.attend(first, 'late')}
          />
          <Button
            compact
            label={t('attendance.markPresent', { about })}
            onPress={() => actions.attend(first, 'present')}
          />
        </>
      )}
      {isInReach && delivery.state === 'superseded' && (
        <Button compact label={t('sync.putBack')} onPress={() => actions.putBack(save)} />
      )}
      {isInReach && mayFix && <Button compact kind="soft" label={t('sync.fix')} onPress={() => actions.fix(save)} />}
      {delivery.state === 'refused' ? (
        <>
          <Button compact kind="soft" label={t('sync.retry')} onPress={() => actions.retry(save)} />
          <Button compact kind="danger" label={t('sync.discard')} onPress={() => void actions.discard(save)} />
        </>
      ) : (
        <Button compact kind="soft" label={t('sync.dismiss')} onPress={() => actions.dismiss(save)} />
      )}
    </Inline>
  );
}
