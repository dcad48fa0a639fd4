import type { LinkHolder } from '@tasmee/contract';
import { retryWait } from '@tasmee/contract/chat/transport';
import { localeAfter } from '@tasmee/rules';
import { element, part } from './dom';
import { access, readHolder, readProgress, transportAfter } from './link';
import { drawProgress } from './progress-view';
import { openThread } from './threads';
import { controls, drawFrame, drawRevoked, drawTab, say } from './view';
import { locale, words } from './words';

const REFRESH_MS = 30_000;

function addressWith(name: string, value: string) {
  const address = new URL(location.href);
  address.searchParams.set(name, value);
  return address;
}

let threads: ReturnType<typeof openThread>[] | undefined;

function followHolder({ conversations }: LinkHolder) {
  for (const { id, heardAt } of conversations) {
    const thread = threads?.find((each) => each.id === id);
    if (thread) thread.markUnread(heardAt);
    // A student who has moved has another group.
    else location.reload();
  }
}

function openTabs(holder: LinkHolder) {
  const transport = transportAfter(() => readHolder().then(followHolder));
  threads = holder.conversations.map((conversation) => openThread(conversation, holder, transport));
  const views = [{ name: 'progress', tab: element('button', {}, words.progress), show: null }, ...threads];
  let leave: (() => void) | undefined;
  for (const { name, tab, show } of views) {
    tab.onclick = () => {
      if (tab.getAttribute('aria-pressed') === 'true') return;
      leave?.();
      drawTab(tab, !!show);
      leave = show?.();
      // A reload, or a change of language, then stays here.
      history.replaceState(null, '', addressWith('view', name));
    };
  }
  controls.tabs.append(...views.map(({ tab }) => tab));
  controls.tabs.hidden = false;
  const asked = new URLSearchParams(location.search).get('view');
  (views.find(({ name }) => name === asked) ?? views[0]!).tab.click();
}

let timer: ReturnType<typeof setTimeout> | undefined;

async function refresh(failures = 0) {
  clearTimeout(timer);
  if (threads && document.hidden) return;
  const replies = await Promise.all([readHolder(), readProgress()]).catch(() => null);
  if (access.signal.aborted) return;
  if (replies) {
    const [holder, progress] = replies;
    drawProgress(progress);
    if (!threads) openTabs(holder);
    followHolder(holder);
  }
  // An open thread tells of its own line.
  if (part('scroller').hidden) say(replies ? '' : words.offline);
  clearTimeout(timer);
  timer = setTimeout(() => void refresh(replies ? 0 : failures + 1), replies ? REFRESH_MS : retryWait(failures));
}

drawFrame();
access.signal.addEventListener('abort', drawRevoked);
controls.language.onclick = () => location.replace(addressWith('lang', localeAfter(locale)));
// A sibling's link differs only in its fragment.
onhashchange = () => location.reload();
document.onvisibilitychange = () => void refresh();
void refresh();
