import DateTimePicker from '@react-native-community/datetimepicker';
import { localDay, localNoon } from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { PickerBox } from './Choices';
import type { DateFieldProps } from './DateFieldProps';

export function DateField({ value, onChange, min, max, ...labelling }: DateFieldProps) {
  const { format, locale } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox {...labelling} shown={format.date(value)} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          mode="date"
          display={process.env.EXPO_OS === 'ios' ? 'inline' : 'default'}
          locale={locale}
          value={localNoon(value)}
          minimumDate={min ? localNoon(min) : undefined}
          maximumDate={max ? localNoon(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, moment) => {
            setOpen(false);
            onChange(localDay(moment));
          }}
        />
      )}
    </>
  );
}
