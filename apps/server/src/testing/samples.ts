import { routes } from '@tasmee/contract';
import { daysAgo, PASSWORD, stampNow, today } from '.';

/** A valid request for each route, naming an id wherever the route takes one. `chosen` is a create's own id. */
export function sampleRequests(ids, { email, refreshToken, resetToken, inviteCode }, editedAt = stampNow()) {
  const [date, name] = [today(), 'Sample'];
  const [circle, student, archived] = [{ id: ids.circle }, { id: ids.student }, { id: ids.archived }];
  const range = { from: { surah: 114, ayah: 1 }, to: { surah: 114, ayah: 6 } };
  const slips = { mistakes: 1, hesitations: 2 };
  const mark = { status: 'late', editedAt };
  const hearing = {
    achievedPages: 1,
    ...slips,
    ...range,
    reviews: [{ kind: 'older', pages: 2, ...slips, ...range }],
    editedAt,
  };
  const key = { studentId: ids.student, date };
  const staffed = { name, branchId: ids.branch, teacherId: ids.teacher };
  const cover = { teacherId: ids.admin, until: date, utcOffset: 0 };
  const plan = { levelId: ids.level, planType: 'pages', dailyAmount: 1, gender: 'female' };
  const enrolment = { name, circleId: ids.spareCircle, ...plan, start: range.from };
  const history = { ...student, query: { limit: 10 } };

  return {
    health: {},
    signUp: { body: { name, gender: 'male', email: 'sample@example.test', password: PASSWORD } },
    signIn: { body: { email, password: PASSWORD } },
    refresh: { body: { refreshToken } },
    signOut: { body: { refreshToken } },
    requestReset: { body: { email } },
    confirmReset: { body: { token: resetToken, password: PASSWORD } },
    getProfile: {},
    updateProfile: { body: { name, gender: 'female' } },
    deleteAccount: { body: { password: PASSWORD } },
    setPushToken: { body: { token: 'device' } },

    createFacility: { body: { id: ids.chosen, name, type: 'centre', gradingMode: 'both' } },
    joinFacility: { body: { inviteCode } },
    getFacility: {},
    updateFacility: { body: { type: 'centre', studyDays: [0, 1], holidays: [{ name, from: date, to: date }] } },
    renewInviteCode: {},
    leaveFacility: {},
    getFacilityDay: { query: { date } },
    listTeachers: {},
    updateTeacher: { id: ids.teacher, body: { isAdmin: true } },
    removeTeacher: { id: ids.teacher },
    listBranches: {},
    createBranch: { body: { id: ids.chosen, name } },
    updateBranch: { id: ids.branch, body: { womenOnly: false } },
    deleteBranch: { id: ids.spareBranch },
    listLevels: {},
    createLevel: { body: { id: ids.chosen, name, sizePages: 5 } },
    createJuzLevels: { body: { direction: 'backward' } },
    orderLevels: { body: { ids: [ids.spareLevel, ids.level] } },
    updateLevel: { id: ids.level, body: { sizePages: 5 } },
    deleteLevel: { id: ids.spareLevel },

    listCircles: {},
    createCircle: { body: { id: ids.chosen, ...staffed, weekdays: [0], remote: false, cover } },
    updateCircle: { ...circle, body: { ...staffed, cover } },
    closeCircle: { id: ids.spareCircle },
    getStatistics: { ...circle, query: { days: 30, to: date } },

    listStudents: circle,
    setReviewWeek: { ...circle, body: { reviewOnly: true } },
    listArchivedStudents: { query: { circleId: ids.circle } },
    createStudent: { body: { id: ids.chosen, ...enrolment } },
    getStudent: student,
    updateStudent: { ...student, body: enrolment },
    eraseStudent: archived,
    archiveStudent: student,
    restoreStudent: { ...archived, body: { circleId: ids.spareCircle, levelId: ids.level } },
    promoteStudent: { ...student, body: { fromLevelId: ids.level } },
    correctPosition: { ...student, body: { id: ids.chosen, pages: -1, reason: name } },
    listAdjustments: student,

    putAttendance: { ...student, date, body: mark },
    putRecitation: { ...student, date, body: hearing },
    listAttendance: history,
    listRecitations: history,
    listDays: history,
    pushRecords: { body: { attendance: [{ ...mark, ...key }], recitations: [{ ...hearing, ...key }] } },
    pullChanges: { query: { scope: 'own', also: ids.circle } },

    listConversations: circle,
    createMemberLink: { ...student, body: { member: 'parent' } },
    revokeMemberLink: { ...student, query: { member: 'parent' } },
    openMemberLink: {},
    importRoster: { ...circle, query: plan, bytes: 'Name\nSample\n' },
    enrolMany: { ...circle, body: { students: [{ row: 1, name, ...plan }] } },
    exportRegister: { ...circle, query: { from: daysAgo(7), to: date, format: 'csv' } },
  };
}

/** Sends a request shaped like a sample, and gives the answer as text. */
export async function sendRequest(server, name, caller, { id, date, query, body, bytes }) {
  const { method, path } = routes[name];
  const address = path.replace(':id', () => id).replace(':date', () => date);
  const response = await fetch(`${server.url}${address}?${new URLSearchParams(query)}`, {
    method: method.toUpperCase(),
    headers: { 'content-type': 'application/json', ...(caller && { authorization: `Bearer ${caller.accessToken}` }) },
    body: method === 'get' ? undefined : (bytes ?? JSON.stringify(body)),
  });
  return { status: response.status, text: await response.text() };
}
