import type { Locale } from '@tasmee/rules';

export const hasArabic = (text: string): boolean => /[\u0600-\u06ff]/.test(text);

/** Keeps text in the other script from reordering the line around it. */
export function isolate(text: string, locale: Locale): string {
  const isForeign = locale === 'ar' ? /[A-Za-z+]/.test(text) : hasArabic(text);
  return isForeign ? `\u2068${text}\u2069` : text;
}
