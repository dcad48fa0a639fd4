import { ATTENDANCE_STATUSES, type AttendanceStatus, type Gender } from '@tasmee/rules';
import { createContext, memo, use } from 'react';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Box, Icon, Press, Text } from '../kit';
import { STATUS_LOOKS } from './statuses';

interface Marking {
  statuses: Map<string, AttendanceStatus | undefined>;
  onlyExcuse: boolean;
  onToggle: (pick: [studentId: string, status: AttendanceStatus]) => void;
}

/** Rows read their marks here, past the list, so that a tap redraws only the toggles that it changes. */
export const SheetContext = createContext<Marking | null>(null);

interface ToggleProps {
  id: string;
  gender: Gender;
  value: AttendanceStatus;
  chosen: boolean;
  disabled: boolean;
  onToggle: Marking['onToggle'];
}

const Toggle = memo(function Toggle({ id, gender, value, chosen, disabled, onToggle }: ToggleProps) {
  const styles = useStyles();
  const label = useText().t(`attendance.${value}`, { about: gender });
  const { icon, tone } = STATUS_LOOKS[value];
  const colour = chosen ? 'page' : 'quiet';
  return (
    <Press
      role="radio"
      label={label}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onToggle([id, value])}
      style={[styles.toggle, chosen && styles[tone]]}
    >
      <Icon name={icon} size={15} colour={colour} />
      <Text variant="small" colour={colour} centred>
        {label}
      </Text>
    </Press>
  );
});

export function MarkRow({ student: { id, name, gender } }: { student: StudentFile }) {
  const styles = useStyles();
  const { statuses, onlyExcuse, onToggle } = use(SheetContext)!;
  const status = statuses.get(id);
  return (
    <Box style={styles.row}>
      <Text variant="strong">{name}</Text>
      <Box role="radiogroup" aria-label={name} style={styles.toggles}>
        {ATTENDANCE_STATUSES.map((value) => (
          <Toggle
            key={value}
            id={id}
            gender={gender}
            value={value}
            chosen={value === status}
            disabled={onlyExcuse && value !== 'excused'}
            onToggle={onToggle}
          />
        ))}
      </Box>
    </Box>
  );
}

const useStyles = themed((palette) => ({
  row: { gap: 6, paddingVertical: 10 },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  toggle: {
    // Four to a row, until large text needs more.
    minWidth: '23%',
    flexGrow: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    backgroundColor: palette.band,
  },
  good: { backgroundColor: palette.good },
  warn: { backgroundColor: palette.warn },
  bad: { backgroundColor: palette.bad },
  calm: { backgroundColor: palette.calm },
}));
