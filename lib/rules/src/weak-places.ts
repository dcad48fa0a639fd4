import type { Day } from './days';
import { holdsIndex, type AyahSet } from './mushaf/ayah-sets';
import { indexOfAyah, isSameAyah } from './mushaf/ayahs';
import type { WeakPlace, WordMark } from './word-marks';

export interface TrackedWeakPlace extends WeakPlace {
  cleanPasses: number;
}

const CLEAN_PASSES_NEEDED = 2;

/** The weak places, in mushaf order, after a hearing that made `marks` and passed `passed`. */
export function weakPlacesAfter(
  places: readonly TrackedWeakPlace[],
  date: Day,
  marks: readonly WordMark[],
  passed: AyahSet,
): readonly TrackedWeakPlace[] {
  const isClean = (place: WeakPlace) =>
    holdsIndex(passed, indexOfAyah(place)) && !marks.some((mark) => isSameAyah(mark, place));
  if (marks.length === 0 && !places.some(isClean)) return places;

  const byIndex = new Map<number, TrackedWeakPlace>();
  for (const place of places) {
    const after = isClean(place) ? { ...place, cleanPasses: place.cleanPasses + 1 } : place;
    if (after.cleanPasses < CLEAN_PASSES_NEEDED) byIndex.set(indexOfAyah(place), after);
  }
  for (const { surah, ayah, word } of marks) {
    const index = indexOfAyah({ surah, ayah });
    const words = [...new Set([...(byIndex.get(index)?.words ?? []), word])].sort((a, b) => a - b);
    byIndex.set(index, { surah, ayah, words, lastMarkedOn: date, cleanPasses: 0 });
  }
  return [...byIndex].sort(([a], [b]) => a - b).map(([, place]) => place);
}
