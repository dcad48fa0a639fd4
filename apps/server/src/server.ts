import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { openJournal } from '@tasmee/db';
import { loadSigningKey } from './accounts/access-tokens';
import { Quota } from './accounts/quota';
import { createApp } from './app';
import { serveChat } from './chat/sockets';
import { drain } from './http/drain';
import { loggable } from './http/errors';
import type { ServerOptions, Services } from './services';
import { settleSetting } from './settings';

/** Changes that no request of this process waits for, such as another's, reach its journal this soon. */
const JOURNAL_MS = 5000;

export interface RunningServer {
  url: string;
  /** Lets the requests under way finish. The database stays open. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, logger, host, now = Date.now } = options;
  const signingKey = await loadSigningKey(database);
  await settleSetting(database, 'epoch', randomUUID());
  const journal = options.journalFolder ? await openJournal(database, options.journalFolder) : undefined;

  // A sync cursor that the first release gave to an admin holds a few bytes for each of the facility's circles.
  const http = createServer({ maxHeaderSize: 128 * 1024 }).listen(options.port, host);
  await once(http, 'listening');
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`;

  const quota = new Quota(options.storedMbPerHour);
  const services: Services = {
    database,
    logger,
    options,
    now,
    signingKey,
    quota,
    journal,
    publicUrl: options.publicUrl ?? url,
  };
  http.on('request', createApp(services));
  const stopChat = await serveChat(http, services);
  const catchUp = () => journal?.catchUp().catch((error) => logger.error({ error: loggable(error) }, 'journal failed'));
  const timer = setInterval(catchUp, JOURNAL_MS).unref();

  async function close() {
    clearInterval(timer);
    await Promise.all([stopChat(), drain(http)]);
    await catchUp();
  }
  return { url, close };
}
