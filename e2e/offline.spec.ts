import type { Page } from '@playwright/test';
import {
  button,
  choose,
  input,
  openCircle,
  row,
  sees,
  tap,
  day,
  expect,
  goOffline,
  goOnline,
  seedCircle,
  seedTeacher,
  signIn,
  test,
} from './support';

const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });
const banner = (page: Page) => button(page, /unsynced|changed elsewhere|Can't reach the server/);

async function markAllPresent(page: Page) {
  await button(page, 'Take attendance').click();
  await button(page, 'All present').click();
  await button(page, 'Save').click();
  await expect(button(page, 'All present')).toBeHidden();
  // The browser's address goes back a moment after the screen, and would overtake the test's next one.
  await expect(page).not.toHaveURL(/attendance/);
}

async function recite(page: Page, student: { id: string }) {
  await page.goto(`/app/student/${student.id}/recite`);
  await button(page, /^Mistakes: add one/).click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved for /)).toBeVisible();
}

/** Signs in, and loses the network once the roster is on the phone. */
async function signInThenGoOffline(page: Page, teacher) {
  await signIn(page, teacher);
  await expect(button(page, 'Take attendance')).toBeVisible();
  await goOffline(page);
}

async function signOut(page: Page, warning: RegExp) {
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, warning)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

async function seedColleague(server, facility) {
  const teacher = await seedTeacher(server, { name: 'Idris' });
  await teacher.api('POST', '/facilities/join', { inviteCode: facility.inviteCode });
  return teacher;
}

const stampNow = () => `${new Date(Date.now() + 3 * 3_600_000).toISOString().slice(0, -1)}+03:00`;

const markOnServer = (api, student, status) =>
  api('PUT', `/students/${student.id}/attendance/${day()}`, { status, editedAt: stampNow() });

test('attendance taken offline reads 1 unsynced, then reaches a second device', async ({ page, server, newDevice }) => {
  const { teacher } = await seedCircle(server);
  await signInThenGoOffline(page, teacher);
  await markAllPresent(page);
  await expect(shown(page, '1 unsynced')).toBeVisible();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await banner(page).click();
  for (const name of ['Ahmad', 'Bilal', 'Hamza']) await expect(shown(page, name)).toBeVisible();
  await button(page, 'Back').click();

  await goOnline(page);
  await expect(banner(page)).toBeHidden();
  const second = await newDevice();
  await signIn(second, teacher);
  await expect(shown(second, /3\/3/)).toBeVisible();
});

test('a slow sync shows a spinner without moving the page, and times out with its record kept', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server);
  await signIn(page, teacher);
  const place = await shown(page, "Today's circle").boundingBox();
  await page.route('**/sync', () => {});
  await markAllPresent(page);
  await expect(page.getByRole('progressbar', { name: 'Syncing' })).toBeVisible();
  await expect(shown(page, '1 unsynced')).toBeVisible();
  expect(await shown(page, "Today's circle").boundingBox()).toEqual(place);

  await expect(shown(page, "Can't reach the server")).toBeVisible({ timeout: 30_000 });
  await page.unroute('**/sync');
  await expect.poll(() => api('GET', `/students/${students[0].id}/attendance`), { timeout: 40_000 }).toHaveLength(1);
});

test('a second teacher sees nothing of the first, whose records arrive at the next sign-in', async ({
  page,
  server,
}) => {
  const { teacher, api, facility, students } = await seedCircle(server);
  const colleague = await seedColleague(server, facility);
  const marks = () => api('GET', `/students/${students[0].id}/attendance`);
  await signInThenGoOffline(page, teacher);
  await markAllPresent(page);
  await signOut(page, /^1 save has not reached the server/);

  await goOnline(page);
  await signIn(page, colleague);
  await expect(shown(page, /^No circles yet/)).toBeVisible();
  await page.goto('/app/unsynced');
  await expect(shown(page, 'Everything you saved is on the server.')).toBeVisible();
  await page.goto(`/app/student/${students[0].id}`);
  await expect(shown(page, 'Not available')).toBeVisible();
  await signOut(page, /will be cleared/);
  expect(await marks()).toEqual([]);

  await signIn(page, teacher);
  await expect.poll(marks).toMatchObject([{ status: 'present', teacherId: teacher.id }]);
});

