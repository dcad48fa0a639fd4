import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

/** The text's faces are in the page's own style sheet. */
export const loadFonts = (): Promise<void> => Feather.loadFont();

export const typeface = (size: number, bold: boolean, _arabic: boolean): TextStyle => ({
  fontFamily: 'Naskh, Inter, system-ui, sans-serif',
  fontWeight: bold ? '700' : '400',
  fontSize: size,
});
