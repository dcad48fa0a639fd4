import type { AyahSet } from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { NO_TICKS, ticksAfter, type Prospect, type Ticks } from '@/services/records/placing';
import { Box, Button, mayDiscard, Sheet, Text } from '../kit';
import { MemorisedPicker } from '../mushaf/MemorisedPicker';
import { usePlaceText } from './usePlaceText';

interface Props {
  subtitle?: string;
  opening?: Ticks;
  prospectWith: (ticks: Ticks) => Prospect;
  doneLabel: string;
  onDone: (ticks: Ticks) => void;
  onClose: () => void;
}

/** The grid of what is memorised, over a line that says where it leaves the student. */
export function MemorisedSheet({ subtitle, opening = NO_TICKS, prospectWith, doneLabel, onDone, onClose }: Props) {
  const { t } = useText();
  const place = usePlaceText();
  const [ticks, setTicks] = useState(opening);
  const after = prospectWith(ticks);
  const { memorised, bookmark } = after.tally;
  const edit = (edited: AyahSet) => setTicks(ticksAfter(ticks, memorised, edited));
  const close = async () => (ticks === opening || (await mayDiscard(t))) && onClose();
  const footer = (
    <>
      <Box role="status">
        <Text variant="detail" numberOfLines={4} centred>
          {place.placement(after)}
        </Text>
      </Box>
      <Button label={doneLabel} onPress={() => onDone(ticks)} />
    </>
  );
  return (
    <Sheet title={t('mushaf.memorised')} subtitle={subtitle} footer={footer} onClose={() => void close()}>
      <MemorisedPicker value={memorised} onChange={edit} falling={bookmark.direction === 'backward'} />
    </Sheet>
  );
}
