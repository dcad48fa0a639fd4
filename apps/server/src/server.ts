import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { loadSigningKey } from './accounts/access-tokens';
import { createApp } from './app';
import { serveChat } from './chat/sockets';
import { drain } from './http/drain';
import type { ServerOptions, Services } from './services';
import { settleSetting } from './settings';

export interface RunningServer {
  url: string;
  /** Lets the requests under way finish. The database stays open. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, logger, host, now = Date.now } = options;
  const signingKey = await loadSigningKey(database);
  await settleSetting(database, 'epoch', randomUUID());

  // An admin's sync cursor holds a few bytes for each of the facility's circles.
  const http = createServer({ maxHeaderSize: 128 * 1024 }).listen(options.port, host);
  await once(http, 'listening');
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`;

  const services: Services = { database, logger, options, now, signingKey, publicUrl: options.publicUrl ?? url };
  http.on('request', createApp(services));
  const stopChat = await serveChat(http, services);
  return { url, close: () => Promise.all([stopChat(), drain(http)]).then(() => undefined) };
}
