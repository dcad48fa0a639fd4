import { LIMITS } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import { bare, BULLET, NUMBERING, skipped, subheading, textOf, type Entries, type Entry, type Fields } from './entry';
import { HEADER_WITHIN } from './header';
import { headingOf } from './headings';
import { planIn } from './plan';
import type { Sheet, SheetRow } from './sheet';
import { placeIn, PLACE_WORD } from './start';
import { genderIn, groupIn, isTitle, isTotal } from './words';

const PHONE = /(?<=^|[\s:,،–-])\(?\+?\p{Nd}(?:[ ()-]{0,2}\p{Nd}){7,14}\)?(?=$|\s*[,،–]|\s+-)/u;
const LISTED = new RegExp(`^[*_]?(?:${NUMBERING.source}|${BULLET.source}|\\* )`, 'u');

/** A dash, bracket or colon, but not those of "Al-Mulk 1 - 12" or "2:255". */
const BETWEEN_PARTS = /\s[-–—/|]+(?!\s*\p{Nd}+$)|[-–—]\s(?!\p{Nd}+$)|[–—](?!\p{Nd})|\((?!\p{Nd}+\))|:(?!\s*\p{Nd}+$)/u;
const PLACE_AFTER_NAME = new RegExp(
  `(?<!عبد|\\bAbd\\w*)\\s(?=${PLACE_WORD}\\s|(?:a[a-z]{1,2}-|ال)\\S+ \\p{Nd}+$)`,
  'iu',
);

/** Yusuf and Maryam are people too. With an article, an ayah or the word "surah", a surah is only that. */
const PLAINLY_A_PLACE = new RegExp(`\\p{Nd}|^(?:${PLACE_WORD}\\s|a[a-z]{1,2}[- ]|ال)`, 'iu');

/** What stands beside a name, if it is something that a list says of a student. */
function fieldIn(text: string): keyof Fields | undefined {
  if (genderIn(text)) return 'gender';
  if (!/\p{L}|:/u.test(text)) return undefined;
  if (planIn(text)?.planType) return 'amount';
  return placeIn(text) ? 'surah' : undefined;
}

/** Commas and spaces are also within names, so they part only what is understood. */
function splitAt(pattern: RegExp, text: string): string[] {
  const [head = '', ...rest] = text.split(pattern).map((part) => part.trim());
  const isSure = (part: string) => fieldIn(part) && (fieldIn(part) !== 'surah' || PLAINLY_A_PLACE.test(part));
  return rest.every(isSure) ? [head, ...rest] : [text];
}

const partsOf = (cell: string): string[] =>
  cell
    .split(BETWEEN_PARTS)
    .map((part) => part.replace(/^[\s*]+|[\s*,،:–-]+$|(?<!\(\p{Nd}+)\)$/gu, ''))
    .flatMap((part) => splitAt(/[,،](?!\p{Nd})/u, part))
    .filter(Boolean);

const MOST_PARTS = 8;

interface Line {
  fields: Fields;
  remarks: string[];
}

/** Without headings a row holds one name, and after it at most a gender, a phone, a start and a daily amount. */
function lineOf({ cells }: SheetRow): Line | null {
  const line: Line = { fields: {}, remarks: [] };
  const { fields } = line;
  for (const [index, cell] of cells.filter(Boolean).entries()) {
    if (index === 0 && /^\p{Nd}{1,3}\.?$/u.test(cell)) continue;
    const phone = PHONE.exec(cell)?.[0];
    fields.parentContact ??= phone;
    const text = phone ? cell.replace(phone, '') : cell;
    const parts = partsOf(fields.name ? text : bare(text));
    if (parts.length > MOST_PARTS) return null;
    const hadName = !!fields.name;
    if (!hadName && parts[0]) {
      const [name, ...after] = splitAt(PLACE_AFTER_NAME, parts[0]);
      if (!/\p{L}/u.test(name!) || /[{}<>[\]@]|:\/\//.test(text) || name!.length > 100) return null;
      fields.name = name;
      parts.splice(0, 1, ...after);
    }
    for (const part of parts) {
      const field = fieldIn(part);
      if (field && !fields[field]) fields[field] = part;
      else if (hadName || text.includes(':')) return null;
      else line.remarks.push(part);
    }
  }
  return fields.name ? line : null;
}

/** Where the names are numbered or bulleted, a line that is not is a greeting or a subheading. */
function unlistedIn(rows: SheetRow[]): (row: SheetRow) => boolean {
  const isListed = (row: SheetRow) => LISTED.test(textOf(row));
  const listed = rows.filter(isListed).length;
  return (row) => listed * 3 >= rows.length && listed > 1 && !isListed(row);
}

export function pastedEntries({ rows }: Sheet): Entries {
  // Room for a subheading above every name.
  if (rows.length > 2 * LIMITS.studentsInCircle) throw new Refusal('roster_too_many');
  const isUnlisted = unlistedIn(rows);
  const heads = (row: SheetRow) => isUnlisted(row) || isTitle(bare(textOf(row)));
  const lines = new Map(rows.filter((row) => !heads(row)).map((row) => [row, lineOf(row)]));
  const givesPlaces = [...lines.values()].some((line) => PLAINLY_A_PLACE.test(line?.fields.surah ?? ''));
  for (const [row, line] of lines) if (line?.fields.surah && !givesPlaces) lines.set(row, null);

  const understood = [...lines.values()].filter((line) => line !== null);
  const headsOtherColumns = rows
    .slice(0, HEADER_WITHIN)
    .some(({ cells }) => cells.filter((cell) => headingOf(cell)?.column).length > 1);
  if (headsOtherColumns || understood.length * 2 <= lines.size) throw new Refusal('roster_no_names');

  const entries = rows.map((row): Entry => {
    if (row.cells.some(isTotal)) return skipped(row, 'row_total');
    if (!lines.has(row)) return subheading(row, groupIn(textOf(row)));
    const line = lines.get(row);
    return line ? { row: row.number, fields: line.fields } : skipped(row, 'row_not_a_name');
  });
  return { entries, unread: [...new Set(understood.flatMap(({ remarks }) => remarks))] };
}
