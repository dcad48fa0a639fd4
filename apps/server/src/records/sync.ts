import {
  describeProblem,
  problemOfIssue,
  PROTOCOL,
  syncedAttendance,
  syncedChange,
  syncedRecitation,
  syncedReview,
  type Routes,
  type SyncReply,
} from '@tasmee/contract';
import { LIMITS, type Change } from '@tasmee/rules';
import type { ZodType } from 'zod';
import { isMember } from '../accounts/caller';
import type { Call } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { markRecordOf, recitationRecordOf, reviewRecordOf } from './replies';
import { writeChanges } from './write';

/** One that is malformed travels as its refusal, so that results keep the order sent. */
function read<Parsed>(schema: ZodType<Parsed>, item: unknown): Parsed | Refusal {
  const { success, data, error } = schema.safeParse(item);
  return success ? data : new Refusal(...problemOfIssue(error.issues[0]!));
}

const readRecords = <Body extends object, const Type>(schema: ZodType<Body>, type: Type, items: unknown[]) =>
  items
    .map((item) => read(schema, item))
    .map((body) => (body instanceof Refusal ? body : Object.assign(body, { type })));

const KNOWN_TYPES: unknown[] = syncedChange.options.map(({ shape }) => shape.type.value);

/** A later release may know a type that this one does not, and its phone then keeps the change. */
function readChange(item: unknown) {
  const type = (item as { type?: unknown } | null)?.type;
  return typeof type === 'string' && !KNOWN_TYPES.includes(type)
    ? new Refusal('unknown_change')
    : read(syncedChange, item);
}

export async function pushChanges(call: Call<Routes['pushRecords']>): Promise<SyncReply> {
  const { caller, body, reader } = call;
  if (Object.values(body).flat().length > LIMITS.syncBatch) throw new Refusal('batch_too_large');
  const attendance = readRecords(syncedAttendance, 'mark', body.attendance);
  const recitations = readRecords(syncedRecitation, 'recitation', body.recitations);
  const reviews = readRecords(syncedReview, 'review', body.reviews);
  const others = body.changes.map(readChange);

  const changes: Change[] = [attendance, recitations, reviews, others]
    .flat()
    .flatMap((sent) => (sent instanceof Refusal ? [] : sent));
  const judged = isMember(caller) && changes.length > 0 ? await writeChanges({ ...call, caller }, changes) : null;
  const outcomes = new Map(changes.map((change, index) => [change, judged?.outcomes[index]]));

  const resultsOf = <Sent extends Change, Stored>(list: (Sent | Refusal)[], storedOf: (change: Sent) => Stored) =>
    list.map((sent) => {
      const outcome = sent instanceof Refusal ? sent : (outcomes.get(sent) ?? new Refusal('not_found'));
      return outcome instanceof Refusal
        ? { outcome: 'refused' as const, ...describeProblem(outcome.key, reader, outcome.details) }
        : { outcome, ...storedOf(sent as Sent) };
    });
  return {
    protocol: PROTOCOL,
    serverTime: new Date(call.now()).toISOString(),
    attendance: resultsOf(attendance, (change) => ({ record: markRecordOf(judged!.dayOf(change)) })),
    recitations: resultsOf(recitations, (change) => ({ record: recitationRecordOf(judged!.dayOf(change)) })),
    reviews: resultsOf(reviews, (change) => ({ record: reviewRecordOf(judged!.dayOf(change), change.kind) })),
    changes: resultsOf(others, () => ({})),
  };
}
