import { dayIn, isRecordChange, recordFor, stampDay, stampTime, type Change, type StudentState } from '@tasmee/rules';
import type { Account } from '../session/account';
import type { Store } from '../store';
import { isRefusedAs, pendingAgain, subjectOf, type Unsent } from '../store/unsent';
import { restamped } from '../sync/resend';
import { saveChangesIn, type NewChange } from './save';
import { readFiles } from './students';

/** Sends refused changes again. One refused for a day that had not come is dated now, in case that day is here. */
export function retryUnsent({ store, clock }: Account, entries: readonly Unsent[]): Promise<void> {
  const again = (entry: Unsent) =>
    isRefusedAs(entry, 'future_day') ? restamped(entry, clock, clock.now(), clock.now()) : entry;
  return store.database.write((tx) => {
    const held = entries.filter((entry) => store.outbox.holds(entry));
    return store.outbox.change(tx, held.map(again).map(pendingAgain));
  });
}

/** `entries`, and all that was saved of a student whose only enrolment is among them. */
export function withDependants(store: Store, entries: readonly Unsent[]): Promise<Unsent[]> {
  const enrolled = entries.flatMap(({ change }) => (change.type === 'enrol' ? change.studentId : []));
  return store.database.read(async (reading) => {
    const stored = await store.replica.students(reading, enrolled);
    return [...new Set([...entries, ...enrolled.flatMap((id) => (stored.has(id) ? [] : store.outbox.of(id)))])];
  });
}

/** Gives up refused changes, or dismisses notices. */
export function discardUnsent({ store: { database, outbox } }: Account, entries: readonly Unsent[]): Promise<void> {
  const held = () => entries.filter((entry) => outbox.holds(entry));
  return database.write((tx) => outbox.change(tx, [], held()));
}

/** A hearing can change only on the day it was entered, so later on it goes back as of just after the version that won. */
function madeAgain({ editedAt, ...change }: Change, state: StudentState | undefined, today: string): NewChange {
  const wanted = change as NewChange & Change;
  const winner = state && isRecordChange(wanted) && recordFor(dayIn(state.days, wanted.date), wanted);
  if (!winner || !('enteredOn' in winner) || winner.deleted || stampDay(winner.editedAt) === today) return wanted;
  const offset = winner.editedAt.replace(/^.*?(Z|[+-]\d\d:\d\d)$/, '$1');
  const wallClock = stampTime(winner.editedAt.slice(0, -offset.length) + 'Z');
  return { ...wanted, editedAt: new Date(wallClock + 1).toISOString().slice(0, -1) + offset };
}

/** Saves the teacher's own versions again, over those that replaced them. */
export function putBack(account: Account, entries: readonly Unsent[]): Promise<void> {
  const { store, clock } = account;
  return store.database.write(async (tx) => {
    const held = entries.filter((entry) => store.outbox.holds(entry));
    const files = await readFiles(tx, store, [...new Set(held.flatMap(({ student }) => student?.id ?? []))]);
    const stateOf = (change: Change) => files.find(({ id }) => id === subjectOf(change))?.state;
    await store.outbox.change(tx, [], held);
    const changes = held.map(({ change }) => madeAgain(change, stateOf(change), clock.today()));
    await saveChangesIn(tx, account, changes);
  });
}
