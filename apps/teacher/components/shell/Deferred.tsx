import type { ReactNode } from 'react';
import { useChunk } from './useChunk';

const load = () => import('./animatedParts');

/** Loads the heavy parts when a screen first shows one. */
export function Deferred({ children }: { children: (parts: Awaited<ReturnType<typeof load>>) => ReactNode }) {
  const { loaded, standIn } = useChunk('animatedParts', load);
  return loaded ? children(loaded) : standIn;
}
