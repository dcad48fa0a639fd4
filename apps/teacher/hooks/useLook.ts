import { WESTERN_DIGITS } from '@tasmee/rules';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '@/constants/palette';

export interface Look {
  palette: Palette;
  rtl: boolean;
  digits: string;
}

export const LookContext = createContext<Look>({ palette: PALETTES.light, rtl: false, digits: WESTERN_DIGITS });

export const useLook = (): Look => use(LookContext);

/** Makes a hook for styles that depend on the palette. They are built once per theme. */
export function themed<Styles extends Parameters<typeof StyleSheet.create>[0]>(build: (palette: Palette) => Styles) {
  const built = new Map<Palette, Readonly<Styles>>();
  return function useStyles(): Readonly<Styles> {
    const { palette } = useLook();
    if (!built.has(palette)) built.set(palette, StyleSheet.create<Styles>(build(palette)));
    return built.get(palette)!;
  };
}
