import {
  button,
  day,
  expect,
  figure,
  goOffline,
  goOnline,
  hearing,
  input,
  openCircle,
  part,
  pickAyah,
  row,
  seedCircle,
  seedRecitation,
  seedTeacher,
  sees,
  signIn,
  tap,
  test,
} from './support';

const fromNas = { start: { surah: 67, ayah: 1 }, direction: 'backward' };
const reviewing = { ...fromNas, reviewPlan: { recentPages: 2, olderPages: 3 } };
const PARTS = ['New lesson', 'Recent review', 'Older review'];

const isOpen = (page, name) => expect(part(page, name)).toHaveAttribute('aria-selected', 'true');
const stored = (api, { id }, list) => expect.poll(() => api('GET', `/students/${id}/${list}`));

for (const [title, plan, parts, taps] of [
  ['with no review planned', {}, PARTS.slice(0, 1), 24],
  ['with all three parts', reviewing, PARTS, 64],
] as const) {
  test(`offline, attendance and 20 students ${title} take ${taps} taps and no typing`, async ({ page, server }) => {
    const names = Array.from({ length: 20 }, (_, index) => `Student ${index + 1}`);
    const { teacher, api, circle, students } = await seedCircle(server, {
      students: names.map((name) => ({ name, ...plan })),
    });
    await signIn(page, teacher);
    await sees(page, 'Take attendance');
    await goOffline(page);
    await page.evaluate(() => {
      const counts = Object.assign(window, { taps: 0, keys: 0 });
      addEventListener('click', () => counts.taps++, true);
      addEventListener('input', () => counts.keys++, true);
    });

    for (const step of ['Take attendance', 'All present', 'Save', 'Start recitation']) await tap(page, step);
    let side = 0;
    for (const name of names) {
      await hearing(page, name);
      for (const each of parts) {
        if (parts.length > 1) await isOpen(page, each);
        // The spot just tapped is deaf for a moment, which a teacher spends listening.
        await button(page, 'Save and next').click({ position: { x: 30 + 100 * (side++ % 2), y: 26 } });
      }
    }
    await sees(page, /20\/20 · Heard 20\/20/);
    expect(await page.evaluate('[taps, keys]')).toEqual([taps, 0]);

    await sees(page, '21 unsynced');
    await goOnline(page);
    const positions = async () =>
      (await api<{ positionPages: number }[]>('GET', `/circles/${circle.id}/students`)).map(
        (each) => each.positionPages,
      );
    await expect.poll(positions).toEqual(names.map(() => 1));
    await stored(api, students[19], 'reviews').toHaveLength(parts.length - 1);
  });
}

test('parts are heard in any order and by two teachers, and only what was heard is saved', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, facility, circle, students } = await seedCircle(server, {
    students: [{ name: 'Ahmad', ...reviewing }, 'Bilal'],
  });
  const cover = await seedTeacher(server, { name: 'Idris' });
  await cover.api('POST', '/facilities/join', { inviteCode: facility.inviteCode });
  await api('PATCH', `/circles/${circle.id}`, { cover: { teacherId: cover.id, until: day(3) } });
  await signIn(page, teacher);
  await openCircle(page);

  await test.step('a review alone credits no new lesson', async () => {
    await row(page, 'Ahmad').click();
    await part(page, 'Recent review').click();
    await sees(page, /^Al-Qalam 1–52$/);
    await tap(page, /^Mistakes: add one/);
    await tap(page, 'Save');
    await expect(row(page, 'Ahmad')).toContainText(/1 of 3 · 9\/10.*L1 · 0%/);
    await expect(page.getByRole('img', { name: 'Recent review: Heard' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'New lesson: Not heard' })).toBeVisible();
    await stored(api, students[0], 'reviews').toMatchObject([{ kind: 'recent', qualityGrade: 9 }]);
    await stored(api, students[0], 'recitations').toEqual([]);
  });

  await test.step('Repeat goes on to the part that is still owed, and Skip to the next student', async () => {
    await tap(page, /^Next to recite.*Ahmad/);
    await isOpen(page, 'New lesson');
    await tap(page, 'Repeat');
    await isOpen(page, 'Older review');
    await expect(part(page, 'New lesson')).toHaveAccessibleName(/Repeat/);
    await tap(page, 'Skip');
    await hearing(page, 'Bilal');
    await stored(api, students[0], 'recitations').toMatchObject([{ repeat: true }]);
  });

  await test.step('another teacher fails the last part, and sees the whole homework', async () => {
    const other = await newDevice();
    await signIn(other, cover);
    await openCircle(other);
    await tap(other, /^Next to recite.*Ahmad.*Older: Al-Haqqah 1/);
    await tap(other, 'Not prepared');
    await sees(other, /Homework: Al-Mulk 1–12\sRecent: Al-Qalam 1–52\sOlder: Al-Haqqah 1/);
    const reviews = [
      { kind: 'recent', teacherId: teacher.id },
      { kind: 'older', teacherId: cover.id, unprepared: true },
    ];
    await stored(api, students[0], 'reviews').toEqual(
      expect.arrayContaining(reviews.map((review) => expect.objectContaining(review))),
    );
  });
});

