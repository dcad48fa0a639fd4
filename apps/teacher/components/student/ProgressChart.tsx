import { addDays, daysFromTo, runningTotals, type Day } from '@tasmee/rules';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { useLook } from '@/hooks/useLook';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Box, Card, Inline, Section, Text } from '../kit';

const [WIDTH, HEIGHT, INSET] = [300, 110, 3];

/** Pages recited against pages planned, each as a running total over 30 days. */
export function ProgressChart({ student, today }: { student: StudentFile; today: Day }) {
  const { t, format } = useText();
  const words = useRecordText();
  const { palette, rtl } = useLook();
  const dates = daysFromTo(addDays(today, -29), today);
  const totals = runningTotals(student.history.days, dates);
  const { planned, achieved } = totals.at(-1)!;
  if (planned + achieved === 0) return null;

  const x = (index: number) =>
    INSET + ((rtl ? dates.length - 1 - index : index) * (WIDTH - 2 * INSET)) / (dates.length - 1);
  const y = (pages: number) => HEIGHT - INSET - (pages * (HEIGHT - 2 * INSET)) / Math.max(planned, achieved);
  const points = (series: 'planned' | 'achieved') =>
    totals.map((total, index) => `${x(index)},${y(total[series])}`).join(' ');
  const strokes = {
    achieved: { stroke: palette.ink, strokeWidth: 2.5 },
    planned: { stroke: palette.gold, strokeWidth: 2.5, strokeDasharray: '5 4' },
  };
  const key = (series: keyof typeof strokes, label: string) => (
    <Inline gap={6}>
      <Svg aria-hidden width={22} height={4}>
        <Line x1={0} x2={22} y1={2} y2={2} {...strokes[series]} />
      </Svg>
      <Text variant="control">{label}</Text>
    </Inline>
  );

  return (
    <Section title={t('student.chart')}>
      <Card>
        <Inline wraps gap={12}>
          {key('achieved', t('student.chartAchieved', { amount: words.inUnit(achieved, student.course) }))}
          {key('planned', t('recitation.planned', { amount: words.inUnit(planned, student.course) }))}
        </Inline>
        <Box aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Polygon
              points={`${x(0)},${y(0)} ${points('achieved')} ${x(dates.length - 1)},${y(0)}`}
              fill={palette.band}
            />
            <Polyline points={points('planned')} fill="none" strokeLinejoin="round" {...strokes.planned} />
            <Polyline points={points('achieved')} fill="none" strokeLinejoin="round" {...strokes.achieved} />
          </Svg>
        </Box>
        <Inline>
          <Text variant="detail" colour="quiet" fills>
            {format.dayAndMonth(dates[0]!)}
          </Text>
          <Text variant="detail" colour="quiet">
            {t('calendar.today')}
          </Text>
        </Inline>
      </Card>
    </Section>
  );
}
