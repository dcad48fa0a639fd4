import type { Circle } from '@tasmee/contract';
import { circles, type Session } from '@tasmee/db';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isIdTaken } from '../access/chosen-ids';
import { circlesInReach, reachCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { changeFacility } from '../facility/change';
import type { Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { editCircle } from './edit';
import { NO_COVER } from './rows';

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
      const { id = randomUUID(), name, weekdays, remote } = call.body;
      // A retry finds its own circle here; anyone else's id is not found.
      if (await isIdTaken(tx, [id])) return openCircle(tx, current, id);
      const bare = { id, facilityId: caller.facility.id, teacherId: caller.teacher.id, name, weekdays, remote };
      const [created] = await tx.orm.insert(circles).values(bare).onConflictDoNothing().returning();
      if (created) await editCircle(tx, current, await openCircle(tx, current, id), call.body);
      return openCircle(tx, current, id);
    }),

  updateCircle: (call) =>
    changeFacility(call, async (tx, caller) => {
      const current = { ...call, caller };
      const circle = await openCircle(tx, current, call.params.id);
      if (circle.access === 'cover') throw new Refusal('cover_only');
      await editCircle(tx, current, circle, call.body);
      return openCircle(tx, current, circle.id);
    }),

  closeCircle: (call) =>
    changeFacility(call, async (tx, caller) => {
      const { circle } = await reachCircle(tx, { ...call, caller }, call.params.id, 'see');
      if (circle.studentCount > 0) throw new Refusal('circle_in_use');
      await tx.orm
        .update(circles)
        .set({ closed: true, ...NO_COVER })
        .where(eq(circles.id, circle.id));
    }),
} satisfies Handlers;
