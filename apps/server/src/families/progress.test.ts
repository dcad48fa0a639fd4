import { afterAll, expect, test } from 'vitest';
import { clientOf, daysAgo, ok, stampNow, startTestServer, today } from '../testing';
import { ayah, mark, range, recite, review } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);

async function scene(facility = {}, fields = {}) {
  const centre = await server.centre({ facility });
  const student = await centre.enrol({ name: 'Omar', start: ayah('67:1'), direction: 'forward', ...fields });
  async function progress(member?) {
    const { token } = await ok(centre.admin.post(`/students/${student.id}/parent-link`, { member }));
    return ok(clientOf(server.url, token).get('/me/progress'));
  }
  return { ...centre, student, progress };
}

test("a link shows its student as the teacher sees them, without the teacher's note or any other child", async () => {
  const { admin, student, enrol, progress } = await scene({}, { parentContact: '0501234567' });
  await ok(recite(admin, await enrol({ name: 'Secret' }), 0));
  await ok(recite(admin, student, 30, range('67:1-67:5')));
  await ok(mark(admin, student, 3, 'absent'));
  await ok(mark(admin, student, -2, 'excused'));
  await ok(recite(admin, student, 1, { ...range('67:6-67:12'), achievedPages: 0.5, mistakes: 1, note: 'Secret' }));
  await ok(review(admin, student, 1, 'older', { ...range('78:1-78:30'), repeat: true }));

  const shown = await progress();
  const { name, levelName, progressPct, daysLeft, memorisedPages, nextPortion, nextReviews } = await ok(
    admin.get(`/students/${student.id}`),
  );
  expect(shown).toMatchObject({ name, levelName, progressPct, daysLeft, memorisedPages, nextPortion, nextReviews });
  expect(shown).toMatchObject({ circleName: 'Circle', facilityName: 'Centre', finishDate: daysAgo(-daysLeft) });
  expect(shown.days).toMatchObject([
    {
      date: daysAgo(1),
      status: 'present',
      heard: [
        { part: 'lesson', label: 'Al-Mulk 6–12', qualityGrade: 9, quantityPct: 50 },
        { part: 'older', outcome: 'repeat' },
      ],
    },
    { date: daysAgo(3), status: 'absent', heard: [] },
  ]);
  expect(JSON.stringify(shown)).not.toMatch(/Secret|0501234567/);
  expect(await progress('student')).toEqual(shown);
  for (const stranger of [admin, server.anonymous]) expect((await stranger.get('/me/progress')).status).toBe(401);
});

test.each([
  ['quality', 10, null],
  ['quantity', null, 100],
])('grading by %s shows that alone', async (gradingMode, qualityGrade, quantityPct) => {
  const { admin, student, progress } = await scene({ gradingMode });
  await ok(recite(admin, student, 0));
  expect((await progress()).lastHeard.heard).toMatchObject([{ qualityGrade, quantityPct }]);
});

test('the homework names its own weak places, and the last lesson is found however old', async () => {
  const { admin, student, progress } = await scene();
  const marked = (place) => ({ mistakes: 1, marks: [{ ...ayah(place), word: 1, kind: 'mistake' }] });
  await ok(recite(admin, student, 41, { ...range('67:1-67:12'), ...marked('67:3') }));
  await ok(recite(admin, student, 40, { ...range('67:13-67:26'), ...marked('67:15'), repeat: true }));
  expect(await progress()).toMatchObject({
    days: [],
    lastHeard: { date: daysAgo(40) },
    homework: [
      { part: 'lesson', label: expect.stringContaining('Al-Mulk 13–'), weakPlaces: [{ label: 'Al-Mulk 15' }] },
    ],
  });
});

test('a cancelled lesson is no absence, and review only has no lesson or finish date', async () => {
  const { admin, circle, student, progress } = await scene({}, { reviewOnly: true });
  await ok(mark(admin, student, 1, 'absent'));
  await ok(admin.put(`/circles/${circle.id}/cancellations/${daysAgo(1)}`, { editedAt: stampNow() }));
  expect(await progress()).toMatchObject({ days: [], stage: 'reviewOnly', homework: [], finishDate: null });
  expect(await ok(admin.get(`/circles/${circle.id}/month?to=${today()}`))).toMatchObject({
    cancelled: [daysAgo(1)],
    students: [{ id: student.id, days: [{ date: daysAgo(1) }] }],
  });
});
