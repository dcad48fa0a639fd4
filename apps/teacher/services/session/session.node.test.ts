import { clientOf, ok } from '@tasmee/server/testing';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { Disk } from '../../testing/sync/disk';
import { answers, at, captivePortal, deliver, losesReply, offline } from '../../testing/sync/network';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { MINUTE } from '../../testing/sync/time';
import { api } from '../api';
import { Refused, Unreachable } from '../failures';

const world = shareServer();
const folder = await mkdtemp(join(tmpdir(), 'tasmee-phone-'));
afterAll(() => rm(folder, { recursive: true }));
const expireAccessToken = () => world.pass(16 * MINUTE);
const refreshTokenOf = (phone) => phone.phone.values.get('session').refreshToken;

describe.each([
  ['no network', offline, Unreachable],
  ['a captive portal', captivePortal, Unreachable],
  ['a portal that answers in JSON', answers(200, { captive: true }), Unreachable],
  ['a portal that answers 204', answers(204, ''), Unreachable],
  ['a portal that answers 401', answers(401, '<p>Log in to the Wi-Fi'), Unreachable],
  ["a proxy's own 401", answers(401, { code: 'proxy_login', message: 'Log in' }), Refused],
  ["a proxy's 502", answers(502, '<h1>Bad Gateway'), Unreachable],
  ["the server's 503", answers(503, { code: 'unavailable', message: 'Try again' }), Refused],
])('%s', (_name, fault, failure) => {
  it.each(['/sync', '/auth/refresh'])('at %s leaves the record pending and the teacher signed in', async (path) => {
    const { phone, student } = await world.centre();
    await phone.recite(student);
    expireAccessToken();
    phone.network = at(path, fault);
    expect(await phone.trySync()).toBeInstanceOf(failure);
    await phone.start();
    expect(statesOf(phone)).toEqual(['pending']);
    phone.network = deliver;
    await phone.sync();
    expect(await world.daysOf(phone, student)).toHaveLength(1);
  });

  it('at /changes leaves the roster as it was', async () => {
    const { phone, student } = await world.centre();
    phone.network = at('/changes', fault);
    expect(await phone.trySync()).toBeInstanceOf(failure);
    expect(await phone.file(student)).not.toBeNull();
  });
});

it('gives up after 15 seconds on a server that never answers, leaving the record pending', async () => {
  const { phone, student } = await world.centre();
  const silent = createServer(() => {}).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const timeouts = [];
  phone.network = (request) => {
    timeouts.push(request.timeout);
    return deliver({ ...request, baseURL: `http://127.0.0.1:${silent.address().port}`, timeout: 20 });
  };
  await phone.recite(student);
  expect(await phone.trySync()).toBeInstanceOf(Unreachable);
  expect([timeouts, statesOf(phone)]).toEqual([[15_000], ['pending']]);
  silent.close();
});

