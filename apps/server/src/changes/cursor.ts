import { Refusal } from '../http/refusal';

/** What a phone already holds. */
export interface Cursor {
  epoch: string;
  /** A digest of the directory. */
  directory: string;
  /** Each circle's version, by the circle's number. */
  versions: Map<number, number>;
}

const SHAPE = /^([\w-]+)\.([\w-]+)\.((?:[a-z\d]{1,10}-[a-z\d]{1,10}_)*)$/;

export function readCursor(text: string | undefined): Cursor | null {
  if (!text) return null;
  const [, epoch, directory, pairs] = SHAPE.exec(text) ?? [];
  if (!epoch || !directory) throw new Refusal('invalid_field', { field: 'cursor' });
  const numbers = [...pairs!.matchAll(/([a-z\d]+)-([a-z\d]+)/g)].map(
    ([, a, b]) => [parseInt(a!, 36), parseInt(b!, 36)] as const,
  );
  return { epoch, directory, versions: new Map(numbers) };
}

export const writeCursor = ({ epoch, directory, versions }: Cursor): string =>
  `${epoch}.${directory}.${[...versions].map(([number, version]) => `${number.toString(36)}-${version.toString(36)}_`).join('')}`;
