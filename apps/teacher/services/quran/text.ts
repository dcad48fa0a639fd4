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

interface Head {
  basmala: string;
  spellings: string[];
  widths: number[];
}

/** A page begins with the first word of an ayah. A line of text lists places in `spellings`. */
interface StoredPage extends Ayah {
  lines: (Heading | number[])[];
}

/** Reads what scripts/build-quran.js writes: a head, then a page in each row, which is parsed when it is asked for. */
export class QuranText {
  private readonly head: Head;
  private readonly rows: string[];

  constructor(asset: string) {
    this.rows = asset.split('\n');
    this.head = JSON.parse(this.rows[0]!) as Head;
  }

  get basmala(): string {
    return this.head.basmala;
  }

  linesOn(page: number): Line[] {
    const stored = JSON.parse(this.rows[page]!) as StoredPage;
    let next = { surah: stored.surah, ayah: stored.ayah, word: 1 };
    const { spellings, widths } = this.head;

    function pieceOf(index: number): Piece {
      const text = spellings[index]!;
      const ends = text.startsWith(AYAH_SIGN);
      const piece = { ...next, word: ends ? null : next.word, text, ems: widths[index]! / 100 };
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
