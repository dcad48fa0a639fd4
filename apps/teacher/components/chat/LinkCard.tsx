import type { FamilyMember } from '@tasmee/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useLinkState } from '@/hooks/data/useConversations';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Row, RowGroup } from '../kit';
import { LinkSheet } from './LinkSheet';

function LinkRow({ student, member, onPress }: { student: StudentFile; member: FamilyMember; onPress: () => void }) {
  const { t, format } = useText();
  const state = useLinkState(student, member);
  const unconnected = member === 'parent' && state !== 'opened' && t('chat.notConnected');
  const detail = state && format.line(unconnected, t(`chat.${state}`));
  return <Row icon="link" title={t(`chat.${member}Link`, { about: student.gender })} {...{ detail, onPress }} />;
}

/** The family's way in, on a student's page. For the circle's own teacher. */
export function LinkCard({ student }: { student: StudentFile }) {
  const { t } = useText();
  const [open, setOpen] = useState<FamilyMember | null>(null);
  return (
    <>
      <RowGroup>
        <Row icon="message-circle" title={t('chat.messageParent')} onPress={() => router.push(`/chat/${student.id}`)} />
        <LinkRow student={student} member="parent" onPress={() => setOpen('parent')} />
        <LinkRow student={student} member="student" onPress={() => setOpen('student')} />
      </RowGroup>
      {open && <LinkSheet student={student} member={open} onClose={() => setOpen(null)} />}
    </>
  );
}
