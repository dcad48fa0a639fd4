import { StyleSheet, View } from 'react-native';
import { SIDE } from '@/constants/metrics';
import { useServerInfo } from '@/hooks/data/useServerInfo';
import { useSyncStatus, useUnsent } from '@/hooks/data/useSync';
import { useText } from '@/hooks/useText';
import { countSaves, isUnsynced } from '@/services/store/unsent';
import { Notice } from '../kit';

export function SyncBanner() {
  const text = useText();
  const { failure } = useSyncStatus();
  const count = countSaves(useUnsent().filter(isUnsynced));
  const demo = useServerInfo().data?.demo && text.t('sync.demo');
  const line = text.format.line(
    demo,
    !!failure && count > 0 && text.t('sync.unsynced', { count }),
    failure && text.failure(failure),
  );
  if (!line) return null;
  return (
    <View style={styles.place}>
      <Notice tone="warn" icon={failure ? 'cloud-off' : 'info'} text={line} />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: SIDE, paddingVertical: 4 } });
