import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '@/contexts/SessionContext';
import { loadQuranFont, readQuranAsset } from '@/services/quran/assets';
import { QuranText } from '@/services/quran/text';

export const QURAN_FONT = 'AmiriQuran';

const quran = queryOptions({
  queryKey: ['quran'],
  async queryFn() {
    const [asset] = await Promise.all([readQuranAsset(), loadQuranFont(QURAN_FONT)]);
    return new QuranText(asset);
  },
  staleTime: Infinity,
  gcTime: Infinity,
});

/** The text, once it and its font are both there. */
export const useQuran = () => useQuery(quran);

const AHEAD_MS = 600;

/** For a screen from which the page opens: loads it once that screen has settled. */
export function usePageAhead(): void {
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void client.prefetchQuery(quran), AHEAD_MS);
    return () => clearTimeout(timer);
  }, [client]);
}

const LARGER_KEY = 'largerPage';
const LARGER_SIZE = 28;

/** The size of the larger text, or null for the printed lines. Until the teacher chooses, the phone's text size does. */
export function useLargerText(onFailure: (error: unknown) => void): [size: number | null, toggle: () => void] {
  const { values } = useAccount().store;
  const { fontScale } = useWindowDimensions();
  const [larger, setLarger] = useState(() => values.get<boolean>(LARGER_KEY) ?? fontScale >= 1.3);

  function toggle() {
    setLarger(!larger);
    values.setAtOnce(LARGER_KEY, !larger).catch(onFailure);
  }

  return [larger ? Math.round(LARGER_SIZE * Math.min(1.4, Math.max(1, fontScale))) : null, toggle];
}
