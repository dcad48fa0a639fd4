import type { LinkHolder } from '@tasmee/contract';
import { socketTransport, type ChatTransport } from '@tasmee/contract/chat/transport';
import type { Progress } from '@tasmee/contract/schemas/progress';
import { localDay } from '@tasmee/rules';
import { locale } from './words';

const serverUrl = new URL('..', location.href).href.slice(0, -1);
// Messengers add punctuation and direction marks to the end of a pasted link.
const token = /[\w-]*/.exec(location.hash.slice(1))![0];

/** Aborts once the server has turned the link away. */
export const access = new AbortController();

async function read<Reply>(path: string): Promise<Reply> {
  const headers = { Authorization: `Bearer ${token}`, 'X-Locale': locale };
  const response = await fetch(serverUrl + path, { headers, signal: access.signal });
  if (response.status === 401) access.abort();
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.json();
}

export const readHolder = () => read<LinkHolder>('/me/link');

export const readProgress = () => read<Progress>(`/me/progress?date=${localDay(new Date())}`);

/** `check` runs before each attempt. A socket can outlive its network, so the browser's word on that comes first. */
export const transportAfter =
  (check: () => Promise<unknown>): ChatTransport =>
  (listener) => {
    const open = socketTransport({ serverUrl, locale, token: () => check().then(() => token) });
    let line = open(listener);
    function follow() {
      line.close();
      if (navigator.onLine) line = open(listener);
      else listener.onDrop();
    }
    const following = new AbortController();
    for (const change of ['online', 'offline']) addEventListener(change, follow, { signal: following.signal });
    return {
      send: (frame) => line.send(frame),
      close() {
        following.abort();
        line.close();
      },
    };
  };
