import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { test as base, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { launchServer, type ServerProcess } from '../../apps/server/src/testing/process';
import { holdStoring } from './app';

export { expect } from '@playwright/test';
export * from './app';
export * from './screens';
export * from './seed';

/** TASMEE_TEST_COMMAND can name an installed package's command instead. */
export const builtCommand =
  process.env.TASMEE_TEST_COMMAND ?? fileURLToPath(new URL('../../dist/server/tasmee.js', import.meta.url));

interface Fixtures {
  /** Another phone: a page with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

/** Tests in one worker share a server, so each makes its own teacher and facility. */
export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, provide) => {
      const dataDir = await mkdtemp(join(tmpdir(), 'tasmee-e2e-'));
      const server = await launchServer({ command: builtCommand, env: { DATA_DIR: dataDir } });
      await provide(server);
      await server.stop();
      await rm(dataDir, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: async ({ server }, provide) => {
    // An earlier test may have left it stopped.
    await server.start();
    await provide(server.url);
  },
  context: async ({ context }, provide) => {
    await holdStoring(context);
    await provide(context);
  },
  newDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await holdStoring(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
