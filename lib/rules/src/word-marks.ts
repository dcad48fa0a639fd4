import type { Day } from './days';
import type { Slips } from './grades';
import { indexOfAyah, isSameAyah, type Ayah } from './mushaf/ayahs';
import table from './mushaf/table.generated.json' with { type: 'json' };

/** In the order that taps on one word go through. */
export const MARK_KINDS = ['mistake', 'hesitation', 'tajweed'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** Words count from 1 in their ayah. */
export interface Word extends Ayah {
  word: number;
}

export interface WordMark extends Word {
  kind: MarkKind;
}

/** An ayah with a mark, until it has been passed clean twice. */
export interface WeakPlace extends Ayah {
  words: number[];
  lastMarkedOn: Day;
}

export const wordsInAyah = (ayah: Ayah): number => table.wordCounts[indexOfAyah(ayah)] ?? 0;

/** The marks after a tap on a word: it takes the next kind, or is cleared after the last. */
export function cycleMark(marks: readonly WordMark[], { surah, ayah, word }: Word): WordMark[] {
  const current = marks.find((mark) => isSameAyah(mark, { surah, ayah }) && mark.word === word);
  const kind = MARK_KINDS[current ? MARK_KINDS.indexOf(current.kind) + 1 : 0];
  const others = marks.filter((mark) => mark !== current);
  return kind ? [...others, { surah, ayah, word, kind }] : others;
}

/** A tajweed note costs nothing. */
export const slipsMarked = (marks: readonly WordMark[]): Slips => ({
  mistakes: marks.filter(({ kind }) => kind === 'mistake').length,
  hesitations: marks.filter(({ kind }) => kind === 'hesitation').length,
});
