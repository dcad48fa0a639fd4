import type { ChatMessage } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { randomUUID } from 'node:crypto';
import type { ChatMember } from './members';

/**
 * Carries `<facility>:<conversation>/<message>`, as ids, to every server process once a message is stored,
 * corrected or withdrawn.
 */
export const MESSAGE_CHANNEL = 'tasmee_messages';

export const roomOf = (facilityId: string | null, conversationId: string): string => `${facilityId}:${conversationId}`;

const PAGE_SIZE = 50;
const HERE = 'facility_id = $1 and conversation_id = $2';

const MESSAGES = `
  select m.id, m.conversation_id as "conversationId", m.sender_id as "senderId", m.sender_role as "senderRole",
    coalesce(case when m.sender_role = 'teacher' then (select name from teachers where id = m.sender_id)
      else (select name from students where id = m.sender_id) end, '') as "senderName",
    m.text, m.sent_at as "sentAt", m.client_id as "clientId", m.unread
  from messages m where`;

async function selectMessages(session: Session, condition: string, params: unknown[]): Promise<ChatMessage[]> {
  const rows = await session.query<Omit<ChatMessage, 'sentAt'> & { sentAt: Date }>(`${MESSAGES} ${condition}`, params);
  return rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
}

export const readMessage = async (session: Session, id: string): Promise<ChatMessage | undefined> =>
  (await selectMessages(session, 'm.id = $1', [id]))[0];

export interface Draft {
  id?: string;
  conversationId: string;
  text: string;
  clientId?: string | undefined;
}

export async function readResent(session: Session, sender: ChatMember, { conversationId, clientId }: Draft) {
  const condition = 'm.facility_id = $1 and m.conversation_id = $2 and m.sender_id = $3 and m.client_id = $4';
  return (await selectMessages(session, condition, [sender.facilityId, conversationId, sender.senderId, clientId]))[0];
}

/** The latest messages, or those just before the message `before`; oldest first. */
export async function readPage(session: Session, facilityId: string | null, conversationId: string, before?: string) {
  const bound = before ? `and sequence < (select sequence from messages where id = $3 and ${HERE})` : '';
  const newest = await selectMessages(session, `${HERE} ${bound} order by sequence desc limit ${PAGE_SIZE + 1}`, [
    facilityId,
    conversationId,
    ...(before ? [before] : []),
  ]);
  return { conversationId, messages: newest.slice(0, PAGE_SIZE).reverse(), more: newest.length > PAGE_SIZE };
}

/** Marks all up to the message `upTo` as seen by the teacher. */
export async function markRead(session: Session, facilityId: string | null, conversationId: string, upTo: string) {
  await session.query(
    `update messages set unread = false
     where ${HERE} and unread and sequence <= (select sequence from messages where id = $3 and ${HERE})`,
    [facilityId, conversationId, upTo],
  );
}

/** Stores and announces a message. Gives its id, or null if that id or `clientId` is stored already. */
export async function postMessage(session: Session, sender: ChatMember, draft: Draft): Promise<string | null> {
  const { id = randomUUID(), conversationId, text, clientId = null } = draft;
  const { facilityId, senderId, role } = sender;
  const stored = await session.query(
    `with stored as (
       insert into messages (id, facility_id, conversation_id, sender_id, sender_role, text, client_id, unread)
       values ($1, $2, $3, $4, $5, $6, $7, $5 <> 'teacher') on conflict do nothing returning id)
     select pg_notify('${MESSAGE_CHANNEL}', $8) from stored`,
    [id, facilityId, conversationId, senderId, role, text, clientId, `${roomOf(facilityId, conversationId)}/${id}`],
  );
  return stored.length > 0 ? id : null;
}
