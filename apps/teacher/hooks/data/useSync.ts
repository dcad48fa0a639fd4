import type { Change } from '@tasmee/rules';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/contexts/SessionContext';
import { isInForce, isListed, type Unsent } from '@/services/store/unsent';
import { useWatched } from './useWatched';

export const useSyncStatus = () => useWatched(useAccount().syncer.status);

const SLOW_MS = 1000;

/** True once a run has lasted long enough to be worth a spinner. */
export function useSyncIsSlow(): boolean {
  const { running } = useSyncStatus();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [running]);
  return slow;
}

/** Every pending, refused, superseded and uncounted change. */
export function useUnsent(): Unsent[] {
  const entries = useWatched(useAccount().store.outbox.entries);
  return useMemo(() => entries.filter(isListed), [entries]);
}

/**
 * Where a form was opened by Fix: the teacher's own changes that it is to open with, as they were at that moment, and
 * the option for the save that puts them right.
 */
export function useFixing(): { changes: Change[]; fixes: string | undefined } {
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  const { outbox } = useAccount().store;
  return useMemo(() => {
    const entries = outbox.entries.get().filter((entry) => entry.save === fix && !isInForce(entry));
    return { changes: entries.map(({ change }) => change), fixes: fix };
  }, [outbox, fix]);
}

/** Brings other devices' changes whenever the screen comes to the front, once it has been drawn. */
export function useSyncOnFocus(): void {
  const { syncer } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => void syncer.sync(), 500);
      return () => clearTimeout(timer);
    }, [syncer]),
  );
}
