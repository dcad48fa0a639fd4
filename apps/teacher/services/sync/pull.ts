import type { Changes } from '@tasmee/contract';
import { api } from '../api';
import { Unreachable } from '../failures';
import type { Store } from '../store';
import type { SyncParts } from './parts';
import { dropSurvivors, queueAfterRestore } from './resend';

/** How many of other teachers' circles an admin's phone keeps: all of a small facility, else the last opened. */
const OTHERS_KEPT = 12;

function othersToKeep({ directory, values }: Store): string[] {
  const others = (directory.get()?.circles ?? []).filter(({ access }) => access === 'admin').map(({ id }) => id);
  if (others.length <= OTHERS_KEPT) return others;
  return (values.get<string[]>('openedCircles') ?? []).filter((id) => others.includes(id));
}

/** Has the next pull bring a circle that an admin opens. False if it comes anyway. */
export async function keepCircle(store: Store, circleId: string): Promise<boolean> {
  const circle = store.directory.get()?.circles.find(({ id }) => id === circleId);
  if (circle?.access !== 'admin' || othersToKeep(store).includes(circleId)) return false;
  await store.values.set('openedCircles', [circleId, ...othersToKeep(store)].slice(0, OTHERS_KEPT));
  return true;
}

async function applyPage({ store, clock }: SyncParts, page: Changes) {
  const { database, values, replica, directory } = store;
  if (page.restored) await database.write((tx) => queueAfterRestore(tx, store, clock));
  await database.write(async (tx) => {
    await replica.apply(tx, page);
    await dropSurvivors(
      tx,
      store,
      page.circles.flatMap(({ students }) => students),
    );
    await values.setIn(tx, 'cursor', page.cursor);
    if (!page.directory) return;
    await values.setIn(tx, 'directory', page.directory);
    tx.onCommit(() => directory.set(page.directory));
  });
}

/** Brings the phone's copy up to date, a page at a time. */
export async function pull(parts: SyncParts): Promise<void> {
  const { store, clock, send } = parts;
  for (let more = true; more;) {
    const cursor = store.values.get<string>('cursor');
    const also = othersToKeep(store).join();
    const page = await clock.setBy(() => api.pullChanges({ cursor, scope: 'own', also: also || undefined }, send));
    if (!Array.isArray(page.circleIds)) throw new Unreachable();
    if (page.cursor !== cursor || page.directory || page.circles.length > 0) await applyPage(parts, page);
    more = page.more || othersToKeep(store).join() !== also;
  }
}
