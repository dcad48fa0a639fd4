import type { Circle } from '@tasmee/contract';
import { router } from 'expo-router';
import { useText } from '@/hooks/useText';
import { Button } from '../kit';

/** A circle's statistics and, for its own teacher, its chats. A cover has neither. */
export function FollowUp({ circle: { id, access } }: { circle: Circle }) {
  const { t } = useText();
  if (access === 'cover') return null;
  const pill = { compact: true, fills: true, kind: 'soft' } as const;
  return (
    <>
      <Button
        {...pill}
        icon="bar-chart-2"
        label={t('statistics.title')}
        onPress={() => router.push(`/circle/${id}/statistics`)}
      />
      {access === 'teacher' && (
        <Button
          {...pill}
          icon="message-circle"
          label={t('chat.title')}
          onPress={() => router.dismissTo(`/chat?circle=${id}`)}
        />
      )}
    </>
  );
}
