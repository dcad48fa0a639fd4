import type { Circle } from '@tasmee/contract';
import { amountToPages, managesStudents } from '@tasmee/rules';
import { useToday } from '@/hooks/data/useToday';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { percent, plainNumber } from '@/services/i18n/format';
import type { StudentFile } from '@/services/records/students';
import { Button, Card, Chip, Column, Inline, Rail, Text, toast } from '../kit';
import { useServerAction } from '../shell/useServerAction';
import { useOutlook } from './useOutlook';

export function LevelCard({ student, circle }: { student: StudentFile; circle: Circle }) {
  const { t, format } = useText();
  const words = useRecordText();
  const date = useToday();
  const { onPlan, atPace } = useOutlook(student, circle);
  const { id, name, gender: about, level, nextLevel, standing, course, planType, dailyAmount } = student;
  const promote = useServerAction((api) => api.promoteStudent(id, { fromLevelId: level.id, date }), {
    afterPending: true,
  });

  const plan = format.amount(planType, dailyAmount);
  const daily = course.weighed ? plan : words.pages(amountToPages(planType, dailyAmount), course);
  const headline = standing.completed
    ? 'circle.completed'
    : standing.canPromote
      ? 'circle.promotable'
      : 'units.daysLeft';

  return (
    <Card kind="lead">
      <Inline wraps gap={6}>
        <Chip icon="layers" label={level.name} />
        <Chip label={student.reviewOnly ? t('circle.reviewOnly') : t('units.perDay', { amount: plan })} />
      </Inline>
      <Column gap={0}>
        <Text variant="lead">
          {t(headline, headline === 'units.daysLeft' ? { count: standing.daysLeft } : { about })}
        </Text>
        {standing.daysLeft > 0 && (
          <Text colour="leadQuiet">
            {t('student.arithmetic', { left: words.pages(standing.pagesLeft, course), daily })}
          </Text>
        )}
      </Column>
      <Column gap={6}>
        <Rail value={standing.progressPct} height={6} />
        <Inline>
          <Text variant="detail" colour="leadQuiet" fills>
            {t('student.position', {
              done: plainNumber(standing.positionPages),
              size: words.pages(level.sizePages, { ...course, planType: 'pages' }),
            })}
          </Text>
          <Text variant="control">{percent(standing.progressPct)}</Text>
        </Inline>
      </Column>
      {onPlan && (
        <Inline wraps gap={6}>
          <Chip icon="flag" label={t('student.finish', { date: format.date(onPlan), about })} />
          {atPace && <Chip icon="trending-up" label={t('student.paceFinish', { date: format.date(atPace) })} />}
        </Inline>
      )}
      {standing.canPromote && nextLevel && managesStudents(circle.access) && (
        <Button
          icon="award"
          label={t('student.promote', { level: nextLevel.name })}
          busy={!!promote.pending}
          onPress={() =>
            promote.mutate(undefined, () => toast(t('student.promoted', { name, about, level: nextLevel.name })))
          }
        />
      )}
    </Card>
  );
}
