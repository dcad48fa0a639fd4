import Papa from 'papaparse';
import type { Cell, Table } from './sheet';

/** A spreadsheet may split on any separator, and some do so within quotes, so a cell may start after each of them. */
const FORMULA_START = /(?<=(?:^|[,;|؛\t\r\n])[\s"]*)(?=[=+\-@])|(?<=\s"*)(?==)/g;

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. */
function line(cells: Cell[]): string {
  const safe = cells.map((cell) => (typeof cell === 'string' ? cell.replace(FORMULA_START, "'") : cell));
  return `${Papa.unparse([safe], { quotes: (cell) => /[;|؛\t]/.test(String(cell)) })}\r\n`;
}

/** One row of headings, for other programs to read. The byte-order mark is how Excel knows that it is UTF-8. */
export async function write({ groups, rows }: Table): Promise<Buffer> {
  const headings = groups.flatMap(({ prefix, columns }) =>
    columns.map(({ heading }) => (prefix ? `${prefix} ${heading}` : heading)),
  );
  const lines = ['\ufeff', line(headings)];
  for await (const { cells } of rows) lines.push(line(cells));
  return Buffer.from(lines.join(''));
}
