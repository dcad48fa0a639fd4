import { createRequire } from 'node:module';
import {
  button,
  choose,
  day,
  expect,
  goOffline,
  goOnline,
  input,
  openCircle,
  pickAyah,
  row,
  seedCircle,
  seedRecitation,
  sees,
  signIn,
  tap,
  test,
  text,
} from './support';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();
const summary = (page) => page.getByRole('status', { name: /^(Where that|ما يترتب)/ }).last();
const stored = (api, { id }) => expect.poll(() => api('GET', `/students/${id}`));

async function pick(page, label, option) {
  await tap(page, new RegExp(`^${label}:`));
  await choose(page, option);
}

async function seedJuz(server, seed = {}) {
  const seeded = await seedCircle(server, { ...seed, levels: [], students: [] });
  await seeded.api('POST', '/levels/juz', { direction: 'backward' });
  const enrol = (fields) =>
    seeded.api('POST', '/students', {
      ...{ circleId: seeded.circle.id, gender: 'male', planType: 'pages', dailyAmount: 1 },
      ...fields,
    });
  return { ...seeded, enrol };
}

const STORIES = {
  en: {
    teacher: {},
    circle: {},
    names: ['Ahmad', 'Bilal', 'Hamza'],
    primer: 'Qaida',
    add: 'Add student',
    details: (name) => `Details of ${name}`,
    juz30: /^Juz 30, 0%/,
    beginner: ['An-Nas 1 – Al-Ikhlas 4', 'Al-Masad 1 – Al-Kafirun 6'],
    yaSin: 'Ya-Sin',
    known: 'Has memorised juz 30 and Ya-Sin',
    baqarah: 'Al-Baqarah 1–5',
    lastPage: 'Page 32 of 32',
    fatihah: 'Al-Fatihah 1–7',
    completing: 'An-Nas to An-Naba, completing juz 30',
  },
  ar: {
    teacher: { name: 'خديجة', gender: 'female', locale: 'ar' },
    circle: { name: 'حلقة الفجر', audience: 'female' },
    names: ['أسماء', 'حفصة', 'رقية'],
    primer: 'القاعدة النورانية',
    add: 'إضافة طالبة',
    details: (name) => `تفاصيل ${name}`,
    juz30: /الجزء 30، 0%/,
    beginner: ['الناس 1 – الإخلاص 4', 'المسد 1 – الكافرون 6'],
    yaSin: 'يس',
    known: 'المحفوظ: الجزء 30 وسورة يس',
    baqarah: 'البقرة 1–5',
    lastPage: 'صفحة 32 من 32',
    fatihah: 'الفاتحة 1–7',
    completing: 'من الناس إلى النبأ، لإتمام الجزء 30',
  },
};

/** Text whose digits may be in either script. */
const worded = (text) =>
  new RegExp(
    (text.source ?? text)
      .replace(/\d/g, (digit) => `[${digit}${'٠١٢٣٤٥٦٧٨٩'[digit]}]`)
      .replace('^', '')
      .replaceAll(' ', '\\s'),
  );

