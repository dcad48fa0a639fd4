import { ayahsInSurah } from '@tasmee/rules';
import { PAGES, type Heading, type Line, type Piece } from './text';

/** A piece's share of its row: itself, and half of each gap beside it. */
export interface Cell extends Piece {
  width: number;
  /** How far right of the cell's middle the piece stands. */
  shift: number;
}

export type Row = Heading | { kind: 'text'; cells: Cell[] };

export interface SetPage {
  fontSize: number;
  rows: Row[];
}

const MARGIN = 10;
/** In ems, as are the next two. */
const LEAST_GAP = 0.18;
const PLAIN_GAP = 0.3;
/** Keeps a page of short lines near the size of the rest, and within the height of a phone. */
const SHORTEST_MEASURE = 17.2;
/** A closing line that fills less of the measure than this is centred, as in print. */
const SHORT = 0.7;

const emsOf = (pieces: Piece[], gap: number) => pieces.reduce((sum, { ems }) => sum + ems + gap, -gap);

const endsSurah = ({ surah, ayah, word }: Piece) => word === null && ayah === ayahsInSurah(surah);

function setRow(pieces: Piece[], fontSize: number, width: number, centred: boolean): Row {
  const spare = width - 2 * MARGIN - emsOf(pieces, 0) * fontSize;
  const even = spare / Math.max(1, pieces.length - 1);
  const gap = centred ? Math.min(even, PLAIN_GAP * fontSize) : even;
  const edge = centred ? gap / 2 : MARGIN;
  const cells = pieces.map((piece, index) => {
    const right = index === 0 ? edge : gap / 2;
    const left = index === pieces.length - 1 ? edge : gap / 2;
    return { ...piece, width: right + piece.ems * fontSize + left, shift: (left - right) / 2 };
  });
  return { kind: 'text', cells };
}

/** The printed lines, at the largest size at which the longest fits. */
export function setAsPrinted(page: number, lines: Line[], width: number): SetPage {
  const lengths = lines.map((line) => (line.kind === 'text' ? emsOf(line.pieces, LEAST_GAP) : 0));
  const measure = Math.max(SHORTEST_MEASURE, ...lengths);
  const fontSize = Math.floor((2 * (width - 2 * MARGIN)) / measure) / 2;
  const rows = lines.map((line, index) => {
    if (line.kind !== 'text') return line;
    const closes = page === PAGES.length || endsSurah(line.pieces.at(-1)!);
    return setRow(line.pieces, fontSize, width, page <= 2 || (closes && lengths[index]! < SHORT * measure));
  });
  return { fontSize, rows };
}

/** The same page in larger text, broken into new lines. An ayah's number stays beside its last word. */
export function setLarger(lines: Line[], width: number, fontSize: number): SetPage {
  const measure = (width - 2 * MARGIN) / fontSize;
  const rows: Row[] = [];
  let waiting: Piece[] = [];

  function endRow(count: number) {
    const pieces = waiting.slice(0, count);
    waiting = waiting.slice(count);
    const isShort = pieces.length === 1 || emsOf(pieces, PLAIN_GAP) < SHORT * measure;
    if (pieces.length > 0) rows.push(setRow(pieces, fontSize, width, isShort));
  }

  for (const line of lines) {
    if (line.kind !== 'text') {
      endRow(waiting.length);
      rows.push(line);
      continue;
    }
    for (const piece of line.pieces) {
      waiting.push(piece);
      if (emsOf(waiting, PLAIN_GAP) > measure) endRow(waiting.length - (piece.word === null ? 2 : 1));
    }
  }
  endRow(waiting.length);
  return { fontSize, rows };
}
