// Playwright drives only its own build of Firefox, so the installed one is driven by Puppeteer, over WebDriver BiDi.
import { launch, type ElementHandle, type Page } from 'puppeteer-core';
import { findFirefox } from '../scripts/lib/system.js';
import { day, expect, seedCircle, test as base } from './support';

const test = base.extend<{ firefox: Page }>({
  firefox: async ({ server, timezoneId }, provide) => {
    await server.start();
    const browser = await launch({
      browser: 'firefox',
      executablePath: findFirefox(),
      env: { ...process.env, TZ: timezoneId },
      extraPrefsFirefox: { 'intl.accept_languages': 'en-GB' },
      defaultViewport: { width: 390, height: 844 },
      timeout: 120_000,
    });
    const page = await browser.newPage();
    page.setDefaultTimeout(60_000);
    await provide(page);
    await browser.close();
  },
});

/** Waits for an element on the screen in front, by its label or its text. */
const find = (page: Page, selector: string, name: RegExp) =>
  page.waitForFunction(
    (selector, pattern) =>
      [...document.querySelectorAll(selector)].findLast(
        (element) =>
          new RegExp(pattern).test(element.ariaLabel ?? element.textContent) &&
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[inert], [aria-hidden=true], [aria-disabled=true]'),
      ),
    { polling: 100 },
    selector,
    name.source,
  ) as Promise<ElementHandle>;

const BUTTON = 'button, [role=button]';

test('a lesson is taught in Firefox with the server gone, and reaches it afterwards', async ({ firefox, server }) => {
  const tap = async (name: RegExp) => (await find(firefox, BUTTON, name)).asLocator().click();
  const fill = async (name: RegExp, value: string) => (await find(firefox, 'input', name)).asLocator().fill(value);
  const { teacher, api, students } = await seedCircle(server);

  await firefox.goto(`${server.url}/app/`);
  await fill(/^Email$/, teacher.email);
  await fill(/^Password$/, teacher.password);
  await tap(/^Sign in$/);
  await find(firefox, BUTTON, /Take attendance$/);
  await firefox.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', { polling: 100 });

  await server.stop();
  await firefox.reload();
  // The banner moves the page down, and Puppeteer does not check what its click lands on.
  await find(firefox, BUTTON, /Can't reach the server/);
  await tap(/Take attendance$/);
  await tap(/All present$/);
  await tap(/^Save$/);
  await find(firefox, BUTTON, /1 unsynced/);

  await firefox.goto(`${server.url}/app/student/${students[1].id}/recite`);
  await fill(/^Amount recited/, '2');
  await tap(/^Mistakes: add one/);
  await tap(/^Save$/);
  await find(firefox, 'div', /^Saved for /);
  await firefox.goto(`${server.url}/app/`);
  await find(firefox, BUTTON, /2 unsynced/);

  await server.start();
  await expect
    .poll(() => api('GET', `/students/${students[1].id}/recitations`), { timeout: 90_000 })
    .toMatchObject([{ date: day(), achievedPages: 2, mistakes: 1, qualityGrade: 9 }]);
  for (const { id } of students)
    expect(await api('GET', `/students/${id}/attendance`)).toMatchObject([{ date: day(), status: 'present' }]);
  await firefox.waitForFunction(() => !document.body.innerText.includes('unsynced'));
});
