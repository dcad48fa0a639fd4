import type { Level } from '@tasmee/contract';
import { keepsJuz, keepsMushafOrder } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';

/** What the facility would lose if its levels became `after`, in words. */
export function useLevelWarning() {
  const { t } = useText();
  const { facility, levels } = useDirectory();
  return (after: Level[]): string | undefined => {
    if (!facility.levelsFollow) return undefined;
    if (!keepsMushafOrder(levels, after)) return t('admin.unfollowText');
    return keepsJuz(levels, after) ? undefined : t('admin.ordinaryText');
  };
}
