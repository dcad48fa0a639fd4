import { GENDERS, mayEnrol, PLAN_TYPES, type Audience } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import type { Form } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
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

export function LevelFields({ form, asksPages, hint }: Props & { asksPages: boolean; hint?: string | false }) {
  const { t, format } = useText();
  const { levels } = useDirectory();
  const options = levels.map(({ id, name, sizePages }) => ({
    value: id,
    label: name,
    detail: format.amount('pages', sizePages),
  }));
  return (
    <>
      <Select label={t('student.level')} options={options} {...form.bind('levelId')} />
      {asksPages && <Field kind="decimal" label={t('student.pagesDone')} hint={hint} {...form.bind('positionPages')} />}
    </>
  );
}

export function PlanFields({ form }: Props) {
  const { t } = useText();
  const { planType, dailyAmount, reviewOnly } = form.values;
  const typedOwn = dailyAmount !== USUAL_AMOUNT[planType];
  return (
    <>
      <Segmented
        label={t('student.plan')}
        options={PLAN_TYPES.map((value) => ({ value, label: t(`units.${value}Name`) }))}
        value={planType}
        onChange={(next) => form.set({ planType: next, dailyAmount: typedOwn ? dailyAmount : USUAL_AMOUNT[next] })}
      />
      <Field
        kind={planType === 'pages' ? 'decimal' : 'whole'}
        label={t('student.dailyAmount')}
        hint={t('units.perDay', { amount: t(`units.${planType}Name`) })}
        {...form.bind('dailyAmount')}
      />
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
