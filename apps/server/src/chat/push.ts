import type { Services } from '../services';
import type { ChatMember } from './members';
import { postMessage } from './messages';

/** Notifications, on behalf of one teacher or link. A vendor's version would take the place of the local one. */
export interface PushSender {
  /** A parent is addressed by the student's id. */
  send(recipientId: string, title: string, body: string): Promise<void>;
  /** Null clears it. */
  registerToken(token: string | null): Promise<void>;
}

/** Notifies through the recipient's thread, reusing the message if it is there, and logs that it did. */
export const localPushSender = (
  { database, logger }: Pick<Services, 'database' | 'logger'>,
  member: ChatMember,
): PushSender => ({
  async send(recipientId, _title, body) {
    const [written] = await database.query<{ id: string }>(
      `select id from messages where facility_id = $1 and conversation_id = $2 and sender_id = $3 and text = $4
       order by sequence desc limit 1`,
      [member.facilityId, recipientId, member.senderId, body],
    );
    const messageId = written?.id ?? (await postMessage(database, member, { conversationId: recipientId, text: body }));
    logger.info({ recipientId, messageId }, 'push');
  },

  async registerToken(token) {
    const table = member.role === 'teacher' ? 'sign_ins' : 'member_links';
    await database.query(`update ${table} set push_token = $2 where id = $1`, [member.key, token]);
  },
});
