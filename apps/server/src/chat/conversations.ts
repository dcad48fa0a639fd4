import type { Conversation, FamilyMember, LinkHolder, LinkState } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { LIVE_LINKS } from './links';
import type { LinkMember } from './members';

interface ThreadRow extends Pick<Conversation, 'id' | 'kind' | 'name' | 'unread'> {
  text: string | null;
  sentAt: Date | null;
  links: Partial<Record<FamilyMember, LinkState>> | null;
  linked: FamilyMember[];
}

// A praise that follows a parent's question must not hide it, so an unread message stands for its thread.
const THREADS = `
  select t.id, t.kind, t.name, m.text, m.sent_at as "sentAt", u.unread,
    (select json_object_agg(l.member, case when l.opened_at is null then 'shared' else 'opened' end)
      from ${LIVE_LINKS} where l.facility_id = $1 and l.student_id = t.id) as links,
    to_json(array(select member from member_links where facility_id = $1 and student_id = t.id order by 1)) as linked
  from (
    select id, 'circle' as kind, name from circles where id = $2 and facility_id = $1
    union all select id, 'parent', name from students where facility_id = $1 and circle_id = $2 and status = 'active'
  ) t cross join lateral (
    select count(*)::int as unread, max(sequence) as last from messages
    where facility_id = $1 and conversation_id = t.id and unread
  ) u left join lateral (
    select left(text, 120) as text, sent_at, sequence from messages
    where facility_id = $1 and conversation_id = t.id and (u.last is null or sequence = u.last)
    order by sequence desc limit 1
  ) m on true
  order by t.kind, u.unread = 0, m.sequence desc nulls last, t.name`;

const conversationOf = ({ text, sentAt, links, linked, ...thread }: ThreadRow): Conversation => ({
  ...thread,
  latest: text !== null && sentAt ? { text, sentAt: sentAt.toISOString() } : null,
  ...(thread.kind === 'parent' && {
    studentId: thread.id,
    links: { parent: 'none', student: 'none', ...links },
    endedLinks: linked.filter((member) => !links?.[member]),
  }),
});

/** The group, then the parents' threads: unread ones first, then by their latest message. */
export const readConversations = async (session: Session, facilityId: string, circleId: string) =>
  (await session.query<ThreadRow>(THREADS, [facilityId, circleId])).map(conversationOf);

const UNREAD = `
  select c.id as "circleId", count(*)::int as unread from circles c
  cross join lateral (
    select c.id union all select id from students where facility_id = $1 and circle_id = c.id and status = 'active') t
  join messages m on m.facility_id = $1 and m.conversation_id = t.id and m.unread
  where c.facility_id = $1 and c.teacher_id = $2 and not c.closed group by c.id`;

export const countUnread = (session: Session, facilityId: string, teacherId: string) =>
  session.query<{ circleId: string; unread: number }>(UNREAD, [facilityId, teacherId]);

const HEARD = `
  select sent_at from messages where facility_id = $1 and conversation_id = $2 and (sender_id, sender_role) <> ($3, $4)
  order by sequence desc limit 1`;

/** What a link opens: a parent's own thread, and the group. */
export async function readFamilyThreads(session: Session, holder: LinkMember): Promise<LinkHolder['conversations']> {
  const { facilityId, role, senderId: studentId, studentName, circleId, circleName } = holder;
  const group = { id: circleId, kind: 'circle', name: circleName } as const;
  const own = { id: studentId, kind: 'parent', studentId, name: studentName } as const;
  const withHeardAt = async (thread: typeof group | typeof own) => {
    const [last] = await session.query<{ sent_at: Date }>(HEARD, [facilityId, thread.id, studentId, role]);
    return { ...thread, heardAt: last?.sent_at.toISOString() ?? null };
  };
  return Promise.all((role === 'parent' ? [own, group] : [group]).map(withHeardAt));
}
