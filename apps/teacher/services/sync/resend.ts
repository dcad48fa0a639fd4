import { dayIn, isAway, isRecordChange, LIMITS, stampDay } from '@tasmee/rules';
import { withUnsent } from '../records/judging';
import type { Store } from '../store';
import type { Transaction } from '../store/database';
import { isRefusedAs, pendingAgain, subjectOf, type Unsent } from '../store/unsent';
import type { Clock } from './clock';

/** The entry as of when it was really made, but still later than each replaced version that the server may hold. */
export function restamped(entry: Unsent, clock: Clock, now: number, time = clock.correct(entry.madeAt)): Unsent {
  const acceptable = entry.replaces.filter((replaced) => replaced <= now + LIMITS.clockAheadMs);
  const editedAt = clock.stamp(Math.max(Math.min(time, now), ...acceptable.map((replaced) => replaced + 1)));
  const { change } = entry;
  // A teacher picks the day of a record or a cancellation. Any other change is dated by the clock.
  const isPicked = isRecordChange(change) || change.type === 'cancellation';
  return { ...entry, change: { ...change, editedAt, date: isPicked ? change.date : stampDay(editedAt) } };
}

export const awaitsAttendance = (entry: Unsent) =>
  isRefusedAs(entry, 'not_attending') || entry.delivery.state === 'uncounted';

/**
 * Once a day is attended, what was refused for the absence goes again, with the promotion that it earned, and what was
 * uncounted needs no notice. `saved` is what the same transaction has just queued.
 */
export async function reviseWaiting(tx: Transaction, store: Store, saved: readonly Unsent[] = []): Promise<void> {
  const { replica, outbox } = store;
  const isCurrent = ({ key }: Unsent) => !saved.some((entry) => entry.key === key);
  const waiting = outbox.entries.get().filter(awaitsAttendance).filter(isCurrent);
  const stored = await replica.students(tx, [...new Set(waiting.map(({ change }) => subjectOf(change)))]);

  const attended = waiting.filter(({ change }) => {
    const id = subjectOf(change);
    const entries = [...outbox.of(id).filter(isCurrent), ...saved.filter((entry) => subjectOf(entry.change) === id)];
    const state = stored.has(id) && withUnsent(store, stored.get(id)!, entries);
    const day = state && dayIn(state.days, change.date);
    return day && (day.mark ?? day.clearedMark) && !isAway(day);
  });
  const freed = attended.filter((entry) => isRefusedAs(entry, 'not_attending'));
  const promotions = freed
    .flatMap(({ change }) => outbox.of(subjectOf(change)))
    .filter((entry) => isRefusedAs(entry, 'level_unfinished'));
  const counted = attended.filter((entry) => !freed.includes(entry));
  await outbox.change(tx, [...freed, ...promotions].map(pendingAgain), counted);
}
