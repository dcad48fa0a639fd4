import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** A style for each size that is asked for, made once. One written inline is worked out again at every render. */
export function stylesBy<Style extends ViewStyle | TextStyle>(build: (size: number) => Style): (size: number) => Style {
  const made: Record<number, Style> = {};
  return (size) => (made[size] ??= StyleSheet.create({ style: build(size) }).style);
}
