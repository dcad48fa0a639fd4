import { ayahsInSurah, isSameAyah, runsInDirection, surahName, type Ayah, type Direction } from '@tasmee/rules';
import { useState } from 'react';
import { RADIUS, SIDE } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Button, Inline, List, Press, Sheet, Text } from '../kit';
import { SurahList } from './SurahList';

const COLUMNS = 5;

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
  const styles = useStyles();
  const [surah, setSurah] = useState(nearby ? value?.surah : undefined);
  const offers = (to: Ayah) => !after || runsInDirection({ from: after.from, to }, after.direction);

  if (!surah) {
    return (
      <Sheet isList title={t('mushaf.chooseSurah')} subtitle={t('mushaf.edition')} onClose={onClose}>
        <SurahList onPick={setSurah} offers={(each) => offers({ surah: each, ayah: ayahsInSurah(each) })} />
      </Sheet>
    );
  }

  const ayahs = Array.from({ length: ayahsInSurah(surah) }, (_, index) => ({ surah, ayah: index + 1 })).filter(offers);
  const isChosen = (ayah: Ayah) => !!value && isSameAyah(ayah, value);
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
      <List
        data={ayahs}
        numColumns={COLUMNS}
        keyExtractor={({ ayah }) => String(ayah)}
        initialScrollIndex={Math.max(0, ayahs.findIndex(isChosen) - 6 * COLUMNS) || undefined}
        undivided
        renderItem={({ item }) => (
          <Press
            role="button"
            label={t('mushaf.ayah', { ayah: item.ayah })}
            onPress={() => {
              onClose();
              onPick(item);
            }}
            style={[styles.ayah, isChosen(item) && styles.chosen]}
          >
            <Text variant="strong" centred colour={isChosen(item) ? 'page' : 'ink'}>
              {item.ayah}
            </Text>
          </Press>
        )}
      />
    </Sheet>
  );
}

const useStyles = themed((palette) => ({
  heading: { justifyContent: 'space-between', paddingHorizontal: SIDE + 4, paddingVertical: 8 },
  ayah: { minHeight: 52, margin: 4, borderRadius: RADIUS.control, backgroundColor: palette.band },
  chosen: { backgroundColor: palette.ink },
}));
