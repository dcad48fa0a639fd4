import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/contexts/SessionContext';
import { saveChanges, type NewChange, type SaveOptions } from '@/services/records/save';
import { localIsFresh } from './queryClient';

/** Saves on the phone alone, all or none, and succeeds once the screens' queries hold the changes. */
export function useSaveChanges(options?: SaveOptions) {
  const account = useAccount();
  return useMutation({
    mutationFn: (changes: readonly NewChange[]) => saveChanges(account, changes, options),
    onSuccess: localIsFresh,
  });
}

/** The same as a plain function, which does not redraw its screen while it works. */
export function useSaver(): (changes: readonly NewChange[], options?: SaveOptions) => Promise<void> {
  const account = useAccount();
  return (changes, options) => saveChanges(account, changes, options).then(localIsFresh);
}
