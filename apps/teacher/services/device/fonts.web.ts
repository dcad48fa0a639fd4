import type { TextStyle } from 'react-native';

/** The page's own style sheet fetches each face when it is first used. */
export const loadFonts = (): Promise<void> => Promise.resolve();

export const typeface = (size: number, bold: boolean, _arabic: boolean): TextStyle => ({
  fontFamily: 'Naskh, Inter, system-ui, sans-serif',
  fontWeight: bold ? '700' : '400',
  fontSize: size,
});
