import type { Circle, Conversation } from '@tasmee/contract';
import type { Gender } from '@tasmee/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useDirectory } from '@/contexts/SessionContext';
import { linkStateOf, useConversations, useUnread } from '@/hooks/data/useConversations';
import { useCircleStudents } from '@/hooks/data/useStudents';
import { useLabels } from '@/hooks/useLabels';
import { useText } from '@/hooks/useText';
import { Chip, Column, Icon, Inline, List, ScreenFrame, Press, Select, Text, NothingToShow } from '../kit';
import { UnreadMark } from './UnreadMark';
import { useMoments } from './useMoments';

function ConversationRow({ conversation, about }: { conversation: Conversation; about?: Gender }) {
  const { id, kind, name, latest, unread, endedLinks = [] } = conversation;
  const { t, format } = useText();
  const moments = useMoments();
  const group = kind === 'circle';
  const link = linkStateOf(conversation, 'parent');
  const unopened = (link === 'none' || link === 'shared') && t('chat.notConnected');
  const detail =
    format.line(unopened, latest?.text.replace(/\s+/g, ' ')) || t(group ? 'chat.groupLine' : 'chat.private');
  return (
    <Press role="button" label={null} onPress={() => router.push(`/chat/${id}`)} style={{ paddingVertical: 10 }}>
      <Inline gap={12}>
        <Icon name={group ? 'users' : 'user'} colour="quiet" />
        <Column fills gap={1}>
          <Text variant="strong">{group ? name : t('chat.parentOf', { name })}</Text>
          <Text variant="detail" colour={unread ? 'ink' : 'quiet'} numberOfLines={1}>
            {detail}
          </Text>
          {endedLinks.length > 0 && (
            <Inline>
              <Chip
                tone="warn"
                icon="link"
                label={t(link === 'ended' ? 'chat.ended' : 'chat.studentEnded', { about })}
              />
            </Inline>
          )}
        </Column>
        {latest && (
          <Column gap={2} style={{ alignItems: 'flex-end' }}>
            <Text variant="detail" colour="quiet">
              {moments.brief(latest.sentAt)}
            </Text>
            <UnreadMark count={unread} />
          </Column>
        )}
      </Inline>
    </Press>
  );
}

function Conversations({ circle, circles }: { circle: Circle; circles: Circle[] }) {
  const { t, format } = useText();
  const labels = useLabels();
  const unread = useUnread();
  const students = useCircleStudents(circle.id) ?? [];
  // The phone knows who is in the circle, so the list opens before the server answers, and without it.
  const conversations = useConversations(circle.id).data ?? [
    { id: circle.id, kind: 'circle' as const, name: circle.name, latest: null, unread: 0 },
    ...students.map(({ id, name }) => ({ id, kind: 'parent' as const, name, latest: null, unread: 0 })),
  ];
  const optionOf = ({ id }: Circle) => {
    const count = unread.find(({ circleId }) => circleId === id)?.unread;
    return { value: id, label: format.line(labels.circle(id), !!count && t('chat.unread', { count })) };
  };
  const picker = circles.length > 1 && (
    <Select
      label={t('chat.circle')}
      options={circles.map(optionOf)}
      value={circle.id}
      onChange={(id) => router.setParams({ circle: id })}
    />
  );
  return (
    <List<Conversation>
      data={conversations}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={picker || null}
      renderItem={({ item }) => (
        <ConversationRow conversation={item} about={students.find(({ id }) => id === item.id)?.gender} />
      )}
    />
  );
}

export function ChatScreen() {
  const { t } = useText();
  const asked = useLocalSearchParams<{ circle?: string }>().circle;
  const circles = useDirectory().circles.filter(({ access }) => access === 'teacher');
  const circle = circles.find(({ id }) => id === asked) ?? circles[0];
  return (
    <ScreenFrame kind="tab" isList={!!circle} title={t('chat.title')}>
      {circle ? (
        <Conversations circle={circle} circles={circles} />
      ) : (
        <NothingToShow icon="message-circle" text={t('chat.noCircles')} />
      )}
    </ScreenFrame>
  );
}
