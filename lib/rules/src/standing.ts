import { toPages, toUnits } from './amounts';
import { rungsFrom, type Course } from './course';
import { lessonStart, portionOfAmount } from './lessons';
import type { LevelFacts, Rung } from './levels';
import {
  countAyahs,
  holdsAll,
  intersection,
  pagesOfSet,
  unitsOfSet,
  WHOLE_QURAN,
  without,
  type AyahSet,
} from './mushaf/ayah-sets';
import type { Passage } from './mushaf/ayahs';
import { orderOf } from './mushaf/paths';
import { isHafiz, nextReviews, roundProgress, type ReviewPortions } from './review';
import type { Tally } from './tally';

export interface Standing {
  positionPages: number;
  /** The level's size for this student. */
  levelPages: number;
  /** The level's ayahs in the student's order, where levels follow the mushaf. */
  levelStretch: Passage | null;
  pagesLeft: number;
  /** Unrounded; show it rounded down. */
  progressPct: number;
  /** In study days. */
  daysLeft: number;
  /** `progressPct` and `daysLeft` are those of a hafiz's round, and not of the level. */
  showsRound: boolean;
  canPromote: boolean;
  /** Where promotion leads, past the levels that are already whole. */
  nextLevel: LevelFacts | null;
  completed: boolean;
  hafiz: boolean;
  /** New pages expected in the next lesson: 0 on review only, or once completed. */
  plannedPages: number;
  nextPortion: Passage | null;
  nextReviews: ReviewPortions;
  roundsDone: number;
  memorisedPages: number;
  /** Study days to the end of the whole Quran. Null in a primer. */
  quranDaysLeft: number | null;
}

/** The position within a rung: its memorised weight, with what carries over once it is whole, or else the sum. */
export function climb({ units, memorised, bookmark }: Tally, course: Course) {
  const [rung, ...above] = rungsFrom(course, bookmark);
  const isWhole = ({ stretch }: Rung) => stretch !== null && holdsAll(memorised, stretch.ayahs);
  const unitsIn = ({ stretch }: Rung) => (stretch ? unitsOfSet(intersection(stretch.ayahs, memorised)) : 0);
  const next = above.find((each) => !isWhole(each)) ?? above.at(-1) ?? null;
  const carried = next && isWhole(rung) ? above.slice(0, above.indexOf(next) + 1) : [];
  const position = rung.stretch ? [rung, ...carried].reduce((sum, each) => sum + unitsIn(each), 0) : Math.max(0, units);
  return { rung, next, position };
}

function daysToLearn(ayahs: AyahSet, { planType, dailyAmount, dailyPages }: Course): number {
  return Math.ceil(planType === 'verses' ? countAyahs(ayahs) / dailyAmount : unitsOfSet(ayahs) / toUnits(dailyPages));
}

export function standingOf(tally: Tally, course: Course): Standing {
  const { memorised, bookmark } = tally;
  const { rung, next, position } = climb(tally, course);
  const unitsLeft = Math.max(0, rung.units - position);
  const completed = unitsLeft === 0 && !next;
  const hafiz = isHafiz(tally);
  const round = hafiz ? roundProgress(tally, course.reviewPlan) : null;
  const portion = portionOfAmount(lessonStart(tally, course), course.dailyAmount, course);
  const hasNoLesson = course.reviewOnly || completed || hafiz || (course.weighed && !portion.range);
  const levelDaysLeft = rung.stretch
    ? daysToLearn(without(rung.stretch.ayahs, memorised), course)
    : Math.ceil(unitsLeft / toUnits(course.dailyPages));
  return {
    positionPages: toPages(position),
    levelPages: toPages(rung.units),
    levelStretch: rung.stretch && orderOf(bookmark).passage(rung.stretch.first, rung.stretch.end),
    pagesLeft: toPages(unitsLeft),
    progressPct: round?.progressPct ?? Math.min(100, (position * 100) / rung.units),
    daysLeft: round?.lessonsLeft ?? levelDaysLeft,
    showsRound: round !== null,
    canPromote: unitsLeft === 0 && next !== null,
    nextLevel: next?.level ?? null,
    completed,
    hafiz,
    plannedPages: hasNoLesson ? 0 : portion.pages,
    nextPortion: portion.range,
    nextReviews: nextReviews(tally, course.reviewPlan),
    roundsDone: tally.round.done,
    memorisedPages: pagesOfSet(memorised),
    quranDaysLeft: course.level.primer ? null : daysToLearn(without(WHOLE_QURAN, memorised), course),
  };
}
