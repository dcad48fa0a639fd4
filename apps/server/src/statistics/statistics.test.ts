import { afterAll, beforeAll, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer, today } from '../testing';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const span = (oldest, newest) => Array.from({ length: oldest - newest + 1 }, (_, index) => oldest - index);

function recorder(admin, { id }) {
  const mark = (ago, status) =>
    ok(admin.put(`/students/${id}/attendance/${daysAgo(ago)}`, { status, editedAt: stampNow() }));
  const hear = (ago, achievedPages, mistakes = 0, more = {}) =>
    ok(
      admin.put(`/students/${id}/recitations/${daysAgo(ago)}`, {
        achievedPages,
        mistakes,
        hesitations: 0,
        editedAt: stampNow(),
        ...more,
      }),
    );
  return { id, mark, hear, change: (fields) => ok(admin.patch(`/students/${id}`, fields)) };
}

test('a month matches the figures worked out on paper', async () => {
  const { admin, circle, enrol } = await server.centre();
  const student = async (name, fields = {}) => recorder(admin, await enrol({ name, ...fields }));

  // Steady: 20 days of 1 page at grade 9, 5 excused, 2 absent, then late with a grade of 0. Day 30 is outside.
  const steady = await student('Steady');
  await steady.hear(30, 5, 5);
  for (const ago of span(29, 10)) await steady.hear(ago, 1, 1);
  for (const ago of span(9, 5)) await steady.mark(ago, 'excused');
  for (const ago of [4, 3]) await steady.mark(ago, 'absent');
  await steady.mark(0, 'late');
  await steady.hear(0, 1, 12);
  // 21 attended, 2 absent. Planned 23, achieved 21. Grades: 180 over 21 lessons.

  // Changed: 5 days on 1 page, a review-only week, then 4 days on 2 pages of which one is to be repeated.
  const changed = await student('Changed');
  for (const ago of span(20, 16)) await changed.hear(ago, 1);
  await changed.change({ reviewOnly: true });
  for (const ago of span(15, 9))
    await changed.hear(ago, 0, 0, { reviews: [{ kind: 'older', pages: 5, mistakes: 9, hesitations: 0 }] });
  await changed.change({ reviewOnly: false, dailyAmount: 2 });
  for (const ago of span(8, 6)) await changed.hear(ago, 1.5, 2);
  await changed.hear(5, 2, 6, { repeat: true });
  // 16 attended. Planned 5 + 8 = 13, achieved 5 + 4.5 = 9.5. Grades: 50 + 24 + 4 = 78 over 9 lessons.

  // Newcomer: joined 10 days ago on 5 lines. Unprepared once, and once found absent after being heard.
  const newcomer = await student('Newcomer', { planType: 'lines', dailyAmount: 5 });
  for (const ago of span(9, 3)) await newcomer.hear(ago, 2 / 3, 0, { hesitations: 1 });
  await newcomer.hear(2, 0, 0, { unprepared: true });
  await newcomer.hear(1, 3, 8);
  await newcomer.mark(1, 'absent');
  // 8 attended, 1 absent. Planned 9 × ⅓ = 3, achieved 7 × ⅔. Grades: 66.5 over 7 lessons.

  const archived = await student('Archived');
  await archived.mark(2, 'absent');
  await archived.hear(1, 1, 4);
  await ok(admin.post(`/students/${archived.id}/archive`));

  const month = await ok(admin.get(`/circles/${circle.id}/statistics?days=30&to=${today()}`));
  expect(month).toMatchObject({
    attendanceRate: expect.closeTo((100 * 45) / 48, 9),
    averageGrade: expect.closeTo((180 + 78 + 66.5) / 37, 9),
    plannedPages: 39,
    achievedPages: expect.closeTo(21 + 9.5 + 14 / 3, 9),
    behind: [
      { studentId: changed.id, name: 'Changed', shortfallPages: 3.5 },
      { studentId: steady.id, name: 'Steady', shortfallPages: 2 },
    ],
  });
  expect(month.daily).toHaveLength(30);
  expect(month.daily[0]).toEqual({ date: daysAgo(29), plannedPages: 1, achievedPages: 1 });

  // Days 22 to 16: Steady's 7 at grade 9 and Changed's first 5 at 10.
  expect(await ok(admin.get(`/circles/${circle.id}/statistics?days=7&to=${daysAgo(16)}`))).toMatchObject({
    attendanceRate: 100,
    averageGrade: expect.closeTo(113 / 12, 9),
    plannedPages: 12,
    achievedPages: 12,
    behind: [],
  });
});

