import type { Session } from '@tasmee/db';
import { addDays, baselineBefore, dayFromNumber, dayNumber, LIMITS, type Baseline, type Day } from '@tasmee/rules';
import { baselineFor, openingOf, readHistories, type Origin } from './histories';

// A student keeps two baselines. The recent one spares reads and writes all but a fortnight of history. The settled one
// goes to phones, and leaves out every day that can still be recorded. Its date never moves back, as phones hold no more.

const STEP_DAYS = 14;

/** Two days' grace, so that yesterday's record, in any time zone, leaves the recent baseline alone. */
const recentDateFor = (day: Day) => dayFromNumber(Math.floor((dayNumber(day) - 2) / STEP_DAYS) * STEP_DAYS);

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
  const stale = written.flatMap(({ student, date, version }) => {
    const wanted = recentDateFor(date < today ? date : today);
    const current = baselineFor(student).before;
    if (wanted <= current && current <= date) return [];
    const settled = laterOf(settledBaseline(student).before, addDays(wanted, -LIMITS.recordDays));
    const baseline = baselineFor(student, date < settled ? date : settled);
    return [{ id: student.id, version, baseline, settled, recent: laterOf(wanted, settled) }];
  });
  if (stale.length === 0) return;

  const histories = await readHistories(tx, facilityId, stale);
  const baselines = stale.map(({ settled, recent }, index) => {
    const history = histories[index]!;
    const hasOlder = [history.days[0], history.adjustments[0]].some((first) => first && first.date < settled);
    return JSON.stringify([
      hasOlder ? baselineBefore(history, settled) : history.baseline,
      baselineBefore(history, recent),
    ]);
  });
  await tx.query(
    `update students s set baselines = n.baselines::jsonb, version = n.version
    from unnest($1::uuid[], $2::text[], $3::int8[]) as n (id, baselines, version) where s.id = n.id`,
    [stale.map(({ id }) => id), baselines, stale.map(({ version }) => version)],
  );
}
