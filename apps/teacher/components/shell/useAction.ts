import type { UseMutationResult } from '@tanstack/react-query';
import { useText } from '@/hooks/useText';
import { toast } from '../kit';

/** A write that is one tap and has no form, so its failure is a toast. */
export function useAction<Input, Reply>({ mutateAsync, isPending, variables }: UseMutationResult<Reply, Error, Input>) {
  const { failure } = useText();
  return {
    /** What the write under way was given. */
    pending: isPending ? { input: variables } : null,
    mutate: (input: Input, onDone?: (reply: Reply) => void) =>
      void mutateAsync(input).then(onDone, (error: unknown) => toast(failure(error), { failed: true })),
  };
}
