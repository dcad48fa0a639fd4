import { WEEKDAYS } from '@tasmee/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { RowGroup } from './Card';
import { ToggleChip } from './Chip';
import { Labelled, useInputBox, type Labelling } from './Field';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Press } from './Press';
import { ChoiceRow } from './Row';
import { Sheet } from './Sheet';
import { stylesBy } from './stylesBy';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> extends Labelling {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

// Nearly equal shares, which give way to a long word in large text.
const share = stylesBy((segments) => ({ minWidth: `${84 / segments}%` as const }));

export function Segments<Value>({ label, options, value, onChange }: Omit<Props<Value>, 'hint' | 'error'>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Press
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, share(options.length), option.value === value && styles.chosen]}
        >
          <Text variant="control" colour={option.value === value ? 'page' : 'quiet'} centred>
            {option.label}
          </Text>
        </Press>
      ))}
    </View>
  );
}

export function Segmented<Value>(props: Props<Value>) {
  return (
    <Labelled {...props}>
      <Segments {...props} />
    </Labelled>
  );
}

function OptionRows<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            detail={option.detail}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** A few options, each with a line that explains it. */
export function Choices<Value>(props: Props<Value>) {
  return (
    <Labelled {...props}>
      <OptionRows {...props} />
    </Labelled>
  );
}

/** A box that shows a value and opens a picker for it. */
export function PickerBox({ shown, onPress, ...labelling }: Labelling & { shown?: string; onPress: () => void }) {
  const styles = useStyles();
  const box = useInputBox();
  const { t } = useText();
  const text = shown ?? t('common.choose');
  return (
    <Labelled {...labelling}>
      <Press role="button" label={`${labelling.label}: ${text}`} onPress={onPress} style={[box, styles.picker]}>
        <Text fills colour={shown ? 'ink' : 'quiet'}>
          {text}
        </Text>
        <Icon name="chevron-down" colour="quiet" />
      </Press>
    </Labelled>
  );
}

/** For a list too long to show in the form. */
export function Select<Value>(props: Props<Value>) {
  const [open, setOpen] = useState(false);
  const pick = (value: Value) => {
    setOpen(false);
    props.onChange(value);
  };
  const shown = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <>
      <PickerBox {...props} shown={shown} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={props.label} onClose={() => setOpen(false)}>
          <OptionRows {...props} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}

interface WeekdayProps extends Labelling {
  value: number[];
  onChange: (weekdays: number[]) => void;
  offered?: readonly number[];
}

export function WeekdayPicker({ value, onChange, offered = WEEKDAYS, ...labelling }: WeekdayProps) {
  const { format } = useText();
  const toggle = (day: number) =>
    onChange(value.includes(day) ? value.filter((each) => each !== day) : [...value, day].sort());
  return (
    <Labelled {...labelling}>
      <Inline wraps gap={4} role="group" aria-label={labelling.label}>
        {offered.map((day) => (
          <ToggleChip
            key={day}
            label={format.shortWeekday(day)}
            spoken={format.weekday(day)}
            on={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

const useStyles = themed((palette) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.control + 3, backgroundColor: palette.band },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, borderRadius: RADIUS.control },
  chosen: { backgroundColor: palette.ink },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
}));
