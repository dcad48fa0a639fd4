import { memo } from 'react';
import { useText } from '@/hooks/useText';
import type { Piece } from '@/services/quran/text';
import type { Cell } from '@/services/quran/typeset';
import { Box, Target, Words } from '../kit/plain';
import { MarkFrame, type Flag } from './MarkFrame';
import { script, useInks } from './script';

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
  const inks = useInks();
  const { text, ems, width, shift, ayah } = cell;
  const isNumber = cell.word === null;
  const label = isNumber
    ? t(onTap ? 'page.endAt' : 'page.ayah', { ayah })
    : flag && t('page.flagged', { word: text, flag: t(`page.flag_${flag}`) });
  const inset = (width - ems * fontSize) / 2 - 3;
  const moved = shift === 0 ? undefined : { transform: [{ translateX: shift }] };

  const drawn = (
    <>
      {flag && <MarkFrame flag={flag} style={{ left: inset, right: inset, ...moved }} />}
      <Words
        {...(label && !onTap && { role: 'img', 'aria-label': label })}
        allowFontScaling={false}
        style={[script(fontSize), inks[dimmed ? 'dimmed' : isNumber ? 'number' : 'word'], moved]}
      >
        {text}
      </Words>
    </>
  );
  return onTap ? (
    <Target role="button" aria-label={label ?? text} pressed="shades" onPress={() => onTap(cell)} style={{ width }}>
      {drawn}
    </Target>
  ) : (
    <Box style={{ width }}>{drawn}</Box>
  );
});
