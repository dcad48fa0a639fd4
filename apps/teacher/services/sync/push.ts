import type { AttendanceRecord, RecitationRecord, SyncReply } from '@tasmee/contract';
import { isAttending, mergeDays, stampTime, type StudentDay } from '@tasmee/rules';
import { api } from '../api';
import { Unreachable } from '../failures';
import type { Outbox } from '../store/outbox';
import { dayIn, isPending, withRecord, type KindedRecord, type Unsent } from '../store/unsent';
import type { SyncParts } from './parts';
import { restamped } from './resend';

/** Well under the server's limit, so that a batch beats the timeout on a poor connection. */
const BATCH_SIZE = 200;

type Result = SyncReply['attendance'][number] | SyncReply['recitations'][number];

/** Marks go first, as the server judges them. An absence waits for the recitation that it would otherwise block. */
function nextBatch(outbox: Outbox): Unsent[] {
  const pending = outbox.entries.get().filter(isPending);
  const waits = (entry: Unsent) => {
    const recitation = outbox.find('recitation', entry.student.id, entry.date);
    return entry.kind === 'mark' && !isAttending(entry.record.status) && recitation && isPending(recitation);
  };
  const marks = pending.filter((entry) => entry.kind === 'mark' && !waits(entry));
  return [...marks, ...pending.filter(({ kind }) => kind === 'recitation')].slice(0, BATCH_SIZE);
}

/** The stored record inside a reply, without what the API derives from it. */
function storedIn(reply: AttendanceRecord | RecitationRecord): KindedRecord {
  if ('status' in reply) {
    const { status, plannedPages, editedAt, teacherId } = reply;
    return { kind: 'mark', record: { status, plannedPages, editedAt, teacherId } };
  }
  const { id, studentId, date, circleId, syncState, counted, qualityGrade, quantityPct, praiseSent, ...rest } = reply;
  const { rangeDerived, reviews, ...record } = rest;
  const range = rangeDerived ? { from: null, to: null } : {};
  return {
    kind: 'recitation',
    record: { ...record, ...range, reviews: reviews.map(({ qualityGrade, ...each }) => each) },
  };
}

/** What stays in the outbox after the server's answer. */
function afterResult(entry: Unsent, result: Result, { clock }: SyncParts, serverTime: number): Unsent | null {
  if (result.outcome === 'refused') {
    const corrected = result.code === 'clock_ahead' && restamped(entry, clock, serverTime);
    if (corrected && stampTime(corrected.record.editedAt) < stampTime(entry.record.editedAt)) return corrected;
    return { ...entry, delivery: { state: 'refused', code: result.code, message: result.message } };
  }
  if (result.outcome === 'applied' || entry.resent) return null;
  const { teacherId, editedAt } = result.record;
  return { ...entry, delivery: { state: 'superseded', winner: { teacherId, editedAt } } };
}

function settle(parts: SyncParts, batch: Unsent[], results: Result[], serverTime: number): Promise<void> {
  const { database, replica, outbox } = parts.store;
  return database.write(async (tx) => {
    const students = await replica.students(tx, [...new Set(batch.map(({ student }) => student.id))]);
    const days = new Map<string, StudentDay[]>();
    const kept: Unsent[] = [];
    const dropped: Unsent[] = [];
    batch.forEach((entry, index) => {
      const result = results[index]!;
      const student = students.get(entry.student.id);
      if (student && result.outcome !== 'refused') {
        const changed = days.get(entry.student.id) ?? [];
        const day = dayIn([...changed, ...student.days], entry.date);
        const held = day[entry.kind];
        // A restored server can answer with less than this phone holds, and then this may be the only copy.
        if (!held || stampTime(held.editedAt) < stampTime(result.record.editedAt)) {
          days.set(entry.student.id, mergeDays(changed, [withRecord(day, storedIn(result.record))]));
        }
      }
      // The reply is about the version that was sent, and not about one saved while it travelled.
      if (!outbox.holds(entry)) return;
      const next = afterResult(entry, result, parts, serverTime);
      if (next) kept.push(next);
      else dropped.push(entry);
    });
    await replica.putDays(tx, days);
    await outbox.change(tx, kept, dropped);
  });
}

/** Sends until nothing is pending. */
export async function push(parts: SyncParts): Promise<void> {
  const { store, clock, send } = parts;
  for (let batch = nextBatch(store.outbox); batch.length > 0; batch = nextBatch(store.outbox)) {
    const bodies = (kind: Unsent['kind']) =>
      batch
        .filter((entry) => entry.kind === kind)
        .map(({ record, student, date }) => ({ ...record, studentId: student.id, date }));
    const body = { attendance: bodies('mark'), recitations: bodies('recitation') };
    const reply: Partial<SyncReply> & { serverTime: string } = await clock.setBy(() => api.pushRecords(body, send));
    const results = [...(reply.attendance ?? []), ...(reply.recitations ?? [])];
    if (results.length !== batch.length) throw new Unreachable();
    await settle(parts, batch, results, Date.parse(reply.serverTime));
  }
}
