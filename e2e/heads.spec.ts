import { readFile } from 'node:fs/promises';
import {
  button,
  choose,
  day,
  expect,
  figure,
  input,
  seedCircle,
  seedMark,
  seedRecitation,
  sees,
  signIn,
  tap,
  test,
  text,
} from './support';
import { colleagueIn, pick } from './support/staff';

const daily = { weekdays: [0, 1, 2, 3, 4, 5, 6], remote: false };

test("a supervisor runs the women's branch, whose totals alone reach a male admin", async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, facility, levels, students } = await seedCircle(server, { facility: { type: 'society' } });
  const join = (name, email) =>
    colleagueIn(server, facility, { name, gender: 'female', email: `${email}.${facility.id.slice(0, 4)}@example.com` });
  const [huda, first, second] = [await join('Huda', 'huda'), await join('Maryam', 'one'), await join('Maryam', 'two')];
  await api('POST', '/branches', { name: 'Women', womenOnly: true });
  await seedMark(api, students[0], -1, 'absent');

  await signIn(page, teacher);
  await page.goto('/app/teachers');
  await tap(page, /^Huda/);
  await page.getByRole('switch', { name: 'Women' }).click();
  await expect.poll(() => api('GET', '/branches')).toMatchObject([{ supervisorIds: [huda.id] }]);

  const maryam = await newDevice();
  await signIn(maryam, first);
  await tap(maryam, 'New circle');
  await input(maryam, 'Circle name').fill('Duha');
  await sees(maryam, 'Male admins see the students');
  await choose(maryam, 'Females');
  await expect(button(maryam, 'Branch: Women')).toBeVisible();
  await tap(maryam, 'Save');
  await sees(maryam, 'No students yet');
  const [duha] = await first.api<{ id: string }[]>('GET', '/circles');
  const plan = { circleId: duha.id, levelId: levels[0].id, planType: 'pages', dailyAmount: 1, gender: 'female' };
  await seedRecitation(first.api, await first.api('POST', '/students', { ...plan, name: 'عائشة' }), -1, {
    achievedPages: 2,
  });

  const head = await newDevice();
  await signIn(head, huda);
  await expect(text(head, 'Fajr Circle')).toBeHidden();
  await tap(head, 'Find a student');
  await head.getByRole('searchbox').fill('عايشه');
  await tap(head, /^.?عائشة/);
  await expect(button(head, 'Edit plan')).toBeVisible();
  await head.goto(`/app/circle/${duha.id}/edit`);
  await pick(head, 'Add an assistant', /^Maryam · two/);
  await tap(head, 'Save');
  await expect.poll(() => second.api('GET', '/circles')).toMatchObject([{ id: duha.id, access: 'cover' }]);

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/app/');
  await tap(page, "All circles' figures");
  await expect(figure(page, 'Attendance rate')).toContainText('50%');
  const women = page.getByRole('table', { name: 'Women' });
  await expect(women.getByRole('row').nth(1).getByRole('cell')).toHaveText([
    '1',
    '100%',
    '1',
    '2',
    '0',
    '10',
    '0',
    '0',
  ]);
  expect((await women.boundingBox()).width).toBeGreaterThan(1000);
  const download = page.waitForEvent('download');
  await tap(page, 'CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Duha.*Women.*Maryam/);
  await page.goto('/app/search');
  await page.getByRole('searchbox').fill('عائشة');
  await sees(page, 'No student has that name');
});

test("an admin's forms undo nobody's work, survive a lost reply, and warn first", async ({ page, server }) => {
  const { teacher, api, facility, circle } = await seedCircle(server);
  const omar = await colleagueIn(server, facility, { name: 'Omar' });
  await api('PATCH', `/teachers/${omar.id}`, { isAdmin: true });
  await api('PATCH', '/facility', { studyDays: [0, 1, 2] });
  await signIn(page, teacher);

  await page.goto(`/app/circle/${circle.id}/edit`);
  await input(page, 'Circle name').fill('Dawn');
  await omar.api('PATCH', `/circles/${circle.id}`, { teacherId: omar.id });
  await tap(page, 'Save');
  await expect.poll(() => api('GET', '/circles')).toMatchObject([{ name: 'Dawn', teacherId: omar.id, ...daily }]);

  await page.goto('/app/holidays');
  await tap(page, 'Add holiday');
  await input(page, 'Name').fill('Edi');
  await page.route('**/facility', async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await tap(page, 'Save');
  await sees(page, "Can't reach the server");
  await page.unrouteAll();
  await input(page, 'Name').fill('Eid');
  await tap(page, 'Save');
  await expect.poll(() => api('GET', '/facility')).toMatchObject({ holidays: [{ name: 'Eid', from: day() }] });

  await page.goto('/app/levels');
  await tap(page, 'Move L2 up');
  await sees(page, 'Students stay on their level');
  await tap(page, 'Cancel');
  await page.goto('/app/teachers');
  await tap(page, /^Yusuf/);
  await tap(page, 'Give up my admin rights');
  await sees(page, 'Only another admin can give them back.');
  await tap(page, 'Cancel');
  expect([await api('GET', '/levels'), await api('GET', '/me')]).toMatchObject([
    [{ name: 'L1' }, { name: 'L2' }],
    { isAdmin: true },
  ]);
});

test('levels get a primer, the juz and a default path, and resizing a juz warns first', async ({ page, server }) => {
  const { teacher, api } = await seedCircle(server, { levels: [], students: [] });
  await signIn(page, teacher);
  await page.goto('/app/levels');
  await tap(page, 'Add level');
  await input(page, 'Level name').fill('Qaida');
  await input(page, 'Size in pages').fill('32');
  await page.getByRole('switch', { name: 'Primer' }).click();
  await tap(page, 'Save');
  await tap(page, 'The 30 juz, from An-Nas');
  await pick(page, 'Order of learning', 'Juz 30, then from Al-Baqarah');
  await tap(page, /^Grading/);
  await input(page, 'Pages that a review is graded on').fill('10');
  await tap(page, 'Save');
  await expect.poll(() => api('GET', '/facility')).toMatchObject({ juzOrder: [30], reviewGradePages: 10 });
  await expect(button(page, /^Qaida/)).toContainText('32 pages · Primer');

  await tap(page, /^Juz 30/);
  await input(page, 'Size in pages').fill('20');
  await tap(page, 'Save');
  await sees(page, 'will become ordinary levels');
  await tap(page, 'Continue');
  await expect(button(page, /^Juz 30/)).toContainText('20 pages');
});
