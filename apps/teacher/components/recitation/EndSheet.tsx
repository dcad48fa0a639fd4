import { useText } from '@/hooks/useText';
import type { Extent } from '@/services/turn/drafts';
import { furthestEnd, withEnd, withStart, type Size } from '@/services/turn/extents';
import type { Task } from '@/services/turn/task';
import { AyahSheet } from '../mushaf/AyahSheet';

export type End = 'first' | 'last';

interface Props {
  end: End;
  task: Task;
  extent: Extent | undefined;
  size: Size;
  onExtent: (extent: Extent | undefined) => void;
  onClose: () => void;
}

/** Picks one end of a range. */
export function EndSheet({ end, task, extent, size: { from, portion }, onExtent, onClose }: Props) {
  const { t } = useText();
  const { direction, juzOrder } = task.turn.start;
  const sheet = { nearby: true, falling: direction === 'backward', onClose };
  if (end === 'first' || !from) {
    return (
      <AyahSheet
        {...sheet}
        title={t('recitation.firstAyah')}
        value={from}
        onPick={(first) => onExtent(withStart(task, extent, first))}
      />
    );
  }
  return (
    <AyahSheet
      {...sheet}
      title={t('recitation.lastAyah')}
      value={portion?.range?.to ?? from}
      after={task.part === 'lesson' ? { from, direction, juzOrder, last: furthestEnd(task, from) } : undefined}
      onPick={(last) => onExtent(withEnd(task, from, last))}
    />
  );
}
