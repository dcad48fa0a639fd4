import { ayahsInSurah, pageOf, SURAH_COUNT, type Ayah, type Direction, type Passage } from '@tasmee/rules';

/** A passage is read from its ends. Within one surah they do not tell which surah comes next. */
export function directionOf({ from, to }: Passage, likely: Direction): Direction {
  if (from.surah === to.surah) return likely;
  return from.surah < to.surah ? 'forward' : 'backward';
}

/** Whether an ayah is one of the portion's. A portion whose end comes before its start holds none. */
export function within({ from, to }: Passage, direction: Direction): (ayah: Ayah) => boolean {
  const step = direction === 'forward' ? 1 : -1;
  const reaches = (a: Ayah, b: Ayah) => (step * (b.surah - a.surah) || b.ayah - a.ayah) >= 0;
  return (ayah) => reaches(from, ayah) && reaches(ayah, to);
}

/**
 * The pages in the order that a reciter meets them, each a stop. Going backward, a page that two surahs share can come
 * twice: An-Nazi'at and then An-Naba are 583, 584, 582, 583.
 */
export function turningOrder(direction: Direction) {
  const pages: number[] = [];
  const offsets: number[] = [];
  for (let count = 0; count < SURAH_COUNT; count++) {
    const surah = direction === 'forward' ? count + 1 : SURAH_COUNT - count;
    const [first, last] = [pageOf({ surah, ayah: 1 }), pageOf({ surah, ayah: ayahsInSurah(surah) })];
    if (pages.at(-1) === first) pages.pop();
    offsets[surah] = pages.length - first;
    for (let page = first; page <= last; page++) pages.push(page);
  }
  return { pages, stopOf: (ayah: Ayah): number => offsets[ayah.surah]! + pageOf(ayah) };
}
