import { UNITS_PER_PAGE } from './amounts';
import { dayNumber, type Day } from './days';
import { LIMITS } from './limits';
import { intersection, unitsOfSet } from './mushaf/ayah-sets';
import { PAGE_COUNT, pageOf, pageSpan } from './mushaf/ayahs';
import { HEARD_DAYS_KEPT, type Tally } from './tally';

export interface MappedPage {
  /** The share of it that is memorised, 0–1. */
  memorised: number;
  /** Null if it was not passed within `MAP_DAYS`. */
  daysSinceHeard: number | null;
  weak: boolean;
}

/** As far back as every phone knows. */
export const MAP_DAYS = LIMITS.recordDays + HEARD_DAYS_KEPT;

/** The mushaf's pages in order, as one student knows them. */
export function pageMap({ memorised, heard, weakPlaces }: Tally, today: Day): MappedPage[] {
  const weak = new Set(weakPlaces.map(pageOf));
  const pages = Array.from({ length: PAGE_COUNT }, (_, index): MappedPage => ({
    memorised: unitsOfSet(intersection([pageSpan(index + 1)], memorised)) / UNITS_PER_PAGE,
    daysSinceHeard: null,
    weak: weak.has(index + 1),
  }));
  for (const [day, first, last] of heard) {
    const age = Math.max(0, dayNumber(today) - day);
    if (age <= MAP_DAYS) for (const page of pages.slice(first - 1, last)) page.daysSinceHeard = age;
  }
  return pages;
}
