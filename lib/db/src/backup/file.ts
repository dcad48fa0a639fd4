// A backup is gzipped text, one `name<TAB>json` a line: a header, then batches of a table's rows, then an end mark.
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { PassThrough, pipeline as pipe, type Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { StorageError } from '../errors';
import { writeWhole } from '../files';
import type { Batch } from './rows';

const HEADER = '#tasmee-backup';
const END = '#end';
const MAX_LINE = 2 ** 27;

export interface Header {
  /** The number of migrations that the rows' shape follows. */
  dataVersion: number;
  takenAt: string;
}

export const lineOf = (name: string, json: string) => `${name}\t${json}\n`;

export function writeBackupFile(path: string, header: Header, batches: AsyncIterable<Batch>): Promise<void> {
  async function* lines() {
    yield lineOf(HEADER, JSON.stringify(header));
    for await (const { table, json } of batches) yield lineOf(table, json);
    yield lineOf(END, '{}');
  }
  return writeWhole(path, (file) => pipeline(lines, createGzip(), (packed) => writeFile(file, packed)));
}

export async function* readLines(path: string, unpack: Transform = new PassThrough()): AsyncGenerator<Batch> {
  // A failure in any part ends the last one with that error, which the loop below then throws.
  const lines: AsyncIterable<string> = pipe(
    createReadStream(path),
    unpack,
    split({ maxLength: MAX_LINE }),
    () => undefined,
  );
  for await (const line of lines) {
    const tab = line.indexOf('\t');
    yield { table: line.slice(0, tab), json: line.slice(tab + 1) };
  }
}

/** Reads the file to its end, where gzip keeps its checksum, before anything is done with it. */
export async function checkBackupFile(path: string): Promise<Header & { settings: Record<string, string> }> {
  try {
    let header: Header | undefined;
    let last;
    const settings: Record<string, string> = {};
    for await (const { table, json } of readLines(path, createGunzip())) {
      if (!header && table !== HEADER) throw new Error('no header');
      header ??= JSON.parse(json);
      if (table === 'settings') for (const { key, value } of JSON.parse(json)) settings[key] = value;
      last = table;
    }
    if (!header || !Number.isInteger(header.dataVersion) || last !== END) throw new Error('incomplete');
    return { ...header, settings };
  } catch (cause) {
    // A file that cannot be opened is not a damaged one.
    if (cause instanceof Error && 'syscall' in cause) throw cause;
    throw new StorageError('damaged_backup', `${path} is damaged or is not a Tasmee backup. Nothing was changed.`, {
      cause,
    });
  }
}

export async function* readBackupFile(path: string): AsyncGenerator<Batch> {
  for await (const line of readLines(path, createGunzip())) if (line.table !== HEADER && line.table !== END) yield line;
}
