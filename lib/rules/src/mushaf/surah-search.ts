import { looseText } from '../typed-text';
import names from './surah-names.json' with { type: 'json' };

const WORD_SURAH = /^\s*(?:s(?:u|oo|ou)ra(?:h|te?)?|q\.?s|سور[ةه])[\s.:]+/i;
const ARTICLE = /^(?:a(?:[lnrtdzs]|sh|dh)[- ]|ال)/i;

/**
 * Latin letters that stand for one sound in English, Indonesian, Malay, South Asian or French spelling, with each
 * sound that they may be: Kawthar, Kautsar and Kausar; Baqarah and Baqoroh; Shams, Syams and Chams.
 */
const SOUNDS: [RegExp, ...string[]][] = [
  [/e[iy]/g, 'ai'],
  [/sy|[sc]h|ts/g, 's'],
  [/th/g, 't', 's'],
  [/d[hzl]/g, 'd', 'z'],
  [/gh/g, 'g'],
  [/kh|q/g, 'k'],
  [/ee|y/g, 'i'],
  [/oo|ou|[vw]/g, 'u'],
  [/e/g, 'i', 'a'],
  [/o/g, 'u', 'a'],
];

/** The ways that a name may sound, with no long vowels or doubled letters. */
function soundsOf(name: string): string[] {
  const ways = SOUNDS.reduce(
    (texts, [letters, ...sounds]) => texts.flatMap((text) => [...new Set(sounds.map((s) => text.replace(letters, s)))]),
    [looseText(name)],
  );
  return ways.map((text) => text.replace(/([a-z])\1+/g, '$1').replace(/ah$/, 'a'));
}

/** Many tongues put a vowel between a word's last two consonants, or after them: Fajar, Kahfi. */
function eased(name: string): string[] {
  const [, stem, last] = /^(.*[^aeiou])([^aeiou])$/.exec(name) ?? [];
  if (!stem || stem.endsWith(last!)) return [name];
  return [name, `${stem}a${last}`, `${stem}i${last}`, `${name}i`, `${name}u`];
}

function withAnyArticle(name: string): string[] {
  const bare = name.replace(ARTICLE, '');
  return /^[a-z]/i.test(name) ? [name, bare, `al${bare}`] : [name, bare];
}

const keysOf = ({ ar, en, also = [] }: { ar: string; en: string; also?: string[] }) =>
  [ar, ...eased(en), ...also].flatMap(withAnyArticle).flatMap(soundsOf);

let index: Map<string, number> | undefined;

/** Each way of naming a surah, in the order of the mushaf. No two surahs share one. */
const surahsByKey = () =>
  (index ??= new Map(names.flatMap((name, at) => [...keysOf(name), String(at + 1)].map((key) => [key, at + 1]))));

const waysOf = (query: string) => soundsOf(query.replace(WORD_SURAH, ''));

const surahsNamed = (query: string) => [...new Set(waysOf(query).flatMap((way) => surahsByKey().get(way) ?? []))];

/** Surah numbers for any of their names in either script, or a number: whole matches, then beginnings, then parts. */
export function surahsMatching(query: string): number[] {
  const ways = waysOf(query);
  const where = (fits: (key: string, way: string) => boolean) =>
    [...surahsByKey()].flatMap(([key, surah]) => (ways.some((way) => fits(key, way)) ? surah : []));
  const [begun, held] = [where((key, way) => key.startsWith(way)), where((key, way) => key.includes(way))];
  return [...new Set([...surahsNamed(query), ...begun, ...held])];
}

/** The one surah that a whole name or a number means. Part of a name is none: it may be all of another. */
export function findSurah(query: string): number | null {
  const [surah = null, another] = surahsNamed(query);
  return another ? null : surah;
}
