import { useText } from '@/hooks/useText';
import { copyText, shareText, type Handover } from '@/services/device/share';
import { toast } from '../kit';

/** Sharing and copying, each saying how it went. */
export function useShare() {
  const { t, failure } = useText();
  const report = (handover: Promise<Handover>) =>
    void handover.then(
      (how) => (how === 'copied' || how === 'notCopied') && toast(t(`common.${how}`), { failed: how === 'notCopied' }),
      (error: unknown) => toast(failure(error), { failed: true }),
    );
  return { share: (text: string) => report(shareText(text)), copy: (text: string) => report(copyText(text)) };
}
