import type { Level } from '@tasmee/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useOrderLevels } from '@/hooks/data/useLevels';
import { useText } from '@/hooks/useText';
import { Button, confirm, ScreenFrame, RowGroup, Section } from '../kit';
import { Deferred } from '../shell/Deferred';
import { AdminOnly } from '../shell/Subjects';
import { useAction } from '../shell/useAction';
import { DefaultPath, JuzStart } from './DefaultPath';
import { GradingRow } from './Grading';
import { InviteCard } from './InviteCard';
import { LevelSheet } from './LevelSheet';
import { useLevelWarning } from './useLevelWarning';

function LevelSetup() {
  const { t } = useText();
  const { levels: stored, facility, circles } = useDirectory();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const [editing, setEditing] = useState<{ level?: Level } | null>(null);
  const reorder = useAction(useOrderLevels());
  const levels = reorder.pending?.input ?? stored;
  const warningOf = useLevelWarning();
  // A level travels a step at a time, and one answer serves for all of its steps.
  const accepted = useRef<string>(undefined);

  async function move(from: number, to: number) {
    const order = [...levels];
    order.splice(to, 0, ...order.splice(from, 1));
    const warning =
      warningOf(order) ?? (circles.some(({ studentCount }) => studentCount > 0) ? t('admin.reorderText') : undefined);
    if (warning && warning !== accepted.current) {
      if (!(await confirm(t('admin.reorderTitle'), warning, t('common.continue')))) return;
      accepted.current = warning;
    }
    reorder.mutate(order);
  }

  const hasQuran = levels.some(({ primer }) => !primer);
  const add = <Button compact icon="plus" label={t('admin.addLevel')} onPress={() => setEditing({})} />;
  const onward = first && levels.length > 0 && (
    <Button
      label={t('common.continue')}
      onPress={() => router.replace(facility.type === 'society' ? '/branches?first=1' : '/')}
    />
  );
  return (
    <ScreenFrame title={t('admin.levelSetup')} subtitle={facility.name} footer={onward}>
      {hasQuran && <DefaultPath />}
      <Section title={t('admin.levels')} action={add}>
        {levels.length > 0 && (
          <Deferred>
            {({ LevelList }) => (
              <LevelList
                levels={levels}
                onEdit={(level) => setEditing({ level })}
                onMove={(from, to) => void move(from, to)}
              />
            )}
          </Deferred>
        )}
        {!hasQuran && <JuzStart />}
      </Section>
      <RowGroup>
        <GradingRow />
      </RowGroup>
      <InviteCard />
      {editing && <LevelSheet level={editing.level} onClose={() => setEditing(null)} />}
    </ScreenFrame>
  );
}

export const LevelsScreen = () => <AdminOnly screen={LevelSetup} />;