test('an unplanned review runs its own way, weighs what its ayahs do, and is graded for its length', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server, { students: [{ name: 'Ahmad', ...fromNas }] });
  await signIn(page, teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  await expect(page.getByRole('tablist')).toBeHidden();
  await tap(page, 'Older review');
  await tap(page, 'Save');
  await sees(page, 'Enter the amount recited');

  await input(page, 'Older review: pages').fill('5');
  await tap(page, 'First ayah');
  await tap(page, 'Another surah');
  await pickAyah(page, '78', 1);
  await sees(page, /^An-Naba 1 –\s(At-Takwir|Abasa)/);
  await tap(page, 'Last ayah');
  await tap(page, 'Another surah');
  await pickAyah(page, '114', 6);
  await expect(input(page, 'Older review: pages')).toHaveValue('23');
  await button(page, /^Mistakes: add one/).click({ clickCount: 15 });
  await expect(figure(page, 'Grade')).toHaveText('6.5Fair');
  await tap(page, 'Save');
  const range = { from: { surah: 78, ayah: 1 }, to: { surah: 114, ayah: 6 } };
  await stored(api, students[0], 'reviews').toMatchObject([{ ...range, pages: 23, qualityGrade: 6.5 }]);
  await stored(api, students[0], 'recitations').toEqual([]);
});

test('a student with no new lesson opens on review, and gets new pages only when asked', async ({ page, server }) => {
  const whole = [{ from: { surah: 1, ayah: 1 }, to: { surah: 114, ayah: 6 } }];
  const { teacher, api, students } = await seedCircle(server, {
    students: [
      { name: 'Ahmad', reviewOnly: true },
      { name: 'Bilal', memorised: whole, reviewPlan: { recentPages: 0, olderPages: 20 } },
    ],
  });
  await signIn(page, teacher);
  await openCircle(page);
  await expect(row(page, 'Ahmad')).toContainText('L1 · 0% · Review only');
  await expect(row(page, 'Bilal')).toContainText('Round 1 · 0% · 30 days left');
  await row(page, 'Ahmad').click();
  await page.getByRole('textbox').fill('20');
  await page.getByRole('switch', { name: 'Send praise' }).click();
  await tap(page, 'Save and next');
  await hearing(page, 'Bilal');
  await sees(page, /^Al-Fatihah 1 –\sAl-Baqarah 141$/);
  await tap(page, 'Save');
  await expect(row(page, 'Ahmad')).toContainText(/Review · 10\/10.*L1 · 0% · Review only/);
  await expect(row(page, 'Bilal')).toContainText('Round 1 · 3% · 29 days left');
  await stored(api, students[0], 'recitations').toMatchObject([{ achievedPages: 0, praise: true }]);

  await row(page, 'Ahmad').click();
  await tap(page, 'New lesson');
  await input(page, /^Amount recited/).fill('1');
  await tap(page, 'Save');
  await sees(page, 'No new lesson is planned. Credit 1 page?');
  await tap(page, 'Save it anyway');
  await stored(api, students[0], 'recitations').toMatchObject([{ achievedPages: 1, praise: true }]);
});

test('a draft keeps what was entered and never what was proposed, and can be discarded', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server, { students: [{ name: 'Ahmad', ...fromNas }] });
  await signIn(page, teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  await tap(page, /^Mistakes: add one/);
  await tap(page, '+ Ayah');
  await sees(page, /^Al-Mulk 1–13$/);
  await page.waitForTimeout(1000);

  const plan = { start: { surah: 36, ayah: 1 }, planType: 'lines', dailyAmount: 10 };
  await api('PATCH', `/students/${students[0].id}`, plan);
  await page.goto(`/app/student/${students[0].id}/recite`);
  await sees(page, /^Ya-Sin 1–\d+$/);
  await expect(input(page, 'Amount recited (lines)')).toHaveValue('10');
  await expect(figure(page, 'Grade')).toHaveText('9Excellent');
  await tap(page, '+ Ayah');
  await expect(input(page, 'Amount recited (lines)')).toHaveValue(/^1\d$/);
  await tap(page, 'Discard what was entered');
  await expect(figure(page, 'Grade')).toHaveText('10Excellent');
  await expect(input(page, 'Amount recited (lines)')).toHaveValue('10');
});

