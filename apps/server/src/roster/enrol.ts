import type { Session } from '@tasmee/db';
import type { Day, Profile } from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { enrolStudents, type Enrolment } from '../students/doors';

interface ListToStore {
  circleId: string;
  rows: Omit<Enrolment, 'circleId'>[];
  withdrawn: string[];
  now: number;
  date?: Day;
}

/** Leaves the circle with the list as it is now, whatever an earlier try stored of it. */
export async function storeList(tx: Session, caller: Member, { circleId, rows, withdrawn, ...when }: ListToStore) {
  const listed = new Set(rows.map(({ id }) => id));
  const earlier = await tx.query<Pick<Profile, 'id' | 'status'>>(
    'select id, status from students where facility_id = $1 and circle_id = $2 and id = any($3::uuid[])',
    [caller.facility.id, circleId, [...listed, ...withdrawn]],
  );
  const edits = earlier.flatMap(({ id, status: stored }) => {
    const status: Profile['status'] = listed.has(id) ? 'active' : 'archived';
    return status === stored ? [] : { id, status };
  });
  const enrolments = rows.map((row) => ({ ...row, circleId }));
  await enrolStudents(tx, caller, enrolments, { ...when, edits });
}
