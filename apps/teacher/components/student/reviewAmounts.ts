import { PAGES_PER_HIZB, PAGES_PER_JUZ, parseNumber, type ReviewPlan } from '@tasmee/rules';
import type { Wording } from '@/hooks/useText';
import { plainNumber } from '@/services/i18n/format';

export const REVIEW_UNITS = ['pages', 'hizb', 'juz'] as const;
type ReviewUnit = (typeof REVIEW_UNITS)[number];

const PAGES_PER: Record<ReviewUnit, number> = { pages: 1, hizb: PAGES_PER_HIZB, juz: PAGES_PER_JUZ };

export interface ReviewAmount {
  typed: string;
  unit: ReviewUnit;
}

/** In the largest unit that leaves a whole number. */
export function amountOf(pages: number): ReviewAmount {
  const unit = REVIEW_UNITS.findLast((each) => pages > 0 && pages % PAGES_PER[each] === 0) ?? 'pages';
  return { typed: plainNumber(pages / PAGES_PER[unit]), unit };
}

export function pagesOfAmount({ typed, unit }: ReviewAmount): number | null {
  const amount = parseNumber(typed);
  return amount === null ? null : amount * PAGES_PER[unit];
}

/** "Recent 5 pages · Older 1 hizb" */
export function reviewPlanText({ t, format }: Wording, { recentPages, olderPages }: ReviewPlan): string {
  function part(kind: 'recent' | 'older', pages: number) {
    const { typed, unit } = amountOf(pages);
    const amount = unit === 'pages' ? format.amount(unit, pages) : t(`mushaf.${unit}Count`, { count: Number(typed) });
    return pages > 0 && `${t(`recitation.short_${kind}`)}: ${amount}`;
  }
  return format.line(part('recent', recentPages), part('older', olderPages)) || t('student.noReview');
}
