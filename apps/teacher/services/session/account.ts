import type { Tokens } from '@tasmee/contract';
import type { Locale } from '@tasmee/rules';
import { api } from '../api';
import { createSend, type Connection, type Credentials } from '../api/http';
import { Refused, Unreachable } from '../failures';
import type { Store } from '../store';
import type { Clock } from '../sync/clock';
import type { SyncParts } from '../sync/parts';
import { Syncer } from '../sync/syncer';

/** One sign-in. It has its own tokens, so nothing that it started can be sent as the next teacher. */
export interface Account extends SyncParts {
  syncer: Syncer;
  credentials: Credentials;
  serverUrl: string;
  locale: () => Locale;
}

interface Keeper {
  keep: (tokens: Tokens) => Promise<void>;
  /** The server refused the refresh token. */
  expire: () => Promise<void>;
}

/** A captive portal may answer in JSON too. */
export function realTokens<Reply extends Tokens>(reply: Reply): Reply {
  if (!reply.accessToken || !reply.refreshToken) throw new Unreachable();
  return reply;
}

function credentialsOf(tokens: Tokens, connection: Connection, keeper: Keeper): Credentials {
  const send = createSend(connection);
  let renewal: Promise<void> | null = null;

  async function refresh() {
    try {
      const renewed = await api.refresh({ refreshToken: tokens.refreshToken }, send).then(realTokens);
      // Stored before it is used, as its first use ends the old one.
      await keeper.keep(renewed);
      tokens = renewed;
    } catch (error) {
      if (error instanceof Refused && error.problem.code === 'unauthorized') await keeper.expire();
      throw error;
    } finally {
      renewal = null;
    }
  }

  return {
    accessToken: () => tokens.accessToken,
    renew: (stale) => (stale === tokens.accessToken ? (renewal ??= refresh()) : Promise.resolve()),
  };
}

export function openAccount(
  tokens: Tokens,
  store: Store,
  clock: Clock,
  connection: Connection,
  keeper: Keeper,
): Account {
  const credentials = credentialsOf(tokens, connection, keeper);
  const parts = { store, clock, send: createSend(connection, credentials) };
  return {
    ...parts,
    syncer: new Syncer(parts),
    credentials,
    serverUrl: connection.serverUrl,
    locale: connection.locale,
  };
}
