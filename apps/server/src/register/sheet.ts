export type Cell = string | number | null;

export interface TableRow {
  cells: Cell[];
  isTotal: boolean;
}

/** A table as either format writes it. Its first column names the rows. */
export interface Table {
  /** Of the workbook's sheet. */
  name: string;
  title: string;
  rightToLeft: boolean;
  /** Columns under a shared heading, which may be empty. CSV has one row of headings, and puts `prefix` before each. */
  groups: { heading: string; prefix?: string; columns: { heading: string; width: number }[] }[];
  rows: Iterable<TableRow> | AsyncIterable<TableRow>;
}
