import { UNITS_PER_PAGE } from './amounts';
import { dayNumber, type Day } from './days';
import { LIMITS } from './limits';
import { holdsIndex, intersection, unitsOfSet } from './mushaf/ayah-sets';
import { indexOfAyah, PAGE_COUNT, pageOf, pageSpan, passageOfSpan, type Passage } from './mushaf/ayahs';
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

/** A page as a review: the run of its memorised ayahs that holds a weak place, or else the first. Null with none. */
export function reviewOfPage({ memorised, weakPlaces }: Tally, page: number): Passage | null {
  const runs = intersection([pageSpan(page)], memorised);
  const run = runs.find((span) => weakPlaces.some((place) => holdsIndex([span], indexOfAyah(place)))) ?? runs[0];
  return run ? passageOfSpan(run) : null;
}
