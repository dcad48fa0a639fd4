import type { Circle } from '@tasmee/contract';
import {
  ayahsOfAll,
  defaultStudentGender,
  isDailyAmount,
  ladderOf,
  NO_REVIEW,
  parseNumber,
  pathFor,
  placeStudent,
  rungAt,
  type Ayah,
  type Curriculum,
  type Details,
  type EditChange,
  type EnrolChange,
  type Gender,
  type Path,
  type PlanType,
} from '@tasmee/rules';
import type { FacilityDirectory } from '@/contexts/SessionContext';
import { plainNumber } from '@/services/i18n/format';
import { curriculumOf } from '@/services/records/judging';
import { NO_TICKS, ticksAfter, type Plan, type Ticks } from '@/services/records/placing';
import type { StudentFile } from '@/services/records/students';

export interface StudentValues extends Omit<Details, 'status' | 'gender' | 'dailyAmount'> {
  gender: Gender | null;
  dailyAmount: string;
  positionPages: string;
  /** These three follow from the rest while they are null. */
  levelId: string | null;
  start: Ayah | null;
  path: Path | null;
  ticks: Ticks;
}

/** About a page, for a plan whose amount is not yet typed. */
export const USUAL_AMOUNT: Record<PlanType, number> = { pages: 1, lines: 15, verses: 10 };

const UNPLACED = { start: null, path: null, ticks: NO_TICKS };

/** Where a beginner starts on a path, past any primers where the levels follow the mushaf. */
export const firstLevelOn = (path: Path, curriculum: Curriculum): string | null =>
  (rungAt(ladderOf(curriculum, path), 0)?.level ?? curriculum.levels[0])?.id ?? null;

export function newStudentValues(circle: Circle, directory: FacilityDirectory): StudentValues {
  const curriculum = curriculumOf(directory);
  return {
    circleId: circle.id,
    name: '',
    gender: defaultStudentGender(directory.facility.type, circle.audience),
    parentName: '',
    parentContact: '',
    planType: 'pages',
    dailyAmount: String(USUAL_AMOUNT.pages),
    reviewOnly: false,
    reviewPlan: NO_REVIEW,
    levelId: firstLevelOn(pathFor({}, undefined, curriculum), curriculum),
    positionPages: '0',
    ...UNPLACED,
  };
}

/** Those of the details that are given, as the form holds them. */
export function valuesOfDetails(details: Partial<Details> | EditChange): Partial<StudentValues> {
  const { circleId, name, gender, parentName, parentContact, planType, reviewOnly, reviewPlan } = details;
  const dailyAmount = details.dailyAmount && plainNumber(details.dailyAmount);
  const all = { circleId, name, gender, parentName, parentContact, planType, dailyAmount, reviewOnly, reviewPlan };
  return Object.fromEntries(Object.entries(all).filter(([, value]) => value !== undefined));
}

export const valuesOfStudent = (student: StudentFile) =>
  ({ ...valuesOfDetails(student), levelId: null, positionPages: '', ...UNPLACED }) as StudentValues;

/** An enrolment that was refused, to be put right. */
export function valuesOfEnrolment(enrolment: EnrolChange, curriculum: Curriculum): Partial<StudentValues> {
  const { levelId = null, start = null, direction, juzOrder = [], positionPages = 0, memorised } = enrolment;
  const implied = placeStudent({ ...enrolment, memorised: undefined }, curriculum)?.cameWith ?? [];
  return {
    ...valuesOfDetails(enrolment),
    levelId,
    start,
    path: direction ? { direction, juzOrder } : null,
    positionPages: plainNumber(positionPages),
    ticks: memorised ? ticksAfter(NO_TICKS, ayahsOfAll(implied), ayahsOfAll(memorised)) : NO_TICKS,
  };
}

export function detailsOf({ levelId, positionPages, start, path, ticks, ...details }: StudentValues) {
  return { ...details, dailyAmount: parseNumber(details.dailyAmount) };
}

/** The plan to preview with: what is typed, once that is a plan. */
export function planOf({ planType, dailyAmount, reviewOnly }: StudentValues): Plan {
  const typed = parseNumber(dailyAmount) ?? 0;
  return { planType, reviewOnly, dailyAmount: isDailyAmount(planType, typed) ? typed : USUAL_AMOUNT[planType] };
}

/** Whether the position in a level is a sum of pages, which the form must ask for. */
export const countsPages = (levelId: string | null, curriculum: Curriculum): boolean =>
  !ladderOf(curriculum, pathFor({}, undefined, curriculum)).find(({ level }) => level.id === levelId)?.stretch;

/** The form's placement as the rules take it. Pages that are no number count as none until the form is checked. */
export function wishOf({ levelId, start, path, positionPages }: StudentValues, asksPages: boolean) {
  const pages = asksPages ? Math.max(0, parseNumber(positionPages) ?? 0) : undefined;
  return { levelId: levelId ?? undefined, start: start ?? undefined, ...path, positionPages: pages };
}

type Contract = typeof import('@tasmee/contract');

export const studentSchema = ({ studentDetails, placeWish, checkPlan }: Contract) =>
  studentDetails.omit({ status: true }).extend(placeWish.shape).superRefine(checkPlan);
