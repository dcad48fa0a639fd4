import { toUnits } from './amounts';
import { unitsOfSet, type AyahSet } from './mushaf/ayah-sets';
import { AYAH_COUNT } from './mushaf/ayahs';
import { juzSpan } from './mushaf/juz';
import { FATIHAH, isPlainPath, orderOf, pathKey, type Path, type PathDefaults } from './mushaf/paths';

export interface LevelFacts {
  id: string;
  name: string;
  sizePages: number;
  juz: number | null;
  primer: boolean;
  /** Deleted, and kept for the archived students who were on it. */
  removed?: boolean;
}

/** A facility's levels, in order, and its default path. Keep one `levels` array for as long as it holds. */
export interface Curriculum extends PathDefaults {
  levels: readonly LevelFacts[];
}

/** The places of a path from `first` up to `end`. */
export interface Stretch {
  first: number;
  end: number;
  ayahs: AyahSet;
}

/** A level as it is on one path. */
export interface Rung {
  level: LevelFacts;
  units: number;
  /** Null where the position is a sum of pages. */
  stretch: Stretch | null;
}

export const countedRung = (level: LevelFacts): Rung => ({ level, units: toUnits(level.sizePages), stretch: null });

function cutPath(levels: readonly LevelFacts[], path: Path): Rung[] {
  const order = orderOf(path);
  const completing = (level: LevelFacts) => order.placeCompleting(juzSpan(level.juz!));
  const byCompletion = levels.filter(({ juz }) => juz !== null).sort((a, b) => completing(a) - completing(b));
  const isPreset = byCompletion.length > 0;
  let first = isPlainPath(path, 'forward') ? 0 : FATIHAH[0]![1];
  let units = order.unitsBefore(first);

  return levels.map((listed) => {
    const level = listed.juz === null ? listed : byCompletion.shift()!;
    if (level.primer || first === AYAH_COUNT || (isPreset && level.juz === null)) return countedRung(level);
    units += toUnits(level.sizePages);
    const end = isPreset ? completing(level) : Math.max(first + 1, order.placeNearest(units));
    const stretch = { first, end, ayahs: order.ayahsBetween(first, end) };
    first = end;
    return { level, units: unitsOfSet(stretch.ayahs), stretch };
  });
}

const ladders = new WeakMap<readonly LevelFacts[], Map<string, Rung[]>>();

/** The levels in use, in the order in which a student on `path` climbs them. */
export function ladderOf({ levels, levelsFollow }: Curriculum, path: Path): readonly Rung[] {
  const known = ladders.get(levels) ?? ladders.set(levels, new Map()).get(levels)!;
  const key = levelsFollow ? pathKey(path) : '';
  if (!known.has(key)) {
    const inUse = levels.filter(({ removed }) => !removed);
    known.set(key, levelsFollow ? cutPath(inUse, path) : inUse.map(countedRung));
  }
  return known.get(key)!;
}

/** The rung that holds a place of the path. Before the first or past the last, it is the nearest. */
export const rungAt = (ladder: readonly Rung[], place: number): Rung | undefined =>
  ladder.find(({ stretch }) => stretch && place < stretch.end) ?? ladder.findLast(({ stretch }) => stretch);
