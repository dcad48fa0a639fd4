import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchServer } from '../apps/server/src/testing/process';
import { builtCommand, expect, goOffline, goOnline, openCircle, row, seedCircle, signIn, test } from './support';

const SCRIPTS = '_expo/static/js/web';
const dist = join(builtCommand, '../..');
const entryOf = (page) => page.locator('script[src*="/entry-"]').getAttribute('src');
const statusOf = (page, path) => page.evaluate(async (path) => (await fetch(path)).status, path);

test('after one visit, the app and every file of it open with no server', async ({ page, server }) => {
  const blocked = [];
  page.on('console', (message) => message.text().includes('Content Security Policy') && blocked.push(message.text()));
  await page.goto('/');
  await goOffline(page);
  await server.stop();

  for (const path of ['/app', '/app/sign-in']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  }
  const files = readdirSync(join(dist, 'web'), { recursive: true }).filter(
    (name) => /\.(js|wasm|woff2|ttf)$/.test(name) && name !== 'service-worker.js',
  );
  expect(files.length).toBeGreaterThan(3);
  for (const file of files) expect(await statusOf(page, `/app/${file}`), file).toBe(200);
  expect(blocked).toEqual([]);
});

test('the browser finds it fit to install', async ({ page, context }) => {
  await page.goto('/app/');
  const devtools = await context.newCDPSession(page);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's browser profile is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

/** Turns a copy of the build into a later release, whose entry script has a new name and whose old one is gone. */
function makeLaterRelease(web) {
  const old = readdirSync(join(web, SCRIPTS)).find((name) => /^entry-.*js$/.test(name));
  const later = `entry-${'f'.repeat(32)}.js`;
  for (const name of readdirSync(web, { recursive: true })) if (/\.(br|gz)$/.test(name)) rmSync(join(web, name));
  renameSync(join(web, SCRIPTS, old), join(web, SCRIPTS, later));
  for (const file of [join(web, 'index.html'), join(web, 'service-worker.js')]) {
    writeFileSync(file, readFileSync(file, 'utf8').replace(old, later).replace('"index.html",revision:"', '$&later'));
  }
  return `/app/${SCRIPTS}/${later}`;
}

test('a new release spares an open page, takes over at the next start and keeps unsent records', async ({
  page,
  context,
}, testInfo) => {
  const release = testInfo.outputPath('release');
  cpSync(dist, release, { recursive: true });
  const server = await launchServer({
    command: join(release, 'server/tasmee.js'),
    env: { DATA_DIR: join(release, 'data') },
  });
  try {
    const { teacher, api, students } = await seedCircle(server);
    // In the page, because Playwright's routes can miss requests while a new service worker takes over.
    await context.addInitScript(() => {
      const { open } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.open = function (method, url, ...rest) {
        open.call(this, method, url.endsWith('/sync') && !localStorage.syncAllowed ? `${url}-held` : url, ...rest);
      };
    });
    await signIn(page, teacher, server.url);
    await openCircle(page);
    await page.getByRole('button', { name: 'Take attendance' }).click();
    await page.getByRole('button', { name: 'All present' }).click();
    await goOffline(page);
    await page.getByRole('button', { name: /^Save/ }).click();
    const unsent = page.getByText('1 unsynced').filter({ visible: true }).first();
    await expect(unsent).toBeVisible();
    const oldEntry = await entryOf(page);

    await server.stop();
    const laterEntry = makeLaterRelease(join(release, 'web'));
    await server.start();
    await goOnline(page);
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);
    expect(await entryOf(page)).toBe(oldEntry);
    expect(await statusOf(page, oldEntry)).toBe(200);

    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator(`script[src="${laterEntry}"]`)).toBeAttached();
    await expect(unsent).toBeVisible();
    await page.evaluate(() => (localStorage.syncAllowed = 'yes'));
    await page.reload();
    await expect
      .poll(() => api('GET', `/students/${students[0].id}/attendance`))
      .toMatchObject([{ status: 'present' }]);
  } finally {
    await server.stop();
  }
});

test("the browser's Back returns to a list where it was, and the keyboard never reaches a covered screen", async ({
  page,
  server,
}) => {
  const { teacher } = await seedCircle(server, {
    students: Array.from({ length: 30 }, (_, index) => `Student ${index + 1}`),
  });
  await signIn(page, teacher);
  await openCircle(page);
  const far = row(page, 'Student 18');
  await row(page, 'Student 4').hover();
  await page.mouse.wheel(0, 1400);
  await far.click({ trial: true });
  const place = await far.boundingBox();

  await far.click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Recitation']);
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await page.goBack();
  await expect.poll(() => far.boundingBox()).toEqual(place);
});
