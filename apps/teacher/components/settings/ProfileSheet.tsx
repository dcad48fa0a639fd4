import { GENDERS, mayBelongTo } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useUpdateProfile } from '@/hooks/data/useOwnAccount';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { GenderField } from '../auth/GenderField';
import { Field, FormSheet } from '../kit';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useText();
  const { teacher, facility } = useDirectory();
  const update = useUpdateProfile();
  const form = useForm({
    initial: { name: teacher.name, gender: teacher.gender },
    schema: ({ profileBody }) => profileBody,
    update: update.mutateAsync,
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
