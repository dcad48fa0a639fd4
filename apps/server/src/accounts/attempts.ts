import type { Session } from '@tasmee/db';
import type { Request } from 'express';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '../http/refusal';
import { digestOf } from './secrets';

const WINDOW_SECONDS = 15 * 60;

/** A whole centre shares one address. */
export const ALLOWANCES = { password: 10, invite: 10, mail: 5, address: 300 };
type Kind = keyof typeof ALLOWANCES;

function limiter(session: Session, kind: Kind) {
  const query = async ({ text, values }: { text: string; values: unknown[] }) => ({
    rows: await session.query(text, values),
  });
  return new RateLimiterPostgres({
    storeClient: { query },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: kind,
    points: ALLOWANCES[kind],
    duration: WINDOW_SECONDS,
  });
}

/** Counts one more, and tells whether that is still within the allowance. */
export async function spend(session: Session, kind: Kind, subject: string): Promise<boolean> {
  const { consumedPoints, isFirstInDuration } = await limiter(session, kind).penalty(digestOf(subject));
  // Counts that have run out are swept whenever an address starts a new one.
  if (isFirstInDuration && kind === 'address')
    await session.query('delete from rate_limits where expire < $1', [Date.now()]);
  return consumedPoints <= ALLOWANCES[kind];
}

export const forgetFailures = (session: Session, kind: Kind, subject: string): Promise<unknown> =>
  limiter(session, kind).delete(digestOf(subject));

/** An attempt is counted before it runs and refunded unless it fails, so parallel guesses cannot outrun the count. */
async function counted<Result>(session: Session, kind: Kind, subject: string, attempt: () => Promise<Result | null>) {
  const allowed = await spend(session, kind, subject);
  let failed = false;
  try {
    if (!allowed) throw new Refusal('too_many_attempts');
    const result = await attempt();
    failed = result === null;
    return result;
  } finally {
    if (!failed) await limiter(session, kind).reward(digestOf(subject));
  }
}

const queues = new Map<string, Promise<unknown>>();

/** One account's attempts take turns, or a burst of correct ones would be refused while it is still counted. */
function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (queues.get(key) ?? Promise.resolve()).then(work, work);
  queues.set(key, turn);
  return turn.finally(() => queues.get(key) === turn && queues.delete(key));
}

interface Origin {
  database: Session;
  request: Request;
}

/** Runs `attempt`, which gives null when it fails, unless this address has failed too often. */
export const limitByAddress = <Result>({ database, request }: Origin, attempt: () => Promise<Result | null>) =>
  counted(database, 'address', request.ip ?? '', attempt);

/** The same, with a far tighter limit on the account. */
export const limitByAccount = <Result>(
  origin: Origin,
  kind: 'password' | 'invite',
  account: string,
  attempt: () => Promise<Result | null>,
) => limitByAddress(origin, () => inTurn(`${kind}:${account}`, () => counted(origin.database, kind, account, attempt)));
