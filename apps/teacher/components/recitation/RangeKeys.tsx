import type { EndMove } from '@tasmee/rules';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { Extent } from '@/services/turn/drafts';
import { movedEnd, withEnd, withoutAyahs, type Size } from '@/services/turn/extents';
import type { Task } from '@/services/turn/task';
import { Box, Press, Text } from '../kit';
import type { End } from './EndSheet';

const MOVES: EndMove[] = ['ayahBack', 'ayahOn', 'pageEnd', 'surahEnd'];

function Key({ label, ...press }: { label: string; onPress: () => void; disabled?: boolean; repeats?: boolean }) {
  const styles = useStyles();
  return (
    <Box style={styles.key}>
      <Press role="button" label={label} {...press} style={styles.face}>
        <Text variant="small" centred>
          {label}
        </Text>
      </Press>
    </Box>
  );
}

interface Props {
  task: Task;
  size: Size;
  onExtent: (extent: Extent | undefined) => void;
  onPick: (end: End) => void;
}

/** Picks either end of a range, or moves its last ayah in one tap. */
export function RangeKeys({ task, size, onExtent, onPick }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const { from } = size;
  const range = size.portion?.range;
  const isLesson = task.part === 'lesson';

  return (
    <Box style={styles.keys}>
      {range && (
        <Box style={styles.row}>
          {MOVES.map((move) => {
            const to = movedEnd(task, range, move);
            return (
              <Key
                key={move}
                label={t(`recitation.move_${move}`)}
                repeats={move === 'ayahBack' || move === 'ayahOn'}
                disabled={!to}
                onPress={() => onExtent(withEnd(task, range.from, to!))}
              />
            );
          })}
        </Box>
      )}
      <Box style={styles.row}>
        <Key label={t('recitation.firstAyah')} onPress={() => onPick('first')} />
        {from && <Key label={t('recitation.lastAyah')} onPress={() => onPick('last')} />}
        {from && !isLesson && (
          <Key label={t('recitation.dropRange')} onPress={() => onExtent(withoutAyahs(task, size))} />
        )}
      </Box>
    </Box>
  );
}

const useStyles = themed((palette) => ({
  keys: {
    gap: 1,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.border,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: 1 },
  key: { flex: 1, backgroundColor: palette.page },
  face: { flexGrow: 1, paddingHorizontal: 2 },
}));
