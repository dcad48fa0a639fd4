import { router, useLocalSearchParams } from 'expo-router';
import { use } from 'react';
import { PhoneContext } from '@/contexts/SessionContext';
import { useConfirmReset, useRequestReset } from '@/hooks/data/useReset';
import { useServerInfo } from '@/hooks/data/useServerInfo';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { Field, Notice, ScreenFrame, Submit, Text, toast, NothingToShow } from '../kit';

export function ForgotPasswordScreen() {
  const { t } = useText();
  const sendsMail = useServerInfo().data?.mail !== false;
  const request = useRequestReset();
  const form = useForm({ initial: { email: '' }, schema: ({ resetBody }) => resetBody, send: request.mutateAsync });
  if (!sendsMail) {
    return (
      <ScreenFrame title={t('auth.resetTitle')}>
        <NothingToShow icon="key" text={t('auth.noMail')} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title={t('auth.resetTitle')} footer={<Submit form={form} label={t('auth.sendLink')} />}>
      <Text colour="quiet">{t('auth.resetText')}</Text>
      <Field kind="email" label={t('auth.email')} onSubmitEditing={form.submit} {...form.bind('email')} />
      {request.isSuccess && <Notice tone="good" text={t('auth.resetSent')} />}
    </ScreenFrame>
  );
}

export function NewPasswordScreen() {
  const { t } = useText();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const hasDatabase = !!use(PhoneContext);
  const confirm = useConfirmReset();
  const form = useForm({
    initial: { password: '' },
    toBody: ({ password }) => ({ token, password }),
    schema: ({ confirmResetBody }) => confirmResetBody,
    send: confirm.mutateAsync,
    onDone() {
      if (!hasDatabase) return;
      toast(t('auth.passwordChanged'));
      router.replace('/sign-in');
    },
  });
  const frame = { kind: hasDatabase ? 'inner' : 'first', title: t('auth.resetTitle') } as const;
  if (confirm.isSuccess && !hasDatabase) {
    return (
      <ScreenFrame {...frame}>
        <NothingToShow icon="check" text={t('auth.passwordChangedElsewhere')} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame {...frame} footer={<Submit form={form} />}>
      <Field
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
        {...form.bind('password')}
      />
    </ScreenFrame>
  );
}
