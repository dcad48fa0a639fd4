import { useState } from 'react';
import { View } from 'react-native';
import { useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { DateFieldProps } from './DateFieldProps';
import { Labelled, useInputBox } from './Field';

export function DateField({ value, onChange, min = '2000-01-01', max = '2069-12-31', ...labelling }: DateFieldProps) {
  const { palette } = useLook();
  const { format } = useText();
  const box = useInputBox();
  // A date passes through impossible ones while it is typed; leaving the field returns it to the last good one.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    // The browser writes the date in its own order of day and month, so it is spelt out underneath.
    <Labelled {...labelling} hint={format.line(format.dayName(value), labelling.hint)}>
      <View style={box}>
        <input
          type="date"
          aria-label={labelling.label}
          value={typed ?? value}
          min={min}
          max={max}
          required
          onBlur={() => setTyped(null)}
          onChange={({ target }) => {
            setTyped(target.validity.valid ? null : target.value);
            if (target.validity.valid) onChange(target.value);
          }}
          style={{
            height: 48,
            padding: '0 14px',
            border: 0,
            background: 'none',
            color: palette.ink,
            font: '16px Inter, sans-serif',
          }}
        />
      </View>
    </Labelled>
  );
}
