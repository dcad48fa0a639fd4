import type { AdjustmentEntry, Facility, Student } from '@tasmee/contract';
import { adjustments, students, type Session } from '@tasmee/db';
import { standingOf, tally } from '@tasmee/rules';
import { and, asc, eq, sql } from 'drizzle-orm';
import { found } from '../http/refusal';
import { baselineFor, readHistories } from '../records/histories';
import { adjustmentOf, courseOfRow, profileOf, readLadder, type StudentRow } from './rows';

export const readActiveRows = ({ orm }: Session, facilityId: string, circleId: string): Promise<StudentRow[]> =>
  orm
    .select()
    .from(students)
    .where(and(eq(students.facilityId, facilityId), eq(students.circleId, circleId), eq(students.status, 'active')))
    .orderBy(asc(students.name), asc(students.id));

export async function readRow({ orm }: Session, id: string): Promise<StudentRow> {
  return found((await orm.select().from(students).where(eq(students.id, id)))[0]);
}

/** By student, in the order in which they take effect. */
export async function readAdjustments(
  { orm }: Session,
  facilityId: string,
  ids: string[],
): Promise<Map<string, AdjustmentEntry[]>> {
  const byStudent = new Map(ids.map((id) => [id, [] as AdjustmentEntry[]]));
  if (ids.length === 0) return byStudent;
  const rows = await orm
    .select()
    .from(adjustments)
    .where(and(eq(adjustments.facilityId, facilityId), sql`${adjustments.studentId} = any(${sql.param(ids)}::uuid[])`))
    .orderBy(asc(adjustments.date), asc(adjustments.version));
  for (const row of rows) byStudent.get(row.studentId)?.push(adjustmentOf(row));
  return byStudent;
}

export async function readTallies(session: Session, facilityId: string, rows: readonly StudentRow[]) {
  const starts = rows.map((row) => ({ id: row.id, baseline: baselineFor(row) }));
  return (await readHistories(session, facilityId, starts)).map(tally);
}

/** Students as the API shows them, with where each stands. */
export async function describeStudents(
  session: Session,
  facility: Facility,
  rows: readonly StudentRow[],
): Promise<Student[]> {
  const ladder = await readLadder(session, facility.id);
  const tallies = await readTallies(session, facility.id, rows);
  return rows.map((row, index) => {
    const standing = standingOf(tallies[index]!, courseOfRow(row, ladder, facility.levelsFollow));
    const { positionPages, progressPct, daysLeft, canPromote, completed, nextPortion } = standing;
    const levelName = ladder.get(row.levelId)!.name;
    return { ...profileOf(row), levelName, positionPages, progressPct, daysLeft, canPromote, completed, nextPortion };
  });
}

export const describeStudent = async (session: Session, facility: Facility, id: string): Promise<Student> =>
  (await describeStudents(session, facility, [await readRow(session, id)]))[0]!;
