import type { Directory } from '@tasmee/contract';
import { watched, type Watched } from '../watched';
import type { LocalDatabase } from './database';
import { KeyValues } from './key-values';
import { Outbox } from './outbox';
import { Replica } from './replica';
import { isUnsynced } from './unsent';

/** All that one teacher keeps on this phone. */
export interface Store {
  teacherId: string;
  database: LocalDatabase;
  values: KeyValues;
  replica: Replica;
  outbox: Outbox;
  /** Null until the first pull. */
  directory: Watched<Directory | null>;
}

export async function openStore(database: LocalDatabase, teacherId: string): Promise<Store> {
  const [values, outbox] = await Promise.all([KeyValues.load(database, teacherId), Outbox.load(database, teacherId)]);
  const directory = watched(values.get<Directory>('directory') ?? null);
  return { teacherId, database, values, replica: new Replica(teacherId), outbox, directory };
}

/** Unsynced records wait for the same teacher, unless their account is gone. */
export function clearStore({ database, values, replica, outbox }: Store, keepUnsynced: boolean): Promise<void> {
  return database.write(async (tx) => {
    await values.clear(tx);
    await replica.clear(tx);
    const dropped = outbox.entries.get().filter((entry) => !keepUnsynced || !isUnsynced(entry));
    await outbox.change(tx, [], dropped);
  });
}
