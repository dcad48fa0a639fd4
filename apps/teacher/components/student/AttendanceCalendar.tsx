import {
  addDays,
  ATTENDANCE_STATUSES,
  attendanceOn,
  daysFromTo,
  isAttending,
  WEEKDAYS,
  weekdayOf,
  type AttendanceStatus,
  type Day,
} from '@tasmee/rules';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { STATUS_LOOKS } from '../attendance/statuses';
import { Box, Card, Chip, Icon, Inline, Text } from '../kit';

interface DiscProps {
  text?: string;
  status?: AttendanceStatus;
  ring?: 'today' | 'finish' | false;
}

function Disc({ text, status, ring }: DiscProps) {
  const styles = useStyles();
  const attended = status && isAttending(status);
  return (
    <Box
      style={[
        styles.disc,
        !text && styles.small,
        status && (attended ? styles.done : styles.missed),
        ring && styles[ring],
      ]}
    >
      {!!text && (
        <Text variant="small" colour={attended ? 'page' : 'quiet'} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
      {status && status !== 'present' && (
        <Box style={text ? styles.badge : undefined}>
          <Icon
            name={STATUS_LOOKS[status].icon}
            size={11}
            colour={!text && attended ? 'page' : STATUS_LOOKS[status].tone}
          />
        </Box>
      )}
    </Box>
  );
}

/** The last 30 days, and the week ahead, where advance excuses and a near finish date show. */
export function AttendanceCalendar({
  student,
  today,
  finish,
}: {
  student: StudentFile;
  today: Day;
  finish: Day | null;
}) {
  const styles = useStyles();
  const { t, format } = useText();
  const about = student.gender;
  const first = addDays(today, -29);
  const dates = daysFromTo(addDays(first, -weekdayOf(first)), addDays(today, 13 - weekdayOf(today)));
  const statuses = new Map(student.history.days.map((day) => [day.date, attendanceOn(day)?.status]));
  const countOf = (status: AttendanceStatus) =>
    daysFromTo(first, today).filter((date) => statuses.get(date) === status).length;
  const named = (status: AttendanceStatus) => t(`attendance.${status}`, { about });

  function cell(date: Day) {
    const status = statuses.get(date);
    const label = format.line(format.dayName(date), status && named(status), date === finish && t('student.finishDay'));
    return date < first ? (
      <Box key={date} style={styles.cell} />
    ) : (
      <Box key={date} role="img" aria-label={label} style={styles.cell}>
        <Disc
          text={String(Number(date.slice(8)))}
          status={status}
          ring={date === today ? 'today' : date === finish && 'finish'}
        />
      </Box>
    );
  }

  const key = (label: string, disc: DiscProps) => (
    <Inline key={label} gap={5}>
      <Disc {...disc} />
      <Text variant="detail" colour="quiet">
        {label}
      </Text>
    </Inline>
  );

  return (
    <Card>
      <Inline wraps gap={6}>
        {ATTENDANCE_STATUSES.map((status) => (
          <Chip key={status} {...STATUS_LOOKS[status]} label={`${named(status)} ${countOf(status)}`} />
        ))}
      </Inline>
      <Box style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Box key={weekday} aria-hidden style={styles.cell}>
            <Text variant="small" colour="quiet" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {format.shortWeekday(weekday)}
            </Text>
          </Box>
        ))}
        {dates.map(cell)}
      </Box>
      <Inline wraps gap={10} aria-hidden>
        {ATTENDANCE_STATUSES.map((status) => key(named(status), { status }))}
        {key(t('calendar.today'), { ring: 'today' })}
        {finish && dates.includes(finish) && key(t('student.finishDay'), { ring: 'finish' })}
      </Inline>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '14.28%', alignItems: 'center' },
  disc: {
    width: 36,
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  small: { width: 18 },
  done: { backgroundColor: palette.ink },
  missed: { backgroundColor: palette.band },
  today: { borderWidth: 2.5, borderColor: palette.gold },
  finish: { borderWidth: 2, borderColor: palette.gold, borderStyle: 'dashed' },
  badge: {
    position: 'absolute',
    top: -2,
    end: -3,
    padding: 1.5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
