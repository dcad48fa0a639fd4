import Feather from '@expo/vector-icons/Feather';
import { SCRIPTS, type Script } from '@tasmee/rules';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export const loadFonts = (): Promise<void> =>
  loadAsync({
    ...Feather.font,
    'Inter-Regular': require('@/assets/fonts/Inter-Regular.ttf'),
    'Inter-Bold': require('@/assets/fonts/Inter-Bold.ttf'),
    'Naskh-Regular': require('@/assets/fonts/NotoNaskhArabic-Regular.ttf'),
    'Naskh-Bold': require('@/assets/fonts/NotoNaskhArabic-Bold.ttf'),
  });

/** A phone takes one family for a run of text. */
export const typeface = (size: number, bold: boolean, script: Script): TextStyle => ({
  fontFamily: `${SCRIPTS[script].font}-${bold ? 'Bold' : 'Regular'}`,
  fontSize: size * SCRIPTS[script].scale,
});

/** iOS cuts off what a font draws above a line shorter than its own. */
export function lineHeightOf(size: number, script: Script): number {
  const { lineHeight, glyphHeight, scale } = SCRIPTS[script];
  return Math.max(Math.round(size * lineHeight), Math.ceil(size * scale * glyphHeight));
}
