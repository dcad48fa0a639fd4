import { isCircleChange, isRecordChange, stampTime, type Change, type Stamped } from '@tasmee/rules';
import { api } from '../api';
import { Unreachable } from '../failures';
import { firstServerKeeps, withStoredReviews } from '../format-1/server';
import { parked, subjectOf, type Unsent } from '../store/unsent';
import { agreesWith } from './notices';
import type { SyncParts } from './parts';
import { hasSendable, nextBatch, noteProtocol, PROTOCOL, protocolOf, serverProtocol } from './queue';
import { restamped } from './resend';

type Result =
  | { outcome: 'applied' | 'superseded'; record?: Stamped | null }
  | { outcome: 'refused'; code: string; message: string };

const LISTS = { mark: 'attendance', recitation: 'recitations', review: 'reviews' } as const;
type List = (typeof LISTS)[keyof typeof LISTS] | 'changes';
type Reply = Partial<Record<List, Result[]>> & { serverTime: string; protocol?: number };

const listOf = (change: Change): List => (isRecordChange(change) ? LISTS[change.type] : 'changes');

/** Resolves to each change's result. A server of the first protocol gives none for what it does not know. */
async function send({ store, clock, send: sendAs }: SyncParts, changes: readonly Change[]) {
  const body: Record<List, object[]> = { attendance: [], recitations: [], reviews: [], changes: [] };
  const places = changes.map((change) => {
    const { type, ...record } = change;
    return body[listOf(change)].push(isRecordChange(change) ? record : change) - 1;
  });
  const reply: Reply = await clock.setBy(() => api.pushRecords(body, sendAs));
  if (reply.attendance?.length !== body.attendance.length) throw new Unreachable();
  await noteProtocol(store, reply);

  const results = changes.map((change, index) => {
    if (protocolOf(reply) < PROTOCOL && !firstServerKeeps(change)) return null;
    const result = reply[listOf(change)]?.[places[index]!];
    if (!result) throw new Unreachable();
    return result;
  });
  return { results, serverTime: Date.parse(reply.serverTime) };
}

/** What the entry becomes by the server's answer. */
function afterResult(entry: Unsent, result: Result, { clock }: SyncParts, serverTime: number): Unsent {
  if (result.outcome === 'refused') {
    if (entry.isCopy) return parked(entry, serverTime);
    const corrected = result.code === 'clock_ahead' && !entry.resent && restamped(entry, clock, serverTime);
    if (corrected && stampTime(corrected.change.editedAt) < stampTime(entry.change.editedAt)) return corrected;
    return { ...entry, delivery: { state: 'refused', code: result.code, message: result.message } };
  }
  const { outcome, record } = result;
  if (outcome === 'applied' || entry.resent || (record && agreesWith(entry.change, record))) {
    return { ...entry, delivery: { state: 'delivered' } };
  }
  const winner = record ? { teacherId: record.teacherId, editedAt: record.editedAt } : null;
  return { ...entry, delivery: { state: 'superseded', winner } };
}

function takeResults(parts: SyncParts, batch: Unsent[], results: (Result | null)[], serverTime: number) {
  const { database, outbox, receipts } = parts.store;
  const isApplied = (index: number) => results[index]?.outcome === 'applied';
  const notEnrolled = batch.flatMap(({ change }, index) =>
    change.type === 'enrol' && !isApplied(index) ? change.studentId : [],
  );
  return database.write(async (tx) => {
    const answered = batch.flatMap((entry, index) => {
      const result = results[index];
      // The reply is about the version that was sent, and not about one saved while it travelled.
      if (!result || !outbox.holds(entry)) return [];
      const awaitsEnrolment = entry.change.type !== 'enrol' && notEnrolled.includes(subjectOf(entry.change));
      return awaitsEnrolment ? [] : afterResult(entry, result, parts, serverTime);
    });
    await outbox.change(tx, answered);
    const stored = batch.filter(({ resent }, index) => isApplied(index) && !resent).map(({ change }) => change);
    await receipts.add(
      tx,
      stored.flatMap((change) => (isCircleChange(change) ? [] : change)),
      parts.clock.today(),
    );
  });
}

async function changesToSend({ store }: SyncParts, batch: readonly Unsent[]): Promise<Change[]> {
  const changes = batch.map(({ change }) => change);
  if (serverProtocol(store) !== 1) return changes;
  const stored = await store.database.read((reading) => store.replica.students(reading, changes.map(subjectOf)));
  return changes.map((change) => withStoredReviews(change, stored.get(subjectOf(change))));
}

/** Sends until nothing is left that can go. */
export async function push(parts: SyncParts): Promise<void> {
  const { store } = parts;
  // What may be sent, and in what shape, depends on the server's version, which an empty batch finds out.
  if (serverProtocol(store) !== PROTOCOL && hasSendable(store)) await send(parts, []);
  for (let batch = nextBatch(store); batch.length > 0; batch = nextBatch(store)) {
    const { results, serverTime } = await send(parts, await changesToSend(parts, batch));
    await takeResults(parts, batch, results, serverTime);
  }
}
