import { RADIUS } from '@/constants/metrics';
import { toneColours, type Tone } from '@/constants/palette';
import { themed, useLook } from '@/hooks/useLook';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';
import { Press } from './Press';
import { Text } from './Text';

export function Chip({ label, icon, tone = 'plain' }: { label: string; icon?: IconName; tone?: Tone }) {
  const styles = useStyles();
  const { palette } = useLook();
  const colour = tone === 'plain' ? 'ink' : tone;
  return (
    <Box style={[styles.chip, tone !== 'plain' && { backgroundColor: toneColours(palette, tone).wash }]}>
      {icon && <Icon name={icon} size={13} colour={colour} />}
      <Text variant="small" colour={colour}>
        {label}
      </Text>
    </Box>
  );
}

interface ToggleProps {
  label: string;
  spoken?: string;
  icon?: IconName;
  on: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function ToggleChip({ label, spoken, icon, on, onPress, role = 'checkbox' }: ToggleProps) {
  const styles = useStyles();
  const colour = on ? 'page' : 'ink';
  return (
    <Press
      role={role}
      label={spoken ?? label}
      aria-checked={on}
      onPress={onPress}
      style={[styles.toggle, on && styles.on]}
    >
      {icon && <Icon name={icon} size={15} colour={colour} />}
      <Text variant="control" colour={colour}>
        {label}
      </Text>
    </Press>
  );
}

const pill = { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill, maxWidth: '100%' } as const;

const useStyles = themed((palette) => ({
  chip: { ...pill, gap: 5, minHeight: 26, paddingHorizontal: 10, backgroundColor: palette.veil },
  toggle: { ...pill, flexGrow: 1, gap: 6, paddingHorizontal: 4, backgroundColor: palette.band },
  on: { backgroundColor: palette.ink },
}));
