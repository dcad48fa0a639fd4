import type { Page } from '@playwright/test';
import { day, expect, goOffline, goOnline, seedCircle, seedRecitation, seedTeacher, signIn, test } from './support';
import { button, input, openCircle, row, sees, tap, text } from './support/screens';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function say(page: Page, message: string, [box, send] = ['Message', 'Send']) {
  await input(page, box).fill(message);
  await tap(page, send);
  await expect(input(page, box)).toHaveValue('');
}

async function praise(page: Page, name: string) {
  await openCircle(page);
  await row(page, name).click();
  await page.getByRole('switch', { name: 'Send praise' }).click();
  await tap(page, 'Save');
  await sees(page, `Saved for ${name}`);
}

test('a teacher shares a link, talks with the parent in Arabic, and revokes it', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, students } = await seedCircle(server, { students: ['Ahmad'] });
  await signIn(page, teacher);
  await page.goto(`/app/student/${students[0].id}`);
  await sees(page, 'Parent not connected');
  await tap(page, /^Parent’s link/);
  await tap(page, 'Create link');
  const url = await text(page, /\/family\/#/).innerText();
  await tap(page, 'Close');
  await tap(page, 'Message the parent');
  await sees(page, 'Parent not connected');
  await say(page, 'السلام عليكم ورحمة الله');

  const parent = await newDevice({ locale: 'ar-SA' });
  const complaints: string[] = [];
  parent.on('console', (line) => line.type() === 'error' && complaints.push(line.text()));
  await parent.goto(url);
  await expect(parent.locator('html')).toHaveAttribute('dir', 'rtl');
  await tap(parent, 'محادثة خاصة، رسائل جديدة');
  await sees(parent, 'السلام عليكم ورحمة الله');
  await say(parent, 'وعليكم السلام، جزاكم الله خيرًا', ['الرسالة', 'إرسال']);
  await sees(page, 'وعليكم السلام، جزاكم الله خيرًا');
  await expect(text(page, 'وعليكم السلام')).toHaveCSS('direction', 'rtl');
  await expect(text(page, 'Parent not connected')).toBeHidden();

  const markup = '<img src="data:," onerror="document.title=1"><b>أحسنت</b>';
  await say(page, markup);
  for (const reader of [page, parent]) {
    await sees(reader, markup);
    await expect(reader.locator('img[onerror]')).toHaveCount(0);
  }
  await say(page, 'الدرس هنا: https://example.org/67، بإذن الله');
  for (const reader of [page, parent])
    await expect(reader.getByRole('link', { name: 'https://example.org/67' })).toHaveAttribute(
      'href',
      'https://example.org/67',
    );
  await tap(parent, 'مجموعة الحلقة');
  await sees(parent, 'لا رسائل بعد');
  expect(complaints).toEqual([]);

  await tap(page, 'Back');
  await tap(page, /^Parent’s link/);
  await tap(page, 'Revoke link');
  await tap(page, 'Revoke');
  await sees(parent, 'هذا الرابط لم يعد يعمل');
  await expect(input(parent, 'الرسالة')).toHaveCount(0);
  await tap(parent, 'English');
  await sees(parent, 'This link no longer works');
});

test('the composer is disabled while offline and keeps its draft, also over a restart', async ({ page, server }) => {
  const { teacher } = await seedCircle(server);
  await signIn(page, teacher);
  await openCircle(page);
  await tap(page, 'Chat');
  await tap(page, /^Fajr Circle/);
  const composer = input(page, 'Message');
  await composer.fill('No lesson on Thursday');

  for (const [cut, mend] of [
    [() => goOffline(page), () => goOnline(page)],
    [() => server.stop(), () => server.start()],
  ]) {
    await cut();
    await sees(page, "You're offline");
    await expect(composer).toBeDisabled();
    await expect(button(page, 'Send')).toBeDisabled();
    await mend();
    await expect(composer).toBeEnabled({ timeout: 45_000 });
  }
  await page.reload();
  await expect(composer).toHaveValue('No lesson on Thursday');
  await tap(page, 'Send');
  await expect(composer).toHaveValue('');
  await expect(page.getByText('No lesson on Thursday')).toHaveCount(1);
});

