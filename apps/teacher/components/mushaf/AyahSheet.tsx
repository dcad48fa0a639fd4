import {
  AYAH_COUNT,
  ayahAtIndex,
  intersection,
  orderOf,
  pageSpan,
  surahName,
  surahsMatching,
  surahSpan,
  WHOLE_QURAN,
  type Ayah,
  type AyahSet,
  type Path,
} from '@tasmee/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE } from '@/constants/metrics';
import { useText } from '@/hooks/useText';
import { Button, Inline, Sheet, Text } from '../kit';
import { AyahGrid } from './AyahGrid';
import { SurahList } from './SurahList';

type Onward = Path & { from: Ayah; last?: Ayah };

interface Props {
  title: string;
  value: Ayah | null;
  onPick: (ayah: Ayah) => void;
  onClose: () => void;
  /** Opens on the ayahs of the value's surah, for a change of a few ayahs. */
  nearby?: boolean;
  /** Lists the surahs from An-Nas, for a student who goes that way. */
  falling?: boolean;
  /** Picks the end of a range, from what lies between `from` and `last` on the path. */
  after?: Onward;
}

function ayahsOnward(after: Onward): AyahSet {
  const order = orderOf(after);
  return order.ayahsBetween(order.placeOf(after.from), after.last ? order.placeOf(after.last) + 1 : AYAH_COUNT);
}

/** A range most often ends in the very next surah, so that comes first whichever way the student goes. */
function nearestFirst(after: Onward, offered: AyahSet): number[] {
  const order = orderOf(after);
  return surahsMatching('')
    .flatMap((surah) => {
      const place = order.firstIn(intersection([surahSpan(surah)], offered));
      return place === null ? [] : { surah, place };
    })
    .sort((a, b) => a.place - b.place)
    .map(({ surah }) => surah);
}

export function AyahSheet({ title, value, onPick, onClose, nearby, falling, after }: Props) {
  const { t, locale } = useText();
  const [surah, setSurah] = useState(nearby ? value?.surah : undefined);
  const offered = after ? ayahsOnward(after) : WHOLE_QURAN;

  function pick(ayah: Ayah) {
    onClose();
    onPick(ayah);
  }

  /** A range starts with a page's first ayah, and ends with its last. */
  function ayahOnPage(page: number) {
    const spans = intersection([pageSpan(page)], offered);
    return spans[0] ? ayahAtIndex(after ? spans.at(-1)![1] - 1 : spans[0][0]) : null;
  }

  if (!surah) {
    const all = surahsMatching('');
    return (
      <Sheet isList title={t('mushaf.chooseSurah')} subtitle={t('mushaf.edition')} onClose={onClose}>
        <SurahList
          offered={after ? nearestFirst(after, offered) : falling ? all.reverse() : all}
          ayahOnPage={ayahOnPage}
          onSurah={setSurah}
          onAyah={pick}
        />
      </Sheet>
    );
  }

  const ayahs = intersection([surahSpan(surah)], offered).flatMap(([first, end]) =>
    Array.from({ length: end - first }, (_, step) => ayahAtIndex(first + step)),
  );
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
      <AyahGrid ayahs={ayahs} chosen={value} onPick={pick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: SIDE, paddingVertical: 8 },
});
