import { pageOf, type Ayah } from '@tasmee/rules';

export const PAGES = Array.from({ length: 604 }, (_, index) => index + 1);

const AYAH_SIGN = '\u06dd';

/** A word with the signs beside it, or an ayah's number. */
export interface Piece extends Ayah {
  /** Counts from 1 in its ayah. Null for the ayah's number. */
  word: number | null;
  text: string;
  /** Its width, in sizes of the font. */
  ems: number;
}

export interface Heading {
  kind: 'title' | 'basmala';
  surah: number;
}

export type Line = Heading | { kind: 'text'; pieces: Piece[] };

/** As scripts/build-quran.js writes it. A page begins with the first word of an ayah. */
interface StoredPage extends Ayah {
  lines: (Heading | string[])[];
  widths: number[];
}

/** The asset holds a page in each row, and only a page that is asked for is parsed. */
export class QuranText {
  readonly basmala: string;
  private readonly rows: string[];

  constructor(asset: string) {
    this.rows = asset.split('\n');
    this.basmala = (JSON.parse(this.rows[0]!) as { basmala: string }).basmala;
  }

  linesOn(page: number): Line[] {
    const stored = JSON.parse(this.rows[page]!) as StoredPage;
    let next = { surah: stored.surah, ayah: stored.ayah, word: 1 };
    let count = 0;

    function pieceOf(text: string): Piece {
      const ends = text.startsWith(AYAH_SIGN);
      const piece = { ...next, word: ends ? null : next.word, text, ems: stored.widths[count++]! / 100 };
      next = ends ? { ...next, ayah: next.ayah + 1, word: 1 } : { ...next, word: next.word + 1 };
      return piece;
    }

    return stored.lines.map((line) => {
      if (Array.isArray(line)) return { kind: 'text', pieces: line.map(pieceOf) };
      next = { surah: line.surah, ayah: 1, word: 1 };
      return line;
    });
  }

  piecesOn(page: number): Piece[] {
    return this.linesOn(page).flatMap((line) => (line.kind === 'text' ? line.pieces : []));
  }

  wordsOf({ surah, ayah }: Ayah): Piece[] {
    return this.piecesOn(pageOf({ surah, ayah })).filter(
      (piece) => piece.surah === surah && piece.ayah === ayah && piece.word !== null,
    );
  }
}
