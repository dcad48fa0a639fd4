import { useEffect } from 'react';

let raised = 0;

/** Whether going back may be stopped by a question about unsaved changes. */
export const mayBeAskedToStay = (): boolean => raised > 0;

export function useCountedGuard(isRaised: boolean): void {
  useEffect(() => {
    if (!isRaised) return;
    raised += 1;
    return () => void (raised -= 1);
  }, [isRaised]);
}
