import type { Branch } from '@tasmee/contract';
import { branches, circles, type Session } from '@tasmee/db';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { checkMayOpenBranch, guardedBranch } from '../access/womens-branches';
import type { Member } from '../accounts/caller';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { checkCircles } from './arrangement';
import { changeFacility } from './change';
import { readBranches } from './lists';

export const findBranch = async (tx: Session, facilityId: string, id: string): Promise<Branch> =>
  found((await readBranches(tx, facilityId)).find((branch) => branch.id === id));

async function editBranch(tx: Session, caller: Member, id: string, edit: Partial<Branch>, now: number) {
  const before = await findBranch(tx, caller.facility.id, id);
  const after = { ...before, ...edit };
  const { name, womenOnly } = after;
  if (before.womenOnly && !womenOnly) await checkMayOpenBranch(tx, caller, id);
  await tx.orm.update(branches).set({ name, womenOnly }).where(eq(branches.id, id));
  if (womenOnly && !before.womenOnly) await checkCircles(tx, caller.facility, now);
  return after;
}

export const branchHandlers = {
  listBranches: ({ database, caller }) => readBranches(database, caller.facility.id),

  createBranch: (call) =>
    changeFacility(call, async (tx, caller) => {
      const { id = randomUUID(), ...fields } = call.body;
      await tx.orm
        .insert(branches)
        .values({ ...fields, id, facilityId: caller.facility.id })
        .onConflictDoNothing();
      // A retry finds its own branch, which takes the latest values.
      return editBranch(tx, caller, id, fields, call.now());
    }),

  updateBranch: (call) =>
    changeFacility(call, (tx, caller) => editBranch(tx, caller, call.params.id, call.body, call.now())),

  deleteBranch: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { id } = await findBranch(tx, facility.id, call.params.id);
      const [open] = await tx.orm
        .select({ circle: circles.name })
        .from(circles)
        .where(and(eq(circles.facilityId, facility.id), eq(circles.branchId, id), eq(circles.closed, false)))
        .limit(1);
      if (open) throw new Refusal('branch_in_use', { values: open });
      // Its closed circles would lose the mark along with the branch.
      const branch = await guardedBranch(tx, facility.id, id);
      if (branch) throw new Refusal('branch_keeps_archive', { values: { branch } });
      await tx.orm.delete(branches).where(eq(branches.id, id));
    }),
} satisfies Handlers;
