import { button, expect, hearing, mark, openCircle, row, seedCircle, sees, signIn, tap, test } from './support';

const drawnAhead = (page, words) => expect(page.locator('.unseen').getByText(words).first()).toBeAttached();

/** While the disk is full, SQLite's worker fails each commit. */
function fillDiskOnDemand() {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    if (sessionStorage.diskIsFull && message.data?.source === 'commit') message.data.source = 'select no_room';
    post.call(this, message);
  };
}

test('a form that was drawn ahead opens for whoever is tapped, and comes back if its save fails', async ({
  page,
  server,
}) => {
  const { teacher, api, students } = await seedCircle(server);
  await page.addInitScript(fillDiskOnDemand);
  await signIn(page, teacher);
  await openCircle(page);
  await drawnAhead(page, 'Mistakes');
  await expect(button(page, /^Mistakes: add one/)).toHaveCount(0);

  await row(page, 'Bilal').click();
  await hearing(page, 'Bilal');
  await tap(page, 'Last ayah');
  await page.setViewportSize({ width: 320, height: 640 });
  await tap(page, 'Close');
  await tap(page, /^Mistakes: add one/);
  await tap(page, 'Back');
  await drawnAhead(page, 'Mistakes');
  await row(page, 'Bilal').click();
  await expect(button(page, /^Mistakes: add one. Now 1/)).toBeVisible();

  await page.evaluate(() => (sessionStorage.diskIsFull = 'yes'));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(button(page, /^Mistakes: add one. Now 1/)).toBeVisible();
  await page.evaluate(() => sessionStorage.removeItem('diskIsFull'));
  await tap(page, 'Save');
  await expect.poll(() => api('GET', `/students/${students[1].id}/recitations`)).toMatchObject([{ mistakes: 1 }]);

  await tap(page, 'Take attendance');
  await mark(page, 'Hamza', 'Late');
  await page.evaluate(() => (sessionStorage.diskIsFull = 'yes'));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.evaluate(() => sessionStorage.removeItem('diskIsFull'));
  await tap(page, 'Save');
  await sees(page, 'Next to recite');
  await expect.poll(() => api('GET', `/students/${students[2].id}/attendance`)).toMatchObject([{ status: 'late' }]);
});

test('a long list draws its rows as it is scrolled, and keeps its place under another screen', async ({
  page,
  server,
}) => {
  const { teacher } = await seedCircle(server, { students: Array.from({ length: 40 }, (_, n) => `Pupil ${n + 1}`) });
  await signIn(page, teacher);
  await openCircle(page);
  const last = row(page, 'Pupil 40');
  await expect(last).toHaveCount(0);
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass();
  await last.click();
  await hearing(page, 'Pupil 40');
  await tap(page, 'Back');
  await expect(last).toBeInViewport();
});
