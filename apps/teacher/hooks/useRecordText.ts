import {
  isAway,
  lessonGrade,
  lessonQuantity,
  rangeLabel,
  rangePages,
  reviewGrade,
  showsQuality,
  showsQuantity,
  surahName,
  type Ayah,
  type Passage,
  type Direction,
  type Gender,
  type Measure,
  type Portion,
  type Recitation,
  type StudentDay,
} from '@tasmee/rules';
import { use } from 'react';
import { DirectoryContext } from '@/contexts/SessionContext';
import { percent } from '@/services/i18n/format';
import { amountOf } from '@/services/records/lesson';
import { useText } from './useText';

interface Learner {
  gender: Gender;
  direction: Direction;
}

const rangeOf = ({ from, to }: { from: Ayah | null; to: Ayah | null }) => from && to && { from, to };

/** Portions and results in words, showing only what the facility's grading mode shows. */
export function useRecordText() {
  const { t, format, locale } = useText();
  // A teacher who has left the facility can still read their unsynced records.
  const gradingMode = use(DirectoryContext)?.facility.gradingMode ?? 'both';

  const range = (ayahs: Passage) => rangeLabel(ayahs, locale);

  function pagesOf(ayahs: Passage) {
    const { first, last } = rangePages(ayahs);
    if (last < first) return t('recitation.fromPage', { first });
    return first === last ? t('recitation.page', { first }) : t('recitation.pageSpan', { first, last });
  }

  const amount = (portion: Portion, measure: Measure, direction: Direction) =>
    format.amount(measure.planType, amountOf(portion, measure, direction));

  /** The grade and the share of the plan. */
  function marks(record: Recitation) {
    const grade = showsQuality(gradingMode) ? lessonGrade(record) : null;
    const quantity = showsQuantity(gradingMode) && record.achievedPages > 0 ? lessonQuantity(record) : null;
    return format.line(
      grade !== null && t('recitation.gradeIs', { grade }),
      quantity !== null && t('recitation.quantityIs', { percent: percent(quantity) }),
    );
  }

  return {
    range,
    pagesOf,
    amount,
    marks,
    ayah: ({ surah, ayah }: Ayah) => `${surahName(surah, locale)} ${ayah}`,
    portion: (ayahs: Passage) => format.list([range(ayahs), pagesOf(ayahs)]),
    /** Pages, marked as an estimate for a plan that takes ten verses to a page. */
    pages: (pages: number, { planType, weighed }: Measure) =>
      (planType === 'verses' && !weighed ? '≈ ' : '') + format.amount('pages', pages),

    /** A recitation's heading, its line of detail, and a line for each review. */
    result(record: Recitation, day: StudentDay, { gender, direction }: Learner, ayahs = rangeOf(record)) {
      const { achievedPages: pages } = record;
      const size = pages > 0 && amount({ range: ayahs, pages }, record, direction);
      const absent = record.unprepared ? t('recitation.unprepared', { about: gender }) : t('recitation.noLesson');
      return {
        title: size ? (ayahs ? range(ayahs) : size) : absent,
        detail: format.line(
          ayahs && size,
          marks(record),
          record.repeat && t('recitation.repeat'),
          isAway(day) && t('recitation.notCounted'),
        ),
        reviews: record.reviews.map((review) => {
          const reviewed = rangeOf(review);
          const grade = showsQuality(gradingMode) && t('recitation.gradeIs', { grade: reviewGrade(review, record) });
          const detail = format.line(reviewed && range(reviewed), format.amount('pages', review.pages), grade);
          return `${t(`recitation.${review.kind}`)}: ${detail}`;
        }),
      };
    },
  };
}
