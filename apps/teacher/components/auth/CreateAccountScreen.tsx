import type { Gender } from '@tasmee/rules';
import { useState } from 'react';
import { usePhone } from '@/contexts/SessionContext';
import { useForm } from '@/hooks/useForm';
import { TextContext, textFor, useText } from '@/hooks/useText';
import { Field, ScreenFrame, Submit } from '../kit';
import { GenderField } from './GenderField';

function AccountForm({ onGender }: { onGender: (gender: Gender) => void }) {
  const { t } = useText();
  const phone = usePhone();
  const form = useForm({
    initial: { name: '', gender: null as Gender | null, email: '', password: '' },
    schema: ({ signUpBody }) => signUpBody,
    send: (body) => phone.signUp(body),
    fieldOf: (code) => (code === 'email_taken' ? 'email' : undefined),
  });
  const chooseGender = (gender: Gender) => {
    form.set({ gender });
    onGender(gender);
  };
  return (
    <ScreenFrame title={t('auth.createAccount')} footer={<Submit form={form} label={t('auth.createAccount')} />}>
      <Field kind="name" label={t('common.name')} {...form.bind('name')} />
      <GenderField hint={t('auth.genderHint')} {...form.bind('gender')} onChange={chooseGender} />
      <Field kind="email" label={t('auth.email')} {...form.bind('email')} />
      <Field
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
        {...form.bind('password')}
      />
    </ScreenFrame>
  );
}

/** A woman is addressed as one from the moment that she says so. */
export function CreateAccountScreen() {
  const { locale } = useText();
  const [gender, setGender] = useState<Gender>('male');
  return (
    <TextContext value={textFor(locale, gender)}>
      <AccountForm onGender={setGender} />
    </TextContext>
  );
}
