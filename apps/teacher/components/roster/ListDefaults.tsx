import type { Circle, ListedStudent } from '@tasmee/contract';
import { useText } from '@/hooks/useText';
import { GenderField } from '../auth/GenderField';
import { Section } from '../kit';
import { AmountFields, LevelSelect } from '../student/StudentFields';
import type { DefaultsForm } from './useEnrolment';

/** Asks only for what some row lacks. */
export function ListDefaults({
  circle,
  listed,
  form,
}: {
  circle: Circle;
  listed: ListedStudent[];
  form: DefaultsForm;
}) {
  const { t } = useText();
  const lacks = (field: keyof ListedStudent) => listed.some((student) => student[field] === undefined);
  const asksGender = circle.audience === 'mixed' && lacks('gender');
  const asksPlan = lacks('planType') || lacks('dailyAmount');
  if (!asksGender && !asksPlan && !lacks('levelId')) return null;
  return (
    <Section title={t('roster.defaults')}>
      {asksGender && <GenderField {...form.bind('gender')} />}
      {lacks('levelId') && <LevelSelect {...form.bind('levelId')} />}
      {asksPlan && <AmountFields planType={form.values.planType} amount={form.bind('dailyAmount')} onPlan={form.set} />}
    </Section>
  );
}
