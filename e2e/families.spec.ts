import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  choose,
  day,
  expect,
  mark,
  openCircle,
  seedCircle,
  seedMark,
  seedRecitation,
  seedTeacher,
  sees,
  signIn,
  tap,
  test,
  text,
} from './support';

type Seeded = Awaited<ReturnType<typeof seedCircle>>;

/** The fullest month that a student can have: a lesson and both reviews on each of these days, across surahs. */
async function fillDays({ api, students }: Seeded, offsets: number[]) {
  const across = { from: { surah: 83, ayah: 1 }, to: { surah: 84, ayah: 25 } };
  const reviews = ['recent', 'older'].map((kind) => ({ kind, pages: 3, mistakes: 1, hesitations: 1, ...across }));
  for (const offset of offsets)
    await seedRecitation(api, students[0], offset, { mistakes: 1, note: 'Private note', reviews });
}

const maryam = {
  name: 'مريم بنت عبد الرحمن',
  gender: 'female',
  start: { surah: 67, ayah: 1 },
  reviewPlan: { recentPages: 2, olderPages: 5 },
};
const levels = [{ name: 'L1', sizePages: 100 }];

test('a link leads with the child in under 60 KB, at 320 wide and in both languages', async ({ server, newDevice }) => {
  const seeded = await seedCircle(server, { levels, students: [maryam, 'Bilal'] });
  const { api, students } = seeded;
  await fillDays(
    seeded,
    Array.from({ length: 27 }, (_, index) => index - 29),
  );
  await seedMark(api, students[0], -2, 'absent');
  await seedMark(api, students[0], -1, 'late');
  const { nextPortion } = await api<{ nextPortion: { from: object } }>('GET', `/students/${students[0].id}`);
  const marks = [{ ...nextPortion.from, word: 1, kind: 'mistake' }];
  await seedRecitation(api, students[0], -1, { mistakes: 1, repeat: true, marks, ...nextPortion });
  const { url } = await api<{ url: string }>('POST', `/students/${students[0].id}/parent-link`);

  for (const [locale, colorScheme, shown] of [
    ['en-GB', 'light', ['Grade 9 (Excellent)', 'To be repeated', 'Weak places: ', '73 study days left', 'Absent 1']],
    ['ar-SA', 'dark', ['الدرجة 9 (ممتاز)', 'إعادة', 'مواضع الضعف: ', 'بقي 73 يومًا دراسيًا', 'غائبة 1']],
  ] as const) {
    const parent = await newDevice({ locale, colorScheme, viewport: { width: 320, height: 640 } });
    const sizes: Promise<{ responseBodySize: number; responseHeadersSize: number }>[] = [];
    parent.on('requestfinished', (request) => sizes.push(request.sizes()));
    await parent.goto(url, { waitUntil: 'networkidle' });
    await expect(parent.getByRole('heading', { name: maryam.name })).toBeInViewport();
    for (const words of ['Fajr Circle', 'Al-Noor Centre', ...shown]) await sees(parent, words);
    const bytes = (await Promise.all(sizes)).reduce(
      (sum, size) => sum + size.responseBodySize + size.responseHeadersSize,
      0,
    );
    expect(bytes).toBeLessThan(60_000);
    expect(await parent.content()).not.toMatch(/Private note|Bilal/);
    expect(
      await parent.locator('body, #progress').evaluateAll((parts) => parts.map((part) => part.scrollWidth)),
    ).toEqual([320, 320]);
    expect((await new AxeBuilder({ page: parent }).analyze()).violations).toEqual([]);
  }
});

test('after a handover the old link is dead, and the new teacher sees who needs one', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, facility, circle, students } = await seedCircle(server);
  const former = await seedTeacher(server);
  await former.api('POST', '/facilities/join', { inviteCode: facility.inviteCode });
  await api('PATCH', `/circles/${circle.id}`, { teacherId: former.id });
  const { url } = await former.api<{ url: string }>('POST', `/students/${students[1].id}/parent-link`);
  const copy = await newDevice();
  await copy.goto(url);
  await tap(copy, 'Circle group');
  await sees(copy, 'No messages yet');
  await api('PATCH', `/circles/${circle.id}`, { teacherId: teacher.id });
  await sees(copy, 'This link no longer works');
  expect(await copy.content()).not.toContain('Bilal');

  await signIn(page, teacher);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('Needs a new link')).toHaveCount(1);
  await tap(page, /^Parent of Bilal.*Needs a new link/);
  await tap(page, 'Parent’s link');
  await tap(page, 'Create a new link');
  await copy.goto(await text(page, /\/family\/#/).innerText());
  await sees(copy, 'Bilal');
});

