import {
  FATIHAH,
  holdsAll,
  juzAndPages,
  nameOfPath,
  namedParts,
  rangeLabel,
  surahName,
  WHOLE_QURAN,
  type AyahSet,
  type NamedPart,
  type Path,
} from '@tasmee/rules';
import { useText } from '@/hooks/useText';

const MOST_PARTS = 5;

const isFatihah = (part: NamedPart) => part.kind === 'surahs' && part.last === 1;

/** Sets of ayahs and paths, as a teacher says them. */
export function useMushafText() {
  const { t, format, locale } = useText();

  const all = (items: string[]) =>
    items.length > 1
      ? t('mushaf.and', { list: format.list(items.slice(0, -1)), last: items.at(-1) })
      : (items[0] ?? '');

  function surahs(from: number, to: number) {
    const [first, last] = [surahName(from, locale), surahName(to, locale)];
    return from === to ? t('mushaf.surahNamed', { first }) : t('mushaf.surahRun', { first, last });
  }

  function nameOf(part: NamedPart) {
    if (part.kind === 'ayahs') return rangeLabel(part.passage, locale);
    const { first, last } = part;
    if (part.kind === 'surahs') return surahs(first, last);
    return first === last ? t('mushaf.juzNamed', { first }) : t('mushaf.juzRun', { first, last });
  }

  return {
    surahs,

    /** "juz 30 and Al-Mulk". Beside anything else, Al-Fatihah goes without saying. */
    parts(set: AyahSet) {
      if (holdsAll(set, WHOLE_QURAN)) return t('mushaf.wholeQuran');
      const names = namedParts(set)
        .filter((part) => !isFatihah(part) || holdsAll(FATIHAH, set))
        .map(nameOf);
      const more = t('mushaf.more', { number: names.length - MOST_PARTS + 1 });
      return all(names.length > MOST_PARTS ? [...names.slice(0, MOST_PARTS - 1), more] : names);
    },

    /** "4 juz and 6 pages" */
    total(set: AyahSet) {
      const { juz, pages } = juzAndPages(set);
      if (juz === 0) return format.amount('pages', pages);
      return all([t('mushaf.juzCount', { count: juz }), ...(pages > 0 ? [format.amount('pages', pages)] : [])]);
    },

    path(path: Path) {
      const name = nameOfPath(path);
      return name ? t(`facility.${name}`) : t('mushaf.listedPath', { list: format.list(path.juzOrder.map(String)) });
    },
  };
}
