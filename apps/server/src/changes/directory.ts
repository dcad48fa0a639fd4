import type { Colleague, Directory } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { isHead, sharedNames } from '@tasmee/rules';
import type { ReachedCircle } from '../access/reach';
import type { Caller } from '../accounts/caller';
import { readBranches, readLevels } from '../facility/lists';

const COLLEAGUE = 'id, name, gender, is_admin as "isAdmin"';

// A society may have thousands of teachers, of whom one teacher's screens can name only these.
const STAFF_MET = `
  select ${COLLEAGUE} from teachers where facility_id = $1 and is_admin
  union select ${COLLEAGUE} from teachers where facility_id = $1 and id = any($2::uuid[] || array(
    select unnest(author_ids || teacher_id || cover_teacher_id) from circles where id = any($3::uuid[])))
  order by name, id`;

/** Whoever picks teachers gets the emails that tell namesakes apart, and no others. */
async function readWholeStaff(tx: Session, facilityId: string): Promise<Colleague[]> {
  const staff = await tx.query<Colleague>(
    `select ${COLLEAGUE}, email from teachers where facility_id = $1 order by name, id`,
    [facilityId],
  );
  const isShared = sharedNames(staff);
  for (const colleague of staff) if (!isShared(colleague.name)) delete colleague.email;
  return staff;
}

export async function readDirectory(tx: Session, caller: Caller, reached: ReachedCircle[]): Promise<Directory> {
  const { teacher, facility } = caller;
  if (!facility) return { teacher, facility, staff: [], branches: [], levels: [], circles: [] };
  const circles = reached.map(({ circle }) => circle);
  const [branches, levels] = [await readBranches(tx, facility.id), await readLevels(tx, facility.id)];
  const named = [teacher.id, ...circles.flatMap(({ assistantIds }) => assistantIds)];
  const staff = isHead(teacher, branches)
    ? await readWholeStaff(tx, facility.id)
    : await tx.query<Colleague>(STAFF_MET, [facility.id, named, circles.map(({ id }) => id)]);
  return { teacher, facility, staff, branches, levels, circles };
}
