import type { Teacher } from '@tasmee/contract';
import { circles, facilities, students, teachers, type Session } from '@tasmee/db';
import { and, asc, eq, ne, or } from 'drizzle-orm';
import { teacherOf, type Account } from '../accounts/teachers';
import { lockCircles, NO_COVER } from '../circles/rows';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { changeFacility } from './change';

export async function findColleague({ orm }: Session, facilityId: string, id: string): Promise<Account> {
  const [account] = await orm
    .select()
    .from(teachers)
    .where(and(eq(teachers.facilityId, facilityId), eq(teachers.id, id)));
  return found(account);
}

const colleaguesOf = ({ orm }: Session, facilityId: string, id: string) =>
  orm
    .select({ isAdmin: teachers.isAdmin })
    .from(teachers)
    .where(and(eq(teachers.facilityId, facilityId), ne(teachers.id, id)));

function checkAdminRemains({ name, gender }: Teacher, others: { isAdmin: boolean }[]) {
  if (!others.some(({ isAdmin }) => isAdmin)) throw new Refusal('last_admin', { about: gender, values: { name } });
}

/** Takes a teacher out of a facility. The records that they made stay with it. */
export async function depart(tx: Session, facilityId: string, teacher: Teacher): Promise<void> {
  const { id } = teacher;
  const others = await colleaguesOf(tx, facilityId, id);
  await tx.orm.update(teachers).set({ facilityId: null, isAdmin: false }).where(eq(teachers.id, id));

  // A facility without teachers could never be opened again, so it goes with its last one, once it has no students.
  if (others.length === 0) {
    if (await tx.orm.$count(students, eq(students.facilityId, facilityId))) throw new Refusal('only_teacher');
    await tx.orm.delete(facilities).where(eq(facilities.id, facilityId));
    return;
  }

  checkAdminRemains(teacher, others);
  const here = eq(circles.facilityId, facilityId);
  const [taught, covered] = [eq(circles.teacherId, id), eq(circles.coverTeacherId, id)];
  await lockCircles(tx, and(here, or(taught, covered)));
  await tx.orm.update(circles).set({ teacherId: null }).where(and(here, taught));
  await tx.orm.update(circles).set(NO_COVER).where(and(here, covered));
}

/** A push token is its owner's alone. */
const colleagueOf = (account: Account): Teacher => ({ ...teacherOf(account), pushToken: null });

export const staffHandlers = {
  async listTeachers({ database, caller }) {
    const staff = await database.orm
      .select()
      .from(teachers)
      .where(eq(teachers.facilityId, caller.facility.id))
      .orderBy(asc(teachers.createdAt), asc(teachers.id));
    return staff.map(colleagueOf);
  },

  updateTeacher: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { isAdmin } = call.body;
      const teacher = await findColleague(tx, facility.id, call.params.id);
      if (!isAdmin) checkAdminRemains(teacher, await colleaguesOf(tx, facility.id, teacher.id));
      await tx.orm.update(teachers).set({ isAdmin }).where(eq(teachers.id, teacher.id));
      return colleagueOf({ ...teacher, isAdmin });
    }),

  removeTeacher: (call) =>
    changeFacility(call, async (tx, { facility }) =>
      depart(tx, facility.id, await findColleague(tx, facility.id, call.params.id)),
    ),

  leaveFacility: (call) => changeFacility(call, (tx, { facility, teacher }) => depart(tx, facility.id, teacher)),
} satisfies Handlers;
