import { router } from 'expo-router';
import { useDirectory } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { Button, Notice } from '../kit';

export function LevelsNeeded() {
  const { t, format } = useText();
  const { teacher, staff } = useDirectory();
  if (!teacher.isAdmin) {
    const names = format.list(staff.filter(({ isAdmin }) => isAdmin).map(({ name }) => name));
    return <Notice tone="warn" icon="layers" text={t('home.noLevelsAsk', { names })} />;
  }
  return (
    <Notice tone="warn" icon="layers" text={t('home.noLevels')}>
      <Button compact label={t('home.setUpLevels')} onPress={() => router.push('/levels')} />
    </Notice>
  );
}

/** What a new facility still lacks, one step at a time. */
export function FirstSteps() {
  const { t } = useText();
  const { teacher, facility, levels, branches } = useDirectory();
  if (levels.length === 0) return <LevelsNeeded />;
  if (!teacher.isAdmin || facility.type !== 'society' || branches.length > 0) return null;
  return (
    <Notice icon="map-pin" text={t('home.noBranches')}>
      <Button compact label={t('home.addBranches')} onPress={() => router.push('/branches')} />
    </Notice>
  );
}
