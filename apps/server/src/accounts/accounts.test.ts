import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { clientOf, ok, PASSWORD, startTestServer } from '../testing';

const MINUTE = 60_000;
let skew = 0;
const log = [];
const logger = pino({ level: 'trace' }, { write: (line) => log.push(line) });
const server = await startTestServer({ now: () => Date.now() + skew, logger });
afterAll(server.close);

const signIn = (email, password = PASSWORD) => server.anonymous.post('/auth/sign-in', { email, password });
const refresh = ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken });
const statusOfMe = async ({ accessToken }) => (await clientOf(server.url, accessToken).get('/me')).status;
const tokensStored = async ({ id }) =>
  (
    await server.database.query(
      'select from refresh_tokens r join sign_ins s on s.id = r.sign_in_id where s.teacher_id = $1',
      [id],
    )
  ).length;

test('an email is one account whatever its case and outer spaces', async () => {
  const { teacher } = await server.signUp({ email: ' Case@Example.test ', locale: 'ar' });
  expect(teacher).toMatchObject({ email: 'case@example.test', facilityId: null, isAdmin: false, locale: 'ar' });
  expect((await ok(signIn('CASE@example.test '))).teacher).toEqual(teacher);
  const again = { email: 'case@EXAMPLE.test', password: PASSWORD, name: 'Other', gender: 'male' };
  expect(await server.anonymous.post('/auth/sign-up', again)).toMatchObject({
    status: 409,
    body: { code: 'email_taken', field: 'email' },
  });
});

test('an unknown email and a wrong password get the same answer', async () => {
  const { teacher } = await server.signUp();
  const wrong = await signIn(teacher.email, 'not the password');
  expect(wrong.status).toBe(401);
  expect(await signIn(`${randomUUID()}@example.test`)).toEqual(wrong);
});

test('an Arabic password works however the keyboard composed it', async () => {
  const password = 'أحسنت وأجدت';
  const { teacher } = await server.signUp({ password });
  expect((await signIn(teacher.email, password.normalize('NFD'))).status).toBe(200);
});

test('neither the password nor a token is stored or logged', async () => {
  const { teacher, accessToken, refreshToken, id, get } = await server.signUp({ name: 'Unlogged' });
  await get('/me');
  await signIn(teacher.email, 'not the password');
  const stored = JSON.stringify([
    await server.database.query('select * from teachers where id = $1', [id]),
    await server.database.query('select * from refresh_tokens'),
  ]);
  expect(stored).toContain('$argon2id$');
  expect(log.join()).toContain(id);
  for (const secret of [PASSWORD, accessToken, refreshToken]) expect(stored + log.join()).not.toContain(secret);
  expect(log.join()).not.toMatch(/Unlogged|example\.test/);
});

test('an access token lasts 15 minutes', async () => {
  const account = await server.signUp();
  skew += 14 * MINUTE;
  expect(await statusOfMe(account)).toBe(200);
  skew += 2 * MINUTE;
  expect(await statusOfMe(account)).toBe(401);
  expect(await statusOfMe(await ok(refresh(account)))).toBe(200);
});

test('a refresh token works until its successor is first used', async () => {
  const first = await server.signUp();
  const lost = await ok(refresh(first));
  const second = await ok(refresh(first));
  const third = await ok(refresh(second));
  expect([(await refresh(first)).status, (await refresh(lost)).status]).toEqual([401, 401]);
  expect(await statusOfMe(await ok(refresh(third)))).toBe(200);
  expect(await tokensStored(first)).toBe(2);
});

test('any reply to parallel refreshes can be kept, and endless lost replies do not pile up', async () => {
  const account = await server.signUp();
  const [kept] = await Promise.all(Array.from({ length: 8 }, () => ok(refresh(account))));
  let last;
  for (let retry = 0; retry < 30; retry++) last = await ok(refresh(kept));
  expect(await tokensStored(account)).toBe(21);
  expect((await refresh(last)).status).toBe(200);
});