test('the absent are listed after attendance, to call or to tell', async ({ page, server }) => {
  const ahmad = { name: 'Ahmad', parentContact: '+966 50 000 0001', start: { surah: 67, ayah: 1 } };
  const { teacher } = await seedCircle(server, { students: [ahmad, 'Bilal', 'Hamza'] });
  await page.addInitScript(() =>
    Object.assign(navigator, { share: async ({ text }: ShareData) => Object.assign(window, { shared: text }) }),
  );
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Take attendance');
  await tap(page, 'All present');
  for (const name of ['Ahmad', 'Bilal']) await mark(page, name, 'Absent');
  await tap(page, 'Save');
  await tap(page, 'Follow up absences (2)');
  await expect(page.getByRole('button', { name: /^Call the parent/ })).toHaveCount(1);
  await tap(page, 'Message the parent of Ahmad');
  await expect.poll(() => page.evaluate('window.shared')).toMatch(/^Ahmad · Absent\n.* AH\nHomework: Al-Mulk 1–12$/);

  // Stopped here, so that the browser hands nothing to the machine's own dialler.
  await page.evaluate(`navigation.addEventListener('navigate', (event) => {
    window.dialled = event.destination.url;
    event.preventDefault();
  })`);
  await tap(page, 'Call the parent of Ahmad');
  await expect.poll(() => page.evaluate('window.dialled')).toBe('tel:+966500000001');
});

/** Prints, and gives the document that went to the printer, open in `paper`, with its count of pages. */
async function printed(page: Page, paper: Page, holding: string) {
  await tap(page, 'Print or save as PDF');
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', new RegExp(holding));
  await paper.setContent((await page.locator('iframe').getAttribute('srcdoc'))!);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length;
}

test("a month's report is a page for each student, in either language", async ({ page, server, newDevice }) => {
  const markup = '<b>Bilal</b> & "Co"';
  const seeded = await seedCircle(server, { levels, students: [maryam, markup] });
  // Older than what a phone holds.
  const month = day(-100).slice(0, 7);
  const offsets = Array.from({ length: 140 }, (_, index) => index - 140).filter((offset) =>
    day(offset).startsWith(month),
  );
  await fillDays(seeded, [...offsets, 0]);
  await signIn(page, seeded.teacher);
  await openCircle(page);
  await tap(page, `Details of \u2068${maryam.name}\u2069`);
  await tap(page, 'Month’s report');
  const paper = await newDevice();
  expect(await printed(page, paper, 'Report for')).toBe(1);
  await expect(paper.getByRole('row')).toHaveCount(2);

  await tap(page, /^Report for/);
  await choose(page, 'The whole circle');
  const monthsBack = (Number(day().slice(5, 7)) - Number(month.slice(5)) + 12) % 12;
  for (let step = 0; step < monthsBack; step++) await tap(page, 'Previous month');
  for (const [language, holding] of [
    ['English', 'Nothing was recorded'],
    ['العربية', 'dir="rtl"'],
  ] as const) {
    await choose(page, language);
    expect(await printed(page, paper, holding)).toBe(2);
    await expect(paper.getByRole('row')).toHaveCount(offsets.length + 1);
    await sees(paper, markup);
    expect(await paper.content()).not.toContain('Private note');
  }
  await sees(paper, `حاضرة ${offsets.length}`);
  await choose(page, 'Hijri');
  await printed(page, paper, 'تقرير [^<]+ 14');
  await expect(paper.getByRole('cell').first()).toHaveText(/محرم|صفر|ربيع|جمادى|رجب|شعبان|رمضان|شوال|ذو/);
});
