import { surahName, type Ayah, type WeakPlace, type WordMark } from '@tasmee/rules';
import { useMemo, useRef } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { Heading, Piece, QuranText } from '@/services/quran/text';
import { setAsPrinted, setLarger } from '@/services/quran/typeset';
import { Box, Words } from '../kit/plain';
import type { Flag } from './MarkFrame';
import { dimmedInk, ROW_EMS, script, useRightToLeft } from './script';
import { Word } from './Word';

export interface Marking {
  marks?: readonly WordMark[];
  weak?: readonly WeakPlace[];
  /** The ayahs that stand out. Without it, all do. */
  isInPortion?: (ayah: Ayah) => boolean;
  onWord?: (piece: Piece) => void;
  onNumber?: (piece: Piece) => void;
}

interface Props extends Marking {
  text: QuranText;
  page: number;
  width: number;
  largerSize: number | null;
}

const keyOf = ({ surah, ayah }: Ayah, word: number | null) => `${surah}:${ayah}:${word}`;

const flagsOf = (marks: readonly WordMark[], weak: readonly WeakPlace[]) =>
  new Map<string, Flag>([
    ...weak.flatMap((place) => place.words.map((word) => [keyOf(place, word), 'weak'] as const)),
    ...marks.map((mark) => [keyOf(mark, mark.word), mark.kind] as const),
  ]);

const rowHeight = (least: number) => ({ flexGrow: 1, minHeight: least, maxHeight: 1.5 * least });

/** For the signs above the first row and below the last. */
const headroom = (size: number) => ({ paddingTop: 0.7 * size, paddingBottom: 0.5 * size });

const SURAH = 'سورة';

function HeadingRow(props: Heading & { basmala: string; fontSize: number; dimmed: boolean }) {
  const { kind, surah, basmala, fontSize, dimmed } = props;
  const styles = useStyles();
  const style = [script(fontSize), styles.inside, dimmed ? styles.dimmed : styles.ink];
  return (
    <Box style={[rowHeight((kind === 'title' ? 1.5 : ROW_EMS) * fontSize), kind === 'title' && styles.title]}>
      <Words {...(kind === 'title' && { role: 'heading', 'aria-level': 2 })} allowFontScaling={false} style={style}>
        {kind === 'title' ? `${SURAH} ${surahName(surah, 'ar')}` : basmala}
      </Words>
    </Box>
  );
}

/** One page. Its rows share the height that there is, and scroll where that is too little. */
export function Leaf({ text, page, width, largerSize, marks = [], weak = [], isInPortion, onWord, onNumber }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const rightToLeft = useRightToLeft();
  const scroller = useRef<ScrollViewInstance>(null);
  const { fontSize, rows } = useMemo(() => {
    const lines = text.linesOn(page);
    return largerSize ? setLarger(lines, width, largerSize) : setAsPrinted(page, lines, width);
  }, [text, page, width, largerSize]);
  const pitch = (largerSize ? 2.1 : ROW_EMS) * fontSize;
  const rowStyle = [rowHeight(pitch), rightToLeft, styles.words];
  const flags = flagsOf(marks, weak);
  const isDimmed = (ayah: Ayah) => !!isInPortion && !isInPortion(ayah);

  function showPortion() {
    const first = rows.findIndex((row) => row.kind === 'text' && !row.cells.every(isDimmed));
    // Two rows before it stay in sight, which may be its title and basmala.
    if (first > 2) scroller.current?.scrollTo({ y: (first - 2) * pitch, animated: false });
  }

  return (
    <ScrollView ref={scroller} onLayout={showPortion} contentContainerStyle={styles.content}>
      <Box role="group" aria-label={t('page.number', { page })} style={[styles.leaf, headroom(fontSize)]}>
        {rows.map((row, index) =>
          row.kind === 'text' ? (
            <Box key={index} style={rowStyle}>
              {row.cells.map((cell, place) => (
                <Word
                  key={place}
                  cell={cell}
                  fontSize={fontSize}
                  flag={flags.get(keyOf(cell, cell.word))}
                  dimmed={isDimmed(cell)}
                  onTap={cell.word === null ? onNumber : isDimmed(cell) ? undefined : onWord}
                />
              ))}
            </Box>
          ) : (
            <HeadingRow
              key={index}
              {...row}
              basmala={text.basmala}
              fontSize={fontSize}
              dimmed={isDimmed({ surah: row.surah, ayah: 1 })}
            />
          ),
        )}
      </Box>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  // A browser would take a sideways swipe for its own Back.
  content: { flexGrow: 1, touchAction: 'pan-y pinch-zoom' },
  leaf: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  words: { justifyContent: 'center', ...(process.env.EXPO_OS === 'web' && { contain: 'size layout' }) },
  ink: { color: palette.ink },
  dimmed: { color: dimmedInk(palette) },
  inside: { left: 0, right: 0 },
  title: {
    marginHorizontal: 10,
    marginVertical: 3,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: palette.gold,
    backgroundColor: `${palette.gold}1A`,
  },
}));
