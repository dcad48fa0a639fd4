import {
  ayahsInSurah,
  readingOrder,
  runsInDirection,
  surahsMatching,
  surahName,
  type Ayah,
  type Direction,
} from '@tasmee/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE } from '@/constants/metrics';
import { useText } from '@/hooks/useText';
import { Button, Inline, Sheet, Text } from '../kit';
import { AyahGrid } from './AyahGrid';
import { SurahList } from './SurahList';

export interface AyahSheetProps {
  title: string;
  value: Ayah | null;
  onPick: (ayah: Ayah) => void;
  onClose: () => void;
  /** Opens on the ayahs of the value's surah, for a change of a few ayahs. */
  nearby?: boolean;
  /** Offers only what comes at or after this. */
  after?: { from: Ayah; direction: Direction };
}

export function AyahSheet({ title, value, onPick, onClose, nearby, after }: AyahSheetProps) {
  const { t, locale } = useText();
  const [surah, setSurah] = useState(nearby ? value?.surah : undefined);
  const offers = (to: Ayah) => !after || runsInDirection({ from: after.from, to }, after.direction);

  /** A range most often ends in the very next surah, so that comes first whichever way the student goes. */
  function nearestFirst(surahs: number[]) {
    if (!after) return surahs;
    const order = readingOrder(after.direction);
    const ends = surahs.map((each) => ({ surah: each, ayah: ayahsInSurah(each) })).filter(offers);
    return ends.sort((a, b) => order.placeOf(a) - order.placeOf(b)).map((end) => end.surah);
  }

  if (!surah) {
    return (
      <Sheet isList title={t('mushaf.chooseSurah')} subtitle={t('mushaf.edition')} onClose={onClose}>
        <SurahList onPick={setSurah} offered={nearestFirst(surahsMatching(''))} />
      </Sheet>
    );
  }

  const ayahs = Array.from({ length: ayahsInSurah(surah) }, (_, index) => ({ surah, ayah: index + 1 })).filter(offers);
  return (
    <Sheet isList title={title} subtitle={t('mushaf.edition')} onClose={onClose}>
      <Inline wraps style={styles.heading}>
        <Text variant="lead">{surahName(surah, locale)}</Text>
        <Button
          compact
          kind="soft"
          icon="book-open"
          label={t('mushaf.changeSurah')}
          onPress={() => setSurah(undefined)}
        />
      </Inline>
      <AyahGrid
        ayahs={ayahs}
        chosen={value}
        onPick={(ayah) => {
          onClose();
          onPick(ayah);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: SIDE, paddingVertical: 8 },
});
