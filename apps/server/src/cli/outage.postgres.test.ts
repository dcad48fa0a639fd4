import { startPostgres } from '@tasmee/db/testing';
import { expect, onTestFinished, test } from 'vitest';
import { ok, worldAt } from '../testing';
import { launchServer } from '../testing/process';

test('the server answers 503 while PostgreSQL is down, and carries on when it returns', async () => {
  const cluster = await startPostgres();
  onTestFinished(() => cluster.remove());
  const server = await launchServer({ env: { DATABASE_URL: cluster.url } });
  onTestFinished(async () => void (await server.stop()));
  const { anonymous, centre } = worldAt(server.url);
  const { admin, enrol } = await centre();

  await cluster.stop('immediate');
  expect((await anonymous.get('/health')).status).toBe(503);
  expect((await admin.get('/levels')).status).toBe(503);

  await cluster.start();
  const { id } = await enrol({ name: 'After' });
  expect(await ok(admin.get(`/students/${id}`))).toMatchObject({ name: 'After' });
  expect(await server.stop()).toBe(0);
});
