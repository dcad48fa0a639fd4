import type { ChatMessage } from '@tasmee/contract';
import type { ComponentProps } from 'react';
import { Platform, View } from 'react-native';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { RADIUS, SIDE } from '@/constants/metrics';
import { useDirectory } from '@/contexts/SessionContext';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { hasArabic } from '@/services/i18n/bidi';
import { Button, Text } from '../kit';
import { useMoments } from './useMoments';

interface Shown extends IMessage {
  message: ChatMessage;
}

// A parent and their child share the student's id, so the role is part of who is speaking.
const shown = (message: ChatMessage): Shown => ({
  _id: message.id,
  text: message.text,
  createdAt: Date.parse(message.sentAt),
  user: { _id: `${message.senderRole} ${message.senderId}` },
  message,
});

/** A message runs in the direction of its own first letter, whatever the app's language. */
function directionOf(text: string) {
  const direction = hasArabic(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
  return { style: { writingDirection: direction }, ...(Platform.OS === 'web' && { dir: direction }) } as const;
}

function Bubble({ message: { senderId, senderRole, senderName, text, sentAt } }: { message: ChatMessage }) {
  const styles = useStyles();
  const { t } = useText();
  const moments = useMoments();
  const own = useDirectory().teacher.id === senderId;
  const sender = senderRole === 'parent' ? t('chat.parentOf', { name: senderName }) : senderName;
  return (
    <View style={[styles.bubble, own && styles.own]}>
      {!own && (
        <Text variant="small" colour="quiet">
          {sender || t('common.formerTeacher')}
        </Text>
      )}
      <Text selectable colour={own ? 'page' : 'ink'} {...directionOf(text)}>
        {text}
      </Text>
      <Text variant="detail" colour={own ? 'border' : 'quiet'}>
        {moments.time(sentAt)}
      </Text>
    </View>
  );
}

type ListRef = ComponentProps<typeof GiftedChat<Shown>>['messagesContainerRef'];
export type MessageList = NonNullable<ListRef>['current'];

interface Props {
  /** Oldest first. */
  messages: ChatMessage[];
  more: boolean;
  loadingEarlier: boolean;
  onEarlier: () => void;
  listRef: ListRef;
}

/** gifted-chat's thread, with each part that holds words or colours drawn by our kit. */
export function Messages({ messages, more, loadingEarlier, onEarlier, listRef }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const moments = useMoments();
  return (
    <GiftedChat<Shown>
      messages={messages.map(shown).reverse()}
      messagesContainerRef={listRef}
      isDayAnimationEnabled={false}
      // The page around it makes room for the keyboard, and holds the composer.
      keyboardAvoidingViewProps={{ enabled: false }}
      renderInputToolbar={() => null}
      renderMessage={({ currentMessage }) => <Bubble message={currentMessage.message} />}
      renderDay={({ createdAt }) => (
        <Text variant="small" colour="quiet" centred style={styles.divider}>
          {moments.day(createdAt)}
        </Text>
      )}
      loadEarlierMessagesProps={{ isAvailable: more, isLoading: loadingEarlier, onPress: onEarlier }}
      renderLoadEarlier={() => (
        <View style={styles.divider}>
          <Button compact kind="soft" label={t('chat.earlier')} busy={loadingEarlier} onPress={onEarlier} />
        </View>
      )}
    />
  );
}

const useStyles = themed((palette) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '78%',
    marginHorizontal: SIDE,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.band,
  },
  own: { alignSelf: 'flex-end', backgroundColor: palette.ink },
  divider: { alignSelf: 'center', marginVertical: 10 },
}));