test('refused recitations are shown with the reason, to be fixed or discarded', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server);
  await signInThenGoOffline(page, teacher);
  for (const student of students) {
    await markOnServer(api, student, 'absent');
    await recite(page, student);
  }
  await goOnline(page);
  await expect(shown(page, '3 refused')).toBeVisible();
  await banner(page).click();
  const reasons = shown(page, /is marked absent or excused/);
  await expect(reasons).toHaveCount(3);

  await button(page, 'Arrived late').first().click();
  await expect(reasons).toHaveCount(2);
  await button(page, 'Fix').first().click();
  await expect(button(page, /^Mistakes: add one. Now 1/)).toBeVisible();
  await button(page, 'Mark present').click();
  await button(page, /^Mistakes: add one/).click();
  await button(page, 'Save').click();
  await expect(reasons).toHaveCount(1);
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(shown(page, 'Everything you saved is on the server.')).toBeVisible();

  const stored = await Promise.all(students.map(({ id }) => api('GET', `/students/${id}/days`)));
  expect(stored.flat()).toMatchObject([
    { mark: { status: 'late' }, recitation: { mistakes: 1 } },
    { mark: { status: 'present' }, recitation: { mistakes: 2 } },
    { mark: { status: 'absent' }, recitation: null },
  ]);
});

test("a removed teacher's phone loses the circle, and keeps the pending record readable", async ({
  page,
  context,
  server,
}) => {
  const { api, facility, circle, students } = await seedCircle(server);
  const former = await seedColleague(server, facility);
  await api('PATCH', `/circles/${circle.id}`, { teacherId: former.id });
  await signInThenGoOffline(page, former);
  await recite(page, students[0]);
  await api('DELETE', `/teachers/${former.id}`);
  await goOnline(page);
  await expect(page).toHaveURL(/\/join$/);
  await banner(page).click();
  await expect(shown(page, /no longer within your circles/)).toBeVisible();
  await expect(button(page, 'Fix')).toBeHidden();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/Ahmad: .*Grade 9/);
});

test('a second tab says to close the first, and opens once that is done', async ({ page, context, server }) => {
  const { teacher } = await seedCircle(server);
  await signIn(page, teacher);
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(shown(second, /open in another tab/)).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(button(second, 'Take attendance')).toBeVisible();
});

test('a whole afternoon with no signal and a restart reaches a second phone', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const { teacher, circle } = await seedCircle(server, {
    levels: [
      { name: 'L1', sizePages: 1 },
      { name: 'L2', sizePages: 30 },
    ],
  });
  await signInThenGoOffline(page, teacher);
  await openCircle(page);
  await tap(page, 'Add student');
  await input(page, 'Name').fill('Zayd');
  await choose(page, 'Male');
  await tap(page, 'Save');
  await row(page, 'Zayd').click();
  await tap(page, /^Mistakes: add one/);
  await tap(page, 'Save');
  await expect(row(page, 'Zayd')).toContainText('9/10');
  await page.close();

  const phone = await context.newPage();
  await phone.goto(`/app/circle/${circle.id}`);
  await tap(phone, 'Details of Zayd');
  await tap(phone, 'Edit plan');
  await input(phone, 'Daily amount').fill('2');
  await tap(phone, 'Save');
  await tap(phone, 'Promote to L2');
  await sees(phone, '15 days left');
  await tap(phone, 'Excuse in advance');
  await phone.getByLabel('Last day', { exact: true }).fill(day(3));
  await tap(phone, 'Save');
  await sees(phone, 'Leave saved');
  await tap(phone, 'Back');
  await tap(phone, 'Circle actions');
  await tap(phone, /^Cancel a lesson/);
  await phone.getByLabel('Day', { exact: true }).fill(day(1));
  await input(phone, 'Reason (optional)').fill('Heavy rain');
  await tap(phone, 'Cancel the lesson');

  await shown(phone, '6 unsynced').click();
  for (const line of [/^Cancelled lesson/, /^New student/, /Daily plan: .?2 pages/, /Promoted from .?L1/, /Heavy rain/])
    await sees(phone, line);
  await tap(phone, 'Back');

  async function zaydOn(device: Page) {
    await tap(device, 'Details of Zayd');
    for (const line of ['15 days left', /Promoted from .?L1.? to .?L2/, 'On leave', /Grade 9/])
      await sees(device, line);
    return shown(device, /Finishes /)
      .first()
      .textContent();
  }
  const finish = await zaydOn(phone);
  await goOnline(phone);
  await expect(banner(phone)).toBeHidden();

  const second = await newDevice();
  await signIn(second, teacher);
  await openCircle(second);
  expect(await zaydOn(second)).toBe(finish);
  await second.goto(`/app/circle/${circle.id}/attendance?date=${day(1)}`);
  await sees(second, /No lesson on .* · Heavy rain/);
});