/** Lets a test stall a device's sockets: frames that it sends are lost, or else those that it should hear. */
async function stallable(page: Page) {
  const line = { loses: null as 'sent' | 'heard' | null, lastSent: '' };
  await page.routeWebSocket(/\/chat\?/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      line.lastSent = String(frame);
      if (line.loses !== 'sent') server.send(frame);
    });
    server.onMessage((frame) => line.loses !== 'heard' && socket.send(frame));
  });
  return line;
}

const bubbles = (page: Page, words: string) => page.getByText(words, { exact: true }).filter({ visible: true });

test('on a stalled line a message is pending, outlasts a reload or going back, and arrives once', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, students } = await seedCircle(server, { students: ['Ahmad'] });
  const { url } = await api<{ url: string }>('POST', `/students/${students[0].id}/parent-link`);
  const parent = await newDevice();
  const [teachers, parents] = [await stallable(page), await stallable(parent)];
  await signIn(page, teacher);
  await openTab(page, 'Chat');
  await tap(page, /^Parent of Ahmad/);
  await parent.goto(url);
  await tap(parent, 'Teacher');

  for (const [who, writer, line] of [
    ['Parent', parent, parents],
    ['Teacher', page, teachers],
  ] as const) {
    for (const loses of ['sent', 'heard'] as const) {
      const message = `${who}: frames ${loses} are lost`;
      await expect(input(writer, 'Message')).toBeEnabled();
      line.loses = loses;
      await say(writer, message);
      await sees(writer, 'Sending…');
      await expect.poll(() => line.lastSent).toContain(message);
      await writer.reload();
      await sees(writer, 'Sending…');
      line.loses = null;
      await writer.reload();
      await expect(input(writer, 'Message')).toBeEnabled();
      await expect(text(writer, 'Sending…')).toBeHidden();
      for (const reader of [page, parent]) await expect(bubbles(reader, message)).toHaveCount(1);
      await expect(input(writer, 'Message')).toHaveValue('');
    }
  }

  teachers.loses = 'sent';
  await say(page, 'Sent after leaving');
  await sees(page, 'Sending…');
  await tap(page, 'Back');
  teachers.loses = null;
  await expect(bubbles(parent, 'Sent after leaving')).toHaveCount(1, { timeout: 30_000 });

  await input(parent, 'Message').fill('Half written');
  await tap(parent, 'العربية');
  await expect(input(parent, 'الرسالة')).toHaveValue('Half written');
  await expect(parent.getByRole('article')).toHaveCount(5);
});

test('a question stays unread behind praise, and praise follows its record in open threads', async ({
  page,
  server,
  newDevice,
}) => {
  const { teacher, api, students } = await seedCircle(server, {
    students: [{ name: 'Ahmad', start: { surah: 67, ayah: 1 } }],
  });
  const { url } = await api<{ url: string }>('POST', `/students/${students[0].id}/parent-link`);
  const hear = (ayah: number, more = {}) => {
    const range = { from: { surah: 67, ayah: 1 }, to: { surah: 67, ayah } };
    const editedAt = `${new Date(Date.now() + 3 * 3_600_000).toISOString().slice(0, -1)}+03:00`;
    return seedRecitation(api, students[0], 0, { praise: true, editedAt, ...range, ...more });
  };
  const parent = await newDevice();
  await parent.goto(url);
  await tap(parent, 'Teacher');
  await say(parent, 'Is there a lesson tomorrow?');
  await expect(text(parent, 'Sending…')).toBeHidden();
  await hear(12);

  await signIn(page, teacher);
  await openTab(page, 'Chat · 1 unread');
  await tap(page, /^Parent of Ahmad Is there a lesson tomorrow\?.*1 unread/);
  for (const reader of [page, parent]) await sees(reader, 'Al-Mulk 1–12!');
  await hear(5);
  for (const reader of [page, parent]) await sees(reader, 'Al-Mulk 1–5!');
  await hear(5, { deleted: true });
  for (const reader of [page, parent]) await expect(text(reader, 'Well done')).toBeHidden();
  await tap(page, 'Back');
  await expect(page.getByRole('img', { name: '1 unread' })).toHaveCount(0);
});

