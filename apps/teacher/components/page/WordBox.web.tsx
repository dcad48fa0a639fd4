// A browser clips no text, so its 150 words need no tall positioned boxes, each of which would be painted as a layer.
import { QURAN_FONT } from '@/hooks/data/useQuran';
import './word.css';
import type { WordBoxProps } from './WordBoxProps';

export function WordBox({ cell: { text, width, shift }, fontSize, colour, label, onPress, frame }: WordBoxProps) {
  const Element = onPress ? 'button' : 'div';
  return (
    <Element
      role={onPress ? 'button' : label && 'img'}
      aria-label={label}
      onClick={onPress}
      className={`quran-word${onPress ? ' target shades' : ''}${frame ? ' framed' : ''}`}
      style={{
        width,
        fontSize,
        fontFamily: QURAN_FONT,
        color: colour,
        ...(shift !== 0 && { [shift > 0 ? 'paddingLeft' : 'paddingRight']: 2 * Math.abs(shift) }),
      }}
    >
      {frame}
      <span>{text}</span>
    </Element>
  );
}
