import {
  addDays,
  dayIn,
  isCircleChange,
  isRecordChange,
  judgeChange,
  judgeCircleChange,
  managesStudents,
  recordFor,
  stampTime,
  type Change,
  type ReinstateChange,
  type StudentState,
} from '@tasmee/rules';
import { changesOfCircle, changesOfDay } from '../records/as-changes';
import { judgingOf } from '../records/judging';
import type { Store } from '../store';
import type { Reading, Transaction } from '../store/database';
import {
  isDelivered,
  isParked,
  isRefused,
  KEPT_FOR_RESTORE_DAYS,
  nameStudent,
  pendingAgain,
  slotOf,
  subjectOf,
  type Unsent,
} from '../store/unsent';
import type { Clock } from './clock';

/** After a restore the server may lack anything that this phone holds, so all of it is queued. */
export async function queueAfterRestore(tx: Transaction, store: Store, clock: Clock): Promise<void> {
  const { replica, outbox, circleStates } = store;
  const [date, editedAt] = [clock.today(), clock.stamp(clock.now())];
  const managed = new Set<string>();
  for (const { id, access } of store.directory.get()?.circles ?? []) {
    if (managesStudents(access)) for (const each of [id, ...(await replica.idsIn(tx, id))]) managed.add(each);
  }
  const sentLately = await store.receipts.stampsSince(tx, addDays(date, -KEPT_FOR_RESTORE_DAYS));
  // A student who has left the teacher's circles may hold the only copy of what the teacher did to them.
  const holdsOwnWork = ({ profile, adjustments }: ReinstateChange) =>
    [...Object.values(profile.stamps), ...adjustments.map(({ savedAt }) => savedAt)].some(
      (stamp) => stamp && sentLately.has(stamp),
    );
  const isOwn = (change: Change) =>
    isRecordChange(change)
      ? change.teacherId === store.teacherId
      : managed.has(subjectOf(change)) || (change.type === 'reinstate' && holdsOwnWork(change));
  const resent = (change: Change, circleId: string, student: Unsent['student']): Unsent => ({
    // It has a key of its own, as the outbox may hold a later version of the same record.
    key: `resent ${slotOf(change)} ${change.editedAt}`,
    save: `resent ${subjectOf(change)}`,
    ...{ change, circleId, student, madeAt: clock.device.now(), replaces: [] },
    delivery: { state: 'pending' },
    resent: true,
    isCopy: !isOwn(change),
  });

  const students = (await replica.everyone(tx)).flatMap(({ profile, adjustments, days }) => {
    const { id: studentId, circleId } = profile;
    const changes: Change[] = [
      { type: 'reinstate', studentId, date, editedAt, profile, adjustments: [...adjustments] },
      ...days.flatMap((day) => changesOfDay(studentId, day)),
    ];
    return changes.map((change) => resent(change, circleId, nameStudent(profile)));
  });
  const circles = Object.entries(circleStates.get()).flatMap(([id, state]) =>
    changesOfCircle(id, state, date).map((change) => resent(change, id, null)),
  );
  // Whatever the server said of the rest, it said without knowing all this. They follow it, as they were built on it.
  const own = outbox.entries.get();
  const again = own.map((entry) =>
    isDelivered(entry) || isRefused(entry) || isParked(entry) ? pendingAgain(entry) : entry,
  );
  await outbox.change(tx, [...students, ...circles, ...again], own);
}

function isHeldAlready(store: Store, change: Change, state: StudentState | undefined): boolean {
  const judging = judgingOf(store, store.directory.get()!, Infinity, state?.profile.levelId);
  if (isCircleChange(change)) {
    const circle = store.circleStates.get()[change.circleId];
    const verdict = circle && judgeCircleChange(circle, change, judging);
    return !!verdict && verdict.outcome !== 'refused' && verdict.state === circle;
  }
  if (!state) return false;
  if (isRecordChange(change)) {
    const stored = recordFor(dayIn(state.days, change.date), change);
    return !!stored && stampTime(stored.editedAt) >= stampTime(change.editedAt);
  }
  const verdict = judgeChange(state, change, judging);
  return verdict.outcome !== 'refused' && verdict.state === state;
}

/** Those of that queue which the server turns out to have, by the replica as a finished pull left it. */
export async function survivorsIn(reading: Reading, store: Store): Promise<Unsent[]> {
  const queued = store.outbox.entries.get().filter(({ resent }) => resent);
  const held = await store.replica.students(reading, [...new Set(queued.flatMap(({ student }) => student?.id ?? []))]);
  return queued.filter(({ change }) => isHeldAlready(store, change, held.get(subjectOf(change))));
}
