import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { noticeCounter, SNAPSHOT_MODE, type Database, type Session } from './database';

const RECONNECT_MS = 500;
// Prepared statements live as long as their connection, so their number is bounded.
const MAX_PREPARED = 500;

// Set for the whole driver, since Drizzle reads its global parsers.
const { builtins, getTypeParser, setTypeParser } = pg.types;
const arrayOf = { text: 1009, int8: 1016, date: 1182, numeric: 1231 } as Record<
  'text' | 'int8' | 'date' | 'numeric',
  number
>;
const parseTexts: (value: string) => (string | null)[] = getTypeParser(arrayOf.text);
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.INT8, Number);
setTypeParser(arrayOf.date, parseTexts);
setTypeParser(arrayOf.numeric, parseTexts);
setTypeParser(arrayOf.int8, (value) => parseTexts(value).map((item) => (item === null ? null : Number(item))));

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function sessionOn(client: pg.Pool | pg.PoolClient): Session {
  return {
    orm: drizzle(client),
    query: async (text, values) => (await client.query({ text, values, name: values && statementName(text) })).rows,
  };
}

// A lost connection also fails its query, or is simply dropped when idle; unheard, the event would end the process.
const ignoreLostConnection = () => undefined;

async function subscribe(
  config: pg.ClientConfig,
  ...[channel, onPayload, onResume]: Parameters<Database['listen']>
): Promise<() => Promise<void>> {
  let stopped = false;
  let retry: NodeJS.Timeout | undefined;
  let client: pg.Client;

  async function connect() {
    client = new pg.Client(config);
    client.on('error', ignoreLostConnection).on('notification', ({ payload }) => onPayload(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnect);
  }

  function reconnect() {
    if (!stopped) retry = setTimeout(() => void connect().then(onResume, reconnect), RECONNECT_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export function connectPostgres(url: string): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'tasmee',
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
  const pool = new pg.Pool({ ...config, idleTimeoutMillis: 300_000 });
  const { onNotice, journalNotices } = noticeCounter();
  pool
    .on('error', ignoreLostConnection)
    .on('connect', (client) => client.on('error', ignoreLostConnection).on('notice', onNotice));
  // One session a connection, so that Drizzle keeps its cache of column names.
  const sessions = new WeakMap<pg.PoolClient, Session>();
  const subscriptions = new Set<() => Promise<void>>();

  return {
    kind: 'postgres',
    ...sessionOn(pool),
    journalNotices,
    async transaction(work, options) {
      const client = await pool.connect();
      const session = sessions.get(client) ?? sessionOn(client);
      sessions.set(client, session);
      let broken = false;
      try {
        await client.query(options?.snapshot ? `begin ${SNAPSHOT_MODE}` : 'begin');
        const result = await work(session);
        // After a statement's error was caught, PostgreSQL answers a commit by rolling back, without an error.
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('Transaction was rolled back instead of committed');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async listen(...listener) {
      const stop = await subscribe(config, ...listener);
      subscriptions.add(stop);
      return async () => {
        if (subscriptions.delete(stop)) await stop();
      };
    },
    async close() {
      const stops = [...subscriptions];
      subscriptions.clear();
      await Promise.all(stops.map((stop) => stop()));
      if (!pool.ending) await pool.end();
    },
  };
}
