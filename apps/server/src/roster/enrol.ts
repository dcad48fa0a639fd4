import type { Enrolment } from '@tasmee/contract';
import { students, type Session } from '@tasmee/db';
import type { Day } from '@tasmee/rules';
import { and, eq, inArray } from 'drizzle-orm';
import type { ReachedCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { StudentEdit } from '../students/edit';
import { enrolStudents, raiseVersion } from '../students/enrol';
import { updateStudent } from '../students/update';

interface ListToStore {
  rows: (Enrolment & { id: string })[];
  withdrawn: string[];
  date: Day;
}

/** Leaves the circle with the list as it is now, whatever an earlier try stored of it. */
export async function storeList(tx: Session, caller: Member, reached: ReachedCircle, list: ListToStore) {
  const { rows, withdrawn, date } = list;
  const ids = [...withdrawn, ...rows.map(({ id }) => id)];
  const earlier = await tx.orm
    .select()
    .from(students)
    .where(and(eq(students.circleId, reached.circle.id), inArray(students.id, ids)));
  const fresh = new Map(rows.map((row) => [row.id, row]));
  const version = earlier.length > 0 ? await raiseVersion(tx, caller, [reached.circle.id]) : 0;
  for (const stored of earlier) {
    const edit = new StudentEdit(tx, caller, stored, reached, version, date);
    const row = fresh.get(stored.id);
    await edit.set({ status: row ? 'active' : 'archived' });
    if (row) await updateStudent(edit, { ...row, date });
    fresh.delete(stored.id);
  }
  await enrolStudents(tx, caller, reached, [...fresh.values()], date);
}
