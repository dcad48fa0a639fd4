import type { Page } from '@playwright/test';
import {
  button,
  choose,
  day,
  expect,
  input,
  openCircle,
  recite,
  row,
  seedCircle,
  seedRecitation,
  seedTeacher,
  sees,
  signIn,
  tap,
  test,
  text,
} from './support';
import { colleagueIn, pick } from './support/staff';

const openSetting = async (page: Page, name: string | RegExp) => {
  await page.goto('/app/settings');
  await tap(page, name);
};

async function createFacility(page: Page, type: RegExp) {
  await choose(page, 'Create');
  await input(page, 'Facility name').fill('Al-Noor');
  await choose(page, type);
  await tap(page, 'Create the facility');
  await tap(page, 'The 30 juz, from An-Nas');
  await tap(page, 'Continue');
}

async function enrolAndHear(page: Page) {
  await tap(page, 'Add student');
  await input(page, 'Name').fill('Ahmad');
  await choose(page, 'Male');
  await tap(page, 'Save');
  await recite(page, 'Ahmad', '1');
  await expect(row(page, 'Ahmad')).toContainText('Heard · 10/10');
}

test('a centre hides branches, from its creation to a saved recitation', async ({ page, server }) => {
  await signIn(page, await seedTeacher(server));
  await createFacility(page, /^Centre/);
  await tap(page, 'New circle');
  await input(page, 'Circle name').fill('Fajr Circle');
  await expect(button(page, /^Branch/)).toBeHidden();
  await tap(page, 'Save');
  await enrolAndHear(page);
});

test('a society asks for branches, and Home groups and filters by them', async ({ page, server }) => {
  const teacher = await seedTeacher(server);
  await signIn(page, teacher);
  await createFacility(page, /^Society/);
  for (const name of ['North', 'South']) {
    await tap(page, 'Add branch');
    await input(page, 'Branch name').fill(name);
    await tap(page, 'Save');
    await expect(button(page, name)).toBeVisible();
  }
  await tap(page, 'Continue');
  await tap(page, 'New circle');
  await input(page, 'Circle name').fill('Fajr Circle');
  await pick(page, 'Branch', 'North');
  await tap(page, 'Save');
  await enrolAndHear(page);

  for (const branch of await teacher.api<{ id: string; name: string }[]>('GET', '/branches')) {
    await teacher.api('POST', '/circles', {
      name: `${branch.name} evening`,
      weekdays: [1],
      remote: false,
      branchId: branch.id,
    });
  }
  await page.goto('/app/');
  await expect(page.getByRole('heading', { name: 'South' })).toBeVisible();
  await pick(page, 'Branch', 'North');
  await sees(page, 'North evening');
  await expect(text(page, 'South evening')).toBeHidden();
});

test('in a remote academy every circle is remote, with its meeting link', async ({ page, server }) => {
  await signIn(page, await seedTeacher(server));
  await createFacility(page, /^Remote/);
  await tap(page, 'New circle');
  await input(page, 'Circle name').fill('Fajr Circle');
  await expect(page.getByRole('switch', { name: 'Remote' })).toBeHidden();
  await input(page, /^Meeting link/).fill('javascript:alert(1)');
  await tap(page, 'Save');
  await sees(page, 'Enter a link that starts with https://');
  await input(page, /^Meeting link/).fill('https://meet.example/fajr');
  await tap(page, 'Save');
  await enrolAndHear(page);
  await page.evaluate(() => (window.open = (url) => void Object.assign(window, { opened: url })));
  await tap(page, 'Join the meeting');
  expect(await page.evaluate('opened')).toBe('https://meet.example/fajr');
  await tap(page, 'Back');
  await expect(button(page, 'Join the meeting')).toBeVisible();
});

