import { execFileSync } from 'node:child_process';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { expect, onTestFinished, test, vi } from 'vitest';
import { daysAgo, ok, stampNow, worldAt } from '../testing';
import { launchServer } from '../testing/process';

vi.setConfig({ testTimeout: 240_000 });

test('without room it answers 503 and says why, carries on once there is some, and can still be stopped', async () => {
  const server = await launchServer({ env: { DATA_DIR: temporaryFolder() } });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  // Any user may move their own process's soft limit, which fails writes as a full disk does.
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid()}`, `--fsize=${bytes}:`]);
  const { anonymous, centre } = worldAt(server.url);
  const { admin, enrol } = await centre();
  const { id } = await enrol();
  const mark = (days) =>
    admin.put(`/students/${id}/attendance/${daysAgo(days)}`, { status: 'late', editedAt: stampNow() });
  await ok(mark(1));

  limitFiles(1024);
  expect(await mark(2)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await anonymous.get('/health')).status).toBe(503);
  await vi.waitFor(() => expect(server.output()).toContain('its disk is full (EFBIG'), 10_000);

  limitFiles('unlimited');
  await vi.waitFor(() => ok(anonymous.get('/health')), { timeout: 120_000, interval: 250 });
  await ok(mark(3));
  expect(await ok(admin.get(`/students/${id}/attendance`))).toMatchObject([{ date: daysAgo(1) }, { date: daysAgo(3) }]);

  limitFiles(1024);
  expect((await mark(4)).status).toBe(503);
  expect(await server.stop()).toBe(0);
});
