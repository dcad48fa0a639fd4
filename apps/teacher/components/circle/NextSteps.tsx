import { attendanceOn, dayIn, type Day, type Gender } from '@tasmee/rules';
import { RADIUS } from '@/constants/metrics';
import { useDrawnAhead } from '@/hooks/useScreens';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { firstPart, isAttendanceTaken, nextToRecite } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { Box, Button, Column, Icon, Inline, Notice, Press, Text } from '../kit';
import { useOwedText } from './useOwedText';

function NextCard({ student, date, leads }: { student: StudentFile; date: Day; leads: boolean }) {
  const styles = useStyles();
  const { t } = useText();
  const owed = useOwedText()(student, date, firstPart(student, date));
  const hear = useDrawnAhead(`/student/${student.id}/recite?date=${date}`);
  const [ink, quiet] = leads ? (['page', 'band'] as const) : (['ink', 'leadQuiet'] as const);
  return (
    <Press role="button" label={null} onPress={hear} style={[styles.card, leads && styles.leading]}>
      <Column fills gap={0}>
        <Text variant="small" colour={quiet}>
          {t('circle.nextToRecite', { about: student.gender })}
        </Text>
        <Text variant={leads ? 'section' : 'strong'} colour={ink} numberOfLines={1}>
          {student.name}
        </Text>
        <Text variant="detail" colour={quiet} numberOfLines={1}>
          {owed}
        </Text>
      </Column>
      <Icon name="chevron-right" size={22} colour={ink} />
    </Press>
  );
}

interface Props {
  circleId: string;
  roll: StudentFile[];
  date: Day;
  about: Gender;
}

/** Attendance leads until it is taken, and then hearing does. */
export function NextSteps({ circleId, roll, date, about }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const next = nextToRecite(roll, date);
  const takeAttendance = useDrawnAhead(`/circle/${circleId}/attendance?date=${date}`);

  if (!isAttendanceTaken(roll, date)) {
    return (
      <>
        <Button icon="check-square" label={t('circle.takeAttendance')} onPress={takeAttendance} />
        {next && <NextCard student={next} date={date} leads={false} />}
      </>
    );
  }
  const marked = roll.filter(({ history }) => attendanceOn(dayIn(history.days, date))).length;
  return (
    <Inline style={styles.pair}>
      <Box style={styles.fills}>
        {next ? (
          <NextCard leads student={next} date={date} />
        ) : (
          <Notice tone="good" text={t('circle.everyoneHeard', { about })} />
        )}
      </Box>
      <Box style={styles.tile}>
        <Icon name="check-square" />
        <Text variant="small" centred>
          {t('attendance.title')}
        </Text>
        <Text variant="detail" colour="quiet" centred>
          {t('attendance.marked', { marked, students: roll.length })}
        </Text>
        <Press
          covers
          role="button"
          label={t('circle.takeAttendance')}
          onPress={takeAttendance}
          style={styles.corners}
        />
      </Box>
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  pair: { alignItems: 'stretch' },
  fills: { flex: 1, justifyContent: 'center' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingStart: 16,
    paddingEnd: 10,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.lead,
  },
  corners: { borderRadius: RADIUS.dialog },
  leading: { backgroundColor: palette.ink },
  tile: {
    minWidth: 84,
    maxWidth: '40%',
    justifyContent: 'center',
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.band,
  },
}));
