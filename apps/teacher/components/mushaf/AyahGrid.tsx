import { isSameAyah, type Ayah } from '@tasmee/rules';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Box, Inline, List, Press, Text } from '../kit';

const COLUMNS = 5;
const ROWS_ABOVE_CHOSEN = 6;

interface Props {
  ayahs: Ayah[];
  chosen: Ayah | null;
  onPick: (ayah: Ayah) => void;
}

/** Lists whole rows, because FlashList's own columns run left to right in Arabic too. */
export function AyahGrid({ ayahs, chosen, onPick }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const isChosen = (ayah: Ayah) => !!chosen && isSameAyah(ayah, chosen);
  const rows = Array.from({ length: Math.ceil(ayahs.length / COLUMNS) }, (_, row) =>
    ayahs.slice(row * COLUMNS, (row + 1) * COLUMNS),
  );
  const cell = (ayah: Ayah) => (
    <Box key={ayah.ayah} style={styles.cell}>
      <Press
        role="button"
        label={t('mushaf.ayah', { ayah: ayah.ayah })}
        onPress={() => onPick(ayah)}
        style={[styles.ayah, isChosen(ayah) && styles.chosen]}
      >
        <Text variant="strong" centred colour={isChosen(ayah) ? 'page' : 'ink'}>
          {ayah.ayah}
        </Text>
      </Press>
    </Box>
  );
  return (
    <List
      data={rows}
      keyExtractor={(_, row) => String(row)}
      initialScrollIndex={Math.max(0, rows.findIndex((row) => row.some(isChosen)) - ROWS_ABOVE_CHOSEN) || undefined}
      undivided
      renderItem={({ item }) => (
        <Inline gap={0} style={styles.row}>
          {item.map(cell)}
        </Inline>
      )}
    />
  );
}

const useStyles = themed((palette) => ({
  row: { marginHorizontal: -4 },
  cell: { width: `${100 / COLUMNS}%` as const, padding: 4 },
  ayah: { minHeight: 52, borderRadius: RADIUS.control, backgroundColor: palette.band },
  chosen: { backgroundColor: palette.ink },
}));
