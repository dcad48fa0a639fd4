import { headingOf, isParents, type Heading } from './headings';
import type { SheetRow } from './sheet';
import { genderIn } from './words';

export const HEADER_WITHIN = 50;

export interface Headed extends Heading {
  index: number;
  /** The heading as it is written. */
  label: string;
}

export interface Header {
  /** Where it lies among the sheet's rows. It may take two. */
  top: number;
  bottom: number;
  columns: Headed[];
  /** How many different things its headings mean. */
  known: number;
}

export const namesStudent = (heading: Heading): boolean =>
  (heading.column === 'name' || heading.column === 'firstName') && !isParents(heading);

function headerOf(top: number, bottom: number, columns: Headed[]): Header {
  const meanings = columns.flatMap((each) => (each.column ? `${isParents(each)} ${each.column}` : []));
  return { top, bottom, columns, known: new Set(meanings).size };
}

const oneRow = ({ cells }: SheetRow, at: number) =>
  headerOf(
    at,
    at,
    cells.map((label, index) => ({ index, label, ...headingOf(label) })),
  );

function headingUnder(above: string, below: string): Heading | undefined {
  if (!above || !below) return headingOf(above || below);
  const [group, alone] = [headingOf(above), headingOf(below)];
  const together = headingOf(`${above} ${below}`);
  if (together?.column) return together;
  return group?.owner && group.owner !== 'student' ? { owner: group.owner } : alone;
}

/** A heading merged above others is saved in the first of its cells, and covers the blank ones after it. */
function twoRows(rows: SheetRow[], top: number): Header | undefined {
  const [upper, lower] = [rows[top]?.cells, rows[top + 1]?.cells];
  if (!upper || !lower?.some((cell) => headingOf(cell)?.column || genderIn(cell))) return undefined;
  let above = '';
  const columns = Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const below = lower[index] ?? '';
    above = upper[index] || (below && lower[index - 1] ? above : '');
    const label = genderIn(below) ? below : [...new Set([above, below])].join(' ').trim();
    return { index, label, ...headingUnder(above, below) };
  });
  const header = headerOf(top, top + 1, columns);
  return columns.some(namesStudent) ? header : undefined;
}

const filled = ({ columns }: Header) => columns.filter(({ label }) => label).length;

/** Of the rows near the top that head a column of names, the one that says most, with any row that completes it. */
export function findHeader(rows: SheetRow[]): Header | undefined {
  const [best] = rows
    .slice(0, HEADER_WITHIN)
    .map(oneRow)
    .filter(({ columns }) => columns.some(namesStudent))
    .sort((a, b) => b.known - a.known || filled(b) - filled(a));
  if (!best) return undefined;
  const [withNext, withPrevious] = [twoRows(rows, best.top), twoRows(rows, best.top - 1)];
  const nextCells = rows[best.top + 1]?.cells ?? [];
  const nextNamesNobody = best.columns.some((each) => namesStudent(each) && !nextCells[each.index]);
  const nextHeads = nextCells.filter((cell) => headingOf(cell)?.column || genderIn(cell)).length;
  if (withNext && (withNext.known > best.known || (nextNamesNobody && nextHeads > 1))) return withNext;
  return withPrevious && withPrevious.known > best.known ? withPrevious : best;
}
