import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/SessionContext';
import { api } from '@/services/api';
import { isPending } from '@/services/store/unsent';
import { queryClient, localIsFresh } from './queryClient';

export type Api = typeof api;

/** The first part of the key of every query that asks the server. A write has them all ask again. */
export const SERVER = 'server';

/** For what the phone does not keep, such as the archive. It fails when offline. */
export function useServerRead<Reply>(key: readonly unknown[], read: (client: Api) => Promise<Reply>) {
  return useQuery({ queryKey: [SERVER, ...key], queryFn: () => read(api) });
}

/**
 * A write that needs the server. It succeeds after the pull that follows it, so screens already show the change.
 * `afterPending` sends the outbox first, for writes that depend on a student's position.
 */
export function useServerWrite<Input = void, Reply = unknown>(
  write: (client: Api, input: Input) => Promise<Reply>,
  { afterPending = false } = {},
) {
  const { store, syncer } = useAccount();
  return useMutation({
    async mutationFn(input: Input) {
      const failure = afterPending && store.outbox.entries.get().some(isPending) && (await syncer.sync());
      if (failure) throw failure;
      const reply = await write(api, input);
      await syncer.sync();
      await Promise.all([localIsFresh(), queryClient.invalidateQueries({ queryKey: [SERVER] })]);
      return reply;
    },
  });
}
