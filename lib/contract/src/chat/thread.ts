import type { ChatMessage, ServerFrame } from '../schemas/conversations';
import type { ChatTransport, Line } from './transport';

export interface ThreadState {
  /** `barred`: the conversation is not, or no longer, this member's. */
  status: 'connecting' | 'live' | 'offline' | 'barred';
  /** Oldest first. */
  messages: ChatMessage[];
  more: boolean;
  loadingEarlier: boolean;
  draft: string;
  /** A message awaits the server's copy. Its text stays in the draft until then, so it is never lost. */
  sending: boolean;
  /** Why the server refused the last frame, ready to show. */
  refusal: string | null;
}

/** One conversation as a member sees it. The teacher's app and the family's page both draw this. */
export class ChatThread {
  private state: ThreadState;
  private readonly listeners = new Set<() => void>();
  private line: Line | undefined;
  private unconfirmed: { text: string; clientId: string } | undefined;

  constructor(
    private readonly conversationId: string,
    draft = '',
  ) {
    const blank = { messages: [], more: false, loadingEarlier: false, sending: false, refusal: null };
    this.state = { ...blank, status: 'connecting', draft };
  }

  readonly get = (): ThreadState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Stays joined until the returned function is called. */
  connect(transport: ChatTransport): () => void {
    const onDrop = () => this.update({ status: 'offline', loadingEarlier: false });
    const line = transport({
      onOpen: () => line.send({ type: 'join', conversationId: this.conversationId }),
      onFrame: (frame) => this.receive(frame),
      onDrop,
    });
    this.line = line;
    this.update({ status: 'connecting' });
    return () => {
      line.close();
      onDrop();
    };
  }

  type(draft: string): void {
    this.update({ draft, refusal: null });
  }

  send(): void {
    const { status, sending, draft } = this.state;
    if (status !== 'live' || sending || draft.trim() === '') return;
    // The same text keeps its id, in case a failure hid that it was stored.
    if (this.unconfirmed?.text !== draft)
      this.unconfirmed = { text: draft, clientId: `${Date.now()}-${Math.random().toString(36).slice(2)}` };
    this.update({ sending: true, refusal: null });
    this.transmit();
  }

  loadEarlier(): void {
    const { status, more, loadingEarlier, messages } = this.state;
    if (status !== 'live' || !more || loadingEarlier) return;
    this.update({ loadingEarlier: true });
    this.line?.send({ type: 'earlier', conversationId: this.conversationId, before: messages[0]!.id });
  }

  private transmit() {
    if (this.state.sending && this.unconfirmed)
      this.line?.send({ type: 'message', conversationId: this.conversationId, ...this.unconfirmed });
  }

  private receive(frame: ServerFrame) {
    const { messages, status } = this.state;
    switch (frame.type) {
      case 'history':
        // It replaces what was shown: after a long gap, keeping both would leave a hole between them.
        this.update({ status: 'live', messages: frame.messages, more: frame.more, refusal: null });
        return this.transmit();
      case 'earlier':
        return this.update({ messages: [...frame.messages, ...messages], more: frame.more, loadingEarlier: false });
      case 'message':
        if (!messages.some(({ id }) => id === frame.id)) this.update({ messages: [...messages, frame] });
        return this.confirm(frame);
      case 'error':
        return this.update({
          status: frame.code === 'not_found' ? 'barred' : status,
          refusal: frame.message,
          sending: false,
          loadingEarlier: false,
        });
    }
  }

  private confirm({ clientId }: ChatMessage) {
    if (this.unconfirmed?.clientId !== clientId) return;
    const { text } = this.unconfirmed;
    const { draft } = this.state;
    this.unconfirmed = undefined;
    this.update({ sending: false, draft: draft.startsWith(text) ? draft.slice(text.length) : draft });
  }

  private update(change: Partial<ThreadState>) {
    this.state = { ...this.state, ...change };
    for (const listener of [...this.listeners]) listener();
  }
}
