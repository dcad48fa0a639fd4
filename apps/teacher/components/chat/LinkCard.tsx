import type { FamilyMember } from '@tasmee/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useLinks } from '@/hooks/data/useConversations';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Row, RowGroup } from '../kit';
import { LinkSheet } from './LinkSheet';

/** The family's way into the chat, on a student's page. For the circle's own teacher. */
export function LinkCard({ student }: { student: StudentFile }) {
  const { t, format } = useText();
  const links = useLinks(student);
  const [open, setOpen] = useState<FamilyMember | null>(null);
  const about = student.gender;

  function linkRow(member: FamilyMember) {
    const state = links?.[member];
    const unconnected = member === 'parent' && state !== 'opened' && t('chat.notConnected');
    const detail = state && format.line(unconnected, t(`chat.${state}`));
    return (
      <Row icon="link" title={t(`chat.${member}Link`, { about })} detail={detail} onPress={() => setOpen(member)} />
    );
  }

  return (
    <>
      <RowGroup>
        <Row icon="message-circle" title={t('chat.messageParent')} onPress={() => router.push(`/chat/${student.id}`)} />
        {linkRow('parent')}
        {linkRow('student')}
      </RowGroup>
      {open && <LinkSheet student={student} member={open} onClose={() => setOpen(null)} />}
    </>
  );
}
