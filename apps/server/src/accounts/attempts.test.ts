import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../server';
import { ok, PASSWORD, startTestServer } from '../testing';
import { ALLOWANCES } from './attempts';

const server = await startTestServer();
const { database } = server;
const proxied = await startServer({ database, host: '127.0.0.1', port: 0, logger: pino(), trustProxy: 1 });
afterAll(async () => {
  await proxied.close();
  await server.close();
});

async function signIn(email, password, { url = server.url, forwardedFor = '' } = {}) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
  const body = JSON.stringify({ email, password });
  return (await fetch(`${url}/auth/sign-in`, { method: 'POST', headers, body })).status;
}

const atOnce = (count, attempt) => Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const waitOutWindow = () => database.query('update rate_limits set expire = expire - 15 * 60 * 1000');
const from = (forwardedFor, { url } = proxied) => ({ url, forwardedFor });
/** As if the latest count of that kind had one failure left. */
const nearlySpend = (kind) =>
  database.query(
    'update rate_limits set points = $1 where key = (select key from rate_limits where key like $2 order by expire desc limit 1)',
    [ALLOWANCES[kind] - 1, `${kind}:%`],
  );

test('of many parallel guesses at two servers, ten are tried; then that address waits 15 minutes', async () => {
  const [{ teacher }, other] = [await server.signUp(), await server.signUp()];
  const statuses = await atOnce(30, (index) => signIn(teacher.email, 'a guess', index % 2 ? proxied : server));
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  expect(await signIn(teacher.email, PASSWORD)).toBe(429);
  expect(await signIn(other.teacher.email, PASSWORD)).toBe(200);
  await waitOutWindow();
  expect(await signIn(teacher.email, PASSWORD)).toBe(200);
  expect(await database.query('select from rate_limits where expire < $1', [Date.now()])).toEqual([]);
});

test('an unknown email is limited just like a known one', async () => {
  const email = `${randomUUID()}@example.test`;
  expect((await atOnce(11, () => signIn(email, 'a guess'))).sort().slice(9)).toEqual([401, 429]);
});

test('correct sign-ins are not counted, even in a burst', async () => {
  const { teacher } = await server.signUp();
  await atOnce(9, () => signIn(teacher.email, 'a guess'));
  expect(new Set(await atOnce(15, () => signIn(teacher.email, PASSWORD)))).toEqual(new Set([200]));
});

test('ten unknown invite codes stop that teacher from trying more', async () => {
  const { facility, colleague } = await server.centre();
  const teacher = await server.signUp();
  const join = async (inviteCode) => (await teacher.post('/facilities/join', { inviteCode })).status;
  expect(await atOnce(10, () => join('000000'))).toEqual(Array(10).fill(404));
  expect(await join(facility.inviteCode)).toBe(429);
  await colleague();
});

test("a stranger's guesses lock out the stranger alone, on any address of one IPv6 network", async () => {
  const { email } = (await server.signUp()).teacher;
  const statuses = await atOnce(12, (index) => signIn(email, 'a guess', from(`2001:db8::${index + 1}`)));
  expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect(await signIn(email, PASSWORD, from('2001:db8:0:1::1'))).toBe(200);

  await nearlySpend('account');
  expect(await signIn(email, 'a guess', from('198.51.100.1'))).toBe(401);
  expect(await signIn(email, 'a guess', from('198.51.100.2'))).toBe(429);
});

test('behind a proxy each address has its own count, and without one the header is ignored', async () => {
  const { email } = (await server.signUp()).teacher;
  expect(ALLOWANCES.address).toBeGreaterThan(100 * ALLOWANCES.password);
  await signIn('nobody@example.test', 'a guess', from('192.0.2.1'));
  await nearlySpend('address');
  expect(await signIn(email, PASSWORD, from('192.0.2.1'))).toBe(200);
  await signIn('nobody@example.test', 'a guess', from('192.0.2.1'));

  expect(await signIn(email, PASSWORD, from('192.0.2.1'))).toBe(429);
  expect(await signIn(email, PASSWORD, from('192.0.2.7, ::ffff:192.0.2.1'))).toBe(429);
  expect(await signIn(email, PASSWORD, from('192.0.2.2'))).toBe(200);
  expect(await signIn(email, PASSWORD, from('192.0.2.1', server))).toBe(200);
});

test('an address has so many sign-ups an hour, and an account so much to store', async () => {
  const strict = await startTestServer({ signUpsPerHour: 2, storedMbPerHour: 1 });
  onTestFinished(strict.close);
  const { admin, colleague } = await strict.centre();
  const other = await colleague();
  await expect(strict.signUp()).rejects.toThrow('too_many_sign_ups');

  const batch = { attendance: [], recitations: Array(500).fill({ note: 'ن'.repeat(300) }) };
  for (let sent = 0; sent < 4; sent++) await ok(admin.post('/sync', batch));
  expect(await admin.post('/sync', batch)).toMatchObject({
    status: 429,
    body: { code: 'too_much_stored', message: expect.stringContaining('1 MB an hour') },
  });
  await ok(other.post('/sync', batch));
  await ok(admin.get('/changes'));
  await ok(admin.delete(`/teachers/${other.id}`));
});