test('earlier messages load on request', async ({ page, server }) => {
  const { teacher, circle } = await seedCircle(server);
  await signIn(page, teacher);
  await page.evaluate(
    ([token, conversationId]) =>
      new Promise<void>((resolve) => {
        const socket = new WebSocket(`ws://${location.host}/chat?token=${token}`);
        socket.onopen = () => {
          for (let n = 1; n <= 52; n++)
            socket.send(JSON.stringify({ type: 'message', conversationId, text: `Note ${n}.` }));
        };
        socket.onmessage = ({ data }) => data.includes('Note 52.') && resolve();
      }),
    [teacher.accessToken, circle.id],
  );
  await page.goto(`/app/chat/${circle.id}`);
  await expect(text(page, 'Note 52.')).toBeInViewport();
  await expect(text(page, 'Note 1.')).toBeHidden();
  await tap(page, 'Earlier messages');
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(text(page, 'Note 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('check 11: with permission denied, praise is saved and sent, and a notice is shown', async ({ page, server }) => {
  const maryam = { name: 'Maryam', gender: 'female', start: { surah: 67, ayah: 1 } };
  const { teacher, api, students } = await seedCircle(server, { students: [maryam] });
  // Granting nothing denies every permission.
  await page.context().grantPermissions([]);
  await signIn(page, teacher);
  await praise(page, 'Maryam');
  await sees(page, 'Notifications are off, so the praise appears in chat only. Turn them on in Settings.');
  await expect
    .poll(() => api('GET', `/students/${students[0].id}/recitations`))
    .toMatchObject([{ date: day(), praiseSent: true }]);

  await page.goto('/app/chat');
  await tap(page, /^Parent of Maryam/);
  await expect(input(page, 'Message')).toBeEnabled();
  await expect(page.getByText(/^Well done, Maryam, on reciting Al-Mulk 1–/).filter({ visible: true })).toHaveCount(1);

  await tap(page, 'Back');
  await openTab(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Notifications' });
  await toggle.click();
  await sees(page, /Allow them for Tasmee in your phone’s or browser’s settings/);
  await expect(toggle).not.toBeChecked();
});

test('with notifications on, praise shows no notice', async ({ page, server }) => {
  const { teacher } = await seedCircle(server);
  await page.context().grantPermissions(['notifications']);
  await signIn(page, teacher);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  await openTab(page, 'Home');
  await praise(page, 'Ahmad');
  expect(await text(page, 'Saved for Ahmad').innerText()).not.toContain('Notifications are off');
});

test("neither an admin nor a cover gets into another teacher's threads", async ({ server, newDevice }) => {
  const { teacher: admin, api, facility, circle, students } = await seedCircle(server);
  const [owner, cover] = [await seedTeacher(server), await seedTeacher(server)];
  for (const member of [owner, cover])
    await member.api('POST', '/facilities/join', { inviteCode: facility.inviteCode });
  await api('PATCH', `/circles/${circle.id}`, { teacherId: owner.id, cover: { teacherId: cover.id, until: day(2) } });
  for (const stranger of [admin, cover]) {
    const page = await newDevice();
    await signIn(page, stranger);
    await openTab(page, 'Chat');
    await sees(page, 'Chats belong to the circles that you teach');
    await page.goto(`/app/circle/${circle.id}`);
    await expect(row(page, 'Ahmad')).toBeVisible();
    await expect(button(page, 'Chat')).toHaveCount(0);
    for (const { id } of [circle, students[0]]) {
      await page.goto(`/app/chat/${id}`);
      await sees(page, 'Not available');
    }
  }
});
