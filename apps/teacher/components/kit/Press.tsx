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
  children: ReactNode;
}

/** Under everything that can be tapped: a thumb's size, a role, a label, and an answer to the touch. */
export function Press({ label, onPress, style, disabled, ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
