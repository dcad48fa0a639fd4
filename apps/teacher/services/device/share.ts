import { Platform, Share } from 'react-native';

export type Handover = 'shared' | 'dismissed' | 'copied' | 'notCopied';

export async function copyText(text: string): Promise<Handover> {
  // In a browser, expo-clipboard calls a refused copy done.
  const copied = await (Platform.OS === 'web'
    ? navigator.clipboard.writeText(text).then(
        () => true,
        () => false,
      )
    : (await import('expo-clipboard')).setStringAsync(text));
  return copied ? 'copied' : 'notCopied';
}

/** Empty where there is none, or a browser will not give it. */
export const copiedText = async (): Promise<string> =>
  (await import('expo-clipboard')).getStringAsync().catch(() => '');

/** Opens the share sheet. A browser without one copies the text. */
export async function shareText(message: string): Promise<Handover> {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(message);
  try {
    // A browser answers nothing, and reports a closed sheet as an error.
    const answer = await Share.share({ message });
    return answer?.action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch (error) {
    if ((error as Error).name !== 'AbortError') throw error;
    return 'dismissed';
  }
}
