import { amountToPages, DAILY_AMOUNT_RANGE, pagesToAmount, type PlanType } from './amounts';
import type { Ayah, Direction } from './mushaf/ayahs';
import { placeInLevels, startOfLevel } from './mushaf/juz';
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

/** A row that names a unit and no amount takes as much as the default plan, in its own unit. */
function amountFor(row: Listed, { planType, dailyAmount }: ListDefaults): number | undefined {
  if (row.dailyAmount !== undefined) return row.dailyAmount;
  if (!row.planType || !planType || dailyAmount === undefined || row.planType === planType) return dailyAmount;
  const amount = pagesToAmount(row.planType, amountToPages(planType, dailyAmount));
  return Math.max(DAILY_AMOUNT_RANGE[row.planType].min, row.planType === 'pages' ? amount : Math.round(amount));
}

/** Where levels follow the mushaf, a start position gives the level, and a level the start position. */
function placeFor(row: Listed, defaults: ListDefaults, { levels, levelsFollow }: Syllabus): Listed {
  const placed = levelsFollow && row.start && placeInLevels(levels, row.start, levelsFollow);
  if (placed && (row.levelId ?? placed.level.id) === placed.level.id)
    return { levelId: placed.level.id, positionPages: placed.positionPages };
  const levelId = row.levelId ?? defaults.levelId;
  const index = levels.findIndex(({ id }) => id === levelId);
  if (row.start || !levelsFollow || index < 0) return { levelId };
  return { levelId, start: startOfLevel(levels, index, levelsFollow) };
}

export function withListDefaults<Row extends Listed>(row: Row, defaults: ListDefaults, syllabus: Syllabus): Row {
  return {
    ...row,
    gender: row.gender ?? defaults.gender,
    planType: row.planType ?? defaults.planType,
    dailyAmount: amountFor(row, defaults),
    ...placeFor(row, defaults, syllabus),
  };
}
