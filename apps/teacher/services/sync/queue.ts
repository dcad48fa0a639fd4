import { inJudgingOrder } from '@tasmee/rules';
import { firstServerKeeps, waitsForLesson } from '../format-1/server';
import type { Store } from '../store';
import { isPending, isRefused, subjectOf, type Unsent } from '../store/unsent';

/** The protocol that this app speaks. The contract's constant would load its schemas at start. */
export const PROTOCOL = 2;

/** A server that names none speaks the first. */
export const protocolOf = (reply: { protocol?: number }): number => reply.protocol ?? 1;

/** As of its last answer. Undefined before the first. */
export const serverProtocol = ({ values }: Store): number | undefined => values.get<number>('serverProtocol');

export async function noteProtocol(store: Store, reply: { protocol?: number }): Promise<void> {
  if (protocolOf(reply) !== serverProtocol(store)) await store.values.set('serverProtocol', protocolOf(reply));
}

type Hindrance = 'older_server' | 'enrolment';

/** Why a pending change cannot be sent yet, if it cannot. */
export function hindranceTo(store: Store, { change }: Unsent): Hindrance | null {
  const enrolment = change.type !== 'enrol' && store.outbox.find(`${subjectOf(change)} enrol`);
  if (enrolment && isRefused(enrolment)) return 'enrolment';
  const isOlder = (serverProtocol(store) ?? PROTOCOL) < PROTOCOL;
  return isOlder && (enrolment || !firstServerKeeps(change)) ? 'older_server' : null;
}

const isSendable = (store: Store, entry: Unsent) => isPending(entry) && !hindranceTo(store, entry);

export const hasSendable = (store: Store): boolean =>
  store.outbox.entries.get().some((entry) => isSendable(store, entry));

/** Both are well under the server's limits, so that a batch beats the timeout on a poor connection. */
const BATCH = { changes: 200, characters: 200_000 };

export function nextBatch(store: Store): Unsent[] {
  const { outbox } = store;
  const waits = (entry: Unsent) =>
    serverProtocol(store) === 1 && waitsForLesson(entry, outbox.of(subjectOf(entry.change)));
  const sendable = outbox.entries.get().filter((entry) => isSendable(store, entry) && !waits(entry));
  let characters = 0;
  return inJudgingOrder(sendable, ({ change }) => change)
    .slice(0, BATCH.changes)
    .filter(({ change }, index) => (characters += JSON.stringify(change).length) < BATCH.characters || index === 0);
}
