import { ActivityIndicator } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/metrics';
import { themed, useLook } from '@/hooks/useLook';
import { useSteady } from '@/hooks/useSteady';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

const INKS = { main: 'page', soft: 'ink', outline: 'ink', bare: 'quiet', danger: 'bad' } as const;

export type ButtonKind = keyof typeof INKS;

interface Props {
  label: string;
  /** For screen readers, where the label alone would be unclear. */
  spoken?: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** A pill as wide as its label. */
  compact?: boolean;
  /** Shares its row with its siblings. */
  fills?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Counts every quick tap. Otherwise a double tap acts once. */
  repeats?: boolean;
}

export function Button({ label, spoken, onPress, kind = 'main', icon, compact, fills, busy, ...rest }: Props) {
  const styles = useStyles();
  const { palette } = useLook();
  const press = useSteady(() => !busy && onPress());
  return (
    <Press
      role="button"
      label={spoken ?? label}
      aria-busy={busy}
      {...rest}
      onPress={press}
      style={[styles.button, styles[kind], compact && styles.compact, fills && styles.fills]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[INKS[kind]]} />}
      {icon && !busy && <Icon name={icon} colour={INKS[kind]} size={compact ? 15 : 18} />}
      <Text variant={compact ? 'control' : 'strong'} colour={INKS[kind]} centred>
        {label}
      </Text>
    </Press>
  );
}

interface RoundProps extends Pick<Props, 'label' | 'onPress' | 'disabled' | 'repeats'> {
  icon: IconName;
  kind?: 'soft' | 'bare';
}

const STEPS = /^(plus|minus|chevron-)/;

/** With a stepper's icon, it `repeats` unless told otherwise. */
export function RoundButton({ icon, kind = 'soft', repeats = STEPS.test(icon), onPress, ...rest }: RoundProps) {
  const styles = useStyles();
  const press = useSteady(onPress);
  return (
    <Press {...rest} role="button" repeats={repeats} onPress={press} style={[styles.round, styles[kind]]}>
      <Icon name={icon} size={20} />
    </Press>
  );
}

const useStyles = themed((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH, gap: 6, borderRadius: RADIUS.pill, maxWidth: '100%' },
  fills: { flexGrow: 1, flexShrink: 1 },
  round: { width: TOUCH, height: TOUCH, alignItems: 'center', borderRadius: RADIUS.pill },
  main: { backgroundColor: palette.ink },
  soft: { backgroundColor: palette.band },
  outline: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.page },
  bare: {},
  danger: { backgroundColor: palette.badWash },
}));
