import { useDirectory } from '@/contexts/SessionContext';
import { useUpdateFacility } from '@/hooks/data/useFacility';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { FacilityTypeField } from '../facility/fields';
import {
  Field,
  LeaveGuard,
  Notice,
  ScreenFrame,
  RowGroup,
  Segmented,
  Submit,
  SwitchRow,
  useLeaving,
  WeekdayPicker,
} from '../kit';
import { AdminOnly } from '../shell/Subjects';
import { GradingRow } from './Grading';

// The marks keep a sign on its number's left in Arabic.
const OFFSETS = [-2, -1, 0, 1, 2].map((value) => ({ value, label: `\u200e${value > 0 ? '+' : ''}${value}` }));

function FacilitySettings() {
  const { t, format } = useText();
  const { facility, teacher } = useDirectory();
  const today = useToday();
  const leaving = useLeaving();
  const { name, type, studyDays, hijriOffset, sameGenderTeaching } = facility;
  const form = useForm({
    initial: { name, type, studyDays, hijriOffset, sameGenderTeaching },
    schema: ({ updateFacilityBody }) => updateFacilityBody,
    update: useUpdateFacility().mutateAsync,
    onDone: leaving.leave,
  });
  const { error: sameGenderError, ...sameGender } = form.bind('sameGenderTeaching');
  return (
    <ScreenFrame title={t('admin.facility')} footer={<Submit form={form} />}>
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <Field kind="name" label={t('facility.name')} {...form.bind('name')} />
      <FacilityTypeField gender={teacher.gender} {...form.bind('type')} />
      <WeekdayPicker label={t('admin.studyDays')} {...form.bind('studyDays')} />
      <RowGroup>
        <GradingRow />
        <SwitchRow icon="users" title={t('admin.sameGender')} detail={t('admin.sameGenderLine')} {...sameGender} />
      </RowGroup>
      {!!sameGenderError && <Notice tone="bad" text={sameGenderError} />}
      <Segmented
        label={t('admin.hijriOffset')}
        hint={format.line(t('calendar.today'), format.hijri(today, form.values.hijriOffset))}
        options={OFFSETS}
        {...form.bind('hijriOffset')}
      />
    </ScreenFrame>
  );
}

export const FacilityScreen = () => <AdminOnly screen={FacilitySettings} />;
