import { toPages, toUnits, UNITS_PER_PAGE } from '../amounts';
import { AYAH_COUNT, readingOrder, type Ayah, type Direction } from './ayahs';
import table from './table.generated.json';

/** Going backward, Al-Fatihah's page comes before the levels begin, and the last level ends with Al-Baqarah. */
const unitsOutsideLevels = (direction: Direction) => (direction === 'backward' ? UNITS_PER_PAGE : 0);

export function juzOf(ayah: Ayah): number {
  const place = readingOrder('forward').placeOf(ayah);
  return table.juzStarts.filter((start) => start <= place).length;
}

/** The 30 juz at their true sizes, in the order that `direction` meets them. */
export function juzLevels(direction: Direction): { juz: number; sizePages: number }[] {
  const printed = readingOrder('forward');
  const levels = table.juzStarts.map((start, index) => {
    const units = printed.unitsBefore(table.juzStarts[index + 1] ?? AYAH_COUNT) - printed.unitsBefore(start);
    return { juz: index + 1, sizePages: toPages(units - (index === 0 ? unitsOutsideLevels(direction) : 0)) };
  });
  return direction === 'forward' ? levels : levels.reverse();
}

/** The level and pages done of a student about to recite `start`, where levels follow the mushaf. */
export function placeInLevels<Level extends { sizePages: number }>(
  levels: readonly Level[],
  start: Ayah,
  levelsFollow: Direction,
): { level: Level; positionPages: number } | null {
  const order = readingOrder(levelsFollow);
  let units = Math.max(0, order.unitsBefore(order.placeOf(start)) - unitsOutsideLevels(levelsFollow));
  for (const [index, level] of levels.entries()) {
    if (units < toUnits(level.sizePages) || index === levels.length - 1)
      return { level, positionPages: toPages(units) };
    units -= toUnits(level.sizePages);
  }
  return null;
}

/** The ayah at which a level begins, where levels follow the mushaf. */
export function startOfLevel(levels: readonly { sizePages: number }[], index: number, levelsFollow: Direction): Ayah {
  const order = readingOrder(levelsFollow);
  const before = levels.slice(0, index).reduce((units, level) => units + toUnits(level.sizePages), 0);
  return order.ayahAt(order.placeReaching(unitsOutsideLevels(levelsFollow) + before + 1));
}
