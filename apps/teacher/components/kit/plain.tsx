import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { BoxProps, TargetProps, WordsProps } from './PlainProps';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

export function Target({ style, pressed: look, ...rest }: TargetProps) {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles[look]]} />;
}

const styles = StyleSheet.create({
  fades: { opacity: 0.6 },
  shades: { backgroundColor: 'rgba(128, 112, 90, 0.2)' },
});
