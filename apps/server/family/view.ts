import type { ChatMessage, LinkHolder } from '@tasmee/contract';
import { piecesOf } from '@tasmee/contract/chat/addresses';
import type { PendingMessage, ThreadState } from '@tasmee/contract/chat/thread';
import { LANGUAGES, localeAfter } from '@tasmee/rules';
import { element, isolated, part } from './dom';
import { datesAs, locale, words } from './words';

export const controls = {
  language: part('language'),
  tabs: part('tabs'),
  earlier: part<HTMLButtonElement>('earlier'),
  composer: part('composer'),
  draft: part<HTMLTextAreaElement>('draft'),
  send: part<HTMLButtonElement>('send'),
};

const moment = datesAs({ dateStyle: 'medium', timeStyle: 'short' });

function paragraphOf(message: string) {
  const pieces = piecesOf(message).map(({ text, href }) =>
    href ? element('a', { href, target: '_blank', rel: 'noreferrer' }, text) : text,
  );
  return element('p', { dir: 'auto' }, ...pieces);
}

function bubbleOf({ senderId, senderRole, senderName, text, sentAt }: ChatMessage, holder: LinkHolder) {
  const isOwn = senderId === holder.studentId && senderRole === holder.member;
  const sender = senderRole === 'parent' ? words.parentOf(isolated(senderName)) : senderName || words.formerTeacher;
  const time = element('time', {}, moment.format(new Date(sentAt)));
  return element('article', { class: isOwn ? 'own' : '' }, !isOwn && element('b', {}, sender), paragraphOf(text), time);
}

const pendingBubble = ({ text }: PendingMessage) =>
  element('article', { class: 'own' }, paragraphOf(text), element('time', {}, words.sending));

let bubbles = new Map<string, HTMLElement>();

/** Leaves the bubbles that are already there, so that a screen reader announces only new and corrected ones. */
function drawMessages({ messages, pending }: ThreadState, holder: LinkHolder) {
  const entry = (key: string, make: () => HTMLElement) => [key, bubbles.get(key) ?? make()] as const;
  const wanted = new Map([
    ...messages.map((message) => entry(message.id + message.senderId + message.text, () => bubbleOf(message, holder))),
    ...pending.map((message) => entry(message.clientId, () => pendingBubble(message))),
  ]);
  for (const [key, bubble] of bubbles) if (!wanted.has(key)) bubble.remove();
  bubbles = wanted;
  const list = part('messages');
  let next = list.firstElementChild;
  for (const bubble of wanted.values()) {
    if (bubble === next) next = next.nextElementSibling;
    else list.insertBefore(bubble, next);
  }
}

export const say = (notice: string) => (part('notice').textContent = notice);

export function drawFrame(): void {
  Object.assign(document.documentElement, { lang: locale, dir: LANGUAGES[locale].direction });
  document.title = part('name').textContent = words.title;
  part('vacant').textContent = words.vacant;
  controls.language.lang = localeAfter(locale);
  controls.language.textContent = LANGUAGES[localeAfter(locale)].name;
  controls.earlier.textContent = words.earlier;
  controls.send.textContent = words.send;
  controls.draft.placeholder = words.message;
  controls.draft.setAttribute('aria-label', words.message);
  say(words.connecting);
}

/** Shows the child's progress or a thread, and marks the tab that led to it. */
export function drawTab(tab: HTMLElement, isThread: boolean): void {
  for (const other of controls.tabs.children) other.setAttribute('aria-pressed', String(other === tab));
  part('progress').hidden = isThread;
  part('scroller').hidden = controls.composer.hidden = !isThread;
  say('');
}

export function drawUnread(tab: HTMLElement, isUnread: boolean): void {
  tab.classList.toggle('unread', isUnread);
  tab.setAttribute('aria-label', tab.textContent + (isUnread ? LANGUAGES[locale].comma + words.unread : ''));
}

export function drawThread(state: ThreadState, holder: LinkHolder): void {
  const { status, messages, pending, draft } = state;
  const live = status === 'live';
  say(state.refusal ?? (live ? '' : status === 'connecting' ? words.connecting : words.offline));
  drawMessages(state, holder);
  part('vacant').hidden = !live || messages.length + pending.length > 0;
  controls.earlier.hidden = !live || !state.more;
  if (controls.draft.value !== draft) controls.draft.value = draft;
  controls.draft.dir = draft ? 'auto' : document.dir;
  controls.draft.disabled = !live;
  controls.send.disabled = !live || draft.trim() === '';
}

export const showLatest = () => part('scroller').scrollTo({ top: 0 });

export function drawRevoked(): void {
  part('name').textContent = words.title;
  for (const id of ['place', 'tabs', 'progress', 'scroller', 'composer']) part(id).remove();
  say(words.revoked);
}
