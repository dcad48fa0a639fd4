import { toPages, toUnits } from './amounts';
import { rungsFrom, type Course } from './course';
import { nextAyah } from './lessons';
import { ladderOf, rungAt, type Curriculum, type Rung, type Stretch } from './levels';
import { ayahsOfAll, holdsIndex, passagesOf, union, WHOLE_QURAN, without, type AyahSet } from './mushaf/ayah-sets';
import { AYAH_COUNT, isSameAyah, unitsOfSpan, type Ayah, type Passage, type Span } from './mushaf/ayahs';
import { ayahsBefore, orderOf, pathFor, pathKey, type Path } from './mushaf/paths';
import { climb } from './standing';
import type { Origin, Restart } from './students';
import type { Tally } from './tally';

/** What a form, a class list or the API says of where a student stands. The rest follows from it. */
export interface PlaceWish extends Partial<Path> {
  levelId?: string;
  positionPages?: number;
  start?: Ayah;
  /** All that is memorised. */
  memorised?: readonly Passage[];
}

export interface Placement extends Origin {
  levelId: string;
}

const AN_NAS: Ayah = { surah: 114, ayah: 1 };

function ayahInto(stretch: Stretch, pages: number, path: Path): Ayah {
  const order = orderOf(path);
  const place = order.placeNearest(order.unitsBefore(stretch.first) + toUnits(pages));
  return order.ayahAt(Math.min(place, AYAH_COUNT - 1));
}

const rungWithId = (ladder: readonly Rung[], id: string | undefined) => ladder.find(({ level }) => level.id === id);

/** Places a new student. Null where no level in use is named and none follows from the rest. */
export function placeStudent(wish: PlaceWish, curriculum: Curriculum): Placement | null {
  const follows = curriculum.levelsFollow !== null;
  const path = pathFor(wish, wish.start ?? (follows || wish.juzOrder?.length ? undefined : AN_NAS), curriculum);
  const order = orderOf(path);
  const ladder = ladderOf(curriculum, path);
  const named = rungWithId(ladder, wish.levelId);
  if (wish.levelId && !named) return null;

  const given = wish.memorised && ayahsOfAll(wish.memorised);
  const firstGap = (from: number) => order.ayahAt(order.firstIn(without(WHOLE_QURAN, given ?? []), from) ?? from);
  const firstRung = rungAt(ladder, 0);
  const start =
    wish.start ??
    (named?.stretch && ayahInto(named.stretch, wish.positionPages ?? 0, path)) ??
    (follows || path.juzOrder.length > 0 ? firstGap(given?.length ? (firstRung?.stretch?.first ?? 0) : 0) : AN_NAS);
  const memorised = given ?? (follows || path.direction === 'backward' ? ayahsBefore(path, start) : []);

  // A start says where the student is, so it outranks a level of the mushaf that disagrees with it.
  const reached = order.firstIn(without(WHOLE_QURAN, memorised), order.placeOf(start)) ?? AYAH_COUNT;
  const rung = named && !(named.stretch && wish.start) ? named : rungAt(ladder, reached);
  if (!rung) return null;
  const openingPages = rung.stretch ? 0 : toPages(toUnits(wish.positionPages ?? 0));
  const { direction, juzOrder } = path;
  return { levelId: rung.level.id, start, direction, juzOrder, openingPages, cameWith: passagesOf(memorised) };
}

/** A change to where a student stands, as the difference from what its author saw. */
export interface Move {
  /** Signed, for a level whose position is a sum. */
  pages: number;
  restart: Restart | null;
  add: Passage[];
  remove: Passage[];
  level: { fromId: string; toId: string; positionPages: number } | null;
}

/** Takes places in turn for as long as that brings their weight nearer to `units`. */
function takeUnits(path: Path, places: readonly number[], units: number): AyahSet {
  const order = orderOf(path);
  const taken: Span[] = [];
  let left = units;
  for (const place of places) {
    const span: Span = [order.indexAt(place), order.indexAt(place) + 1];
    if (taken.length > 0 && left < unitsOfSpan(span) / 2) break;
    taken.push(span);
    left -= unitsOfSpan(span);
  }
  return union(taken);
}

