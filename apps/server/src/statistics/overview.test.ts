import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer, today } from '../testing';
import { sendRequest } from '../testing/samples';

const server = await startTestServer();
afterAll(server.close);

let seed = 7;
const pick = (...choices) => choices[(seed = (seed * 48_271) % 2_147_483_647) % choices.length];

const { admin, circle, levels, addCircle, enrol, colleague } = await server.centre({ admin: { gender: 'female' } });
const [women, north] = [
  await ok(admin.post('/branches', { name: 'Women', womenOnly: true })),
  await ok(admin.post('/branches', { name: 'North' })),
];
const circles = [
  circle,
  await addCircle({ name: '=Duha', branchId: women.id }),
  await addCircle({ name: 'Asr', branchId: north.id }),
];
const period = { from: daysAgo(29), to: today() };

/** A month of every kind of day. */
async function recordMonth(studentId) {
  const batch = { attendance: [], recitations: [], reviews: [] };
  for (let ago = 31; ago >= 0; ago--) {
    const key = { studentId, date: daysAgo(ago) };
    const lesson = {
      achievedPages: pick(0, 1 / 3, 0.5, 1, 1, 2),
      mistakes: pick(0, 1, 3, 12),
      hesitations: pick(0, 1, 5),
      mistakePenalty: pick(1, 0.35),
      hesitationPenalty: pick(0.5, 0.25),
      repeat: pick(false, false, true),
      deleted: pick(false, false, false, true),
    };
    if (pick(true, true, false)) batch.recitations.push({ ...key, ...lesson, editedAt: stampNow() });
    for (const kind of pick([], ['older'], ['recent', 'older'])) {
      const outcome = pick({}, {}, { repeat: true }, { deleted: true }, { unprepared: true });
      batch.reviews.push({
        ...key,
        kind,
        pages: pick(0.5, 3, 10),
        mistakes: 1,
        hesitations: 0,
        ...outcome,
        editedAt: stampNow(),
      });
    }
    const status = pick(null, null, 'present', 'present', 'late', 'absent', 'excused');
    if (status) batch.attendance.push({ ...key, status, editedAt: stampNow() });
  }
  await ok(admin.post('/sync', batch));
  const cleared = { studentId, date: daysAgo(pick(1, 2, 3)), status: 'present', deleted: true, editedAt: stampNow() };
  await ok(admin.post('/sync', { attendance: [cleared] }));
}

const PLANS = [
  {},
  { planType: 'lines', dailyAmount: 5 },
  { dailyAmount: 3 },
  { dailyAmount: 3, levelId: levels[1].id, positionPages: 28 },
];
const students = [];
for (const { id: circleId } of circles)
  for (const plan of PLANS) {
    students.push(await enrol({ circleId, name: 'Hidden', ...plan }));
    await recordMonth(students.at(-1).id);
  }
await ok(admin.post(`/students/${students[0].id}/archive`));
await ok(admin.patch(`/students/${students[2].id}`, { reviewOnly: true }));
await ok(admin.patch(`/students/${students[10].id}`, { circleId: circle.id }));

for (const [ago, deleted] of [
  [5, false],
  [6, false],
  [7, false],
  [8, true],
])
  await ok(admin.put(`/circles/${circles[1].id}/cancellations/${daysAgo(ago)}`, { deleted, editedAt: stampNow() }));

const overviewFor = (caller, query = period) => caller.get(`/facility/statistics?${new URLSearchParams(query)}`);
async function csvOf(route, request = {}, caller = admin) {
  const { text } = await sendRequest(server, route, caller, { ...request, query: { ...period, format: 'csv' } });
  return Papa.parse(text, { skipEmptyLines: true }).data;
}
const valueIn = (rows, row, heading) => Number(row[rows.find((each) => each.includes(heading)).indexOf(heading)]);

test("each circle's row agrees with its statistics, its register and the exported table", async () => {
  const overview = await ok(overviewFor(admin));
  const exported = await csvOf('exportOverview');
  expect(overview.circles).toHaveLength(3);
  for (const row of overview.circles) {
    const own = await ok(admin.get(`/circles/${row.circleId}/statistics?days=30`));
    for (const name of ['attendanceRate', 'averageGrade', 'plannedPages', 'achievedPages', 'reviewedPages'])
      expect(row[name], name).toBeCloseTo(own[name], 9);
    expect(row.studentsBehind).toBe(own.behind.length);

    const register = await csvOf('exportRegister', { id: row.circleId });
    const line = exported.findLast(([name]) => name.endsWith(row.name));
    for (const heading of ['Attendance %', 'Pages planned', 'Pages achieved', 'Pages reviewed', 'Average grade'])
      expect(valueIn(exported, line, heading), heading).toBe(valueIn(register, register.at(-1), heading));
  }
  expect(overview.total.studentsBehind).toBeGreaterThan(0);
  expect(overview.branches.map(({ branchId }) => branchId)).toEqual([women.id, north.id, null]);
  expect(overview.total.achievedPages).toBeCloseTo(overview.circles.reduce((sum, row) => sum + row.achievedPages, 0));
});

test("a male admin gets a women-only branch's totals, a supervisor her branch, and a teacher nothing", async () => {
  const [man, supervisor] = [await colleague(), await colleague({ gender: 'female' })];
  expect((await overviewFor(man)).status).toBe(403);
  await ok(admin.patch(`/teachers/${man.id}`, { isAdmin: true }));
  await ok(admin.patch(`/teachers/${supervisor.id}`, { supervises: [women.id] }));
  const whole = await ok(overviewFor(admin));
  expect(await ok(overviewFor(man))).toEqual(whole);
  expect(JSON.stringify([whole, await csvOf('exportOverview', {}, man)])).not.toContain('Hidden');
  expect((await ok(overviewFor(supervisor))).circles).toEqual([whole.circles[1]]);
});

test('a lesson is not recorded when a past meeting day since the first enrolment has no mark but leave', async () => {
  const centre = await server.centre();
  const { id } = await centre.enrol();
  await server.database.query('update students set enrolled_on = $2 where id = $1', [id, daysAgo(5)]);
  await ok(centre.admin.patch('/facility', { holidays: [{ name: 'Eid', from: daysAgo(4), to: daysAgo(4) }] }));
  for (const [ago, status] of [
    [3, 'absent'],
    [2, 'excused'],
  ])
    await ok(centre.admin.put(`/students/${id}/attendance/${daysAgo(ago)}`, { status, editedAt: stampNow() }));
  await ok(centre.admin.put(`/circles/${centre.circle.id}/cancellations/${daysAgo(1)}`, { editedAt: stampNow() }));
  // Five and two days ago.
  expect((await ok(overviewFor(centre.admin))).total).toMatchObject({ lessonsNotRecorded: 2, averageGrade: null });
});
