import {
  AYAH_COUNT,
  ayahsInSurah,
  pageOf,
  readingOrder,
  runsInDirection,
  type Ayah,
  type Direction,
  type Passage,
} from '@tasmee/rules';

export function directionOf(portion: Passage, likely: Direction): Direction {
  if (runsInDirection(portion, likely)) return likely;
  return likely === 'forward' ? 'backward' : 'forward';
}

/** Whether an ayah is one of the portion's. */
export function within({ from, to }: Passage, direction: Direction): (ayah: Ayah) => boolean {
  const order = readingOrder(direction);
  const [first, last] = [order.placeOf(from), order.placeOf(to)];
  return (ayah) => order.placeOf(ayah) >= first && order.placeOf(ayah) <= last;
}

/**
 * The pages in the order that a reciter meets them, each a stop. Going backward, a page that two surahs share can come
 * twice: An-Nazi'at and then An-Naba are 583, 584, 582, 583.
 */
export function turningOrder(direction: Direction) {
  const order = readingOrder(direction);
  const pages: number[] = [];
  const offsets: number[] = [];
  for (let place = 0; place < AYAH_COUNT;) {
    const { surah } = order.ayahAt(place);
    const [first, last] = [pageOf({ surah, ayah: 1 }), pageOf({ surah, ayah: ayahsInSurah(surah) })];
    if (pages.at(-1) === first) pages.pop();
    offsets[surah] = pages.length - first;
    for (let page = first; page <= last; page++) pages.push(page);
    place += ayahsInSurah(surah);
  }
  return { pages, stopOf: (ayah: Ayah): number => offsets[ayah.surah]! + pageOf(ayah) };
}
