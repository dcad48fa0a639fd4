import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { SIDE } from '@/constants/metrics';
import { useDirectory, usePhone } from '@/contexts/SessionContext';
import { useLinkState } from '@/hooks/data/useConversations';
import { useCircle } from '@/hooks/data/useStudents';
import { useThread } from '@/hooks/data/useThread';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import {
  Button,
  Column,
  FailureNotice,
  Inline,
  Input,
  Notice,
  ScreenFrame,
  RoundButton,
  NothingToShow,
  Waiting,
} from '../kit';
import { Deferred } from '../shell/Deferred';
import { Missing } from '../shell/Missing';
import { WithStudent } from '../shell/Subjects';
import { LinkSheet } from './LinkSheet';
import type { MessageList } from './Messages';

interface Props {
  id: string;
  title: string;
  subtitle: string;
  /** Shown until the family has written something since the screen opened. */
  notice?: ReactNode;
}

function Thread({ id, title, subtitle, notice }: Props) {
  const { t } = useText();
  const { thread, state, keepingFailure } = useThread(id);
  const { teacher } = useDirectory();
  const { clock } = usePhone();
  const list = useRef<MessageList>(null!);
  const { status, draft, refusal } = state;
  const own = { senderId: teacher.id, senderRole: 'teacher', senderName: teacher.name, isPending: true } as const;
  const messages = [
    ...state.messages,
    ...state.pending.map(({ clientId, text, writtenAt }) => ({ ...own, id: clientId, text, sentAt: writtenAt })),
  ];
  const [openedAt] = useState(() => new Date(clock.now()).toISOString());
  const answered = messages.some(({ senderRole, sentAt }) => senderRole !== 'teacher' && sentAt > openedAt);
  if (status === 'barred') return <Missing />;
  const live = status === 'live';

  function send() {
    thread.send();
    list.current?.scrollToOffset({ offset: 0 });
  }

  const composer = (
    <>
      {status === 'offline' && <Notice tone="warn" icon="wifi-off" text={t('common.offline')} />}
      {refusal && <Notice tone="bad" text={refusal} />}
      <FailureNotice error={keepingFailure} />
      <Inline>
        <Column fills>
          <Input
            kind="message"
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft}
            disabled={!live}
            onChange={(text) => thread.type(text)}
          />
        </Column>
        <RoundButton icon="send" label={t('chat.send')} disabled={!live || !draft.trim()} onPress={send} />
      </Inline>
    </>
  );
  return (
    <ScreenFrame isList title={title} subtitle={subtitle} footer={composer}>
      <Column style={{ paddingHorizontal: SIDE }}>
        {!answered && notice}
        {messages.length === 0 && status === 'connecting' && <Waiting />}
        {messages.length === 0 && status !== 'connecting' && (
          <NothingToShow icon="message-circle" text={t(live ? 'chat.empty' : 'chat.emptyOffline')} />
        )}
      </Column>
      <Deferred>
        {({ Messages }) => (
          <Messages
            messages={messages}
            more={live && state.more}
            loadingEarlier={state.loadingEarlier}
            onEarlier={() => thread.loadEarlier()}
            listRef={list}
          />
        )}
      </Deferred>
    </ScreenFrame>
  );
}

function ParentThread({ student }: { student: StudentFile }) {
  const { t } = useText();
  const state = useLinkState(student, 'parent');
  const [sharing, setSharing] = useState(false);
  const notice = state && state !== 'opened' && (
    <Notice icon="link" text={t(state === 'ended' ? 'chat.endedText' : 'chat.notConnected')}>
      <Button compact kind="outline" label={t('chat.parentLink')} onPress={() => setSharing(true)} />
    </Notice>
  );
  return (
    <>
      <Thread
        id={student.id}
        title={t('chat.parentOf', { name: student.name })}
        subtitle={t('chat.private')}
        notice={notice}
      />
      {sharing && <LinkSheet student={student} member="parent" onClose={() => setSharing(false)} />}
    </>
  );
}

/** A circle's id names its group, and a student's the parent's thread. */
export function ThreadScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const circle = useCircle(id);
  if (!circle) return <WithStudent key={id} screen={ParentThread} />;
  return <Thread key={id} id={id} title={circle.name} subtitle={t('chat.groupLine')} />;
}
