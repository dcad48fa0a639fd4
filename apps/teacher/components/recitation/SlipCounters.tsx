import { LIMITS, type Slips } from '@tasmee/rules';
import { memo } from 'react';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { Figures } from '@/services/turn/figures';
import type { Task } from '@/services/turn/task';
import { Box, Icon, Press, Text } from '../kit';
import { useLiveFigures } from './useLiveFigures';

type OnCount = (step: [keyof Slips, 1 | -1]) => void;

interface CounterProps {
  kind: keyof Slips;
  value: number;
  /** A slip that is marked on a word is taken off there. */
  canLower: boolean;
  onCount: OnCount;
}

const Counter = memo(function Counter({ kind, value, canLower, onCount }: CounterProps) {
  const styles = useStyles();
  const { t } = useText();
  const name = t(`recitation.${kind}`);
  return (
    <Box style={styles.counter}>
      <Press
        repeats
        role="button"
        label={t('recitation.addOne', { name, value, label: name })}
        onPress={() => value < LIMITS.slips && onCount([kind, 1])}
        style={styles.add}
      >
        <Box style={styles.plus}>
          <Icon name="plus" size={16} colour="quiet" />
        </Box>
        <Text variant="figure">{value}</Text>
        <Text variant="control" colour="quiet" centred>
          {name}
        </Text>
      </Press>
      <Press
        repeats
        role="button"
        label={t('recitation.removeOne', { name })}
        disabled={!canLower}
        onPress={() => onCount([kind, -1])}
        style={styles.remove}
      >
        <Icon name="minus" />
      </Press>
    </Box>
  );
});

interface Props {
  task: Task;
  figures: Figures;
  pages: number | undefined;
  onCount: OnCount;
}

export function SlipCounters({ task, figures, pages, onCount }: Props) {
  const styles = useStyles();
  const live = useLiveFigures(task, figures.grade, pages);
  const counter = (kind: keyof Slips) => (
    <Counter kind={kind} value={figures[kind]} canLower={figures.unmarked[kind] > 0} onCount={onCount} />
  );
  return (
    <Box style={styles.row}>
      {counter('mistakes')}
      <Box aria-live="polite" style={styles.figures}>
        {live.map(({ name, value, word }, index) => (
          <Box key={name} role="group" aria-label={name} style={styles.figure}>
            <Text variant={index === 0 ? 'title' : 'strong'}>{value}</Text>
            <Text variant="detail" colour="quiet" centred>
              {word}
            </Text>
          </Box>
        ))}
      </Box>
      {counter('hesitations')}
    </Box>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', gap: 8 },
  counter: { flex: 3, borderRadius: RADIUS.card, backgroundColor: palette.band },
  add: { flexGrow: 1, minHeight: 92, alignItems: 'center', paddingVertical: 6 },
  plus: { position: 'absolute', top: 12, end: 12 },
  remove: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.border },
  figures: { flex: 2, justifyContent: 'center', gap: 6 },
  figure: { alignItems: 'center' },
}));