test('a teacher whose lesson is replaced later is told, sees both versions and puts theirs back', async ({
  page,
  server,
}) => {
  const { teacher, api, facility, circle, students } = await seedCircle(server);
  const colleague = await seedColleague(server, facility);
  await api('PATCH', `/circles/${circle.id}`, { teacherId: colleague.id });
  const lessons = () => api('GET', `/students/${students[0].id}/recitations`);
  await signIn(page, colleague);
  for (const student of students.slice(0, 2)) await recite(page, student);
  await expect.poll(() => api('GET', `/students/${students[1].id}/recitations`)).toHaveLength(1);
  await api('PUT', `/students/${students[0].id}/recitations/${day()}`, {
    achievedPages: 1,
    mistakes: 4,
    hesitations: 0,
    editedAt: stampNow(),
  });
  await markOnServer(api, students[1], 'absent');

  await page.reload();
  await shown(page, '2 changed elsewhere').click();
  for (const line of [
    'Your version',
    /Grade 9/,
    'Stands now',
    /Grade 6/,
    new RegExp(`version of .?${teacher.name}.? stands`),
  ])
    await sees(page, line);
  await tap(page, 'Fix');
  await expect(button(page, /^Mistakes: add one. Now 1/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Put mine back');
  await tap(page, 'Arrived late');
  await sees(page, 'Everything you saved is on the server.');
  await expect.poll(lessons).toMatchObject([{ mistakes: 1, teacherId: colleague.id }]);
});

test('a refused enrolment is put right with its lesson still waiting', async ({ page, server }) => {
  const { teacher, api, circle } = await seedCircle(server);
  await signInThenGoOffline(page, teacher);
  await openCircle(page);
  await tap(page, 'Add student');
  await input(page, 'Name').fill('Zayd');
  await choose(page, 'Female');
  await tap(page, 'Save');
  await row(page, 'Zayd').click();
  await tap(page, 'Save');
  await api('PATCH', `/circles/${circle.id}`, { audience: 'male' });
  await goOnline(page);

  await shown(page, '1 refused').click();
  await sees(page, /waits for the student’s enrolment/);
  await api('PATCH', `/circles/${circle.id}`, { audience: 'mixed' });
  await tap(page, 'Sync now');
  await tap(page, 'Fix');
  await expect(input(page, 'Name')).toHaveValue('Zayd');
  await choose(page, 'Male');
  await tap(page, 'Save');
  await expect
    .poll(() => api('GET', `/circles/${circle.id}/students`))
    .toContainEqual(expect.objectContaining({ name: 'Zayd', gender: 'male', positionPages: 1 }));
});

test('a clock set back a year asks for the date, and the lesson is filed under it', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server);
  await signInThenGoOffline(page, teacher);
  await page.clock.setSystemTime(Date.now() - 365 * 86_400_000);
  await page.goto(`/app/student/${students[0].id}/recite`);
  await expect(page.getByLabel('Today’s date', { exact: true })).toHaveValue(day());
  await tap(page, 'Continue');
  await tap(page, 'Save');
  await goOnline(page);
  await expect.poll(() => api('GET', `/students/${students[0].id}/recitations`)).toMatchObject([{ date: day() }]);
});
