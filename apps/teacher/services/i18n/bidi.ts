import { LANGUAGES, SCRIPTS, type Locale } from '@tasmee/rules';

export const hasArabic = (text: string): boolean => SCRIPTS.arabic.letters.test(text);

/** Keeps text that runs the other way from reordering the line around it. */
export function isolate(text: string, locale: Locale): string {
  const isForeign = LANGUAGES[locale].direction === 'rtl' ? /[A-Za-z+]/.test(text) : hasArabic(text);
  return isForeign ? `\u2068${text}\u2069` : text;
}

const DIGIT = '[0-9\u0660-\u0669\u06f0-\u06f9]';
/** Seven digits or more, as in a phone number or a date. A range of ayahs has fewer, and reads in the line's direction. */
const LONG_NUMBER = `\\(?\\+?${DIGIT}(?:(?:\\)? ?\\(?|-)${DIGIT}){6,}`;
/** The digits of an email or web address are part of it. */
const ADDRESS_OR_NUMBER = new RegExp(`([\\w.+-]{1,64}@[\\w.-]+|https?://\\S+)|${LONG_NUMBER}`, 'g');

/** Among Arabic, a number written in groups would show them from right to left. */
export function keepNumbersInOrder(text: string, rtl: boolean): string {
  if (!rtl && !hasArabic(text)) return text;
  return text.replace(ADDRESS_OR_NUMBER, (number, address?: string) => {
    if (address || /^\d+$/.test(number)) return number;
    // Arabic digits turn the gaps between them round even inside an isolate.
    return `\u2066${hasArabic(number) ? number.replace(/[ -]/g, '\u200e$&') : number}\u2069`;
  });
}