/** A correction of `pages`. Where the level follows the mushaf, it adds or takes off ayahs at the path's edge. */
export function correctionOf(tally: Tally, course: Course, pages: number): Move {
  const { memorised, bookmark } = tally;
  const { stretch } = rungsFrom(course, bookmark)[0];
  const plain = { pages, restart: null, add: [], remove: [], level: null };
  if (!stretch) return plain;

  const order = orderOf(bookmark);
  const edge = order.firstIn(without(WHOLE_QURAN, memorised), stretch.first) ?? AYAH_COUNT;
  const placesOf = (first: number, end: number, known: boolean) =>
    Array.from({ length: Math.max(0, end - first) }, (_, step) => first + step).filter(
      (place) => holdsIndex(memorised, order.indexAt(place)) === known,
    );
  const places =
    pages > 0
      ? placesOf(edge, AYAH_COUNT, false)
      : [...placesOf(stretch.first, edge, true).reverse(), ...placesOf(edge, stretch.end, true).reverse()];
  const ayahs = takeUnits(bookmark, places, toUnits(Math.abs(pages)));
  const after = pages > 0 ? union(memorised, ayahs) : without(memorised, ayahs);
  const next = order.firstIn(without(WHOLE_QURAN, after), stretch.first);
  const { direction, juzOrder } = bookmark;
  const restart = next === null ? null : { from: order.ayahAt(next), direction, juzOrder };
  return { ...plain, restart, [pages > 0 ? 'add' : 'remove']: passagesOf(ayahs) };
}

/**
 * What `wish` does to a student who has a history, or null if nothing. A start alone sets the next portion and credits
 * nothing. With `reached`, or with a level of the mushaf, the student stands there: what lies before is memorised.
 */
export function moveOf(tally: Tally, course: Course, wish: PlaceWish & { reached?: boolean }): Move | null {
  const { bookmark } = tally;
  const path = { direction: wish.direction ?? bookmark.direction, juzOrder: wish.juzOrder ?? bookmark.juzOrder };
  const order = orderOf(path);
  const ladder = ladderOf(course.curriculum, path);
  const changesPath = pathKey(path) !== pathKey(bookmark);
  const changesLevel = wish.levelId !== undefined && wish.levelId !== course.level.id;
  let rung = rungWithId(ladder, wish.levelId ?? course.level.id);
  const next = nextAyah(tally, course);
  const { position } = climb(tally, course);
  const wanted = wish.positionPages === undefined ? (changesLevel ? 0 : position) : toUnits(wish.positionPages);

  if (rung?.stretch && !changesLevel && !changesPath && !wish.start && !wish.memorised && wanted !== position) {
    return correctionOf(tally, course, toPages(wanted - position));
  }

  let from = wish.start ?? (changesLevel && rung?.stretch ? ayahInto(rung.stretch, toPages(wanted), path) : null);
  let memorised = wish.memorised ? ayahsOfAll(wish.memorised) : tally.memorised;
  const standsThere = from !== null && (wish.reached || (changesLevel && !!rung?.stretch));
  if (from && standsThere && !wish.memorised) {
    const goneBackOver = changesPath
      ? []
      : without(next ? ayahsBefore(path, next) : WHOLE_QURAN, ayahsBefore(path, from));
    const credits = course.curriculum.levelsFollow || path.direction === 'backward';
    memorised = union(without(memorised, goneBackOver), credits ? ayahsBefore(path, from) : []);
  }
  if (changesPath && !from) {
    // Another order of the mushaf's levels starts at its own first gap.
    const gap = rung?.stretch
      ? order.firstIn(without(WHOLE_QURAN, memorised), rungAt(ladder, 0)!.stretch!.first)
      : null;
    from = gap === null ? (next ?? order.ayahAt(AYAH_COUNT - 1)) : order.ayahAt(gap);
  }
  if (from && rung?.stretch && (standsThere || (changesPath && !wish.start))) {
    rung = rungAt(ladder, order.firstIn(without(WHOLE_QURAN, memorised), order.placeOf(from)) ?? AYAH_COUNT);
  }

  const toId = rung?.level.id ?? wish.levelId ?? course.level.id;
  const isSum = !rung?.stretch && (toId !== course.level.id || wanted !== position);
  const move: Move = {
    pages: isSum ? toPages(wanted - tally.units) : 0,
    restart: from && (changesPath || !next || !isSameAyah(from, next)) ? { from, ...path } : null,
    add: passagesOf(without(memorised, tally.memorised)),
    remove: passagesOf(without(tally.memorised, memorised)),
    level: toId === course.level.id ? null : { fromId: course.level.id, toId, positionPages: toPages(wanted) },
  };
  return move.pages !== 0 || move.restart || move.level || move.add.length + move.remove.length > 0 ? move : null;
}