describe('an expired access token', () => {
  it('is renewed once for parallel calls', async () => {
    const { phone } = await world.centre();
    expireAccessToken();
    await Promise.all(Array.from({ length: 5 }, () => api.getProfile(phone.account.send)));
    expect(phone.calls.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('is renewed after a lost reply, a failed write and a restart', async () => {
    const { phone } = await world.centre();
    expireAccessToken();
    phone.network = at('/auth/refresh', losesReply);
    expect(await phone.trySync()).not.toBeNull();
    phone.network = deliver;
    phone.disk.failOnce(/key_values/);
    expect(await phone.trySync()).not.toBeNull();
    await phone.start();
    expect(await phone.trySync()).toBeNull();
  });

  it('is renewed although a slow refresh reaches the server after its retry', async () => {
    const { phone } = await world.centre();
    const late = [];
    expireAccessToken();
    phone.network = at('/auth/refresh', (request) => (late.push(request), offline(request)));
    await phone.trySync();
    phone.network = at('/auth/refresh', (request) => deliver(request).finally(() => deliver(late[0])));
    await phone.sync();
    phone.network = deliver;
    expireAccessToken();
    expect(await phone.trySync()).toBeNull();
  });

  it('signs out only when the refresh is refused, and keeps the pending record for the next sign-in', async () => {
    const { admin, phone, student } = await world.centre();
    await phone.recite(student);
    await ok(world.server.anonymous.post('/auth/sign-out', { refreshToken: refreshTokenOf(phone) }));
    await phone.trySync();
    expect(phone.account).toBeNull();
    await phone.signIn(admin);
    expect(await world.daysOf(phone, student)).toHaveLength(1);
  });
});

describe('signing out', () => {
  it('leaves only the pending records, which the next teacher neither sees nor sends', async () => {
    const { admin, phone, student, colleague } = await world.centre();
    await phone.mark(student, 'late');
    await phone.sync();
    await phone.recite(student);
    phone.network = offline;
    await phone.phone.signOut();
    expect(phone.disk.raw.all('select 1 from students union all select 1 from days')).toEqual([]);
    expect(phone.disk.raw.all("select key from key_values where owner <> '' or key = 'session'")).toEqual([]);

    phone.network = deliver;
    await phone.signIn(await colleague());
    expect([phone.unsent, await phone.file(student)]).toEqual([[], null]);
    expect(await ok(admin.get(`/students/${student.id}/recitations`))).toEqual([]);
    await phone.phone.signOut();

    await phone.signIn(admin);
    expect(await world.daysOf(phone, student)).toMatchObject([{ recitation: { teacherId: admin.id } }]);
  });

  it('ends the tokens on the server', async () => {
    const { phone } = await world.centre();
    const client = clientOf(world.server.url, phone.account.credentials.accessToken());
    await phone.phone.signOut();
    await expect.poll(async () => (await client.get('/me')).status).toBe(401);
  });

  it('with no signal ends them at the next contact, and leaves nothing to read in the file', async () => {
    const { admin, student } = await world.centre();
    await ok(admin.patch(`/students/${student.id}`, { name: 'Zubayr', parentContact: '0501234567' }));
    const phone = await (await world.device({}, new Disk(join(folder, 'shared.db')))).signIn(admin);
    await phone.recite(student, { note: 'Hoarse today' });
    await phone.sync();
    const { accessToken, refreshToken } = phone.phone.values.get('session');
    const readable = async () => {
      const files = await Promise.all(
        (await readdir(folder, { withFileTypes: true }))
          .filter((each) => each.isFile())
          .map(({ name }) => readFile(join(folder, name))),
      );
      const secrets = ['Zubayr', '0501234567', 'Hoarse today', admin.teacher.email, accessToken, refreshToken];
      return secrets.filter((secret) => files.some((bytes) => bytes.includes(secret)));
    };
    expect(await readable()).toHaveLength(6);

    phone.network = offline;
    await phone.phone.signOut();
    expect(await readable()).toEqual([]);
    const status = async () => (await clientOf(world.server.url, accessToken).get('/me')).status;
    expect(await status()).toBe(200);
    phone.network = deliver;
    await phone.start();
    await expect.poll(status).toBe(401);
    await expect.poll(() => phone.phone.values.get('farewells')).toEqual([]);
  });

  it('that the closing of the app cut short is finished at the next start', async () => {
    const { phone } = await world.centre();
    phone.disk.failOnce(/delete from days/);
    await expect(phone.phone.signOut()).rejects.toMatchObject({ reason: 'cannot_write' });
    await phone.start();
    await expect.poll(() => phone.disk.raw.all('select 1 from students')).toEqual([]);
  });

  it('is not undone by a pull under way, nor by a later sync', async () => {
    const { phone, enrol } = await world.centre();
    const { syncer } = phone.account;
    await enrol();
    let signedOut;
    phone.network = async (request) => {
      phone.network = at('/auth/sign-out', offline);
      signedOut = phone.phone.signOut();
      return deliver(request);
    };
    await syncer.sync();
    await signedOut;
    await syncer.sync();
    expect(phone.disk.raw.all('select 1 from students')).toEqual([]);
  });

  it('of a deleted account leaves nothing', async () => {
    const { phone, student } = await world.centre();
    await phone.recite(student);
    await phone.phone.signOut({ accountDeleted: true });
    expect(phone.disk.raw.all('select 1 from outbox')).toEqual([]);
  });
});

it("never sends one server's sign-in to another", async () => {
  const { phone } = await world.centre();
  phone.server.url = 'http://127.0.0.1:1';
  await phone.start();
  expect(phone.account).toBeNull();
});

it('stores only sealed tokens, and a copy on another phone is signed out but keeps its records', async () => {
  const { admin, student } = await world.centre();
  const reversed = async (text) => [...text].reverse().join('');
  const phone = await (await world.device({ sealer: { seal: reversed, unseal: reversed } })).signIn(admin);
  expireAccessToken();
  await (await phone.start()).sync();
  expect(JSON.stringify(phone.disk.raw.all('select value from key_values'))).not.toContain(
    phone.account.credentials.accessToken(),
  );

  await phone.recite(student);
  phone.sealer = { seal: reversed, unseal: async () => null };
  expect((await phone.start()).account).toBeNull();
  await phone.signIn(admin);
  expect(await world.daysOf(phone, student)).toHaveLength(1);
});

it('sends records although a change of language cannot be told', async () => {
  const { phone, student } = await world.centre();
  phone.network = at('/me', answers(503, { code: 'unavailable', message: 'Try again' }));
  await phone.recite(student);
  await phone.phone.keepLanguage('ar');
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  phone.network = deliver;
  await phone.sync();
  expect(await api.getProfile(phone.account.send)).toMatchObject({ locale: 'ar' });
});

it('keeps everything pending, and still pulls, while the server asks it to slow down', async () => {
  const { phone, student, enrol } = await world.centre();
  await phone.recite(student);
  const newcomer = await enrol();
  phone.network = at('/sync', answers(429, { code: 'too_much_stored', message: 'Wait' }));
  expect(await phone.trySync()).toBeInstanceOf(Refused);
  expect([statesOf(phone), await phone.position(newcomer)]).toEqual([['pending'], 0]);
});
