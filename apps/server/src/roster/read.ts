import type { ListedStudent } from '@tasmee/contract';
import { LIMITS, type Curriculum, type Gender } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import type { Entries } from './entry';
import { studentOf } from './fields';
import { headedEntries } from './headed';
import { findHeader } from './header';
import { pastedEntries } from './pasted';
import type { Sheet } from './sheet';

export interface Skip {
  row: number;
  skip: Refusal;
}

export interface ClassList<Student = ListedStudent> {
  students: Student[];
  skipped: Skip[];
  sheet?: string;
  unread?: string[];
  warnings?: Skip[];
}

/** Each reader is loaded when a file first needs it, to keep the server’s start quick. */
async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) return [];
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw new Refusal('roster_old_excel');
  if (signature === '504b0304') return (await import('./workbook')).readWorkbook(bytes);
  return [(await import('./text')).readText(bytes)];
}

/** The entries of the first sheet that has headings or, failing one, of the first as a plain list of names. */
function entriesOf(sheets: Sheet[]): Entries & { sheet?: string } {
  for (const sheet of sheets) {
    const header = findHeader(sheet.rows);
    if (header) return { sheet: sheet.name, ...headedEntries(sheet, header) };
  }
  const [first] = sheets;
  if (!first?.rows.length) throw new Refusal('roster_empty');
  return { sheet: first.name, ...pastedEntries(first) };
}

/**
 * The students of a workbook, a CSV file or pasted names, with the rows that are none.
 * A subheading such as "Girls" gives the gender of those below it, unless `gender` is given for the whole list.
 */
export async function readClassList(bytes: Buffer, curriculum: Curriculum, gender?: Gender): Promise<ClassList> {
  const { entries, ...about } = entriesOf(await sheetsOf(bytes));
  if (entries.length === 0) throw new Refusal('roster_empty');
  const list: ClassList = { ...about, students: [], skipped: [] };
  let headed: Gender | undefined;
  for (const entry of entries) {
    if ('heads' in entry) headed = entry.heads ?? undefined;
    try {
      if ('skip' in entry) throw entry.skip;
      const fields = { ...entry.fields, gender: entry.fields.gender || (gender ?? headed) };
      list.students.push(studentOf(entry.row, fields, curriculum));
    } catch (skip) {
      if (!(skip instanceof Refusal)) throw skip;
      list.skipped.push({ row: entry.row, skip });
    }
    if (list.students.length > LIMITS.studentsInCircle) throw new Refusal('roster_too_many');
  }
  return list;
}
