// A backup is gzipped text, one `name<TAB>json` a line: a header, then batches of a table's rows, then an end mark.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { StorageError } from '../errors';
import { syncPath } from '../files';
import type { Batch } from './rows';

const HEADER = '#tasmee-backup';
const END = '#end';
const MAX_LINE = 2 ** 27;

export interface Header {
  /** The number of migrations that the rows' shape follows. */
  dataVersion: number;
  takenAt: string;
}

/** The file appears whole and on the disk, or not at all. Only its owner can read it: it holds children's records. */
export async function writeBackupFile(path: string, header: Header, batches: AsyncIterable<Batch>): Promise<void> {
  async function* lines() {
    yield `${HEADER}\t${JSON.stringify(header)}\n`;
    for await (const { table, json } of batches) yield `${table}\t${json}\n`;
    yield `${END}\t{}\n`;
  }
  const draft = `${path}.partial`;
  try {
    await rm(draft, { force: true });
    await pipeline(lines, createGzip(), createWriteStream(draft, { flags: 'wx', mode: 0o600 }));
    syncPath(draft);
    await rename(draft, path);
    syncPath(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
}

async function* readLines(path: string): AsyncGenerator<Batch> {
  // A failure in any part ends the last one with that error, which the loop below then throws.
  const lines: AsyncIterable<string> = pipe(
    createReadStream(path),
    createGunzip(),
    split({ maxLength: MAX_LINE }),
    () => undefined,
  );
  for await (const line of lines) {
    const tab = line.indexOf('\t');
    yield { table: line.slice(0, tab), json: line.slice(tab + 1) };
  }
}

/** Reads the file to its end, where gzip keeps its checksum, before anything is done with it. */
export async function checkBackupFile(path: string): Promise<Header> {
  try {
    let header: Header | undefined;
    let last;
    for await (const { table, json } of readLines(path)) {
      if (!header && table !== HEADER) throw new Error('no header');
      header ??= JSON.parse(json);
      last = table;
    }
    if (!header || !Number.isInteger(header.dataVersion) || last !== END) throw new Error('incomplete');
    return header;
  } catch (cause) {
    // A file that cannot be opened is not a damaged one.
    if (cause instanceof Error && 'syscall' in cause) throw cause;
    throw new StorageError('damaged_backup', `${path} is damaged or is not a Tasmee backup. Nothing was changed.`, {
      cause,
    });
  }
}

export async function* readBackupFile(path: string): AsyncGenerator<Batch> {
  for await (const line of readLines(path)) if (line.table !== HEADER && line.table !== END) yield line;
}
