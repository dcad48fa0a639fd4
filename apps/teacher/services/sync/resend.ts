import type { StudentChange } from '@tasmee/contract';
import { isAway, LIMITS, stampDay, stampTime } from '@tasmee/rules';
import type { Store } from '../store';
import type { Transaction } from '../store/database';
import {
  awaitsAttendance,
  dayIn,
  isUnsynced,
  studentOf,
  withPending,
  type KindedRecord,
  type Unsent,
} from '../store/unsent';
import type { Clock } from './clock';

export const pendingAgain = (entry: Unsent): Unsent => ({ ...entry, delivery: { state: 'pending' } });

/** The entry as of when it was really made, but still later than each replaced version that the server may hold. */
export function restamped(entry: Unsent, clock: Clock, now: number, time = clock.correct(entry.madeAt)): Unsent {
  const acceptable = entry.replaces.filter((replaced) => replaced <= now + LIMITS.clockAheadMs);
  const editedAt = clock.stamp(Math.max(Math.min(time, now), ...acceptable.map((replaced) => replaced + 1)));
  return entry.kind === 'mark'
    ? { ...entry, record: { ...entry.record, editedAt } }
    : { ...entry, record: { ...entry.record, editedAt, enteredOn: stampDay(editedAt) } };
}

/** Recitations that were refused for an absence go again once their day is attended. */
export function resendNowAttended({ database, replica, outbox }: Store): Promise<void> {
  const blocked = () => outbox.entries.get().filter(awaitsAttendance);
  if (blocked().length === 0) return Promise.resolve();
  return database.write(async (tx) => {
    const entries = blocked();
    const students = await replica.students(
      tx,
      entries.map(({ student }) => student.id),
    );
    const freed = entries.filter(({ student: { id }, date }) => {
      const day = dayIn(withPending(students.get(id)?.days ?? [], outbox.ofStudent(id)), date);
      return day.mark !== null && !isAway(day);
    });
    await outbox.change(tx, freed.map(pendingAgain));
  });
}

/** After a restore the server may lack anything that this phone holds, so all of it is queued. */
export async function queueAfterRestore(tx: Transaction, { replica, outbox }: Store, clock: Clock): Promise<void> {
  const entries = (await replica.everyone(tx)).flatMap(({ profile, days }) =>
    days.flatMap(({ date, mark, recitation }) => {
      const records: (KindedRecord | null)[] = [
        mark && { kind: 'mark', record: mark },
        recitation && { kind: 'recitation', record: recitation },
      ];
      return records.flatMap((held): Unsent[] => {
        const own = held && outbox.find(held.kind, profile.id, date);
        if (!held || (own && isUnsynced(own))) return [];
        const origin = { madeAt: clock.device.now(), replaces: [], resent: true };
        return [{ ...held, ...origin, date, student: studentOf(profile), delivery: { state: 'pending' } }];
      });
    }),
  );
  await outbox.change(tx, entries);
}

/** Drops from that queue what the restored server turns out to have. */
export function dropSurvivors(tx: Transaction, { outbox }: Store, changed: StudentChange[]): Promise<void> {
  const survivors = changed.flatMap(({ student, days }) =>
    outbox.ofStudent(student.id).filter(({ resent, kind, date, record }) => {
      const stored = resent && dayIn(days, date)[kind];
      return stored && stampTime(stored.editedAt) >= stampTime(record.editedAt);
    }),
  );
  return outbox.change(tx, [], survivors);
}
