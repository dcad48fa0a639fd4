import { router } from 'expo-router';
import { useText } from '@/hooks/useText';
import { Button, ScreenFrame, NothingToShow } from '../kit';

/** For a wrong address, and for a circle or student that has left the teacher's reach. */
export function Missing() {
  const { t } = useText();
  return (
    <ScreenFrame title={t('common.missingTitle')}>
      <NothingToShow icon="compass" text={t('common.missing')}>
        <Button kind="soft" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </NothingToShow>
    </ScreenFrame>
  );
}
