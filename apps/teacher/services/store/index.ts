import type { Directory } from '@tasmee/contract';
import type { CircleState } from '@tasmee/rules';
import { watched, type Watched } from '../watched';
import type { LocalDatabase } from './database';
import { KeyValues } from './key-values';
import { Outbox } from './outbox';
import { Receipts } from './receipts';
import { Replica } from './replica';
import { isListed } from './unsent';

export type CircleStates = Readonly<Record<string, CircleState>>;

/** All that one teacher keeps on this phone. */
export interface Store {
  teacherId: string;
  database: LocalDatabase;
  values: KeyValues;
  replica: Replica;
  outbox: Outbox;
  receipts: Receipts;
  /** As last pulled, less the circles whose cover has ended since. Null until the first pull. */
  directory: Watched<Directory | null>;
  /** As last pulled, by circle id. */
  circleStates: Watched<CircleStates>;
}

export async function openStore(database: LocalDatabase, teacherId: string, now: number): Promise<Store> {
  const [values, outbox] = await Promise.all([KeyValues.load(database, teacherId), Outbox.load(database, teacherId)]);
  const store: Store = {
    ...{ teacherId, database, values, outbox },
    replica: new Replica(teacherId),
    receipts: new Receipts(teacherId),
    directory: watched(values.get<Directory>('directory') ?? null),
    circleStates: watched(values.get<CircleStates>('circleStates') ?? {}),
  };
  endCovers(store, now);
  return store;
}

/** A cover ends at its moment, with or without a signal. */
export function endCovers({ teacherId, values, directory }: Store, now: number): void {
  const pulled = values.get<Directory>('directory');
  if (!pulled) return;
  const circles = pulled.circles.filter(
    ({ access, assistantIds, cover }) =>
      access !== 'cover' || assistantIds.includes(teacherId) || !cover || now < Date.parse(cover.endsAt),
  );
  if (circles.length !== directory.get()?.circles.length) directory.set({ ...pulled, circles });
}

/** What the server does not hold waits for the same teacher, unless their account is gone. */
export async function clearStore(store: Store, keepUnsent: boolean): Promise<void> {
  const { database, values, replica, outbox, receipts } = store;
  await database.write(async (tx) => {
    for (const part of [values, replica, receipts]) await part.clear(tx);
    const dropped = outbox.entries.get().filter((entry) => !keepUnsent || !isListed(entry));
    await outbox.change(tx, [], dropped);
  });
  await database.dropTraces();
}
