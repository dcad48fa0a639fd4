import { SCRIPTS, scriptOf, type Script } from '@tasmee/rules';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { TYPE } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { themed, useLook } from '@/hooks/useLook';
import { lineHeightOf, typeface } from '@/services/device/fonts';
import { keepNumbersInOrder } from '@/services/i18n/bidi';
import { inDigits } from '@/services/i18n/format';
import { Words } from './plain';
import type { WordsProps } from './PlainProps';

export type Variant = keyof typeof TYPE;

const setIn = (script: Script) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(TYPE).map(([variant, { size, bold }]) => [
        variant,
        { ...typeface(size, bold, script), lineHeight: lineHeightOf(size, script) },
      ]),
    ) as Record<Variant, TextStyle>,
  );

const SETTINGS = Object.fromEntries((Object.keys(SCRIPTS) as Script[]).map((script) => [script, setIn(script)]));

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
  fills: { flex: 1, minWidth: 0 },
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

export function Text({ variant = 'body', colour = 'ink', centred, fills, style, children, ...rest }: Props) {
  const { rtl, digits } = useLook();
  const colours = useColours();
  const direction = rtl ? 'rtl' : 'ltr';
  const given = typeof children === 'string' || typeof children === 'number' ? String(children) : null;
  // What may be copied, such as a code or a link, keeps its own digits.
  const text = given && keepNumbersInOrder(rest.selectable ? given : inDigits(given, digits), rtl);
  const setting = SETTINGS[scriptOf(text ?? '')]!;
  const width = fills ? layout.fills : layout.shrinks;
  return (
    <Words
      {...rest}
      style={[setting[variant], colours[colour], layout[direction], width, centred && layout.centred, style]}
    >
      {text ?? children}
    </Words>
  );
}
