import type { Holiday } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import type { Api } from '@/hooks/data/useServer';
import { useToday } from '@/hooks/data/useToday';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import { Button, confirm, DateField, Field, FormSheet, Page, RoundButton, Row, RowGroup, Vacancy } from '../kit';
import { AdminOnly } from '../shell/Subjects';
import { useServerAction } from '../shell/useServerAction';

/** Works on the server's latest list, as another admin may have changed it since the last pull. */
async function setHoliday(api: Api, holiday: Holiday, kept: boolean) {
  const others = (await api.getFacility()).holidays.filter(
    ({ name, from, to }) => name !== holiday.name || from !== holiday.from || to !== holiday.to,
  );
  const holidays = (kept ? [...others, holiday] : others).sort((a, b) => a.from.localeCompare(b.from));
  return api.updateFacility({ holidays });
}

function HolidaySheet({ onClose }: { onClose: () => void }) {
  const { t, format } = useText();
  const { hijriOffset } = useDirectory().facility;
  const today = useToday();
  const form = useServerForm({
    initial: { name: '', from: today, to: today },
    schema: ({ holiday }) => holiday,
    write: (api, body) => setHoliday(api, body, true),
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
  const remove = useServerAction((api, holiday: Holiday) => setHoliday(api, holiday, false));
  const askToRemove = async (holiday: Holiday) =>
    (await confirm(t('admin.deleteNamed', { name: holiday.name }), undefined, t('common.delete'), 'danger')) &&
    remove.mutate(holiday);
  return (
    <Page
      title={t('admin.holidays')}
      footer={<Button icon="plus" label={t('admin.addHoliday')} onPress={() => setAdding(true)} />}
    >
      {holidays.length === 0 ? (
        <Vacancy icon="sun" text={t('admin.noHolidays')} />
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
    </Page>
  );
}

export const HolidaysScreen = () => <AdminOnly screen={Holidays} />;
