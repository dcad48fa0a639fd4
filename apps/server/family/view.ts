import type { ChatMessage, LinkHolder } from '@tasmee/contract';
import type { ThreadState } from '@tasmee/contract/chat/thread';
import { locale, words } from './words';

const part = <Part extends HTMLElement>(id: string) => document.getElementById(id) as Part;

export const controls = {
  language: part('language'),
  threads: part('threads'),
  earlier: part<HTMLButtonElement>('earlier'),
  composer: part('composer'),
  draft: part<HTMLTextAreaElement>('draft'),
  send: part<HTMLButtonElement>('send'),
};

/** Everything that people wrote enters the page here, as text. */
export const textIn = <Tag extends keyof HTMLElementTagNameMap>(tag: Tag, text: string) =>
  Object.assign(document.createElement(tag), { textContent: text });

const moment = new Intl.DateTimeFormat(`${locale}-u-nu-latn-ca-gregory`, { dateStyle: 'medium', timeStyle: 'short' });

function bubbleOf(message: ChatMessage, holder: LinkHolder): HTMLElement {
  const { senderId, senderRole, senderName, text, sentAt } = message;
  const bubble = Object.assign(document.createElement('article'), { id: message.id });
  if (senderId === holder.studentId && senderRole === holder.member) bubble.className = 'own';
  else bubble.append(textIn('b', senderRole === 'parent' ? words.parentOf(`\u2068${senderName}\u2069`) : senderName));
  bubble.append(Object.assign(textIn('p', text), { dir: 'auto' }), textIn('time', moment.format(new Date(sentAt))));
  return bubble;
}

/** Leaves the bubbles that are already there, so that a screen reader announces only the new ones. */
function drawMessages(messages: ChatMessage[], holder: LinkHolder) {
  const list = part('messages');
  const wanted = new Set(messages.map(({ id }) => id));
  for (const bubble of [...list.children]) if (!wanted.has(bubble.id)) bubble.remove();
  let next = list.firstElementChild;
  for (const message of messages) {
    if (next?.id === message.id) next = next.nextElementSibling;
    else list.insertBefore(bubbleOf(message, holder), next);
  }
}

export const say = (notice: string) => (part('notice').textContent = notice);

export function drawFrame(): void {
  Object.assign(document.documentElement, { lang: locale, dir: locale === 'ar' ? 'rtl' : 'ltr' });
  document.title = part('name').textContent = words.title;
  part('vacant').textContent = words.vacant;
  controls.language.textContent = words.otherLanguage;
  controls.earlier.textContent = words.earlier;
  controls.send.textContent = words.send;
  controls.draft.placeholder = words.message;
  controls.draft.setAttribute('aria-label', words.message);
  say(words.connecting);
}

export function drawThread({ status, messages, draft, ...state }: ThreadState, holder: LinkHolder): void {
  const live = status === 'live';
  part('name').textContent = holder.studentName;
  say(live ? (state.refusal ?? '') : status === 'connecting' ? words.connecting : words.offline);
  drawMessages(messages, holder);
  part('vacant').hidden = !live || messages.length > 0;
  controls.earlier.hidden = !live || !state.more;
  controls.composer.hidden = false;
  if (controls.draft.value !== draft) controls.draft.value = draft;
  controls.draft.dir = draft ? 'auto' : document.dir;
  controls.draft.disabled = !live;
  controls.send.disabled = !live || state.sending || draft.trim() === '';
}

export const showLatest = () => part('scroller').scrollTo({ top: 0 });

export function drawRevoked(): void {
  part('name').textContent = words.title;
  for (const gone of [controls.threads, controls.composer, part('scroller')]) gone.remove();
  say(words.revoked);
}
