import { createPostgresDatabase } from '@tasmee/db/testing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ALLOWANCES } from '../accounts/attempts';
import { clientOf, daysAgo, ok, PASSWORD, stampNow, worldAt } from '../testing';
import { launchServer } from '../testing/process';

let servers, first, second;

// Both start on the empty database at once, so they also race to migrate it and to make the signing key.
beforeAll(async () => {
  const env = { DATABASE_URL: await createPostgresDatabase(process.env.TEST_DATABASE_URL) };
  [first, second] = servers = await Promise.all([launchServer({ env }), launchServer({ env })]);
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

test('a sign-in made on one process is used, renewed and ended on the other', async () => {
  const { accessToken, refreshToken, id } = await worldAt(first.url).signUp();
  expect(await ok(clientOf(second.url, accessToken).get('/me'))).toMatchObject({ id });

  const renewed = await ok(clientOf(second.url).post('/auth/refresh', { refreshToken }));
  await ok(clientOf(first.url, renewed.accessToken).get('/me'));
  await ok(clientOf(second.url).post('/auth/sign-out', renewed));
  expect((await clientOf(first.url, renewed.accessToken).get('/me')).status).toBe(401);
  expect((await clientOf(first.url).post('/auth/refresh', renewed)).status).toBe(401);
});

test('failed sign-ins are counted across processes, also when they arrive at once', async () => {
  const email = 'guessed@example.test';
  await worldAt(first.url).signUp({ email });
  const signIn = ({ url }, password) => clientOf(url).post('/auth/sign-in', { email, password });

  const guesses = Array.from({ length: 2 * ALLOWANCES.password }, (_, n) => signIn(servers[n % 2], 'a wrong guess'));
  const judged = (await Promise.all(guesses)).filter(({ status }) => status !== 429);
  expect(judged.map(({ status }) => status)).toEqual(Array(ALLOWANCES.password).fill(401));
  for (const server of servers) expect((await signIn(server, PASSWORD)).status).toBe(429);
});

test('a teacher removed through one process loses access on the other at once', async () => {
  const { admin, colleague } = await worldAt(first.url).centre();
  const removed = await colleague();
  const elsewhere = clientOf(second.url, removed.accessToken);
  await ok(elsewhere.get('/levels'));
  await ok(admin.delete(`/teachers/${removed.id}`));
  expect((await elsewhere.get('/levels')).status).toBe(404);
});

test('killing one process under load loses no record, counts none twice and hides none from a pull', async () => {
  const DAYS = 40;
  const { admin, enrol } = await worldAt(first.url).centre();
  const students = await Promise.all(Array.from({ length: 6 }, () => enrol()));
  const [doomed, survivor] = servers.map(({ url }) => clientOf(url, admin.accessToken));
  let answered = 0;
  let resent = 0;

  // Like a balancer: requests alternate, and one that gets no answer goes again to the other process.
  async function write({ id }, writer) {
    for (let day = 0; day < DAYS; day++) {
      const heard = { studentId: id, date: daysAgo(day), achievedPages: 1, mistakes: 0, hesitations: 0 };
      const body = { attendance: [], recitations: [{ ...heard, editedAt: stampNow() }] };
      const answer = await ((day + writer) % 2 ? survivor : doomed)
        .post('/sync', body)
        .catch(() => (resent++, survivor.post('/sync', body)));
      expect(answer.body.recitations).toMatchObject([{ outcome: 'applied' }]);
      if (++answered === 2 * DAYS) void first.stop('SIGKILL');
    }
  }

  const pulled = new Set();
  let cursor = '';
  async function pull() {
    const page = await ok(survivor.get(`/changes?cursor=${encodeURIComponent(cursor)}`));
    cursor = page.cursor;
    for (const { student, days } of page.circles.flatMap((circle) => circle.students))
      for (const { date } of days) pulled.add(`${student.id} ${date}`);
    expect(pulled.size).toBe(students.length * DAYS);
  }

  await Promise.all([...students.map(write), vi.waitFor(pull, { timeout: 40_000, interval: 10 })]);
  expect(resent).toBeGreaterThan(0);
  await first.start();
  for (const { id } of students) expect((await ok(doomed.get(`/students/${id}`))).positionPages).toBe(DAYS);
});
