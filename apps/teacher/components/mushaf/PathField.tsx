import { DIRECTIONS, JUZ_NUMBERS, NAMED_PATHS, nameOfPath, type Path, type PathName } from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { Button, Choices, PickerBox, Segmented, Sheet, Text } from '../kit';
import { Tile, Tiles } from './Tiles';
import { useMushafText } from './useMushafText';

interface Props {
  value: Path;
  onChange: (path: Path) => void;
}

function JuzOrder({ value, onChange }: Props) {
  const { t } = useText();
  const { direction, juzOrder } = value;
  const toggled = (juz: number) =>
    juzOrder.includes(juz) ? juzOrder.filter((each) => each !== juz) : [...juzOrder, juz];
  return (
    <>
      <Text colour="quiet">{t('mushaf.otherPathLine')}</Text>
      <Tiles>
        {JUZ_NUMBERS.map((juz) => (
          <Tile
            key={juz}
            columns={5}
            title={juz}
            note={juzOrder.includes(juz) && `(${juzOrder.indexOf(juz) + 1})`}
            spoken={t('page.juz', { juz })}
            checked={juzOrder.includes(juz)}
            onPress={() => onChange({ direction, juzOrder: toggled(juz) })}
          />
        ))}
      </Tiles>
      <Segmented
        label={t('mushaf.withinJuz')}
        options={DIRECTIONS.map((each) => ({ value: each, label: t(`mushaf.within_${each}`) }))}
        value={direction}
        onChange={(each) => onChange({ direction: each, juzOrder })}
      />
    </>
  );
}

function PathSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useText();
  const say = useMushafText();
  const [listed, setListed] = useState<Path | null>(null);

  if (listed) {
    const footer = (
      <>
        {listed.juzOrder.length > 0 && (
          <Text variant="strong" centred>
            {say.path(listed)}
          </Text>
        )}
        <Button label={t('mushaf.done')} disabled={listed.juzOrder.length === 0} onPress={() => onChange(listed)} />
      </>
    );
    return (
      <Sheet title={t('mushaf.otherPath')} footer={footer} onClose={() => setListed(null)}>
        <JuzOrder value={listed} onChange={setListed} />
      </Sheet>
    );
  }

  const current = nameOfPath(value);
  const options = [
    ...Object.entries(NAMED_PATHS).map(([name, path]) => ({ value: name as PathName, label: say.path(path) })),
    { value: null, label: t('mushaf.otherPath'), detail: current ? undefined : say.path(value) },
  ];
  const blank = { direction: value.direction, juzOrder: [] };
  return (
    <Sheet title={t('mushaf.path')} onClose={onClose}>
      <Choices<PathName | null>
        label={t('common.choose')}
        options={options}
        value={current}
        onChange={(name) => (name ? onChange(NAMED_PATHS[name]) : setListed(current ? blank : value))}
      />
    </Sheet>
  );
}

/** The order of learning: a named one, or any list of juz. */
export function PathField({ value, onChange }: Props) {
  const { t } = useText();
  const say = useMushafText();
  const [open, setOpen] = useState(false);
  function pick({ direction, juzOrder }: Path) {
    setOpen(false);
    onChange({ direction, juzOrder });
  }
  return (
    <>
      <PickerBox label={t('mushaf.path')} shown={say.path(value)} onPress={() => setOpen(true)} />
      {open && <PathSheet value={value} onChange={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
