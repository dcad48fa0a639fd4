import type { Circle } from '@tasmee/contract';
import { managesStudents, type Gender } from '@tasmee/rules';
import { router } from 'expo-router';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { useSyncStatus } from '@/hooks/data/useSync';
import { useText } from '@/hooks/useText';
import { LevelsNeeded } from '../home/FirstSteps';
import { Button, NothingToShow, Waiting } from '../kit';
import { FollowUp } from './FollowUp';

interface Props {
  circle: Circle;
  about: Gender;
  /** The server has students that this phone has yet to pull. */
  areComing: boolean;
}

export function NoStudents({ circle, about, areComing }: Props) {
  const { t } = useText();
  const { levels } = useDirectory();
  const { syncer } = useAccount();
  const { failure } = useSyncStatus();
  if (circle.access === 'totals')
    return (
      <NothingToShow icon="eye-off" text={t('circle.totalsOnly')}>
        <FollowUp circle={circle} />
      </NothingToShow>
    );
  if (areComing) {
    if (!failure) return <Waiting />;
    return (
      <NothingToShow icon="cloud-off" text={t('circle.notHeld')}>
        <Button kind="soft" label={t('common.retry')} onPress={() => void syncer.sync()} />
      </NothingToShow>
    );
  }
  if (!managesStudents(circle.access)) return <NothingToShow icon="users" text={t('circle.emptyCover', { about })} />;
  if (levels.length === 0) return <LevelsNeeded />;
  return (
    <NothingToShow icon="users" text={t('circle.empty', { about })}>
      <Button
        icon="user-plus"
        label={t('circle.addStudent', { about })}
        onPress={() => router.push(`/circle/${circle.id}/add-student`)}
      />
      <Button
        kind="soft"
        icon="users"
        label={t('roster.addMany', { about })}
        onPress={() => router.push(`/circle/${circle.id}/add-many`)}
      />
    </NothingToShow>
  );
}
