import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Circle } from '@tasmee/contract';
import type { Day } from '@tasmee/rules';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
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
