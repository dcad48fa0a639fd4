import { today } from '..';

export function chatSamples(ids) {
  const [circle, student] = [{ id: ids.circle }, { id: ids.student }];
  return {
    listConversations: circle,
    createMemberLink: { ...student, body: { member: 'parent' } },
    revokeMemberLink: { ...student, query: { member: 'parent' } },
    countUnread: {},
    openMemberLink: {},
    readProgress: {},
    readCircleMonth: { ...circle, query: { to: today() } },
  };
}
