import type { Session } from '@tasmee/db';
import { isMember, readCaller, type Member } from '../accounts/caller';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

/**
 * Every write but attendance and recitation goes through here. They take turns within a facility, so that a rule
 * checked in `work` still holds at the commit. `work` gets the caller as they are once it is their turn.
 */
export function changeFacility<Result>(
  { database, caller }: Pick<Services, 'database'> & { caller: Member },
  work: (tx: Session, caller: Member) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (tx) => {
    await tx.query('select from facilities where id = $1 for no key update', [caller.facility.id]);
    const current = await readCaller(tx, caller.signInId);
    if (!current) throw new Refusal('unauthorized');
    if (!isMember(current) || current.facility.id !== caller.facility.id) throw new Refusal('no_facility');
    if (caller.teacher.isAdmin && !current.teacher.isAdmin) throw new Refusal('forbidden');
    return work(tx, current);
  });
}
