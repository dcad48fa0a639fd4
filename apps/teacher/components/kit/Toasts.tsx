import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS } from '@/constants/metrics';
import { useWatched } from '@/hooks/data/useWatched';
import { themed } from '@/hooks/useLook';
import { haptics } from '@/services/device/haptics';
import { watched } from '@/services/watched';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Press } from './Press';
import { Text } from './Text';

interface Toast {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

const shown = watched<Toast | null>(null);

export function toast(text: string, options: Omit<Toast, 'text'> = {}): void {
  haptics[options.failed ? 'refusal' : 'success']();
  AccessibilityInfo.announceForAccessibility(text);
  shown.set({ text, ...options });
}

export function Toasts() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const current = useWatched(shown);
  useEffect(() => {
    const timer = current && setTimeout(() => shown.set(null), current.action || current.failed ? 6000 : 3000);
    return () => clearTimeout(timer ?? undefined);
  }, [current]);

  const act = () => {
    shown.set(null);
    current?.action?.onPress();
  };
  return (
    <View role="status" style={[styles.place, { top: top + 4 }]}>
      {current && (
        <Inline gap={10} style={styles.toast}>
          {/* First, as the far end lies over the header's own buttons. */}
          {current.action && (
            <Press role="button" label={current.action.label} onPress={act}>
              <Text variant="control" colour="page">
                {current.action.label}
              </Text>
            </Press>
          )}
          <Inline fills style={styles.passive}>
            <Icon name={current.failed ? 'alert-circle' : 'check'} colour="page" />
            <Text variant="detail" colour="page" fills>
              {current.text}
            </Text>
          </Inline>
        </Inline>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  // It leaves the back arrow clear, and taps pass through all but its own button.
  place: { position: 'absolute', start: 56, end: 8, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 128,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.ink,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
}));
