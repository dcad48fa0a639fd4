import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { Store } from '@/services/store';

/** The first part of the key of every query that reads the phone's database. */
export const LOCAL = 'local';

// The default waits for a timer, which would put a frame of old figures between a save and the next screen.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

const rereadLocal = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [LOCAL] });

/** Waits for the reads that a change of the store has set off. */
export const localIsFresh = (): Promise<void> =>
  queryClient.refetchQueries({ queryKey: [LOCAL], fetchStatus: 'fetching' }, { cancelRefetch: false });

/** Keeps the queries in step with a teacher's store, and forgets all of them when stopped. */
export function followStore({ replica, outbox, directory, circleStates }: Store): () => void {
  const stops = [replica.revision, outbox.entries, directory, circleStates].map((part) =>
    part.subscribe(() => void rereadLocal()),
  );
  return () => {
    for (const stop of stops) stop();
    queryClient.clear();
  };
}
