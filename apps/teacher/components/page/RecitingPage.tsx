import {
  cycleMark,
  isSameAyah,
  LIMITS,
  type Ayah,
  type Direction,
  type Passage,
  type WeakPlace,
  type WordMark,
} from '@tasmee/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { haptics } from '@/services/device/haptics';
import type { Piece } from '@/services/quran/text';
import { directionOf, turningOrder, within } from '@/services/quran/turning';
import { RoundButton, toast } from '../kit';
import { Book } from './Book';

interface Props {
  portion: Passage;
  /** Which surah follows a portion that lies within one. */
  direction?: Direction;
  marks: WordMark[];
  weak?: readonly WeakPlace[];
  onMarks: (marks: WordMark[]) => void;
  /** The teacher moved the portion's end. `marks` are those that it still holds. */
  onEnd?: (to: Ayah, marks: WordMark[]) => void;
  bar?: ReactNode;
}

/** The page on which a recitation is followed and marked. Give it a new `key` for each recitation. */
export function RecitingPage({ portion, direction: likely = 'forward', marks, weak, onMarks, onEnd, bar }: Props) {
  const { t } = useText();
  // Shortened to one surah, a backward portion must still be able to grow the way that it went.
  const [direction] = useState(() => directionOf(portion, likely));
  const { pages, stopOf } = useMemo(() => turningOrder(direction), [direction]);
  const [first, last] = [stopOf(portion.from), stopOf(portion.to)];
  const [stop, setStop] = useState(first);
  const [steps, setSteps] = useState<{ stop: number; marks: WordMark[]; to?: Ayah }[]>([]);

  const mark = useSteady(({ surah, ayah, word }: Piece) => {
    const next = cycleMark(marks, { surah, ayah, word: word! });
    if (next.length > LIMITS.wordMarks) return toast(t('page.full', { most: LIMITS.wordMarks }), { failed: true });
    haptics.tap();
    setSteps([...steps, { stop, marks }]);
    onMarks(next);
  });

  const end = useSteady(({ surah, ayah }: Piece) => {
    const to = { surah, ayah };
    if (isSameAyah(to, portion.to)) return;
    const holds = within({ ...portion, to }, direction);
    if (!holds(to)) return toast(t('page.beforeStart'), { failed: true });
    haptics.success();
    setSteps([...steps, { stop, marks, to: portion.to }]);
    onEnd?.(to, marks.filter(holds));
  });

  function undo() {
    const step = steps.at(-1)!;
    setSteps(steps.slice(0, -1));
    setStop(step.stop);
    if (step.to) onEnd?.(step.to, step.marks);
    else onMarks(step.marks);
  }

  const isInside = stop >= first && stop <= last;
  return (
    <Book
      {...{ pages, stop, marks, weak, bar }}
      onStop={setStop}
      detail={isInside ? t('page.partOf', { part: stop - first + 1, parts: last - first + 1 }) : t('page.outside')}
      isInPortion={within(portion, direction)}
      onWord={mark}
      onNumber={onEnd && end}
      tool={
        <RoundButton
          repeats
          kind="bare"
          icon="rotate-ccw"
          label={t('common.undo')}
          disabled={!steps.length}
          onPress={undo}
        />
      }
    />
  );
}
