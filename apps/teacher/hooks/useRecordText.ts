import {
  amountOfPortion,
  gradeBand,
  isAway,
  lessonQuantity,
  pagesToAmount,
  rangeLabel,
  rangeOf,
  rangePages,
  REVIEW_KINDS,
  reviewsOn,
  showsQuality,
  showsQuantity,
  spokenAmount,
  surahName,
  type Ayah,
  type Direction,
  type Gender,
  type GradingMode,
  type Measure,
  type Passage,
  type Portion,
  type StudentDay,
} from '@tasmee/rules';
import { use, useMemo } from 'react';
import { DirectoryContext } from '@/contexts/SessionContext';
import { percent } from '@/services/i18n/format';
import { gradeOf, isReview, pagesIn, type Part, type PartRecord } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { useText, type Wording } from './useText';

interface Learner {
  gender: Gender;
  direction?: Direction;
}

/** Portions and results in words, showing only what the facility's grading mode shows. */
export function recordTextFor({ t, format, locale }: Wording, gradingMode: GradingMode) {
  const range = (ayahs: Passage) => rangeLabel(ayahs, locale);
  const partName = (part: Part) => t(`recitation.${part}`);
  const band = (grade: number) => t(`recitation.band_${gradeBand(grade)}`);
  const reviewPages = (pages: number) => format.amount('pages', spokenAmount('pages', pages));

  function pagesOf(ayahs: Passage) {
    const { first, last } = rangePages(ayahs);
    if (last < first) return t('recitation.fromPage', { first });
    return first === last ? t('recitation.page', { first }) : t('recitation.pageSpan', { first, last });
  }

  function amount(portion: Portion, measure: Measure, direction: Direction = 'backward') {
    const exact = amountOfPortion(portion, { direction, juzOrder: [] }, measure);
    return format.amount(measure.planType, spokenAmount(measure.planType, exact));
  }

  function primerPages(done: number, pages: number, size: number) {
    const [first, last] = [Math.floor(done) + 1, Math.ceil(done + pages)].map((page) =>
      Math.min(page, Math.ceil(size)),
    );
    return first! < last!
      ? t('recitation.primerPages', { first, last, size })
      : t('recitation.primerPage', { first, size });
  }

  /** The grade with its customary word, and a lesson's share of the plan. */
  function marks(record: PartRecord) {
    const grade = showsQuality(gradingMode) ? gradeOf(record) : null;
    const hasQuantity = showsQuantity(gradingMode) && !isReview(record) && record.achievedPages > 0;
    const quantity = hasQuantity ? lessonQuantity(record) : null;
    return format.line(
      grade !== null && t('recitation.gradeIs', { grade, band: band(grade) }),
      quantity !== null && t('recitation.quantityIs', { percent: percent(quantity) }),
    );
  }

  /** A lesson's or review's heading, and its line of detail. With its `day`, that says if it does not count. */
  function result(record: PartRecord, day: StudentDay | undefined, { gender: about, direction }: Learner) {
    const [ayahs, pages] = [rangeOf(record), pagesIn(record)];
    const size =
      pages > 0 && (isReview(record) ? reviewPages(pages) : amount({ range: ayahs, pages }, record, direction));
    const nothing = t(record.unprepared ? 'recitation.unprepared' : 'recitation.noLesson', { about });
    return {
      title: size ? (ayahs ? range(ayahs) : size) : nothing,
      detail: format.line(
        ayahs && size,
        marks(record),
        record.repeat && t('recitation.repeat'),
        isAway(day) && t('recitation.notCounted'),
      ),
    };
  }

  return {
    range,
    pagesOf,
    amount,
    reviewPages,
    /** "Page 12 of 32", for `pages` more of a primer of which `done` are behind. */
    primerPages,
    partName,
    band,
    result,
    ayah: ({ surah, ayah }: Ayah) => `${surahName(surah, locale)} ${ayah}`,
    portion: (ayahs: Passage) => format.list([range(ayahs), pagesOf(ayahs)]),
    /** Pages, marked as an estimate for a plan that takes ten verses to a page. */
    pages: (pages: number, { planType, weighed }: Measure) =>
      (planType === 'verses' && !weighed ? '≈ ' : '') + format.amount('pages', pages),

    /** Pages in the student's own unit. Weighed pages are no number of verses, and stay pages. */
    inUnit(pages: number, { planType, weighed }: Measure) {
      const unit = planType === 'verses' && weighed ? 'pages' : planType;
      return format.amount(unit, spokenAmount(unit, pagesToAmount(unit, pages)));
    },

    /** A line for each of a day's reviews. */
    reviews: (day: StudentDay, learner: Learner) =>
      reviewsOn(day).map((review) => {
        const { title, detail } = result(review, day, learner);
        return `${partName(review.kind)}: ${format.line(title, detail)}`;
      }),

    /** What to prepare for the next lesson, part by part. */
    homework({ standing, level }: Pick<StudentFile, 'standing' | 'level'>): { part: Part; portion: string }[] {
      const { plannedPages, nextPortion, nextReviews, positionPages, pagesLeft } = standing;
      const inPrimer = level.primer && pagesLeft > 0 && primerPages(positionPages, plannedPages, level.sizePages);
      const lesson = plannedPages > 0 && (nextPortion ? range(nextPortion) : inPrimer);
      return [
        ...(lesson ? [{ part: 'lesson' as const, portion: lesson }] : []),
        ...REVIEW_KINDS.flatMap((part) => (nextReviews[part] ? { part, portion: range(nextReviews[part]) } : [])),
      ];
    },
  };
}

export function useRecordText() {
  const text = useText();
  // A teacher who has left the facility can still read their unsynced records.
  const gradingMode = use(DirectoryContext)?.facility.gradingMode ?? 'both';
  return useMemo(() => recordTextFor(text, gradingMode), [text, gradingMode]);
}
