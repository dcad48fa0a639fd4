import { toUnits } from './amounts';

export const GRADING_MODES = ['quantity', 'quality', 'both'] as const;
export type GradingMode = (typeof GRADING_MODES)[number];

export const showsQuality = (mode: GradingMode): boolean => mode !== 'quantity';
export const showsQuantity = (mode: GradingMode): boolean => mode !== 'quality';

export interface Slips {
  mistakes: number;
  hesitations: number;
}

export interface Penalties {
  mistakePenalty: number;
  hesitationPenalty: number;
}

const toHundredths = (penalty: number) => Math.round(penalty * 100);
export const roundPenalty = (penalty: number): number => toHundredths(penalty) / 100;

/** 0–10, rounded half up to 0.5. A review longer than `gradePages` is graded on its slips in that many pages. */
export function qualityGrade(slips: Slips, penalties: Penalties, pages = 1, gradePages = 1): number {
  const graded = toUnits(gradePages);
  const units = Math.max(graded, toUnits(pages));
  const lost =
    slips.mistakes * toHundredths(penalties.mistakePenalty) +
    slips.hesitations * toHundredths(penalties.hesitationPenalty);
  const kept = Math.max(0, 1000 * units - lost * graded);
  return Math.floor((kept + 25 * units) / (50 * units)) / 2;
}

const GRADE_BANDS = [
  [9, 'excellent'],
  [8, 'veryGood'],
  [7, 'good'],
  [5, 'fair'],
  [0, 'weak'],
] as const;
export type GradeBand = (typeof GRADE_BANDS)[number][1];

/** Which customary word goes beside a grade. */
export const gradeBand = (grade: number): GradeBand => GRADE_BANDS.find(([least]) => grade >= least)![1];

/** Null on a day with no new pages planned. */
export function quantityPct(achievedPages: number, plannedPages: number): number | null {
  const planned = toUnits(plannedPages);
  return planned > 0 ? Math.min(100, (toUnits(achievedPages) * 100) / planned) : null;
}
