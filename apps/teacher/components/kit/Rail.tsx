import Svg, { Rect } from 'react-native-svg';
import { useLook } from '@/hooks/useLook';

/** A thin progress bar, from 0 to 100. The figure always stands beside it as text. */
export function Rail({ value, height = 4 }: { value: number; height?: number }) {
  const { palette, rtl } = useLook();
  const filled = Math.max(0, Math.min(100, value));
  const bar = { height, rx: height / 2 };
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect {...bar} width="100%" fill={palette.veil} />
      <Rect {...bar} x={`${rtl ? 100 - filled : 0}%`} width={`${filled}%`} fill={palette.ink} />
    </Svg>
  );
}
