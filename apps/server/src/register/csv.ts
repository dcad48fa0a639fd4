import Papa from 'papaparse';
import type { Cell } from './columns';
import type { Table } from './table';

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. */
const line = (cells: Cell[]) => `${Papa.unparse([cells], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

/** One row of headings, for other programs to read. The byte-order mark is how Excel knows that it is UTF-8. */
export async function write({ groups, rows }: Table): Promise<Buffer> {
  const headings = groups.flatMap(({ date, columns }) =>
    columns.map(({ heading }) => (date ? `${date} ${heading}` : heading)),
  );
  const lines = ['\ufeff', line(headings)];
  for await (const { cells } of rows) lines.push(line(cells));
  return Buffer.from(lines.join(''));
}
