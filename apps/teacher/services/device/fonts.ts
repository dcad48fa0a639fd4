import Feather from '@expo/vector-icons/Feather';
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

/** A phone takes one family for a run of text. Naskh draws small, so it is set larger. */
export const typeface = (size: number, bold: boolean, arabic: boolean): TextStyle => ({
  fontFamily: `${arabic ? 'Naskh' : 'Inter'}-${bold ? 'Bold' : 'Regular'}`,
  fontSize: arabic ? size * 1.12 : size,
});
