import {
  dayIn,
  isAway,
  addDays,
  LIMITS,
  isRecordChange,
  isSameValue,
  recordFor,
  stampTime,
  type Change,
  type RecordChange,
  type Stamped,
  type StudentDay,
} from '@tasmee/rules';
import { changesOfDay } from '../records/as-changes';
import type { Store } from '../store';
import type { Reading } from '../store/database';
import type { PulledStudent } from '../store/replica';
import {
  KEPT_FOR_RESTORE_DAYS,
  nameStudent,
  parked,
  saveOfRecord,
  slotOf,
  subjectOf,
  type Delivery,
  type Unsent,
} from '../store/unsent';
import type { Clock } from './clock';

// A teacher is told when a record of theirs that the server had taken is replaced or uncounted from another phone.

const SUBSTANCE = {
  mark: ['status'],
  recitation: ['achievedPages', 'mistakes', 'hesitations', 'from', 'to', 'repeat', 'unprepared'],
  review: ['pages', 'mistakes', 'hesitations', 'from', 'to', 'repeat', 'unprepared'],
};

/** Whether `other` says all that a record did, so that nothing is lost where it stands instead. */
export function agreesWith(mine: Change, other: object): boolean {
  if (!isRecordChange(mine)) return false;
  const [own, theirs] = [mine, other] as Record<string, unknown>[] as [
    Record<string, unknown>,
    Record<string, unknown>,
  ];
  if (own.deleted || theirs.deleted) return !!own.deleted && !!theirs.deleted;
  const extras = [...(own.note ? ['note'] : []), ...(mine.type !== 'mark' && mine.marks?.length ? ['marks'] : [])];
  return [...SUBSTANCE[mine.type], ...extras].every((key) => isSameValue(own[key], theirs[key]));
}

async function fateOf(reading: Reading, store: Store, mine: RecordChange, day: StudentDay): Promise<Delivery | null> {
  const stored = recordFor(day, mine);
  if (!stored || mine.deleted) return null;
  /** The same teacher's other phone is someone else to this one, but only for what this one sent. */
  async function isFromElsewhere({ teacherId, editedAt }: Stamped) {
    if (teacherId !== store.teacherId) return true;
    const sentHere = await store.receipts.stampsOn(reading, mine.studentId, mine.date);
    return sentHere.includes(mine.editedAt) && !sentHere.includes(editedAt);
  }
  const by = ({ teacherId, editedAt }: Stamped) => ({ teacherId, editedAt });

  if (stampTime(stored.editedAt) > stampTime(mine.editedAt)) {
    if (!agreesWith(mine, { deleted: stored === day.clearedMark, ...stored }) && (await isFromElsewhere(stored))) {
      return { state: 'superseded', winner: by(stored) };
    }
  }
  const isUncounted = mine.type !== 'mark' && isAway(day) && (await isFromElsewhere(day.mark!));
  return isUncounted ? { state: 'uncounted', winner: by(day.mark!) } : null;
}

/** Entries that hold no other version than the replica's. */
const GIVES_WAY: Delivery['state'][] = ['uncounted', 'parked'];

/** For the teacher's records in the replica that `pulled` is about to change. */
export async function noticesOfPull(reading: Reading, store: Store, pulled: readonly PulledStudent[]) {
  const held = await store.replica.students(
    reading,
    pulled.map(({ profile }) => profile.id),
  );
  const notices: Unsent[] = [];
  for (const { profile, days } of pulled) {
    for (const day of held.has(profile.id) ? days : []) {
      const before = dayIn(held.get(profile.id)!.days, day.date);
      for (const { teacherId, ...change } of changesOfDay(profile.id, before)) {
        const key = slotOf(change);
        const inOutbox = store.outbox.find(key);
        if (teacherId !== store.teacherId || (inOutbox && !GIVES_WAY.includes(inOutbox.delivery.state))) continue;
        const delivery = await fateOf(reading, store, change, day);
        if (!delivery || (delivery.state === 'uncounted' && isAway(before))) continue;
        const { circleId } = profile;
        const about = { key, save: saveOfRecord(change, circleId), circleId, student: nameStudent(profile) };
        notices.push({ ...about, change, delivery, madeAt: 0, replaces: [] });
      }
    }
  }
  return notices;
}

/** What stays of the delivered entries once a pull is through. The replica now shows what became of each. */
export async function remainsOf(reading: Reading, store: Store, delivered: readonly Unsent[], clock: Clock) {
  const held = await store.replica.students(reading, [
    ...new Set(delivered.flatMap(({ student }) => student?.id ?? [])),
  ]);
  // An older day may be summed into its baseline while a restore could still need it.
  const heldSince = addDays(clock.today(), KEPT_FOR_RESTORE_DAYS - LIMITS.recordDays);
  const remains: Unsent[] = [];
  for (const entry of delivered) {
    const { change } = entry;
    const state = held.get(subjectOf(change));
    const isChecked = state && isRecordChange(change) && !entry.resent;
    const delivery = isChecked && (await fateOf(reading, store, change, dayIn(state.days, change.date)));
    const isInReplica = (state || subjectOf(change) in store.circleStates.get()) && change.date >= heldSince;
    if (delivery) remains.push({ ...entry, delivery });
    else if (!isInReplica) remains.push(parked(entry, clock.now()));
  }
  return remains;
}