for (const [locale, story] of Object.entries(STORIES)) {
  test(`three children are placed and taught with no signal, in ${locale}`, async ({ server, newDevice }) => {
    const words = createRequire(import.meta.url)(`../apps/teacher/locales/${locale}`).text;
    const { teacher, api, circle } = await seedJuz(server, story);
    await api('POST', '/levels', { name: story.primer, sizePages: 32, primer: true });
    const [beginner, ahead, reader] = story.names;
    const page = await newDevice({ locale });
    await signIn(page, teacher);
    await openCircle(page);
    await goOffline(page);

    const says = (text) => expect(summary(page)).toContainText(worded(text));
    async function enrol(name, place) {
      await tap(page, story.add);
      await input(page, words.common.name).fill(name);
      await choose(page, words.common[teacher.gender]);
      await place();
      await tap(page, words.common.save);
    }
    async function hear(name, portion) {
      await row(page, name).click();
      await sees(page, worded(portion));
      await tap(page, words.common.save);
      await expect(row(page, name)).toBeVisible();
    }

    await enrol(beginner, async () => {
      await says(story.beginner[0]);
      await says(story.juz30);
    });
    await hear(beginner, story.beginner[0]);
    await sees(page, worded(story.beginner[1]));

    await enrol(ahead, async () => {
      await pick(page, words.mushaf.path, worded(words.facility.lastJuzFirst));
      await tap(page, words.student.knowsOthers);
      await tick(page, worded(words.page.juz.replace('{juz}', '30')));
      await choose(page, words.mushaf.by_surah);
      await tick(page, story.yaSin);
      await tap(page, words.mushaf.done);
      await says(story.known);
      await says(story.baqarah);
    });
    await hear(ahead, story.baqarah);

    await enrol(reader, async () => {
      await pick(page, words.student.level, new RegExp(story.primer));
      await input(page, words.student.pagesDone).fill('31');
      await says(story.lastPage);
    });
    await hear(reader, story.lastPage);
    await tap(page, story.details(reader));
    await tap(page, new RegExp(`^${words.student.promote.replace('{level}', '')}`));
    await sees(page, worded(story.completing));
    await sees(page, worded(story.fatihah));
    await tap(page, words.common.back);

    // Yesterday's lesson was forgotten, so today's moves on.
    await tap(page, words.calendar.previousDay);
    await tap(page, /\(.\)$/);
    await row(page, beginner).click();
    await sees(page, worded(story.beginner[0]));
    await tap(page, words.common.save);
    await tap(page, words.recitation.movesAction);
    await expect(row(page, beginner)).toBeVisible();

    await goOnline(page);
    await expect
      .poll(() => api('GET', `/circles/${circle.id}/students`))
      .toMatchObject([
        { name: beginner, nextPortion: { from: { surah: 108, ayah: 1 } } },
        { name: ahead, juzOrder: [30], nextPortion: { from: { surah: 2, ayah: 6 } } },
        { name: reader, levelName: expect.stringMatching(/30/), positionPages: 0 },
      ]);
  });
}

test('an edit shows what it does to level, position and lesson, and sends only what changed', async ({
  page,
  server,
}) => {
  const { teacher, api, enrol } = await seedJuz(server);
  const student = await enrol({ name: 'Ahmad', start: { surah: 77, ayah: 1 }, planType: 'lines', dailyAmount: 10 });
  await signIn(page, teacher);
  await page.goto(`/app/student/${student.id}`);
  await sees(page, 'Al-Mursalat to Al-Mulk, completing juz 29');
  await sees(page, 'Memorised: 1 juz and 1 page');
  await sees(page, 'The whole Quran by');
  await tap(page, 'Edit student');
  await api('PATCH', `/students/${student.id}`, { parentName: 'Set elsewhere' });

  await choose(page, 'Pages');
  await expect(input(page, 'Daily amount')).toHaveValue('0.67');
  await choose(page, 'Lines');
  await expect(input(page, 'Daily amount')).toHaveValue('10');

  await pick(page, 'Level', 'Juz 28');
  await expect(button(page, 'Start position: At-Tahrim 1')).toBeVisible();
  await expect(summary(page)).toContainText(/Has memorised juz 29–30.*Was: juz 30.*At-Tahrim 1.*Was: Al-Mursalat 1/);
  await tap(page, /^Start position/);
  await page.getByLabel('Search by name or number').fill('٥٦٣');
  await tap(page, /^Page 563/);
  await expect(button(page, 'Level: Juz 29')).toBeVisible();
  await input(page, /^Parent contact/).fill('+966 50 000 0001');
  await tap(page, 'Save');
  await sees(page, 'Next portion set to Al-Mulk 13');
  await stored(api, student).toMatchObject({
    ...{ parentName: 'Set elsewhere', parentContact: '+966 50 000 0001', levelName: 'Juz 29' },
    nextPortion: { from: { surah: 67, ayah: 13 } },
  });

  await tap(page, 'Edit student');
  await input(page, /^Parent contact/).fill('0555');
  await tap(page, /^Order of learning/);
  await choose(page, 'Another order');
  for (const juz of [30, 1]) await tick(page, `Juz ${juz}`);
  await tap(page, 'Done');
  await expect(summary(page)).toContainText('Next lesson: Al-Baqarah 1');
  await tap(page, 'Save');
  await sees(page, 'links that this family has will stop working');
  await tap(page, 'Replace it');
  await stored(api, student).toMatchObject({ parentContact: '0555', juzOrder: [30, 1], levelName: 'Juz 1' });

  await test.step('History has the later of one day’s entries first', async () => {
    await tap(page, 'Hear recitation');
    await tap(page, 'Save');
    await sees(page, /^History$/);
    await sees(page, /lines · Grade 10/);
    const top = async (words) => (await text(page, words).boundingBox()).y;
    expect(await top(/lines · Grade 10/)).toBeLessThan(await top('Next portion set to'));
  });
});

