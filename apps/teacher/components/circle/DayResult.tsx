import { attendanceOn, dayIn, isAttending, lessonQuantity, showsQuality, showsQuantity, type Day } from '@tasmee/rules';
import { RADIUS } from '@/constants/metrics';
import { useDirectory } from '@/contexts/SessionContext';
import { themed } from '@/hooks/useLook';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import { gradeOf, isReview, outcomeOf, partsOn, recordOf, type Part } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { STATUS_LOOKS } from '../attendance/statuses';
import { Box, Chip, Icon, Inline } from '../kit';
import { OUTCOME_LOOKS, PART_ICONS } from '../recitation/partLooks';

interface Props {
  student: StudentFile;
  date: Day;
}

/** How the day went for a student, in one chip. Its figures are the new lesson's or, without one, a review's. */
export function DayChip({ student, date }: Props) {
  const { t, format } = useText();
  const { gradingMode } = useDirectory().facility;
  const about = student.gender;
  const day = dayIn(student.history.days, date);
  const status = attendanceOn(day)?.status;
  const notHeard = t('recitation.notHeard', { about });
  if (!status) return <Chip label={notHeard} />;

  const statusName = t(`attendance.${status}`, { about });
  if (!isAttending(status)) return <Chip {...STATUS_LOOKS[status]} label={statusName} />;
  const parts = partsOn(student, date);
  const records = parts.flatMap((part) => recordOf(day, part) ?? []);
  const [lead] = records;
  if (!lead) return <Chip tone={status === 'late' ? 'warn' : 'plain'} label={format.line(statusName, notHeard)} />;

  const outcome = outcomeOf(lead);
  const isPartial = records.length < parts.length;
  const grade = showsQuality(gradingMode) ? gradeOf(lead) : null;
  const quantity = showsQuantity(gradingMode) && !isReview(lead) && !lead.unprepared ? lessonQuantity(lead) : null;
  const done = isPartial
    ? t('circle.partsDone', { done: records.length, parts: parts.length })
    : t(isReview(lead) ? 'recitation.review' : 'recitation.heard', { about });
  return (
    <Chip
      tone={isPartial && outcome === 'passed' ? 'plain' : OUTCOME_LOOKS[outcome].tone}
      label={format.line(
        outcome === 'passed' ? done : t(`recitation.${outcome}`, { about }),
        grade !== null && `${grade}/10`,
        quantity !== null && percent(quantity),
      )}
    />
  );
}

/** A disc for each part of the day: a ring while it is owed, filled once passed, and with its own sign if failed. */
export function PartDiscs({ student, date, parts }: Props & { parts: Part[] }) {
  const styles = useStyles();
  const { t } = useText();
  const words = useRecordText();
  const day = dayIn(student.history.days, date);
  return (
    <Inline gap={4}>
      {parts.map((part) => {
        const record = recordOf(day, part);
        const outcome = record && outcomeOf(record);
        const failed = outcome !== 'passed' && outcome;
        const state = t(`recitation.${failed || (outcome ? 'heard' : 'notHeard')}`, { about: student.gender });
        return (
          <Box
            key={part}
            role="img"
            aria-label={`${words.partName(part)}: ${state}`}
            style={[styles.disc, outcome && styles[OUTCOME_LOOKS[outcome].tone]]}
          >
            <Icon name={failed ? 'x' : PART_ICONS[part]} size={11} colour={outcome ? 'page' : 'quiet'} />
          </Box>
        );
      })}
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  disc: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.quiet,
  },
  good: { backgroundColor: palette.good, borderColor: palette.good },
  warn: { backgroundColor: palette.warn, borderColor: palette.warn },
}));
