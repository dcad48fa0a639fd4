import { union, type AyahSet } from './ayah-sets';
import {
  AYAH_COUNT,
  ayahAtIndex,
  firstWhere,
  indexOfAyah,
  surahSpan,
  unitsOfSpan,
  type Ayah,
  type Passage,
  type Span,
} from './ayahs';

/** The part of one surah that an order takes in one go. */
interface Piece {
  span: Span;
  surah: number;
  /** The place of its first ayah, and the weight before it. */
  place: number;
  units: number;
  /** No one passage can hold both the ayah before it and its first. */
  jumps: boolean;
}

/** A span cut at its surahs' ends, in printed order. */
export function surahPieces([first, end]: Span): Span[] {
  const pieces: Span[] = [];
  for (let from = first; from < end; from = pieces.at(-1)![1]) {
    pieces.push([from, Math.min(end, surahSpan(ayahAtIndex(from).surah)[1])]);
  }
  return pieces;
}

/** Every ayah once, in some order. A place counts ayahs in that order from 0. */
export class ReadingOrder {
  private readonly pieces: Piece[] = [];
  private readonly printed: Piece[];

  constructor(spans: readonly Span[]) {
    let [place, units] = [0, 0];
    for (const span of spans.flatMap(surahPieces)) {
      const { surah, ayah } = ayahAtIndex(span[0]);
      const last = this.pieces.at(-1);
      const falls = last?.surah === surah + 1 && ayah === 1 && last.span[1] === surahSpan(last.surah)[1];
      if (last?.surah === surah && last.span[1] === span[0]) last.span = [last.span[0], span[1]];
      else this.pieces.push({ span, surah, place, units, jumps: !falls && last?.span[1] !== span[0] });
      place += span[1] - span[0];
      units += unitsOfSpan(span);
    }
    this.printed = [...this.pieces].sort((a, b) => a.span[0] - b.span[0]);
  }

  private numberAt(place: number): number {
    return firstWhere(this.pieces.length, (at) => this.pieces[at]!.place > place) - 1;
  }

  placeOfIndex(index: number): number {
    const piece = this.printed[firstWhere(this.printed.length, (at) => this.printed[at]!.span[1] > index)]!;
    return piece.place + index - piece.span[0];
  }

  placeOf(ayah: Ayah): number {
    return this.placeOfIndex(indexOfAyah(ayah));
  }

  indexAt(place: number): number {
    const piece = this.pieces[this.numberAt(place)]!;
    return piece.span[0] + place - piece.place;
  }

  ayahAt(place: number): Ayah {
    return ayahAtIndex(this.indexAt(place));
  }

  /** Null at the order's end. */
  ayahAfter(ayah: Ayah): Ayah | null {
    const place = this.placeOf(ayah) + 1;
    return place < AYAH_COUNT ? this.ayahAt(place) : null;
  }

  /** From `first` up to `end`, which is left out. */
  passage(first: number, end: number): Passage {
    return { from: this.ayahAt(first), to: this.ayahAt(end - 1) };
  }

  /** The weight of all the ayahs before `place`, which may be one past the last. */
  unitsBefore(place: number): number {
    const { span, units, place: start } = this.pieces[this.numberAt(place)]!;
    return units + unitsOfSpan([span[0], span[0] + place - start]);
  }

  /** The place before which the weight is nearest to `units`. */
  placeNearest(units: number): number {
    const past = firstWhere(AYAH_COUNT, (place) => this.unitsBefore(place) >= units);
    return past > 0 && units - this.unitsBefore(past - 1) < this.unitsBefore(past) - units ? past - 1 : past;
  }

  /** The ayahs from place `first` up to `end`. */
  ayahsBetween(first: number, end: number): AyahSet {
    const held = this.pieces.slice(this.numberAt(first), this.numberAt(end) + 1);
    return union(
      held.map(({ span, place }): Span => [
        span[0] + Math.max(0, first - place),
        Math.min(span[1], span[0] + end - place),
      ]),
    );
  }

  /** The first place from `from` on whose ayah is in `set`, or null. */
  firstIn(set: AyahSet, from = 0): number | null {
    for (let at = this.numberAt(from); at < this.pieces.length; at++) {
      const { span, place } = this.pieces[at]!;
      const start = span[0] + Math.max(0, from - place);
      const found = start < span[1] && set.find(([first, end]) => end > start && first < span[1]);
      if (found) return place + Math.max(start, found[0]) - span[0];
    }
    return null;
  }

  /** The ayahs of `set` from `place` on, or back from it, as far as the first jump or gap: a span for each surah. */
  *run(set: AyahSet, place: number, step: 1 | -1 = 1): Generator<Span, void> {
    const start = this.numberAt(place);
    for (let at = start; at >= 0 && at < this.pieces.length; at += step) {
      const { span } = this.pieces[at]!;
      if (at !== start && this.pieces[step > 0 ? at : at + 1]!.jumps) return;
      const index = at === start ? this.indexAt(place) : step > 0 ? span[0] : span[1] - 1;
      const held = set.find(([first, end]) => first <= index && index < end);
      if (!held) return;
      yield step > 0 ? [index, Math.min(span[1], held[1])] : [Math.max(span[0], held[0]), index + 1];
      if (step > 0 ? held[1] < span[1] : held[0] > span[0]) return;
    }
  }

  /** The place at which all of `span` lies behind. */
  placeCompleting([first, end]: Span): number {
    const within = this.pieces.filter(({ span }) => span[0] < end && span[1] > first);
    const { span, place } = within.at(-1)!;
    return place + Math.min(end, span[1]) - span[0];
  }
}
