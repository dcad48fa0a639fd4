import type { ChatMessage, ServerFrame } from '../schemas/conversations';
import type { ChatTransport, Line } from './transport';

export interface PendingMessage {
  clientId: string;
  text: string;
  writtenAt: string;
}

/** What the server does not have yet, and the device must keep. */
export interface Unsent {
  draft: string;
  /** Oldest first. Each stays until the server's copy arrives. */
  pending: PendingMessage[];
}

export interface ThreadState extends Unsent {
  /** `barred`: the conversation is not, or no longer, this member's. */
  status: 'connecting' | 'live' | 'offline' | 'barred';
  /** Oldest first. */
  messages: ChatMessage[];
  more: boolean;
  loadingEarlier: boolean;
  /** Why the server refused the last frame, ready to show. */
  refusal: string | null;
}

interface Parts {
  transport: ChatTransport;
  /** What `keep` was last given. */
  kept: Partial<Unsent>;
  /** Never rejects. */
  keep: (unsent: Unsent) => Promise<void>;
}

/** How long a line may leave a frame unanswered before it is opened afresh. It doubles, in case the line is just slow. */
export const PATIENCE_MS = 8000;
const MOST_PATIENCE_MS = 64_000;

const NOTHING_SHOWN = {
  status: 'connecting' as const,
  messages: [],
  more: false,
  loadingEarlier: false,
  refusal: null,
};

/**
 * One conversation as a member sees it. The teacher's app and the family's page both draw this.
 * It holds a line while it is shown or has something to send, and sends one message at a time to keep their order.
 */
export class ChatThread {
  private state: ThreadState;
  private readonly listeners = new Set<() => void>();
  private line: Line | undefined;
  private viewers = 0;
  private closed = false;
  private inFlight: string | undefined;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private patience = PATIENCE_MS;

  constructor(
    private readonly conversationId: string,
    private readonly parts: Parts,
  ) {
    const { draft = '', pending = [] } = parts.kept;
    this.state = { ...NOTHING_SHOWN, draft, pending };
    this.holdLine();
  }

  readonly get = (): ThreadState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** It is on screen until the returned function is called. */
  show(): () => void {
    this.viewers++;
    this.holdLine();
    return () => {
      this.viewers--;
      this.holdLine();
    };
  }

  /** For good: the sign-in or the link has ended. */
  close(): void {
    this.closed = true;
    this.holdLine();
  }

  type(draft: string): void {
    void this.change({ draft, refusal: null });
  }

  send(): void {
    const { status, draft: text, pending } = this.state;
    if (status !== 'live' || text.trim() === '') return;
    const clientId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const message = { clientId, text, writtenAt: new Date().toISOString() };
    // Kept first: after a restart, its text must not be both sent and still in the draft.
    void this.change({ draft: '', pending: [...pending, message], refusal: null }).then(() => this.transmit());
  }

  loadEarlier(): void {
    const { status, more, loadingEarlier, messages } = this.state;
    if (status !== 'live' || !more || loadingEarlier) return;
    this.update({ loadingEarlier: true });
    this.line?.send({ type: 'earlier', conversationId: this.conversationId, before: messages[0]!.id });
  }

  /** Tells the server that the teacher has seen what is shown. */
  markRead(): void {
    const last = this.state.messages.filter(({ unread }) => unread).at(-1);
    if (last) this.line?.send({ type: 'read', conversationId: this.conversationId, upTo: last.id });
  }

  private holdLine() {
    const isWanted = !this.closed && (this.viewers > 0 || this.state.pending.length > 0);
    if (isWanted === !!this.line) return;
    if (isWanted) return this.openLine();
    this.closeLine();
    // A praise may be withdrawn while nobody listens.
    this.update(NOTHING_SHOWN);
  }

  private openLine() {
    const line = this.parts.transport({
      onOpen: () => {
        line.send({ type: 'join', conversationId: this.conversationId });
        this.expectAnswer();
      },
      onFrame: (frame) => this.receive(frame),
      onDrop: () => {
        this.expectNothing();
        this.update({ status: 'offline', loadingEarlier: false });
      },
    });
    this.line = line;
  }

  private closeLine() {
    this.expectNothing();
    this.line?.close();
    this.line = undefined;
  }

  private expectAnswer() {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => {
      this.patience = Math.min(2 * this.patience, MOST_PATIENCE_MS);
      this.closeLine();
      this.openLine();
    }, this.patience);
  }

  private expectNothing() {
    clearTimeout(this.watchdog);
    this.inFlight = undefined;
  }

  private transmit() {
    const [next] = this.state.pending;
    if (!next || this.inFlight || this.state.status !== 'live' || !this.line) return;
    this.inFlight = next.clientId;
    this.expectAnswer();
    this.line.send({ type: 'message', conversationId: this.conversationId, text: next.text, clientId: next.clientId });
  }

  private receive(frame: ServerFrame) {
    const { messages } = this.state;
    switch (frame.type) {
      case 'history':
        this.expectNothing();
        // It replaces what was shown: after a long gap, keeping both would leave a hole between them.
        return this.showStored({ status: 'live', messages: frame.messages, more: frame.more, loadingEarlier: false });
      case 'earlier':
        return this.update({ messages: [...frame.messages, ...messages], more: frame.more, loadingEarlier: false });
      case 'message':
        if (frame.clientId === this.inFlight) {
          this.expectNothing();
          this.patience = PATIENCE_MS;
        }
        return this.showStored({ messages: this.placed(frame) }, [frame]);
      case 'withdrawn':
        return this.update({ messages: messages.filter(({ id }) => id !== frame.id) });
      case 'error':
        return this.takeBack(frame.code === 'not_found', frame.message);
    }
  }

  /** A correction takes its message's place, which may be on a page that was not loaded. */
  private placed(message: ChatMessage): ChatMessage[] {
    const { messages, more } = this.state;
    if (messages.some(({ id }) => id === message.id))
      return messages.map((shown) => (shown.id === message.id ? message : shown));
    return more && message.sentAt < messages[0]!.sentAt ? messages : [...messages, message];
  }

  private showStored(shown: Partial<ThreadState> & Pick<ThreadState, 'messages'>, stored = shown.messages) {
    const pending = this.state.pending.filter(({ clientId }) => !stored.some((each) => each.clientId === clientId));
    if (pending.length < this.state.pending.length) void this.change({ ...shown, pending });
    else this.update(shown);
    this.transmit();
  }

  /** What the server refused goes back into the draft, with what waited behind it. */
  private takeBack(isBarred: boolean, refusal: string) {
    const { status, pending, draft } = this.state;
    this.expectNothing();
    const texts = [...pending.map(({ text }) => text), draft].filter(Boolean);
    const told = { status: isBarred ? 'barred' : status, refusal, loadingEarlier: false };
    void this.change({ ...told, pending: [], draft: texts.join('\n') });
  }

  /** An update of what the device keeps. */
  private change(change: Partial<ThreadState>): Promise<void> {
    this.update(change);
    const { draft, pending } = this.state;
    this.holdLine();
    return this.parts.keep({ draft, pending });
  }

  private update(change: Partial<ThreadState>) {
    this.state = { ...this.state, ...change };
    for (const listener of [...this.listeners]) listener();
  }
}
