import type { Level } from '@tasmee/contract';
import { facilities, levels, students, type Session } from '@tasmee/db';
import { juzLevels, keepsJuz, keepsMushafOrder, LIMITS, toUnits } from '@tasmee/rules';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { changeFacility } from './change';
import { readLevels } from './lists';

const JUZ = { en: 'Juz', ar: 'الجزء' };

const idsOf = (list: Level[]) => list.map(({ id }) => id);

const isQuran = ({ primer }: Level) => !primer;

/** Every change to the list of levels ends here, with `after` in its new order. */
async function saveLevels(tx: Session, facilityId: string, before: Level[], after: Level[]): Promise<Level[]> {
  const preset = keepsJuz(before, after);
  const rows = after.map(({ id, name, sizePages, primer, juz }, index) => ({
    id,
    facilityId,
    name,
    primer,
    order: index + 1,
    sizeUnits: toUnits(sizePages),
    juz: preset ? juz : null,
  }));
  const stored = new Map(before.map((level) => [level.id, level]));
  for (const [index, row] of rows.entries()) {
    const level = stored.get(row.id);
    if (!level) found((await tx.orm.insert(levels).values(row).onConflictDoNothing().returning())[0]);
    else if (level !== after[index] || level.order !== row.order || level.juz !== row.juz)
      await tx.orm.update(levels).set(row).where(eq(levels.id, row.id));
  }
  if (!keepsMushafOrder(before, after))
    await tx.orm.update(facilities).set({ levelsFollow: null }).where(eq(facilities.id, facilityId));
  return readLevels(tx, facilityId);
}

async function editLevel(tx: Session, facilityId: string, list: Level[], id: string, edit: Partial<Level>) {
  const index = list.findIndex((level) => level.id === id);
  const edited = { ...found(list[index]), ...edit };
  return (await saveLevels(tx, facilityId, list, list.with(index, edited)))[index]!;
}

export const levelHandlers = {
  listLevels: ({ database, caller }) => readLevels(database, caller.facility.id),

  createLevel: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { id = randomUUID(), ...fields } = call.body;
      const list = await readLevels(tx, facility.id);
      if (idsOf(list).includes(id)) return editLevel(tx, facility.id, list, id, fields);
      if (list.length >= LIMITS.levels) throw new Refusal('too_many_levels');
      const leads = fields.primer && facility.levelsFollow && list.some(isQuran);
      const index = leads ? list.findIndex(isQuran) : list.length;
      const level = { id, facilityId: facility.id, order: index + 1, juz: null, primer: false, ...fields };
      return (await saveLevels(tx, facility.id, list, list.toSpliced(index, 0, level)))[index]!;
    }),

  createJuzLevels: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const { direction, juzOrder = [] } = call.body;
      const list = await readLevels(tx, facility.id);
      const retried = facility.levelsFollow === direction && list.some(({ juz }) => juz !== null);
      if (!retried && list.some(isQuran)) throw new Refusal('levels_exist');
      await tx.orm.update(facilities).set({ levelsFollow: direction, juzOrder }).where(eq(facilities.id, facility.id));
      if (retried) return list;
      await tx.orm.insert(levels).values(
        juzLevels(direction).map(({ juz, sizePages }, index) => ({
          facilityId: facility.id,
          order: list.length + index + 1,
          name: `${JUZ[call.reader.locale]} ${juz}`,
          sizeUnits: toUnits(sizePages),
          juz,
        })),
      );
      return readLevels(tx, facility.id);
    }),

  orderLevels: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const list = await readLevels(tx, facility.id);
      const ordered = call.body.ids.map((id) => found(list.find((level) => level.id === id)));
      if (!isDeepStrictEqual(idsOf(ordered).sort(), idsOf(list).sort())) throw new Refusal('levels_changed');
      return saveLevels(tx, facility.id, list, ordered);
    }),

  updateLevel: (call) =>
    changeFacility(call, async (tx, { facility }) =>
      editLevel(tx, facility.id, await readLevels(tx, facility.id), call.params.id, call.body),
    ),

  deleteLevel: (call) =>
    changeFacility(call, async (tx, { facility }) => {
      const list = await readLevels(tx, facility.id);
      const { id } = found(list.find((level) => level.id === call.params.id));
      const onIt = and(eq(students.facilityId, facility.id), eq(students.levelId, id), eq(students.status, 'active'));
      if (await tx.orm.$count(students, onIt)) throw new Refusal('level_in_use');
      await tx.orm.update(levels).set({ removed: true, juz: null }).where(eq(levels.id, id));
      const remaining = list.filter((level) => level.id !== id);
      await saveLevels(tx, facility.id, list, remaining);
    }),
} satisfies Handlers;
