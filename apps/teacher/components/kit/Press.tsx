import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH } from '@/constants/metrics';
import { haptics } from '@/services/device/haptics';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'role'> {
  role: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  /** What a screen reader says. Null where the text inside says it all. */
  label: string | null;
  onPress: () => void;
  style?: ViewProps['style'];
  /** Lies over its parent, so that a whole card is one button with a short name. */
  covers?: boolean;
  children?: ReactNode;
}

/** Under everything that can be tapped: a thumb's size, a role, a label, and an answer to the touch. */
export function Press({ label, onPress, style, disabled, covers, ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        covers && StyleSheet.absoluteFill,
        style,
        pressed && (covers ? styles.shaded : styles.pressed),
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  shaded: { backgroundColor: 'rgba(128, 112, 90, 0.2)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
