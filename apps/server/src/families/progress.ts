// What a family sees of a student. Every field is picked by name: a record also holds the teacher's note.
import type { Heard, Homework, Progress } from '@tasmee/contract/schemas/progress';
import {
  amountOfPortion,
  attendanceOn,
  ayahsOf,
  heardOn,
  holdsIndex,
  indexOfAyah,
  isAway,
  juzAndPages,
  lessonAyahs,
  lessonGrade,
  lessonQuantity,
  rangeLabel,
  rangeOf,
  REVIEW_KINDS,
  reviewGrade,
  reviewOn,
  showsQuality,
  showsQuantity,
  spokenAmount,
  type AyahSet,
  type Course,
  type GradingMode,
  type Hearing,
  type Locale,
  type Passage,
  type PlanType,
  type Standing,
  type StudentDay,
  type Tally,
} from '@tasmee/rules';

interface Showing {
  locale: Locale;
  gradingMode: GradingMode;
}

const amountIn = (unit: PlanType, exact: number) => ({ unit, value: spokenAmount(unit, exact) });

function heardIn(day: StudentDay, { bookmark }: Tally, { locale, gradingMode }: Showing): Heard[] {
  function shared(hearing: Hearing, grade: number | null) {
    const { from, to, repeat, unprepared } = hearing;
    const range = rangeOf(hearing);
    const outcome = unprepared ? 'unprepared' : repeat ? 'repeat' : 'passed';
    const qualityGrade = showsQuality(gradingMode) ? grade : null;
    return { from, to, label: range && rangeLabel(range, locale), outcome, qualityGrade } as const;
  }

  const reviews = REVIEW_KINDS.flatMap((part): Heard[] => {
    const review = reviewOn(day, part);
    if (!review) return [];
    const amount = amountIn('pages', review.pages);
    return [{ part, ...shared(review, reviewGrade(review)), pages: review.pages, amount, quantityPct: null }];
  });
  const lesson = heardOn(day);
  if (!lesson || (lesson.achievedPages === 0 && !lesson.unprepared)) return reviews;
  const pages = lesson.achievedPages;
  const amount = amountIn(lesson.planType, amountOfPortion({ range: rangeOf(lesson), pages }, bookmark, lesson));
  const quantityPct = showsQuantity(gradingMode) && pages > 0 ? lessonQuantity(lesson) : null;
  return [{ part: 'lesson', ...shared(lesson, lessonGrade(lesson)), pages, amount, quantityPct }, ...reviews];
}

/** Nothing for a day without attendance. What was heard on a day of absence does not count, and is left out. */
export function shownDay(day: StudentDay, tally: Tally, showing: Showing): Progress['days'] {
  const status = attendanceOn(day)?.status;
  return status ? [{ date: day.date, status, heard: isAway(day) ? [] : heardIn(day, tally, showing) }] : [];
}

function homeworkOf(tally: Tally, standing: Standing, { level }: Course, locale: Locale): Homework[] {
  const { plannedPages, nextPortion, nextReviews, positionPages, pagesLeft } = standing;
  const ofRange = (part: Homework['part'], range: Passage, ayahs: AyahSet): Homework => ({
    part,
    label: rangeLabel(range, locale),
    primerPages: null,
    weakPlaces: tally.weakPlaces
      .filter((place) => holdsIndex(ayahs, indexOfAyah(place)))
      .map(({ surah, ayah }) => ({
        surah,
        ayah,
        label: rangeLabel({ from: { surah, ayah }, to: { surah, ayah } }, locale),
      })),
  });

  const reviews = REVIEW_KINDS.flatMap((part) => {
    const range = nextReviews[part];
    return range ? ofRange(part, range, ayahsOf(range)) : [];
  });
  if (plannedPages === 0) return reviews;
  if (nextPortion) return [ofRange('lesson', nextPortion, lessonAyahs(nextPortion, tally.bookmark)), ...reviews];
  if (!level.primer || pagesLeft === 0) return reviews;
  const last = Math.ceil(positionPages + Math.min(plannedPages, pagesLeft));
  const primerPages = { first: Math.floor(positionPages) + 1, last };
  return [{ part: 'lesson', label: null, primerPages, weakPlaces: [] }, ...reviews];
}

function stageOf({ showsRound, completed, canPromote }: Standing, { reviewOnly }: Course): Progress['stage'] {
  if (showsRound) return 'round';
  if (completed) return 'completed';
  return canPromote ? 'levelDone' : reviewOnly ? 'reviewOnly' : 'learning';
}

export function shownStanding(tally: Tally, standing: Standing, course: Course, locale: Locale) {
  const { progressPct, daysLeft, memorisedPages, nextPortion, nextReviews } = standing;
  return {
    ...{ progressPct, daysLeft, memorisedPages, nextPortion, nextReviews },
    levelName: course.level.name,
    stage: stageOf(standing, course),
    memorised: juzAndPages(tally.memorised),
    homework: homeworkOf(tally, standing, course, locale),
  };
}
