import { quote } from '../backup/rows';

/** `"a", "b"`, or `row."a", row."b"`. */
export const listOf = (columns: string[], row?: string) =>
  columns.map((column) => (row ? `${row}.${quote(column)}` : quote(column))).join(', ');

/** Those columns of `row`, as one jsonb object. */
export const objectOf = (columns: string[], row: string) =>
  `jsonb_build_object(${columns.map((column) => `'${column}', ${row}.${quote(column)}`).join(', ')})`;
