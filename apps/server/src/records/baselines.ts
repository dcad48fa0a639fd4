import type { Session } from '@tasmee/db';
import { addDays, baselineBefore, dayFromNumber, dayNumber, LIMITS, type Baseline, type Day } from '@tasmee/rules';
import { baselineFor, openingOf, readHistories, type Origin } from './histories';

// A student keeps two baselines. The recent one spares reads and writes all but a week of history. The settled one
// goes to phones, and leaves out every day that can still be recorded. Its date never moves back, as phones hold no more.

const roundDown = (day: Day, step: number) => dayFromNumber(Math.floor(dayNumber(day) / step) * step);

/** Two days' grace, so that yesterday's record, in any time zone, leaves the recent baseline alone. */
const recentDateFor = (day: Day) => roundDown(addDays(day, -2), 7);
const settledDateFor = (day: Day) => roundDown(addDays(day, -2 - LIMITS.recordDays), 14);

const earlierOf = (a: Day, b: Day) => (a < b ? a : b);
const laterOf = (a: Day, b: Day) => (a > b ? a : b);

export const settledBaseline = (student: Origin): Baseline => student.baselines[0] ?? openingOf(student);

export interface Written {
  student: Origin;
  /** The earliest date that the write touched. */
  date: Day;
  version: number;
}

/** Call after writing days or adjustments, under the circle's lock. Most writes find nothing to do. */
export async function keepBaselines(
  tx: Session,
  facilityId: string,
  written: readonly Written[],
  today: Day,
): Promise<void> {
  const stale = written.filter(({ student, date }) => {
    const current = baselineFor(student).before;
    return current > date || current < recentDateFor(earlierOf(date, today));
  });
  if (stale.length === 0) return;

  // Each moves on from the nearest one that still holds, so the two months between them are not read.
  const spans = stale.flatMap(({ student, date }) => {
    const day = earlierOf(date, today);
    const settled = laterOf(settledBaseline(student).before, settledDateFor(day));
    return [settled, laterOf(settled, recentDateFor(day))].map((before) => ({
      id: student.id,
      baseline: baselineFor(student, earlierOf(date, before)),
      before,
    }));
  });
  const histories = await readHistories(tx, facilityId, spans);
  const moved = spans.map(({ before }, index) => baselineBefore(histories[index]!, before));
  const baselines = stale.map((_, index) => {
    const { baseline, days, adjustments } = histories[2 * index]!;
    const [settled, recent] = moved.slice(2 * index, 2 * index + 2);
    return JSON.stringify([days.length + adjustments.length > 0 ? settled : baseline, recent]);
  });
  await tx.query(
    `update students s set baselines = n.baselines::jsonb, version = n.version
    from unnest($1::uuid[], $2::text[], $3::int8[]) as n (id, baselines, version) where s.id = n.id`,
    [stale.map(({ student }) => student.id), baselines, stale.map(({ version }) => version)],
  );
}
