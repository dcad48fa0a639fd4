import { PROTOCOL, type Changes, type Routes } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { seesStudents } from '@tasmee/rules';
import { circlesInReach, type ReachedCircle } from '../access/reach';
import { isMember, readCaller } from '../accounts/caller';
import type { Call, Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { readCircleChange } from './circle';
import { fingerprintOf, readCursor, writeCursor, type Cursor } from './cursor';
import { readDirectory } from './directory';

/** A page ends with the circle that takes it past this many students and days. */
const PAGE_ROWS = 1500;

async function readChanges(
  tx: Session,
  { caller: { signInId }, query, now }: Call<Routes['pullChanges']>,
): Promise<Omit<Changes, 'cursor'> & { cursor: Cursor }> {
  const sent = await readCursor(tx, signInId, query.cursor);
  // Read again, so that the whole page shows one moment.
  const caller = await readCaller(tx, signInId);
  if (!caller) throw new Refusal('unauthorized');
  const epoch = fingerprintOf(await tx.query(`select value from settings where key = 'epoch'`));
  const reached = isMember(caller) ? await circlesInReach(tx, caller, now()) : [];

  // A version from the future means that the database was put back by other means than our own restore.
  const restored =
    !!sent &&
    (sent.epoch !== epoch || reached.some(({ number, version }) => (sent.versions.get(number) ?? 0) > version));
  const held = restored ? null : sent;

  const also = new Set(query.also?.toLowerCase().split(','));
  const isOwn = ({ circle }: ReachedCircle) => circle.access !== 'admin';
  const fed = reached
    .filter(
      (each) => seesStudents(each.circle.access) && (query.scope === 'all' || isOwn(each) || also.has(each.circle.id)),
    )
    .sort((a, b) => Number(isOwn(b)) - Number(isOwn(a)));

  const versions = new Map<number, number>();
  const circles: Changes['circles'] = [];
  let [rows, more] = [0, false];
  for (const { circle, number, version } of fed) {
    const heldVersion = held?.versions.get(number);
    if (heldVersion === version || rows > PAGE_ROWS) {
      more ||= heldVersion !== version;
      if (heldVersion !== undefined) versions.set(number, heldVersion);
      continue;
    }
    const change = await readCircleChange(tx, circle, heldVersion ?? -1, now());
    const sentStudents = [...change.students, ...change.archived];
    rows += sentStudents.reduce((sum, { days }) => sum + days.length, change.studentIds.length + 1);
    circles.push(change);
    versions.set(number, version);
  }

  const directory = await readDirectory(tx, caller, reached);
  const digest = fingerprintOf(directory);
  return {
    protocol: PROTOCOL,
    cursor: { epoch, directory: digest, versions },
    more,
    serverTime: new Date(now()).toISOString(),
    restored,
    directory: digest === held?.directory ? null : directory,
    circleIds: fed.map(({ circle }) => circle.id),
    circles,
  };
}

export const changeHandlers = {
  async pullChanges(call) {
    const { database, caller, query } = call;
    const page = await database.transaction((tx) => readChanges(tx, call), { snapshot: true });
    return { ...page, cursor: await writeCursor(database, caller.signInId, page.cursor, query.cursor) };
  },
} satisfies Handlers;
