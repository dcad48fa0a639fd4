import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay, localNoon } from '@tasmee/rules';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useText } from '@/hooks/useText';
import { PickerBox } from './Choices';
import type { DateFieldProps } from './DateFieldProps';

export function DateField({ value, onChange, min, max, ...labelling }: DateFieldProps) {
  const { format, locale } = useText();
  const [unfolded, setUnfolded] = useState(false);
  const calendar = {
    mode: 'date' as const,
    value: localNoon(value),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_event: unknown, moment: Date) => onChange(localDay(moment)),
  };

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` whenever the screen behind it changed.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendar);
    // Turning the month wheel also changes the value, so the calendar stays until the box is tapped again.
    else setUnfolded(!unfolded);
  }

  return (
    <>
      <PickerBox {...labelling} shown={format.date(value)} onPress={open} />
      {unfolded && <DateTimePicker {...calendar} display="inline" locale={locale} />}
    </>
  );
}
