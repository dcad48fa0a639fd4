import { phrase } from '@tasmee/contract/problems';
import { LOCALES } from '@tasmee/rules';
import { genderedWords } from './gendered-words';

// Each check takes texts by their whole key, such as `units.pages_few`, and gives a line for each fault.

const FORMS = Object.fromEntries(
  LOCALES.map((locale) => [locale, new Intl.PluralRules(locale).resolvedOptions().pluralCategories]),
);
const PAIR = /\[([^|\]]*)\|([^\]]*)\]|<([^|>]*)\|([^>]*)>/g;

// A problem's key has no dot, and no plurals whatever it ends in.
const stemOf = (key) => key.replace(/(\..+)_(zero|one|two|few|many|other)$/, '$1');
const stemsOf = (keys) => [...new Set(keys.map(stemOf))];
const placeholders = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

export function missingTexts(texts) {
  const keys = Object.values(texts).flatMap(Object.keys);
  const plurals = stemsOf(keys.filter((key) => key !== stemOf(key)));
  return stemsOf(keys).flatMap((stem) =>
    Object.entries(FORMS).flatMap(([language, forms]) =>
      (plurals.includes(stem) ? forms.map((form) => `${stem}_${form}`) : [stem])
        .filter((key) => !texts[language][key]?.trim())
        .map((key) => `${key} is missing in ${language}`),
    ),
  );
}

/** Compares every form, for each gender, with the English text or its general plural. */
export function unlikePlaceholders(texts) {
  return Object.keys(FORMS).flatMap((language) =>
    Object.entries(texts[language]).flatMap(([key, text]) => {
      const model = texts.en[`${stemOf(key)}_other`] ?? texts.en[key];
      if (model === undefined) return [];
      // None, one and two may be told in words.
      const counted = (name) => name !== '{count}' || !/_(zero|one|two)$/.test(key);
      const wanted = placeholders(model).filter(counted).join();
      const readings = [text.replace(PAIR, '$1$3'), text.replace(PAIR, '$2$4')];
      return readings.every((reading) => placeholders(reading).filter(counted).join() === wanted)
        ? []
        : [`${key} in ${language} should have ${wanted || 'no placeholder'}`];
    }),
  );
}

/** `fixed` gives the reason of each key whose gendered words are right for every reader. */
export function genderFaults(arabic, fixed = {}) {
  const loose = (key) => genderedWords(arabic[key].replace(PAIR, ' '));
  const keys = Object.keys(arabic);
  const isBroken = (text) =>
    /[[\]<>|]/.test(phrase(text, { locale: 'ar' })) ||
    [...text.matchAll(PAIR)].some(([, ...halves]) => new Set(halves.filter((half) => half !== undefined)).size < 2);
  return [
    ...keys.filter((key) => isBroken(arabic[key])).map((key) => `${key} has a broken pair`),
    ...keys
      .filter((key) => !fixed[stemOf(key)] && loose(key).length > 0)
      .map((key) => `${key} has one gender only: ${loose(key).join(' ')}`),
    ...Object.keys(fixed)
      .filter((stem) => !keys.some((key) => stemOf(key) === stem && loose(key).length > 0))
      .map((stem) => `${stem} needs no exception`),
  ];
}

/** A key is used where it is written out, or where a template and a word of the source make it. */
export function unusedKeys(keys, source) {
  const templates = [...source.matchAll(/`(\w+[._]\w*)\$\{[^}]+\}(\w*)`/g)].map(
    ([, before, after]) => new RegExp(`^${before.replace('.', '\\.')}(\\w+)${after}$`),
  );
  const isQuoted = (text) => source.includes(`'${text}'`) || source.includes(`"${text}"`);
  const isBuilt = (stem) => templates.some((template) => template.test(stem) && isQuoted(template.exec(stem)[1]));
  return stemsOf(keys).filter((stem) => !isQuoted(stem) && !isBuilt(stem));
}

/** Keys that name someone, in calls that give no values and so would always read as masculine. */
export const callsWithoutGender = (arabic, source) =>
  stemsOf(Object.keys(arabic).filter((key) => arabic[key].includes('<'))).filter((stem) =>
    source.includes(`t('${stem}')`),
  );
