import { ayah } from '@tasmee/contract';
import { findSurah, firstAyahOfJuz, looseText, westernDigits, type Ayah, type Path } from '@tasmee/rules';
import { parsed } from '../http/refusal';
import { refuse, type Fields } from './entry';
import { dictionary } from './words';

export const JUZ_WORD = `(?:juz(?:uk|z|u|')?|(?:si)?parah?|(?:ال)?جز[ءؤو])`;
const SURAH_WORD = '(?:sura[ht]?|q\\.?s\\.?|سور[ةه])';
export const PLACE_WORD = `(?:${JUZ_WORD}|${SURAH_WORD})`;
const AYAH_WORD = '(?:aya[ht]?s?|verses?|v|(?:ال)?[آاأ]ي(?:[ةه]|ات))';
const FROM = '(?:from|dari|من)';

/** The last juz go by their first words. */
const JUZ_NAMES = dictionary({
  '30': 'عم amma ama ثلاثون ثلاثين',
  '29': 'تبارك tabarak tabaarak tabarok',
  '28': 'قدسمع مجادلة qadsamia',
  '27': 'ذاريات',
  '26': 'أحقاف',
  '1': 'أول',
  '2': 'ثاني',
  '3': 'ثالث',
});

const JUZ = new RegExp(`^${JUZ_WORD}(?:\\s*ke)?[\\s.:-]*(.+)$`, 'iu');

export function juzNumbered(text: string): number | null {
  const juz = Number(JUZ_NAMES.get(looseText(text)) ?? westernDigits(text));
  return Number.isInteger(juz) && juz >= 1 && juz <= 30 ? juz : null;
}

/** "Juz 30" or "جزء عم". */
export const juzIn = (text: string): number | null => juzNumbered(JUZ.exec(text)?.[1] ?? '');

/** "5", "آية 5" or "1-12". A range is the portion that the student is on, so they start where it does. */
const AYAHS = `(?:${FROM} )?(?:${AYAH_WORD}[\\s.:]*)?(\\d+)(?:\\.0+|\\s*(?:[-–—]|to|s/?d|sampai|[إا]لى)\\s*\\d+)?`;
const AYAHS_ALONE = new RegExp(`^${AYAHS}$`, 'iu');
const SURAH_AND_AYAHS = new RegExp(`^(.*?(?:\\d(?= ?:|\\s+${AYAH_WORD})|[^\\d\\s]))[\\s:,،(-]*?${AYAHS}\\)?$`, 'iu');
const BEFORE_SURAH = new RegExp(`^(?:${FROM} )?(?:\\d+[-. ]+(?=\\p{L})(?!${AYAH_WORD} ))?`, 'iu');

/** A juz, or a surah that may have its ayah: "Juz Amma", "67", "الملك آية 5", "Al-Mulk 1-12", "67:5". */
export function placeIn(written: string): { juz: number } | { surah: number; ayah?: number } | null {
  const juz = juzIn(written);
  if (juz) return { juz };
  const text = westernDigits(written)
    .replace(/^(\d+)\.0+$/, '$1')
    .replace(BEFORE_SURAH, '');
  const whole = /\d\D+\d/.test(text) ? null : findSurah(text);
  if (whole) return { surah: whole };
  const [, named = '', verse] = SURAH_AND_AYAHS.exec(text) ?? [];
  const surah = findSurah(named);
  if (!surah) return null;
  // In "Al-Mulk (67)" the number is the surah's own.
  return text.endsWith(`(${surah})`) ? { surah } : { surah, ayah: Number(verse) };
}

/** A juz alone is where the path enters it. */
export function startOf(fields: Fields, path: Path): Ayah | undefined {
  const { surah, juz } = fields;
  const place = surah ? (placeIn(surah) ?? refuse('row_surah', surah)) : null;
  if (place && 'surah' in place) {
    const verse = fields.ayah ? Number(AYAHS_ALONE.exec(westernDigits(fields.ayah))?.[1]) : place.ayah;
    return parsed(ayah, { surah: place.surah, ayah: verse ?? 1 });
  }
  if (fields.ayah) refuse('row_ayah_alone');
  const entered = place?.juz ?? (juz && (juzIn(juz) ?? juzNumbered(juz) ?? refuse('row_juz', juz)));
  return entered ? firstAyahOfJuz(entered, path) : undefined;
}
