import { tidyName } from '@tasmee/rules';

/** A row that holds something. `number` is what a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Given where the file has others. */
  name?: string;
  rows: SheetRow[];
  /** What parts the cells of a text file. */
  separator?: string;
}

export const COLUMNS_READ = 100;
/** Longer than any field that can be stored, so cutting here changes no student. */
const CELL_LENGTH = 300;

/** A dash, or the like, is how people write "nothing". */
const NOTHING = /^([-–—_./]+|n\/a|null|none|unspecified|tiada|#N\/A|لا يوجد|بدون|tidak ada)$/i;

/** Text copied from a PDF holds Arabic's joined letter shapes, which NFKC turns back into letters. */
function tidyCell(text: string): string {
  // It would also turn 1½ into 11⁄2.
  const spaced = text.trim().slice(0, CELL_LENGTH).replace(/[¼-¾]/g, ' $&');
  const cell = tidyName(spaced.replace(/\s+/g, ' ')).normalize('NFKC');
  return NOTHING.test(cell) ? '' : cell;
}

/** Nothing, where the row is blank. */
export function sheetRow(number: number, texts: string[]): SheetRow[] {
  const cells = texts.slice(0, COLUMNS_READ).map(tidyCell);
  return cells.some(Boolean) ? [{ number, cells }] : [];
}
