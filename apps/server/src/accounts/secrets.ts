import { hash, verify } from '@node-rs/argon2';
import { createHash, randomBytes } from 'node:crypto';
import pLimit from 'p-limit';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored as this, so that a copy of the database opens no account. */
export const digestOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

// Keyboards compose the same Arabic letter in different ways.
const canonical = (password: string) => password.normalize('NFKC');

// Each hash takes 19 MB, and a thread that files and compression also need.
const inTurn = pLimit(1);

export const hashPassword = (password: string): Promise<string> => inTurn(() => hash(canonical(password)));

/** Without a stored hash it does the same work, so the time taken does not tell which emails have accounts. */
export const isPassword = (stored: string | undefined, password: string): Promise<boolean> =>
  stored ? inTurn(() => verify(stored, canonical(password))) : hashPassword(password).then(() => false);
