import { memo } from 'react';
import { useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { Piece } from '@/services/quran/text';
import type { Cell } from '@/services/quran/typeset';
import { MarkFrame, type Flag } from './MarkFrame';
import { dimmedInk } from './script';
import { WordBox } from './WordBox';

interface Props {
  cell: Cell;
  fontSize: number;
  flag?: Flag;
  dimmed?: boolean;
  onTap?: (piece: Piece) => void;
}

/** A word or an ayah's number. A mark redraws only this. */
export const Word = memo(function Word({ cell, fontSize, flag, dimmed, onTap }: Props) {
  const { t } = useText();
  const { palette } = useLook();
  const { text, ems, width, shift, ayah } = cell;
  const isNumber = cell.word === null;
  const label = isNumber
    ? t(onTap ? 'page.endAt' : 'page.ayah', { ayah })
    : flag && t('page.flagged', { word: text, flag: t(`page.flag_${flag}`) });
  const inset = (width - ems * fontSize) / 2 - 3;
  return (
    <WordBox
      {...{ cell, fontSize, label }}
      colour={dimmed ? dimmedInk(palette) : isNumber ? palette.warn : palette.ink}
      onPress={onTap && (() => onTap(cell))}
      frame={
        flag && <MarkFrame flag={flag} style={{ left: inset, right: inset, transform: [{ translateX: shift }] }} />
      }
    />
  );
});
