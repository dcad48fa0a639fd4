import type { Session } from '@tasmee/db';
import { announceRights } from '../access/rights';
import { isMember, readCaller, type Caller, type Member } from '../accounts/caller';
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
    await announceRights(tx, current.facility.id);
    return work(tx, current);
  });
}

/** Holds the caller's own row until the commit, and gives them as they then are. Lock any facility first. */
export async function lockCaller(tx: Session, { teacher, signInId }: Caller): Promise<Caller> {
  await tx.query('select from teachers where id = $1 for no key update', [teacher.id]);
  const current = await readCaller(tx, signInId);
  if (!current) throw new Refusal('unauthorized');
  return current;
}

/** A write to the caller's own account, which takes its turn in their facility if they have one. */
export function changeAccount<Result>(
  { database, caller }: Pick<Services, 'database'> & { caller: Caller },
  work: (tx: Session, caller: Caller) => Promise<Result>,
): Promise<Result> {
  if (isMember(caller)) return changeFacility({ database, caller }, work);
  return database.transaction(async (tx) => {
    const current = await lockCaller(tx, caller);
    if (isMember(current)) throw new Refusal('already_member');
    return work(tx, current);
  });
}
