import type { PlanType } from '@tasmee/rules';

/** An amount as a teacher says it: whole lines and verses, and pages in quarters or else tenths. */
export function spokenAmount(planType: PlanType, amount: number): number {
  if (amount === 0 || (planType === 'pages' && Number.isInteger(amount * 4))) return amount;
  const steps = planType === 'pages' ? 10 : 1;
  return Math.max(1, Math.round(amount * steps)) / steps;
}
