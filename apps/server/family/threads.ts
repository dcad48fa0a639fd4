import type { LinkHolder } from '@tasmee/contract';
import { ChatThread, type Unsent } from '@tasmee/contract/chat/thread';
import type { ChatTransport } from '@tasmee/contract/chat/transport';
import { element } from './dom';
import { access } from './link';
import { controls, drawThread, drawUnread, showLatest } from './view';
import { words } from './words';

type Conversation = LinkHolder['conversations'][number];

/** `seenAt` is the time of the latest message that was on screen. */
type Kept = Partial<Unsent & { seenAt: string }>;

// A browser that is set to keep nothing throws. The page then works on, from memory.
function recall(key: string): Kept {
  try {
    return JSON.parse(localStorage.getItem(key) ?? '{}') as Kept;
  } catch {
    return {};
  }
}

function remember(key: string, change: Kept) {
  try {
    localStorage.setItem(key, JSON.stringify({ ...recall(key), ...change }));
  } catch {
    return;
  }
}

/** One of the link's conversations, with its tab. What is unsent or unread is kept in this browser. */
export function openThread({ id, kind }: Conversation, holder: LinkHolder, transport: ChatTransport) {
  const key = `family ${holder.studentId} ${holder.member} ${id}`;
  const kept = recall(key);
  const keep = (unsent: Unsent) => Promise.resolve(remember(key, unsent));
  const thread = new ChatThread(id, { transport, kept, keep });
  access.signal.addEventListener('abort', () => thread.close());
  const tab = element('button', {}, words[kind]);
  let seenAt = kept.seenAt ?? '';

  function draw() {
    if (access.signal.aborted) return;
    drawThread(thread.get(), holder);
    const latest = thread.get().messages.at(-1)?.sentAt ?? '';
    if (latest > seenAt) remember(key, { seenAt: (seenAt = latest) });
    if (thread.get().status === 'live') drawUnread(tab, false);
  }

  /** Gives the way to leave it. */
  function show() {
    const stops = [thread.subscribe(draw), thread.show()];
    controls.earlier.onclick = () => thread.loadEarlier();
    controls.draft.oninput = () => thread.type(controls.draft.value);
    controls.composer.onsubmit = (event) => {
      event.preventDefault();
      thread.send();
      controls.draft.focus();
      showLatest();
    };
    draw();
    return () => stops.forEach((stop) => stop());
  }

  return {
    id,
    name: kind,
    tab,
    show,
    markUnread: (heardAt: string | null) => drawUnread(tab, (heardAt ?? '') > seenAt),
  };
}
