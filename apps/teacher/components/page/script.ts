import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/palette';
import { QURAN_FONT } from '@/hooks/data/useQuran';
import { useLook } from '@/hooks/useLook';
import { stylesBy } from '../kit/stylesBy';

/**
 * Sets Quran text in the middle of its parent. Signs stand up to 1.8 sizes above the baseline and 1 below it, and a phone
 * clips text to its box, so the box reaches well past the parent on every side, and takes no taps.
 */
export const script = stylesBy((size) => ({
  position: 'absolute',
  top: '50%',
  left: -size,
  right: -size,
  height: 3.2 * size,
  marginTop: -1.85 * size,
  fontFamily: QURAN_FONT,
  fontSize: size,
  lineHeight: 3.2 * size,
  textAlign: 'center',
  writingDirection: 'rtl',
  pointerEvents: 'none',
}));

/** The least height of a row, in sizes of the font. */
export const ROW_EMS = 1.8;

export const dimmedInk = (palette: Palette): string => `${palette.ink}9E`;

const rows = StyleSheet.create({ rtl: { flexDirection: 'row' }, ltr: { flexDirection: 'row-reverse' } });

/** A row that runs right to left in both languages. */
export const useRightToLeft = () => rows[useLook().rtl ? 'rtl' : 'ltr'];
