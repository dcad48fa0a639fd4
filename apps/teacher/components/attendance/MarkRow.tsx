import { ATTENDANCE_STATUSES, type AttendanceStatus, type Gender } from '@tasmee/rules';
import { View } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { themed, useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Icon, Press, Text } from '../kit';
import { STATUS_LOOKS } from './statuses';

interface Props {
  id: string;
  name: string;
  gender: Gender;
  status: AttendanceStatus | undefined;
  onlyExcuse: boolean;
  onPick: (studentId: string, status: AttendanceStatus) => void;
}

function Toggle({
  value,
  chosen,
  id,
  gender,
  onlyExcuse,
  onPick,
}: Omit<Props, 'status' | 'name'> & { value: AttendanceStatus; chosen: boolean }) {
  const styles = useStyles();
  const { palette } = useLook();
  const label = useText().t(`attendance.${value}`, { about: gender });
  const { icon, tone } = STATUS_LOOKS[value];
  const colour = chosen ? 'page' : 'quiet';
  return (
    <Press
      role="radio"
      label={label}
      aria-checked={chosen}
      disabled={onlyExcuse && value !== 'excused'}
      onPress={() => onPick(id, value)}
      style={[styles.toggle, chosen && { backgroundColor: palette[tone] }]}
    >
      <Icon name={icon} size={15} colour={colour} />
      <Text variant="small" colour={colour} centred>
        {label}
      </Text>
    </Press>
  );
}

export function MarkRow({ name, status, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="strong">{name}</Text>
      <View role="radiogroup" aria-label={name} style={styles.toggles}>
        {ATTENDANCE_STATUSES.map((value) => (
          <Toggle key={value} value={value} chosen={value === status} {...rest} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { gap: 6, paddingVertical: 10 },
  toggles: { flexDirection: 'row', gap: 6 },
  toggle: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    backgroundColor: palette.band,
  },
}));
