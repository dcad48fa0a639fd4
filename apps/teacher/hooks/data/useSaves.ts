import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/contexts/SessionContext';
import { saveMarks, saveRecitation, type MarkChange, type RecitationChange } from '@/services/records/save';
import { rereadLocal } from './queryClient';

// Both save on the phone alone, and succeed once the screens' queries hold the change.

export function useSaveMarks() {
  const account = useAccount();
  return useMutation({
    mutationFn: (changes: readonly MarkChange[]) => saveMarks(account, changes),
    onSuccess: rereadLocal,
  });
}

export function useSaveRecitation() {
  const account = useAccount();
  return useMutation({
    mutationFn: (change: RecitationChange) => saveRecitation(account, change),
    onSuccess: rereadLocal,
  });
}
