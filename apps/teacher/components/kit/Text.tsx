import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { TYPE } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { themed, useLook } from '@/hooks/useLook';
import { typeface } from '@/services/device/fonts';
import { hasArabic } from '@/services/i18n/bidi';
import { Words } from './plain';
import type { WordsProps } from './PlainProps';

export type Variant = keyof typeof TYPE;

const setIn = (arabic: boolean) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(TYPE).map(([variant, { size, bold }]) => [
        variant,
        { ...typeface(size, bold, arabic), lineHeight: Math.round(size * (arabic ? 1.65 : 1.35)) },
      ]),
    ) as Record<Variant, TextStyle>,
  );

const SCRIPTS = { arabic: setIn(true), latin: setIn(false) };

export const useColours = themed(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
      keyof Palette,
      TextStyle
    >,
);

// A line keeps the screen's direction, whichever script it starts in.
const layout = StyleSheet.create({
  ltr: { textAlign: 'start', writingDirection: 'ltr' },
  rtl: { textAlign: 'start', writingDirection: 'rtl' },
  centred: { textAlign: 'center' },
  fills: { flex: 1 },
  shrinks: { flexShrink: 1 },
});

interface Props extends WordsProps {
  variant?: Variant;
  colour?: keyof Palette;
  centred?: boolean;
  /** Takes the rest of its row. */
  fills?: boolean;
  children: ReactNode;
}

export function Text({ variant = 'body', colour = 'ink', centred, fills, style, ...rest }: Props) {
  const { rtl } = useLook();
  const colours = useColours();
  const direction = rtl ? 'rtl' : 'ltr';
  const script = typeof rest.children === 'string' && hasArabic(rest.children) ? SCRIPTS.arabic : SCRIPTS.latin;
  const width = fills ? layout.fills : layout.shrinks;
  return (
    <Words
      {...rest}
      style={[script[variant], colours[colour], layout[direction], width, centred && layout.centred, style]}
    />
  );
}