test('slips in a position are refused or questioned, and leave is shortened and cancelled', async ({
  page,
  server,
}) => {
  const { teacher, api, circle } = await seedCircle(server, { students: [] });
  await api('PUT', `/circles/${circle.id}/cancellations/${day(1)}`, { editedAt: new Date().toISOString() });
  await signIn(page, teacher);
  await openCircle(page);
  await goOffline(page);
  await tap(page, 'Add student');
  await input(page, 'Name').fill('Ahmad');
  await choose(page, 'Male');
  await input(page, /^Pages already done/).fill('304');
  await tap(page, 'Save');
  await sees(page, '304 pages is more than the level holds');
  await tap(page, 'Cancel');
  await input(page, /^Pages already done/).fill('2');
  await tap(page, 'Save');

  await tap(page, 'Details of Ahmad');
  await tap(page, 'Correct position');
  await choose(page, 'Take pages off');
  await input(page, 'Pages').fill('5');
  await input(page, 'Reason').fill('Counted twice');
  await tap(page, 'Save');
  await sees(page, 'would take Ahmad below 0 pages');
  await input(page, 'Pages').fill('1');
  await expect(summary(page)).toContainText('1 of 20 pages');
  await tap(page, 'Save');

  const finishes = (offset) =>
    sees(page, `Finishes ${new Date(day(offset)).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' })}`);
  await finishes(19);
  await tap(page, 'Excuse in advance');
  await page.getByLabel('First day').fill(day(2));
  await page.getByLabel('Last day').fill(day(6));
  await tap(page, 'Save');
  await finishes(24);
  await tap(page, /^On leave/);
  await page.getByLabel('Last day').fill(day(3));
  await tap(page, 'Save');
  await finishes(21);
  await tap(page, /^On leave/);
  await tap(page, 'Cancel this leave');
  await finishes(19);

  await tap(page, 'Edit student');
  await page.getByRole('switch', { name: 'Review only' }).click();
  await tap(page, 'Save');
  await sees(page, /^Review only$/);
  await expect(page.getByText(/days left|Finishes|Homework/).filter({ visible: true })).toHaveCount(0);

  await goOnline(page);
  const students = () => api('GET', `/circles/${circle.id}/students`);
  await expect.poll(students).toMatchObject([{ positionPages: 1, reviewOnly: true }]);
  expect(await api('GET', `/students/${(await students())[0].id}/attendance`)).toEqual([]);
});

test('the archive works offline, and asks for a level where theirs was deleted', async ({ page, server }) => {
  const { teacher, api, circle, students, levels } = await seedCircle(server, { students: ['Ahmad', 'Bilal'] });
  await api('PATCH', `/students/${students[1].id}`, { levelId: levels[1].id, positionPages: 7 });
  await api('POST', `/students/${students[1].id}/archive`);
  await api('DELETE', `/levels/${levels[1].id}`);
  await signIn(page, teacher);
  await openCircle(page);
  await goOffline(page);
  await tap(page, 'Details of Ahmad');
  await tap(page, 'Edit student');
  await tap(page, 'Delete student');
  await tap(page, 'Delete and archive');
  await sees(page, 'No students yet');

  await tap(page, 'Circle actions');
  await tap(page, 'Archived students');
  await sees(page, 'once the server can be reached');
  await expect(button(page, /^Ahmad/)).toBeVisible();
  await tap(page, /^Bilal/);
  await sees(page, 'The level that Bilal was on has been deleted');
  await tap(page, 'Restore');
  await sees(page, 'Check the marked fields.');
  await pick(page, 'Level', /^L1/);
  await expect(summary(page)).toContainText('0 of 20 pages');
  await tap(page, 'Restore');
  await sees(page, 'Bilal is back in the circle');

  await goOnline(page);
  await expect
    .poll(() => api('GET', `/circles/${circle.id}/students`))
    .toMatchObject([{ name: 'Bilal', levelName: 'L1', positionPages: 0 }]);
});

