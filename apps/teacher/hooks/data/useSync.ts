import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '@/contexts/SessionContext';
import { useWatched } from './useWatched';

export const useSyncStatus = () => useWatched(useAccount().syncer.status);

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
