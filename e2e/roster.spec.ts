import { readFile } from 'node:fs/promises';
import { day, expect, seedCircle, signIn, test } from './support';

async function openCircle(page, { teacher, circle }) {
  await signIn(page, teacher);
  await page.goto(`/app/circle/${circle.id}`);
}

const button = (page, name) => page.getByRole('button', { name });

test('30 pasted names become a circle that is ready for attendance in five taps', async ({ page, server }) => {
  const seeded = await seedCircle(server, { students: [] });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCircle(page, seeded);
  const names = Array.from({ length: 30 }, (_, index) => `${index + 1}. Student ${index + 101}`);
  await page.evaluate((text) => navigator.clipboard.writeText(text), names.join('\n'));

  await button(page, 'Add many students').tap();
  await button(page, 'Paste').tap();
  await page.getByRole('radio', { name: 'Male', exact: true }).tap();
  await button(page, 'Add 30 students').tap();
  await button(page, 'Take attendance').tap();

  await expect(page.getByText('0/30 marked')).toBeVisible();
});

test('a file is previewed with what was not read, completed, and stored once though a reply is lost', async ({
  page,
  server,
}) => {
  const seeded = await seedCircle(server, { students: ['Ahmad'] });
  const enrolled = () => seeded.api('GET', `/circles/${seeded.circle.id}/students`);
  await openCircle(page, seeded);
  await button(page, /actions/i).tap();
  await button(page, 'Add many students').tap();
  async function choose(name, buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /Choose an Excel/).tap()]);
    await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  await choose('prices.csv', Buffer.from('Item,Price\nPens,3'));
  await expect(page.getByText(/No column of names was found/)).toBeVisible();
  await choose(
    'list.csv',
    Buffer.from('الاسم;الجنس;المستوى;Amount;Notes\nAhmad;ذكر\nهند;أنثى;L2;;shy\nNoor\nZayd\nHuda;F;;30'),
  );
  await expect(page.getByText(/Not read: .?Notes/)).toBeVisible();
  await expect(page.getByText(/The daily amount, 30, does not fit/)).toBeVisible();
  await expect(page.getByText('Row 2: Ahmad is already in this circle.')).toBeVisible();
  await button(page, 'Leave out Zayd').tap();
  await button(page, /^هند/).tap();
  await page.getByRole('dialog').locator('input').fill('mulk');
  await button(page, /Al-Mulk/).tap();
  await button(page, 'Ayah 12').tap();
  await button(page, 'Add 2 students').tap();
  await expect(page.getByText('Choose male or female.')).toBeVisible();
  expect(await enrolled()).toHaveLength(1);

  await page.getByRole('radio', { name: 'Female' }).tap();
  await page.route('**/circles/*/students', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Add 2 students').tap();
  await expect(page.getByText(/reach the server/)).toBeVisible();
  expect(await enrolled()).toHaveLength(3);

  await page.getByRole('radio', { name: 'Lines' }).tap();
  await button(page, 'Add 3 students').tap();
  await expect(page.getByText('3 students added')).toBeVisible();
  expect(await enrolled()).toMatchObject([
    { name: 'Ahmad' },
    { name: 'Huda', planType: 'lines', dailyAmount: 30 },
    { name: 'Noor', gender: 'female', levelName: 'L1', planType: 'lines', dailyAmount: 15 },
    { name: 'هند', levelName: 'L2', start: { surah: 67, ayah: 12 } },
  ]);
});

test('the preview says in words what a student comes with', async ({ page, server }) => {
  const seeded = await seedCircle(server, { students: [], levels: [], circle: { audience: 'male' } });
  await seeded.api('POST', '/levels/juz', { direction: 'backward' });
  await openCircle(page, seeded);
  await button(page, 'Add many students').tap();
  await page.getByRole('textbox').last().fill('Name;Start;Memorised\nBilal;Al-Baqarah;Juz 30, Ya-Sin');
  await button(page, 'Preview').tap();
  await expect(button(page, /^Bilal/)).toContainText(/Has memorised .*juz 30.*Ya-Sin.*Juz 30, then from Al-Baqarah/);
  await button(page, 'Add 1 student').tap();
  await expect(page.getByText('1 student added')).toBeVisible();
  const [bilal] = await seeded.api('GET', `/circles/${seeded.circle.id}/students`);
  expect(bilal).toMatchObject({ levelName: 'Juz 1', juzOrder: [30], nextPortion: { from: { surah: 2, ayah: 1 } } });
});

test('the register downloads with what was just recorded, and a refusal says why', async ({ page, server }) => {
  const seeded = await seedCircle(server);
  await openCircle(page, seeded);
  await button(page, 'Take attendance').tap();
  await button(page, 'All present').tap();
  await button(page, 'Save').tap();
  await button(page, /actions/i).tap();
  await button(page, /^Register/).tap();
  async function download() {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download register').tap()]);
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }

  const workbook = await download();
  expect(workbook.name).toMatch(new RegExp(`^Fajr Circle ${day().slice(0, 8)}01 .*\\.xlsx$`));
  expect(workbook.bytes.toString('latin1')).toMatch(/^PK.*xl\/workbook\.xml/s);

  await page.getByRole('radio', { name: 'Hijri' }).tap();
  await page.getByRole('radio', { name: 'CSV' }).tap();
  const text = (await download()).bytes.toString();
  expect(text).toContain(` AH ${day()} Attendance`);
  expect(text).toMatch(/^Bilal,,,1,0,0,0,100,.*,Present,/m);

  const refusal = { code: 'not_found', message: 'Not found.' };
  await page.route('**/register?*', (route) => route.fulfill({ status: 404, json: refusal }));
  await button(page, 'Download register').tap();
  await expect(page.getByText(refusal.message)).toBeVisible();
});
