import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Circle } from '@tasmee/contract';
import type { CircleState, Day, Judging } from '@tasmee/rules';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { circleStateOf, judgingOf } from '@/services/records/judging';
import { readCircle, readDayCounts, readStudent, type StudentFile } from '@/services/records/students';
import { keepCircle } from '@/services/sync/pull';
import { LOCAL, queryClient } from './queryClient';

/** A covered screen keeps its reads fresh, but is not redrawn until it shows again. */
function useLocal<Data>(options: UseQueryOptions<Data>): Data | undefined {
  return useQuery({
    ...options,
    // The store says when to read again, and itself keeps unchanged students identical.
    staleTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
    notifyOnChangeProps: useIsFocused() ? ['data'] : [],
  }).data;
}

/** Undefined once it is out of reach. */
export function useCircle(circleId: string | undefined): Circle | undefined {
  return useDirectory().circles.find(({ id }) => id === circleId);
}

/** A circle's active students by name, or undefined while they are being read. */
export function useCircleStudents(circleId: string): StudentFile[] | undefined {
  const { store, syncer } = useAccount();
  useEffect(() => {
    void keepCircle(store, circleId).then((added) => (added ? syncer.sync() : null));
  }, [store, syncer, circleId]);
  return useLocal({ queryKey: [LOCAL, 'circle', circleId], queryFn: () => readCircle(store, circleId) });
}

/** Those archived in the last 60 days from the circles that this phone keeps. An `edit` restores one, offline too. */
export function useRecentlyArchived(): StudentFile[] | undefined {
  const { store } = useAccount();
  const read = () => (store.directory.get()?.circles ?? []).map(({ id }) => readCircle(store, id, 'archived'));
  return useLocal({ queryKey: [LOCAL, 'archived'], queryFn: async () => (await Promise.all(read())).flat() });
}

/** The circle's cancelled lessons and review week, unsent ones included. */
export function useCircleState(circleId: string): CircleState {
  const { store } = useAccount();
  const subscribe = useMemo(
    () => (listener: () => void) => {
      const stops = [store.circleStates.subscribe(listener), store.outbox.entries.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => circleStateOf(store, circleId));
}

/** What a save would be judged against, for previews. */
export function useJudging(): Judging {
  const { store } = useAccount();
  const directory = useDirectory();
  return useMemo(() => judgingOf(store, directory, Infinity), [store, directory]);
}

function studentInReadCircles(id: string): StudentFile | undefined {
  const circles = queryClient.getQueryCache().findAll({ queryKey: [LOCAL, 'circle'] });
  return circles
    .flatMap(({ state }) => (state.isInvalidated ? [] : ((state.data as StudentFile[] | undefined) ?? [])))
    .find((student) => student.id === id);
}

/** Undefined while being read; null if archived or out of reach. */
export function useStudent(id: string): StudentFile | null | undefined {
  const { store } = useAccount();
  return useLocal<StudentFile | null>({
    queryKey: [LOCAL, 'student', id],
    queryFn: () => readStudent(store, id),
    initialData: () => studentInReadCircles(id),
    // Kept unwatched, it would open the next form on figures from before the last save.
    gcTime: 0,
  });
}

/** By circle id. A circle is missing where it has no students, or this phone does not hold them. */
export function useDayCounts(date: Day) {
  const { store } = useAccount();
  return useLocal({ queryKey: [LOCAL, 'counts', date], queryFn: () => readDayCounts(store, date) });
}
