import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { useText } from '@/hooks/useText';
import { Button, Text } from '../kit';
import { Bubble, type Spoken } from './Bubble';
import { useMoments } from './useMoments';

interface Shown extends IMessage {
  message: Spoken;
}

// A parent and their child share the student's id, so the role is part of who is speaking.
const shown = (message: Spoken): Shown => ({
  _id: message.id,
  text: message.text,
  createdAt: Date.parse(message.sentAt),
  user: { _id: `${message.senderRole} ${message.senderId}` },
  message,
});

type ListRef = ComponentProps<typeof GiftedChat<Shown>>['messagesContainerRef'];
export type MessageList = NonNullable<ListRef>['current'];

interface Props {
  /** Oldest first. */
  messages: Spoken[];
  more: boolean;
  loadingEarlier: boolean;
  onEarlier: () => void;
  listRef: ListRef;
}

/** gifted-chat's thread, with each part that holds words or colours drawn by our kit. */
export function Messages({ messages, more, loadingEarlier, onEarlier, listRef }: Props) {
  const { t } = useText();
  const moments = useMoments();
  return (
    <GiftedChat<Shown>
      messages={messages.map(shown).reverse()}
      messagesContainerRef={listRef}
      isDayAnimationEnabled={false}
      // The app has one at its root, and a second would fight it over Android's insets.
      disableKeyboardProvider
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

const styles = StyleSheet.create({ divider: { alignSelf: 'center', marginVertical: 10 } });
