import { toPages, toUnits, UNITS_PER_PAGE } from './amounts';
import {
  ayahsOf,
  holdsAll,
  holdsIndex,
  pagesOfSet,
  unitsOfSet,
  WHOLE_QURAN,
  without,
  type AyahSet,
} from './mushaf/ayah-sets';
import {
  AYAH_COUNT,
  indexOfAyah,
  startsPage,
  surahSpan,
  unitsOfSpan,
  type Ayah,
  type Direction,
  type Passage,
} from './mushaf/ayahs';
import { HIZB_SPANS, PAGES_PER_HIZB, PAGES_PER_JUZ } from './mushaf/juz';
import { FATIHAH, orderOf, readingOrder } from './mushaf/paths';
import { extentOfAyahs, extentOfUnits, type Extent, type Opening } from './mushaf/portion';
import { ReadingOrder, surahPieces } from './mushaf/reading-order';
import type { ReviewKind } from './records';
import type { ReviewPlan } from './students';
import type { Tally } from './tally';

/** Where older review has got to. */
export interface Round {
  /** The last ayah passed or stepped over, or null where a round is about to begin. */
  last: Ayah | null;
  direction: Direction;
  done: number;
}

export interface ReviewPortion extends Passage {
  pages: number;
}
export type ReviewPortions = Record<ReviewKind, ReviewPortion | null>;

type Learnt = Pick<Tally, 'memorised' | 'bookmark'>;

export const NO_REVIEW: ReviewPlan = { recentPages: 0, olderPages: 0 };

export const isHafiz = ({ memorised }: Pick<Tally, 'memorised'>): boolean => holdsAll(memorised, WHOLE_QURAN);

/** A range with its true weight, which is what a review of it counts for. */
export const reviewPortionOf = ({ from, to }: Passage): ReviewPortion => ({
  from,
  to,
  pages: pagesOfSet(ayahsOf({ from, to })),
});

/** The place of the last ayah passed or, where no lesson has been, of the one that leads into the next. */
function lastLearntPlace({ memorised, bookmark }: Learnt, order: ReadingOrder): number | null {
  const { last, next } = bookmark;
  if (last && holdsIndex(memorised, indexOfAyah(last))) return order.placeOf(last);
  const place = (next ? order.placeOf(next) : AYAH_COUNT) - 1;
  return place >= FATIHAH[0]![1] ? place : null;
}

/** The latest `pages` learnt, reaching back over no jump or gap, from the start of a page or surah if one is near. */
function recentPortion(learnt: Learnt, pages: number): ReviewPortion | null {
  const order = orderOf(learnt.bookmark);
  const last = pages > 0 && !isHafiz(learnt) ? lastLearntPlace(learnt, order) : null;
  if (last === null) return null;
  const aim = toUnits(pages);
  const breakWorth = Math.min(UNITS_PER_PAGE / 2, aim / 4);
  let best = { ayahs: 0, miss: Infinity };
  let [ayahs, units] = [0, 0];
  for (const [first, end] of order.run(learnt.memorised, last, -1)) {
    for (let index = end - 1; index >= first && units - aim - breakWorth < best.miss; index--) {
      ayahs++;
      units += unitsOfSpan([index, index + 1]);
      const miss = Math.abs(units - aim) - (index === first || startsPage(index) ? breakWorth : 0);
      if (miss < best.miss) best = { ayahs, miss };
    }
    if (units - aim - breakWorth >= best.miss) break;
  }
  return best.ayahs > 0 ? reviewPortionOf(order.passage(last + 1 - best.ayahs, last + 1)) : null;
}

/** What older review goes round. Al-Fatihah comes up only together with Al-Baqarah. */
function roundAyahs(learnt: Learnt, recent: Passage | null): AyahSet {
  const ayahs = without(learnt.memorised, recent ? ayahsOf(recent) : []);
  return holdsIndex(ayahs, surahSpan(2)[0]) ? ayahs : without(ayahs, FATIHAH);
}

const roundOrders: Partial<Record<Direction, { order: ReadingOrder; hizbEnds: number[] }>> = {};

function roundOrder(direction: Direction) {
  if (!roundOrders[direction]) {
    const order =
      direction === 'forward' ? readingOrder('forward') : new ReadingOrder(surahPieces(WHOLE_QURAN[0]!).reverse());
    const hizbEnds = HIZB_SPANS.map((span) => order.placeCompleting(span)).sort((a, b) => a - b);
    roundOrders[direction] = { order, hizbEnds };
  }
  return roundOrders[direction];
}

