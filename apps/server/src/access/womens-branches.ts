import type { Session } from '@tasmee/db';
import type { Member } from '../accounts/caller';
import { Refusal } from '../http/refusal';

const GUARDED = `
  select b.name from branches b join circles c on c.facility_id = b.facility_id and c.branch_id = b.id
  where b.facility_id = $1 and b.women_only and ($2::uuid is null or b.id = $2)
    and (exists (select from students s where s.facility_id = $1 and s.circle_id = c.id)
      or exists (select from student_days d where d.facility_id = $1 and d.circle_id = c.id)
      or exists (select from messages m where m.facility_id = $1 and m.conversation_id = c.id))
  limit 1`;

/**
 * The name of a women-only branch (the one given, or any) that has students to keep from a male admin.
 * Archived students count, and so do the records and group messages that former ones left behind.
 */
export async function guardedBranch(tx: Session, facilityId: string, branchId?: string): Promise<string | undefined> {
  return (await tx.query<{ name: string }>(GUARDED, [facilityId, branchId ?? null]))[0]?.name;
}

/** Run before lifting a branch's mark or moving a circle out of it. */
export async function checkMayOpenBranch(tx: Session, { teacher, facility }: Member, branchId: string): Promise<void> {
  if (teacher.isAdmin && teacher.gender === 'female') return;
  const branch = await guardedBranch(tx, facility.id, branchId);
  if (branch) throw new Refusal('female_admin_needed', { values: { branch } });
}
