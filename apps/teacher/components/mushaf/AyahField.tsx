import type { Ayah } from '@tasmee/rules';
import { useState } from 'react';
import { useRecordText } from '@/hooks/useRecordText';
import { PickerBox } from '../kit';
import { AyahSheet } from './AyahSheet';

interface Props {
  label: string;
  value: Ayah | null;
  onChange: (ayah: Ayah) => void;
  hint?: string;
  error?: string;
  nearby?: boolean;
  falling?: boolean;
}

export function AyahField({ value, onChange, nearby, falling, ...labelling }: Props) {
  const words = useRecordText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox {...labelling} shown={value ? words.ayah(value) : undefined} onPress={() => setOpen(true)} />
      {open && (
        <AyahSheet
          {...{ value, nearby, falling }}
          title={labelling.label}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
