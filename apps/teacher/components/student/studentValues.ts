import type { Circle } from '@tasmee/contract';
import {
  defaultDirection,
  defaultStudentGender,
  parseNumber,
  placeInLevels,
  type Ayah,
  type Direction,
  type Gender,
  type PlanType,
} from '@tasmee/rules';
import type { FacilityDirectory } from '@/contexts/SessionContext';
import { plainNumber } from '@/services/i18n/format';
import type { StudentFile } from '@/services/records/students';

export interface StudentValues {
  circleId: string;
  name: string;
  gender: Gender | null;
  parentName: string;
  parentContact: string;
  levelId: string | null;
  start: Ayah;
  direction: Direction;
  positionPages: string;
  planType: PlanType;
  dailyAmount: string;
  reviewOnly: boolean;
}

/** What each plan's amount starts as: about a page. */
export const USUAL_AMOUNT: Record<PlanType, string> = { pages: '1', lines: '15', verses: '10' };

/** The values that follow from a start position. */
export function startingAt(start: Ayah, { facility: { levelsFollow }, levels }: FacilityDirectory) {
  const placed = levelsFollow && placeInLevels(levels, start, levelsFollow);
  return {
    start,
    direction: defaultDirection(start, levelsFollow),
    ...(placed && { levelId: placed.level.id, positionPages: plainNumber(placed.positionPages) }),
  };
}

export function newStudentValues(circle: Circle, directory: FacilityDirectory): StudentValues {
  const { facility, levels } = directory;
  return {
    circleId: circle.id,
    name: '',
    gender: defaultStudentGender(facility.type, circle.audience),
    parentName: '',
    parentContact: '',
    levelId: levels[0]?.id ?? null,
    positionPages: '0',
    planType: 'pages',
    dailyAmount: USUAL_AMOUNT.pages,
    reviewOnly: false,
    ...startingAt({ surah: facility.levelsFollow === 'forward' ? 1 : 114, ayah: 1 }, directory),
  };
}

export function valuesOfStudent(student: StudentFile): StudentValues {
  const { circleId, name, gender, parentName, parentContact, levelId, start, direction, planType, reviewOnly } =
    student;
  const kept = { circleId, name, gender, parentName, parentContact, levelId, start, direction, planType, reviewOnly };
  return { ...kept, positionPages: '', dailyAmount: plainNumber(student.dailyAmount) };
}

/** The pages that a start position fills in are shown rounded, and sent exact. */
export function openingPages(
  { start, levelId, positionPages }: StudentValues,
  { facility, levels }: FacilityDirectory,
) {
  const placed = facility.levelsFollow && placeInLevels(levels, start, facility.levelsFollow);
  const untouched = placed && placed.level.id === levelId && plainNumber(placed.positionPages) === positionPages;
  return untouched ? placed.positionPages : parseNumber(positionPages);
}

/** Only what was changed, so that saving does not undo what someone else changed meanwhile. */
export function changesBetween(before: StudentValues, after: StudentValues) {
  const changed = Object.entries(after).filter(([name, value]) => value !== before[name as keyof StudentValues]);
  const { positionPages: _, ...changes } = Object.fromEntries(changed) as Partial<StudentValues>;
  const plan = { planType: after.planType, dailyAmount: parseNumber(after.dailyAmount) };
  return {
    ...changes,
    ...((changes.planType ?? changes.dailyAmount) !== undefined && plan),
    ...(changes.levelId && { positionPages: parseNumber(after.positionPages) }),
  };
}
