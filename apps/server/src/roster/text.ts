import { LIMITS } from '@tasmee/rules';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { Refusal } from '../http/refusal';
import { findHeader, HEADER_WITHIN } from './headings';
import { sheetRow, type Sheet } from './sheet';

/** What Arabic, English and Indonesian systems save. A few names are too little to tell more encodings apart. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1256', 'windows-1252'];
const SEPARATORS = ['\t', ';', ',', '|', '؛'];

function decode(bytes: Buffer): string {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new Refusal('roster_format');
  return iconv.decode(bytes, encoding.replace(/-sig$/i, '')).replace(/\r\n?/g, '\n');
}

const rowsOf = (data: string[][]) => data.flatMap((texts, index) => sheetRow(index + 1, texts));

/** The one under which the headings make most sense: a title above them misleads any count of cells. */
function separatorOf(text: string): string {
  const tried = SEPARATORS.map((delimiter) => {
    const rows = rowsOf(Papa.parse<string[]>(text, { delimiter, preview: HEADER_WITHIN }).data);
    const parted = rows.filter(({ cells }) => cells.length > 1).length;
    return { delimiter, known: findHeader(rows)?.known ?? 0, parts: Number(parted > rows.length / 2) };
  });
  return tried.sort((a, b) => b.known - a.known || b.parts - a.parts)[0]!.delimiter;
}

export function readText(bytes: Buffer): Sheet {
  const text = decode(bytes).trimEnd();
  const separator = separatorOf(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separator, preview: LIMITS.rosterRows + 1 });
  if (data.length > LIMITS.rosterRows) throw new Refusal('roster_too_long');
  // An open quote swallows the rows after it.
  const [stray] = errors.filter(({ type }) => type === 'Quotes');
  if (stray) throw new Refusal('roster_quote', { values: { row: (stray.row ?? 0) + 1 } });
  return { rows: rowsOf(data), separator };
}
