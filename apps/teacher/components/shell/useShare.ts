import { useText } from '@/hooks/useText';
import { copyText, shareText } from '@/services/device/share';
import { toast } from '../kit';

/** Sharing and copying, each saying how it went. */
export function useShare() {
  const { t, failure } = useText();
  const copied = () => toast(t('common.copied'));
  const failed = (error: unknown) => toast(failure(error), { failed: true });
  return {
    share: (text: string) => void shareText(text).then((how) => (how === 'copied' ? copied() : undefined), failed),
    copy: (text: string) => void copyText(text).then(copied, failed),
  };
}
