import { ChatThread, type PendingMessage, type Unsent } from '@tasmee/contract/chat/thread';
import type { Account } from '../session/account';
import { watched } from '../watched';
import { transportOf } from './transport';

const PENDING_KEY = 'pending messages';
const draftKey = (conversationId: string) => `message ${conversationId}`;

/** A sign-in's conversations. They outlive their screens, so a message goes on being sent after the teacher has left. */
class Threads {
  /** Why the phone could not keep what was last typed or sent. */
  readonly failure = watched<unknown>(null);
  private readonly threads = new Map<string, ChatThread>();
  private readonly pending: Map<string, PendingMessage[]>;

  constructor(private readonly account: Account) {
    this.pending = new Map(account.store.values.get<[string, PendingMessage[]][]>(PENDING_KEY));
    for (const conversationId of this.pending.keys()) this.of(conversationId);
  }

  of(id: string): ChatThread {
    if (!this.threads.has(id)) {
      const kept = { draft: this.account.store.values.get<string>(draftKey(id)), pending: this.pending.get(id) };
      const keep = (unsent: Unsent) => this.keep(id, unsent);
      this.threads.set(id, new ChatThread(id, { transport: transportOf(this.account), kept, keep }));
    }
    return this.threads.get(id)!;
  }

  close() {
    for (const thread of this.threads.values()) thread.close();
  }

  private keep(id: string, { draft, pending }: Unsent) {
    if (pending.length > 0) this.pending.set(id, pending);
    else this.pending.delete(id);
    return this.account.store.values
      .setAll({ [draftKey(id)]: draft || undefined, [PENDING_KEY]: [...this.pending] })
      .then(() => this.failure.set(null), this.failure.set);
  }
}

const opened = new WeakMap<Account, Threads>();

export const threadsOf = (account: Account): Threads =>
  opened.get(account) ?? opened.set(account, new Threads(account)).get(account)!;

/** Sends what was still pending when the app last closed. The function that it gives ends every line. */
export function keepSending(account: Account): () => void {
  const threads = threadsOf(account);
  return () => {
    threads.close();
    opened.delete(account);
  };
}
