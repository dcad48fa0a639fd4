import type { ReactNode } from 'react';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { Box, Press, Text } from '../kit';

interface Props {
  title: string | number;
  /** A small second line. */
  note?: string | false;
  spoken: string;
  checked: boolean | 'mixed';
  /** How many stand in a row. */
  columns: 3 | 5;
  onPress: () => void;
}

/** A juz or a surah that a tap ticks. */
export function Tile({ title, note, spoken, checked, columns, onPress }: Props) {
  const styles = useStyles();
  const colour = checked === true ? 'page' : 'ink';
  return (
    <Box style={[styles.cell, columns === 3 ? styles.third : styles.fifth]}>
      <Press
        role="checkbox"
        label={spoken}
        aria-checked={checked}
        onPress={onPress}
        style={[styles.tile, checked === true && styles.on, checked === 'mixed' && styles.mixed]}
      >
        <Text variant={columns === 3 ? 'control' : 'strong'} centred colour={colour}>
          {title}
        </Text>
        {!!note && (
          <Text variant="small" centred colour={colour} maxFontSizeMultiplier={1.3}>
            {note}
          </Text>
        )}
      </Press>
    </Box>
  );
}

export function Tiles({ children }: { children: ReactNode }) {
  return <Box style={useStyles().tiles}>{children}</Box>;
}

const useStyles = themed((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { padding: 3 },
  third: { width: '33.33%' },
  fifth: { width: '20%' },
  tile: {
    flexGrow: 1,
    minHeight: 54,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: palette.band,
    backgroundColor: palette.band,
  },
  on: { backgroundColor: palette.ink, borderColor: palette.ink },
  mixed: { borderColor: palette.gold, borderStyle: 'dashed' },
}));
