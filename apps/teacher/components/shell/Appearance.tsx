import { LANGUAGES, localeOf, type Gender } from '@tasmee/rules';
import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PALETTES } from '@/constants/palette';
import { LookContext } from '@/hooks/useLook';
import { TextContext, textFor } from '@/hooks/useText';
import { i18n } from '@/services/i18n';
import { Directed } from '../kit/Layout';
import { Overlays } from '../kit/Overlays';

/** Theme, language and direction, with the dialogs and toasts that float over every screen. */
export function Appearance({ gender = 'male', children }: { gender?: Gender; children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const palette = PALETTES[dark ? 'dark' : 'light'];
  const locale = localeOf(useTranslation(undefined, { i18n, useSuspense: false }).i18n.language);
  const { direction, digits } = LANGUAGES[locale];

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  return (
    <LookContext value={{ palette, rtl: direction === 'rtl', digits }}>
      <TextContext value={textFor(locale, gender)}>
        <ThemeProvider value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: palette.page } }}>
          <LocaleProvider direction={direction}>
            {/* In a browser, the router's own provider gives no insets. */}
            <SafeAreaProvider>
              <Directed>
                <StatusBar style="auto" />
                {children}
                <Overlays />
              </Directed>
            </SafeAreaProvider>
          </LocaleProvider>
        </ThemeProvider>
      </TextContext>
    </LookContext>
  );
}
