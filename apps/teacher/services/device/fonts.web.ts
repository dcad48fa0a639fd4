import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

/** Asks for every face before the first screen is laid out, so that it is laid out once. Nothing waits for them. */
export async function loadFonts(): Promise<void> {
  void Promise.allSettled([Feather.loadFont(), ...[...document.fonts].map((face) => face.load())]);
}

export const typeface = (size: number, bold: boolean, _arabic: boolean): TextStyle => ({
  fontFamily: 'Naskh, Inter, system-ui, sans-serif',
  fontWeight: bold ? '700' : '400',
  fontSize: size,
});
