import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/palette';
import { useLook } from '@/hooks/useLook';
import { Words } from './plain';
import { stylesBy } from './stylesBy';
import { useColours } from './Text';

export type IconName = ComponentProps<typeof Feather>['name'];

const POINTS_SOMEWHERE = /-(left|right|forward)$|^(log-|send|trending-)/;

const sized = stylesBy((size) => ({ fontFamily: Feather.getFontFamily(), fontSize: size, userSelect: 'none' }));

/** Sets the glyph itself: the font is loaded at the start, so an icon needs none of the set's three wrappers. */
export function Icon({ name, size = 18, colour = 'ink' }: { name: IconName; size?: number; colour?: keyof Palette }) {
  const mirrored = useLook().rtl && POINTS_SOMEWHERE.test(name);
  return (
    <Words
      aria-hidden
      allowFontScaling={false}
      style={[sized(size), useColours()[colour], mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Feather.glyphMap[name] as number)}
    </Words>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
