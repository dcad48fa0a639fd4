import { rm } from 'node:fs/promises';

export default async function stopServer() {
  const { server, dataDir } = globalThis.screensServer;
  await server.stop();
  await rm(dataDir, { recursive: true });
}
