import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Notice, Row, RowGroup, Section } from '../kit';
import { PART_ICONS } from '../recitation/partLooks';

/** What to prepare for the next lesson, part by part. */
export function Homework({ student }: { student: StudentFile }) {
  const { t, format } = useText();
  const words = useRecordText();
  const { nextPortion, nextReviews, plannedPages } = student.standing;
  const ranges = { lesson: nextPortion, ...nextReviews };
  const parts = words.homework(student);
  const hasRunOut = plannedPages > 0 && !nextPortion && !student.level.primer;
  if (parts.length === 0 && !hasRunOut) return null;
  return (
    <Section title={t('recitation.homeworkTitle')}>
      {hasRunOut && <Notice text={t('recitation.endOfMushaf', { about: student.gender })} />}
      {parts.length > 0 && (
        <RowGroup>
          {parts.map(({ part, portion }) => (
            <Row
              key={part}
              icon={PART_ICONS[part]}
              title={portion}
              detail={format.line(words.partName(part), ranges[part] && words.pagesOf(ranges[part]))}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
