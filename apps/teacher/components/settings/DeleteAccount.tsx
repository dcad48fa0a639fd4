import { useState } from 'react';
import { useAccount, usePhone } from '@/contexts/SessionContext';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { api } from '@/services/api';
import { Field, FormSheet, Notice, Row } from '../kit';

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useText();
  const phone = usePhone();
  const { syncer } = useAccount();
  const form = useForm({
    initial: { password: '' },
    schema: ({ deleteAccountBody }) => deleteAccountBody,
    async send(body) {
      const failure = await syncer.sync();
      if (failure) throw failure;
      await api.deleteAccount(body);
      await phone.signOut({ accountDeleted: true });
    },
  });
  return (
    <FormSheet
      title={t('settings.deleteAccount')}
      form={form}
      submitLabel={t('settings.deleteForGood')}
      onClose={onClose}
    >
      <Notice tone="warn" text={t('settings.deleteText')} />
      <Field kind="password" label={t('auth.password')} {...form.bind('password')} />
    </FormSheet>
  );
}

export function DeleteAccountRow() {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row danger icon="trash-2" title={t('settings.deleteAccount')} onPress={() => setOpen(true)} />
      {open && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </>
  );
}
