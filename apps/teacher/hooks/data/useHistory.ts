import { useInfiniteQuery } from '@tanstack/react-query';
import type { AdjustmentEntry } from '@tasmee/contract';
import {
  BEFORE_ALL_DAYS,
  heardOn,
  rangesByDay,
  type Passage,
  type Day,
  type Recitation,
  type StudentDay,
} from '@tasmee/rules';
import { api } from '@/services/api';
import type { StudentFile } from '@/services/records/students';
import { SERVER } from './useServer';

const PAGE_DAYS = 60;

export type HistoryLine = { key: string; date: Day } & (
  { adjustment: AdjustmentEntry } | { day: StudentDay; recitation: Recitation; range?: Passage }
);

/** A student's recitations and adjustments, newest first. What is older than the phone holds is fetched on demand. */
export function useHistory({ id, history }: StudentFile) {
  const held = history.baseline.before;
  const older = useInfiniteQuery({
    queryKey: [SERVER, 'days', id, held],
    queryFn: ({ pageParam }) => api.listDays(id, { before: pageParam, limit: PAGE_DAYS }),
    initialPageParam: held,
    getNextPageParam: (page) => (page.length === PAGE_DAYS ? page.at(-1)?.date : undefined),
    enabled: false,
  });
  const fetched: StudentDay[] = older.data?.pages.flat() ?? [];
  const hasOlder = older.data ? older.hasNextPage : held !== BEFORE_ALL_DAYS;
  const shownFrom = hasOlder ? (fetched.at(-1)?.date ?? held) : BEFORE_ALL_DAYS;

  const ranges = rangesByDay(history);
  const recitations = [...history.days.filter(({ date }) => date >= held), ...fetched].flatMap((day): HistoryLine[] => {
    const recitation = heardOn(day);
    return recitation ? [{ key: day.date, date: day.date, day, recitation, range: ranges.get(day.date) }] : [];
  });
  const adjustments = history.adjustments
    .filter(({ date }) => date >= shownFrom)
    .map((adjustment): HistoryLine => ({ key: adjustment.id, date: adjustment.date, adjustment }));

  return {
    lines: [...adjustments.reverse(), ...recitations].sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date)),
    hasOlder,
    loadOlder: () => void older.fetchNextPage(),
    loading: older.isFetching,
    error: older.error,
  };
}
