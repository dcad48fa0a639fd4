import { StyleSheet } from 'react-native';
import { TOUCH } from '@/constants/metrics';
import { haptics } from '@/services/device/haptics';
import { Target } from './plain';
import type { TargetProps } from './PlainProps';

interface Props extends Omit<TargetProps, 'aria-label' | 'pressed'> {
  /** What a screen reader says. Null where the text inside says it all. */
  label: string | null;
  /** Lies over its parent, so that a whole card is one button with a short name. */
  covers?: boolean;
}

/** Under everything that can be tapped: a thumb's size, a role, a label, and an answer to the touch. */
export function Press({ label, onPress, style, covers, ...rest }: Props) {
  return (
    <Target
      {...rest}
      aria-label={label ?? undefined}
      pressed={covers ? 'shades' : 'fades'}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[styles.target, covers && StyleSheet.absoluteFill, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
