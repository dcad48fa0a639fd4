import { westernDigits } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import { columnOf, findHeader, HEADER_WITHIN, type Column, type Header } from './headings';
import type { Sheet, SheetRow } from './sheet';
import { genderIn, isTotal } from './words';

export type Fields = Partial<Record<Column, string>>;

/** A row's cells by their meaning, or why it is no student. */
export type Entry = { row: number } & ({ fields: Fields } | { skip: Refusal });

const hasLetters = (text: string) => /\p{L}/u.test(text);
const skipped = ({ number, cells }: SheetRow, key: Refusal['key']): Entry => ({
  row: number,
  skip: new Refusal(key, { values: { value: cells.filter(Boolean).join(' ').slice(0, 60) } }),
});

/** "1.", "٢-", "(3)", "4️⃣" or a bullet. */
const MARKER =
  /^(?:\(?\p{Nd}{1,3}(?:\ufe0f?\u20e3|\s*[-.):/،_–ـ]|\s)|[-–—•●▪◦·*\p{Extended_Pictographic}\p{Emoji_Modifier}]|\ufe0f|\u200d)+\s*/u;

/** A message marks bold with asterisks, and ticks names off with pictures. */
const bare = (name: string) =>
  name.replace(MARKER, '').replace(/^\*|(?:[\s*,،;\p{Extended_Pictographic}\p{Emoji_Modifier}]|\ufe0f|\u200d)+$/gu, '');

function underHeader(row: SheetRow, header: Header, { separator }: Sheet): Entry[] {
  const fields: Fields = {};
  header.columns.forEach((column, index) => column && (fields[column] ||= row.cells[index]));
  const { name, firstName, lastName } = fields;
  fields.name = bare(name && !lastName ? name : [firstName || name, lastName].filter(Boolean).join(' '));
  const isHeading = columnOf(name ?? firstName ?? '') === (name ? 'name' : 'firstName');

  if (row.cells.some(isTotal)) return [skipped(row, 'row_total')];
  if (isHeading && !genderIn(fields.gender ?? '')) return [skipped(row, 'row_title')];
  // A printed sheet numbers its rows before they have names.
  if (!fields.name) return row.cells.every((cell) => /^\p{Nd}{0,3}$/u.test(cell)) ? [] : [skipped(row, 'row_no_name')];
  if (separator && row.cells.slice(header.columns.length).some(Boolean)) return [skipped(row, 'row_extra_cells')];
  return [{ row: row.number, fields }];
}

function headedEntries(sheet: Sheet, header: Header): Entry[] {
  const at = sheet.rows.indexOf(header.row);
  // Above a lone heading, a title cannot be told from a name, so the teacher is shown what was left out.
  const titles = header.known > 1 ? [] : sheet.rows.slice(0, at).map((row) => skipped(row, 'row_title'));
  return [...titles, ...sheet.rows.slice(at + 1).flatMap((row) => underHeader(row, header, sheet))];
}

const PHONE_AT_END = /(?:^|[\s:,،–-]+)(\(?\+?\p{Nd}[\p{Nd} ()-]{6,20}\p{Nd}\)?)$/u;

/** Without headings a row holds one name, and at most a number, a gender and a phone beside it. */
function unheadedFields({ cells }: SheetRow): Fields | null {
  const fields: Fields = {};
  for (const [index, cell] of cells.filter(Boolean).entries()) {
    const phone = PHONE_AT_END.exec(cell);
    const text = bare(cell.slice(0, phone?.index));
    if (phone) fields.parentContact ??= phone[1];
    if (!text || (index === 0 && /^\p{Nd}+\.?$/u.test(text))) continue;
    if (fields.name && genderIn(text)) fields.gender = text;
    else if (fields.name || !hasLetters(text) || /[{}<>[\]@]|:\/\//.test(text) || text.length > 100) return null;
    else fields.name = text;
  }
  return fields.name ? fields : null;
}

function unheadedEntries({ rows }: Sheet): Entry[] {
  const firstNumbered = rows.findIndex(({ cells }) => /^\(?1(\D|$)/.test(westernDigits(cells.find(Boolean)!)));
  const read = rows.map(unheadedFields);
  const headsOtherColumns = rows.slice(0, HEADER_WITHIN).some(({ cells }) => cells.filter(columnOf).length > 1);
  if (headsOtherColumns || read.filter(Boolean).length * 2 <= rows.length) throw new Refusal('roster_no_names');
  return rows.map((row, index) => {
    const fields = read[index];
    if (row.cells.some(isTotal)) return skipped(row, 'row_total');
    if (index < firstNumbered && firstNumbered < rows.length / 2 + 1) return skipped(row, 'row_title');
    return fields ? { row: row.number, fields } : skipped(row, 'row_not_a_name');
  });
}

/** The entries of the first sheet that has headings or, failing one, of the first as a plain list of names. */
export function entriesOf(sheets: Sheet[]): { sheet?: string; entries: Entry[] } {
  for (const sheet of sheets) {
    const header = findHeader(sheet.rows);
    if (header) return { sheet: sheet.name, entries: headedEntries(sheet, header) };
  }
  const [first] = sheets;
  if (!first?.rows.length) throw new Refusal('roster_empty');
  return { sheet: first.name, entries: unheadedEntries(first) };
}
