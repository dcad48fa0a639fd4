import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { digestOf } from './secrets';

/**
 * `password` is for one account from one address. Each alone is far looser: a stranger must not lock an admin out,
 * and a whole centre shares one address. Sign-ups are counted by the hour, and the rest by the quarter.
 */
export const ALLOWANCES = { password: 10, account: 500, address: 2000, invite: 10, mail: 5, signUp: 200 };
type Kind = keyof typeof ALLOWANCES;

type Counter = Pick<Services, 'database' | 'options'>;
type Origin = Counter & { request: Request };
/** Gives null when it fails. */
type Attempt<Result> = () => Promise<Result | null>;

function limiter({ database, options }: Counter, kind: Kind) {
  const query = async ({ text, values }: { text: string; values: unknown[] }) => ({
    rows: await database.query(text, values),
  });
  return new RateLimiterPostgres({
    storeClient: { query },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: kind,
    points: (kind === 'signUp' && options.signUpsPerHour) || ALLOWANCES[kind],
    duration: kind === 'signUp' ? 3600 : 900,
  });
}

/** One IPv6 subscriber holds a whole /64. */
export function addressOf({ ip = '' }: Request): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts one more, and tells whether that is still within the allowance. */
export async function spend(counter: Counter, kind: Kind, subject: string): Promise<boolean> {
  const counts = limiter(counter, kind);
  const { consumedPoints, isFirstInDuration } = await counts.penalty(digestOf(subject));
  // Counts that have run out are swept whenever an address starts a new one.
  if (isFirstInDuration && kind === 'address')
    await counter.database.query('delete from rate_limits where expire < $1', [Date.now()]);
  return consumedPoints <= counts.points;
}

/** An attempt is counted before it runs and refunded unless it fails, so parallel guesses cannot outrun the count. */
async function counted<Result>(counter: Counter, kind: Kind, subject: string, attempt: Attempt<Result>) {
  const allowed = await spend(counter, kind, subject);
  let failed = false;
  try {
    if (!allowed) throw new Refusal('too_many_attempts');
    const result = await attempt();
    failed = result === null;
    return result;
  } finally {
    if (!failed) await limiter(counter, kind).reward(digestOf(subject));
  }
}

const queues = new Map<string, Promise<unknown>>();

/** Attempts under one tight count take turns, or a burst of correct ones would be refused while it is still counted. */
function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (queues.get(key) ?? Promise.resolve()).then(work, work);
  queues.set(key, turn);
  return turn.finally(() => queues.get(key) === turn && queues.delete(key));
}

/** Runs `attempt`, unless this address has failed too often. */
export const limitByAddress = <Result>(origin: Origin, attempt: Attempt<Result>) =>
  counted(origin, 'address', addressOf(origin.request), attempt);

/** The same, with a far tighter limit on the account. */
export const limitByAccount = <Result>(
  origin: Origin,
  kind: 'password' | 'invite',
  account: string,
  attempt: Attempt<Result>,
) => limitByAddress(origin, () => inTurn(`${kind}:${account}`, () => counted(origin, kind, account, attempt)));

/** A guess at a password, which counts for its account, its address, and the two together. */
export const limitGuesses = <Result>(origin: Origin, account: string, attempt: Attempt<Result>) =>
  limitByAccount(origin, 'password', `${addressOf(origin.request)} ${account}`, () =>
    counted(origin, 'account', account, attempt),
  );
