import { showsQuality, type Day } from '@tasmee/rules';
import { memo } from 'react';
import { RADIUS, TOUCH } from '@/constants/metrics';
import { useDirectory } from '@/contexts/SessionContext';
import { themed } from '@/hooks/useLook';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { gradeOf, outcomeOf, type Part } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import type { Extent } from '@/services/turn/drafts';
import { extentHolds, sizeOf } from '@/services/turn/extents';
import { taskOf } from '@/services/turn/task';
import { Box, Icon, Inline, Press, Text } from '../kit';
import { OUTCOME_LOOKS, PART_ICONS } from './partLooks';

interface Props {
  student: StudentFile;
  date: Day;
  part: Part;
  extent: Extent | undefined;
  isOpen: boolean;
  /** Something was entered for it, which the next save takes. */
  isEntered: boolean;
  onOpen: (part: Part) => void;
}

/** One part of the turn as a small card: its ayahs, and how it went. */
export const PartTab = memo(function PartTab({ student, date, part, extent, isOpen, isEntered, onOpen }: Props) {
  const styles = useStyles();
  const { t, format } = useText();
  const words = useRecordText();
  const { facility } = useDirectory();
  const about = student.gender;

  const task = taskOf(student, date, part, facility);
  const { portion } = sizeOf(task, extent && extentHolds(task, extent) ? extent : undefined);
  const ayahs = portion?.range ? words.range(portion.range) : portion?.pages ? words.amount(portion, task) : '—';
  // Two surahs take a line each, and so do one surah and its numbers.
  const lines = ayahs.replace(ayahs.includes(' – ') ? /( –) / : /(\D) (?=[\d–]+$)/, '$1\n').split('\n');
  const outcome = task.saved && outcomeOf(task.saved);
  const grade = task.saved && !isEntered && showsQuality(facility.gradingMode) ? gradeOf(task.saved) : null;
  const result = outcome && t(`recitation.${outcome === 'passed' ? 'heard' : outcome}`, { about });
  const state = isEntered ? t('recitation.unsaved') : (result ?? t('recitation.notHeard', { about }));
  const look = !isEntered && outcome ? OUTCOME_LOOKS[outcome] : null;
  const ink = isOpen ? 'page' : (look?.tone ?? 'ink');

  return (
    <Box style={[styles.tab, look && styles[look.tone], isOpen && styles.open]}>
      <Box aria-hidden>
        <Inline gap={3}>
          <Icon name={isEntered ? 'edit-2' : (look?.icon ?? PART_ICONS[part])} size={13} colour={ink} />
          <Text variant="small" colour={ink} maxFontSizeMultiplier={1.4} numberOfLines={1} fills>
            {t(`recitation.short_${part}`)}
          </Text>
          {grade !== null && (
            <Text variant="small" colour={ink} maxFontSizeMultiplier={1.4}>
              {grade}
            </Text>
          )}
        </Inline>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="detail"
            colour={isOpen ? 'page' : (look?.tone ?? 'quiet')}
            numberOfLines={1}
            style={styles.ayahs}
          >
            {line}
          </Text>
        ))}
      </Box>
      <Press
        covers
        role="tab"
        label={format.line(words.partName(part), ayahs, state, grade !== null && `${grade}/10`)}
        aria-selected={isOpen}
        onPress={() => onOpen(part)}
        style={styles.corners}
      />
    </Box>
  );
});

const useStyles = themed((palette) => ({
  tab: {
    flex: 1,
    minHeight: TOUCH,
    paddingHorizontal: 7,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: palette.page,
  },
  corners: { borderRadius: RADIUS.control },
  good: { backgroundColor: palette.goodWash },
  warn: { backgroundColor: palette.warnWash },
  open: { backgroundColor: palette.ink },
  ayahs: { fontSize: 12, marginTop: -1 },
}));
