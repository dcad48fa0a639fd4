import type { LinkHolder } from '@tasmee/contract';
import { ChatThread } from '@tasmee/contract/chat/thread';
import { retryWait, socketTransport } from '@tasmee/contract/chat/transport';
import { controls, drawFrame, drawRevoked, drawThread, say, showLatest, textIn } from './view';
import { locale, words } from './words';

const serverUrl = new URL('..', location.href).href.slice(0, -1);
// Messengers add punctuation and direction marks to the end of a pasted link.
const token = /[\w-]*/.exec(location.hash.slice(1))![0];

class Revoked extends Error {}

async function readHolder(): Promise<LinkHolder> {
  const response = await fetch(`${serverUrl}/me/link`, { headers: { Authorization: `Bearer ${token}` } });
  if (response.status === 401) throw new Revoked();
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.json();
}

function showThreads(holder: LinkHolder) {
  let leave = () => {};

  async function checkedToken() {
    const current = await readHolder().catch((error: unknown) => {
      if (error instanceof Revoked) {
        leave();
        onoffline = ononline = null;
        drawRevoked();
      }
      throw error;
    });
    // A student who has moved has another group.
    if (current.conversations.at(-1)?.id !== holder.conversations.at(-1)?.id) location.reload();
    return token;
  }

  function show(thread: ChatThread, tab: HTMLElement) {
    leave();
    for (const other of controls.threads.children) other.setAttribute('aria-pressed', String(other === tab));
    const unsubscribe = thread.subscribe(() => drawThread(thread.get(), holder));
    const disconnect = thread.connect(socketTransport({ serverUrl, locale, token: checkedToken }));
    leave = () => {
      unsubscribe();
      disconnect();
    };
    onoffline = disconnect;
    ononline = () => show(thread, tab);
    controls.earlier.onclick = () => thread.loadEarlier();
    controls.draft.oninput = () => thread.type(controls.draft.value);
    controls.composer.onsubmit = (event) => {
      event.preventDefault();
      thread.send();
      controls.draft.focus();
      showLatest();
    };
  }

  const tabs = holder.conversations.map(({ id, kind }) => {
    const tab = textIn('button', words[kind]);
    const thread = new ChatThread(id);
    tab.onclick = () => show(thread, tab);
    return tab;
  });
  controls.threads.append(...tabs);
  controls.threads.hidden = false;
  tabs[0]?.click();
}

function start(failures = 0) {
  readHolder().then(showThreads, (error: unknown) => {
    if (error instanceof Revoked) return drawRevoked();
    say(words.offline);
    setTimeout(start, retryWait(failures), failures + 1);
  });
}

drawFrame();
controls.language.onclick = () => (location.search = `lang=${locale === 'ar' ? 'en' : 'ar'}`);
// A sibling's link differs only in its fragment.
onhashchange = () => location.reload();
start();
