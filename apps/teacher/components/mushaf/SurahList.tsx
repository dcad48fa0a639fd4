import { ayahsInSurah, juzOf, surahsMatching, surahName } from '@tasmee/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDE } from '@/constants/metrics';
import { useText } from '@/hooks/useText';
import { Input, List, Row, Vacancy } from '../kit';

interface Props {
  onPick: (surah: number) => void;
  /** In the order shown until a search ranks them. */
  offered: number[];
}

export function SurahList({ onPick, offered }: Props) {
  const { t, locale, format } = useText();
  const [query, setQuery] = useState('');
  const line = (surah: number) =>
    t('mushaf.surahLine', { verses: format.amount('verses', ayahsInSurah(surah)), juz: juzOf({ surah, ayah: 1 }) });
  return (
    <>
      <View style={styles.search}>
        <Input
          kind="search"
          label={t('mushaf.search')}
          placeholder={t('mushaf.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <List
        key={query}
        data={query.trim() ? surahsMatching(query).filter((surah) => offered.includes(surah)) : offered}
        keyExtractor={String}
        ListEmptyComponent={<Vacancy icon="search" text={t('mushaf.noSurah')} />}
        renderItem={({ item: surah }) => (
          <Row
            title={`${surah}. ${surahName(surah, locale)}`}
            detail={line(surah)}
            value={surahName(surah, locale === 'ar' ? 'en' : 'ar')}
            onPress={() => onPick(surah)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SIDE } });
