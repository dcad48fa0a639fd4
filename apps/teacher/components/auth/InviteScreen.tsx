import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { AccountContext } from '@/contexts/SessionContext';
import { useChooseServer } from '@/hooks/data/useServerChoice';
import { useText } from '@/hooks/useText';
import { serverAddress } from '@/services/api/address';
import { inviteLink, phoneAppLink, readInvite, waitingCode, type Invite } from '@/services/invite';
import { Button, confirm, Emblem, FailureNotice, Field, ScreenFrame, Text } from '../kit';

const hostOf = (server: string) => new URL(server).host;

/** An invite to the server that is already in use. */
function Welcome({ server, code }: Invite) {
  const { t } = useText();
  useEffect(() => void waitingCode.set(code), [code]);
  if (Platform.OS !== 'web') return <Redirect href="/" />;
  const footer = (
    <>
      <Button label={t('common.continue')} onPress={() => router.replace('/')} />
      <Button
        kind="outline"
        label={t('auth.openInApp')}
        onPress={() => void Linking.openURL(phoneAppLink({ server, code }))}
      />
    </>
  );
  return (
    <ScreenFrame kind="first" title={t('auth.invited')} footer={footer}>
      <Emblem />
      <Text colour="quiet" centred>
        {t('auth.invitedText')}
      </Text>
    </ScreenFrame>
  );
}

function ServerForm({ link }: { link: string }) {
  const { t } = useText();
  const signedIn = !!use(AccountContext);
  const choose = useChooseServer();
  const [typed, setTyped] = useState(link);
  const [error, setError] = useState<string>();

  async function submit() {
    const invite = readInvite(typed);
    if (!invite) return setError(t('auth.badInvite'));
    if (invite.server === serverAddress()) return waitingCode.set(invite.code).then(() => router.dismissTo('/'));
    if (signedIn) return setError(t('auth.signOutFirst'));
    const title = t('auth.useServer', { host: hostOf(invite.server) });
    if (await confirm(title, t('auth.useServerText'), t('auth.useServerAction'))) choose.mutate(invite);
  }
  const retype = (text: string) => {
    setTyped(text);
    setError(undefined);
  };

  const footer = <Button label={t('common.continue')} busy={choose.isPending} onPress={() => void submit()} />;
  return (
    <ScreenFrame title={t('auth.yourServer')} footer={footer}>
      <Field
        kind="link"
        label={t('auth.inviteLink')}
        hint={t('auth.inviteLinkHint')}
        value={typed}
        error={error}
        onChange={retype}
      />
      <FailureNotice error={choose.error} />
    </ScreenFrame>
  );
}

export function InviteScreen() {
  const { server, code = null } = useLocalSearchParams<{ server?: string; code?: string }>();
  const current = serverAddress();
  if (Platform.OS === 'web' || server === current) return <Welcome server={current} code={code} />;
  return <ServerForm key={server} link={server ? inviteLink({ server, code }) : ''} />;
}

/** Names the server that a password will go to, and leads to another. A browser shows that in its own bar. */
export function ServerButton() {
  const { t } = useText();
  if (Platform.OS === 'web') return null;
  const label = t('auth.server', { host: hostOf(serverAddress()) });
  return <Button kind="bare" compact icon="server" label={label} onPress={() => router.push('/invite')} />;
}
