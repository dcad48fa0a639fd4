import type { Student } from '@tasmee/contract';
import { adjustments, memberLinks, students, type Session } from '@tasmee/db';
import { utcDay, type Day } from '@tasmee/rules';
import { eq } from 'drizzle-orm';
import { reachCircle, reachStudentsCircle, type ReachedCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { changeFacility } from '../facility/change';
import { Refusal } from '../http/refusal';
import { keepBaselines } from '../records/baselines';
import type { Services } from '../services';
import { raiseVersion } from './enrol';
import { describeStudent, readRow } from './read';
import { adjustmentOf, type StudentRow } from './rows';

export interface StudentCall extends Pick<Services, 'database' | 'now'> {
  caller: Member;
  params: { id: string };
}

type NewAdjustment = Omit<typeof adjustments.$inferInsert, 'facilityId' | 'studentId' | 'teacherId' | 'version'>;

/** One student, held under their circle's lock so that no record arrives while they are changed. */
export class StudentEdit {
  constructor(
    readonly tx: Session,
    readonly caller: Member,
    public row: StudentRow,
    /** The circle that they are in once this is done. */
    readonly home: ReachedCircle,
    readonly version: number,
    readonly today: Day,
  ) {}

  /** A refusal that names the student. */
  refusal(key: Refusal['key']): Refusal {
    return new Refusal(key, { about: this.row.gender, values: { name: this.row.name } });
  }

  async set(changes: Partial<StudentRow>): Promise<void> {
    const update = this.tx.orm.update(students).set({ ...changes, version: this.version });
    this.row = (await update.where(eq(students.id, this.row.id)).returning())[0]!;
  }

  async adjust(adjustment: NewAdjustment) {
    const { tx, row: student, version, caller } = this;
    const author = { facilityId: caller.facility.id, studentId: student.id, teacherId: caller.teacher.id, version };
    const [stored] = await tx.orm
      .insert(adjustments)
      .values({ ...adjustment, ...author })
      .onConflictDoNothing()
      .returning();
    if (!stored) throw new Refusal('invalid_field', { field: 'id' });
    await keepBaselines(tx, caller.facility.id, [{ student, version, date: adjustment.date }], this.today);
    await this.set({});
    return adjustmentOf(stored);
  }

  async revokeLinks(): Promise<void> {
    await this.tx.orm.delete(memberLinks).where(eq(memberLinks.studentId, this.row.id));
  }

  describe(): Promise<Student> {
    return describeStudent(this.tx, this.caller.facility, this.row.id);
  }
}

/** Runs `work` on a student whom the caller manages, as they must the circle `movingTo`. */
export function editStudent<Result>(
  call: StudentCall,
  work: (edit: StudentEdit) => Promise<Result>,
  movingTo?: string,
): Promise<Result> {
  return changeFacility(call, async (tx, caller) => {
    const asCaller = { caller, now: call.now };
    const current = await reachStudentsCircle(tx, asCaller, call.params.id, 'manage');
    const home = movingTo ? await reachCircle(tx, asCaller, movingTo, 'manage') : current;
    const version = await raiseVersion(tx, caller, [current.circle.id, home.circle.id]);
    return work(new StudentEdit(tx, caller, await readRow(tx, call.params.id), home, version, utcDay(call.now())));
  });
}
