import fs from 'node:fs';
import { join } from 'node:path';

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
