import type { Circle, Conversation } from '@tasmee/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useDirectory } from '@/contexts/SessionContext';
import { useConversations } from '@/hooks/data/useConversations';
import { useCircleStudents } from '@/hooks/data/useStudents';
import { useText } from '@/hooks/useText';
import { Column, Icon, Inline, List, Page, Press, Select, Text, Vacancy } from '../kit';
import { useMoments } from './useMoments';

function ConversationRow({ conversation: { id, kind, name, latest, links } }: { conversation: Conversation }) {
  const { t, format } = useText();
  const moments = useMoments();
  const group = kind === 'circle';
  const unopened = links && links.parent !== 'opened' && t('chat.notConnected');
  const detail =
    format.line(unopened, latest?.text.replace(/\s+/g, ' ')) || t(group ? 'chat.groupLine' : 'chat.private');
  return (
    <Press role="button" label={null} onPress={() => router.push(`/chat/${id}`)} style={{ paddingVertical: 10 }}>
      <Inline gap={12}>
        <Icon name={group ? 'users' : 'user'} colour="quiet" />
        <Column fills gap={1}>
          <Text variant="strong">{group ? name : t('chat.parentOf', { name })}</Text>
          <Text variant="detail" colour="quiet" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
        {latest && (
          <Text variant="detail" colour="quiet">
            {moments.brief(latest.sentAt)}
          </Text>
        )}
      </Inline>
    </Press>
  );
}

function Conversations({ circle, circles }: { circle: Circle; circles: Circle[] }) {
  const { t } = useText();
  const students = useCircleStudents(circle.id) ?? [];
  // The phone knows who is in the circle, so the list opens before the server answers, and without it.
  const conversations = useConversations(circle.id).data ?? [
    { id: circle.id, kind: 'circle' as const, name: circle.name, latest: null },
    ...students.map(({ id, name }) => ({ id, kind: 'parent' as const, name, latest: null })),
  ];
  const picker = circles.length > 1 && (
    <Select
      label={t('chat.circle')}
      options={circles.map(({ id, name }) => ({ value: id, label: name }))}
      value={circle.id}
      onChange={(id) => router.setParams({ circle: id })}
    />
  );
  return (
    <List<Conversation>
      data={conversations}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={picker || null}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
    />
  );
}

export function ChatScreen() {
  const { t } = useText();
  const asked = useLocalSearchParams<{ circle?: string }>().circle;
  const circles = useDirectory().circles.filter(({ access }) => access === 'teacher');
  const circle = circles.find(({ id }) => id === asked) ?? circles[0];
  return (
    <Page kind="tab" isList={!!circle} title={t('chat.title')}>
      {circle ? (
        <Conversations circle={circle} circles={circles} />
      ) : (
        <Vacancy icon="message-circle" text={t('chat.noCircles')} />
      )}
    </Page>
  );
}
