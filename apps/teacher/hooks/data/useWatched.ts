import { useSyncExternalStore } from 'react';
import type { Watched } from '@/services/watched';

export const useWatched = <Value>({ subscribe, get }: Watched<Value>): Value =>
  useSyncExternalStore(subscribe, get, get);
