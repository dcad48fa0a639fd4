import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/contexts/SessionContext';
import { saveMarks, saveRecitation, type MarkChange, type RecitationChange } from '@/services/records/save';
import { localIsFresh } from './queryClient';

// Both save on the phone alone, and succeed once the screens' queries hold the change.

export function useSaveMarks() {
  const account = useAccount();
  return useMutation({
    mutationFn: (changes: readonly MarkChange[]) => saveMarks(account, changes),
    onSuccess: localIsFresh,
  });
}

export function useSaveRecitation(): (change: RecitationChange) => Promise<void> {
  const account = useAccount();
  return (change) => saveRecitation(account, change).then(localIsFresh);
}
