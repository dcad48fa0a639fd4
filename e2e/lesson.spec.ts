import {
  button,
  choose,
  day,
  expect,
  figure,
  goOffline,
  hearing,
  input,
  mark,
  openCircle,
  pickAyah,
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

const mulk = { start: { surah: 67, ayah: 1 } };

test('the amount and the ayahs follow each other, and the next portion is the homework', async ({ page, server }) => {
  await signIn(page, (await seedCircle(server, { students: [{ name: 'Ahmad', ...mulk }] })).teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  await sees(page, /^Al-Mulk 1–12$/);
  await sees(page, 'page 562 · Planned: 1 page');
  await input(page, /^Amount/).fill('2');
  await sees(page, /^Al-Mulk 1–26$/);
  await tap(page, 'Last ayah');
  await tap(page, 'Ayah 12');
  await expect(input(page, /^Amount/)).toHaveValue('1');
  await tap(page, 'First ayah');
  await tap(page, 'Ayah 13');
  await sees(page, /^Al-Mulk 13–26$/);
  for (const [move, range] of [
    ['− Ayah', /^Al-Mulk 13–25$/],
    ['Surah end', /^Al-Mulk 13–30$/],
    ['+ Ayah', /^Al-Mulk 13 –\sAl-Qalam 1$/],
    ['Page end', /^Al-Mulk 13 –\sAl-Qalam 15$/],
  ]) {
    await tap(page, move);
    await sees(page, range);
  }
  await expect(input(page, /^Amount/)).toHaveValue('2');
  await tap(page, 'Save');
  await sees(page, 'Homework: Al-Qalam 16–42');

  await tap(page, 'Details of Ahmad');
  await tap(page, 'Set next portion');
  await tap(page, /^Starts at/);
  await pickAyah(page, 'الانسان', 1);
  await tap(page, 'Save');
  await sees(page, /^Al-Insan 1–\d+$/);
  await sees(page, '2 of 20 pages');
});

test('the last ayah is picked from the right in Arabic, with the nearest surahs first', async ({
  server,
  newDevice,
}) => {
  const students = [{ name: 'أحمد', ...mulk, direction: 'backward' }];
  const page = await newDevice({ locale: 'ar' });
  await signIn(page, (await seedCircle(server, { students })).teacher);
  await openCircle(page);
  await row(page, 'أحمد').click();
  await tap(page, 'آية النهاية');
  const [first, second] = await Promise.all(['الآية 1', 'الآية 2'].map((name) => button(page, name).boundingBox()));
  expect(first.x).toBeGreaterThan(second.x);
  await tap(page, 'سورة أخرى');
  await expect(button(page, /^\d+\. /).nth(0)).toContainText('67. الملك');
  await expect(button(page, /^\d+\. /).nth(1)).toContainText('66. التحريم');
  await page.getByLabel('البحث بالاسم أو الرقم').fill('6');
  await expect(button(page, /^\d+\. /).nth(0)).toContainText('6. الأنعام');
});

test('a half-entered recitation survives leaving and closing, and a slip can be undone or removed', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server);
  const stored = () => expect.poll(() => api('GET', `/students/${students[0].id}/recitations`));
  await signIn(page, teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  await tap(page, /^Mistakes: add one/);
  await tap(page, /^Hesitations: add one/);
  await tap(page, 'Back');
  await row(page, 'Ahmad').click();
  await expect(figure(page, 'Grade')).toContainText('8.5');
  await page.waitForTimeout(500);
  await page.reload();
  await expect(figure(page, 'Grade')).toContainText('8.5');

  await tap(page, 'Save and next');
  await expect(page.getByRole('heading', { name: 'Bilal' })).toBeVisible();
  await stored().toMatchObject([{ qualityGrade: 8.5 }]);
  await tap(page, 'Undo');
  await hearing(page, 'Ahmad');
  await expect(figure(page, 'Grade')).toContainText('8.5');
  await stored().toEqual([]);

  await page.goto('/app/');
  await openCircle(page);
  await recite(page, 'Ahmad', '1');
  await stored().toMatchObject([{ qualityGrade: 8.5 }]);
  await row(page, 'Ahmad').click();
  await tap(page, 'Remove');
  await tap(page, 'Remove');
  await expect(row(page, 'Ahmad')).toContainText('Not heard');
  await stored().toEqual([]);
});

test('the next student gets a clean form, which the second touch of a double tap does not save', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server);
  const isInView = (name) => expect(page.getByRole('heading', { name })).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 560 });
  await signIn(page, teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  await tap(page, /^Mistakes: add one/);
  await tap(page, 'Skip');
  await isInView('Bilal');
  await expect(figure(page, 'Grade')).toContainText('10');

  await tap(page, /^Hesitations: add one/);
  await tap(page, 'Note');
  await input(page, 'Note').fill('Too fast');
  await button(page, 'Save and next').click({ trial: true });
  await button(page, 'Save and next').evaluate(async (save) => {
    const { x, y, width, height } = save.getBoundingClientRect();
    const spot = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    const touch = () =>
      document.elementFromPoint(spot.clientX, spot.clientY).dispatchEvent(new MouseEvent('click', spot));
    const name = [...document.querySelectorAll('[aria-level="2"]')].at(-1);
    const changed = new Promise((resolve) =>
      new MutationObserver(resolve).observe(name, { characterData: true, childList: true, subtree: true }),
    );
    touch();
    await changed;
    await new Promise((resolve) => setTimeout(resolve, 100));
    touch();
  });
  await isInView(students[2].name);
  await expect(input(page, 'Note')).toBeHidden();
  await tap(page, 'Skip');
  await isInView('Ahmad');
  await expect(figure(page, 'Grade')).toContainText('9');

  const recitationsOf = ({ id }) => api('GET', `/students/${id}/recitations`);
  await expect.poll(() => recitationsOf(students[1])).toMatchObject([{ qualityGrade: 9.5, note: 'Too fast' }]);
  expect(await recitationsOf(students[2])).toEqual([]);
});

