import { spokenAmount } from '@tasmee/rules';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import type { StudentFile } from '@/services/records/students';
import { Button, Card, Chip, Column, Icon, Inline, Rail, Text, toast, type IconName } from '../kit';
import { useMushafText } from '../mushaf/useMushafText';
import type { Outlook } from './useOutlook';
import { usePlaceText } from './usePlaceText';
import { useStudentAction } from './useStudentSave';

interface Props {
  student: StudentFile;
  outlook: Outlook;
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline>
      <Icon name={icon} size={15} colour="leadQuiet" />
      <Text variant="detail" fills>
        {text}
      </Text>
    </Inline>
  );
}

/** What the student is working on, the days left, and how those are reckoned. */
function Headline({ student, outlook: { daysLeft } }: Props) {
  const { t, format } = useText();
  const words = useRecordText();
  const say = useMushafText();
  const { gender: about, level, standing, course, planType, dailyAmount } = student;
  const { levelStretch, showsRound, hafiz } = standing;

  function subject() {
    if (showsRound) return t('circle.round', { round: standing.roundsDone + 1 });
    if (hafiz || !levelStretch) return null;
    const surahs = say.surahs(levelStretch.from.surah, levelStretch.to.surah);
    return level.juz ? t('student.completing', { surahs, juz: level.juz }) : surahs;
  }

  function state() {
    if (daysLeft > 0) return t('units.daysLeft', { count: daysLeft });
    if (standing.canPromote && !hafiz) return t('circle.promotable', { about });
    return standing.completed || hafiz ? t('circle.completed', { about }) : t('circle.reviewOnly');
  }

  const countsAyahs = course.weighed && planType === 'verses';
  const daily = countsAyahs ? format.amount(planType, dailyAmount) : words.pages(course.dailyPages, course);
  const left = words.pages(spokenAmount('pages', standing.pagesLeft), course);
  const heading = subject();
  return (
    <Column gap={2}>
      {heading && <Text variant="strong">{heading}</Text>}
      <Text variant="lead">{state()}</Text>
      {daysLeft > 0 && !showsRound && <Text colour="leadQuiet">{t('student.arithmetic', { left, daily })}</Text>}
    </Column>
  );
}

export function LevelCard({ student, outlook, mayPromote }: Props & { mayPromote: boolean }) {
  const { t, format } = useText();
  const say = useMushafText();
  const place = usePlaceText();
  const promote = useStudentAction(student.id);
  const { name, gender: about, level, standing, tally, planType, dailyAmount } = student;
  const { nextLevel, roundsDone, showsRound } = standing;
  const { onPlan, atPace, wholeQuran } = outlook;
  const rounds = t('student.rounds', { count: roundsDone });

  return (
    <Card kind="lead">
      <Inline wraps gap={6}>
        {standing.hafiz ? (
          <Chip icon="award" label={t('student.hafiz', { about })} />
        ) : (
          <Chip icon="layers" label={level.name} />
        )}
        {standing.plannedPages > 0 && (
          <Chip label={t('units.perDay', { amount: format.amount(planType, dailyAmount) })} />
        )}
      </Inline>
      <Headline student={student} outlook={outlook} />
      <Column gap={6}>
        <Rail value={standing.progressPct} height={6} />
        <Inline>
          <Text variant="detail" colour="leadQuiet" fills>
            {showsRound ? rounds : !standing.hafiz && place.position(student)}
          </Text>
          <Text variant="control">{percent(standing.progressPct)}</Text>
        </Inline>
      </Column>
      <Column gap={6}>
        {onPlan && <Fact icon="flag" text={t('student.finish', { date: format.date(onPlan), about })} />}
        {atPace && <Fact icon="trending-up" text={t('student.paceFinish', { date: format.date(atPace) })} />}
        {tally.memorised.length > 0 && (
          <Fact icon="check-circle" text={t('student.total', { total: say.total(tally.memorised) })} />
        )}
        {wholeQuran && <Fact icon="book" text={t('student.quranFinish', { date: format.date(wholeQuran), about })} />}
        {roundsDone > 0 && !showsRound && <Fact icon="refresh-cw" text={rounds} />}
      </Column>
      {standing.canPromote && nextLevel && mayPromote && (
        <Button
          icon="award"
          label={t('student.promote', { level: nextLevel.name })}
          busy={!!promote.pending}
          onPress={() =>
            promote.mutate({ type: 'promotion', fromLevelId: level.id }, () =>
              toast(t('student.promoted', { name, about, level: nextLevel.name })),
            )
          }
        />
      )}
    </Card>
  );
}
