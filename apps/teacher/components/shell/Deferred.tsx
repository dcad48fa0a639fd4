import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Unreachable } from '@/services/failures';
import { FailureNotice, Waiting } from '../kit';

const loadGestural = () => import('./gestural');

/** Loads the heavy parts when a screen first shows one. */
export function Deferred({ children }: { children: (parts: Awaited<ReturnType<typeof loadGestural>>) => ReactNode }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['gestural'],
    queryFn: loadGestural,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  if (data) return children(data);
  return error ? <FailureNotice error={new Unreachable()} onRetry={() => void refetch()} /> : <Waiting />;
}
