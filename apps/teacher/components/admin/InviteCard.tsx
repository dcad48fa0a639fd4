import { StyleSheet } from 'react-native';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { useRenewInviteCode } from '@/hooks/data/useFacility';
import { useText } from '@/hooks/useText';
import { inviteLink } from '@/services/invite';
import { Button, Card, confirm, Inline, Section, Text } from '../kit';
import { useAction } from '../shell/useAction';
import { useShare } from '../shell/useShare';

export function InviteCard() {
  const { t } = useText();
  const { serverUrl } = useAccount();
  const { name, type, inviteCode: code = '' } = useDirectory().facility;
  const { share, copy } = useShare();
  const renew = useAction(useRenewInviteCode());
  const askToRenew = async () =>
    (await confirm(t('admin.renewCode'), t('admin.renewText'), t('admin.renewCode'))) && renew.mutate();
  return (
    <Section title={t('facility.inviteCode')}>
      <Card>
        <Text variant="title" centred selectable style={styles.code}>
          {code}
        </Text>
        <Text variant="detail" colour="quiet" centred>
          {t('admin.inviteLine', { about: type === 'womens_centre' ? 'female' : 'male' })}
        </Text>
        <Inline wraps>
          <Button compact fills kind="soft" icon="copy" label={t('common.copy')} onPress={() => copy(code)} />
          <Button
            compact
            fills
            kind="soft"
            icon="share-2"
            label={t('common.share')}
            onPress={() => share(t('admin.inviteText', { name, code, url: inviteLink({ server: serverUrl, code }) }))}
          />
          <Button
            compact
            fills
            kind="soft"
            label={t('admin.renewCode')}
            busy={!!renew.pending}
            onPress={() => void askToRenew()}
          />
        </Inline>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
