import { useServerWrite, type Api } from '@/hooks/data/useServer';
import { useAction } from './useAction';

export function useServerAction<Input = void>(
  write: (client: Api, input: Input) => Promise<unknown>,
  options?: { afterPending: boolean },
) {
  return useAction(useServerWrite(write, options));
}
