import { toPages, UNITS_PER_PAGE } from '../amounts';
import table from './table.generated.json';

export interface Ayah {
  surah: number;
  ayah: number;
}

export interface Passage {
  from: Ayah;
  to: Ayah;
}

export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SURAH_COUNT = table.ayahCounts.length;
export const AYAH_COUNT = table.weights.length;

export const ayahsInSurah = (surah: number): number => table.ayahCounts[surah - 1] ?? 0;

export const isAyah = ({ surah, ayah }: Ayah): boolean =>
  Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahsInSurah(surah);

export const isSameAyah = (a: Ayah, b: Ayah): boolean => a.surah === b.surah && a.ayah === b.ayah;

/** The mushaf's ayahs in the order that one direction takes them. A place counts ayahs from 0. */
export class ReadingOrder {
  private readonly surahAt = new Uint8Array(AYAH_COUNT);
  private readonly surahStarts = new Uint16Array(SURAH_COUNT + 1);
  private readonly totals = new Uint32Array(AYAH_COUNT + 1);

  constructor(surahs: number[]) {
    const printedStarts = [0];
    table.ayahCounts.forEach((count, index) => printedStarts.push(printedStarts[index]! + count));
    let place = 0;
    for (const surah of surahs) {
      this.surahStarts[surah] = place;
      for (let printed = printedStarts[surah - 1]!; printed < printedStarts[surah]!; printed++, place++) {
        this.surahAt[place] = surah;
        this.totals[place + 1] = this.unitsBefore(place) + table.weights[printed]!;
      }
    }
  }

  placeOf({ surah, ayah }: Ayah): number {
    return this.surahStarts[surah]! + ayah - 1;
  }

  ayahAt(place: number): Ayah {
    const surah = this.surahAt[place]!;
    return { surah, ayah: place - this.surahStarts[surah]! + 1 };
  }

  /** The weight of all the ayahs before `place`, which may be one past the last. */
  unitsBefore(place: number): number {
    return this.totals[place]!;
  }

  /** The first ayah whose end is at or past `units`, or the last one. */
  placeReaching(units: number): number {
    let low = 0;
    let high = AYAH_COUNT - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.unitsBefore(middle + 1) >= units) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}

const orders: Partial<Record<Direction, ReadingOrder>> = {};

/** Backward is Al-Fatihah, then An-Nas down to Al-Baqarah, each surah from its first ayah. */
export function readingOrder(direction: Direction): ReadingOrder {
  const surahAt = (index: number) => (direction === 'forward' || index === 0 ? index + 1 : SURAH_COUNT + 1 - index);
  return (orders[direction] ??= new ReadingOrder(table.ayahCounts.map((_, index) => surahAt(index))));
}

export function pageOf(ayah: Ayah): number {
  const printed = readingOrder('forward');
  return Math.floor(printed.unitsBefore(printed.placeOf(ayah)) / UNITS_PER_PAGE) + 1;
}

export function endsPageOrSurah(ayah: Ayah): boolean {
  const printed = readingOrder('forward');
  return (
    ayah.ayah === ayahsInSurah(ayah.surah) || printed.unitsBefore(printed.placeOf(ayah) + 1) % UNITS_PER_PAGE === 0
  );
}

/** Null at the end of the mushaf. */
export function ayahAfter(ayah: Ayah, direction: Direction): Ayah | null {
  const order = readingOrder(direction);
  const place = order.placeOf(ayah) + 1;
  return place < AYAH_COUNT ? order.ayahAt(place) : null;
}

export function runsInDirection({ from, to }: Passage, direction: Direction): boolean {
  const order = readingOrder(direction);
  return order.placeOf(from) <= order.placeOf(to);
}

/** A range's true size. One that runs against `direction` is measured the other way. */
export function measureRange(range: Passage, direction: Direction): { pages: number; ayahs: number } {
  const opposite = direction === 'forward' ? 'backward' : 'forward';
  const order = readingOrder(runsInDirection(range, direction) ? direction : opposite);
  const [first, last] = [order.placeOf(range.from), order.placeOf(range.to)];
  return { pages: toPages(order.unitsBefore(last + 1) - order.unitsBefore(first)), ayahs: last - first + 1 };
}
