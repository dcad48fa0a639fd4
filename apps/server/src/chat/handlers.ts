import type { Conversation, FamilyMember, LinkState } from '@tasmee/contract';
import { memberLinks, type Session } from '@tasmee/db';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import { reachCircle, reachStudentsCircle, type ReachedCircle } from '../access/reach';
import { bearerToken } from '../accounts/caller';
import { digestOf, newToken } from '../accounts/secrets';
import { changeFacility } from '../facility/change';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { openLink, teacherAsMember } from './members';
import { localPushSender } from './push';

export const FAMILY_PATH = '/family';

/** Neither an admin nor a cover reads a circle's chats, so neither may make a link that would open them. */
function checkTeaches({ circle, closed }: ReachedCircle) {
  if (circle.access !== 'teacher' || closed) throw new Refusal('not_found');
}

async function holderOf(session: Session, request: Request) {
  const holder = await openLink(session, bearerToken(request));
  if (!holder) throw new Refusal('unauthorized');
  return holder;
}

const dropLink = (tx: Session, facilityId: string, studentId: string, member: FamilyMember) =>
  tx.orm
    .delete(memberLinks)
    .where(
      and(eq(memberLinks.facilityId, facilityId), eq(memberLinks.studentId, studentId), eq(memberLinks.member, member)),
    );

interface ThreadRow extends Pick<Conversation, 'id' | 'kind' | 'name'> {
  text: string | null;
  sentAt: Date | null;
  links: Partial<Record<FamilyMember, LinkState>> | null;
}

const THREADS = `
  select t.id, t.kind, t.name, m.text, m.sent_at as "sentAt",
    (select json_object_agg(member, case when opened_at is null then 'shared' else 'opened' end)
      from member_links where facility_id = $1 and student_id = t.id) as links
  from (
    select id, 'circle' as kind, name from circles where id = $2 and facility_id = $1
    union all select id, 'parent', name from students where facility_id = $1 and circle_id = $2 and status = 'active'
  ) t left join lateral (
    select left(text, 120) as text, sent_at, sequence from messages
    where facility_id = $1 and conversation_id = t.id order by sequence desc limit 1
  ) m on true
  order by t.kind, m.sequence desc nulls last, t.name`;

const conversationOf = ({ id, kind, name, text, sentAt, links }: ThreadRow): Conversation => ({
  id,
  kind,
  name,
  latest: text !== null && sentAt ? { text, sentAt: sentAt.toISOString() } : null,
  ...(kind === 'parent' && { studentId: id, links: { parent: 'none', student: 'none', ...links } }),
});

export const chatHandlers = {
  async listConversations(call) {
    const { database, caller, params } = call;
    checkTeaches(await reachCircle(database, call, params.id, 'see'));
    return (await database.query<ThreadRow>(THREADS, [caller.facility.id, params.id])).map(conversationOf);
  },

  createMemberLink: (call) =>
    changeFacility(call, async (tx, caller) => {
      const [facilityId, studentId, member] = [caller.facility.id, call.params.id, call.body.member ?? 'parent'];
      checkTeaches(await reachStudentsCircle(tx, { ...call, caller }, studentId, 'hear'));
      found((await tx.query("select id from students where id = $1 and status = 'active'", [studentId]))[0]);
      await dropLink(tx, facilityId, studentId, member);
      const token = newToken();
      await tx.orm.insert(memberLinks).values({ facilityId, studentId, member, tokenHash: digestOf(token) });
      // A browser keeps the fragment to itself, so no proxy logs the page's token.
      return { url: `${call.publicUrl}${FAMILY_PATH}/#${token}`, token };
    }),

  revokeMemberLink: (call) =>
    changeFacility(call, async (tx, caller) => {
      const { circle } = await reachStudentsCircle(tx, { ...call, caller }, call.params.id, 'hear');
      if (circle.access === 'cover') throw new Refusal('not_found');
      await dropLink(tx, caller.facility.id, call.params.id, call.body.member ?? call.query.member ?? 'parent');
    }),

  async openMemberLink({ database, request }) {
    const { role, senderId: studentId, studentName, circleId, circleName } = await holderOf(database, request);
    const group = { id: circleId, kind: 'circle', name: circleName } as const;
    const own = { id: studentId, kind: 'parent', studentId, name: studentName } as const;
    return { member: role, studentId, studentName, conversations: role === 'parent' ? [own, group] : [group] };
  },

  async setPushToken(call) {
    const member = call.caller ? teacherAsMember(call.caller) : await holderOf(call.database, call.request);
    await localPushSender(call, member).registerToken(call.body.token);
  },
} satisfies Handlers;
