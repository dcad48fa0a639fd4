import { useMutation } from '@tanstack/react-query';
import type { Circle } from '@tasmee/contract';
import { LANGUAGES, LOCALES, type Locale } from '@tasmee/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useMonthRecords } from '@/hooks/data/useMonthRecords';
import { useToday } from '@/hooks/data/useToday';
import { textFor, useText } from '@/hooks/useText';
import { print, sharePdf } from '@/services/device/printing';
import { loadLanguage } from '@/services/i18n';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { Button, FailureNotice, Notice, ScreenFrame, Segmented, Select } from '../kit';
import { monthHolding, MonthStepper, type Calendar } from '../roster/MonthStepper';
import { WithCircle } from '../shell/Subjects';
import { monthNames } from './monthNames';
import { reportDocument } from './reportPage';

const CALENDARS = ['gregorian', 'hijri'] as const;
const EVERYONE = 'everyone';

function Report({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t, locale: appLocale } = useText();
  const { facility, teacher } = useDirectory();
  const today = useToday();
  const asked = useLocalSearchParams<{ student?: string }>().student;
  const [whose, setWhose] = useState(asked ?? EVERYONE);
  const [calendar, setCalendar] = useState<Calendar>('gregorian');
  const [day, setDay] = useState(today);
  const [locale, setLocale] = useState<Locale>(appLocale);
  const readMonth = useMonthRecords(circle.id);
  const { hijriOffset } = facility;
  const period = monthHolding(day, calendar, hijriOffset);
  const chosen = students.filter(({ id }) => whose === EVERYONE || id === whose);

  async function compose() {
    await loadLanguage(locale);
    const wording = textFor(locale, teacher.gender);
    const names = monthNames(wording, period, calendar, hijriOffset);
    const name = `${whose === EVERYONE ? circle.name : chosen[0]!.name} ${names.month}`;
    const months = await readMonth.mutateAsync({ students: chosen, ...period });
    return {
      name,
      html: reportDocument(name, months, { wording, facility, circleName: circle.name, today, ...names }),
    };
  }

  const making = useMutation({ mutationFn: async (handOver: typeof print) => handOver(await compose()) });
  const action = (handOver: typeof print) => ({
    busy: making.isPending && making.variables === handOver,
    disabled: chosen.length === 0,
    onPress: () => making.mutate(handOver),
  });
  const footer = (
    <>
      <FailureNotice error={making.error} />
      {sharePdf && <Button icon="share-2" label={t('family.sharePdf')} {...action(sharePdf)} />}
      <Button
        icon="printer"
        kind={sharePdf ? 'soft' : 'main'}
        label={t(sharePdf ? 'family.print' : 'family.printOrSave')}
        {...action(print)}
      />
    </>
  );
  const about = circleGender(circle, facility, students);
  return (
    <ScreenFrame title={t('family.report')} subtitle={circle.name} footer={footer}>
      <Select
        label={t('family.whose')}
        options={[
          { value: EVERYONE, label: t('family.everyone') },
          ...students.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={whose}
        onChange={setWhose}
      />
      <Segmented
        label={t('roster.period')}
        options={CALENDARS.map((value) => ({ value, label: t(`roster.${value}`) }))}
        value={calendar}
        onChange={setCalendar}
      />
      <MonthStepper calendar={calendar} day={day} onChange={setDay} />
      <Segmented
        label={t('family.language')}
        options={LOCALES.map((value) => ({ value, label: LANGUAGES[value].name }))}
        value={locale}
        onChange={setLocale}
      />
      <Notice text={t('family.reportHint', { about })} />
    </ScreenFrame>
  );
}

export const ReportScreen = () => <WithCircle screen={Report} />;
