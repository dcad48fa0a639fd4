import type { Branch } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { headsBranch, isHead } from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { readBranches } from '../facility/lists';
import { Refusal } from '../http/refusal';
import { circlesInReach, type ReachedCircle } from './reach';

/** Refuses anyone but an admin or a supervisor, and gives the facility's branches. */
export async function checkIsHead(session: Session, { teacher, facility }: Member): Promise<Branch[]> {
  const branches = await readBranches(session, facility.id);
  if (!isHead(teacher, branches)) throw new Refusal('forbidden');
  return branches;
}

/** Refuses anyone but an admin or the supervisor of this branch. */
export async function checkHeads(session: Session, caller: Member, branchId: string | null): Promise<void> {
  const branch = (await checkIsHead(session, caller)).find(({ id }) => id === branchId);
  if (!headsBranch(caller.teacher, branch)) throw new Refusal('forbidden');
}

/** The open circles that an admin or supervisor oversees, oldest first. */
export async function circlesHeaded(session: Session, caller: Member, now: number): Promise<ReachedCircle[]> {
  const branches = new Map<string | null, Branch>((await checkIsHead(session, caller)).map((each) => [each.id, each]));
  const reached = await circlesInReach(session, caller, now);
  return reached.filter(({ circle }) => headsBranch(caller.teacher, branches.get(circle.branchId)));
}
