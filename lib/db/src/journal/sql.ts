import { quote } from '../backup/rows';

/** `"a", "b"`, or `row."a", row."b"`. */
export const listOf = (columns: string[], row?: string) =>
  columns.map((column) => (row ? `${row}.${quote(column)}` : quote(column))).join(', ');

/** Those columns of `row`, as one JSON object. It is several times quicker than `json_build_object`. */
export const objectOf = (columns: string[], row: string) =>
  `(select row_to_json(picked) from (select ${listOf(columns, row)}) picked)`;
