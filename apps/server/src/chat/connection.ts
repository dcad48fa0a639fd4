import { clientFrame, describeProblem } from '@tasmee/contract';
import type { ChatMessage, ClientFrame, Reader, ServerFrame } from '@tasmee/contract';
import { WebSocket } from 'ws';
import { parsed, Refusal } from '../http/refusal';
import type { Hub } from './hub';
import { seatsHeld, type ChatMember } from './members';
import { postMessage, readMessage, readPage, readResent } from './messages';

export const CLOSE = { stopping: 1001, failed: 1011, accessEnded: 4401 } as const;

/** Room for the longest message with every character escaped. Longer frames are refused unread. */
const FRAME_BYTES = 32 * 1024;
const WAITING_FRAMES = 50;
const UNREAD_BYTES = 8 * 1024 * 1024;

function readFrame(data: Buffer): ClientFrame | Refusal {
  if (data.length > FRAME_BYTES) return new Refusal('message_length');
  try {
    return parsed(clientFrame, JSON.parse(data.toString()));
  } catch (error) {
    return error instanceof Refusal ? error : new Refusal('invalid');
  }
}

/** One member's socket. Its frames are answered one at a time, in order. */
export class Connection {
  /** By conversation: the ids that its history held, which a delivery under way must not repeat. */
  readonly joined = new Map<string, Promise<Set<string>>>();
  private turn: Promise<void> = Promise.resolve();
  private waiting = 0;
  private heard = true;

  constructor(
    private readonly hub: Hub,
    private readonly socket: WebSocket,
    readonly member: ChatMember,
    private readonly reader: Reader,
  ) {
    socket.on('message', (data: Buffer) => this.enqueue(readFrame(data)));
    socket.on('pong', () => (this.heard = true));
    // The library has already closed it, with the code that names the breach of protocol.
    socket.on('error', () => hub.services.logger.info({ senderId: member.senderId }, 'chat socket broke'));
    socket.on('close', () => void this.turn.then(() => hub.remove(this)));
  }

  deliver(message: ChatMessage): void {
    void this.joined.get(message.conversationId)?.then((shown) => {
      if (!shown.has(message.id)) this.send({ type: 'message', ...message });
    });
  }

  /** Drops a socket that has been silent since the last call. */
  checkPulse(): void {
    if (!this.heard) return this.socket.terminate();
    this.heard = false;
    this.socket.ping();
  }

  close(code: (typeof CLOSE)[keyof typeof CLOSE]): void {
    this.socket.close(code);
    this.socket.resume();
  }

  private send(frame: ServerFrame) {
    if (this.socket.bufferedAmount > UNREAD_BYTES) this.socket.terminate();
    else if (this.socket.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  private enqueue(frame: ClientFrame | Refusal) {
    if (++this.waiting > WAITING_FRAMES) this.socket.pause();
    this.turn = this.turn.then(async () => {
      await this.hub.pace.turn(this.member.senderId);
      if (!this.hub.stopped) await this.answer(frame).catch((error: unknown) => this.fail(error));
      this.heard = true;
      if (--this.waiting === 0) this.socket.resume();
    });
  }

  private fail(error: unknown) {
    if (!(error instanceof Refusal)) return this.hub.abandon([this], error);
    this.send({ type: 'error', ...describeProblem(error.key, this.reader, error.details) });
  }

  private async answer(frame: ClientFrame | Refusal) {
    if (frame instanceof Refusal) throw frame;
    const { database } = this.hub.services;
    const { key, facilityId } = this.member;
    const seats = [null, frame.conversationId].map((conversationId) => ({ key, conversationId }));
    const [admitted, seated] = await seatsHeld(database, facilityId, seats);
    if (!admitted) return this.close(CLOSE.accessEnded);
    if (!seated) throw new Refusal('not_found');
    if (frame.type === 'join') return this.join(frame.conversationId);
    if (frame.type === 'message') return this.post(frame);
    this.send({ type: 'earlier', ...(await readPage(database, facilityId, frame.conversationId, frame.before)) });
  }

  /** Enters the room before reading its history, so that no message falls between the two. */
  private async join(conversationId: string) {
    this.hub.enter(this, conversationId);
    const shown = readPage(this.hub.services.database, this.member.facilityId, conversationId).then((page) => {
      this.send({ type: 'history', ...page });
      return new Set(page.messages.map(({ id }) => id));
    });
    this.joined.set(
      conversationId,
      shown.catch(() => new Set()),
    );
    await shown;
  }

  private async post(frame: ClientFrame & { type: 'message' }) {
    const { database } = this.hub.services;
    const id = await postMessage(database, this.member, frame);
    if (id && this.joined.has(frame.conversationId)) return;
    const stored = await (id ? readMessage(database, id) : readResent(database, this.member, frame));
    if (stored) this.send({ type: 'message', ...stored });
  }
}
