import {
  ayahsInSurah,
  findSurah,
  indexOfAyah,
  isAyah,
  juzSpan,
  NAMED_PATHS,
  passagesOf,
  surahSpan,
  union,
  westernDigits,
  WHOLE_QURAN,
  type Passage,
  type Path,
  type PathName,
  type Span,
} from '@tasmee/rules';
import { refuse } from './entry';
import { JUZ_WORD, juzIn, juzNumbered } from './start';
import { dictionary, meaningsIn } from './words';

const ORDER_WORDS = dictionary({
  nas: 'an-nas nas annaas ناس',
  fatihah: 'al-fatihah al-fatiha fatihah fatiha فاتحة',
  baqarah: 'al-baqarah al-baqara baqarah baqara بقرة',
  backward: 'backward backwards reverse عكسي mundur belakang',
  forward: 'forward forwards مصحف maju depan',
  by: 'by demi per فجزء جزءاجزءا جزءافجزءا',
  '30': '30 amma عم',
  '29': '29 tabarak تبارك',
  '28': '28',
  silent: 'from to then and down the surah juz first من إلى ثم و سورة جزء أجزاء ترتيب dari ke lalu kemudian dan surat',
});

/** Each named order, by the words that it is told in. */
const ORDERS: [RegExp, PathName][] = [
  [/^(nas( baqarah| fatihah)?|backward)$/, 'fromNas'],
  [/^((fatihah|baqarah)( nas)?|forward)$/, 'fromFatihah'],
  [/^30( baqarah| fatihah| forward)?$/, 'lastJuzFirst'],
  [/^30( 29)? 28( baqarah| fatihah| forward)?$/, 'lastThreeFirst'],
  [/^(by|by 30|30 by)$/, 'juzByJuz'],
];

const BETWEEN_ITEMS = /\s*(?:[,،;؛+&]|\s(?:and|dan|then|lalu|ثم|و)\s|\sو(?=ال|جزء|سور|يس))\s*/iu;
const itemsOf = (text: string) => westernDigits(text).split(BETWEEN_ITEMS).filter(Boolean);

/** An order by its name, "from An-Nas", or its juz listed in turn: "30, 29, 1". */
export function orderIn(text: string): Path {
  const said = meaningsIn(text, ORDER_WORDS)?.filter((word) => word !== 'silent');
  const name = ORDERS.find(([words]) => words.test(said?.join(' ') ?? ''))?.[1];
  if (name) return NAMED_PATHS[name];
  const juzOrder = itemsOf(text).map((item) => juzIn(item) ?? juzNumbered(item) ?? refuse('row_order', text));
  return { direction: 'forward', juzOrder: [...new Set(juzOrder)] };
}

const EVERYTHING = dictionary({
  all: 'all whole the quran hafiz hafizah hafidz khatam 30juz قرآن كامل كاملا خاتم خاتمة حافظ حافظة',
});
const UP_TO = '\\s*(?:-|–|—|\\sto\\s|\\ss/?d\\s|\\ssampai\\s|\\s[إا]لى\\s)\\s*';
const JUZ_RUN = new RegExp(`^(${JUZ_WORD}\\s*)?(\\d+)(?:${UP_TO}(?:${JUZ_WORD}\\s*)?(\\d+))?$`, 'iu');
const AYAH_RUN = new RegExp(`^(.*\\p{L}\\P{Nd}*?|\\d+:)[\\s:(]*(\\d+)${UP_TO}(\\d+)\\)?$`, 'iu');
const SURAH_RUN = new RegExp(UP_TO, 'giu');

const across = (one: Span, other: Span): Span => [Math.min(one[0], other[0]), Math.max(one[1], other[1])];

/** A bare number is a juz only after one that says so. Alone, "3" could as well be how many. */
function juzRunIn(item: string, afterJuz: boolean): Span | null {
  const [, word, from = '', to = from] = JUZ_RUN.exec(item) ?? [];
  const [first, last] = word || (afterJuz && from) ? [juzNumbered(from), juzNumbered(to)] : [juzIn(item), juzIn(item)];
  return first && last ? across(juzSpan(first), juzSpan(last)) : null;
}

const surahNamed = (text: string) => (/\p{L}/u.test(text) ? findSurah(text) : null);

/** "Ya-Sin", "An-Naba to An-Nas" or "Al-Kahf 1-10". */
function surahRunIn(written: string): Span | null {
  const item = written.replace(/^(from|dari|من) /i, '');
  const whole = surahNamed(item);
  if (whole) return surahSpan(whole);
  const [, named = '', from, to] = AYAH_RUN.exec(item) ?? [];
  const surah = findSurah(named);
  if (surah && isAyah({ surah, ayah: Number(from) }) && Number(from) <= Number(to) && Number(to) <= ayahsInSurah(surah))
    return [indexOfAyah({ surah, ayah: Number(from) }), indexOfAyah({ surah, ayah: Number(to) }) + 1];
  // A dash is also within the names, so each is tried.
  for (const { index, 0: between } of item.matchAll(SURAH_RUN)) {
    const [first, last] = [item.slice(0, index), item.slice(index + between.length)].map(surahNamed);
    if (first && last) return across(surahSpan(first), surahSpan(last));
  }
  return null;
}

/** Juz and surahs, singly or in runs: "Juz 29-30, Ya-Sin and Al-Kahf 1-10". Null unless all of it is understood. */
export function memorisedIn(text: string): Passage[] | null {
  if (meaningsIn(text, EVERYTHING)?.length) return passagesOf(WHOLE_QURAN);
  const spans: Span[] = [];
  let afterJuz = false;
  for (const item of itemsOf(text)) {
    const juz = juzRunIn(item, afterJuz);
    const span = juz ?? surahRunIn(item);
    if (!span) return null;
    spans.push(span);
    afterJuz = juz !== null;
  }
  return passagesOf(union(spans));
}
