import { useInfiniteQuery } from '@tanstack/react-query';
import {
  anyHearingOn,
  BEFORE_ALL_DAYS,
  savedTime,
  stampTime,
  upgradeDay,
  type Adjustment,
  type Day,
  type FirstDay,
  type StudentDay,
} from '@tasmee/rules';
import { api } from '@/services/api';
import type { StudentFile } from '@/services/records/students';
import { withoutListedReviews } from '@/services/sync/pull';
import { SERVER } from './useServer';

const PAGE_DAYS = 60;

export type HistoryLine = { key: string; date: Day } & ({ adjustment: Adjustment } | { day: StudentDay });

/** An older server sends its days in the first format. */
const asStored = (day: StudentDay | FirstDay) => ('reviews' in day ? withoutListedReviews(day) : upgradeDay(day));

function timeOf(line: HistoryLine): number {
  if ('adjustment' in line) return savedTime(line.adjustment);
  const heard = anyHearingOn(line.day);
  return heard ? stampTime(heard.enteredAt) : 0;
}

const newestFirst = (a: HistoryLine, b: HistoryLine) =>
  Number(a.date < b.date) - Number(a.date > b.date) || timeOf(b) - timeOf(a);

/** A student's adjustments and days with a lesson or review, newest first. What is older than the phone holds is fetched on demand. */
export function useHistory({ id, history }: StudentFile) {
  const held = history.baseline.before;
  const older = useInfiniteQuery({
    queryKey: [SERVER, 'days', id, held],
    queryFn: ({ pageParam }) => api.listDays(id, { before: pageParam, limit: PAGE_DAYS }),
    initialPageParam: held,
    getNextPageParam: (page) => (page.length === PAGE_DAYS ? page.at(-1)?.date : undefined),
    enabled: false,
  });
  const fetched = older.data?.pages.flat().map(asStored) ?? [];
  const hasOlder = older.data ? older.hasNextPage : held !== BEFORE_ALL_DAYS;
  const shownFrom = hasOlder ? (fetched.at(-1)?.date ?? held) : BEFORE_ALL_DAYS;

  const recitations = [...history.days.filter(({ date }) => date >= held), ...fetched]
    .filter(anyHearingOn)
    .map((day): HistoryLine => ({ key: day.date, date: day.date, day }));
  const adjustments = history.adjustments
    .filter(({ date }) => date >= shownFrom)
    .map((adjustment): HistoryLine => ({ key: adjustment.id, date: adjustment.date, adjustment }));

  return {
    lines: [...adjustments.reverse(), ...recitations].sort(newestFirst),
    hasOlder,
    loadOlder: () => void older.fetchNextPage(),
    loading: older.isFetching,
    error: older.error,
  };
}
