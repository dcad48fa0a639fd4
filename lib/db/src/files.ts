import fs from 'node:fs';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Where the embedded engine's own files are, within the data folder. */
export const clusterIn = (dir: string) => join(dir, 'database');

/** Forces a file, or a directory's list of names, to the disk. */
export function syncPath(path: string): void {
  // Windows syncs only what is open for writing, which a directory cannot be.
  const windows = process.platform === 'win32';
  if (windows && fs.statSync(path).isDirectory()) return;
  const descriptor = fs.openSync(path, windows ? 'r+' : 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** The file appears whole and on the disk, or not at all. Only its owner can read it: it holds children's records. */
export async function writeWhole(path: string, write: (file: FileHandle) => Promise<void>): Promise<void> {
  const draft = `${path}.partial`;
  try {
    await rm(draft, { force: true });
    const file = await open(draft, 'wx', 0o600);
    await write(file)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(draft, path);
    syncPath(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
}
