import { amountToPages, DAILY_AMOUNT_RANGE, isDailyAmount, pagesToAmount, type PlanType } from './amounts';
import type { Curriculum } from './levels';
import { ayahsOfAll, holdsAll, passagesOf, union, without } from './mushaf/ayah-sets';
import { indexOfAyah, surahSpan, type Ayah, type Passage } from './mushaf/ayahs';
import { juzSpan } from './mushaf/juz';
import { ayahsBefore, FATIHAH, NAMED_PATHS, orderOf, pathFor, type Path } from './mushaf/paths';
import { placeStudent, type PlaceWish } from './placement';
import type { Gender } from './teaching';

/** What a teacher sets once for the rows of a class list that lack it. */
export interface ListDefaults {
  gender?: Gender;
  levelId?: string;
  planType?: PlanType;
  dailyAmount?: number;
}

type Listed = ListDefaults & PlaceWish;

/** A row's amount without a unit is in the default one. Only pages come in fractions. */
function unitFor({ planType, dailyAmount }: Listed, defaults: ListDefaults): PlanType | undefined {
  if (planType || dailyAmount === undefined) return planType ?? defaults.planType;
  return [defaults.planType, Number.isInteger(dailyAmount) ? undefined : ('pages' as const)].find(
    (unit) => unit && isDailyAmount(unit, dailyAmount),
  );
}

/** Whether a row's own amount fits no unit, once the defaults are filled in. Such a row is left out alone. */
export const lacksUnit = (row: Listed, filled: Listed): boolean => row.dailyAmount !== undefined && !filled.planType;

/** Where a path enters a juz. Al-Fatihah opens every path, so it enters juz 1 only where Al-Baqarah follows it. */
export function firstAyahOfJuz(juz: number, path: Path): Ayah {
  const order = orderOf(path);
  const place = order.firstIn(without([juzSpan(juz)], FATIHAH))!;
  return order.ayahAt(juz === 1 && place === FATIHAH[0]![1] ? 0 : place);
}

/** A row that names a unit and no amount takes as much as the default plan, in its own unit. */
function amountFor(row: Listed, { planType, dailyAmount }: ListDefaults): number | undefined {
  if (row.dailyAmount !== undefined) return row.dailyAmount;
  if (!row.planType || !planType || dailyAmount === undefined || row.planType === planType) return dailyAmount;
  const amount = pagesToAmount(row.planType, amountToPages(planType, dailyAmount));
  return Math.max(DAILY_AMOUNT_RANGE[row.planType].min, row.planType === 'pages' ? amount : Math.round(amount));
}

/**
 * A list names what is memorised in short. The student is on the path that leads through most of it to their start.
 * Where none leads there without a gap, it is what they know beside the path before their start.
 */
function completeMemorised(row: Listed, listed: readonly Passage[], curriculum: Curriculum): PlaceWish {
  const { start } = row;
  const known = union(ayahsOfAll(listed), FATIHAH, start ? [[surahSpan(start.surah)[0], indexOfAyah(start)]] : []);
  if (!start) return { memorised: passagesOf(known) };
  const paths = [pathFor(row, start, curriculum), ...(row.direction ? [] : Object.values(NAMED_PATHS))];
  const [path] = paths
    .filter((each) => holdsAll(known, ayahsBefore(each, start)))
    .sort((a, b) => orderOf(b).placeOf(start) - orderOf(a).placeOf(start));
  if (path) return { ...path, memorised: passagesOf(known) };
  const before = placeStudent({ ...row, memorised: undefined }, curriculum)?.cameWith ?? [];
  return { memorised: passagesOf(union(known, ayahsOfAll(before))) };
}

/** Where levels follow the mushaf, whatever a row says of its place decides its level, and a level alone its start. */
function placeFor(row: Listed, defaults: ListDefaults, curriculum: Curriculum): PlaceWish {
  const follows = curriculum.levelsFollow !== null;
  const placesItself = follows && (row.start ?? row.memorised ?? row.direction) !== undefined;
  const levelled = { ...row, levelId: row.levelId ?? (placesItself ? undefined : defaults.levelId) };
  const wish = { ...levelled, ...(row.memorised && completeMemorised(levelled, row.memorised, curriculum)) };
  const placed = follows && (wish.levelId || placesItself) && placeStudent(wish, curriculum);
  if (!placed) return wish;
  const { levelId, start, direction, juzOrder } = placed;
  return { ...wish, levelId, start, direction, juzOrder };
}

export function withListDefaults<Row extends Listed>(row: Row, defaults: ListDefaults, curriculum: Curriculum): Row {
  return {
    ...row,
    ...placeFor(row, defaults, curriculum),
    gender: row.gender ?? defaults.gender,
    planType: unitFor(row, defaults),
    dailyAmount: amountFor(row, defaults),
  };
}
