import type { Page } from '@playwright/test';
import { day, expect, goOffline, goOnline, seedCircle, seedTeacher, signIn, test } from './support';

const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const banner = (page: Page) => button(page, /unsynced|superseded|Can't reach the server/);

async function markAllPresent(page: Page) {
  await button(page, 'Take attendance').click();
  await button(page, 'All present').click();
  await button(page, 'Save').click();
  await expect(button(page, 'All present')).toBeHidden();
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

const markOnServer = (api, student, status) =>
  api('PUT', `/students/${student.id}/attendance/${day()}`, {
    status,
    editedAt: `${new Date(Date.now() + 3 * 3_600_000).toISOString().slice(0, -1)}+03:00`,
  });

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
  await expect(shown(second, /Attendance 3\/3/)).toBeVisible();
});

test('a cold start offline opens the roster and saves', async ({ page, context, server }) => {
  const { teacher, api, circle, students } = await seedCircle(server);
  await signInThenGoOffline(page, teacher);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`/app/circle/${circle.id}`);
  await expect(shown(reopened, 'Bilal')).toBeVisible();
  await recite(reopened, students[1]);
  await reopened.reload();
  await expect(shown(reopened, '1 unsynced')).toBeVisible();
  await goOnline(reopened);
  await expect(banner(reopened)).toBeHidden();
  expect(await api('GET', `/students/${students[1].id}`)).toMatchObject({ positionPages: 1 });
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

test('a month of offline work for 30 students syncs', async ({ page, server }) => {
  test.setTimeout(240_000);
  // Twice a week, which makes more records than one request may hold.
  const dates = [28, 25, 21, 18, 14, 11, 7, 4, 0].map((back) => day(-back));
  const names = Array.from({ length: 30 }, (_, index) => `Student ${index + 1}`);
  const { teacher, api, circle, students } = await seedCircle(server, {
    levels: [{ name: 'L1', sizePages: 100 }],
    students: names,
  });
  await signInThenGoOffline(page, teacher);

  // So many hearings would take minutes by real taps, so the page presses its own buttons.
  await page.evaluate(
    async ({ dates, names, circleId, firstId }) => {
      const until = async (find) => {
        for (;;) {
          const found = find();
          if (found) return found;
          await new Promise((resolve) => setTimeout(resolve, 20));
        }
      };
      const find = (label) => [...document.querySelectorAll(`[aria-label="${label}"]`)].find((el) => el.offsetParent);
      const open = (path) => {
        history.pushState(null, '', `/app${path}`);
        dispatchEvent(new PopStateEvent('popstate'));
      };
      for (const date of dates) {
        open(`/circle/${circleId}/attendance?date=${date}`);
        (await until(() => find('All present'))).click();
        await until(() => document.body.innerText.includes('30/30 marked'));
        find('Save').click();
        await until(() => !find('All present'));
        open(`/student/${firstId}/recite?date=${date}`);
        for (const name of names) {
          await until(() => find(`Details of ${name}`));
          find('Save and next').click();
        }
        await until(() => !find('Save and next'));
      }
    },
    { dates, names, circleId: circle.id, firstId: students[0].id },
  );
  await page.goto('/app/');
  await expect(shown(page, '279 unsynced')).toBeVisible();

  await goOnline(page);
  await expect(banner(page)).toBeHidden({ timeout: 60_000 });
  const stored = await api('GET', `/circles/${circle.id}/students`);
  expect(stored.map(({ positionPages }) => positionPages)).toEqual(names.map(() => dates.length));
  const marks = await api('GET', `/students/${students[29].id}/attendance`);
  expect(marks.map(({ automatic }) => automatic)).toEqual(dates.map(() => false));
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

test('a superseded mark says whose version won', async ({ page, server }) => {
  const { teacher, api, facility, circle, students } = await seedCircle(server);
  const colleague = await seedColleague(server, facility);
  await api('PATCH', `/circles/${circle.id}`, { teacherId: colleague.id });
  await signInThenGoOffline(page, colleague);
  await markAllPresent(page);
  await markOnServer(api, students[0], 'late');
  await goOnline(page);
  await shown(page, '1 superseded').click();
  await expect(shown(page, new RegExp(`^The version of ${teacher.name} stands`))).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(shown(page, 'Everything you saved is on the server.')).toBeVisible();
});

test("a handed-over circle leaves the former teacher's phone, but its pending record does not", async ({
  page,
  context,
  server,
}) => {
  const { teacher, api, facility, circle, students } = await seedCircle(server);
  const former = await seedColleague(server, facility);
  await api('PATCH', `/circles/${circle.id}`, { teacherId: former.id });
  await signInThenGoOffline(page, former);
  await recite(page, students[0]);
  await api('PATCH', `/circles/${circle.id}`, { teacherId: teacher.id });
  await goOnline(page);
  await expect(shown(page, /^No circles yet/)).toBeVisible();

  // It stays readable even once the teacher has left the facility.
  await api('DELETE', `/teachers/${former.id}`);
  await page.reload();
  await expect(page).toHaveURL(/\/join$/);
  await banner(page).click();
  await expect(shown(page, /no longer in your circles/)).toBeVisible();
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
