import type { Session } from '@tasmee/db';
import { digestOf } from '../accounts/secrets';
import { Refusal } from '../http/refusal';

/** What a phone already holds. */
export interface Cursor {
  epoch: string;
  /** A digest of the directory. */
  directory: string;
  /** Each circle's version, by the circle's number, the caller's own circles first. */
  versions: Map<number, number>;
}

/** A cursor spells out this many circles. The server keeps the rest under a digest, so that it grows no further. */
const CIRCLES_SPELT = 16;
/** For each sign-in, so that a few lost replies do not lose the one that the phone holds. */
const CURSORS_KEPT = 8;

const SHAPE = /^([\w-]+)\.([\w-]+)\.((?:[a-z\d]{1,10}-[a-z\d]{1,10}_)*)(?:\.([\w-]{1,50}))?$/;

export const fingerprintOf = (value: unknown): string => digestOf(JSON.stringify(value)).slice(0, 16);

/** Circles under a digest that the server no longer has are simply not held. */
export async function readCursor(session: Session, signInId: string, text: string | undefined): Promise<Cursor | null> {
  if (!text) return null;
  const [, epoch, directory, spelt, digest] = SHAPE.exec(text) ?? [];
  if (!epoch || !directory) throw new Refusal('invalid_field', { field: 'cursor' });
  const [kept] = digest
    ? await session.query<{ versions: string }>('select versions from cursors where sign_in_id = $1 and digest = $2', [
        signInId,
        digest,
      ])
    : [];
  const numbers = [...(spelt! + (kept?.versions ?? '')).matchAll(/([a-z\d]+)-([a-z\d]+)/g)].map(
    ([, a, b]) => [parseInt(a!, 36), parseInt(b!, 36)] as const,
  );
  return { epoch, directory, versions: new Map(numbers) };
}

const KEEP = `
  with forgotten as (
    delete from cursors where sign_in_id = $1 and digest in (
      select digest from cursors where sign_in_id = $1 and digest not in ($2, $4)
      order by created_at desc offset ${CURSORS_KEPT - 2}))
  insert into cursors (sign_in_id, digest, versions) select id, $2, $3 from sign_ins where id = $1 for key share
  on conflict do nothing`;

/** `sent` is the cursor that the phone goes on using if this one is lost on the way. */
export async function writeCursor(session: Session, signInId: string, cursor: Cursor, sent = ''): Promise<string> {
  const pairs = [...cursor.versions].map(([number, version]) => `${number.toString(36)}-${version.toString(36)}_`);
  const text = `${cursor.epoch}.${cursor.directory}.${pairs.slice(0, CIRCLES_SPELT).join('')}`;
  if (pairs.length <= CIRCLES_SPELT) return text;
  const rest = pairs.slice(CIRCLES_SPELT).join('');
  const digest = fingerprintOf(rest);
  await session.query(KEEP, [signInId, digest, rest, SHAPE.exec(sent)?.[4] ?? '']);
  return `${text}.${digest}`;
}
