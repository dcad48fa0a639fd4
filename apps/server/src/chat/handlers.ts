import type { FamilyMember } from '@tasmee/contract';
import { memberLinks, type Session } from '@tasmee/db';
import { and, eq } from 'drizzle-orm';
import { reachCircle, reachStudentsCircle, type ReachedCircle } from '../access/reach';
import { digestOf, newToken } from '../accounts/secrets';
import { changeFacility } from '../facility/change';
import { familyHandlers } from '../families/handlers';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { countUnread, readConversations, readFamilyThreads } from './conversations';
import { holderOf, teacherAsMember } from './members';
import { localPushSender } from './push';

export const FAMILY_PATH = '/family';

/** Neither an admin nor a cover reads a circle's chats, so neither may make a link that would open them. */
function checkTeaches({ circle, closed }: ReachedCircle) {
  if (circle.access !== 'teacher' || closed) throw new Refusal('not_found');
}

const dropLink = (tx: Session, facilityId: string, studentId: string, member: FamilyMember) =>
  tx.orm
    .delete(memberLinks)
    .where(
      and(eq(memberLinks.facilityId, facilityId), eq(memberLinks.studentId, studentId), eq(memberLinks.member, member)),
    );

export const chatHandlers = {
  ...familyHandlers,

  async listConversations(call) {
    const { database, caller, params } = call;
    checkTeaches(await reachCircle(database, call, params.id, 'see'));
    return readConversations(database, caller.facility.id, params.id);
  },

  countUnread: ({ database, caller }) => countUnread(database, caller.facility.id, caller.teacher.id),

  createMemberLink: (call) =>
    changeFacility(call, async (tx, caller) => {
      const [facilityId, studentId, member] = [caller.facility.id, call.params.id, call.body.member ?? 'parent'];
      checkTeaches(await reachStudentsCircle(tx, { ...call, caller }, studentId, 'hear'));
      found((await tx.query("select id from students where id = $1 and status = 'active'", [studentId]))[0]);
      await dropLink(tx, facilityId, studentId, member);
      const token = newToken();
      const link = { facilityId, studentId, member, tokenHash: digestOf(token), makerId: caller.teacher.id };
      await tx.orm.insert(memberLinks).values(link);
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
    const holder = await holderOf(database, request);
    const { role: member, senderId: studentId, studentName } = holder;
    return { member, studentId, studentName, conversations: await readFamilyThreads(database, holder) };
  },

  async setPushToken(call) {
    const member = call.caller ? teacherAsMember(call.caller) : await holderOf(call.database, call.request);
    await localPushSender(call, member).registerToken(call.body.token);
  },
} satisfies Handlers;
