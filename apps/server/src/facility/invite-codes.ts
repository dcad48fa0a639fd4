import { facilities, type Session } from '@tasmee/db';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

/** Without 0, O, 1, I and L, which are read for one another. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const LENGTH = 6;

export async function unusedInviteCode(session: Session): Promise<string> {
  const code = Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return (await session.orm.$count(facilities, eq(facilities.inviteCode, code))) ? unusedInviteCode(session) : code;
}

export async function replaceInviteCode(tx: Session, facilityId: string): Promise<string> {
  const inviteCode = await unusedInviteCode(tx);
  await tx.orm.update(facilities).set({ inviteCode }).where(eq(facilities.id, facilityId));
  return inviteCode;
}
