import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { piecesOf } from './addresses';
import { ChatThread, PATIENCE_MS } from './thread';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const stored = (id, fields = {}) => ({ id, text: id, clientId: null, sentAt: `2027-01-0${id}`, ...fields });

/** A thread whose server is the test. */
function scene(kept = {}) {
  const lines = [];
  const device = { kept };
  const transport = (listener) => {
    const line = { ...listener, sent: [], closed: false };
    lines.push(line);
    return { send: (frame) => line.sent.push(frame), close: () => (line.closed = true) };
  };
  const thread = new ChatThread('c', { transport, kept, keep: async (unsent) => void (device.kept = unsent) });
  const hear = (frame) => lines.at(-1).onFrame(frame);
  function join(messages = [], more = false) {
    lines.at(-1).onOpen();
    hear({ type: 'history', messages, more });
  }
  async function say(text) {
    thread.type(text);
    thread.send();
    await vi.advanceTimersByTimeAsync(0);
  }
  const posted = () => lines.flatMap(({ sent }) => sent).filter(({ type }) => type === 'message');
  return { thread, lines, device, hear, join, say, posted };
}

test('messages outlast their screen and a stalled line, and go in order under the same ids', async () => {
  const { thread, lines, device, hear, join, say, posted } = scene();
  const leave = thread.show();
  join();
  await say('One');
  await say('Two');
  leave();
  await vi.advanceTimersByTimeAsync(PATIENCE_MS);
  join();
  const [first, again] = posted();
  expect(again).toEqual(first);
  hear(stored('1', first));
  hear(stored('2', posted()[2]));
  expect(posted().map(({ text }) => text)).toEqual(['One', 'One', 'Two']);
  expect(device.kept).toEqual({ draft: '', pending: [] });
  expect(lines.map(({ closed }) => closed)).toEqual([true, true]);
});

test('after a restart, only what the history lacks is sent', () => {
  const pending = ['a', 'b'].map((clientId) => ({ clientId, text: clientId }));
  const { join, posted } = scene({ pending });
  join([stored('1', { clientId: 'a' })]);
  expect(posted()).toMatchObject([{ clientId: 'b' }]);
});

test('a refused message returns to the draft', async () => {
  const { thread, hear, join, say } = scene();
  thread.show();
  join();
  await say('Too long');
  thread.type('Next');
  hear({ type: 'error', code: 'invalid', message: 'No' });
  expect(thread.get()).toMatchObject({ status: 'live', draft: 'Too long\nNext', pending: [], refusal: 'No' });
});

test('a correction keeps its place, also on a page that is not loaded, and a withdrawal leaves', () => {
  const { thread, hear, join } = scene();
  thread.show();
  join([stored('2'), stored('3'), stored('4')], true);
  for (const id of ['1', '2']) hear({ type: 'message', ...stored(id, { text: 'Corrected' }) });
  hear({ type: 'withdrawn', id: '3' });
  expect(thread.get().messages.map(({ text }) => text)).toEqual(['Corrected', '4']);
});

test.each([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['الرابط https://example.org/67، ثم (www.example.org)', ['https://example.org/67', 'https://www.example.org']],
  ['هل فتحتم https://example.org/67؟', ['https://example.org/67']],
  ['javascript:alert(1) file:///notes a@example.org 2.5\r\nend', []],
])('the web addresses of %s', (message, addresses) => {
  const pieces = piecesOf(message);
  expect(pieces.flatMap(({ href }) => href ?? [])).toEqual(addresses);
  expect(pieces.map(({ text }) => text).join('')).toBe(message);
});
