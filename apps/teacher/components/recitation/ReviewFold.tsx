import { parseNumber, qualityGrade, showsQuality, type Day, type ReviewKind } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { plainNumber } from '@/services/i18n/format';
import type { Draft, Lesson } from '@/services/records/lesson';
import { blankReview, reviewPages, withReviewEnd, withReviewRange, type ReviewDraft } from '@/services/records/review';
import type { StudentFile } from '@/services/records/students';
import { Button, Fold, Inline, Text } from '../kit';
import { RangeEnds } from '../mushaf/PositionFields';
import { AmountStepper } from './AmountStepper';
import { SlipCounters } from './SlipCounters';

interface Props {
  kind: ReviewKind;
  student: StudentFile;
  date: Day;
  lesson: Lesson;
  draft: Draft;
  onChange: (draft: Draft) => void;
}

function ReviewFields({ kind, student, date, lesson, draft, onChange }: Props) {
  const { t } = useText();
  const words = useRecordText();
  const { gradingMode } = useDirectory().facility;
  const { direction } = lesson.bookmark;
  const name = t(`recitation.${kind}`);

  const review =
    draft.reviews.find((each) => each.kind === kind) ?? blankReview(kind, student.history.days, date, direction);
  const pages = reviewPages(review);
  const put = (next: ReviewDraft) =>
    onChange({ ...draft, reviews: [...draft.reviews.filter((each) => each.kind !== kind), next] });
  const reshape = (changes: Partial<ReviewDraft>) => put(withReviewRange({ ...review, ...changes }, direction));
  const grade = pages ? String(qualityGrade(review, lesson, pages)) : '—';

  return (
    <>
      <AmountStepper
        label={t('recitation.reviewPages', { name })}
        value={review.amount}
        error={pages === null && t('recitation.reviewAmount')}
        onChange={(amount) => reshape({ amount })}
        onStep={(by) => reshape({ amount: plainNumber(Math.max(0, (parseNumber(review.amount) ?? 0) + by)) })}
      />
      {review.start && (
        <Inline wraps>
          <Text variant="strong" fills>
            {review.range ? words.range(review.range) : words.ayah(review.start)}
          </Text>
          <Button compact kind="bare" label={t('recitation.dropRange')} onPress={() => reshape({ start: null })} />
        </Inline>
      )}
      <RangeEnds
        from={review.start}
        to={review.range?.to ?? null}
        direction={direction}
        onFirst={(start) => reshape({ start })}
        onLast={(range) => put(withReviewEnd(review, range, direction))}
      />
      <SlipCounters
        of={name}
        slips={review}
        figures={showsQuality(gradingMode) ? [{ label: t('recitation.grade'), value: grade }] : []}
        onChange={(slips) => put({ ...review, ...slips })}
      />
    </>
  );
}

export function ReviewFold(props: Props) {
  const { t, format } = useText();
  const { kind, draft, lesson } = props;
  const review = draft.reviews.find((each) => each.kind === kind);
  const pages = review && reviewPages(review);
  return (
    <Fold
      subject={props.student.id}
      icon={kind === 'recent' ? 'rotate-ccw' : 'archive'}
      title={t(`recitation.${kind}`)}
      detail={pages === null ? t('recitation.reviewAmount') : !!pages && format.amount('pages', pages)}
      startsOpen={lesson.plannedPages === 0 && kind === 'recent'}
    >
      <ReviewFields {...props} />
    </Fold>
  );
}
