import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  await (await import('expo-clipboard')).setStringAsync(text);
}

/** Empty where there is none, or a browser will not give it. */
export const copiedText = async (): Promise<string> =>
  (await import('expo-clipboard')).getStringAsync().catch(() => '');

/** Opens the share sheet. A browser without one copies the text. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(message).then(() => 'copied');
  await Share.share({ message }).catch((error: Error) => {
    // A browser reports a closed sheet as an error.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
