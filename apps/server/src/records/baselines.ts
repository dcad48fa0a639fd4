import type { Session } from '@tasmee/db';
import {
  baselineBefore,
  BEFORE_ALL_DAYS,
  dayFromNumber,
  dayNumber,
  daysBetween,
  LIMITS,
  type Day,
  type History,
} from '@tasmee/rules';
import { readStates } from './histories';

// A student keeps two baselines. The recent one spares reads and writes all but a week or two of history. The settled one
// goes to phones, and leaves out every day that can still be recorded. Its date never moves back, as phones hold no more.

const roundDown = (day: Day, daysBack: number, step: number) =>
  dayFromNumber(Math.floor((dayNumber(day) - daysBack) / step) * step);

/** Two days' grace, so that yesterday's record, in any time zone, leaves the recent baseline alone. */
const recentDateFor = (day: Day) => roundDown(day, 2, 7);
export const settledDateFor = (day: Day): Day => roundDown(day, 2 + LIMITS.recordDays, 14);

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

/** What a write knows of a student's baselines without reading them. */
export interface BaselineDates {
  settledBefore: Day;
  recentBefore: Day;
  hasRecent: boolean;
}

/** Selects `BaselineDates` from `students` aliased `s`. */
export const BASELINE_DATES = `coalesce(s.settled_before, '${BEFORE_ALL_DAYS}') as "settledBefore",
  coalesce(s.recent_before, '${BEFORE_ALL_DAYS}') as "recentBefore", s.recent is not null as "hasRecent"`;

export const NO_BASELINES: BaselineDates = {
  settledBefore: BEFORE_ALL_DAYS,
  recentBefore: BEFORE_ALL_DAYS,
  hasRecent: false,
};

/** The first and last date among the days and adjustments that were written for a student. */
export interface Written {
  id: string;
  kept: BaselineDates;
  first: Day;
  last: Day;
  /** The write replayed the history, as its sender's next one probably will. */
  replayed: boolean;
}

const holdsAnything = ({ baseline, days, adjustments }: History, before: Day) =>
  days.length > 0 || adjustments.some(({ date }) => date >= baseline.before && date < before);

/** Each baseline moves on from the nearest one that still holds, so the two months between them are not read. */
async function rebuild(tx: Session, facilityId: string, stale: (Written & { day: Day })[], version: number) {
  const spans = stale.flatMap(({ id, first, day, kept: { settledBefore, recentBefore } }) => {
    const settled = laterOf(settledBefore, settledDateFor(day));
    const recent = [settled, recentBefore, recentDateFor(day)].reduce(laterOf);
    return [settled, recent].map((before) => ({ id, before, since: earlierOf(first, before) }));
  });
  const histories = await readStates(tx, facilityId, spans);
  const rows = stale.map(({ id, first, kept: { settledBefore } }, index) => {
    const [settled, recent] = [2 * index, 2 * index + 1].map((at) => baselineBefore(histories[at]!, spans[at]!.before));
    const moves = first < settledBefore || holdsAnything(histories[2 * index]!, settled!.before);
    return { id, settled: moves ? settled : null, recent };
  });
  await tx.query(
    `update students s set recent = n.recent, recent_before = (n.recent ->> 'before')::date,
      settled = coalesce(n.settled, s.settled), settled_before = coalesce((n.settled ->> 'before')::date, s.settled_before),
      version = case when n.settled is null then s.version else $2 end
    from json_to_recordset($1::text::json) as n (id uuid, settled jsonb, recent jsonb) where s.id = n.id`,
    [JSON.stringify(rows), version],
  );
}

/** Call after writing days or adjustments, under the circle's lock. Most writes find nothing to do. */
export async function keepBaselines(
  tx: Session,
  facilityId: string,
  written: readonly Written[],
  { today, version }: { today: Day; version: number },
): Promise<void> {
  const stale: (Written & { day: Day })[] = [];
  const dropped: string[] = [];
  for (const student of written) {
    const { hasRecent, recentBefore, settledBefore } = student.kept;
    const day = earlierOf(student.last, today);
    const due = recentDateFor(day);
    const holds = hasRecent && student.first >= recentBefore;
    // An earlier day only drops the recent baseline. The next current one brings it back.
    // Writes that replay nothing gain nothing by it, so they move both baselines together, every other week.
    const isDue = holds ? daysBetween(recentBefore, due) > (student.replayed ? 0 : 7) : due >= recentBefore;
    if (isDue || student.first < settledBefore) stale.push({ ...student, day });
    else if (hasRecent && !holds) dropped.push(student.id);
  }
  if (dropped.length > 0) await tx.query('update students set recent = null where id = any($1::uuid[])', [dropped]);
  if (stale.length > 0) await rebuild(tx, facilityId, stale, version);
}
