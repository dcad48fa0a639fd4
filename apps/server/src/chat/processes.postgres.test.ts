import { ChatThread } from '@tasmee/contract/chat/thread';
import { socketTransport } from '@tasmee/contract/chat/transport';
import { createPostgresDatabase } from '@tasmee/db/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { clientOf, ok, worldAt } from '../testing';
import { openChat } from '../testing/chat';
import { launchServer } from '../testing/process';

const patiently = { timeout: 40_000 };

test('two processes are one chat, and killing one under load loses and repeats nothing', async () => {
  const env = { DATABASE_URL: await createPostgresDatabase(process.env.TEST_DATABASE_URL) };
  const [first, second] = await Promise.all([launchServer({ env }), launchServer({ env })]);
  onTestFinished(() => Promise.all([first.stop(), second.stop()]));
  const { admin, enrol } = await worldAt(first.url).centre();
  const { id } = await enrol();
  const link = await ok(admin.post(`/students/${id}/parent-link`));
  const parent = await openChat(second.url, link.token);
  await parent.join(id);

  const texts = Array.from({ length: 80 }, (_, index) => `m${index}`);
  const sendAll = (chat) =>
    texts.forEach((text) => chat.send({ type: 'message', conversationId: id, text, clientId: text }));
  const doomed = await openChat(first.url, admin.accessToken);
  sendAll(doomed);
  await parent.next();
  await first.stop('SIGKILL');
  const survivor = await openChat(second.url, admin.accessToken);
  sendAll(survivor);
  await vi.waitFor(() => expect(survivor.heard).toHaveLength(texts.length), patiently);
  await vi.waitFor(
    () =>
      expect(
        parent.heard
          .slice(1)
          .map(({ text }) => text)
          .sort(),
      ).toEqual(texts.toSorted()),
    patiently,
  );

  // The app's own client keeps trying the dead process, and catches up once it is back.
  vi.stubGlobal('WebSocket', WebSocket);
  const transport = socketTransport({ serverUrl: first.url, locale: 'en', token: async () => admin.accessToken });
  const thread = new ChatThread(id, { transport, kept: {}, keep: async () => {} });
  onTestFinished(thread.show());
  await vi.waitFor(() => expect(thread.get().status).toBe('offline'), patiently);
  await first.start();
  await vi.waitFor(() => expect(thread.get().messages.at(-1)?.text).toBe('m79'), patiently);

  await ok(clientOf(first.url, admin.accessToken).delete(`/students/${id}/parent-link`));
  expect(await parent.closed).toBe(4401);
}, 120_000);
