import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { loadAsync } from 'expo-font';

export const loadQuranFont = (family: string): Promise<void> =>
  loadAsync(family, require('@/assets/quran/AmiriQuran-Regular.ttf'));

export async function readQuranAsset(): Promise<string> {
  const { localUri } = await Asset.fromModule(require('@/assets/quran/pages.txt')).downloadAsync();
  return new File(localUri!).text();
}
