import { expect, test } from 'vitest';
import { LANGUAGES, localeOf, LOCALES } from './languages';

test.each(LOCALES)("%s has CLDR's plural for every count", (locale) => {
  const reference = new Intl.PluralRules(locale);
  const counts = [...Array.from({ length: 2500 }, (_, count) => count), 0.25, 1.5, 3.5, 11.5, 1_000_003];
  expect(counts.map(LANGUAGES[locale].pluralOf)).toEqual(counts.map((count) => reference.select(count)));
});

test('a tag gives its language, whatever its region, and a language that we lack gives English', () => {
  expect(['ar', 'AR-sa', 'en-GB', 'arn', 'fr', undefined].map(localeOf)).toEqual(['ar', 'ar', 'en', 'en', 'en', 'en']);
});
