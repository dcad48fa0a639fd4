/**
 * `scale` makes a font look the size of the others. `lineHeight` is the look's, and `glyphHeight` the font's own ascent
 * plus descent, below which a phone clips marks such as the hamza.
 */
export const SCRIPTS = {
  arabic: { letters: /[\u0600-\u06ff]/, font: 'Naskh', scale: 1.12, lineHeight: 1.65, glyphHeight: 1.703 },
  latin: { letters: /[A-Za-z]/, font: 'Inter', scale: 1, lineHeight: 1.35, glyphHeight: 1.21 },
};
export type Script = keyof typeof SCRIPTS;

interface Language {
  /** In the language itself. */
  name: string;
  direction: 'ltr' | 'rtl';
  script: Script;
  /** From 0 to 9. */
  digits: string;
  comma: string;
  /** By the rules of CLDR, which a phone's JavaScript engine may lack. */
  pluralOf: (count: number) => 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
}

export const WESTERN_DIGITS = '0123456789';

const TABLE = {
  ar: {
    name: 'العربية',
    direction: 'rtl',
    script: 'arabic',
    digits: WESTERN_DIGITS,
    comma: '، ',
    pluralOf(count) {
      if (!Number.isInteger(count)) return 'other';
      const lastTwo = count % 100;
      return (['zero', 'one', 'two'] as const)[count] ?? (lastTwo > 10 ? 'many' : lastTwo > 2 ? 'few' : 'other');
    },
  },
  en: {
    name: 'English',
    direction: 'ltr',
    script: 'latin',
    digits: WESTERN_DIGITS,
    comma: ', ',
    pluralOf: (count) => (count === 1 ? 'one' : 'other'),
  },
} satisfies Record<string, Language>;

export type Locale = keyof typeof TABLE;

/** All that differs between languages, apart from their text. */
export const LANGUAGES: Record<Locale, Language> = TABLE;

export const LOCALES = Object.keys(TABLE) as [Locale, ...Locale[]];

/** The language of a tag such as `ar-SA`, or English if it is not one of ours. */
export const localeOf = (tag: string | null | undefined): Locale =>
  LOCALES.find((locale) => locale === tag?.split('-')[0]?.toLowerCase()) ?? 'en';

/** The language that a switch with one button goes to. */
export const localeAfter = (locale: Locale): Locale => LOCALES[(LOCALES.indexOf(locale) + 1) % LOCALES.length]!;

/** Whose font sets a text. Each font has Latin letters and digits, so any other script goes first. */
export const scriptOf = (text: string): Script =>
  (Object.keys(SCRIPTS) as Script[]).find((script) => SCRIPTS[script].letters.test(text)) ?? 'latin';