/** Where the round goes on, or null if nothing of it is left. */
function placeInRound({ last, direction }: Round, ayahs: AyahSet): number | null {
  const { order } = roundOrder(direction);
  return order.firstIn(ayahs, last ? order.placeOf(last) + 1 : 0);
}

function olderExtent(opening: Opening, direction: Direction, pages: number): Extent {
  if (pages % PAGES_PER_HIZB !== 0) return extentOfUnits(opening, toUnits(pages));
  const { order, first } = opening;
  // The tail of a hizb goes with the next one, and is no day's work by itself.
  const least = order.unitsBefore(first) + (PAGES_PER_HIZB * UNITS_PER_PAGE) / 4;
  const ends = roundOrder(direction).hizbEnds.filter((end) => order.unitsBefore(end) >= least);
  return extentOfAyahs(opening, (ends[pages / PAGES_PER_HIZB - 1] ?? AYAH_COUNT) - first);
}

/** The portions of `pages` that are left of the round, or those of a new one if none is. */
function* restOfRound(round: Round, ayahs: AyahSet, pages: number): Generator<ReviewPortion, void> {
  const { order } = roundOrder(round.direction);
  let first = pages > 0 ? (placeInRound(round, ayahs) ?? order.firstIn(ayahs)) : null;
  while (first !== null) {
    const extent = olderExtent({ order, first, open: ayahs }, round.direction, pages);
    yield { ...order.passage(first, first + extent.ayahs), pages: toPages(extent.units) };
    first = order.firstIn(ayahs, first + extent.ayahs);
  }
}

export function nextReviews(tally: Tally, plan: ReviewPlan): ReviewPortions {
  const recent = recentPortion(tally, plan.recentPages);
  if (tally.givenReview) return { recent, older: reviewPortionOf(tally.givenReview) };
  if (plan.olderPages === 0) return { recent, older: null };
  return { recent, older: restOfRound(tally.round, roundAyahs(tally, recent), plan.olderPages).next().value ?? null };
}

/**
 * The round after `range` was passed. It steps over a gap, or closes, there and then: otherwise it would trail the
 * recent part, taking only the ayahs that drop out of it each day.
 */
export function roundAfter(round: Round, range: Passage, learnt: Learnt, recentPages: number): Round {
  const ayahs = roundAyahs(learnt, recentPortion(learnt, recentPages));
  const { from, to } = range;
  const direction = from.surah === to.surah ? round.direction : from.surah < to.surah ? 'forward' : 'backward';
  const hadRunOut = round.last !== null && placeInRound(round, ayahs) === null;
  const moved = { last: to, direction, done: round.done + Number(hadRunOut) };
  const next = placeInRound(moved, ayahs);
  if (next !== null) return { ...moved, last: roundOrder(direction).order.ayahAt(next - 1) };
  return { last: null, direction, done: moved.done + Number(ayahs.length > 0) };
}

/** How far the round has come, and the lessons left in it. Null where there is none. */
export function roundProgress(tally: Tally, plan: ReviewPlan): { progressPct: number; lessonsLeft: number } | null {
  const ayahs = roundAyahs(tally, recentPortion(tally, plan.recentPages));
  const left = [...restOfRound(tally.round, ayahs, plan.olderPages)];
  if (left.length === 0) return null;
  const unitsLeft = left.reduce((sum, { pages }) => sum + toUnits(pages), 0);
  return { progressPct: 100 - (100 * unitsLeft) / unitsOfSet(ayahs), lessonsLeft: left.length };
}

/** "Everything once in 9 lessons". */
export const lessonsInRound = (tally: Tally, plan: ReviewPlan): number =>
  roundProgress({ ...tally, round: { ...tally.round, last: null } }, plan)?.lessonsLeft ?? 0;

const RECENT_LESSONS = 5;
const ROUND_LESSONS = 15;
const USUAL_OLDER_PAGES = [1, 2, 3, 5, PAGES_PER_HIZB, PAGES_PER_JUZ];

/** About a week's new lessons, and the rest once in about fifteen, up to a juz a day. */
export function suggestedReviewPlan(tally: Tally, dailyPages: number): ReviewPlan {
  const recentPages = isHafiz(tally) ? 0 : Math.min(PAGES_PER_HIZB, Math.ceil(RECENT_LESSONS * dailyPages));
  const rest = pagesOfSet(roundAyahs(tally, recentPortion(tally, recentPages)));
  return { recentPages, olderPages: USUAL_OLDER_PAGES.find((pages) => pages * ROUND_LESSONS >= rest) ?? PAGES_PER_JUZ };
}
