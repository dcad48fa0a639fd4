import { bare, CELLS, skipped, subheading, textOf, type Entries, type Entry, type Fields } from './entry';
import { namesStudent, type Headed, type Header } from './header';
import { headingOf } from './headings';
import { joinedName, layoutOf, type Layout } from './layout';
import type { Sheet, SheetRow } from './sheet';
import { genderIn, groupIn, isTitle, isTotal } from './words';

type CellOf = (column: Headed) => string;

/** The first parent named is the parent, and is called on their own phone where the sheet has one. */
function parentOf({ parents, phones }: Layout, peek: CellOf, take: CellOf): Fields {
  const parent = parents.find((parts) => parts.some(peek));
  const given = phones.filter(peek);
  const phone = given.find(({ owner }) => parent && owner === parent[0]!.owner) ?? given[0];
  return { parentName: parent && joinedName(parent, take), parentContact: phone && take(phone) };
}

function fieldsOf({ cells }: SheetRow, layout: Layout, read: Set<number>): Fields {
  const peek: CellOf = ({ index }) => cells[index] ?? '';
  const take: CellOf = (column) => {
    if (peek(column)) read.add(column.index);
    return peek(column);
  };
  const fields: Fields = { name: bare(joinedName(layout.name, take)), ...parentOf(layout, peek, take) };
  for (const field of CELLS) fields[field] = layout.single[field] && take(layout.single[field]);
  fields.gender ||= layout.ticks.flatMap((tick) => (/^0?$/.test(take(tick)) ? [] : tick.gender)).join('/');
  return fields;
}

const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function unreadIn(rows: SheetRow[], columns: Headed[], read: Set<number>): string[] {
  const held = new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell ? index : []))));
  const isNumbering = (index: number) =>
    (columns[index]?.column === 'serial' || (index === 0 && !columns[0]?.label)) &&
    rows.every(({ cells }) => /^\p{Nd}{0,3}(\.0*)?$/u.test(cells[index] ?? ''));
  return [...held]
    .filter((index) => !read.has(index) && !isNumbering(index))
    .sort((a, b) => a - b)
    .map((index) => columns[index]?.label || columnLetter(index));
}

export function headedEntries({ rows, separator }: Sheet, { top, bottom, columns, known }: Header): Entries {
  const body = rows.slice(bottom + 1);
  const layout = layoutOf(columns, body);
  const read = new Set<number>();
  const students: SheetRow[] = [];
  const given = layout.name.find(namesStudent)!;

  function entryOf(row: SheetRow): Entry | [] {
    const { cells } = row;
    if (cells.some(isTotal)) return skipped(row, 'row_total');
    const isAlone = cells.filter(Boolean).length === 1;
    if (isAlone && isTitle(textOf(row))) return subheading(row, groupIn(textOf(row)));
    const fields = fieldsOf(row, layout, read);
    const repeated = headingOf(cells[given.index] ?? '');
    if (repeated && namesStudent(repeated) && !genderIn(fields.gender ?? '')) return skipped(row, 'row_title');
    // A printed sheet numbers its rows before they have names.
    if (!fields.name) return cells.every((cell) => /^\p{Nd}{0,3}$/u.test(cell)) ? [] : skipped(row, 'row_no_name');
    if (separator && cells.slice(columns.length).some(Boolean)) return skipped(row, 'row_extra_cells');
    students.push(row);
    return { row: row.number, fields };
  }

  // Above a lone heading, a title cannot be told from a name, so the teacher is shown what was left out.
  const titles = known > 1 ? [] : rows.slice(0, top).map((row) => skipped(row, 'row_title'));
  const entries = [...titles, ...body.flatMap(entryOf)];
  return { entries, unread: unreadIn(students, columns, read) };
}
