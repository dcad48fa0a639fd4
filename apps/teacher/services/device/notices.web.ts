import { Asset } from 'expo-asset';

/** In a tab of its own, which leaves the app's storage to this one. */
export async function openNotices(): Promise<void> {
  window.open(Asset.fromModule(require('@/assets/notices.txt')).uri, '_blank', 'noopener');
}
