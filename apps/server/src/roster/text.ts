import { LIMITS } from '@tasmee/rules';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { Refusal } from '../http/refusal';
import { findHeader, HEADER_WITHIN } from './header';
import { sheetRow, type Sheet } from './sheet';

const SEPARATORS = ['\t', ';', ',', '|', '؛'];

/** In a Windows file an Arabic name has no ASCII letter, where a name such as José has. */
const ARABIC_WORD = /(?<![a-z\xc0-\xff])[\xc0-\xff]{2,}(?![a-z\xc0-\xff])/i;

/** One name is too little for a detector that goes by the frequency of letters. */
function encodingOf(bytes: Buffer): string {
  const raw = bytes.toString('latin1');
  if (/^(\xff\xfe|\xfe\xff|\0.\0|.\0.\0)/s.test(raw)) return 'utf-16';
  return isUtf8(bytes) ? 'utf-8' : ARABIC_WORD.test(raw) ? 'windows-1256' : 'windows-1252';
}

const NO_TEXT = /^(%PDF|\{\\rtf|BEGIN:VCARD)|[^\P{Cc}\s]/u;

function decode(bytes: Buffer): string {
  const text = iconv.decode(bytes, encodingOf(bytes)).replaceAll('\0', '');
  if (NO_TEXT.test(text)) throw new Refusal('roster_format');
  return text.replace(/\r\n?/g, '\n');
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
