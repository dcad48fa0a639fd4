import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { signIn } from './app';
import { day, seedCircle, seedMark, seedRecitation, seedTeacher } from './seed';

export type Language = 'ar' | 'en';

const NAMES = {
  en: {
    teacher: 'Yusuf',
    facility: 'Al-Noor Society',
    branch: 'North branch',
    circle: 'Fajr Circle',
    other: 'Asr Circle',
    holiday: 'Mid-year break',
    students: ['Ahmad', 'Anas', 'Bilal', 'Hamza', 'Khalid', 'Zaid'],
    newcomers: ['Idris', 'Umar'],
  },
  ar: {
    teacher: 'خديجة',
    facility: 'جمعية النور',
    branch: 'الفرع الشمالي',
    circle: 'حلقة الفجر',
    other: 'حلقة العصر',
    holiday: 'إجازة منتصف العام',
    students: ['أسماء', 'حفصة', 'رقية', 'سارة', 'عائشة', 'مريم'],
    newcomers: ['هند', 'سمية'],
  },
};

const MARKED = {
  from: { surah: 72, ayah: 1 },
  to: { surah: 72, ayah: 6 },
  marks: [{ surah: 72, ayah: 2, word: 3, kind: 'mistake' }],
};

/** A facility with something on every screen. In Arabic its teacher and students are women. */
async function seedTour(server: { url: string }, language: Language, longName?: string) {
  const names = NAMES[language];
  const teacher = { name: names.teacher, gender: language === 'ar' ? 'female' : 'male', locale: language };
  const facility = { name: longName ?? names.facility, type: 'society' };
  const seeded = await seedCircle(server, {
    teacher,
    facility,
    levels: [],
    circle: { name: longName ?? names.circle },
    students: [],
  });
  const { api, circle } = seeded;
  await api('POST', '/levels/juz', { direction: 'backward' });
  await api('PATCH', '/facility', { holidays: [{ name: names.holiday, from: day(20), to: day(26) }] });
  const branch = await api('POST', '/branches', { name: names.branch });
  await api('POST', '/circles', { name: names.other, weekdays: [0, 2], remote: false, branchId: branch.id });

  const students = [];
  for (const [index, name] of names.students.entries()) {
    const plan = { planType: 'pages', dailyAmount: 0.5, start: { surah: [72, 114, 100, 77, 92, 66][index], ayah: 1 } };
    const extras = index === 0 && { reviewPlan: { recentPages: 2, olderPages: 5 }, parentContact: '+966 50 000 0001' };
    const student = await api('POST', '/students', {
      circleId: circle.id,
      name: (index === 0 && longName) || name,
      gender: teacher.gender,
      ...plan,
      ...extras,
    });
    for (let offset = -13; offset < 0; offset++) {
      const status = ['absent', 'late', 'excused'][(index * 3 - offset) % 11];
      if (status) await seedMark(api, student, offset, status);
      const lesson = { achievedPages: 0.5, mistakes: (index - offset) % 3, repeat: index === 2 && offset > -3 };
      if (index === 0 && offset === -12) Object.assign(lesson, MARKED);
      if (status !== 'absent' && status !== 'excused') await seedRecitation(api, student, offset, lesson);
    }
    students.push(student);
  }
  await seedRecitation(api, students[1], 0, { achievedPages: 0.5, hesitations: 1, praise: true });
  await seedMark(api, students[3], 0, 'absent');
  await seedMark(api, students[4], 0, 'late');
  await api('POST', `/students/${students[5].id}/archive`);
  const leave = { status: 'excused', editedAt: new Date().toISOString() };
  for (const offset of [2, 3]) await api('PUT', `/students/${students[0].id}/attendance/${day(offset)}`, leave);
  return { ...seeded, students };
}

