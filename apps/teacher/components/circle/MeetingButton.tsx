import type { Circle } from '@tasmee/contract';
import { Linking } from 'react-native';
import { useText } from '@/hooks/useText';
import { Button } from '../kit';

export function MeetingButton({ circle: { remote, meetingUrl } }: { circle: Circle }) {
  const { t } = useText();
  if (!remote || !meetingUrl) return null;
  return (
    <Button
      compact
      kind="outline"
      icon="video"
      label={t('circle.joinMeeting')}
      onPress={() => void Linking.openURL(meetingUrl)}
    />
  );
}
