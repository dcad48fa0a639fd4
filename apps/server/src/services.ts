import type { webcrypto } from 'node:crypto';
import type { Database, Journal } from '@tasmee/db';
import type { Logger } from 'pino';
import type { Quota } from './accounts/quota';

export interface ServerOptions {
  database: Database;
  host: string;
  port: number;
  logger: Logger;
  publicUrl?: string;
  smtpUrl?: string;
  /** Express's `trust proxy` setting. */
  trustProxy?: boolean | number | string;
  /** From one address. */
  signUpsPerHour?: number;
  /** For one account. */
  storedMbPerHour?: number;
  closedToNewFacilities?: boolean;
  /** Where the journal is kept. A server without one keeps nothing for a restore. */
  journalFolder?: string;
  webDir?: string;
  /** The built page that a parent's or student's link opens. */
  familyDir?: string;
  /** The seeded teacher's credentials, on a demo server. */
  demo?: { email: string; password: string };
  /** The time in milliseconds; tests move it. */
  now?: () => number;
}

/** What handlers share for the life of a server. */
export interface Services {
  database: Database;
  logger: Logger;
  options: ServerOptions;
  now: () => number;
  signingKey: webcrypto.CryptoKey;
  quota: Quota;
  journal?: Journal;
  /** Where links in mail and to parents point: PUBLIC_URL, or else the listening address. */
  publicUrl: string;
}
