import { phrase, type Reader } from '@tasmee/contract/problems';
import { LANGUAGES, type Gender } from '@tasmee/rules';
import type { text as english } from '@/locales/en';
import { i18n } from '.';
import { isolate } from './bidi';

type Catalogue = typeof english;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type TextKey = {
  [Feature in keyof Catalogue]: `${Feature}.${WithoutPlural<keyof Catalogue[Feature] & string>}`;
}[keyof Catalogue];

/** `count` picks the plural, and `about` is the gender of the student or group named. The rest fill `{name}`s. */
export type TextValues = { count?: number; about?: Gender } & Record<string, string | number | undefined>;

export type Translate = (key: TextKey, values?: TextValues) => string;

/** i18next finds the text; `phrase` then picks the gendered words, as it does for the server's messages. */
export function translatorFor(reader: Reader): Translate {
  const templates = new Map<string, string>();
  return (key, { about, ...given } = {}) => {
    const { count } = given;
    const id = count === undefined ? key : `${key}_${LANGUAGES[reader.locale].pluralOf(Math.abs(count))}`;
    if (!templates.has(id)) templates.set(id, i18n.t([id, key], { lng: reader.locale, skipInterpolation: true }));
    const values = Object.entries(given).map(([name, value]) => [name, isolate(String(value ?? ''), reader.locale)]);
    return phrase(templates.get(id)!, reader, { about, values: Object.fromEntries(values) as Record<string, string> });
  };
}