test('what was passed stays, unless the teacher agrees to less', async ({ page, server }) => {
  const { teacher, api, students } = await seedCircle(server, { students: [{ name: 'Ahmad', ...fromNas }] });
  await seedRecitation(api, students[0], 0, { praise: true });
  await api('PATCH', `/students/${students[0].id}`, { planType: 'lines', dailyAmount: 10 });
  await signIn(page, teacher);
  await openCircle(page);

  await row(page, 'Ahmad').click();
  await tap(page, 'Add more');
  await expect(input(page, 'Amount recited (pages)')).toHaveValue('1.7');
  await tap(page, 'Repeat');
  await sees(page, 'What Ahmad passed earlier stays.');
  await expect(row(page, 'Ahmad')).toContainText(/Heard.*L1 · 5%/);

  await row(page, 'Ahmad').click();
  await tap(page, 'Not prepared');
  await sees(page, 'Replace what was saved with less?');
  await tap(page, 'Replace it');
  await sees(page, 'No praise was sent');
  await stored(api, students[0], 'recitations').toMatchObject([{ unprepared: true, praise: false }]);
  await tap(page, 'Undo');
  await hearing(page, 'Ahmad');
  await stored(api, students[0], 'recitations').toMatchObject([{ achievedPages: 1, praise: true }]);
});

test('a forgotten day moves a later proposal on once the teacher agrees, and names a day that holds its ayahs', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server, {
    students: ['Ahmad', 'Bilal'].map((name) => ({ name, ...fromNas })),
  });
  await seedRecitation(api, students[0], 0);
  await seedRecitation(api, students[1], 0, { from: { surah: 67, ayah: 1 }, to: { surah: 67, ayah: 12 } });
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Previous day');
  await expect(row(page, 'Ahmad')).toBeHidden();
  await tap(page, 'Show those enrolled later (2)');
  await row(page, 'Ahmad').click();
  await sees(page, /^Al-Mulk 1–12$/);
  await tap(page, 'Save and next');
  await sees(page, /also proposed for a later day[^]*Al-Mulk 13–/);
  await tap(page, 'Save and move them');

  await hearing(page, 'Bilal');
  await sees(page, /The ayahs that come next are saved on \w+day/);
  await sees(page, /^Al-Mulk 13–\d+$/);
  await stored(api, students[0], 'recitations').toMatchObject([{ from: { ayah: 13 } }, { from: { ayah: 1 } }]);
});

test('a primer is heard by its own pages', async ({ page, server }) => {
  const levels = [{ name: 'Qaida', sizePages: 32, primer: true }];
  await signIn(page, (await seedCircle(server, { levels, students: [{ name: 'Ahmad', positionPages: 11 }] })).teacher);
  await openCircle(page);
  await row(page, 'Ahmad').click();
  await sees(page, /^Page 12 of 32$/);
  await expect(button(page, 'First ayah')).toBeHidden();
  await tap(page, 'Save');
  await sees(page, 'Homework: Page 13 of 32');
});

test('words marked offline outlast a restart, and are weak places on a second phone the next day', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, students } = await seedCircle(server, {
    students: ['Ahmad', 'Bilal'].map((name) => ({ name, ...fromNas, reviewPlan: { recentPages: 1, olderPages: 0 } })),
  });
  const words = (phone, flag = '') =>
    phone.getByRole('group', { name: 'Page 562' }).getByRole('button', { name: new RegExp(`^[^E].*${flag}$`) });
  await signIn(page, teacher);
  await openCircle(page);
  await goOffline(page);
  await row(page, 'Ahmad').click();
  await tap(page, 'Follow on the page');
  await words(page).nth(2).click();
  await words(page).nth(12).click({ clickCount: 2 });
  await expect(figure(page, 'Grade')).toContainText('8.5');
  await tap(page, 'End at ayah 11');
  await sees(page, 'Al-Mulk 1–11');

  await page.waitForTimeout(500);
  await page.reload();
  await expect(words(page, 'Mistake')).toHaveCount(1);
  await expect(words(page, 'Hesitation')).toHaveCount(1);
  await tap(page, 'Use the counters');
  await expect(button(page, /^Mistakes: add one/)).toHaveAccessibleName(/Now 1/);
  await expect(button(page, 'Mistakes: take one off')).toBeDisabled();
  await tap(page, 'Follow on the page');
  await tap(page, 'Save and next');
  await sees(page, /Recent · Al-Qalam/);
  await expect(button(page, 'Next page')).toBeVisible();
  await sees(page, 'New lesson: saved for Ahmad.');

  await page.reload();
  await goOnline(page);
  const marks = [
    { surah: 67, ayah: 1, word: 3, kind: 'mistake' },
    { surah: 67, ayah: 2, word: 4, kind: 'hesitation' },
  ];
  await stored(api, students[0], 'recitations').toMatchObject([{ marks, qualityGrade: 8.5, to: { ayah: 11 } }]);

  const other = await newDevice();
  await signIn(other, teacher);
  await openCircle(other);
  await expect(row(other, 'Ahmad')).toContainText('1 of 2');
  // Offline, so that the server does not put the clock right.
  await goOffline(other);
  await other.clock.setSystemTime(Date.now() + 86_400_000);
  await other.reload();
  await row(other, 'Ahmad').click();
  await part(other, 'Recent review').click();
  await sees(other, '2 weak places');
  await tap(other, 'Follow on the page');
  await expect(words(other, 'Weak place')).toHaveCount(2);
});
