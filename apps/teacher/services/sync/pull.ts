import type { Changes, Directory } from '@tasmee/contract';
import type { StudentDay } from '@tasmee/rules';
import { api } from '../api';
import { Unreachable } from '../failures';
import { upgradeDirectory } from '../format-1/directory';
import { readFirstFeed } from '../format-1/server';
import { endCovers, type CircleStates, type Store } from '../store';
import type { Reading, Transaction } from '../store/database';
import type { PulledCircle } from '../store/replica';
import { isDelivered, isParked, isRefusedAs, pendingAgain } from '../store/unsent';
import { noticesOfPull, remainsOf } from './notices';
import type { SyncParts } from './parts';
import { noteProtocol, PROTOCOL, protocolOf } from './queue';
import { awaitsAttendance, reviseWaiting } from './resend';
import { queueAfterRestore, survivorsIn } from './restore';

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

/** The API also lists a day's reviews on its recitation, for older apps. */
export function withoutListedReviews(day: StudentDay): StudentDay {
  if (!day.recitation) return day;
  const { reviews, ...recitation } = day.recitation as StudentDay['recitation'] & { reviews?: unknown };
  return { ...day, recitation };
}

async function circlesIn(reading: Reading, store: Store, page: Changes, directory: Directory): Promise<PulledCircle[]> {
  if (protocolOf(page) < PROTOCOL) {
    const ids = page.circles.flatMap(({ students }) => students.map(({ student }) => student.id));
    return readFirstFeed(page, directory, await store.replica.students(reading, ids));
  }
  return page.circles.map(({ id, studentIds, archivedIds, erasedIds, students, archived }) => ({
    ...{ id, erasedIds, studentIds: [...studentIds, ...archivedIds] },
    students: [...students, ...archived].map(({ student, days, ...rest }) => ({
      ...rest,
      profile: student,
      days: days.map(withoutListedReviews),
    })),
  }));
}

async function keepCircleStates(tx: Transaction, { values, circleStates }: Store, page: Changes) {
  if (protocolOf(page) < PROTOCOL) return;
  const kept = Object.entries(circleStates.get()).filter(([id]) => page.circleIds.includes(id));
  const pulled = page.circles.map(({ id, cancellations, reviewWeek }) => [id, { cancellations, reviewWeek }] as const);
  const states: CircleStates = Object.fromEntries([...kept, ...pulled]);
  if (JSON.stringify(states) === JSON.stringify(circleStates.get())) return;
  await values.setIn(tx, 'circleStates', states);
  tx.onCommit(() => circleStates.set(states));
}

async function applyPage(tx: Transaction, { store, clock }: SyncParts, page: Changes) {
  const { values, replica, outbox } = store;
  const pulled = page.directory && (protocolOf(page) < PROTOCOL ? upgradeDirectory(page.directory) : page.directory);
  const directory = pulled ?? values.get<Directory>('directory')!;
  const circles = await circlesIn(tx, store, page, directory);
  const students = circles.flatMap((circle) => circle.students);

  const backInReach = students
    .flatMap(({ whole, profile }) => (whole && protocolOf(page) >= PROTOCOL ? outbox.of(profile.id) : []))
    .filter((entry) => isParked(entry) || isRefusedAs(entry, 'not_found'));
  const ofErased = circles.flatMap(({ erasedIds }) => erasedIds.flatMap((id) => outbox.of(id)));
  const notices = await noticesOfPull(tx, store, students);
  await outbox.change(tx, [...backInReach.map(pendingAgain), ...notices], ofErased);

  // A teacher who has left the facility keeps none of its students, hidden or not.
  if (directory.facility) await replica.apply(tx, page.circleIds, circles, clock.now());
  else await replica.clear(tx);
  await keepCircleStates(tx, store, page);
  await values.setIn(tx, 'cursor', page.cursor);
  if (!pulled) return;
  await values.setIn(tx, 'feedProtocol', protocolOf(page));
  await values.setIn(tx, 'directory', pulled);
  tx.onCommit(() => store.directory.set(pulled));
}

/** What the outbox need not keep, now that the replica is up to date. */
async function tidyOutbox({ store, clock }: SyncParts) {
  const { database, outbox } = store;
  if (outbox.entries.get().length === 0) return;
  await database.write(async (tx) => {
    const [entries, now] = [outbox.entries.get(), clock.now()];
    const delivered = entries.filter(isDelivered);
    const expired = entries.filter(({ delivery }) => delivery.state === 'parked' && delivery.until < now);
    const dropped = [...delivered, ...expired, ...(await survivorsIn(tx, store))];
    await outbox.change(tx, await remainsOf(tx, store, delivered, clock), dropped);
  });
  if (outbox.entries.get().some(awaitsAttendance)) await database.write((tx) => reviseWaiting(tx, store));
}

/** Brings the phone's copy up to date, a page at a time. */
export async function pull(parts: SyncParts): Promise<void> {
  const { store, clock, send } = parts;
  const { database, values, outbox } = store;

  async function fetchPage(cursor: string | undefined, also: string) {
    const page = await clock.setBy(() => api.pullChanges({ cursor, scope: 'own', also: also || undefined }, send));
    if (!Array.isArray(page.circleIds)) throw new Unreachable();
    if (page.restored) await database.write((tx) => queueAfterRestore(tx, store, clock));
    await noteProtocol(store, page);
    return page;
  }

  // With no cursor the server cannot say that it was restored, so what it took earlier is sent once more.
  const unconfirmed = () => outbox.entries.get().filter(isDelivered).map(pendingAgain);
  if (!values.get('cursor') && unconfirmed().length > 0) await database.write((tx) => outbox.change(tx, unconfirmed()));

  for (let more = true; more;) {
    const cursor = values.get<string>('cursor');
    const also = othersToKeep(store).join();
    let page = await fetchPage(cursor, also);
    // What was pulled in another protocol lacks what this one tells. The old cursor is still how a restore is noticed.
    const startsOver = !!cursor && !page.restored && protocolOf(page) !== (values.get('feedProtocol') ?? 1);
    if (startsOver) page = await fetchPage(undefined, also);
    if (page.cursor !== cursor || page.directory || page.circles.length > 0) {
      await database.write((tx) => applyPage(tx, parts, page));
    }
    endCovers(store, clock.now());
    more = page.more || othersToKeep(store).join() !== also;
  }
  await tidyOutbox(parts);
  await store.replica.forgetHidden(database, clock.now());
}
