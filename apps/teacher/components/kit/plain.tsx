import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { BoxProps, TargetProps, WordsProps } from './PlainProps';
import { spotAt } from './Spot';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

export function Target({ style, pressed: look, onPress, ...rest }: TargetProps) {
  return (
    <Pressable
      {...rest}
      onPress={({ nativeEvent }) => onPress(spotAt(nativeEvent.pageX, nativeEvent.pageY))}
      style={({ pressed }) => [style, pressed && styles[look]]}
    />
  );
}

const styles = StyleSheet.create({
  fades: { opacity: 0.6 },
  shades: { backgroundColor: 'rgba(128, 112, 90, 0.2)' },
});
