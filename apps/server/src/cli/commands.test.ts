import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { createPostgresDatabase } from '@tasmee/db/testing';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientOf, ok, PASSWORD, stampNow, today, worldAt } from '../testing';
import { launchServer, runCommand } from '../testing/process';

vi.setConfig({ testTimeout: 240_000 });

const embedded = () => ({ DATA_DIR: join(temporaryFolder(), 'data') });

async function engineUnderTest() {
  const cluster = process.env.TEST_DATABASE_URL;
  return cluster ? { DATABASE_URL: await createPostgresDatabase(cluster) } : embedded();
}

async function serve(env) {
  const server = await launchServer({ env });
  onTestFinished(async () => void (await server.stop()));
  return { ...server, ...worldAt(server.url) };
}

test('a backup of a running embedded server restores into this engine, where the teacher carries on', async () => {
  const file = join(temporaryFolder(), 'نسخة اليوم.gz');
  const source = await serve(embedded());
  const { admin, enrol } = await source.centre();
  const { id } = await enrol();
  await ok(
    admin.put(`/students/${id}/recitations/${today()}`, {
      achievedPages: 2,
      mistakes: 1,
      hesitations: 0,
      editedAt: stampNow(),
    }),
  );

  expect(await source.run('backup', file)).toEqual({ code: 0, output: `Backed up to ${file}\n` });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await source.run('backup', file)).toMatchObject({
    code: 1,
    output: expect.stringContaining('already exists'),
  });
  const student = await ok(admin.get(`/students/${id}`));
  await source.stop();

  const env = await engineUnderTest();
  expect(await runCommand({ args: ['restore', file], env })).toMatchObject({ code: 0 });
  expect(await runCommand({ args: ['restore', file], env })).toMatchObject({
    code: 1,
    output: expect.stringContaining('already holds data'),
  });

  const target = await serve(env);
  const { accessToken } = await ok(
    target.anonymous.post('/auth/sign-in', { email: admin.teacher.email, password: PASSWORD }),
  );
  const teacher = clientOf(target.url, accessToken);
  expect(await ok(teacher.get(`/students/${id}`))).toEqual(student);
  await ok(teacher.post('/circles', { name: 'Second', weekdays: [0], remote: false }));
});

test('a stop lets the request under way finish, and ends cleanly', async () => {
  const server = await serve(await engineUnderTest());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const signUp = request(`${server.url}/auth/sign-up`, { method: 'POST', headers });
  await once(signUp, 'continue');

  const stopped = server.stop();
  await vi.waitFor(() => expect(server.anonymous.get('/health')).rejects.toThrow(), 10_000);
  signUp.end(JSON.stringify({ email: 'late@example.test', password: PASSWORD, name: 'Late', gender: 'male' }));
  const [response] = await once(signUp, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await stopped).toBe(0);
});

test('reset-password prints a link that works, while the server runs', async () => {
  const server = await serve(await engineUnderTest());
  const { email } = (await server.signUp()).teacher;
  expect(await server.run('reset-password', 'nobody@example.test')).toEqual({
    code: 1,
    output: 'No account has the email nobody@example.test.\n',
  });

  const { output } = await server.run('reset-password', email.toUpperCase());
  const [, token] = output.match(/token=([\w-]+)/);
  await ok(server.anonymous.post('/auth/reset/confirm', { token, password: 'another long password' }));
  await ok(server.anonymous.post('/auth/sign-in', { email, password: 'another long password' }));
});
