import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { Column, Inline, Input, RoundButton, Text } from '../kit';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onStep: (by: 1 | -1) => void;
  error?: string | false | null;
}

export function AmountStepper({ label, value, onChange, onStep, error }: Props) {
  const { t } = useText();
  const type = useSteady(onChange);
  return (
    <Column gap={4}>
      <Inline>
        <Text variant="detail" fills>
          {label}
        </Text>
        <RoundButton icon="minus" label={`${label}: ${t('recitation.less')}`} onPress={() => onStep(-1)} />
        <Column style={{ width: 84 }}>
          <Input centred kind="decimal" label={label} value={value} onChange={type} invalid={!!error} />
        </Column>
        <RoundButton icon="plus" label={`${label}: ${t('recitation.more')}`} onPress={() => onStep(1)} />
      </Inline>
      {!!error && (
        <Text role="alert" variant="control">
          {error}
        </Text>
      )}
    </Column>
  );
}
