import { resolve } from 'node:path';
import type { DatabaseLocation } from '@tasmee/db';
import * as z from 'zod';
import type { ServerOptions } from '../services';
import { CommandError } from './errors';

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address like ${example}` });

const proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isCount = (text: string) => /^\d{1,2}$/.test(text);

const allowance = z
  .string()
  .regex(/^[1-9]\d{0,8}$/, 'must be a whole number above 0')
  .transform(Number)
  .optional();

const environment = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be a whole number up to 65535')
    .transform(Number)
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/tasmee')
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://tasmee.example.org')
    .refine((url) => /^\w+:\/\/[^/?#]+\/?$/.test(url), 'must have no path: Tasmee needs a host name of its own')
    .transform((url) => new URL(url).origin)
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (text) => isCount(text) || text.split(',').every((part) => proxy.safeParse(part.trim()).success),
      'must be the number of proxies in front of Tasmee, or their addresses, like 1 or loopback or 10.0.0.0/8',
    )
    .transform((text) => (isCount(text) ? Number(text) : text))
    .optional(),
  NEW_FACILITIES: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  SIGN_UPS_PER_HOUR: allowance,
  STORED_MB_PER_HOUR: allowance,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export interface Settings {
  location: DatabaseLocation;
  /** Holds the journal, and the embedded database's daily backups. */
  backupFolder: string;
  logLevel: string;
  server: Omit<ServerOptions, 'database' | 'logger'>;
}

/** An empty variable counts as unset. Values are never echoed, since some hold passwords. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new CommandError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  // A link built from a request's Host header could be pointed at a stranger's site.
  if (data.SMTP_URL && !data.PUBLIC_URL)
    throw new CommandError('SMTP_URL needs PUBLIC_URL, for the links in the mail.');

  return {
    location: data.DATABASE_URL ? { url: data.DATABASE_URL } : { dir: resolve(data.DATA_DIR) },
    backupFolder: resolve(data.DATA_DIR, 'backups'),
    logLevel: data.LOG_LEVEL,
    server: {
      host: data.HOST,
      port: data.PORT,
      publicUrl: data.PUBLIC_URL,
      smtpUrl: data.SMTP_URL,
      trustProxy: data.TRUST_PROXY,
      closedToNewFacilities: data.NEW_FACILITIES === 'closed',
      signUpsPerHour: data.SIGN_UPS_PER_HOUR,
      storedMbPerHour: data.STORED_MB_PER_HOUR,
    },
  };
}