test('no data gives no rate and no grade; other windows and outsiders are refused', async () => {
  const { admin, circle, colleague } = await server.centre();
  const path = `/circles/${circle.id}/statistics`;
  expect(await ok(admin.get(path))).toMatchObject({
    attendanceRate: null,
    averageGrade: null,
    plannedPages: 0,
    to: today(),
  });
  for (const query of ['days=8', 'to=2027-02-30']) expect((await admin.get(`${path}?${query}`)).status).toBe(400);
  expect((await (await colleague()).get(path)).status).toBe(404);
});

test('a student who is now on review only, or has completed the last level, is not behind', async () => {
  const { admin, circle, enrol, levels } = await server.centre();
  const reviewing = recorder(admin, await enrol());
  await reviewing.mark(1, 'absent');
  await reviewing.change({ reviewOnly: true });
  await recorder(admin, await enrol({ levelId: levels[1].id, positionPages: 29.5 })).hear(1, 0.5);
  expect(await ok(admin.get(`/circles/${circle.id}/statistics`))).toMatchObject({
    plannedPages: 2,
    achievedPages: 0.5,
    behind: [],
  });
});

test("a male admin gets a women-only circle's totals and no names", async () => {
  const { admin, addCircle, colleague, levels } = await server.centre({ facility: { type: 'society' } });
  const teacher = await colleague({ gender: 'female' });
  const branch = await ok(admin.post('/branches', { name: 'Women', womenOnly: true }));
  const circle = await addCircle({ branchId: branch.id, teacherId: teacher.id });
  const plan = { circleId: circle.id, levelId: levels[0].id, planType: 'pages', dailyAmount: 1 };
  await recorder(teacher, await ok(teacher.post('/students', { name: 'Hind', gender: 'female', ...plan }))).mark(
    0,
    'absent',
  );
  const path = `/circles/${circle.id}/statistics`;
  expect((await ok(teacher.get(path))).behind).toHaveLength(1);
  expect(await ok(admin.get(path))).toMatchObject({ attendanceRate: 0, plannedPages: 1, behind: [] });
});

test('review is counted apart from the new lesson, and a cancelled day against nobody', async () => {
  const { admin, circle, enrol } = await server.centre();
  const { id } = await enrol({ name: 'Hind' });
  const put = (path, body) => ok(admin.put(path, { ...body, editedAt: stampNow() }));
  const review = (ago, body) =>
    put(`/students/${id}/reviews/${daysAgo(ago)}/older`, {
      pages: 4,
      hesitations: 0,
      plannedPages: 0,
      plannedReviewPages: 5,
      ...body,
    });
  await review(2, { mistakes: 1 });
  await review(1, { mistakes: 4, repeat: true });
  await put(`/students/${id}/attendance/${today()}`, { status: 'absent', plannedReviewPages: 5 });
  await put(`/circles/${circle.id}/cancellations/${today()}`, {});

  expect(await ok(admin.get(`/circles/${circle.id}/statistics`))).toMatchObject({
    attendanceRate: 100,
    averageGrade: null,
    behind: [],
    plannedReviewPages: 10,
    reviewedPages: 4,
    averageReviewGrade: 7.5,
    behindInReview: [{ name: 'Hind', shortfallPages: 6 }],
  });
  expect(await ok(admin.get('/facility/today'))).toMatchObject([{ cancelled: true }]);
  expect(await ok(admin.get(`/facility/today?date=${daysAgo(1)}`))).toMatchObject([
    { cancelled: false, marked: 1, heard: 1 },
  ]);
});
