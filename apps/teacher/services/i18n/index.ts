import { localeOf, type Locale } from '@tasmee/rules';
import { createInstance } from 'i18next';
import { deviceLanguage } from '../device/language';

export const i18n = createInstance();
void i18n.init({ lng: 'en', fallbackLng: false, resources: {}, initAsync: false });

export const currentLocale = (): Locale => localeOf(i18n.language);

export const phoneLocale = (): Locale => localeOf(deviceLanguage());

const LOADERS = { ar: () => import('@/locales/ar'), en: () => import('@/locales/en') };

/** A language's text is loaded when it is first shown. */
export async function loadLanguage(locale: Locale): Promise<void> {
  i18n.addResourceBundle(locale, 'translation', (await LOADERS[locale]()).text);
}

export async function setLanguage(locale: Locale): Promise<void> {
  await loadLanguage(locale);
  await i18n.changeLanguage(locale);
}
