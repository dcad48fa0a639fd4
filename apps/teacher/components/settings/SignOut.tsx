import { useMutation } from '@tanstack/react-query';
import { useAccount, usePhone } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { countSaves, isPending, isUnsynced } from '@/services/store/unsent';
import { Button, confirm, Row, toast } from '../kit';

function useSignOut() {
  const { t, failure } = useText();
  const phone = usePhone();
  const { store, syncer } = useAccount();
  return useMutation({
    async mutationFn() {
      if (store.outbox.entries.get().some(isPending)) await syncer.sync();
      const count = countSaves(store.outbox.entries.get().filter(isUnsynced));
      const text = count > 0 ? t('settings.signOutUnsynced', { count }) : t('settings.signOutText');
      if (await confirm(t('settings.signOut'), text, t('settings.signOut'))) await phone.signOut();
    },
    onError: (error) => toast(failure(error), { failed: true }),
  });
}

export function SignOutRow() {
  const { t } = useText();
  const { mutate, isPending: busy } = useSignOut();
  return (
    <Row
      danger
      icon="log-out"
      title={t('settings.signOut')}
      value={busy && t('common.loading')}
      onPress={() => mutate()}
    />
  );
}

export function SignOutButton() {
  const { t } = useText();
  const { mutate, isPending: busy } = useSignOut();
  return <Button kind="soft" label={t('settings.signOut')} busy={busy} onPress={() => mutate()} />;
}