test('a lesson can be a repeat, not prepared, a second try and a further portion', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server, {
    students: ['Ahmad', 'Bilal', 'Hamza'].map((name) => ({ name, ...mulk })),
  });
  await seedRecitation(api, students[0], -1, { repeat: true });
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, /^Next to recite/);
  await tap(page, /^Mistakes: add one/);
  await tap(page, 'Repeat');
  await expect(page.getByRole('heading', { name: 'Bilal' })).toBeVisible();
  await tap(page, 'Not prepared');
  await expect(page.getByRole('heading', { name: 'Hamza' })).toBeVisible();
  await tap(page, 'Skip');
  await expect(row(page, 'Ahmad')).toContainText(/Repeat · 9\/10.*0%.*Repeated twice/);
  await expect(row(page, 'Bilal')).toContainText('Not prepared');
  await expect(row(page, 'Hamza')).toContainText('Not heard');

  await row(page, 'Ahmad').click();
  await tap(page, 'Try again');
  await tap(page, 'Add more');
  await sees(page, /^Al-Mulk 1–26$/);
  await tap(page, 'Save');
  await expect(row(page, 'Ahmad')).toContainText(/Heard · 10\/10.*10%/);
});

test('earlier days, advance excuses, holidays and corrections', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server);
  for (const offset of [-4, -3]) await seedMark(api, students[1], offset, 'absent');
  await seedRecitation(api, students[2], -1);
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Previous day');
  await tap(page, 'Take attendance');
  await tap(page, /^Show those enrolled later/);
  await mark(page, 'Bilal', 'Absent');
  await mark(page, 'Hamza', 'Absent');
  await tap(page, 'Save');
  await sees(page, 'Hamza was heard this day');
  await tap(page, 'Mark anyway');
  await expect(row(page, 'Bilal')).toContainText('3 absences in a row');
  await expect(row(page, 'Hamza')).toContainText('L1 · 0%');
  await row(page, 'Hamza').click();
  await sees(page, 'can be edited only on the day it was entered');
  await tap(page, 'Back');
  await tap(page, /^Show those enrolled later/);
  await recite(page, 'Ahmad', '1');

  await tap(page, 'Details of Ahmad');
  await tap(page, 'Excuse in advance');
  await page.getByLabel('Last day').fill(day(3));
  await sees(page, 'Excuses 3 meeting days.');
  await tap(page, 'Save');
  const marks = [3, 2, 1].map((offset) => ({ date: day(offset), status: 'excused' }));
  await expect
    .poll(() => api('GET', `/students/${students[0].id}/attendance`))
    .toMatchObject([...marks, { date: day(-1), status: 'present' }]);

  await tap(page, 'Correct position');
  await input(page, 'Pages').fill('١٧');
  await tap(page, 'Save');
  await sees(page, 'Give the reason.');
  await input(page, 'Reason').fill('Heard at the old centre');
  await tap(page, 'Save');
  await sees(page, '18 of 20 pages');
  await sees(page, 'Correction: added 17 pages');
  const finishes = (offset) =>
    `Finishes ${new Date(day(offset)).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' })}`;
  await sees(page, finishes(4));

  await page.goto('/app/holidays');
  await tap(page, 'Add holiday');
  await input(page, 'Name').fill('Break');
  await page.getByLabel('First day').fill(day(1));
  await page.getByLabel('Last day').fill(day(7));
  await tap(page, 'Save');
  await expect(button(page, 'Remove Break')).toBeVisible();
  await page.goto(`/app/student/${students[0].id}`);
  await sees(page, finishes(8));
});

