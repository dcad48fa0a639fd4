import { id, type SignedIn, type Tokens } from '@tasmee/contract';
import { refreshTokens, signIns, type Session } from '@tasmee/db';
import type { Request } from 'express';
import { announceRights } from '../access/rights';
import { shownLocale } from '../http/reader';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { issueAccessToken } from './access-tokens';
import { digestOf, newToken } from './secrets';
import { teacherOf, type Account } from './teachers';

const IDLE_LIFETIME_MS = 365 * 86_400_000;
/** Each retry of a refresh whose reply was lost leaves a successor. Only the last few can still be on their way. */
const SUCCESSORS_KEPT = 20;

const idleSince = ({ now }: Services) => new Date(now() - IDLE_LIFETIME_MS);

async function issueTokens(tx: Session, services: Services, signInId: string, parentHash?: string): Promise<Tokens> {
  // It names its sign-in, so that it can still end it after it has been replaced.
  const refreshToken = `${signInId}.${newToken()}`;
  const createdAt = new Date(services.now());
  await tx.orm.insert(refreshTokens).values({ hash: digestOf(refreshToken), signInId, parentHash, createdAt });
  return { accessToken: await issueAccessToken(services, signInId), refreshToken };
}

export async function startSignIn(
  tx: Session,
  call: Services & { request: Request },
  account: Account,
): Promise<SignedIn> {
  await tx.query(
    `delete from sign_ins s where teacher_id = $1
       and not exists (select from refresh_tokens r where r.sign_in_id = s.id and r.created_at > $2)`,
    [account.id, idleSince(call)],
  );
  const locale = shownLocale(call.request);
  const [signIn] = await tx.orm.insert(signIns).values({ teacherId: account.id, locale }).returning();
  const teacher = { ...teacherOf(account), locale: locale ?? account.locale };
  return { ...(await issueTokens(tx, call, signIn!.id)), teacher };
}

/** Using a token ends the one before it, and not itself: the reply that carries its successor may be lost. */
export const rotateTokens = (services: Services, refreshToken: string): Promise<Tokens> =>
  services.database.transaction(async (tx) => {
    const hash = digestOf(refreshToken);
    const signInOfToken = 'select sign_in_id as id from refresh_tokens where hash = $1 and created_at > $2';
    const token = [hash, idleSince(services)];
    await tx.query(`select from sign_ins where id = (${signInOfToken}) for no key update`, token);
    const [signIn] = await tx.query<{ id: string }>(signInOfToken, token);
    if (!signIn) throw new Refusal('unauthorized');
    await tx.query(
      `delete from refresh_tokens where sign_in_id = $1 and hash <> $2 and hash not in (
         select hash from refresh_tokens where sign_in_id = $1 and parent_hash = $2 order by created_at desc limit $3)`,
      [signIn.id, hash, SUCCESSORS_KEPT - 1],
    );
    return issueTokens(tx, services, signIn.id, hash);
  });

/** Takes the sign-in's id or any of its refresh tokens. Those of the first release do not begin with the id. */
export const endSignIn = ({ database }: Services, idOrToken: string): Promise<void> =>
  database.transaction(async (tx) => {
    const [ended] = await tx.query<{ facilityId: string | null }>(
      `delete from sign_ins s using teachers t
       where s.id = coalesce((select sign_in_id from refresh_tokens where hash = $1), $2) and t.id = s.teacher_id
       returning t.facility_id as "facilityId"`,
      [digestOf(idOrToken), id.safeParse(idOrToken.split('.')[0]).data ?? null],
    );
    if (ended) await announceRights(tx, ended.facilityId);
  });
