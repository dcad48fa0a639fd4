import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/contexts/SessionContext';

const PAUSE_MS = 250;

export type KeptDraft<Draft> = ReturnType<typeof useDraft<Draft>>;

/**
 * What is half entered, kept on the phone under `key`, so that it survives leaving the screen or closing the app.
 * It is written at the first pause, which keeps the disk out of a run of taps.
 */
export function useDraft<Draft>(key: string, onFailure: (error: unknown) => void) {
  const { values } = useAccount().store;
  const [kept, setKept] = useState(() => ({ key, draft: values.get<Draft>(key) }));
  if (kept.key !== key) setKept({ key, draft: values.get<Draft>(key) });
  const unwritten = useRef<typeof kept>(undefined);

  function flush() {
    if (unwritten.current) values.setAtOnce(unwritten.current.key, unwritten.current.draft).catch(onFailure);
    unwritten.current = undefined;
  }
  const write = useEffectEvent(flush);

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

  function change(draft: Draft | undefined) {
    unwritten.current = { key, draft };
    setKept(unwritten.current);
  }

  return {
    key,
    draft: kept.draft,
    /** Undefined discards it. */
    change,
    /** For a save that clears the stored draft itself. */
    handOver() {
      unwritten.current = undefined;
    },
    /** Empties the form while that save is still being written. */
    clearShown: () => setKept({ key, draft: undefined }),
    /** Brings a draft back at once after its save failed or was undone, also when its form has moved on or closed. */
    restore(merge: (enteredSince: Draft | undefined) => Draft) {
      flush();
      change(merge(values.get<Draft>(key)));
      flush();
    },
  };
}