/** Opens every screen, sheet and kind of dialog in turn, and calls `look` on each. */
export async function tour(
  page: Page,
  server: { url: string },
  language: Language,
  look: (screen: string) => Promise<void>,
  longName?: string,
) {
  const words = createRequire(import.meta.url)(`../../apps/teacher/locales/${language}`).text;
  const { api, teacher, circle, students } = await seedTour(server, language, longName);

  async function stop(screen: string) {
    await page.getByRole('heading').filter({ hasText: /./ }).first().waitFor();
    await page.waitForFunction(
      () => !document.querySelector('[role=progressbar]') && document.fonts.status === 'loaded',
    );
    // What lies below the screen's edge is drawn a moment later.
    await page.waitForTimeout(300);
    await look(screen);
  }
  const visit = (screen: string, path: string) => page.goto(`/app${path}`).then(() => stop(screen));
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const open = (screen: string, name: string) => press(name).then(() => stop(screen));
  const peek = (screen: string, name: string) => open(screen, name).then(() => press(words.common.close));

  const turnTo = (screen: string, name: string) =>
    page
      .getByRole('radio', { name })
      .last()
      .click()
      .then(() => stop(screen));
  /** The words before a text's first value or gendered form. */
  const opening = (text: string) => text.split(/[{<[]/)[0].trim();

  await visit('invite', '/invite?code=ABCDEF');
  await visit('sign-in', '/sign-in');
  await open('create-account', words.auth.createAccount);
  await open('create-account-errors', words.auth.createAccount);
  await visit('forgot-password', '/forgot-password');
  await visit('reset-password', '/reset-password?token=x');
  await signIn(page, await seedTeacher(server, { name: teacher.name, gender: teacher.gender }));
  await stop('join');
  await open('dialog', words.settings.signOut);
  await press(words.common.cancel);
  await page.getByRole('radio', { name: words.facility.create }).click();
  await stop('create-facility');
  await page.getByRole('radio', { name: words.facility.join }).click();
  await press(words.settings.signOut);
  await page.getByRole('dialog').getByRole('button', { name: words.settings.signOut }).click();
  await page.getByRole('button', { name: words.auth.signIn }).waitFor();

  await signIn(page, teacher);
  await stop('home');
  await visit('circle', `/circle/${circle.id}`);
  await peek('absentees', opening(words.family.followAbsent));
  await open('circle-menu', words.circle.more);
  await open('circle-review-plan', opening(words.circle.reviewPlan));
  await page.reload();
  await press(words.circle.more);
  await open('cancel-lesson', words.circle.cancelLesson);
  await visit('attendance', `/circle/${circle.id}/attendance`);
  await visit('recitation', `/student/${students[0].id}/recite`);
  await open('ayah-picker', words.recitation.lastAyah);
  await peek('surah-picker', words.mushaf.changeSurah);
  await page.getByRole('tab', { name: words.recitation.older }).click();
  await stop('review');
  await open('on-the-page', words.recitation.openPage);
  await peek('about-the-page', words.page.about);
  await press(words.recitation.useCounters);
  await visit('recitation-saved', `/student/${students[1].id}/recite`);
  await visit('recitation-absent', `/student/${students[3].id}/recite`);

  await visit('student', `/student/${students[0].id}`);
  await peek('leave', words.student.onLeave);
  await peek('review-plan', words.student.reviewPlan);
  await peek('next-portion', words.student.setNextPortion);
  await peek('correction', words.student.correct);
  await peek('parent-link', opening(words.chat.parentLink));
  await open('edit-student', words.student.editPlan);
  await open('paths', words.mushaf.path);
  await turnTo('listed-path', words.mushaf.otherPath);
  await visit('map', `/student/${students[0].id}/map`);
  await open('memorised-juz', words.student.editMemorised);
  await turnTo('memorised-surahs', words.mushaf.by_surah);
  await turnTo('memorised-range', words.mushaf.by_range);
  await visit('marked-page', `/student/${students[0].id}/page/572`);

  for (const screen of ['add-student', 'edit', 'register', 'statistics', 'report'])
    await visit(`circle-${screen}`, `/circle/${circle.id}/${screen}`);
  await visit('add-many', `/circle/${circle.id}/add-many`);
  await page.getByRole('textbox').fill([students[1].name, ...NAMES[language].newcomers].join('\n'));
  await open('import-preview', words.roster.preview);
  page.once('dialog', (leaving) => leaving.accept());
  await visit('levels', '/levels');
  await peek('level', words.admin.addLevel);
  await peek('grading', words.facility.gradingMode);
  await visit('settings', '/settings');
  await peek('profile', teacher.email);
  await peek('delete-account', words.settings.deleteAccount);
  await peek('credits', words.settings.credits);
  for (const [screen, button] of [
    ['branches', words.admin.addBranch],
    ['holidays', words.admin.addHoliday],
    ['teachers', teacher.name],
    ['archive', students[5].name],
  ]) {
    await visit(screen, `/${screen}`);
    await open(`${screen}-sheet`, button);
  }
  for (const screen of ['facility', 'today', 'overview', 'unsynced', 'chat', 'search'])
    await visit(screen, `/${screen}`);
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill(students[1].name);
  await page.getByRole('button', { name: students[1].name }).waitFor();
  await stop('search-found');
  await visit('thread', `/chat/${students[1].id}`);
  await visit('not-found', '/nowhere');
  await page.goto((await api('POST', `/students/${students[1].id}/parent-link`)).url as string);
  await stop('parent');
}
