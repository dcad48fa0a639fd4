import { anyHearingOn, dayIn, isAway, keepsMissing, keepsRepeating, type Day } from '@tasmee/rules';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/palette';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import { partsOn, partsOwed } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { STATUS_LOOKS } from '../attendance/statuses';
import { Icon, Inline, Press, Rail, RoundButton, Text, type IconName } from '../kit';
import { DayChip, PartDiscs } from './DayResult';
import { useOwedText } from './useOwedText';

interface Flag {
  label: string;
  icon: IconName;
  tone: Exclude<Tone, 'plain'>;
}

function useFlags({ history, standing, gender: about }: StudentFile): Flag[] {
  const { t } = useText();
  const flags: (Flag | false)[] = [
    keepsMissing(history.days) && { tone: 'bad', icon: 'alert-circle', label: t('circle.absences', { about }) },
    keepsRepeating(history.days) && { tone: 'warn', icon: 'repeat', label: t('circle.stuck', { about }) },
    standing.canPromote && { tone: 'good', icon: 'award', label: t('circle.promotable', { about }) },
  ];
  return flags.filter((flag) => !!flag);
}

function useProgressLine({ level, standing, course, gender: about }: StudentFile): string {
  const { t, format } = useText();
  const { showsRound, roundsDone, progressPct, daysLeft, completed } = standing;
  const left = t('units.daysLeft', { count: daysLeft });
  if (showsRound) return format.line(t('circle.round', { round: roundsDone + 1 }), percent(progressPct), left);
  const resting = completed ? t('circle.completed', { about }) : course.reviewOnly && t('circle.reviewOnly');
  return format.line(
    standing.hafiz ? t('student.hafiz', { about }) : level.name,
    percent(progressPct),
    resting || left,
  );
}

interface Props {
  student: StudentFile;
  date: Day;
  isCancelled: boolean;
  /** There is room for the ayahs that the student owes. */
  isWide: boolean;
}

export const StudentRow = memo(function StudentRow({ student, date, isCancelled, isWide }: Props) {
  const { t } = useText();
  const owedText = useOwedText();
  const { id, name, gender: about } = student;
  const day = dayIn(student.history.days, date);
  const isHeard = anyHearingOn(day) !== null;
  const isIdle = isCancelled && !isHeard;
  const parts = isIdle || isAway(day) ? [] : partsOn(student, date);
  const owed = isWide && !isIdle && partsOwed(student, date)[0];
  const late = isHeard &&
    day.mark?.status === 'late' && { ...STATUS_LOOKS.late, label: t('attendance.late', { about }) };
  const flags = [...(late ? [late] : []), ...useFlags(student)];

  return (
    <Inline gap={2} style={styles.row}>
      <Press
        role="button"
        label={null}
        onPress={() => router.push(`/student/${id}/recite?date=${date}`)}
        style={styles.main}
      >
        <Inline gap={6} wraps>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {owed && (
            <Text variant="detail" colour="quiet" numberOfLines={1}>
              {owedText(student, date, owed)}
            </Text>
          )}
          {!isIdle && <DayChip student={student} date={date} />}
        </Inline>
        <Inline wraps gap={0} style={styles.details}>
          <Text variant="detail" colour="quiet" style={styles.progress}>
            {useProgressLine(student)}
          </Text>
          {flags.map(({ label, icon, tone }) => (
            <Inline key={label} gap={3} style={styles.flag}>
              <Icon name={icon} size={12} colour={tone} />
              <Text variant="small" colour={tone}>
                {label}
              </Text>
            </Inline>
          ))}
          {parts.some((part) => part !== 'lesson') && <PartDiscs student={student} date={date} parts={parts} />}
        </Inline>
        <Rail value={student.standing.progressPct} height={3} />
      </Press>
      <RoundButton
        kind="bare"
        icon="user"
        label={t('circle.details', { name })}
        onPress={() => router.push(`/student/${id}`)}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({
  // The button's icon, and not its touch area, ends at the margin.
  row: { marginEnd: -12 },
  main: { flex: 1, minHeight: 66, gap: 1, paddingTop: 4, paddingBottom: 7 },
  name: { flexGrow: 1, flexBasis: 90 },
  details: { columnGap: 8, marginBottom: 2 },
  progress: { flexGrow: 1 },
  flag: { maxWidth: '100%' },
});
