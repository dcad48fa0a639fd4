import type { Holiday } from '@tasmee/rules';
import { useRef, useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useChangeHolidays } from '@/hooks/data/useFacility';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import {
  Button,
  confirm,
  DateField,
  Field,
  FormSheet,
  ScreenFrame,
  RoundButton,
  Row,
  RowGroup,
  NothingToShow,
} from '../kit';
import { AdminOnly } from '../shell/Subjects';
import { useAction } from '../shell/useAction';

function HolidaySheet({ onClose }: { onClose: () => void }) {
  const { t, format } = useText();
  const { hijriOffset } = useDirectory().facility;
  const today = useToday();
  const change = useChangeHolidays();
  // A try whose reply was lost may have been stored, so the next one takes its place.
  const tried = useRef<Holiday[]>([]);
  const form = useForm({
    initial: { name: '', from: today, to: today },
    schema: ({ holiday }) => holiday,
    send(holiday) {
      tried.current.push(holiday);
      return change.mutateAsync({ remove: tried.current, add: [holiday] });
    },
    onDone: onClose,
  });
  const { from, to } = form.values;
  return (
    <FormSheet title={t('admin.addHoliday')} form={form} onClose={onClose}>
      <Field kind="name" label={t('common.name')} {...form.bind('name')} />
      <DateField
        label={t('calendar.from')}
        hint={format.hijri(from, hijriOffset)}
        {...form.bind('from')}
        onChange={(day) => form.set({ from: day, to: to < day ? day : to })}
      />
      <DateField label={t('calendar.to')} hint={format.hijri(to, hijriOffset)} min={from} {...form.bind('to')} />
    </FormSheet>
  );
}

function Holidays() {
  const { t, format } = useText();
  const { holidays } = useDirectory().facility;
  const [adding, setAdding] = useState(false);
  const remove = useAction(useChangeHolidays());
  const askToRemove = async (holiday: Holiday) =>
    (await confirm(t('admin.deleteNamed', { name: holiday.name }), undefined, t('common.delete'), 'danger')) &&
    remove.mutate({ remove: [holiday] });
  return (
    <ScreenFrame
      title={t('admin.holidays')}
      footer={<Button icon="plus" label={t('admin.addHoliday')} onPress={() => setAdding(true)} />}
    >
      {holidays.length === 0 ? (
        <NothingToShow icon="sun" text={t('admin.noHolidays')} />
      ) : (
        <RowGroup>
          {holidays.map((holiday) => (
            <Row
              key={Object.values(holiday).join()}
              title={holiday.name}
              detail={[...new Set([holiday.from, holiday.to])].map(format.date).join(' – ')}
              trailing={
                <RoundButton
                  kind="bare"
                  icon="trash-2"
                  label={t('admin.remove', { name: holiday.name })}
                  onPress={() => void askToRemove(holiday)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {adding && <HolidaySheet onClose={() => setAdding(false)} />}
    </ScreenFrame>
  );
}

export const HolidaysScreen = () => <AdminOnly screen={Holidays} />;
