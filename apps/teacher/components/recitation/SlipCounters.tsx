import { LIMITS, type Slips } from '@tasmee/rules';
import { memo } from 'react';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Box, Icon, Press, Text } from '../kit';

interface CounterProps {
  label: string;
  spoken: string;
  kind: keyof Slips;
  value: number;
  onChange: (changed: Partial<Slips>) => void;
}

const Counter = memo(function Counter({ label, spoken: name, kind, value, onChange }: CounterProps) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Box style={styles.counter}>
      <Press
        repeats
        role="button"
        label={t('recitation.addOne', { name, value, label })}
        onPress={() => onChange({ [kind]: Math.min(LIMITS.slips, value + 1) })}
        style={styles.add}
      >
        <Box style={styles.plus}>
          <Icon name="plus" size={16} colour="quiet" />
        </Box>
        <Text variant="figure">{value}</Text>
        <Text variant="control" colour="quiet" centred>
          {label}
        </Text>
      </Press>
      <Press
        repeats
        role="button"
        label={t('recitation.removeOne', { name })}
        disabled={value === 0}
        onPress={() => onChange({ [kind]: value - 1 })}
        style={styles.remove}
      >
        <Icon name="minus" />
      </Press>
    </Box>
  );
});

interface Props {
  slips: Slips;
  onChange: (changed: Partial<Slips>) => void;
  /** What the slips come to, shown between the counters. */
  figures: { label: string; value: string }[];
  /** Tells a review's counters from the lesson's. */
  of?: string;
}

export function SlipCounters({ slips, onChange, figures, of }: Props) {
  const styles = useStyles();
  const { t, format } = useText();
  const counter = (kind: keyof Slips) => (
    <Counter
      label={t(`recitation.${kind}`)}
      spoken={format.line(of, t(`recitation.${kind}`))}
      value={slips[kind]}
      kind={kind}
      onChange={onChange}
    />
  );
  return (
    <Box style={styles.row}>
      {counter('mistakes')}
      <Box aria-live="polite" style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <Box key={label} role="group" aria-label={format.line(of, label)} style={styles.figure}>
            <Text variant={index === 0 ? 'title' : 'strong'}>{value}</Text>
            <Text variant="detail" colour="quiet" centred>
              {label}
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
  add: { flexGrow: 1, minHeight: 100, alignItems: 'center', paddingVertical: 8 },
  plus: { position: 'absolute', top: 12, end: 12 },
  remove: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.border },
  figures: { flex: 2, justifyContent: 'center', gap: 6 },
  figure: { alignItems: 'center' },
}));
