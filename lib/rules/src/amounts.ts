/** Amounts are counted in whole units, of which a line and a verse are exact multiples: floats would drift. */
export const UNITS_PER_PAGE = 300;
export const UNITS_PER_LINE = 20;
export const UNITS_PER_VERSE = 30;

export const PLAN_TYPES = ['pages', 'lines', 'verses'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

const UNITS_PER: Record<PlanType, number> = { pages: UNITS_PER_PAGE, lines: UNITS_PER_LINE, verses: UNITS_PER_VERSE };

export const DAILY_AMOUNT_RANGE: Record<PlanType, { min: number; max: number }> = {
  pages: { min: 0.25, max: 20 },
  lines: { min: 4, max: 300 },
  verses: { min: 3, max: 200 },
};

export const toUnits = (pages: number): number => Math.round(pages * UNITS_PER_PAGE);
export const toPages = (units: number): number => units / UNITS_PER_PAGE;
export const roundPages = (pages: number): number => toPages(toUnits(pages));

/** An amount in a plan's own unit, as pages. Verses take the estimate of ten to a page. */
export const amountToPages = (planType: PlanType, amount: number): number =>
  toPages(Math.round(amount * UNITS_PER[planType]));

export const pagesToAmount = (planType: PlanType, pages: number): number => toUnits(pages) / UNITS_PER[planType];

export function isDailyAmount(planType: PlanType, amount: number): boolean {
  const { min, max } = DAILY_AMOUNT_RANGE[planType];
  return amount >= min && amount <= max && (planType === 'pages' || Number.isInteger(amount));
}

/** The same daily amount in another unit, as near as a plan allows. */
export function convertDailyAmount(amount: number, from: PlanType, to: PlanType): number {
  const exact = pagesToAmount(to, amountToPages(from, amount));
  const { min, max } = DAILY_AMOUNT_RANGE[to];
  return Math.min(max, Math.max(min, to === 'pages' ? exact : Math.round(exact)));
}

/** An amount as a teacher says it: whole lines and verses, and pages in quarters or else tenths. */
export function spokenAmount(planType: PlanType, amount: number): number {
  if (amount === 0 || (planType === 'pages' && Number.isInteger(amount * 4))) return amount;
  const steps = planType === 'pages' ? 10 : 1;
  return Math.max(1, Math.round(amount * steps)) / steps;
}
