import type { Branch, Level } from '@tasmee/contract';
import { levels, type Session } from '@tasmee/db';
import { toPages } from '@tasmee/rules';
import { and, asc, eq } from 'drizzle-orm';

const levelOf = ({ id, facilityId, order, name, sizeUnits, juz, primer }: typeof levels.$inferSelect): Level => ({
  id,
  facilityId,
  order,
  name,
  sizePages: toPages(sizeUnits),
  juz,
  primer,
});

export async function readLevels({ orm }: Session, facilityId: string): Promise<Level[]> {
  const inUse = and(eq(levels.facilityId, facilityId), eq(levels.removed, false));
  return (await orm.select().from(levels).where(inUse).orderBy(asc(levels.order))).map(levelOf);
}

export const readBranches = (session: Session, facilityId: string): Promise<Branch[]> =>
  session.query<Branch>(
    `select id, facility_id as "facilityId", name, women_only as "womenOnly",
      to_json(array(select teacher_id from supervisors where branch_id = b.id order by 1)) as "supervisorIds"
    from branches b where facility_id = $1 order by created_at, id`,
    [facilityId],
  );
