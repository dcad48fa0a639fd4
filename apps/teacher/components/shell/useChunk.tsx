import { useQuery } from '@tanstack/react-query';
import { Unreachable } from '@/services/failures';
import { FailureNotice, Waiting } from '../kit';

/** Code that the start does without, and what stands in for it until it has come. */
export function useChunk<Chunk>(name: string, load: () => Promise<Chunk>) {
  const { data, error, refetch } = useQuery({
    queryKey: ['chunk', name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  const standIn = error ? <FailureNotice error={new Unreachable()} onRetry={() => void refetch()} /> : <Waiting />;
  return { loaded: data, standIn };
}
