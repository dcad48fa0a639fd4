import { useMutation } from '@tanstack/react-query';
import { useAccount, usePhone } from '@/contexts/SessionContext';
import { api } from '@/services/api';
import type { DeleteAccountBody, UpdateProfileBody } from '@/services/api/client.generated';
import { useServerWrite } from './useServer';

export const useUpdateProfile = () =>
  useServerWrite((client, changes: UpdateProfileBody) => client.updateProfile(changes));

export const useSetPushToken = () => useServerWrite((client, token: string | null) => client.setPushToken({ token }));

export const useLeaveFacility = () => useServerWrite((client) => client.leaveFacility(), { afterPending: true });

/** Sends what the phone holds first, as nothing can be sent afterwards. */
export function useDeleteAccount() {
  const phone = usePhone();
  const { syncer } = useAccount();
  return useMutation({
    async mutationFn(body: DeleteAccountBody) {
      const failure = await syncer.sync();
      if (failure) throw failure;
      await api.deleteAccount(body);
      await phone.signOut({ accountDeleted: true });
    },
  });
}