test('a review plan is suggested, a weak page is given as review, and a hafiz has a round', async ({
  page,
  server,
}) => {
  const { teacher, api, enrol } = await seedJuz(server);
  const student = await enrol({ name: 'Ahmad', start: { surah: 67, ayah: 1 } });
  const marks = [{ surah: 67, ayah: 2, word: 4, kind: 'mistake' }];
  await seedRecitation(api, student, -1, {
    from: { surah: 67, ayah: 1 },
    to: { surah: 67, ayah: 12 },
    mistakes: 1,
    marks,
  });
  await signIn(page, teacher);
  await page.goto(`/app/student/${student.id}`);
  await sees(page, 'Mistake: Al-Mulk 2');

  await tap(page, /^Review plan/);
  await sees(page, 'Suggested from what is memorised');
  await input(page, 'Older review').fill('1');
  await choose(page.getByRole('radiogroup', { name: 'Older review: unit' }), 'Hizb');
  await sees(page, /Everything once in \d lessons/);
  await tap(page, 'Save');
  await sees(page, 'Recent: 5 pages · Older: 1 hizb');

  await tap(page, /^Map of the 30 juz/);
  await tap(page, /^Al-Mulk 2/);
  await expect(page.getByRole('group', { name: 'Page 562' })).toBeVisible();
  await tap(page, 'Give as next review');
  await stored(api, student).toMatchObject({ nextReviews: { older: { from: { surah: 67 }, to: { ayah: 12 } } } });
  await tap(page, 'Take back this review');
  await tap(page, 'Back');

  await tap(page, 'Edit what is memorised');
  await choose(page, 'By range');
  await tap(page, /^First ayah/);
  await pickAyah(page, 'naba', 31);
  await tap(page, 'Take this range out');
  await tap(page, 'Save');
  await stored(api, student).toMatchObject({
    memorised: expect.arrayContaining([{ from: { surah: 68, ayah: 1 }, to: { surah: 78, ayah: 30 } }]),
  });
  await tap(page, 'Edit what is memorised');
  await tap(page, 'Select all');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await sees(page, 'Round 1');
  await sees(page, '60 days left');
  await sees(page, 'Memorised: 30 juz');
  await tap(page, /^Review plan/);
  await tap(page, 'No review');
  await tap(page, 'Save');
  await sees(page, /^Completed$/);
  await expect(text(page, /^\d+ of \d+ pages$/)).toBeHidden();
});

test('a refused enrolment and a refused edit reopen as they were typed', async ({ page, server }) => {
  const { teacher, api, circle, levels } = await seedCircle(server, { students: ['Ahmad'] });
  const asr = await api('POST', '/circles', { name: 'Asr Circle', weekdays: [1], remote: false });
  await signIn(page, teacher);
  await openCircle(page);
  await goOffline(page);
  await tap(page, 'Add student');
  await input(page, 'Name').fill('Bilal');
  await choose(page, 'Male');
  await pick(page, 'Level', /^L2/);
  await tap(page, 'Save');
  await tap(page, 'Details of Ahmad');
  await tap(page, 'Edit student');
  await input(page, 'Name').fill('Ahmad Ali');
  await pick(page, 'Circle', 'Asr Circle');
  await tap(page, 'Save');
  await sees(page, '2 unsynced');

  await api('DELETE', `/levels/${levels[1].id}`);
  await api('PATCH', `/circles/${asr.id}`, { audience: 'female' });
  await goOnline(page);
  await tap(page, /2 refused/);
  await button(page, /^Fix/).first().click();
  await expect(input(page, 'Name')).toHaveValue('Bilal');
  await pick(page, 'Level', /^L1/);
  await tap(page, 'Save');
  await expect(button(page, /^Fix/)).toHaveCount(1);
  await tap(page, /^Fix/);
  await expect(input(page, 'Name')).toHaveValue('Ahmad Ali');
  await pick(page, 'Circle', 'Fajr Circle');
  await tap(page, 'Save');
  await sees(page, 'Everything you saved is on the server.');
  expect(await api('GET', `/circles/${circle.id}/students`)).toMatchObject([{ name: 'Ahmad Ali' }, { name: 'Bilal' }]);
});
