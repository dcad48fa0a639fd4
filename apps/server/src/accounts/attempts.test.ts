import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../server';
import { PASSWORD, startTestServer } from '../testing';
import { ALLOWANCES, spend } from './attempts';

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

test('of many parallel guesses at two servers, ten are tried; then the account waits 15 minutes', async () => {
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

test('behind a proxy each address has its own count, and without one the header is ignored', async () => {
  const { teacher } = await server.signUp();
  const from = (forwardedFor, { url } = proxied) => signIn(teacher.email, PASSWORD, { url, forwardedFor });
  await atOnce(ALLOWANCES.address - 1, () => spend(database, 'address', '192.0.2.1'));
  expect(await from('192.0.2.1')).toBe(200);
  await signIn('nobody@example.test', 'a guess', { url: proxied.url, forwardedFor: '192.0.2.1' });

  expect(await from('192.0.2.1')).toBe(429);
  expect(await from('192.0.2.7, 192.0.2.1')).toBe(429);
  expect(await from('192.0.2.2')).toBe(200);
  expect(await from('192.0.2.1', server)).toBe(200);
});
