import { router } from 'expo-router';
import { useText } from '@/hooks/useText';
import { Button, Page, Vacancy } from '../kit';

/** For a wrong address, and for a circle or student that has left the teacher's reach. */
export function Missing() {
  const { t } = useText();
  return (
    <Page title={t('common.missingTitle')}>
      <Vacancy icon="compass" text={t('common.missing')}>
        <Button kind="soft" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </Vacancy>
    </Page>
  );
}
