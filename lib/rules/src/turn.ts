import { toPages, toUnits } from './amounts';
import type { Course } from './course';
import type { Day } from './days';
import { lessonStart, nextAyah, portionOfAmount, type LessonStart, type Portion } from './lessons';
import { holdsIndex, union, without, type AyahSet } from './mushaf/ayah-sets';
import { indexOfAyah } from './mushaf/ayahs';
import { lessonAyahs } from './mushaf/paths';
import { creditedPages, rangeOf, type DayPlan, type Recitation, type StudentDay } from './records';
import type { ReviewPortions } from './review';
import { standingOf } from './standing';
import type { History } from './students';
import { tallyOn, type Tally } from './tally';
import type { WeakPlace } from './word-marks';

/** What a student is to recite on one day, leaving out that day's own records. */
export interface Turn extends DayPlan {
  /** As it was on that day: the level may have been another. */
  course: Course;
  start: LessonStart;
  /** What the plan gives, whether or not a new lesson is planned. */
  portion: Portion;
  /** On a forgotten day: the later day whose lesson stays on the ayahs that come next. `portion` is then past them. */
  heldOn: Day | null;
  reviews: ReviewPortions;
  weakPlaces: readonly WeakPlace[];
}

export const mayMove = (lesson: Recitation): boolean => lesson.proposed && lesson.marks.length === 0;

function courseOn({ adjustments }: History, course: Course, date: Day): Course {
  const leftLater = adjustments.find((adjustment) => adjustment.date > date && adjustment.fromLevelId)?.fromLevelId;
  const level = course.curriculum.levels.find(({ id }) => id === leftLater);
  return level ? { ...course, level, weighed: course.curriculum.levelsFollow !== null && !level.primer } : course;
}

function heldAyahs(day: StudentDay, tally: Tally): AyahSet {
  const range = rangeOf(day.recitation!);
  return range ? without(lessonAyahs(range, tally.bookmark), tally.memorised) : [];
}

export function turnOn(history: History, current: Course, date: Day): Turn {
  const course = courseOn(history, current, date);
  const tally = tallyOn(history, date);
  const isHeld = (day: StudentDay) => day.date > date && creditedPages(day) > 0 && !mayMove(day.recitation!);
  const later = history.days.filter(isHeld).map((day) => ({ day, held: heldAyahs(day, tally) }));
  const start = lessonStart(tally, course, union(...later.map(({ held }) => held)));
  const portion = portionOfAmount(start, course.dailyAmount, course);
  const due = later.length > 0 && !course.level.primer ? nextAyah(tally, course) : null;
  const { plannedPages, nextReviews: reviews } = standingOf(tally, course);
  return {
    course,
    start,
    portion,
    heldOn: (due && later.find(({ held }) => holdsIndex(held, indexOfAyah(due)))?.day.date) ?? null,
    reviews,
    weakPlaces: tally.weakPlaces,
    plannedPages: plannedPages > 0 ? portion.pages : 0,
    plannedReviewPages: toPages(toUnits(reviews.recent?.pages ?? 0) + toUnits(reviews.older?.pages ?? 0)),
  };
}

/** The day's plan where it does not depend on the history, else null. */
export function planWithoutHistory({ level, curriculum, reviewPlan, ...course }: Course): DayPlan | null {
  if (reviewPlan.recentPages + reviewPlan.olderPages > 0) return null;
  if (course.reviewOnly) return { plannedPages: 0, plannedReviewPages: 0 };
  const mayBeCompleted = level.removed || curriculum.levels.findLast(({ removed }) => !removed) === level;
  return course.weighed || mayBeCompleted ? null : { plannedPages: course.dailyPages, plannedReviewPages: 0 };
}
