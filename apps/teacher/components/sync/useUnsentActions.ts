import type { AttendanceStatus } from '@tasmee/rules';
import { useAccount } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { discardUnsent, retryUnsent, saveMarks } from '@/services/records/save';
import type { Unsent } from '@/services/store/unsent';
import { confirm, toast } from '../kit';

export function useUnsentActions() {
  const { t, failure } = useText();
  const account = useAccount();
  const run = (work: Promise<unknown>) => void work.catch((error: unknown) => toast(failure(error), { failed: true }));
  return {
    retry: (entries: readonly Unsent[]) => run(retryUnsent(account, entries)),
    dismiss: (entries: readonly Unsent[]) => run(discardUnsent(account, entries)),
    async discard(entries: readonly Unsent[]) {
      const title = t('sync.discardTitle', { count: entries.length });
      if (await confirm(title, t('sync.discardText'), t('sync.discard'), 'danger'))
        run(discardUnsent(account, entries));
    },
    /** Marks the day of a recitation that was refused for an absence, which sends it again. */
    attend: ({ student, date }: Unsent, status: AttendanceStatus) =>
      run(saveMarks(account, [{ studentId: student.id, date, status }])),
  };
}
