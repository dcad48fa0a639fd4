import type { Level } from '@tasmee/contract';
import { parseNumber } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useNewId } from '@/hooks/useNewId';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import { plainNumber } from '@/services/i18n/format';
import { Field, FormSheet } from '../kit';
import { DeleteButton } from './DeleteButton';

export function LevelSheet({ level, onClose }: { level?: Level; onClose: () => void }) {
  const { t } = useText();
  const { facility, levels } = useDirectory();
  const id = useNewId();
  const shownSize = level ? plainNumber(level.sizePages) : '';
  const form = useServerForm({
    initial: { name: level?.name ?? '', sizePages: shownSize },
    // A juz's size is shown rounded, and stays exact unless it is retyped.
    toBody: ({ name, sizePages }) => ({
      name,
      sizePages: level && sizePages === shownSize ? level.sizePages : parseNumber(sizePages),
    }),
    schema: ({ createLevelBody }) => createLevelBody,
    write: (api, body) => (level ? api.updateLevel(level.id, body) : api.createLevel({ ...body, id })),
    onDone: onClose,
  });
  return (
    <FormSheet title={t(level ? 'admin.editLevel' : 'admin.addLevel')} form={form} onClose={onClose}>
      <Field kind="name" label={t('admin.levelName')} {...form.bind('name')} />
      <Field kind="decimal" label={t('admin.levelSize')} onSubmitEditing={form.submit} {...form.bind('sizePages')} />
      {level && (
        <DeleteButton
          label={t('admin.deleteLevel')}
          question={t('admin.deleteNamed', { name: level.name })}
          consequence={facility.levelsFollow && level.id !== levels.at(-1)?.id ? t('admin.unfollowText') : undefined}
          write={(api) => api.deleteLevel(level.id)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
