import type { WordMark } from '@tasmee/rules';
import type { ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { Box, Icon } from '../kit';

export type Flag = WordMark['kind'] | 'weak';

const ICONS = { mistake: 'x', hesitation: 'more-horizontal', tajweed: 'volume-2' } as const;

/** Lies behind a word. Each kind has its own line and sign, as well as its colour. */
export function MarkFrame({ flag, style }: { flag: Flag; style?: ViewStyle }) {
  const styles = useStyles();
  return (
    <Box style={[styles.frame, styles[flag], style]}>
      {flag !== 'weak' && (
        <Box style={[styles.badge, styles[`${flag}Badge`]]}>
          <Icon name={ICONS[flag]} size={10} colour="page" />
        </Box>
      )}
    </Box>
  );
}

// The washes are clear, as signs of the lines above and below reach into a frame.
const useStyles = themed((palette) => ({
  frame: { position: 'absolute', top: 1, bottom: 1, left: 0, right: 0, borderRadius: 7, pointerEvents: 'none' },
  mistake: { backgroundColor: `${palette.bad}24`, borderColor: palette.bad, borderWidth: 1.5 },
  hesitation: {
    backgroundColor: `${palette.warn}24`,
    borderColor: palette.warn,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  tajweed: { backgroundColor: `${palette.calm}24`, borderColor: palette.calm, borderWidth: 1.5, borderStyle: 'dotted' },
  weak: { backgroundColor: `${palette.gold}1F`, borderColor: palette.gold, borderBottomWidth: 2 },
  badge: { position: 'absolute', bottom: -6, left: -5, padding: 1.5, borderRadius: RADIUS.pill },
  mistakeBadge: { backgroundColor: palette.bad },
  hesitationBadge: { backgroundColor: palette.warn },
  tajweedBadge: { backgroundColor: palette.calm },
}));
