import type { Branch, Colleague, StaffMember } from '@tasmee/contract';
import { facilities, students, supervisors, teachers, type Session } from '@tasmee/db';
import { and, asc, eq, ne } from 'drizzle-orm';
import { teacherOf, type Account } from '../accounts/teachers';
import { dismiss } from '../circles/staffing';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { checkSupervisors } from './arrangement';
import { changeFacility } from './change';
import { replaceInviteCode } from './invite-codes';
import { readBranches } from './lists';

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

function checkAdminRemains({ name, gender }: Colleague, others: { isAdmin: boolean }[]) {
  if (!others.some(({ isAdmin }) => isAdmin)) throw new Refusal('last_admin', { about: gender, values: { name } });
}

/** Takes a teacher out of a facility. The records that they made stay with it. */
export async function depart(tx: Session, facilityId: string, teacher: Colleague): Promise<void> {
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
  await dismiss(tx, facilityId, id);
}

const staffMemberOf = (account: Account, branches: Branch[]): StaffMember => ({
  ...teacherOf(account),
  supervises: branches.filter(({ supervisorIds }) => supervisorIds.includes(account.id)).map(({ id }) => id),
});

async function setSupervised(tx: Session, facilityId: string, teacherId: string, branchIds: string[]) {
  const branches = await readBranches(tx, facilityId);
  const rows = [...new Set(branchIds)].map((branchId) => {
    found(branches.find(({ id }) => id === branchId));
    return { facilityId, teacherId, branchId };
  });
  await tx.orm.delete(supervisors).where(eq(supervisors.teacherId, teacherId));
  if (rows.length > 0) await tx.orm.insert(supervisors).values(rows);
  await checkSupervisors(tx, facilityId);
}

export const staffHandlers = {
  async listTeachers({ database, caller }) {
    const staff = await database.orm
      .select()
      .from(teachers)
      .where(eq(teachers.facilityId, caller.facility.id))
      .orderBy(asc(teachers.createdAt), asc(teachers.id));
    const branches = await readBranches(database, caller.facility.id);
    return staff.map((account) => staffMemberOf(account, branches));
  },

  updateTeacher: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const teacher = await findColleague(tx, facility.id, call.params.id);
      const { isAdmin = teacher.isAdmin, supervises } = call.body;
      if (!isAdmin) checkAdminRemains(teacher, await colleaguesOf(tx, facility.id, teacher.id));
      await tx.orm.update(teachers).set({ isAdmin }).where(eq(teachers.id, teacher.id));
      if (supervises) await setSupervised(tx, facility.id, teacher.id, supervises);
      return staffMemberOf({ ...teacher, isAdmin }, await readBranches(tx, facility.id));
    }),

  removeTeacher: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      await depart(tx, facility.id, await findColleague(tx, facility.id, call.params.id));
      // They know the code, and could come back with it under any account.
      await replaceInviteCode(tx, facility.id);
    }),

  leaveFacility: (call) => changeFacility(call, (tx, { facility, teacher }) => depart(tx, facility.id, teacher)),
} satisfies Handlers;
