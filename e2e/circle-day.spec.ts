import {
  button,
  day,
  expect,
  goOffline,
  goOnline,
  input,
  mark,
  openCircle,
  recite,
  row,
  seedCircle,
  seedMark,
  seedRecitation,
  sees,
  signIn,
  tap,
  test,
} from './support';

const markOf = (page, name) => page.getByRole('radiogroup', { name }).getByRole('radio', { checked: true });

test('a half-marked sheet outlasts a kill, All present asks first, and a mark can be cleared', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server);
  const marksOf = ({ id }) => expect.poll(() => api('GET', `/students/${id}/attendance`));
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Take attendance');
  await mark(page, 'Ahmad', 'Absent');
  await mark(page, 'Bilal', 'Late');
  await page.waitForTimeout(500);
  page.once('dialog', (leaving) => leaving.accept());
  await page.reload();
  await sees(page, 'These marks are not saved yet.');

  await tap(page, 'All present');
  await sees(page, 'Late, absent or excused: Ahmad, Bilal');
  await tap(page, 'Only the unmarked');
  await tap(page, 'Save');
  for (const [index, status] of ['absent', 'late', 'present'].entries())
    await marksOf(students[index]).toMatchObject([{ status }]);

  await page.goto('/app/');
  await openCircle(page);
  await tap(page, 'Take attendance');
  await mark(page, 'Hamza', 'Absent');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, 'Take attendance');
  await expect(markOf(page, 'Hamza')).toHaveAccessibleName('Present');
  await mark(page, 'Ahmad', 'Absent');
  await expect(markOf(page, 'Ahmad')).toHaveCount(0);
  await tap(page, 'Save');
  await marksOf(students[0]).toEqual([]);
});

test('a circle whose last student is archived with no signal reads as empty', async ({ page, server }) => {
  await signIn(page, (await seedCircle(server, { students: ['Ahmad'] })).teacher);
  await openCircle(page);
  await goOffline(page);
  for (const step of ['Details of Ahmad', 'Edit student', 'Delete student', 'Delete and archive'])
    await tap(page, step);
  await sees(page, 'No students yet');
  await sees(page, '0 students');
});

test('seven rows fit, and each tells how the day went', async ({ page, server }) => {
  const names = ['Ahmad', 'Bilal', 'Dawud', 'Hamza', 'Idris', 'Khalid', 'Zaid'];
  const { teacher, api, students } = await seedCircle(server, { students: names });
  await seedMark(api, students[0], 0, 'late');
  await seedRecitation(api, students[1], 0, { achievedPages: 0, note: 'Came without a mushaf' });
  await signIn(page, teacher);
  await openCircle(page);
  await goOffline(page);
  await recite(page, 'Ahmad', '0.5');
  await expect(row(page, 'Ahmad')).toContainText(/Heard · 10\/10 · 50%.*Late/);
  await expect(row(page, 'Bilal')).toContainText('Present · Not heard');
  await expect(button(page, /^Next to recite/)).toContainText('Bilal');
  await expect(row(page, 'Zaid')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 1100, height: 700 });
  await expect(row(page, 'Zaid')).toContainText('An-Nas 1 – Al-Ikhlas 4');
  const [next, first] = await Promise.all(
    [button(page, /^Next to recite/), row(page, 'Ahmad')].map((each) => each.boundingBox()),
  );
  expect(first.x).toBeGreaterThan(next.x + next.width);
});

test('offline, a circle gets a review plan and a review week, and a lesson is cancelled and held after all', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher } = await seedCircle(server, {
    students: [
      { name: 'Ahmad', reviewOnly: true },
      { name: 'Bilal', start: { surah: 90, ayah: 1 } },
    ],
  });
  async function fromMenu(action) {
    await tap(page, 'Circle actions');
    await tap(page, action);
  }
  await signIn(page, teacher);
  await openCircle(page);
  await goOffline(page);

  await fromMenu(/^Cancel a lesson/);
  await tap(page, 'Cancel the lesson');
  await expect(button(page, 'Take attendance')).toBeHidden();
  await expect(row(page, 'Bilal')).not.toContainText('Not heard');
  await tap(page, 'Hold it after all');
  await expect(row(page, 'Bilal')).toContainText('Not heard');

  await fromMenu(/^Review plan for everyone/);
  await tap(page, 'Save');
  await expect(row(page, 'Bilal').getByRole('img')).toHaveCount(3);

  await fromMenu(/^Review only, for everyone/);
  await expect(row(page, 'Bilal').getByRole('img')).toHaveCount(2);
  await expect(row(page, 'Bilal')).toContainText('Review only');
  await fromMenu(/^Resume new lessons/);
  await expect(row(page, 'Bilal')).toContainText('20 days left');
  await expect(row(page, 'Ahmad')).toContainText('Review only');

  await fromMenu(/^Cancel a lesson/);
  await page.getByLabel('Day', { exact: true }).fill(day(1));
  await input(page, 'Reason (optional)').fill('Heavy rain');
  await tap(page, 'Cancel the lesson');
  await goOnline(page);
  await expect(page.getByText(/unsynced/)).toHaveCount(0);

  const other = await newDevice();
  await signIn(other, teacher);
  await tap(other, 'Take attendance');
  await tap(other, 'Next day');
  await sees(other, /No lesson on .* · Heavy rain/);
  await expect(other.getByRole('radiogroup')).toHaveCount(0);
});
