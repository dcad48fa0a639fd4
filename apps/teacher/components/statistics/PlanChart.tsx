import type { Statistics } from '@tasmee/contract';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Card, Inline, Text } from '../kit';

const [WIDTH, HEIGHT, INSET] = [300, 120, 2];

/** A pair of bars for each day: the plan as an outline, and what was achieved as a solid bar inside it. */
export function PlanChart({ figures: { daily, plannedPages, achievedPages, from, to } }: { figures: Statistics }) {
  const { t, format } = useText();
  const { palette, rtl } = useLook();
  const tallest = Math.max(...daily.flatMap((day) => [day.plannedPages, day.achievedPages]));
  const step = WIDTH / daily.length;
  const paints = {
    planned: { fill: palette.band, stroke: palette.gold, strokeWidth: 1.2 },
    achieved: { fill: palette.ink },
  };
  const labels = {
    achieved: t('statistics.achieved', { amount: format.amount('pages', achievedPages) }),
    planned: t('recitation.planned', { amount: format.amount('pages', plannedPages) }),
  };

  function bar(series: keyof typeof paints, index: number, pages: number, share: number) {
    if (pages === 0) return null;
    const middle = ((rtl ? daily.length - 1 - index : index) + 0.5) * step;
    const [width, height] = [step * share, (pages / tallest) * (HEIGHT - 2 * INSET)];
    return (
      <Rect
        x={middle - width / 2}
        y={HEIGHT - INSET - height}
        width={width}
        height={height}
        rx={2}
        {...paints[series]}
      />
    );
  }

  return (
    <Card>
      <Inline wraps gap={12}>
        {(['achieved', 'planned'] as const).map((series) => (
          <Inline key={series} gap={6}>
            <Svg aria-hidden width={14} height={14}>
              <Rect x={1} y={1} width={12} height={12} rx={2} {...paints[series]} />
            </Svg>
            <Text variant="control">{labels[series]}</Text>
          </Inline>
        ))}
      </Inline>
      <View accessible role="img" aria-label={t('statistics.chart')} style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Line x1={0} x2={WIDTH} y1={HEIGHT - INSET} y2={HEIGHT - INSET} stroke={palette.border} />
          {daily.map((day, index) => (
            <G key={day.date}>
              {bar('planned', index, day.plannedPages, 0.72)}
              {bar('achieved', index, day.achievedPages, 0.4)}
            </G>
          ))}
        </Svg>
      </View>
      <Inline>
        <Text variant="detail" colour="quiet" fills>
          {format.dayAndMonth(from)}
        </Text>
        <Text variant="detail" colour="quiet">
          {format.dayAndMonth(to)}
        </Text>
      </Inline>
    </Card>
  );
}
