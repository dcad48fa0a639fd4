import { useQuery } from '@tanstack/react-query';
import type { Statistics } from '@tasmee/contract';
import type { Day, Stamp } from '@tasmee/rules';
import { useIsFocused } from 'expo-router';
import { useAccount } from '@/contexts/SessionContext';
import { api } from '@/services/api';
import { Unreachable } from '@/services/failures';
import { countSaves, isUnsynced } from '@/services/store/unsent';
import { SERVER } from './useServer';
import { useUnsent } from './useSync';

export type Window = '7' | '30';

interface Reading {
  figures: Statistics;
  at: Stamp;
}

const RETRY_MS = 5000;

/** The server's figures or, while it cannot be reached, the last ones that this phone saw of the same days. */
export function useStatistics(circleId: string, days: Window, to: Day) {
  const { store, clock, send } = useAccount();
  const waiting = useUnsent().filter((entry) => isUnsynced(entry) && entry.circleId === circleId);

  async function read() {
    const key = `statistics ${circleId} ${days}`;
    try {
      const figures = await api.getStatistics(circleId, { days, to }, send);
      const reading: Reading = { figures, at: clock.stamp(clock.now()) };
      // A full disk must not hide figures that have arrived.
      await Promise.allSettled([store.values.set(key, reading)]);
      return { ...reading, stale: false };
    } catch (error) {
      const kept = store.values.get<Reading>(key);
      if (kept?.figures.to === to && error instanceof Unreachable) return { ...kept, stale: true };
      throw error;
    }
  }

  const { data, error, refetch } = useQuery({
    // A record that reaches the server changes the figures.
    queryKey: [SERVER, 'statistics', circleId, days, to, waiting.length],
    queryFn: read,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => state.data?.stale === true && RETRY_MS,
  });
  const missing = waiting.filter(
    ({ change: { date } }) => data && date >= data.figures.from && date <= data.figures.to,
  );
  return { reading: error ? undefined : data, error, retry: () => void refetch(), unsynced: countSaves(missing) };
}
