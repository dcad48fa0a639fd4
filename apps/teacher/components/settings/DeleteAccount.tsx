import { useState } from 'react';
import { useDeleteAccount } from '@/hooks/data/useOwnAccount';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { Field, FormSheet, Notice, Row } from '../kit';

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useText();
  const deletion = useDeleteAccount();
  const form = useForm({
    initial: { password: '' },
    schema: ({ deleteAccountBody }) => deleteAccountBody,
    send: deletion.mutateAsync,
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
