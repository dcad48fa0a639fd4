import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import {
  amountProblem,
  stepAmount,
  withAmount,
  withFirstAyah,
  withRange,
  type Draft,
  type Lesson,
} from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { Card, Column, Text } from '../kit';
import { RangeEnds } from '../mushaf/PositionFields';
import { AmountStepper } from './AmountStepper';

interface Props {
  student: StudentFile;
  lesson: Lesson;
  draft: Draft;
  onChange: (draft: Draft) => void;
}

export function PortionCard({ student, lesson, draft, onChange }: Props) {
  const { t, format, problem } = useText();
  const words = useRecordText();
  const { direction, next } = lesson.bookmark;
  const about = student.gender;

  const fault = amountProblem(draft.amount, lesson);
  const planned = words.amount({ range: lesson.proposed.range, pages: lesson.plannedPages }, lesson, direction);
  const noPortion = draft.unprepared ? t('recitation.unprepared', { about }) : t('recitation.noLesson');
  const title = draft.range ? words.range(draft.range) : draft.pages ? format.amount('pages', draft.pages) : noPortion;
  const detail = format.line(
    draft.range && words.pagesOf(draft.range),
    lesson.plannedPages > 0
      ? t('recitation.planned', { amount: planned })
      : t(student.reviewOnly ? 'circle.reviewOnly' : 'circle.completed', { about }),
    lesson.planType === 'verses' && !!draft.pages && words.pages(draft.pages, lesson),
    !next && t('recitation.endOfMushaf', { about }),
  );

  return (
    <Card kind="lead">
      <Column gap={0}>
        <Text role="heading" aria-level={2} variant="section" colour="leadQuiet">
          {student.name}
        </Text>
        {/* A range across two surahs breaks between them, and not before its last number. */}
        <Text variant="lead">{title.length > 24 ? title.replace(' – ', ' –\n') : title}</Text>
        <Text variant="detail" colour="leadQuiet">
          {detail}
        </Text>
      </Column>
      <AmountStepper
        label={t('recitation.amount', { unit: t(`units.${lesson.planType}Name`).toLowerCase() })}
        value={draft.amount}
        error={fault && (fault === 'whole_verses' ? t('recitation.wholeVerses') : problem(fault))}
        onChange={(amount) => onChange(withAmount(draft, amount, lesson))}
        onStep={(by) => onChange(stepAmount(draft, by, lesson))}
      />
      <RangeEnds
        from={draft.start ?? next}
        to={draft.range?.to ?? null}
        direction={direction}
        onFirst={(start) => onChange(withFirstAyah(draft, start, lesson))}
        onLast={(range) => onChange(withRange(draft, range, lesson))}
      />
    </Card>
  );
}