test("a women's centre speaks in the feminine, and refuses a man", async ({ server, newDevice }) => {
  const teacher = await seedTeacher(server, { name: 'مريم', gender: 'female' });
  const page = await newDevice({ locale: 'ar-SA' });
  await signIn(page, teacher);
  await sees(page, 'أهلًا بكِ يا مريم');
  await choose(page, 'إنشاء');
  await input(page, 'اسم الجهة').fill('دار النور');
  await choose(page, /^دار نسائية/);
  await tap(page, 'إنشاء الجهة');
  await sees(page, 'أضيفي مستوياتك');
  await tap(page, 'الأجزاء الثلاثون، من الناس');
  await tap(page, 'متابعة');
  await tap(page, 'حلقة جديدة');
  await input(page, 'اسم الحلقة').fill('حلقة الضحى');
  await expect(page.getByRole('radio', { name: 'ذكور' })).toBeHidden();
  await tap(page, 'اعتماد');
  await sees(page, 'لا طالبات بعد — أضيفي أول طالبة.');
  await tap(page, 'إضافة طالبة');
  await expect(page.getByRole('radio', { name: 'أنثى' })).toBeChecked();
  await input(page, 'الاسم').fill('عائشة');
  await tap(page, 'اعتماد');
  await sees(page, 'طالبة واحدة');
  await tap(page, 'تسجيل الحضور');
  await choose(page, 'حاضرة');
  await tap(page, 'اعتماد');
  await row(page, 'عائشة').click();
  await sees(page, 'الناس 1 – الإخلاص 4');
  await tap(page, 'اعتماد');
  await expect(row(page, 'عائشة')).toContainText('سمّعت');
  const [back, menu] = [await button(page, 'رجوع').boundingBox(), await button(page, 'إجراءات الحلقة').boundingBox()];
  expect(back.x).toBeGreaterThan(menu.x);

  const man = await newDevice({ locale: 'ar-SA' });
  await signIn(man, await seedTeacher(server));
  await input(man, 'رمز الدعوة').fill((await teacher.api('GET', '/facility')).inviteCode as string);
  await tap(man, 'الانضمام إلى الجهة');
  await sees(man, 'الدار النسائية للمعلمات فقط.');
  await choose(man, 'إنشاء');
  await expect(man.getByRole('radio', { name: /^دار نسائية/ })).toBeHidden();
});

test('an admin changes grading and study days, and the language changes at once', async ({ page, server }) => {
  const { teacher, api, facility } = await seedCircle(server);
  await signIn(page, teacher);
  await openSetting(page, /^Level setup/);
  await tap(page, /^Grading/);
  await sees(page, 'a grade of 7.5');
  await input(page, 'Penalty for a mistake').fill('0,25');
  await sees(page, 'a grade of 9.');
  await tap(page, 'Save');
  await sees(page, 'A mistake costs 0.25');
  await tap(page, 'New code');
  await tap(page, 'New code');
  await expect(text(page, facility.inviteCode as string)).toBeHidden();

  await openSetting(page, /^Facility settings/);
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await tap(page, 'Back');
  await sees(page, 'Discard your changes?');
  await tap(page, 'Cancel');
  await choose(page, /\+1$/);
  await tap(page, 'Save');
  await expect
    .poll(() => api('GET', '/facility'))
    .toMatchObject({ studyDays: [0, 1, 2, 3, 4, 6], hijriOffset: 1, mistakePenalty: 0.25 });

  await tap(page, /^Yusuf/);
  await input(page, 'Name').fill('Yusuf Ali');
  await tap(page, 'Save');
  await choose(page, 'العربية');
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await expect.poll(() => api('GET', '/me')).toMatchObject({ name: 'Yusuf Ali', locale: 'ar' });
});

test('an admin hands a circle over, names a cover, and removes a teacher', async ({ page, server, newDevice }) => {
  const { teacher, api, facility, circle } = await seedCircle(server, { circle: { audience: 'male' } });
  await api('PATCH', '/facility', { sameGenderTeaching: true });
  const [omar, zaid] = [
    await colleagueIn(server, facility, { name: 'Omar' }),
    await colleagueIn(server, facility, { name: 'Zaid' }),
  ];
  await colleagueIn(server, facility, { name: 'Maryam', gender: 'female' });
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Circle actions');
  await tap(page, 'Edit circle');
  await tap(page, /^Teacher:/);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
  await choose(page, 'Omar');
  await pick(page, 'Cover teacher', 'Zaid');
  await page.getByLabel('Covers until').fill(day(2));
  await tap(page, 'Save');
  await expect
    .poll(() => api('GET', '/circles'))
    .toMatchObject([{ id: circle.id, teacherId: omar.id, cover: { teacherId: zaid.id, until: day(2) } }]);

  const cover = await newDevice();
  await signIn(cover, zaid);
  await sees(cover, 'Covering');
  await openCircle(cover);
  await recite(cover, 'Ahmad', '1');
  await expect(button(cover, 'Add student')).toBeHidden();

  await openSetting(page, 'Teachers');
  await tap(page, /^Omar/);
  await tap(page, 'Make admin');
  await expect(button(page, /^Omar/)).toContainText('Admin · Fajr Circle');
  await tap(page, /^Zaid/);
  await tap(page, 'Remove from the facility');
  await tap(page, 'Remove from the facility');
  await expect(button(page, /^Zaid/)).toBeHidden();
  await cover.reload();
  await sees(cover, 'Join or create a facility');
});

