import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { connect, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

const MAX_ADDRESS_BYTES = 100;

/** A socket's address is limited to about 100 bytes, so a deep folder is reached through a short-lived link. */
async function withAddress<T>(path: string, use: (address: string) => Promise<T>): Promise<T> {
  const dir = await realpath(dirname(path));
  const address = join(dir, basename(path));
  if (process.platform === 'win32') return use(`\\\\.\\pipe\\${createHash('sha256').update(address).digest('hex')}`);
  if (Buffer.byteLength(address) <= MAX_ADDRESS_BYTES) return use(address);
  const shortcut = await mkdtemp(join(tmpdir(), 'tasmee-'));
  try {
    await symlink(dir, join(shortcut, 'd'));
    return await use(join(shortcut, 'd', basename(path)));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

/** Listens on a socket file, replacing one that a dead process left. */
export async function listenAt(server: Server, path: string): Promise<void> {
  await rm(path, { force: true });
  await withAddress(path, (address) => once(server.listen(address), 'listening'));
}

/** Gives null when no process listens there. */
export async function connectTo(path: string): Promise<Socket | null> {
  try {
    return await withAddress(path, async (address) => {
      const socket = connect(address);
      await once(socket, 'connect');
      return socket;
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return null;
    throw error;
  }
}
