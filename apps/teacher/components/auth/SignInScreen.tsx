import { useMutation } from '@tanstack/react-query';
import { LANGUAGES, localeAfter } from '@tasmee/rules';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { usePhone } from '@/contexts/SessionContext';
import { useServerInfo } from '@/hooks/data/useServerInfo';
import { useForm } from '@/hooks/useForm';
import { useChangeLanguage } from '@/hooks/useLanguage';
import { useText } from '@/hooks/useText';
import { Button, Column, Emblem, FailureNotice, Field, Inline, Notice, ScreenFrame, Submit, Text } from '../kit';
import { ServerButton } from './InviteScreen';

function DemoEntry() {
  const { t } = useText();
  const phone = usePhone();
  const demo = useServerInfo().data?.demo;
  const enter = useMutation({ mutationFn: (credentials: NonNullable<typeof demo>) => phone.signIn(credentials) });
  if (!demo) return null;
  return (
    <Column>
      <Notice tone="warn" icon="info" text={t('auth.demo')}>
        <Button compact label={t('auth.enterDemo')} busy={enter.isPending} onPress={() => enter.mutate(demo)} />
      </Notice>
      <FailureNotice error={enter.error} />
    </Column>
  );
}

export function SignInScreen() {
  const { t, locale } = useText();
  const phone = usePhone();
  const changeLanguage = useChangeLanguage();
  const form = useForm({
    initial: { email: '', password: '' },
    schema: ({ signInBody }) => signInBody,
    send: (body) => phone.signIn(body),
  });
  return (
    <ScreenFrame kind="first">
      <Inline style={styles.top}>
        <Button
          compact
          kind="soft"
          icon="globe"
          label={LANGUAGES[localeAfter(locale)].name}
          onPress={() => void changeLanguage(localeAfter(locale))}
        />
      </Inline>
      <Column gap={20} style={styles.middle}>
        <Emblem />
        <Column gap={4}>
          <Text role="heading" aria-level={1} variant="title" centred>
            {t('common.appName')}
          </Text>
          <Text colour="quiet" centred>
            {t('auth.tagline')}
          </Text>
        </Column>
        <DemoEntry />
        <Field kind="email" label={t('auth.email')} {...form.bind('email')} />
        <Field kind="password" label={t('auth.password')} onSubmitEditing={form.submit} {...form.bind('password')} />
        <Column gap={8}>
          <Submit form={form} label={t('auth.signIn')} />
          <Button kind="outline" label={t('auth.createAccount')} onPress={() => router.push('/create-account')} />
          <Button kind="bare" compact label={t('auth.forgot')} onPress={() => router.push('/forgot-password')} />
          <ServerButton />
        </Column>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'flex-end' },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
