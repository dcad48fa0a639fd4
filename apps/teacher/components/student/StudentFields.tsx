import {
  convertDailyAmount,
  GENDERS,
  mayEnrol,
  parseNumber,
  PLAN_TYPES,
  type Audience,
  type PlanType,
} from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import type { Form } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { plainNumber } from '@/services/i18n/format';
import { GenderField } from '../auth/GenderField';
import { Field, RowGroup, Segmented, Select, SwitchRow } from '../kit';
import { USUAL_AMOUNT, type StudentValues } from './studentValues';

interface Props {
  form: Form<StudentValues>;
}

export function IdentityFields({ form, audience }: Props & { audience: Audience }) {
  const { t } = useText();
  return (
    <>
      <Field kind="name" label={t('common.name')} {...form.bind('name')} />
      <GenderField offered={GENDERS.filter((gender) => mayEnrol(audience, gender))} {...form.bind('gender')} />
    </>
  );
}

export function ParentFields({ form }: Props) {
  const { t } = useText();
  return (
    <>
      <Field kind="name" label={t('student.parentName')} {...form.bind('parentName')} />
      <Field label={t('student.parentContact')} {...form.bind('parentContact')} />
    </>
  );
}

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export function LevelSelect(bound: Bound<string | null>) {
  const { t, format } = useText();
  const { levels } = useDirectory();
  const options = levels.map(({ id, name, sizePages, juz }) => ({
    value: id,
    label: name,
    // A juz level's size depends on the student's path.
    detail: juz === null ? format.amount('pages', sizePages) : undefined,
  }));
  return <Select label={t('student.level')} options={options} {...bound} />;
}

interface AmountProps {
  planType: PlanType;
  amount: Bound<string>;
  onPlan: (plan: Pick<StudentValues, 'planType' | 'dailyAmount'>) => void;
}

export function AmountFields({ planType, amount, onPlan }: AmountProps) {
  const { t } = useText();
  const typed = parseNumber(amount.value);
  const amountIn = (unit: PlanType) => (typed ? convertDailyAmount(typed, planType, unit) : USUAL_AMOUNT[unit]);
  return (
    <>
      <Segmented
        label={t('student.plan')}
        options={PLAN_TYPES.map((value) => ({ value, label: t(`units.${value}Name`) }))}
        value={planType}
        onChange={(unit) => unit !== planType && onPlan({ planType: unit, dailyAmount: plainNumber(amountIn(unit)) })}
      />
      <Field
        kind={planType === 'pages' ? 'decimal' : 'whole'}
        label={t('student.dailyAmount')}
        hint={t('units.perDay', { amount: t(`units.${planType}Name`) })}
        {...amount}
      />
    </>
  );
}

export function PlanFields({ form }: Props) {
  const { t } = useText();
  const { planType, reviewOnly } = form.values;
  return (
    <>
      <AmountFields planType={planType} amount={form.bind('dailyAmount')} onPlan={form.set} />
      <RowGroup>
        <SwitchRow
          title={t('circle.reviewOnly')}
          detail={t('student.reviewOnlyLine')}
          value={reviewOnly}
          onChange={form.bind('reviewOnly').onChange}
        />
      </RowGroup>
    </>
  );
}
