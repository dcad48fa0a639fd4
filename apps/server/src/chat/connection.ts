import { clientFrame, describeProblem } from '@tasmee/contract';
import type { ChatMessage, ClientFrame, Reader, ServerFrame } from '@tasmee/contract';
import { WebSocket } from 'ws';
import { parsed, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { seatsHeld, type ChatMember } from './members';
import { markRead, postMessage, readMessage, readPage, readResent } from './messages';
import type { Pace } from './pace';

export const CLOSE = { stopping: 1001, failed: 1011, accessEnded: 4401 } as const;

/** Room for the longest message with every character escaped. Longer frames are refused unread. */
const FRAME_BYTES = 32 * 1024;
const WAITING_FRAMES = 50;
const UNREAD_BYTES = 8 * 1024 * 1024;
/** What a stored message takes beside its text. */
const ROW_BYTES = 200;

/** What a connection needs of the hub that holds it. */
export interface Host {
  readonly services: Services;
  readonly pace: Pace;
  readonly stopped: boolean;
  enter(connection: Connection, conversationId: string): void;
  remove(connection: Connection): void;
  abandon(connections: Iterable<Connection>, error?: unknown): void;
}

const versionOf = ({ senderId, text }: ChatMessage) => `${senderId} ${text}`;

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
  /** By conversation: the version of each message in its history, which a delivery under way must not repeat. */
  readonly joined = new Map<string, Promise<Map<string, string>>>();
  private turn: Promise<void> = Promise.resolve();
  private waiting = 0;
  private heard = true;

  constructor(
    private readonly hub: Host,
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

  /** Tells what now stands under `id`: a new or corrected message, or none. */
  deliver(conversationId: string, id: string, message: ChatMessage | undefined): void {
    void this.joined.get(conversationId)?.then((shown) => {
      if (message && shown.get(id) === versionOf(message)) return;
      shown.delete(id);
      if (message) this.sendMessage(message);
      else this.send({ type: 'withdrawn', conversationId, id });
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

  /** Families are not told what the teacher has read. */
  private readonly asSeen = (message: ChatMessage) =>
    this.member.role === 'teacher' ? message : { ...message, unread: false };

  private sendMessage(message: ChatMessage) {
    this.send({ type: 'message', ...this.asSeen(message) });
  }

  private async sendPage(type: 'history' | 'earlier', conversationId: string, before?: string) {
    const page = await readPage(this.hub.services.database, this.member.facilityId, conversationId, before);
    this.send({ type, ...page, messages: page.messages.map(this.asSeen) });
    return page.messages;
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
    const { key, facilityId, role } = this.member;
    const seats = [null, frame.conversationId].map((conversationId) => ({ key, conversationId }));
    const [admitted, seated] = await seatsHeld(database, facilityId, seats);
    if (!admitted) return this.close(CLOSE.accessEnded);
    if (!seated) throw new Refusal('not_found');
    if (frame.type === 'join') return this.join(frame.conversationId);
    if (frame.type === 'message') return this.post(frame);
    if (frame.type === 'earlier') await this.sendPage('earlier', frame.conversationId, frame.before);
    else if (role === 'teacher') await markRead(database, facilityId, frame.conversationId, frame.upTo);
  }

  /** Enters the room before reading its history, so that no message falls between the two. */
  private async join(conversationId: string) {
    this.hub.enter(this, conversationId);
    const shown = this.sendPage('history', conversationId).then(
      (messages) => new Map(messages.map((message) => [message.id, versionOf(message)])),
    );
    this.joined.set(
      conversationId,
      shown.catch(() => new Map()),
    );
    await shown;
  }

  private async post(frame: ClientFrame & { type: 'message' }) {
    const { database, quota } = this.hub.services;
    await quota.check(this.member.senderId);
    const id = await postMessage(database, this.member, frame);
    if (id) await quota.spend(this.member.senderId, ROW_BYTES + Buffer.byteLength(frame.text));
    if (id && this.joined.has(frame.conversationId)) return;
    const stored = await (id ? readMessage(database, id) : readResent(database, this.member, frame));
    if (stored) this.sendMessage(stored);
  }
}
