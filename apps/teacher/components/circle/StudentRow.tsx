import {
  attendanceOn,
  heardOn,
  isAttending,
  keepsMissing,
  keepsRepeating,
  lessonGrade,
  lessonQuantity,
  showsQuality,
  type Day,
} from '@tasmee/rules';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';
import { STATUS_LOOKS } from '../attendance/statuses';
import { Chip, Column, Inline, Press, Rail, RoundButton, Text } from '../kit';

interface Props {
  student: StudentFile;
  date: Day;
}

/** How the day went for a student, in one chip. */
function DayChip({ student: { history, gender: about }, date }: Props) {
  const { t, format } = useText();
  const { gradingMode } = useDirectory().facility;
  const day = dayIn(history.days, date);
  const status = attendanceOn(day)?.status;
  const heard = heardOn(day);

  if (!status) return <Chip label={t('recitation.notHeard', { about })} />;
  if (!heard || !isAttending(status)) {
    const label = format.line(
      t(`attendance.${status}`, { about }),
      isAttending(status) && t('recitation.notHeard', { about }),
    );
    return (
      <Chip
        icon={STATUS_LOOKS[status].icon}
        tone={status === 'present' ? 'plain' : STATUS_LOOKS[status].tone}
        label={label}
      />
    );
  }
  if (heard.unprepared) return <Chip tone="warn" icon="slash" label={t('recitation.unprepared', { about })} />;

  const [grade, quantity] = [lessonGrade(heard), lessonQuantity(heard)];
  const figure = grade !== null && (showsQuality(gradingMode) ? `${grade}/10` : quantity !== null && percent(quantity));
  if (heard.repeat) return <Chip tone="warn" icon="repeat" label={format.line(t('recitation.repeat'), figure)} />;
  const done = grade === null && heard.reviews.length > 0 ? t('recitation.review') : t('recitation.heard', { about });
  return <Chip tone="good" icon="check-circle" label={format.line(done, figure)} />;
}

export function AttentionChips({ student: { history, standing, gender: about } }: { student: StudentFile }) {
  const { t } = useText();
  const [missing, repeating] = [keepsMissing(history.days), keepsRepeating(history.days)];
  if (!missing && !repeating && !standing.canPromote) return null;
  return (
    <Inline wraps gap={6}>
      {missing && <Chip tone="bad" icon="alert-circle" label={t('circle.absences', { about })} />}
      {repeating && <Chip tone="warn" icon="repeat" label={t('circle.stuck', { about })} />}
      {standing.canPromote && <Chip tone="good" icon="award" label={t('circle.promotable', { about })} />}
    </Inline>
  );
}

export function StudentRow({ student, date }: Props) {
  const { t, format } = useText();
  const { id, name, gender: about, level, standing, reviewOnly } = student;
  const daysLeft = reviewOnly ? t('circle.reviewOnly') : t('units.daysLeft', { count: standing.daysLeft });
  return (
    <Inline gap={10}>
      <Press
        role="button"
        label={null}
        onPress={() => router.push(`/student/${id}/recite?date=${date}`)}
        style={styles.row}
      >
        <Column gap={5}>
          <Inline wraps gap={4} style={styles.spread}>
            <Text variant="strong">{name}</Text>
            <DayChip student={student} date={date} />
          </Inline>
          <Text variant="detail" colour="quiet">
            {format.line(
              level.name,
              percent(standing.progressPct),
              standing.completed ? t('circle.completed', { about }) : daysLeft,
            )}
          </Text>
          <Rail value={standing.progressPct} height={3} />
          <AttentionChips student={student} />
        </Column>
      </Press>
      <RoundButton icon="user" label={t('circle.details', { name })} onPress={() => router.push(`/student/${id}`)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingVertical: 12 },
  spread: { justifyContent: 'space-between' },
});
