import type { Circle, Statistics } from '@tasmee/contract';
import { seesStudents, showsQuality, showsQuantity, stampDay, type Day } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useStatistics, type Window } from '@/hooks/data/useStatistics';
import { useToday } from '@/hooks/data/useToday';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { percent, plainNumber } from '@/services/i18n/format';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import {
  Card,
  Column,
  DateField,
  FailureNotice,
  Inline,
  Notice,
  ScreenFrame,
  Row,
  RowGroup,
  Section,
  Segments,
  Text,
  NothingToShow,
  Waiting,
} from '../kit';
import { WithCircle } from '../shell/Subjects';
import { Figure, shown } from './Figure';
import { PlanChart } from './PlanChart';

interface Props {
  circle: Circle;
  students: StudentFile[];
}

interface BehindProps extends Props {
  behind: Statistics['behind'];
  part: 'behind' | 'behindInReview';
}

function Behind({ circle, students, behind, part }: BehindProps) {
  const { t } = useText();
  const words = useRecordText();
  const about = circleGender(circle, useDirectory().facility, students);
  if (!seesStudents(circle.access)) return null;
  // Figures kept from earlier may name a student who has since left.
  const rows = behind.flatMap(({ studentId, shortfallPages }) => {
    const student = students.find(({ id }) => id === studentId);
    if (!student) return [];
    const amount = part === 'behind' ? words.inUnit(shortfallPages, student.course) : words.reviewPages(shortfallPages);
    return (
      <Row
        key={studentId}
        title={student.name}
        detail={t('statistics.shortBy', { amount })}
        onPress={() => router.push(`/student/${studentId}`)}
      />
    );
  });
  return (
    <Section title={t(`statistics.${part}`, { about })}>
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Notice
          tone="good"
          text={t(part === 'behind' ? 'statistics.noneBehind' : 'statistics.noneBehindInReview', { about })}
        />
      )}
    </Section>
  );
}

function ReviewFigures({ figures, ...roster }: Props & { figures: Statistics }) {
  const { t } = useText();
  const words = useRecordText();
  const { gradingMode } = useDirectory().facility;
  const { plannedReviewPages, reviewedPages, averageReviewGrade, behindInReview } = figures;
  const [isPlanned, isGraded] = [plannedReviewPages > 0, typeof averageReviewGrade === 'number'];
  if (!isPlanned && !isGraded) return null;
  return (
    <>
      <Section title={t('statistics.review')}>
        <RowGroup>
          {isPlanned && showsQuantity(gradingMode) && (
            <Row title={t('statistics.reviewPlanned')} value={words.reviewPages(plannedReviewPages)} />
          )}
          <Row title={t('statistics.reviewPassed')} value={words.reviewPages(reviewedPages)} />
          {showsQuality(gradingMode) && (
            <Row title={t('statistics.reviewGrade')} value={shown(averageReviewGrade, plainNumber)} />
          )}
        </RowGroup>
      </Section>
      {isPlanned && <Behind {...roster} behind={behindInReview} part="behindInReview" />}
    </>
  );
}

function Figures({ figures, ...roster }: Props & { figures: Statistics }) {
  const { t, format } = useText();
  const { gradingMode } = useDirectory().facility;
  const { attendanceRate, averageGrade, from, to, behind } = figures;
  const recorded = attendanceRate !== null;
  return (
    <>
      <Card kind="lead">
        <Text variant="small" colour="leadQuiet">
          {t('calendar.span', { from: format.dayAndMonth(from), to: format.date(to) })}
        </Text>
        <Inline wraps>
          <Figure label={t('statistics.attendanceRate')} value={shown(attendanceRate, percent)} />
          {showsQuality(gradingMode) && (
            <Figure label={t('statistics.averageGrade')} value={shown(averageGrade, plainNumber)} />
          )}
        </Inline>
      </Card>
      {!recorded && <NothingToShow icon="bar-chart-2" text={t('statistics.empty')} />}
      {figures.plannedPages + figures.achievedPages > 0 && showsQuantity(gradingMode) && (
        <Section title={t('statistics.quantity')}>
          <PlanChart figures={figures} />
        </Section>
      )}
      {recorded && <Behind {...roster} behind={behind} part="behind" />}
      <ReviewFigures {...roster} figures={figures} />
    </>
  );
}

function CircleStatistics({ circle, students }: Props) {
  const { t, format } = useText();
  const today = useToday();
  const [days, setDays] = useState<Window>('7');
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const to = chosenDay ?? today;
  const { reading, error, retry, unsynced } = useStatistics(circle.id, days, to);
  const windows = (['7', '30'] as const).map((value) => ({ value, label: t(`statistics.days${value}`) }));
  return (
    <ScreenFrame title={t('statistics.title')} subtitle={circle.name}>
      <Column>
        <Segments label={t('statistics.window')} options={windows} value={days} onChange={setDays} />
        <DateField label={t('statistics.lastDay')} value={to} max={today} onChange={setChosenDay} />
        <FailureNotice error={error} onRetry={retry} />
        {reading?.stale && (
          <Notice
            icon="clock"
            text={t('statistics.asOf', {
              day: format.dayAndMonth(stampDay(reading.at)),
              time: reading.at.slice(11, 16),
            })}
          />
        )}
        {unsynced > 0 && <Notice tone="warn" text={t('statistics.unsynced', { count: unsynced })} />}
      </Column>
      {reading ? <Figures circle={circle} students={students} figures={reading.figures} /> : !error && <Waiting />}
    </ScreenFrame>
  );
}

export const StatisticsScreen = () => <WithCircle screen={CircleStatistics} />;
