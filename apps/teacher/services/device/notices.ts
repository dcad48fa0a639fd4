import { Asset } from 'expo-asset';
import { shareAsync } from 'expo-sharing';

/** In the share sheet, from which the file can be read or saved. */
export async function openNotices(): Promise<void> {
  const { localUri } = await Asset.fromModule(require('@/assets/notices.txt')).downloadAsync();
  await shareAsync(localUri!, { mimeType: 'text/plain' });
}
