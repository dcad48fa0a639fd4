import Feather from '@expo/vector-icons/Feather';
import { SCRIPTS, type Script } from '@tasmee/rules';
import type { TextStyle } from 'react-native';

/** Asks for every face before the first screen is laid out, so that it is laid out once. Nothing waits for them. */
export async function loadFonts(): Promise<void> {
  void Promise.allSettled([Feather.loadFont(), ...[...document.fonts].map((face) => face.load())]);
}

const FAMILIES = [...Object.values(SCRIPTS).map(({ font }) => font), 'system-ui', 'sans-serif'].join(', ');

export const typeface = (size: number, bold: boolean, _script: Script): TextStyle => ({
  fontFamily: FAMILIES,
  fontWeight: bold ? '700' : '400',
  fontSize: size,
});

export const lineHeightOf = (size: number, script: Script): number => Math.round(size * SCRIPTS[script].lineHeight);
