import { useDeferredValue, type ReactNode } from 'react';
import { DrawnAheadContext, useIsDrawnAhead } from '@/hooks/useScreens';

/** What is likely to be shown next, filling its parent. Until then it is drawn out of sight, after each tap's answer. */
export function Standby({ shown, children }: { shown: boolean; children: ReactNode }) {
  const later = useDeferredValue(children, null);
  const isUnseen = useIsDrawnAhead() || !shown;
  return (
    <div aria-hidden={!shown} className={shown ? 'layer' : 'layer unseen'}>
      <DrawnAheadContext value={isUnseen}>{shown ? children : later}</DrawnAheadContext>
    </div>
  );
}
