// A journal is text, one `name<TAB>json` a line: a header, every row, then the changes since. Rows come as
// `{ key, row }`, with no row for a deleted one, and count only once an end mark follows them.
import { createHash } from 'node:crypto';
import { appendFile, mkdir, open, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { lineOf, readLines } from '../backup/file';
import type { Batch } from '../backup/rows';
import { isDiskFull } from '../errors';
import { writeWhole } from '../files';
import type { Shape } from './tables';

const HEADER = '#tasmee-journal';
const END = '#at';
const CONTINUED = '#continued';

interface Header {
  dataVersion: number;
  shapes: Shape[];
  /** Renaming a file keeps it, and copying does not. */
  inode: string;
}

export interface EndMark {
  /** The time of the latest change, in milliseconds, and always above the position before it. */
  position: number;
  /** The file's size when it was last written anew. */
  wholeBytes: number;
}

/** Named for its server, so that one started on an empty database cannot overwrite a lost one's journal. */
export const journalIn = (folder: string, signingKey: string) =>
  join(folder, `journal-${createHash('sha256').update(signingKey).digest('hex').slice(0, 12)}.txt`);

export async function writeAnew(
  path: string,
  header: Omit<Header, 'inode'>,
  batches: AsyncIterable<Batch>,
  position: number,
) {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeWhole(path, async (file) => {
    const inode = String((await file.stat({ bigint: true })).ino);
    await file.appendFile(lineOf(HEADER, JSON.stringify({ ...header, inode })));
    for await (const { table, json } of batches) await file.appendFile(lineOf(table, json));
    await file.appendFile(lineOf(END, JSON.stringify({ position, wholeBytes: (await file.stat()).size })));
  });
}

export function append(path: string, batches: Batch[], end: EndMark): Promise<void> {
  const lines = [...batches.map(({ table, json }) => lineOf(table, json)), lineOf(END, JSON.stringify(end))];
  return appendFile(path, lines.join(''), { flush: true });
}

/** After a restore into another folder. A server that still writes this file wipes the note again. */
export const noteContinuation = (path: string, folder: string) =>
  appendFile(path, `\n${lineOf(CONTINUED, JSON.stringify(folder))}`, { flush: true }).catch(
    // The old disk may take no more writes, which must not stop the restore.
    (error: NodeJS.ErrnoException) => (error.code === 'EROFS' || isDiskFull(error) ? undefined : Promise.reject(error)),
  );

const unlessMissing = (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : Promise.reject(error));

/** Null if the file is missing or does not end cleanly. */
export async function readEnd(path: string): Promise<(EndMark & { bytes: number }) | null> {
  const file = await open(path).catch(unlessMissing);
  if (!file) return null;
  try {
    const { size } = await file.stat();
    const { buffer, bytesRead } = await file.read(Buffer.alloc(100), 0, 100, Math.max(0, size - 100));
    const [, json] = new RegExp(`\n${END}\t(.*)\n$`).exec(buffer.toString('utf8', 0, bytesRead)) ?? [];
    return json ? { ...JSON.parse(json), bytes: size } : null;
  } finally {
    await file.close();
  }
}

export interface FoundJournal extends Header {
  path: string;
  position: number;
  /** How many lines count. */
  length: number;
  /** A copy, or a file with a damaged line before an end mark, may lack the latest changes. */
  isComplete: boolean;
  continuedIn: string[];
}

function parse(json: string) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Reads as far as the file is sound. Null if it is missing, or not even its first rows are. */
export async function checkJournal(path: string): Promise<FoundJournal | null> {
  const stats = await stat(path, { bigint: true }).catch(unlessMissing);
  if (!stats) return null;
  let header: Header | undefined;
  let sound: { position: number; length: number } | undefined;
  let [length, torn, cutShort] = [0, false, false];
  const continuedIn: string[] = [];
  for await (const { table, json } of readLines(path)) {
    length++;
    const value = parse(json);
    if (value === undefined) torn = true;
    else if (table === HEADER) header = value;
    else if (table === CONTINUED) continuedIn.push(value);
    else if (table === END && torn) cutShort = true;
    else if (table === END) sound = { position: value.position, length };
  }
  if (!header || !sound) return null;
  return { ...header, ...sound, path, continuedIn, isComplete: !cutShort && header.inode === String(stats.ino) };
}

export async function* readJournal({ path, length }: FoundJournal): AsyncGenerator<Batch> {
  let read = 0;
  for await (const line of readLines(path)) {
    if (++read > length) return;
    if (!line.table.startsWith('#')) yield line;
  }
}
