import { GENDERS, mayBelongTo } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import { GenderField } from '../auth/GenderField';
import { Field, FormSheet } from '../kit';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useText();
  const { teacher, facility } = useDirectory();
  const form = useServerForm({
    initial: { name: teacher.name, gender: teacher.gender },
    schema: ({ profileBody }) => profileBody,
    write: (api, body) => api.updateProfile(body),
    onDone: onClose,
  });
  const offered = GENDERS.filter((gender) => mayBelongTo(facility.type, gender));
  return (
    <FormSheet title={t('settings.profile')} form={form} onClose={onClose}>
      <Field kind="name" label={t('common.name')} {...form.bind('name')} />
      <GenderField offered={offered} hint={t('auth.genderHint')} {...form.bind('gender')} />
    </FormSheet>
  );
}
