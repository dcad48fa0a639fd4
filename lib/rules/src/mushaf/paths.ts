import { ayahsOf, union, WHOLE_QURAN, without, type AyahSet } from './ayah-sets';
import { indexOfAyah, SURAH_COUNT, surahSpan, type Ayah, type Direction, type Passage, type Span } from './ayahs';
import { JUZ_NUMBERS, juzOf, juzSpan } from './juz';
import { ReadingOrder, surahPieces } from './reading-order';

/** The order of learning: the juz listed, each walked in `direction`, then the rest forward. */
export interface Path {
  direction: Direction;
  /** With none, the whole mushaf is walked in `direction`. */
  juzOrder: readonly number[];
}

export const NAMED_PATHS = {
  fromNas: { direction: 'backward', juzOrder: [] },
  fromFatihah: { direction: 'forward', juzOrder: [] },
  lastJuzFirst: { direction: 'backward', juzOrder: [30] },
  lastThreeFirst: { direction: 'backward', juzOrder: [30, 29, 28] },
  juzByJuz: { direction: 'forward', juzOrder: [...JUZ_NUMBERS].reverse() },
} as const satisfies Record<string, Path>;
export type PathName = keyof typeof NAMED_PATHS;

export const pathKey = ({ direction, juzOrder }: Path): string => `${direction} ${juzOrder.join()}`;

/** Null for an order that was listed by hand. */
export const nameOfPath = (path: Path): PathName | null =>
  (Object.keys(NAMED_PATHS) as PathName[]).find((name) => pathKey(NAMED_PATHS[name]) === pathKey(path)) ?? null;

export const isPlainPath = (path: Path, direction: Direction): boolean =>
  path.direction === direction && path.juzOrder.length === 0;

export const FATIHAH: AyahSet = [surahSpan(1)];

function spansOf({ direction, juzOrder }: Path): Span[] {
  const listed = (juzOrder.length > 0 ? juzOrder.map(juzSpan) : WHOLE_QURAN).flatMap((span) =>
    without([span], FATIHAH),
  );
  const walked = listed.flatMap((span) => (direction === 'forward' ? [span] : surahPieces(span).reverse()));
  return [...FATIHAH, ...walked, ...without(WHOLE_QURAN, union(FATIHAH, listed))];
}

/** Any order can be listed, so a server must not keep them all. */
const ORDERS_KEPT = 200;
const orders = new Map<string, ReadingOrder>();

/** Al-Fatihah opens every path. */
export function orderOf(path: Path): ReadingOrder {
  const key = pathKey(path);
  if (!orders.has(key)) {
    if (orders.size >= ORDERS_KEPT) orders.clear();
    orders.set(key, new ReadingOrder(spansOf(path)));
  }
  return orders.get(key)!;
}

export const readingOrder = (direction: Direction): ReadingOrder => orderOf({ direction, juzOrder: [] });

export function ayahsBefore(path: Path, ayah: Ayah): AyahSet {
  const order = orderOf(path);
  return order.ayahsBetween(0, order.placeOf(ayah));
}

/** A lesson's ayahs. On the backward path, one that starts in Al-Fatihah goes on with An-Nas. */
export function lessonAyahs(range: Passage, path: Path): AyahSet {
  if (range.from.surah > 1 || range.to.surah <= 2 || !isPlainPath(path, 'backward')) return ayahsOf(range);
  const rest = ayahsOf({ from: { surah: SURAH_COUNT, ayah: 1 }, to: range.to });
  return union([[indexOfAyah(range.from), surahSpan(1)[1]]], rest);
}

/** A facility's default path. */
export interface PathDefaults {
  levelsFollow: Direction | null;
  juzOrder: readonly number[];
}

/** Completes a path that was given in part, so that no default credits a beginner with the Quran. */
export function pathFor(given: Partial<Path>, start: Ayah | undefined, facility: PathDefaults): Path {
  const direction = given.direction ?? (start && start.surah >= 79 ? 'backward' : (facility.levelsFollow ?? 'forward'));
  if (given.juzOrder) return { direction, juzOrder: given.juzOrder };
  const juz = start ? juzOf(start) : 1;
  const againstFacility = direction === 'forward' && facility.levelsFollow === 'backward';
  if (againstFacility && juz >= 26 && !facility.juzOrder.includes(juz)) return NAMED_PATHS.juzByJuz;
  return { direction, juzOrder: facility.juzOrder };
}
