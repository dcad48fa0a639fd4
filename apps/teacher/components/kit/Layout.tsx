import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useLook } from '@/hooks/useLook';
import { Box } from './plain';
import type { BoxProps } from './PlainProps';
import { stylesBy } from './stylesBy';

const spaced = stylesBy((gap) => ({ gap }));

interface Props extends BoxProps {
  gap?: number;
  /** Takes the rest of its parent. */
  fills?: boolean;
}

export function Column({ gap = 12, fills, style, ...rest }: Props) {
  return <Box {...rest} style={[spaced(gap), fills && styles.fills, style]} />;
}

export function Inline({ gap = 8, fills, wraps, style, ...rest }: Props & { wraps?: boolean }) {
  return <Box {...rest} style={[styles.inline, spaced(gap), fills && styles.fills, wraps && styles.wraps, style]} />;
}

/** Mirrors what is inside it in Arabic. The app's root and each modal need one. */
export function Directed({ style, ...rest }: ViewProps) {
  const direction = useLook().rtl ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? (
    <View {...rest} {...{ dir: direction }} style={[styles.fills, style]} />
  ) : (
    <View {...rest} style={[styles.fills, { direction }, style]} />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1, minWidth: 0 },
});
