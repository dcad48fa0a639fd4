import type { Level } from '@tasmee/contract';
import { facilities, levels, students, type Session } from '@tasmee/db';
import { juzLevels, LIMITS, toUnits, type Direction } from '@tasmee/rules';
import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { changeFacility } from './change';
import { levelOf, readLevels } from './lists';

const JUZ = { en: 'Juz', ar: 'الجزء' };

const idsOf = (list: Level[]) => list.map(({ id }) => id);
const sizesOf = (list: { sizePages: number }[]) => list.map(({ sizePages }) => toUnits(sizePages));

const setLevelsFollow = ({ orm }: Session, facilityId: string, levelsFollow: Direction | null) =>
  orm.update(facilities).set({ levelsFollow }).where(eq(facilities.id, facilityId));

/** Numbers `ids` from 1. Once a level has moved they no longer trace the mushaf, and would misplace new students. */
async function renumber(tx: Session, facilityId: string, ids: string[]) {
  const moved = await tx.query(
    `update levels l set sort_order = n.place from unnest($2::uuid[]) with ordinality as n(id, place)
     where l.facility_id = $1 and l.id = n.id and l.sort_order <> n.place returning l.id`,
    [facilityId, ids],
  );
  if (moved.length > 0 || ids.length === 0) await setLevelsFollow(tx, facilityId, null);
}

export const levelHandlers = {
  listLevels: ({ database, caller }) => readLevels(database, caller.facility.id),

  createLevel: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { id, name, sizePages } = call.body;
      const list = await readLevels(tx, facility.id);
      const retried = list.find((level) => level.id === id);
      if (retried) return retried;
      if (list.length >= LIMITS.levels) throw new Refusal('too_many_levels');
      const fields = { id, facilityId: facility.id, order: list.length + 1, name, sizeUnits: toUnits(sizePages) };
      const [created] = await tx.orm.insert(levels).values(fields).onConflictDoNothing().returning();
      return levelOf(found(created));
    }),

  createJuzLevels: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { direction } = call.body;
      const preset = juzLevels(direction);
      const list = await readLevels(tx, facility.id);
      if (facility.levelsFollow === direction && isDeepStrictEqual(sizesOf(list), sizesOf(preset))) return list;
      if (list.length > 0) throw new Refusal('levels_exist');
      await tx.orm.insert(levels).values(
        preset.map(({ juz, sizePages }, index) => ({
          facilityId: facility.id,
          order: index + 1,
          name: `${JUZ[call.reader.locale]} ${juz}`,
          sizeUnits: toUnits(sizePages),
        })),
      );
      await setLevelsFollow(tx, facility.id, direction);
      return readLevels(tx, facility.id);
    }),

  orderLevels: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { ids } = call.body;
      const current = idsOf(await readLevels(tx, facility.id));
      if (ids.some((id) => !current.includes(id))) throw new Refusal('not_found');
      if (!isDeepStrictEqual([...ids].sort(), current.sort())) throw new Refusal('levels_changed');
      await renumber(tx, facility.id, ids);
      return readLevels(tx, facility.id);
    }),

  updateLevel: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const level = found((await readLevels(tx, facility.id)).find(({ id }) => id === call.params.id));
      const { id, name, sizePages } = { ...level, ...call.body };
      const fields = { name, sizeUnits: toUnits(sizePages) };
      return levelOf((await tx.orm.update(levels).set(fields).where(eq(levels.id, id)).returning())[0]!);
    }),

  deleteLevel: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const ids = idsOf(await readLevels(tx, facility.id));
      const id = found(ids.find((each) => each === call.params.id));
      const onIt = and(eq(students.facilityId, facility.id), eq(students.levelId, id), eq(students.status, 'active'));
      if (await tx.orm.$count(students, onIt)) throw new Refusal('level_in_use');
      await tx.orm.update(levels).set({ removed: true }).where(eq(levels.id, id));
      const remaining = ids.filter((each) => each !== id);
      await renumber(tx, facility.id, remaining);
    }),
} satisfies Handlers;
