import { amountToPages, DAILY_AMOUNT_RANGE, isDailyAmount, pagesToAmount, type PlanType } from './amounts';
import { readingOrder, type Ayah, type Direction } from './mushaf/ayahs';
import { juzOf, placeInLevels, startOfLevel } from './mushaf/juz';
import type { Gender } from './teaching';

/** What a teacher sets once for the rows of a class list that lack it. */
export interface ListDefaults {
  gender?: Gender;
  levelId?: string;
  planType?: PlanType;
  dailyAmount?: number;
}

interface Listed extends ListDefaults {
  start?: Ayah;
  positionPages?: number;
}

interface Syllabus {
  levels: readonly { id: string; sizePages: number }[];
  levelsFollow: Direction | null;
}

/** A row's amount without a unit is in the default one. Only pages come in fractions. */
function unitFor({ planType, dailyAmount }: Listed, defaults: ListDefaults): PlanType | undefined {
  if (planType || dailyAmount === undefined) return planType ?? defaults.planType;
  return [defaults.planType, Number.isInteger(dailyAmount) ? undefined : ('pages' as const)].find(
    (unit) => unit && isDailyAmount(unit, dailyAmount),
  );
}

/** Whether a row's own amount fits no unit, once the defaults are filled in. Such a row is left out alone. */
export const lacksUnit = (row: Listed, filled: Listed): boolean => row.dailyAmount !== undefined && !filled.planType;

export function firstAyahOfJuz(juz: number, direction: Direction): Ayah {
  const order = readingOrder(direction);
  // Going backward, Al-Fatihah stands before the path.
  let place = direction === 'backward' ? order.placeOf({ surah: 114, ayah: 1 }) : 0;
  while (juzOf(order.ayahAt(place)) !== juz) place++;
  return order.ayahAt(place);
}

/** A row that names a unit and no amount takes as much as the default plan, in its own unit. */
function amountFor(row: Listed, { planType, dailyAmount }: ListDefaults): number | undefined {
  if (row.dailyAmount !== undefined) return row.dailyAmount;
  if (!row.planType || !planType || dailyAmount === undefined || row.planType === planType) return dailyAmount;
  const amount = pagesToAmount(row.planType, amountToPages(planType, dailyAmount));
  return Math.max(DAILY_AMOUNT_RANGE[row.planType].min, row.planType === 'pages' ? amount : Math.round(amount));
}

/** Where levels follow the mushaf, a start position decides the level, and a level alone the start position. */
function placeFor(row: Listed, defaults: ListDefaults, { levels, levelsFollow }: Syllabus): Listed {
  const placed = levelsFollow && row.start && placeInLevels(levels, row.start, levelsFollow);
  if (placed) return { levelId: placed.level.id, positionPages: placed.positionPages };
  const levelId = row.levelId ?? defaults.levelId;
  const index = levels.findIndex(({ id }) => id === levelId);
  if (row.start || !levelsFollow || index < 0) return { levelId };
  return { levelId, start: startOfLevel(levels, index, levelsFollow) };
}

export function withListDefaults<Row extends Listed>(row: Row, defaults: ListDefaults, syllabus: Syllabus): Row {
  return {
    ...row,
    gender: row.gender ?? defaults.gender,
    planType: unitFor(row, defaults),
    dailyAmount: amountFor(row, defaults),
    ...placeFor(row, defaults, syllabus),
  };
}
