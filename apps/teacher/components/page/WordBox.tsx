import { Box, Target, Words } from '../kit/plain';
import { script } from './script';
import type { WordBoxProps } from './WordBoxProps';

export function WordBox({ cell: { text, width, shift }, fontSize, colour, label, onPress, frame }: WordBoxProps) {
  const drawn = (
    <>
      {frame}
      <Words
        {...(label && !onPress && { role: 'img', 'aria-label': label })}
        allowFontScaling={false}
        style={[script(fontSize), { color: colour, transform: [{ translateX: shift }] }]}
      >
        {text}
      </Words>
    </>
  );
  return onPress ? (
    <Target role="button" aria-label={label ?? text} pressed="shades" onPress={onPress} style={{ width }}>
      {drawn}
    </Target>
  ) : (
    <Box style={{ width }}>{drawn}</Box>
  );
}
