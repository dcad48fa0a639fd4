import { PAGES } from './text';

export interface PageState {
  /** The share of the page, from 0 to 1. */
  memorised: number;
  daysSinceHeard: number | null;
  weak: boolean;
}

export const SHADES = ['fresh', 'ageing', 'stale', 'partial', 'weak', 'unlearnt'] as const;
export type Shade = (typeof SHADES)[number];

export const FRESH_DAYS = 7;
export const STALE_DAYS = 30;

export function shadeOf({ memorised, daysSinceHeard, weak }: PageState): Shade {
  if (weak) return 'weak';
  if (memorised === 0) return 'unlearnt';
  if (memorised < 1) return 'partial';
  if (daysSinceHeard === null || daysSinceHeard > STALE_DAYS) return 'stale';
  return daysSinceHeard > FRESH_DAYS ? 'ageing' : 'fresh';
}

const JUZ_COUNT = 30;

/** As the print heads its pages: twenty to a juz, with the spare ones in the first and the last. */
export const juzOfPage = (page: number): number => Math.min(JUZ_COUNT, Math.max(1, Math.ceil((page - 1) / 20)));

export const JUZ_PAGES = Array.from({ length: JUZ_COUNT }, (): number[] => []);
for (const page of PAGES) JUZ_PAGES[juzOfPage(page) - 1]!.push(page);
