import type { Level, ListedStudent } from '@tasmee/contract';
import { LIMITS } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import { entriesOf } from './entries';
import { studentOf } from './fields';
import type { Sheet } from './sheet';

export interface Skip {
  row: number;
  skip: Refusal;
}

export interface ClassList<Student = ListedStudent> {
  students: Student[];
  skipped: Skip[];
  sheet?: string;
}

/** Each reader is loaded when a file first needs it, to keep the server’s start quick. */
async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) return [];
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw new Refusal('roster_old_excel');
  if (signature === '504b0304') return (await import('./workbook')).readWorkbook(bytes);
  return [(await import('./text')).readText(bytes)];
}

/** The students of a workbook, a CSV file or pasted names, with the rows that are none. */
export async function readClassList(bytes: Buffer, levels: Level[]): Promise<ClassList> {
  const { sheet, entries } = entriesOf(await sheetsOf(bytes));
  if (entries.length === 0) throw new Refusal('roster_empty');
  const list: ClassList = { sheet, students: [], skipped: [] };
  for (const entry of entries) {
    try {
      if ('skip' in entry) throw entry.skip;
      list.students.push(studentOf(entry.row, entry.fields, levels));
    } catch (skip) {
      if (!(skip instanceof Refusal)) throw skip;
      list.skipped.push({ row: entry.row, skip });
    }
    if (list.students.length > LIMITS.studentsInCircle) throw new Refusal('roster_too_many');
  }
  return list;
}
