import type { Circle } from '@tasmee/contract';
import { gregorianMonthOf } from '@tasmee/rules';
import { Platform } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useRegisterFile } from '@/hooks/data/useRoster';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { handOverFile } from '@/services/device/files';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { DateField, Notice, ScreenFrame, Segmented, Submit } from '../kit';
import { WithCircle } from '../shell/Subjects';
import { monthHolding, MonthStepper } from './MonthStepper';

const PERIODS = ['gregorian', 'hijri', 'range'] as const;
const FORMATS = ['xlsx', 'csv'] as const;

function Register({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t } = useText();
  const { facility } = useDirectory();
  const today = useToday();
  const register = useRegisterFile(circle);
  const form = useForm({
    initial: {
      period: 'gregorian' as (typeof PERIODS)[number],
      format: 'xlsx' as (typeof FORMATS)[number],
      day: today,
      from: gregorianMonthOf(today).from,
      to: today,
    },
    toBody: ({ period, day, ...query }) => ({
      ...query,
      ...(period !== 'range' && monthHolding(day, period, facility.hijriOffset)),
      date: today,
    }),
    schema: ({ registerQuery }) => registerQuery,
    send: (query) => register.mutateAsync(query).then(handOverFile),
  });
  const { period, day } = form.values;
  const optionsOf = <Value extends typeof period | (typeof FORMATS)[number]>(values: readonly Value[]) =>
    values.map((value) => ({ value, label: t(`roster.${value}`) }));
  return (
    <ScreenFrame
      title={t('roster.register')}
      subtitle={circle.name}
      footer={<Submit form={form} label={t(Platform.OS === 'web' ? 'roster.download' : 'roster.share')} />}
    >
      <Segmented label={t('roster.period')} options={optionsOf(PERIODS)} {...form.bind('period')} />
      {period === 'range' ? (
        <>
          <DateField label={t('calendar.from')} {...form.bind('from')} />
          <DateField label={t('calendar.to')} {...form.bind('to')} />
        </>
      ) : (
        <MonthStepper calendar={period} day={day} onChange={form.bind('day').onChange} />
      )}
      <Segmented label={t('roster.format')} options={optionsOf(FORMATS)} {...form.bind('format')} />
      <Notice text={t('roster.registerHint', { about: circleGender(circle, facility, students) })} />
    </ScreenFrame>
  );
}

export const RegisterScreen = () => <WithCircle screen={Register} />;
