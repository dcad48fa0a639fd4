import {
  ayahsInSurah,
  ayahsOf,
  holdsAll,
  JUZ_NUMBERS,
  juzSpan,
  overlaps,
  surahName,
  surahsMatching,
  surahSpan,
  union,
  WHOLE_QURAN,
  without,
  type Ayah,
  type AyahSet,
  type Span,
} from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { Button, Inline, Input, Segments, NothingToShow } from '../kit';
import { AyahField } from './AyahField';
import { Tile, Tiles } from './Tiles';

interface Props {
  value: AyahSet;
  onChange: (memorised: AyahSet) => void;
  /** Lists the surahs from An-Nas. */
  falling: boolean;
}

/** Ya-Sin, Al-Mulk, Al-Kahf, Ar-Rahman, Al-Waqi'ah and As-Sajdah, which many learn ahead of their path. */
const OFTEN_KNOWN = [36, 67, 18, 55, 56, 32];

function useTicking({ value, onChange }: Props) {
  const { t } = useText();
  return (span: Span) => {
    const whole = holdsAll(value, [span]);
    const inPart = !whole && overlaps(value, [span]);
    return {
      checked: inPart ? ('mixed' as const) : whole,
      note: inPart && t('mushaf.inPart'),
      onPress: () => onChange(whole ? without(value, [span]) : union(value, [span])),
    };
  };
}

function ByJuz(props: Props) {
  const { t } = useText();
  const ticking = useTicking(props);
  const isAll = holdsAll(props.value, WHOLE_QURAN);
  return (
    <>
      <Tiles>
        {JUZ_NUMBERS.map((juz) => (
          <Tile key={juz} columns={5} title={juz} spoken={t('page.juz', { juz })} {...ticking(juzSpan(juz))} />
        ))}
      </Tiles>
      <Button
        compact
        kind="outline"
        label={t(isAll ? 'mushaf.clearAll' : 'mushaf.selectAll')}
        onPress={() => props.onChange(isAll ? [] : WHOLE_QURAN)}
      />
    </>
  );
}

function BySurah(props: Props) {
  const { t, locale } = useText();
  const ticking = useTicking(props);
  const [query, setQuery] = useState('');
  const found = surahsMatching(query);
  const surahs = query.trim() ? found : [...new Set([...OFTEN_KNOWN, ...(props.falling ? found.reverse() : found)])];
  return (
    <>
      <Input
        kind="search"
        label={t('mushaf.search')}
        placeholder={t('mushaf.search')}
        value={query}
        onChange={setQuery}
      />
      {surahs.length === 0 && <NothingToShow icon="search" text={t('mushaf.noSurah')} />}
      <Tiles>
        {surahs.map((surah) => {
          const name = surahName(surah, locale);
          return <Tile key={surah} columns={3} title={name} spoken={name} {...ticking(surahSpan(surah))} />;
        })}
      </Tiles>
    </>
  );
}

function ByRange({ value, onChange, falling }: Props) {
  const { t, problem } = useText();
  const [ends, setEnds] = useState<{ from: Ayah; to: Ayah } | null>(null);
  const ayahs = ends ? ayahsOf(ends) : [];
  return (
    <>
      <AyahField
        falling={falling}
        label={t('recitation.firstAyah')}
        value={ends?.from ?? null}
        onChange={(from) => setEnds({ from, to: { surah: from.surah, ayah: ayahsInSurah(from.surah) } })}
      />
      {ends && (
        <>
          <AyahField
            nearby
            falling={falling}
            label={t('recitation.lastAyah')}
            value={ends.to}
            error={ayahs.length === 0 ? problem('range_order') : undefined}
            onChange={(to) => setEnds({ ...ends, to })}
          />
          <Inline wraps>
            <Button
              fills
              kind="soft"
              icon="plus"
              label={t('mushaf.addRange')}
              disabled={holdsAll(value, ayahs)}
              onPress={() => onChange(union(value, ayahs))}
            />
            <Button
              fills
              kind="soft"
              icon="minus"
              label={t('mushaf.removeRange')}
              disabled={!overlaps(value, ayahs)}
              onPress={() => onChange(without(value, ayahs))}
            />
          </Inline>
        </>
      )}
    </>
  );
}

const WAYS = { juz: ByJuz, surah: BySurah, range: ByRange };
type Way = keyof typeof WAYS;

/** Edits a set of ayahs by juz, by surah or by range. It is the content of a sheet. */
export function MemorisedPicker(props: Props) {
  const { t } = useText();
  const [way, setWay] = useState<Way>('juz');
  const Picker = WAYS[way];
  const options = (Object.keys(WAYS) as Way[]).map((value) => ({ value, label: t(`mushaf.by_${value}`) }));
  return (
    <>
      <Segments label={t('mushaf.memorised')} options={options} value={way} onChange={setWay} />
      <Picker {...props} />
    </>
  );
}
