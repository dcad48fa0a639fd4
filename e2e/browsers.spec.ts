import { button, expect, input, sees, seedCircle, seedTeacher, signIn, tap, test, text } from './support';

const bottomOf = async (target) => target.boundingBox().then(({ y, height }) => y + height);

test("a page and a sheet keep clear of the notch, the home bar and Safari's keyboard", async ({ page, server }) => {
  const { teacher } = await seedCircle(server);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await signIn(page, teacher);
  await expect.poll(() => bottomOf(page.getByRole('tab', { name: 'Home' }))).toBeLessThanOrEqual(844 - 34);

  // Safari leaves the page its size, and tells only the visual viewport.
  const showOnly = (pageTop, height) =>
    page.evaluate(
      (shown) => {
        for (const [name, value] of Object.entries(shown)) {
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        }
        visualViewport.dispatchEvent(new Event('resize'));
      },
      { pageTop, height },
    );

  async function checkForm() {
    const save = button(page, 'Save');
    await expect.poll(() => bottomOf(save)).toBe(844 - 34 - 12);
    const title = page.getByRole('heading', { level: 1 }).last();
    expect((await title.boundingBox()).y).toBeGreaterThanOrEqual(59);
    await showOnly(40, 480);
    await expect.poll(() => bottomOf(save)).toBe(40 + 480 - 12);
    await expect(title).toBeInViewport();
    await showOnly(0, 844);
    await expect.poll(() => bottomOf(save)).toBe(844 - 34 - 12);
  }
  await page.goto('/app/circle/new');
  await checkForm();
  await page.goto('/app/holidays');
  await tap(page, 'Add holiday');
  await checkForm();
});

test('a reset link works while the app is open in another tab', async ({ page, context, server }) => {
  const { email } = await seedTeacher(server);
  await page.goto('/app/');
  await expect(button(page, 'Sign in')).toBeVisible();
  const [link] = (await server.run('reset-password', email)).output.match(/\/app\/reset-password\S+/);

  const second = await context.newPage();
  await second.goto(link);
  await second.getByLabel('New password').fill('another long password');
  await tap(second, 'Save');
  await sees(second, 'Your password is changed');
  await signIn(page, { email, password: 'another long password' });
});

test('a browser that stores nothing says so, and blames no other tab', async ({ page, context }) => {
  await context.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('Denied', 'SecurityError'));
  });
  await context.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    const refusal = 'navigator.storage.getDirectory = () => Promise.reject(new Error("Denied"));';
    await route.fulfill({ response, body: refusal + (await response.text()) });
  });
  await page.goto('/app/');
  await sees(page, 'outside private browsing');
});

test('a browser that will not promise to keep the records leads to installing', async ({ page, context, server }) => {
  const { teacher } = await seedCircle(server);
  await context.addInitScript(() => (navigator.storage.persist = async () => Boolean(window.installed)));
  await signIn(page, teacher);
  await tap(page, 'Install');
  await sees(page, 'Add to Home Screen');

  await page.evaluate(() => {
    async function prompt() {
      window.installed = true;
      dispatchEvent(new Event('appinstalled'));
    }
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await tap(page, 'Install');
  await expect(text(page, 'may clear records')).toBeHidden();
});

test('a copy that the browser refuses is not called done', async ({ page, context, server }) => {
  const { teacher } = await seedCircle(server);
  await context.addInitScript(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'));
  });
  await signIn(page, teacher);
  await page.goto('/app/levels');
  await tap(page, 'Copy');
  await sees(page, 'Not copied');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('a phone number keeps the order of its groups', async ({ page, server }) => {
    const numbers = ['+966 50 123 4567', '050 123 4567', '(050) 123-4567', '٠٥٠ ١٢٣ ٤٥٦٧'];
    const students = numbers.map((parentContact, index) => ({
      name: `أحمد ${index}`,
      parentName: 'خالد',
      parentContact,
    }));
    const seeded = await seedCircle(server, { students });
    await signIn(page, seeded.teacher);

    for (const [index, number] of numbers.entries()) {
      await page.goto(`/app/student/${seeded.students[index].id}`);
      // With the mark that closes the number: the calendar's days also read 4567.
      const shown = await text(page, `${number.slice(-4)}\u2069`).evaluate(({ firstChild: node }) => {
        const placed = [...node.data.matchAll(/[+\p{Nd}]/gu)].map(({ 0: sign, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + 1);
          return { sign, x: range.getBoundingClientRect().x };
        });
        return placed.sort((one, other) => one.x - other.x).map(({ sign }) => sign);
      });
      expect(shown.join('')).toBe(number.replace(/[ ()-]/g, ''));
    }
    await page.goto(`/app/student/${seeded.students[0].id}/edit`);
    await expect(input(page, /وسيلة التواصل/)).toHaveCSS('direction', 'ltr');
  });
});

test("an invite's link fills in its code, for a teacher who signs in first", async ({ page, server }) => {
  const { facility } = await seedCircle(server);
  await page.goto(`/app/invite?code=${facility.inviteCode}`);
  await tap(page, 'Continue');
  await signIn(page, await seedTeacher(server));
  await expect(input(page, 'Invite code')).toHaveValue(facility.inviteCode);
});
