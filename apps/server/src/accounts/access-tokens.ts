import type { Session } from '@tasmee/db';
import { errors, jwtVerify, SignJWT } from 'jose';
import { randomBytes, webcrypto } from 'node:crypto';
import type { Services } from '../services';
import { settleSetting } from '../settings';

const LIFETIME_SECONDS = 15 * 60;

type Signer = Pick<Services, 'signingKey' | 'now'>;

export async function loadSigningKey(session: Session): Promise<webcrypto.CryptoKey> {
  const secret = await settleSetting(session, 'signingKey', randomBytes(32).toString('base64url'));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return webcrypto.subtle.importKey('raw', Buffer.from(secret, 'base64url'), algorithm, false, ['sign', 'verify']);
}

/** The token names only the sign-in: rights are read afresh on each request. */
export const issueAccessToken = ({ signingKey, now }: Signer, signInId: string): Promise<string> =>
  new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.floor(now() / 1000) + LIFETIME_SECONDS)
    .sign(signingKey);

/** The token's sign-in, or null if it is forged or has expired. */
export async function readAccessToken({ signingKey, now }: Signer, token: string): Promise<string | null> {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
    return (await jwtVerify<{ sid: string }>(token, signingKey, options)).payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
