import { useServerWrite, type Api } from '@/hooks/data/useServer';
import { useText } from '@/hooks/useText';
import { toast } from '../kit';

/** A server write that is one tap and has no form, so its failure is a toast. */
export function useServerAction<Input = void>(
  write: (client: Api, input: Input) => Promise<unknown>,
  options?: { afterPending: boolean },
) {
  const { failure } = useText();
  const { mutateAsync, isPending, variables } = useServerWrite(write, options);
  return {
    /** What the write under way was given. */
    pending: isPending ? { input: variables } : null,
    mutate: (input: Input, onDone?: () => void) =>
      void mutateAsync(input).then(onDone, (error: unknown) => toast(failure(error), { failed: true })),
  };
}
