import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Box, Text } from '../kit';

export function UnreadMark({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { t } = useText();
  if (!count) return null;
  return (
    <Box role="img" aria-label={t('chat.unread', { count })} style={[styles.mark, style]}>
      <Text variant="small" colour="page" centred>
        {count > 99 ? '99+' : count}
      </Text>
    </Box>
  );
}

const useStyles = themed((palette) => ({
  mark: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.bad,
  },
}));
