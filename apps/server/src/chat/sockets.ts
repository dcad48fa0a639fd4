import type { Reader } from '@tasmee/contract';
import { LIMITS, LOCALES } from '@tasmee/rules';
import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { RIGHTS_CHANNEL } from '../access/rights';
import { identifyCaller } from '../accounts/caller';
import { loggable } from '../http/errors';
import type { Services } from '../services';
import { CLOSE, Connection } from './connection';
import { Hub } from './hub';
import { openLink, teacherAsMember, type ChatMember } from './members';
import { MESSAGE_CHANNEL } from './messages';

/** Under the minute after which proxies drop a quiet connection. */
const PULSE_MS = 25_000;
const GOODBYE_MS = 1000;

async function admit(services: Services, query: URLSearchParams): Promise<[ChatMember, Reader] | null> {
  const token = query.get('token') ?? undefined;
  const locale = LOCALES.find((known) => known === query.get('locale'));
  const caller = await identifyCaller(services, token);
  if (caller)
    return [teacherAsMember(caller), { locale: locale ?? caller.teacher.locale, gender: caller.teacher.gender }];
  const link = await openLink(services.database, token);
  return link && [link, { locale: locale ?? 'en' }];
}

const turnAway = (stream: Duplex, status: number) =>
  void stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () => stream.destroy());

/** Serves `/chat`. The function that it gives closes every socket. */
export async function serveChat(http: Server, services: Services): Promise<() => Promise<void>> {
  const { database, logger } = services;
  const hub = new Hub(services);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: LIMITS.jsonBytes });
  const afterGap = () => hub.abandon(hub.all());
  const subscriptions = [
    await database.listen(MESSAGE_CHANNEL, (payload) => hub.onMessage(payload), afterGap),
    await database.listen(RIGHTS_CHANNEL, (facilityId) => hub.onRightsChanged(facilityId), afterGap),
  ];

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/chat') return turnAway(stream, 404);
    const admitted = await admit(services, new URLSearchParams(query));
    if (!admitted) return turnAway(stream, 401);
    sockets.handleUpgrade(request, stream, head, (socket) => hub.add(new Connection(hub, socket, ...admitted)));
  }

  http.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    upgrade(request, stream, head).catch((error: unknown) => {
      logger.error({ error: loggable(error) }, 'chat failed');
      turnAway(stream, 503);
    });
  });

  const pulse = setInterval(() => {
    hub.pace.forgetIdle();
    for (const connection of hub.all()) connection.checkPulse();
  }, PULSE_MS);

  return async () => {
    hub.stopped = true;
    clearInterval(pulse);
    for (const connection of hub.all()) connection.close(CLOSE.stopping);
    const cutOff = setTimeout(() => sockets.clients.forEach((socket) => socket.terminate()), GOODBYE_MS);
    await new Promise((resolve) => sockets.close(resolve));
    clearTimeout(cutOff);
    await Promise.all(subscriptions.map((stop) => stop()));
  };
}
