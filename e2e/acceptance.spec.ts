import { randomUUID } from 'node:crypto';
import {
  appIsStored,
  button,
  choose,
  day,
  expect,
  figure,
  input,
  mark,
  openCircle,
  pickAyah,
  recite,
  row,
  seedCircle,
  seedRecitation,
  sees,
  signIn,
  tap,
  test,
  text,
} from './support';

test('a new teacher creates an account, a facility, levels, a circle and a student', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Create account');
  await input(page, 'Name').fill('Teacher');
  await input(page, 'Email').fill('not an email');
  await tap(page, 'Create account');
  await sees(page, 'Choose male or female.');
  await sees(page, 'Enter an email such as');
  await expect(input(page, 'Name')).toHaveValue('Teacher');
  await choose(page, 'Male');
  await input(page, 'Email').fill(` ${randomUUID()}@Example.com `);
  await input(page, 'Password').fill('a long password');
  await tap(page, 'Create account');

  await input(page, 'Invite code').fill('zzzzzz');
  await tap(page, 'Join the facility');
  await sees(page, 'Code not found');

  await test.step('check 1: the creator is admin, and Level Setup opens empty', async () => {
    await choose(page, 'Create');
    await input(page, 'Facility name').fill('Al-Noor Centre');
    await tap(page, 'Create the facility');
    await expect(page.getByRole('heading', { name: 'Level setup' })).toBeVisible();
    await sees(page, 'No levels yet');
    await sees(page, /^[A-Z0-9]{6}$/);
  });

  await test.step('check 2: a page a day on a 20-page level is 0% and 20 days left', async () => {
    for (const [name, size] of [
      ['L1', '٢٠'],
      ['L2', '30'],
    ]) {
      await tap(page, 'Add level');
      await input(page, 'Level name').fill(name);
      await input(page, 'Size in pages').fill(size);
      await tap(page, 'Save');
      await expect(input(page, 'Level name')).toBeHidden();
    }
    await tap(page, 'Continue');
    await tap(page, 'New circle');
    await input(page, 'Circle name').fill('Fajr Circle');
    await tap(page, 'Save');
    await sees(page, 'No students yet — add your first student.');
    await tap(page, 'Add student');
    await input(page, 'Name').fill('Ahmad');
    await choose(page, 'Male');
    await tap(page, /^Start position/);
    await pickAyah(page, 'mulk', 1);
    await input(page, 'Daily amount').fill('21');
    await tap(page, 'Save');
    await sees(page, 'A plan is 0.25–20 pages a day.');
    await input(page, 'Daily amount').fill('1');
    await tap(page, 'Save');
    await expect(row(page, 'Ahmad')).toContainText('L1 · 0% · 20 days left');
    await sees(page, 'Al-Mulk 1–12, page 562');
  });
});

test('check 3: All present, then Save, shows 3/3 on Home', async ({ page, server }) => {
  await signIn(page, (await seedCircle(server)).teacher);
  await sees(page, 'Attendance 0/3');
  await tap(page, 'Take attendance');
  await tap(page, 'All present');
  await tap(page, 'Save');
  await sees(page, 'Attendance 3/3');
});

test('checks 4 and 5: grade, quantity, progress and days left, which outlast an edit, a restart and a reload', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, students } = await seedCircle(server);
  await signIn(page, teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  const amount = input(page, 'Amount recited (pages)');
  await amount.fill('0.5');
  await expect(figure(page, 'Quantity')).toContainText('50%');
  await amount.fill('3');
  await expect(figure(page, 'Quantity')).toContainText('100%');
  await amount.fill('');
  await tap(page, 'Save');
  await sees(page, 'Enter the amount as a number.');

  await amount.fill('2');
  await tap(page, /^Mistakes: add one/);
  await expect(figure(page, 'Grade')).toHaveText('9Excellent');
  await tap(page, 'Save');
  await expect(row(page, 'Ahmad')).toContainText('9/10');
  await expect(row(page, 'Ahmad')).toContainText('10% · 18 days left');

  await recite(page, 'Ahmad', '3');
  await expect(row(page, 'Ahmad')).toContainText('15% · 17 days left');
  await expect.poll(async () => (await api('GET', `/students/${students[0].id}`)).positionPages).toBe(3);

  await appIsStored(page);
  await server.stop();
  await page.reload();
  await expect(row(page, 'Ahmad')).toContainText('15% · 17 days left');
  await server.start();
  const other = await newDevice();
  await signIn(other, teacher);
  await openCircle(other);
  await expect(row(other, 'Ahmad')).toContainText('15% · 17 days left');
});

test('check 6: an absent student cannot be saved, and an unmarked one becomes present', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server);
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Take attendance');
  await mark(page, 'Ahmad', 'Absent');
  await tap(page, 'Save');
  await row(page, 'Ahmad').click();
  await sees(page, "Ahmad is marked “Absent” for this day, so a recitation can't be saved.");
  await expect(button(page, 'Save')).toBeDisabled();
  await tap(page, 'Arrived late');
  await expect(button(page, 'Save')).toBeEnabled();
  await tap(page, 'Back');

  await recite(page, 'Bilal', '1');
  await expect
    .poll(() => api('GET', `/students/${students[1].id}/attendance`))
    .toMatchObject([{ date: day(), status: 'present' }]);
  await tap(page, 'Back');
  await sees(page, 'Attendance 2/3');
});

