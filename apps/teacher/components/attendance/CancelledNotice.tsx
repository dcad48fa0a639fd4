import type { Cancellation, Day } from '@tasmee/rules';
import { useSaveChanges } from '@/hooks/data/useSaves';
import { useCircleState } from '@/hooks/data/useStudents';
import { useText } from '@/hooks/useText';
import { Button, Notice } from '../kit';
import { useAction } from '../shell/useAction';

export const useCancellation = (circleId: string, date: Day): Cancellation | undefined =>
  useCircleState(circleId).cancellations.find((each) => each.date === date && !each.deleted);

/** Says that a day's lesson is cancelled, and takes that back. */
export function CancelledNotice({ circleId, cancellation }: { circleId: string; cancellation: Cancellation }) {
  const { t, format } = useText();
  const save = useAction(useSaveChanges());
  const { date, reason } = cancellation;
  return (
    <Notice tone="calm" icon="slash" text={format.line(t('circle.cancelledOn', { day: format.dayName(date) }), reason)}>
      <Button
        compact
        kind="outline"
        label={t('circle.uncancel')}
        onPress={() => save.mutate([{ type: 'cancellation', circleId, date, deleted: true }])}
      />
    </Notice>
  );
}
