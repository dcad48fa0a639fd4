import { StyleSheet } from 'react-native';
import { TOUCH } from '@/constants/metrics';
import { haptics } from '@/services/device/haptics';
import { admitsTouch } from './doubleTap';
import { Target } from './plain';
import type { TargetProps } from './PlainProps';

interface Props extends Omit<TargetProps, 'aria-label' | 'pressed' | 'onPress'> {
  onPress: () => void;
  /** What a screen reader says. Null where the text inside says it all. */
  label: string | null;
  /** Lies over its parent, so that a whole card is one button with a short name. */
  covers?: boolean;
  /** Counts every quick tap, as a counter or a stepper must. Otherwise a double tap acts once. */
  repeats?: boolean;
}

/** Under everything that can be tapped: a thumb's size, a role, a label, and an answer to the touch. */
export function Press({ label, onPress, style, covers, repeats, ...rest }: Props) {
  return (
    <Target
      {...rest}
      aria-label={label ?? undefined}
      pressed={covers ? 'shades' : 'fades'}
      onPress={(touch) => {
        if (!admitsTouch(touch, repeats)) return;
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
