import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { ok, PASSWORD, startTestServer } from '../testing';
import { sendMail } from './mail';
import { createResetLink } from './reset';

const PUBLIC_URL = 'https://tasmee.example.test';
const NEW_PASSWORD = 'another long password';

function bodyOf(message) {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  if (/Transfer-Encoding: base64/i.test(message)) return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replace(/=([0-9A-F]{2})/g, '%$1'));
}

const inbox = new EventEmitter();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  authOptional: true,
  allowInsecureAuth: true,
  onAuth: ({ username }, _session, done) => done(null, { user: username }),
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounces') ? new Error(address) : undefined),
  async onData(stream, { envelope }, done) {
    inbox.emit(envelope.rcptTo[0].address, bodyOf(await text(stream)));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

let skew = 0;
const log = [];
const server = await startTestServer({
  smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
  publicUrl: PUBLIC_URL,
  now: () => Date.now() + skew,
  logger: pino({}, { write: (line) => log.push(line) }),
});
afterAll(async () => {
  await server.close();
  await new Promise((closed) => smtp.close(closed));
});

const { post } = server.anonymous;
const linkIn = (mail) => new URL(/https:\S+/.exec(mail)[0]);
const confirm = async (mail) =>
  (await post('/auth/reset/confirm', { token: linkIn(mail).searchParams.get('token'), password: NEW_PASSWORD })).status;

async function mailFor({ email }) {
  const arrival = once(inbox, email);
  await ok(post('/auth/reset', { email }));
  return (await arrival)[0];
}

test('a mailed link sets a new password once, ends every sign-in and lifts a lockout', async () => {
  const account = await server.signUp();
  const { email } = account.teacher;
  for (let guess = 0; guess < 10; guess++) await post('/auth/sign-in', { email, password: 'a guess' });
  const [earlier, mail] = [await mailFor(account.teacher), await mailFor(account.teacher)];
  expect(linkIn(mail).href).toMatch(`${PUBLIC_URL}/app/reset-password?token=`);

  expect((await Promise.all([confirm(mail), confirm(mail)])).sort()).toEqual([204, 400]);
  expect(await confirm(earlier)).toBe(400);
  expect((await account.get('/me')).status).toBe(401);
  expect((await post('/auth/refresh', { refreshToken: account.refreshToken })).status).toBe(401);
  expect((await post('/auth/sign-in', { email, password: PASSWORD })).status).toBe(401);
  expect((await post('/auth/sign-in', { email, password: NEW_PASSWORD })).status).toBe(200);
});

test("the mail is in the teacher's language and gender", async () => {
  const { teacher } = await server.signUp({ locale: 'ar', gender: 'female' });
  expect(await mailFor(teacher)).toContain('افتحي هذا الرابط');
});

test('the answer is the same for an unknown email, and when the mail is refused', async () => {
  await server.signUp({ email: 'bounces@example.test' });
  for (const email of ['nobody@example.test', 'bounces@example.test'])
    expect(await post('/auth/reset', { email })).toEqual({ status: 202, body: undefined });
  await vi.waitFor(() => expect(log.join()).toContain('reset mail failed'), { timeout: 30_000 });
  expect(log.join()).not.toContain('bounces');
});

test('a password never goes to a mail server that offers no encryption', async () => {
  const url = `smtp://user:secret@127.0.0.1:${smtp.server.address().port}`;
  const mail = { to: 'teacher@example.test', subject: 'Reset', text: 'A link' };
  await expect(sendMail(url, PUBLIC_URL, mail)).rejects.toMatchObject({ code: 'ETLS' });
});

test("the operator's link works without mail", async () => {
  const { teacher } = await server.signUp();
  expect(await createResetLink(server.database, 'nobody@example.test', PUBLIC_URL)).toBeNull();
  expect(await confirm(await createResetLink(server.database, teacher.email.toUpperCase(), PUBLIC_URL))).toBe(204);
});

test('a link lasts 30 minutes', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const mails = [await mailFor(first.teacher), await mailFor(second.teacher)];
  skew += 29 * 60_000;
  expect(await confirm(mails[0])).toBe(204);
  skew += 2 * 60_000;
  expect(await confirm(mails[1])).toBe(400);
});
