import { isRecordChange, type AttendanceStatus } from '@tasmee/rules';
import { router } from 'expo-router';
import { useAccount } from '@/contexts/SessionContext';
import { useReopen } from '@/hooks/useReopen';
import { useText } from '@/hooks/useText';
import { discardUnsent, putBack, retryUnsent, withDependants } from '@/services/records/remedies';
import { saveChanges } from '@/services/records/save';
import { countSaves, type Unsent } from '@/services/store/unsent';
import { confirm, toast } from '../kit';

export function useUnsentActions() {
  const { t, failure } = useText();
  const account = useAccount();
  const reopen = useReopen();
  const run = (work: Promise<unknown>) => void work.catch((error: unknown) => toast(failure(error), { failed: true }));

  /** Opens the form that the save came from, with the teacher's own figures. */
  function fix(save: readonly Unsent[]) {
    const { change, circleId, student, save: id } = save[0]!;
    const query = `?fix=${encodeURIComponent(id)}` as const;
    if (isRecordChange(change)) {
      const ofDay = save
        .map((entry) => entry.change)
        .filter(isRecordChange)
        .filter(({ date }) => date === change.date);
      return run(reopen(ofDay, circleId));
    }
    if (change.type === 'enrol') return router.push(`/circle/${circleId}/add-student${query}`);
    if (!student) return router.push(`/circle/${circleId}`);
    router.push(change.type === 'edit' ? `/student/${student.id}/edit${query}` : `/student/${student.id}`);
  }

  return {
    fix,
    retry: (entries: readonly Unsent[]) => run(retryUnsent(account, entries)),
    putBack: (entries: readonly Unsent[]) => run(putBack(account, entries)),
    dismiss: (entries: readonly Unsent[]) => run(discardUnsent(account, entries)),
    async dismissAll(entries: readonly Unsent[]) {
      if (await confirm(t('sync.dismissAllTitle'), t('sync.dismissAllText'), t('sync.dismiss')))
        run(discardUnsent(account, entries));
    },
    async discard(entries: readonly Unsent[]) {
      const all = await withDependants(account.store, entries);
      const title = t('sync.discardTitle', { count: countSaves(all) });
      if (await confirm(title, t('sync.discardText'), t('sync.discard'), 'danger')) run(discardUnsent(account, all));
    },
    /** Marks the day of a hearing that an absence stands against, which sends it again or makes it count. */
    attend: ({ student, change: { date } }: Unsent, status: AttendanceStatus) =>
      run(saveChanges(account, [{ type: 'mark', studentId: student!.id, date, status }])),
  };
}
