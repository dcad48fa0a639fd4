import type { ChatMessage } from '@tasmee/contract';
import { piecesOf } from '@tasmee/contract/chat/addresses';
import { Link, type Href } from 'expo-router';
import { Platform, View } from 'react-native';
import { RADIUS, SIDE, TYPE } from '@/constants/metrics';
import { useDirectory } from '@/contexts/SessionContext';
import { themed, useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { typeface } from '@/services/device/fonts';
import { hasArabic } from '@/services/i18n/bidi';
import { Icon, Inline, Text } from '../kit';
import { useMoments } from './useMoments';

export type Spoken = Pick<ChatMessage, 'id' | 'senderId' | 'senderRole' | 'senderName' | 'text' | 'sentAt'> & {
  isPending?: boolean;
};

/** A message runs in the direction of its own first letter, whatever the app's language. */
function directionOf(text: string) {
  const direction = hasArabic(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
  return { style: { writingDirection: direction }, ...(Platform.OS === 'web' && { dir: direction }) } as const;
}

function Words({ text, colour }: { text: string; colour: 'page' | 'ink' }) {
  const { palette } = useLook();
  const pieces = piecesOf(text);
  const linked = { color: palette[colour], textDecorationLine: 'underline' } as const;
  return (
    <Text selectable colour={colour} {...directionOf(text)}>
      {pieces.some(({ href }) => href)
        ? pieces.map(({ text: piece, href }, index) =>
            href ? (
              <Link
                key={index}
                href={href as Href}
                target="_blank"
                rel="noreferrer"
                style={[typeface(TYPE.body.size, false, 'latin'), linked]}
              >
                {piece}
              </Link>
            ) : (
              piece
            ),
          )
        : text}
    </Text>
  );
}

export function Bubble({
  message: { senderId, senderRole, senderName, text, sentAt, isPending },
}: {
  message: Spoken;
}) {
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
      <Words text={text} colour={own ? 'page' : 'ink'} />
      <Inline gap={4}>
        {isPending && <Icon name="clock" size={12} colour="border" />}
        <Text variant="detail" colour={own ? 'border' : 'quiet'}>
          {isPending ? t('chat.sending') : moments.time(sentAt)}
        </Text>
      </Inline>
    </View>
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
}));