test('a student is moved with their history, restored and erased, and an empty circle is closed', async ({
  page,
  server,
}) => {
  const { teacher, api, students, circle } = await seedCircle(server, { students: ['Ahmad', 'Bilal', 'Hamza'] });
  const asr = await api('POST', '/circles', { name: 'Asr Circle', weekdays: [1], remote: false });
  await seedRecitation(api, students[0], -1, { achievedPages: 2 });
  for (const { id } of students.slice(1)) await api('POST', `/students/${id}/archive`);
  await signIn(page, teacher);
  await page.goto(`/app/student/${students[0].id}`);
  await tap(page, 'Edit plan');
  await pick(page, 'Circle', 'Asr Circle');
  await pick(page, 'Level', /^L2/);
  await input(page, /^Pages already done/).fill('3');
  await tap(page, 'Save');
  await sees(page, '3 of 30 pages');
  await sees(page, 'Moved from L1 to L2');
  await sees(page, '2 pages · Grade 10');

  await page.goto(`/app/circle/${circle.id}/edit`);
  await tap(page, 'Close the circle');
  await tap(page, 'Close the circle');
  await expect(button(page, 'Open Asr Circle')).toBeVisible();

  await openSetting(page, 'Archived students');
  await tap(page, /^Bilal/);
  await tap(page, 'Restore');
  await expect(button(page, /^Bilal/)).toBeHidden();
  await tap(page, /^Hamza/);
  await tap(page, 'Erase for good');
  await sees(page, 'This cannot be undone.');
  await tap(page, 'Erase for good');
  await sees(page, 'No one is archived');
  expect(await api('GET', `/circles/${asr.id}/students`)).toMatchObject([{ name: 'Ahmad' }, { name: 'Bilal' }]);
});

test("Today across 200 circles shows a male admin a women's branch as totals alone", async ({ page, server }) => {
  const { teacher, api, facility, levels } = await seedCircle(server, { facility: { type: 'society' } });
  const maryam = await colleagueIn(server, facility, { name: 'Maryam', gender: 'female' });
  const branch = await api('POST', '/branches', { name: 'Women', womenOnly: true });
  const usual = { weekdays: [0, 1, 2, 3, 4, 5, 6], remote: false };
  const duha = await api('POST', '/circles', { ...usual, name: 'Duha', branchId: branch.id, teacherId: maryam.id });
  const plan = { circleId: duha.id, levelId: levels[0].id, planType: 'pages', dailyAmount: 1 };
  await seedRecitation(
    maryam.api,
    await maryam.api('POST', '/students', { ...plan, name: 'Aisha', gender: 'female' }),
    0,
  );
  for (let index = 3; index <= 200; index++)
    await api('POST', '/circles', { ...usual, name: `Circle ${index}`, teacherId: maryam.id });

  await signIn(page, teacher);
  await openSetting(page, 'Today across the facility');
  await sees(page, 'Attendance 1/4');
  await expect(button(page, /^Duha/)).toContainText(/Attendance 1\/1.*Heard 1\/1/);
  await tap(page, /^Duha/);
  await sees(page, 'so you see its totals alone');
  await tap(page, 'Back');
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(button(page, /^Circle 200/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a teacher joins, is told whom to ask for levels, leaves, and deletes the account', async ({ page, server }) => {
  const { facility } = await seedCircle(server, { levels: [], students: [] });
  const teacher = await seedTeacher(server, { name: 'Omar' });
  await signIn(page, teacher);
  await input(page, 'Invite code').fill(` ${String(facility.inviteCode).toLowerCase()} `);
  await tap(page, 'Join the facility');
  await sees(page, 'Ask Yusuf to set them up.');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, 'Leave the facility');
  await sees(page, 'the records you made stay with the facility');
  await tap(page, 'Leave the facility');
  await sees(page, 'Join or create a facility');
  await tap(page, 'Delete account');
  await input(page, 'Password').fill(teacher.password);
  await tap(page, 'Delete my account for good');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(teacher.api('GET', '/me')).rejects.toThrow('401');
});

test("a forgotten password is reset through the operator's link", async ({ page, server }) => {
  const { teacher } = await seedCircle(server);
  await page.goto('/app/');
  await tap(page, 'Forgot your password?');
  await sees(page, 'Ask whoever runs it for a reset link.');
  await page.goto((await server.run('reset-password', teacher.email)).output.match(/http\S+/)[0]);
  await input(page, 'New password').fill('another long password');
  await tap(page, 'Save');
  await sees(page, 'Password changed.');
  await signIn(page, { ...teacher, password: 'another long password' });
  await sees(page, 'Attendance 0/3');
});
