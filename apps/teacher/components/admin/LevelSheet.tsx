import type { Level } from '@tasmee/contract';
import { parseNumber } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useCreateLevel, useDeleteLevel, useUpdateLevel } from '@/hooks/data/useLevels';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { useText } from '@/hooks/useText';
import { plainNumber } from '@/services/i18n/format';
import { confirm, Field, FormSheet, RowGroup, SwitchRow } from '../kit';
import { RemoveButton } from './RemoveButton';
import { useLevelWarning } from './useLevelWarning';

export function LevelSheet({ level, onClose }: { level?: Level; onClose: () => void }) {
  const { t } = useText();
  const { levels } = useDirectory();
  const id = useNewId();
  const warningOf = useLevelWarning();
  const [create, update, removal] = [useCreateLevel(), useUpdateLevel(), useDeleteLevel()];
  const shownSize = level ? plainNumber(level.sizePages) : '';
  // A juz's size is shown rounded, and stays exact unless it is retyped.
  const sizeOf = (typed: string) => (level && typed === shownSize ? level.sizePages : parseNumber(typed));
  const form = useForm({
    initial: { name: level?.name ?? '', sizePages: shownSize, primer: level?.primer ?? false },
    toBody: (values) => ({ ...values, sizePages: sizeOf(values.sizePages) }),
    schema: ({ createLevelBody }) => createLevelBody,
    send: (body) => create.mutateAsync({ ...body, id }),
    update: level && ((changes) => update.mutateAsync({ ...changes, id: level.id })),
    onDone: onClose,
  });

  async function submit() {
    const edited = (each: Level) => ({
      ...each,
      ...form.values,
      sizePages: sizeOf(form.values.sizePages) ?? each.sizePages,
    });
    const warning = warningOf(levels.map((each) => (each.id === level?.id ? edited(each) : each)));
    if (!warning || (await confirm(t('admin.changeLevelTitle'), warning, t('common.continue')))) await form.submit();
  }

  return (
    <FormSheet title={t(level ? 'admin.editLevel' : 'admin.addLevel')} form={{ ...form, submit }} onClose={onClose}>
      <Field kind="name" label={t('admin.levelName')} {...form.bind('name')} />
      <Field kind="decimal" label={t('admin.levelSize')} onSubmitEditing={submit} {...form.bind('sizePages')} />
      {!level?.juz && (
        <RowGroup>
          <SwitchRow
            title={t('admin.primer')}
            detail={t('admin.primerLine')}
            value={form.values.primer}
            onChange={(primer) => form.set({ primer })}
          />
        </RowGroup>
      )}
      {level && (
        <RemoveButton
          label={t('admin.deleteLevel')}
          question={t('admin.deleteNamed', { name: level.name })}
          consequence={warningOf(levels.filter((each) => each.id !== level.id))}
          removal={removal}
          id={level.id}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
