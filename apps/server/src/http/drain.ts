import { once } from 'node:events';
import type { Server } from 'node:http';

const GRACE_MS = 10_000;

/** Stops listening and lets the requests under way finish. Left alone, a kept-alive connection could hold it open. */
export async function drain(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(cutOff);
}
