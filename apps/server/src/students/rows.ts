import type { AdjustmentEntry, StudentProfile } from '@tasmee/contract';
import type { adjustments, Session, students } from '@tasmee/db';
import { courseOf, toPages, type Course, type Direction } from '@tasmee/rules';

export type StudentRow = typeof students.$inferSelect;

export function profileOf(row: StudentRow): StudentProfile {
  const { id, circleId, name, gender, parentName, parentContact, levelId, planType, dailyAmount, reviewOnly } = row;
  const { direction, status, enrolledOn, levelStartedAt } = row;
  const start = { surah: row.startSurah, ayah: row.startAyah };
  const plan = { levelId, planType, dailyAmount, reviewOnly, start, direction };
  return { id, circleId, name, gender, parentName, parentContact, ...plan, status, enrolledOn, levelStartedAt };
}

export function adjustmentOf(row: typeof adjustments.$inferSelect): AdjustmentEntry {
  const { id, date, kind, restart, reason, fromLevelName, toLevelName, teacherId } = row;
  const [pages, createdAt] = [toPages(row.units), row.createdAt.toISOString()];
  return { id, date, kind, pages, restart, reason, fromLevelName, toLevelName, teacherId, createdAt };
}

export interface Rung {
  id: string;
  name: string;
  sizePages: number;
  removed: boolean;
  isLast: boolean;
  next: Rung | null;
}

/** A facility's levels by id and in order, with the deleted ones that archived students still stand on. */
export async function readLadder(session: Session, facilityId: string): Promise<Map<string, Rung>> {
  const rows = await session.query<Pick<Rung, 'id' | 'name' | 'removed'> & { sizeUnits: number }>(
    'select id, name, size_units as "sizeUnits", removed from levels where facility_id = $1 order by sort_order',
    [facilityId],
  );
  const rungs = rows.map(({ id, name, sizeUnits, removed }): Rung => ({
    id,
    name,
    removed,
    sizePages: toPages(sizeUnits),
    isLast: false,
    next: null,
  }));
  rungs
    .filter(({ removed }) => !removed)
    .forEach((rung, index, inUse) =>
      Object.assign(rung, { next: inUse[index + 1] ?? null, isLast: !inUse[index + 1] }),
    );
  return new Map(rungs.map((rung) => [rung.id, rung]));
}

export const courseOfRow = (
  row: Pick<StudentRow, 'levelId' | 'planType' | 'dailyAmount' | 'reviewOnly'>,
  ladder: Map<string, Rung>,
  levelsFollow: Direction | null,
): Course => courseOf(row, ladder.get(row.levelId)!, levelsFollow);
