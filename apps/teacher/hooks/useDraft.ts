import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/contexts/SessionContext';

const PAUSE_MS = 250;

/**
 * What is half entered, kept on the phone under `key`, so that it survives leaving the screen or closing the app.
 * It is written at the first pause, which keeps the disk out of a run of taps.
 */
export function useDraft<Draft>(key: string, onFailure: (error: unknown) => void) {
  const { values } = useAccount().store;
  const [kept, setKept] = useState(() => ({ key, draft: values.get<Draft>(key) }));
  if (kept.key !== key) setKept({ key, draft: values.get<Draft>(key) });
  const unwritten = useRef<typeof kept>(undefined);

  const write = useEffectEvent(() => {
    if (unwritten.current) values.jot(unwritten.current.key, unwritten.current.draft).catch(onFailure);
    unwritten.current = undefined;
  });

  useEffect(() => {
    const timer = setTimeout(write, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [kept]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', write);
    return () => {
      leaving.remove();
      write();
    };
  }, [key]);

  return {
    draft: kept.draft,
    change(draft: Draft) {
      unwritten.current = { key, draft };
      setKept(unwritten.current);
    },
    /** Runs the save that clears the stored draft. If it fails, the draft is still to be kept. */
    async settle(save: () => Promise<unknown>) {
      const waiting = unwritten.current;
      unwritten.current = undefined;
      await save().catch((error: unknown) => {
        unwritten.current = waiting;
        throw error;
      });
    },
  };
}
