import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '@/contexts/SessionContext';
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

/** Every pending, refused and superseded record. */
export const useUnsent = () => useWatched(useAccount().store.outbox.entries);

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
