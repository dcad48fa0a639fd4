import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';

/** One real server for the whole run, so each test makes its own teacher and facility. */
export default async function startServer() {
  const { launchServer } = await tsImport('../../../server/src/testing/process.ts', import.meta.url);
  const dataDir = await mkdtemp(join(tmpdir(), 'tasmee-screens-'));
  const server = await launchServer({ env: { DATA_DIR: dataDir } });
  process.env.TASMEE_API_URL = server.url;
  globalThis.screensServer = { server, dataDir };
}
