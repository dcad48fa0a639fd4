import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SHADOW, SIDE } from '@/constants/metrics';
import { toneColours } from '@/constants/palette';
import { useAccount } from '@/contexts/SessionContext';
import { useServerInfo } from '@/hooks/data/useServerInfo';
import { useSyncIsSlow, useSyncStatus, useUnsent } from '@/hooks/data/useSync';
import { themed, useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { countSaves, isOverruled, isPending, isRefused, isUnsynced } from '@/services/store/unsent';
import { hindranceTo } from '@/services/sync/queue';
import { Box, Icon, Inline, Press, Text } from '../kit';

/**
 * Takes room only for what lasts: a failed sync, or a record that needs the teacher. A save that is simply on its
 * way shows nothing, and a slow one floats over the page, so neither moves a button under the thumb.
 */
export function SyncBanner() {
  const styles = useStyles();
  const { palette } = useLook();
  const { t, format, failure: wordsFor } = useText();
  const { failure } = useSyncStatus();
  const slow = useSyncIsSlow();
  const { store } = useAccount();
  const entries = useUnsent();
  const demo = useServerInfo().data?.demo;

  const count = countSaves(entries.filter(isUnsynced));
  const refused = countSaves(entries.filter(isRefused));
  const superseded = countSaves(entries.filter(isOverruled));
  const needsUpdate = entries.some((entry) => isPending(entry) && hindranceTo(store, entry) === 'older_server');
  const unsynced = count > 0 && t('sync.unsynced', { count });
  const trouble = format.line(
    refused > 0 && t('sync.refusedCount', { count: refused }),
    superseded > 0 && t('sync.supersededCount', { count: superseded }),
    needsUpdate && t('sync.serverNeedsUpdate'),
    failure && wordsFor(failure),
  );
  const tone = refused > 0 ? 'bad' : failure || needsUpdate ? 'warn' : 'calm';
  const { ink, wash } = toneColours(palette, tone);
  const spinner = <ActivityIndicator aria-label={t('sync.syncing')} size="small" color={ink} />;

  return (
    <Box style={styles.place} aria-live="polite">
      {!!demo && (
        <Text variant="small" colour="quiet" centred>
          {t('sync.demo')}
        </Text>
      )}
      {trouble ? (
        <Press
          role="button"
          label={null}
          onPress={() => router.push('/unsynced')}
          style={[styles.banner, { backgroundColor: wash }]}
        >
          {slow ? spinner : <Icon name={failure ? 'cloud-off' : refused > 0 ? 'alert-circle' : 'info'} colour={tone} />}
          <Inline fills wraps gap={0} style={styles.words}>
            {unsynced && (
              <Text variant="control" colour={tone}>
                {unsynced}
              </Text>
            )}
            <Text variant="detail" colour={tone}>
              {trouble}
            </Text>
          </Inline>
          <Icon name="chevron-right" size={16} colour={tone} />
        </Press>
      ) : (
        slow && (
          <Inline style={[styles.floating, { backgroundColor: wash }]}>
            {spinner}
            <Text variant="small" colour={tone}>
              {unsynced || t('sync.syncing')}
            </Text>
          </Inline>
        )
      )}
    </Box>
  );
}

const useStyles = themed(() => ({
  place: { zIndex: 1, paddingHorizontal: SIDE },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  words: { columnGap: 8 },
  floating: {
    position: 'absolute',
    top: 2,
    end: SIDE,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW,
    pointerEvents: 'none',
  },
}));
