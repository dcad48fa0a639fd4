import { DIRECTIONS, type Ayah, type Passage, type Direction } from '@tasmee/rules';
import { useState } from 'react';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { Button, Inline, PickerBox, Segmented } from '../kit';
import { AyahSheet } from './AyahSheet';

interface AyahFieldProps {
  label: string;
  value: Ayah;
  onChange: (ayah: Ayah) => void;
  error?: string;
}

export function AyahField({ value, onChange, ...labelling }: AyahFieldProps) {
  const words = useRecordText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox {...labelling} shown={words.ayah(value)} onPress={() => setOpen(true)} />
      {open && <AyahSheet title={labelling.label} value={value} onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DirectionField(bound: { value: Direction; onChange: (direction: Direction) => void }) {
  const { t } = useText();
  const options = DIRECTIONS.map((value) => ({ value, label: t(`mushaf.${value}`) }));
  return <Segmented label={t('mushaf.direction')} options={options} {...bound} />;
}

interface RangeProps {
  from: Ayah | null;
  to: Ayah | null;
  direction: Direction;
  onFirst: (from: Ayah) => void;
  onLast: (range: Passage) => void;
}

/** The two buttons that change a range's ends. */
export function RangeEnds({ from, to, direction, onFirst, onLast }: RangeProps) {
  const { t } = useText();
  const [open, setOpen] = useState<'first' | 'last' | null>(null);
  const close = () => setOpen(null);
  return (
    <Inline wraps>
      <Button compact fills kind="outline" label={t('recitation.firstAyah')} onPress={() => setOpen('first')} />
      {from && <Button compact fills kind="outline" label={t('recitation.lastAyah')} onPress={() => setOpen('last')} />}
      {open === 'first' && (
        <AyahSheet nearby title={t('recitation.firstAyah')} value={from} onPick={onFirst} onClose={close} />
      )}
      {open === 'last' && from && (
        <AyahSheet
          nearby
          title={t('recitation.lastAyah')}
          value={to ?? from}
          after={{ from, direction }}
          onPick={(last) => onLast({ from, to: last })}
          onClose={close}
        />
      )}
    </Inline>
  );
}