test('sign-out ends every token of that sign-in, and no other', async () => {
  const phone = await server.signUp();
  const tablet = await ok(signIn(phone.teacher.email));
  const rotated = await ok(refresh(phone));
  const signOut = () => server.anonymous.post('/auth/sign-out', { refreshToken: phone.refreshToken });
  expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
  for (const tokens of [phone, rotated])
    expect([await statusOfMe(tokens), (await refresh(tokens)).status]).toEqual([401, 401]);
  expect(await statusOfMe(tablet)).toBe(200);
});

test('a token that was long replaced still signs out', async () => {
  const phone = await server.signUp();
  const copy = await ok(refresh(await ok(refresh(phone))));
  await ok(server.anonymous.post('/auth/sign-out', { refreshToken: phone.refreshToken }));
  expect([await statusOfMe(copy), (await refresh(copy)).status]).toEqual([401, 401]);
});

test("so does the sign-in's id, which renews nothing", async () => {
  const phone = await server.signUp();
  const signInId = decodeJwt(phone.accessToken).sid;
  expect((await refresh({ refreshToken: signInId })).status).toBe(401);
  await ok(server.anonymous.post('/auth/sign-out', { signInId }));
  expect([await statusOfMe(phone), (await refresh(phone)).status]).toEqual([401, 401]);
});

test("a second device changes neither the first one's notifications nor its language", async () => {
  const account = await server.signUp({ locale: 'ar' });
  async function deviceShowing(locale) {
    const reply = await fetch(`${server.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-locale': locale },
      body: JSON.stringify({ email: account.teacher.email, password: PASSWORD }),
    });
    const { accessToken, teacher } = await reply.json();
    expect(teacher).toMatchObject({ locale, pushToken: null });
    return clientOf(server.url, accessToken);
  }
  const phone = await deviceShowing('ar');
  await ok(phone.put('/me/push-token', { token: 'phone' }));
  const laptop = await deviceShowing('en');
  await ok(laptop.put('/me/push-token', { token: null }));
  await ok(laptop.patch('/me', { name: 'Renamed' }));
  expect(await ok(account.get('/me'))).toMatchObject({ locale: 'ar', pushToken: null });

  await ok(laptop.patch('/me', { locale: 'en' }));
  expect(await ok(phone.get('/me'))).toMatchObject({ name: 'Renamed', locale: 'ar', pushToken: 'phone' });
  expect(await ok(account.get('/me'))).toMatchObject({ locale: 'en' });
  await ok(laptop.patch('/me', { locale: 'ar' }));
  expect(await ok(laptop.get('/me'))).toMatchObject({ locale: 'ar', pushToken: null });
});

test('a sign-in unused for a year ends, and is swept at the next one', async () => {
  const account = await server.signUp();
  skew += 366 * 24 * 60 * MINUTE;
  expect((await refresh(account)).status).toBe(401);
  await ok(signIn(account.teacher.email));
  expect(await tokensStored(account)).toBe(1);
});

test('the profile changes field by field, and messages follow it', async () => {
  const teacher = await server.signUp();
  await ok(teacher.put('/me/push-token', { token: 'device' }));
  await ok(teacher.patch('/me', { name: ' مريم ', gender: 'female', isAdmin: true }));
  await ok(teacher.patch('/me', {}));
  const profile = await ok(teacher.patch('/me', { locale: 'ar' }));
  expect(profile).toMatchObject({ name: 'مريم', gender: 'female', isAdmin: false, pushToken: 'device' });
  expect(await ok(teacher.get('/me'))).toEqual(profile);
  expect((await teacher.get('/circles')).body.message).toContain('انضمي');
});

test('deleting an account takes its password, and frees its email', async () => {
  const account = await server.signUp();
  expect(await account.post('/me/delete', { password: 'not the password' })).toMatchObject({
    status: 400,
    body: { field: 'password' },
  });
  await ok(account.post('/me/delete', { password: PASSWORD }));
  expect([await statusOfMe(account), (await signIn(account.teacher.email)).status]).toEqual([401, 401]);
  expect((await server.signUp({ email: account.teacher.email })).id).not.toBe(account.id);
});
