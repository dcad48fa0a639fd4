import {
  ayahsInSurah,
  juzOf,
  localeAfter,
  PAGE_COUNT,
  pageOf,
  SURAH_COUNT,
  surahName,
  surahsMatching,
  westernDigits,
  type Ayah,
} from '@tasmee/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE } from '@/constants/metrics';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { Box, Input, List, Row, NothingToShow } from '../kit';

interface Props {
  /** In the order shown until a search ranks them. */
  offered: number[];
  /** What a page's number stands for, if it is on offer. */
  ayahOnPage: (page: number) => Ayah | null;
  onSurah: (surah: number) => void;
  onAyah: (ayah: Ayah) => void;
}

export function SurahList({ offered, ayahOnPage, onSurah, onAyah }: Props) {
  const { t, locale, format } = useText();
  const words = useRecordText();
  const [query, setQuery] = useState('');
  const surahs = query.trim() ? surahsMatching(query).filter((surah) => offered.includes(surah)) : offered;
  const page = Number(/\d+/.exec(westernDigits(query)));
  const onPage = page >= 1 && page <= PAGE_COUNT && ayahOnPage(page);
  // A number that may be either names the surah first.
  const lead = page <= SURAH_COUNT ? 1 : 0;
  const found = onPage ? [...surahs.slice(0, lead), onPage, ...surahs.slice(lead)] : surahs;

  function surahRow(surah: number) {
    const first = { surah, ayah: 1 };
    const verses = format.amount('verses', ayahsInSurah(surah));
    return (
      <Row
        title={`${surah}. ${surahName(surah, locale)}`}
        detail={t('mushaf.surahLine', { verses, juz: juzOf(first), page: pageOf(first) })}
        value={surahName(surah, localeAfter(locale))}
        onPress={() => onSurah(surah)}
      />
    );
  }

  const pageRow = (ayah: Ayah) => (
    <Row
      icon="file-text"
      title={t('page.number', { page })}
      detail={format.line(words.ayah(ayah), t('page.juz', { juz: juzOf(ayah) }))}
      onPress={() => onAyah(ayah)}
    />
  );

  return (
    <>
      <Box style={styles.search}>
        <Input
          kind="search"
          label={t('mushaf.search')}
          placeholder={t('mushaf.searchHint')}
          value={query}
          onChange={setQuery}
        />
      </Box>
      <List
        key={query}
        data={found}
        keyExtractor={(item) => (typeof item === 'number' ? String(item) : 'page')}
        ListEmptyComponent={<NothingToShow icon="search" text={t('mushaf.noSurah')} />}
        renderItem={({ item }) => (typeof item === 'number' ? surahRow(item) : pageRow(item))}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SIDE } });
