import type { Branch, Level } from '@tasmee/contract';
import { branches, levels, type Session } from '@tasmee/db';
import { toPages } from '@tasmee/rules';
import { and, asc, eq } from 'drizzle-orm';

export const levelOf = ({ id, facilityId, order, name, sizeUnits }: typeof levels.$inferSelect): Level => ({
  id,
  facilityId,
  order,
  name,
  sizePages: toPages(sizeUnits),
});

export async function readLevels({ orm }: Session, facilityId: string): Promise<Level[]> {
  const inUse = and(eq(levels.facilityId, facilityId), eq(levels.removed, false));
  return (await orm.select().from(levels).where(inUse).orderBy(asc(levels.order))).map(levelOf);
}

export const readBranches = ({ orm }: Session, facilityId: string): Promise<Branch[]> =>
  orm
    .select({ id: branches.id, facilityId: branches.facilityId, name: branches.name, womenOnly: branches.womenOnly })
    .from(branches)
    .where(eq(branches.facilityId, facilityId))
    .orderBy(asc(branches.createdAt), asc(branches.id));