test('Student Detail gives the real pace, pages through old history, and shares the day', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server, {
    levels: [{ name: 'L1', sizePages: 100 }],
    students: [{ name: 'Ahmad', ...mulk }],
  });
  await seedRecitation(api, students[0], -200, { note: 'The very first lesson' });
  for (const offset of [-10, -8, -6, -4, 0])
    await seedRecitation(api, students[0], offset, { achievedPages: 0.5, mistakes: 1 });
  await page.addInitScript(() =>
    Object.assign(navigator, { share: async ({ text }) => Object.assign(window, { shared: text }) }),
  );
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Details of Ahmad');
  await sees(page, 'At recent pace:');
  await sees(page, 'Present 5');
  await tap(page, 'Share the day');
  await expect
    .poll(() => page.evaluate('window.shared'))
    .toMatch(/^Ahmad · Present\n.* AH\nLesson: Al-Qalam .* · Grade 9 \(Excellent\) · 50% of plan\nHomework: Al-Qalam/);
  await tap(page, 'Show older');
  await sees(page, 'The very first lesson');
  await sees(page, /^Al-Mulk 1–12$/);
});

test('the 30 juz place a student by their ayah alone', async ({ page, server }) => {
  await signIn(page, (await seedCircle(server, { levels: [], students: [] })).teacher);
  await tap(page, 'Set up levels');
  await tap(page, 'The 30 juz, from An-Nas');
  await expect(button(page, /^Juz 30/)).toContainText('23 pages');
  await tap(page, 'Back');
  await openCircle(page);
  await tap(page, 'Add student');
  await input(page, 'Name').fill('Ahmad');
  await choose(page, 'Male');
  await tap(page, /^Start position/);
  await pickAyah(page, '67', 13);
  await expect(button(page, 'Level: Juz 29')).toBeVisible();
  await choose(page, 'Verses');
  await tap(page, 'Save');
  // Eighteen ayahs of Al-Mulk are left of the juz, at ten a day.
  await expect(row(page, 'Ahmad')).toContainText('Juz 29 · 92% · 2 days left');
});

for (const [timezoneId, time, offset] of [
  ['Asia/Jakarta', '05:00', '+07:00'],
  ['Pacific/Honolulu', '19:00', '-10:00'],
]) {
  test(`today is right at ${time} in ${timezoneId}, and a form open over midnight keeps its day`, async ({
    server,
    newDevice,
  }) => {
    const named = (date) =>
      new Date(date).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });
    const page = await newDevice({ timezoneId });
    await signIn(page, (await seedCircle(server)).teacher);
    await sees(page, 'Attendance 0/3');
    await goOffline(page);
    // Offline, so that the server does not put the clock right.
    await page.clock.setSystemTime(`${day(2)}T${time}:00${offset}`);
    await page.reload();
    await sees(page, `, ${named(day(2))}`);
    await openCircle(page);
    await row(page, 'Ahmad').click();
    await page.clock.setSystemTime(`${day(3)}T00:10:00${offset}`);
    await tap(page, /^Mistakes: add one/);
    await tap(page, 'Save');
    await sees(page, new RegExp(`Today · \\w+, ${named(day(3))}`));
    await expect(row(page, 'Ahmad')).toContainText('Not heard');
    await tap(page, 'Previous day');
    await expect(row(page, 'Ahmad')).toContainText('Heard · 9/10');
  });
}

test('a save that fails after the next student has come up brings its own back, with all that was entered', async ({
  page,
  server,
}) => {
  const { teacher, students } = await seedCircle(server);
  await signIn(page, teacher);
  await openCircle(page);
  await page.goto(`/app/student/${students[0].id}/recite?date=${day(-70)}`);
  await tap(page, /^Mistakes: add one/);
  await tap(page, 'Save and next');
  await sees(page, /Not saved for Ahmad.*60 days/);
  await hearing(page, 'Ahmad');
  await expect(figure(page, 'Grade')).toContainText('9');
});

test('a slow save that ends after its form was left closes no other screen', async ({ server, newDevice }) => {
  const page = await newDevice({ serviceWorkers: 'block' });
  await signIn(page, (await seedCircle(server)).teacher);
  await openCircle(page);
  await tap(page, 'Circle actions');
  await tap(page, 'Edit circle');
  await input(page, 'Circle name').fill('Asr Circle');
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route('**/circles/*', hold);
  await tap(page, 'Save');
  const save = await held;
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(row(page, 'Ahmad')).toBeVisible();

  await save.continue();
  await expect(page.getByRole('heading', { name: 'Asr Circle' })).toBeVisible();
  await page.waitForTimeout(1000);
  await expect(row(page, 'Ahmad')).toBeVisible();
});
