import { GENDERS, type Gender } from '@tasmee/rules';
import { useText } from '@/hooks/useText';
import { Segmented } from '../kit';

interface Props {
  value: Gender | null;
  onChange: (gender: Gender) => void;
  error?: string;
  hint?: string;
  offered?: readonly Gender[];
}

export function GenderField({ offered = GENDERS, ...rest }: Props) {
  const { t } = useText();
  const options = offered.map((value) => ({ value, label: t(`common.${value}`) }));
  return <Segmented label={t('common.gender')} options={options} {...rest} />;
}
