import { useDirectory } from '@/contexts/SessionContext';
import { useUpdateFacility } from '@/hooks/data/useFacility';
import { useCreateJuzLevels } from '@/hooks/data/useLevels';
import { useText } from '@/hooks/useText';
import { Button, Column, confirm, RowGroup, SwitchRow, Text, NothingToShow } from '../kit';
import { PathField } from '../mushaf/PathField';
import { useAction } from '../shell/useAction';

/** Offers the juz preset, on either plain path. Any other is then a choice of `DefaultPath`. */
export function JuzStart() {
  const { t } = useText();
  const { levels } = useDirectory();
  const start = useAction(useCreateJuzLevels());
  const buttons = (['backward', 'forward'] as const).map((direction) => (
    <Button
      key={direction}
      kind="soft"
      label={t(direction === 'backward' ? 'admin.juzBackward' : 'admin.juzForward')}
      busy={start.pending?.input?.direction === direction}
      onPress={() => start.mutate({ direction })}
    />
  ));
  return levels.length > 0 ? (
    buttons
  ) : (
    <NothingToShow icon="layers" text={t('admin.noLevels')}>
      {buttons}
    </NothingToShow>
  );
}

/** Whether the levels follow the mushaf, and the path on which new students then start. */
export function DefaultPath() {
  const { t } = useText();
  const { facility, levels, circles } = useDirectory();
  const { levelsFollow, juzOrder } = facility;
  const update = useAction(useUpdateFacility());

  async function setFollowing(on: boolean) {
    const warning = t(on ? 'admin.followText' : 'admin.unfollowText');
    const hasStudents = circles.some(({ studentCount }) => studentCount > 0);
    if (hasStudents && !(await confirm(t('admin.recountTitle'), warning, t('common.continue')))) return;
    const direction = levels.find(({ juz }) => juz !== null)?.juz === 1 ? 'forward' : 'backward';
    update.mutate({ levelsFollow: on ? direction : null, juzOrder: [] });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('admin.levelsFollow')}
          detail={t('admin.levelsFollowHint')}
          value={!!levelsFollow}
          onChange={(on) => void setFollowing(on)}
        />
      </RowGroup>
      {levelsFollow && (
        <Column gap={6}>
          <PathField
            value={{ direction: levelsFollow, juzOrder }}
            onChange={(path) => update.mutate({ levelsFollow: path.direction, juzOrder: [...path.juzOrder] })}
          />
          <Text variant="detail" colour="quiet">
            {t('admin.defaultPathHint')}
          </Text>
        </Column>
      )}
    </>
  );
}
