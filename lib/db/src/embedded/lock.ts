import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { StorageError } from '../errors';
import { connectTo, listenAt } from '../local-socket';

/**
 * The lock is a listening socket. The kernel frees it the moment its owner dies and keeps it while a long query
 * blocks the owner's event loop; a lock that expires by time would do neither.
 */
export async function lockFolder(dir: string): Promise<() => Promise<void>> {
  const path = join(dir, 'lock.sock');
  // Two processes that find the same dead socket must not both replace it.
  const endTurn = await lockfile.lock(dir, {
    lockfilePath: join(dir, 'starting.lock'),
    retries: { retries: 60, factor: 1, minTimeout: 250 },
  });
  try {
    const owner = await connectTo(path);
    if (owner) {
      owner.destroy();
      throw new StorageError('locked', `Another Tasmee process is using ${dir}. Stop it, or set another DATA_DIR.`);
    }
    const server = createServer((socket) => socket.destroy()).unref();
    await listenAt(server, path);
    return async () => void (await once(server.close(), 'close'));
  } finally {
    await endTurn();
  }
}
