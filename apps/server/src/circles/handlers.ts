import type { Circle } from '@tasmee/contract';
import { circles, type Session } from '@tasmee/db';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isIdTaken } from '../access/chosen-ids';
import { checkHeads, checkIsHead } from '../access/heads';
import { circlesInReach, reachCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { findBranch } from '../facility/branches';
import { changeFacility } from '../facility/change';
import type { Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { editCircle } from './edit';
import { searchStudents } from './search';
import { restaff } from './staffing';

async function openCircle(tx: Session, call: { caller: Member; now: () => number }, id: string): Promise<Circle> {
  const { circle, closed } = await reachCircle(tx, call, id, 'see');
  if (closed) throw new Refusal('not_found');
  return circle;
}

export const circleHandlers = {
  listCircles: async ({ database, caller, now }) =>
    (await circlesInReach(database, caller, now())).map(({ circle }) => circle),

  createCircle: (call) =>
    changeFacility(call, async (tx, caller) => {
      const current = { ...call, caller };
      const { id = randomUUID(), name, weekdays, remote, branchId } = call.body;
      // A retry finds its own circle, which takes the latest values; anyone else's id is not found.
      if (!(await isIdTaken(tx, [id]))) {
        const branch = branchId ? await findBranch(tx, caller.facility.id, branchId) : undefined;
        // A supervisor staffs it as a circle of their branch. Anyone else's is moved there, by the rules for a move.
        const start = branch?.supervisorIds.includes(caller.teacher.id) ? branchId : null;
        const owner = { facilityId: caller.facility.id, teacherId: caller.teacher.id };
        await tx.orm
          .insert(circles)
          .values({ id, ...owner, name, weekdays, remote, branchId: start })
          .onConflictDoNothing();
      }
      await editCircle(tx, current, await openCircle(tx, current, id), call.body);
      return openCircle(tx, current, id);
    }),

  updateCircle: (call) =>
    changeFacility(call, async (tx, caller) => {
      const current = { ...call, caller };
      const circle = await openCircle(tx, current, call.params.id);
      await editCircle(tx, current, circle, call.body);
      return openCircle(tx, current, circle.id);
    }),

  closeCircle: (call) =>
    changeFacility(call, async (tx, caller) => {
      await checkIsHead(tx, caller);
      const { circle } = await reachCircle(tx, { ...call, caller }, call.params.id, 'see');
      await checkHeads(tx, caller, circle.branchId);
      if (circle.studentCount > 0) throw new Refusal('circle_in_use');
      await restaff(tx, circle, { teacherId: circle.teacherId, cover: null, assistantIds: [] }, call.now());
      await tx.orm.update(circles).set({ closed: true }).where(eq(circles.id, circle.id));
    }),

  searchStudents: (call) => call.database.transaction((tx) => searchStudents(tx, call), { snapshot: true }),
} satisfies Handlers;
