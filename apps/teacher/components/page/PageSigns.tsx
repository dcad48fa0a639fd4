import Svg, { Path } from 'react-native-svg';
import type { Palette } from '@/constants/palette';
import { useLook } from '@/hooks/useLook';
import { SHADES, type Shade } from '@/services/quran/map';

/** Each shade has its own shape, drawn from the corner of a square of 10. */
const SIGNS: Record<Shade, { path: string; colour: keyof Palette }> = {
  fresh: { path: 'm1 1h8v8h-8z', colour: 'good' },
  ageing: { path: 'm1.5 5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z', colour: 'calm' },
  stale: { path: 'm1 5a4 4 0 1 0 8 0a4 4 0 1 0 -8 0zm1.5 0a2.5 2.5 0 1 1 5 0a2.5 2.5 0 1 1 -5 0z', colour: 'warn' },
  partial: { path: 'm1 1v8h8v-8zm1 1h6v3.5h-6z', colour: 'good' },
  weak: { path: 'm5 0.5l4.5 8.5h-9z', colour: 'bad' },
  unlearnt: { path: 'm4.25 4.25h1.5v1.5h-1.5z', colour: 'quiet' },
};

/** A sign for each page, in reading order. All of one shade are one path, so that 604 pages draw quickly. */
export function PageSigns({ shades, columns = 1, size }: { shades: Shade[]; columns?: number; size: number }) {
  const { palette, rtl } = useLook();
  const rows = Math.ceil(shades.length / columns);
  const corner = (index: number) =>
    `M${10 * (rtl ? columns - 1 - (index % columns) : index % columns)} ${10 * Math.floor(index / columns)}`;
  return (
    <Svg aria-hidden width={columns * size} height={rows * size} viewBox={`0 0 ${10 * columns} ${10 * rows}`}>
      {SHADES.filter((shade) => shades.includes(shade)).map((shade) => (
        <Path
          key={shade}
          fill={palette[SIGNS[shade].colour]}
          d={shades.map((each, index) => (each === shade ? corner(index) + SIGNS[shade].path : '')).join('')}
        />
      ))}
    </Svg>
  );
}
