import { NAMED_PATHS, nameOfPath, type PathName } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useUpdateFacility } from '@/hooks/data/useFacility';
import { useCreateJuzLevels } from '@/hooks/data/useLevels';
import { useText } from '@/hooks/useText';
import { Button, confirm, Select, Vacancy } from '../kit';
import { useAction } from '../shell/useAction';

const PATH_NAMES = Object.keys(NAMED_PATHS) as PathName[];

const pathNamed = (name: PathName) => ({ ...NAMED_PATHS[name], juzOrder: [...NAMED_PATHS[name].juzOrder] });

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
    <Vacancy icon="layers" text={t('admin.noLevels')}>
      {buttons}
    </Vacancy>
  );
}

/** Whether the levels follow the mushaf, and the path on which new students then start. */
export function DefaultPath() {
  const { t, format } = useText();
  const { facility, circles } = useDirectory();
  const { levelsFollow, juzOrder } = facility;
  const update = useAction(useUpdateFacility());
  const current = levelsFollow && (nameOfPath({ direction: levelsFollow, juzOrder }) ?? 'listed');

  async function choose(name: typeof current) {
    if (name === current || name === 'listed') return;
    const recounts = !name !== !levelsFollow && circles.some(({ studentCount }) => studentCount > 0);
    const warning = t(name ? 'admin.followText' : 'admin.unfollowText');
    if (recounts && !(await confirm(t('admin.recountTitle'), warning, t('common.continue')))) return;
    const path = name && pathNamed(name);
    update.mutate({ levelsFollow: path?.direction ?? null, juzOrder: path?.juzOrder ?? [] });
  }

  const listed = { value: 'listed' as const, label: t('admin.listedPath', { juz: format.list(juzOrder.map(String)) }) };
  return (
    <Select<typeof current>
      label={t('admin.levelsFollow')}
      hint={t(levelsFollow ? 'admin.defaultPathHint' : 'admin.levelsFollowHint')}
      options={[
        { value: null, label: t('admin.no') },
        ...PATH_NAMES.map((value) => ({ value, label: t(`facility.${value}`) })),
        ...(current === 'listed' ? [listed] : []),
      ]}
      value={current}
      onChange={(name) => void choose(name)}
    />
  );
}
