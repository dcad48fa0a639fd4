import { day, expect, goOffline, goOnline, seedCircle, signIn, test } from './support';
import { button, choose, figure, openCircle, recite, row, sees, tap, text } from './support/screens';

/** This week Ahmad recited 2 pages at grade 9, and Bilal was absent. Ten days ago Hamza got 0 for half a page. */
async function seedLessons(server, facility = {}) {
  const seeded = await seedCircle(server, { facility });
  const [ahmad, bilal, hamza] = seeded.students;
  const editedAt = new Date().toISOString();
  const put = (path, body) => seeded.api('PUT', `/students/${path}`, { ...body, editedAt });
  await put(`${ahmad.id}/recitations/${day(-1)}`, { achievedPages: 2, mistakes: 1, hesitations: 0 });
  await put(`${bilal.id}/attendance/${day(-1)}`, { status: 'absent' });
  await put(`${hamza.id}/recitations/${day(-10)}`, { achievedPages: 0.5, mistakes: 10, hesitations: 0 });
  return seeded;
}

async function openStatistics(page, teacher) {
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Statistics');
}

test('the figures follow the window and its last day', async ({ page, server }) => {
  await openStatistics(page, (await seedLessons(server)).teacher);
  await expect(figure(page, 'Attendance rate')).toContainText('50%');
  await expect(figure(page, 'Average grade')).toContainText('9');
  await sees(page, 'Planned: 2 pages');
  await expect(page.getByRole('img', { name: /^Chart/ }).locator('rect')).toHaveCount(2);

  await choose(page, '30 days');
  await expect(figure(page, 'Attendance rate')).toContainText('66%');
  await expect(figure(page, 'Average grade')).toContainText('4.5');
  await sees(page, 'Achieved: 2.5 pages');
  await expect(button(page, /behind$/)).toHaveText([/^Bilal1 page/, /^Hamza0.5 pages/]);

  await page.getByLabel('Ending on').fill(day(-2));
  await expect(figure(page, 'Average grade')).toContainText(/^0/);
  await choose(page, '7 days');
  await expect(figure(page, 'Attendance rate')).toContainText('—');
});

test('check 12: an archived student is gone from Statistics', async ({ page, server }) => {
  const { teacher, api, students } = await seedLessons(server);
  await openStatistics(page, teacher);
  await tap(page, /^Bilal.*behind/);
  await tap(page, 'Edit plan');
  await tap(page, 'Delete student');
  await tap(page, 'Delete and archive');
  await expect(row(page, 'Ahmad')).toBeVisible();
  await tap(page, 'Statistics');
  await expect(figure(page, 'Attendance rate')).toContainText('100%');
  await sees(page, 'No one is behind plan.');
  expect(await api('GET', `/students/${students[1].id}/attendance`)).toMatchObject([{ status: 'absent' }]);
});

test('offline it shows the last figures with their time, and what they lack', async ({ page, server }) => {
  await openStatistics(page, (await seedLessons(server)).teacher);
  await sees(page, 'Achieved: 2 pages');
  await tap(page, 'Back');
  await goOffline(page);
  await recite(page, 'Hamza', '1');
  await page.reload();
  await tap(page, 'Statistics');
  await sees(page, /last figures received, on .* at \d\d:\d\d/);
  await sees(page, '1 unsynced record is missing from these figures.');
  await sees(page, 'Achieved: 2 pages');
  await page.getByLabel('Ending on').fill(day(-2));
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(text(page, 'Achieved')).toBeHidden();
  await page.getByLabel('Ending on').fill(day());

  await goOnline(page);
  await sees(page, 'Achieved: 3 pages');
  await expect(text(page, /last figures|is missing/)).toBeHidden();
});

for (const gradingMode of ['quantity', 'quality']) {
  test(`grading by ${gradingMode} shows that alone`, async ({ page, server }) => {
    await openStatistics(page, (await seedLessons(server, { gradingMode })).teacher);
    await expect(figure(page, 'Attendance rate')).toContainText('50%');
    await expect(figure(page, 'Average grade')).toBeVisible({ visible: gradingMode === 'quality' });
    await expect(text(page, 'Achieved')).toBeVisible({ visible: gradingMode === 'quantity' });
  });
}

test('review stands apart from the new lesson, and a lines plan is behind in lines', async ({ page, server }) => {
  const students = [{ name: 'Ahmad', planType: 'lines', dailyAmount: 5 }];
  const { teacher, api, ...seeded } = await seedCircle(server, { students });
  const review = { pages: 4, mistakes: 1, hesitations: 0, plannedReviewPages: 10, editedAt: new Date().toISOString() };
  await api('PUT', `/students/${seeded.students[0].id}/reviews/${day(-1)}/older`, review);
  await openStatistics(page, teacher);
  await expect(button(page, /behind$/)).toHaveText([/^Ahmad5 lines/, /^Ahmad6 pages/]);
  await sees(page, /Planned10 pages.*Passed4 pages.*Review grade9/);
});
