import type { Directory } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import type { ReachedCircle } from '../access/reach';
import type { Caller } from '../accounts/caller';
import { readBranches, readLevels } from '../facility/lists';

type Colleague = Directory['staff'][number];

const STAFF = 'select id, name, gender, is_admin as "isAdmin" from teachers where facility_id = $1';

// A society may have thousands of teachers, of whom one teacher's screens can name only these.
const STAFF_MET = `
  ${STAFF} and is_admin
  union ${STAFF} and id = any($2::uuid || array(
    select unnest(author_ids || teacher_id || cover_teacher_id) from circles where id = any($3::uuid[])))`;

export async function readDirectory(tx: Session, caller: Caller, reached: ReachedCircle[]): Promise<Directory> {
  const { teacher, facility } = caller;
  if (!facility) return { teacher, facility, staff: [], branches: [], levels: [], circles: [] };
  const circles = reached.map(({ circle }) => circle);
  const staff = await (teacher.isAdmin
    ? tx.query<Colleague>(`${STAFF} order by name, id`, [facility.id])
    : tx.query<Colleague>(`${STAFF_MET} order by name, id`, [facility.id, teacher.id, circles.map(({ id }) => id)]));
  const [branches, levels] = [await readBranches(tx, facility.id), await readLevels(tx, facility.id)];
  return { teacher, facility, staff, branches, levels, circles };
}
