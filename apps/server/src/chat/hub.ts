import { loggable } from '../http/errors';
import type { Services } from '../services';
import { CLOSE, type Connection, type Host } from './connection';
import { seatsHeld } from './members';
import { readMessage, roomOf } from './messages';
import { Pace } from './pace';

interface Room {
  conversationId: string;
  connections: Set<Connection>;
  /** Keeps deliveries in the order in which their messages were committed. */
  turn: Promise<void>;
}

/** This process's sockets. It hears of messages and of changed rights from the database alone, as every process does. */
export class Hub implements Host {
  readonly pace = new Pace();
  stopped = false;
  private readonly facilities = new Map<string | null, Set<Connection>>();
  private readonly rooms = new Map<string, Room>();

  constructor(readonly services: Services) {}

  all(): Connection[] {
    return [...this.facilities.values()].flatMap((connections) => [...connections]);
  }

  add(connection: Connection): void {
    const { facilityId } = connection.member;
    this.facilities.set(facilityId, (this.facilities.get(facilityId) ?? new Set()).add(connection));
  }

  enter(connection: Connection, conversationId: string): void {
    const name = roomOf(connection.member.facilityId, conversationId);
    const room = this.rooms.get(name) ?? { conversationId, connections: new Set(), turn: Promise.resolve() };
    room.connections.add(connection);
    this.rooms.set(name, room);
  }

  remove(connection: Connection): void {
    const { facilityId } = connection.member;
    const peers = this.facilities.get(facilityId);
    if (peers?.delete(connection) && peers.size === 0) this.facilities.delete(facilityId);
    for (const conversationId of connection.joined.keys()) {
      const name = roomOf(facilityId, conversationId);
      const present = this.rooms.get(name)?.connections;
      if (present?.delete(connection) && present.size === 0) this.rooms.delete(name);
    }
  }

  /** Closes sockets that may have missed something. Joining again brings their members up to date. */
  abandon(connections: Iterable<Connection>, error?: unknown): void {
    if (this.stopped) return;
    if (error) this.services.logger.error({ error: loggable(error) }, 'chat failed');
    for (const connection of connections) connection.close(CLOSE.failed);
  }

  onMessage(payload: string): void {
    const [name = '', messageId = ''] = payload.split('/');
    const room = this.rooms.get(name);
    if (!room) return;
    room.turn = room.turn
      .then(() => this.deliver(room, messageId))
      .catch((error: unknown) => this.abandon(room.connections, error));
  }

  onRightsChanged(facilityId: string): void {
    const connections = [...(this.facilities.get(facilityId) ?? [])];
    this.closeUnseated(connections, ({ joined }) => [null, ...joined.keys()]).catch((error: unknown) =>
      this.abandon(connections, error),
    );
  }

  private async deliver({ conversationId, connections }: Room, messageId: string) {
    if (this.stopped) return;
    const message = await readMessage(this.services.database, messageId);
    // News of changed rights comes by another channel, and this message may have overtaken it.
    const present = [...connections];
    await this.closeUnseated(present, () => [conversationId]);
    for (const connection of present) connection.deliver(conversationId, messageId, message);
  }

  /** The connections are all of one facility. */
  private async closeUnseated(connections: Connection[], conversationsOf: (one: Connection) => (string | null)[]) {
    const [first] = connections;
    if (!first) return;
    const seats = connections.flatMap((connection) =>
      conversationsOf(connection).map((conversationId) => ({ connection, key: connection.member.key, conversationId })),
    );
    const held = await seatsHeld(this.services.database, first.member.facilityId, seats);
    for (const [index, { connection }] of seats.entries()) if (!held[index]) connection.close(CLOSE.accessEnded);
  }
}
