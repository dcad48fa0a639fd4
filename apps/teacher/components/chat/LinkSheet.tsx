import type { FamilyMember } from '@tasmee/contract';
import { useState } from 'react';
import { useAccount } from '@/contexts/SessionContext';
import { useCreateLink, useLinkState, useRevokeLink } from '@/hooks/data/useConversations';
import { useText } from '@/hooks/useText';
import { reachableLink } from '@/services/chat/links';
import type { StudentFile } from '@/services/records/students';
import { Button, Card, confirm, FailureNotice, Inline, Notice, Sheet, Text, toast } from '../kit';
import { useShare } from '../shell/useShare';

interface Props {
  student: StudentFile;
  member: FamilyMember;
  onClose: () => void;
}

/** The server keeps no copy of a link, so it can be shared only just after it is made. */
export function LinkSheet({ student, member, onClose }: Props) {
  const { t } = useText();
  const { serverUrl } = useAccount();
  const { share, copy } = useShare();
  const state = useLinkState(student, member);
  // Until the server has told, there may be one.
  const hasLink = state !== 'none' && state !== 'ended';
  const [url, setUrl] = useState<string | null>(null);
  const create = useCreateLink(student.id, member);
  const revoke = useRevokeLink(student.id, member);
  const { name, gender: about } = student;

  async function makeLink() {
    if (hasLink && !(await confirm(t('chat.newLink'), t('chat.newLinkText'), t('common.continue')))) return;
    create.mutate(undefined, { onSuccess: (link) => setUrl(reachableLink(link.url, serverUrl)) });
  }

  function onRevoked() {
    onClose();
    toast(t('chat.revoked'));
  }

  async function revokeLink() {
    if (await confirm(t('chat.revoke'), t('chat.revokeText'), t('chat.revokeNow'), 'danger'))
      revoke.mutate(undefined, { onSuccess: onRevoked });
  }

  return (
    <Sheet title={t(`chat.${member}Link`, { about })} onClose={onClose}>
      <Text colour="quiet">{t(`chat.${member}LinkText`, { about })}</Text>
      {state === 'ended' && <Notice tone="warn" text={t('chat.endedText')} />}
      {url ? (
        <>
          <Card kind="tinted">
            <Text selectable variant="detail" style={{ writingDirection: 'ltr' }} {...{ dir: 'ltr' }}>
              {url}
            </Text>
          </Card>
          <Inline>
            <Button
              fills
              icon="share-2"
              label={t('common.share')}
              onPress={() => share(`${t('chat.invitation', { name })}\n${url}`)}
            />
            <Button fills kind="soft" icon="copy" label={t('common.copy')} onPress={() => copy(url)} />
          </Inline>
        </>
      ) : (
        <Button
          icon="link"
          label={t(state === 'none' ? 'chat.makeLink' : 'chat.newLink')}
          busy={create.isPending}
          onPress={() => void makeLink()}
        />
      )}
      {hasLink && !create.isPending && (
        <Button kind="danger" label={t('chat.revoke')} busy={revoke.isPending} onPress={() => void revokeLink()} />
      )}
      <FailureNotice error={create.error ?? revoke.error} />
    </Sheet>
  );
}