test('check 7: at 21 of 20 pages a student is promoted with 1 page carried over', async ({ page, server }) => {
  const { teacher } = await seedCircle(server, { students: [{ name: 'Ahmad', positionPages: 19 }] });
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Details of Ahmad');
  await sees(page, '19 of 20 pages');
  await expect(button(page, /^Promote/)).toBeHidden();
  await tap(page, 'Hear recitation');
  await input(page, /^Amount recited/).fill('2');
  await tap(page, 'Save');
  await tap(page, 'Promote to L2');
  await sees(page, '1 of 30 pages');
  await sees(page, '29 days left');
  await expect(button(page, /^Promote/)).toBeHidden();
});

test('check 9: a level with students cannot be deleted, and levels reorder by drag and by button', async ({
  page,
  server,
}) => {
  const levels = ['L1', 'L2', 'L3'].map((name) => ({ name, sizePages: 20 }));
  const { teacher, api } = await seedCircle(server, { levels });
  const order = () =>
    expect.poll(async () => (await api<{ name: string }[]>('GET', '/levels')).map(({ name }) => name).join());
  await signIn(page, teacher);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, /^Level setup/);
  await tap(page, /^L1/);
  await tap(page, 'Delete level');
  await tap(page, 'Delete');
  await sees(page, 'Move students first');
  await tap(page, 'Close');

  await tap(page, 'Move L2 up');
  await tap(page, 'Continue');
  await order().toBe('L2,L1,L3');
  const [from, to] = [await page.getByTestId('drag L2').boundingBox(), await page.getByTestId('drag L3').boundingBox()];
  await page.mouse.move(from.x + 20, from.y + 25);
  await page.mouse.down();
  await page.mouse.move(to.x + 20, to.y + 35, { steps: 20 });
  await page.mouse.up();
  await order().toBe('L1,L3,L2');

  await tap(page, /^L3/);
  await tap(page, 'Delete level');
  await tap(page, 'Delete');
  await order().toBe('L1,L2');
});

test('check 10: 30 lines a day is 2 pages a day in the days left', async ({ page, server }) => {
  await signIn(
    page,
    (await seedCircle(server, { students: [{ name: 'Ahmad', planType: 'lines', dailyAmount: 30 }] })).teacher,
  );
  await openCircle(page);
  await tap(page, 'Details of Ahmad');
  await sees(page, '30 lines/day');
  await sees(page, '10 days left');
  await sees(page, '20 pages at 2 pages/day');
});

test('check 12: an archived student leaves Circle and keeps their history', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server);
  await seedRecitation(api, students[0], -1);
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Details of Ahmad');
  await tap(page, 'Edit student');
  await tap(page, 'Delete student');
  await tap(page, 'Delete and archive');
  await sees(page, '2 students');
  await expect(row(page, 'Bilal')).toBeVisible();
  await expect(text(page, 'Ahmad')).toBeHidden();
  expect(await api('GET', `/students/${students[0].id}/recitations`)).toMatchObject([
    { date: day(-1), achievedPages: 1 },
  ]);
});

test('the fifteenth day of 20 lines finishes a 20-page level exactly', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server, {
    students: [{ name: 'Ahmad', planType: 'lines', dailyAmount: 20 }],
  });
  for (let offset = -14; offset < 0; offset++)
    await seedRecitation(api, students[0], offset, { achievedPages: 20 / 15 });
  await signIn(page, teacher);
  await openCircle(page);
  await expect(row(page, 'Ahmad')).toContainText('93% · 1 day left');
  await recite(page, 'Ahmad', '20');
  await expect(row(page, 'Ahmad')).toContainText('100% · 0 days left');
  await expect(row(page, 'Ahmad')).toContainText('Ready to promote');
});

for (const [gradingMode, shown, hidden] of [
  ['quantity', '50%', /Grade|\/10/],
  ['quality', '9', /Quantity|50%/],
] as const) {
  test(`grading by ${gradingMode} shows that figure alone`, async ({ page, server }) => {
    await signIn(page, (await seedCircle(server, { facility: { gradingMode } })).teacher);
    await openCircle(page);
    await recite(page, 'Ahmad', '0.5', 1);
    await expect(row(page, 'Ahmad')).toContainText(`Heard · ${shown}`);
    await expect(text(page, hidden)).toBeHidden();
    await row(page, 'Ahmad').click();
    await sees(page, new RegExp(`Saved: .*${shown}`));
    await expect(text(page, hidden)).toBeHidden();
    await page.goBack();
    await tap(page, 'Details of Ahmad');
    await sees(page, new RegExp(`0.5 pages · .*${shown}`));
    await expect(text(page, hidden)).toBeHidden();
  });
}
