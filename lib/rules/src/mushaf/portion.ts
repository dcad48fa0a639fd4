import { UNITS_PER_LINE, UNITS_PER_PAGE } from '../amounts';
import type { AyahSet } from './ayah-sets';
import { ayahAtIndex, startsPage, surahSpan, unitsOfSpan } from './ayahs';
import type { ReadingOrder } from './reading-order';

/** Where a portion may be taken from: a place in an order, and the ayahs that it may hold. */
export interface Opening {
  order: ReadingOrder;
  first: number;
  open: AyahSet;
}

export interface Extent {
  ayahs: number;
  units: number;
  /** It ends at a jump or a gap, so its weight is not held against the plan. */
  cutShort: boolean;
}

/** The portion that a teacher would set for `amount` units, making up what earlier ones left in `remainder`. */
export function extentOfUnits({ order, first, open }: Opening, amount: number, remainder = 0): Extent {
  const aim = Math.min(1.5 * amount, Math.max(0.5 * amount, amount + remainder));
  const wholePages = amount % UNITS_PER_PAGE === 0;
  const scrap = Math.min(amount, UNITS_PER_PAGE) / 3;
  const breakWorth = Math.min(UNITS_PER_LINE, amount / 4);

  let best = { ayahs: 0, units: 0, miss: Infinity };
  let [ayahs, unitsBefore] = [0, 0];
  for (const piece of order.run(open, first)) {
    const isLater = ayahs > 0;
    const pieceUnits = unitsOfSpan(piece);
    const maySplit =
      unitsOfSpan(surahSpan(ayahAtIndex(piece[0]).surah)) > amount && (!isLater || amount > UNITS_PER_PAGE);
    for (let end = maySplit ? piece[0] + 1 : piece[1]; end <= piece[1]; end++) {
      const taken = unitsOfSpan([piece[0], end]);
      const units = unitsBefore + taken;
      if (units - aim - breakWorth >= best.miss) return { ayahs: best.ayahs, units: best.units, cutShort: false };
      const isBreak = end === piece[1] || startsPage(end);
      const isBarred =
        (wholePages && !isBreak) || pieceUnits - taken < scrap || (isLater && taken < UNITS_PER_PAGE / 2);
      const miss = Math.abs(units - aim) - (isBreak ? breakWorth : 0);
      if ((end === piece[1] || !isBarred) && miss < best.miss) best = { ayahs: ayahs + end - piece[0], units, miss };
    }
    ayahs += piece[1] - piece[0];
    unitsBefore += pieceUnits;
  }
  return { ayahs: best.ayahs, units: best.units, cutShort: best.ayahs === ayahs };
}

/** Exactly `count` ayahs, or as many as come before a jump or a gap. */
export function extentOfAyahs({ order, first, open }: Opening, count: number): Extent {
  let [ayahs, units] = [0, 0];
  for (const [from, end] of order.run(open, first)) {
    const taken = Math.min(end - from, count - ayahs);
    ayahs += taken;
    units += unitsOfSpan([from, from + taken]);
    if (ayahs === count) break;
  }
  return { ayahs, units, cutShort: ayahs < count };
}
