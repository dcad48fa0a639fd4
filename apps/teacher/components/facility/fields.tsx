import {
  FACILITY_TYPES,
  GRADING_MODES,
  mayBelongTo,
  type FacilityType,
  type Gender,
  type GradingMode,
} from '@tasmee/rules';
import { useText } from '@/hooks/useText';
import { Choices, Segmented } from '../kit';

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** Offers the types that a teacher of `gender` may belong to. */
export function FacilityTypeField({ gender, ...bound }: Bound<FacilityType> & { gender: Gender }) {
  const { t } = useText();
  const options = FACILITY_TYPES.filter((type) => mayBelongTo(type, gender)).map((value) => ({
    value,
    label: t(`facility.${value}`),
    detail: t(`facility.${value}Line`),
  }));
  return <Choices label={t('facility.type')} options={options} {...bound} />;
}

export function GradingModeField(bound: Bound<GradingMode>) {
  const { t } = useText();
  const options = GRADING_MODES.map((value) => ({ value, label: t(`facility.${value}`) }));
  return (
    <Segmented label={t('facility.gradingMode')} hint={t(`facility.${bound.value}Line`)} options={options} {...bound} />
  );
}
