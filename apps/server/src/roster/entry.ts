import type { Gender } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import type { SheetRow } from './sheet';

/** The things that one cell says. */
export const CELLS = [
  'gender',
  'level',
  'plan',
  'amount',
  'pages',
  'lines',
  'verses',
  'surah',
  'ayah',
  'juz',
  'order',
  'memorised',
] as const;

export type Fields = Partial<Record<(typeof CELLS)[number] | 'name' | 'parentName' | 'parentContact', string>>;

/** A row's cells by their meaning, or why it is no student. A subheading may give the gender of those below it. */
export type Entry = { row: number } & ({ fields: Fields } | { skip: Refusal; heads?: Gender | null });

export interface Entries {
  entries: Entry[];
  /** The headings of columns that hold something and gave nothing, or the remarks beside pasted names. */
  unread: string[];
}

export const refusalOf = (key: Refusal['key'], value = ''): Refusal =>
  new Refusal(key, { values: { value: value.slice(0, 60) } });

export function refuse(key: Refusal['key'], value?: string): never {
  throw refusalOf(key, value);
}

export const textOf = ({ cells }: SheetRow): string => cells.filter(Boolean).join(' ');

export const skipped = (row: SheetRow, key: Refusal['key']): Entry => ({
  row: row.number,
  skip: refusalOf(key, textOf(row)),
});

export const subheading = (row: SheetRow, heads: Gender | undefined): Entry => ({
  ...skipped(row, 'row_title'),
  heads: heads ?? null,
});

/** "1.", "٢-", "(3)" or "4️⃣". */
export const NUMBERING = /\(?\p{Nd}{1,3}(?:\ufe0f?\u20e3|\s*[-.):/،_–ـ]|\s)/u;
export const BULLET = /[-–—•●▪◦·]/u;
const PICTURE = /[\p{Extended_Pictographic}\p{Emoji_Modifier}]|\ufe0f|\u200d/u;

const BEFORE = new RegExp(`^(?:${NUMBERING.source}|${BULLET.source}|${PICTURE.source}|[*_\\s])+`, 'u');
const AFTER = new RegExp(`(?:[\\s*_,،;]|${PICTURE.source})+$`, 'u');

/** A message numbers its names, marks bold with asterisks, and ticks names off with pictures. */
export const bare = (text: string): string => text.replace(BEFORE, '').replace(AFTER, '');
