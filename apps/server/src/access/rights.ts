import type { Session } from '@tasmee/db';

/** Carries the id of a facility in which someone may have lost access. Open sockets are then checked again. */
export const RIGHTS_CHANNEL = 'tasmee_rights';

/** Heard by every server process once `tx` commits. */
export async function announceRights(tx: Session, facilityId: string | null): Promise<void> {
  if (facilityId) await tx.query('select pg_notify($1, $2)', [RIGHTS_CHANNEL, facilityId]);
}
