import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from '@tasmee/db/testing';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../testing';
import { launchServer, runCommand } from '../testing/process';

async function expectRefusal(args, env, message) {
  const { code, output } = await runCommand({ args, env });
  expect(output).toContain(message);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}

test('a second server on the same folder is refused, and the first carries on', { timeout: 120_000 }, async () => {
  const env = { DATA_DIR: temporaryFolder(), PORT: '0' };
  const server = await launchServer({ env });
  onTestFinished(async () => void (await server.stop()));
  await expectRefusal(['serve'], env, 'Another Tasmee process is using');
  expect((await clientOf(server.url).get('/health')).status).toBe(200);
});

test('mistakes on the command line get a plain message and create nothing', async () => {
  const env = { DATA_DIR: join(temporaryFolder(), 'mistyped') };
  await expectRefusal(['srve'], env, 'There is no command "srve"');
  await expectRefusal(['backup'], env, 'Usage: tasmee backup <file>');
  await expectRefusal(['backup', `${env.DATA_DIR}.gz`], env, 'There is no database in');
  await expectRefusal(['restore', `${env.DATA_DIR}.gz`], env, 'There is no file');
  await expectRefusal(['serve'], { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/x` }, 'Check DATABASE_URL');
  expect(existsSync(env.DATA_DIR)).toBe(false);
});
