import { surahName } from '@tasmee/rules';
import { Stack } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH, SIDE } from '@/constants/metrics';
import { useLargerText, useQuran } from '@/hooks/data/useQuran';
import { themed, useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Box, FailureNotice, Icon, Inline, Press, RoundButton, Standby, Text, toast, Waiting } from '../kit';
import { AboutPage } from './AboutPage';
import { Leaf, type Marking } from './Leaf';
import { useRightToLeft } from './script';
import { useSwipe } from './useSwipe';

interface Props extends Marking {
  /** The pages in the order that they are turned, and which of them is open. */
  pages: readonly number[];
  stop: number;
  onStop: (stop: number) => void;
  /** Said beside the page's number. */
  detail: string;
  tool?: ReactNode;
  bar?: ReactNode;
}

/** The open page, the ways to turn it, and a bar below. It fills its parent. */
export function Book({ pages, stop, onStop, detail, tool, bar, ...marking }: Props) {
  const { t, locale, failure } = useText();
  const { rtl } = useLook();
  const styles = useStyles();
  const { data: text, error, refetch } = useQuran();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const [largerSize, toggleLarger] = useLargerText((problem) => toast(failure(problem), { failed: true }));
  const [explaining, setExplaining] = useState(false);
  const page = pages[stop]!;
  const turn = (by: number) => pages[stop + by] && onStop(stop + by);
  const swipe = useSwipe(turn);

  const pieces = useMemo(() => text?.piecesOn(page), [text, page]);
  const lead = pieces?.find((piece) => marking.isInPortion?.(piece)) ?? pieces?.[0];
  const place = `${t('page.number', { page })} · ${detail}`;
  const surah = lead ? surahName(lead.surah, locale) : '';
  // `Icon` mirrors arrows in Arabic, and these point the same way in both languages.
  const [right, left] = rtl ? (['left', 'right'] as const) : (['right', 'left'] as const);

  return (
    <Box style={styles.fills}>
      {process.env.EXPO_OS === 'ios' && <Stack.Screen options={{ fullScreenGestureEnabled: false }} />}
      <View {...swipe} style={styles.fills}>
        {text ? (
          pages.slice(stop, stop + 2).map((each, after) => (
            <Standby key={`${stop + after} ${largerSize}`} shown={after === 0}>
              <Leaf {...marking} page={each} {...{ text, width, largerSize }} />
            </Standby>
          ))
        ) : (
          <Box style={styles.loading}>
            {error ? <FailureNotice error={error} onRetry={() => void refetch()} /> : <Waiting />}
          </Box>
        )}
      </View>
      <Box style={[useRightToLeft(), styles.tools]}>
        <RoundButton
          kind="bare"
          icon={`chevron-${right}`}
          label={t('page.previous')}
          disabled={stop === 0}
          onPress={() => turn(-1)}
        />
        <RoundButton
          kind="bare"
          icon={largerSize ? 'zoom-out' : 'zoom-in'}
          label={t(largerSize ? 'page.printed' : 'page.larger')}
          onPress={toggleLarger}
        />
        <Press
          role="button"
          label={`${surah} · ${place} · ${t('page.about')}`}
          onPress={() => setExplaining(true)}
          style={styles.place}
        >
          <Inline gap={4} style={styles.surah}>
            <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {surah}
            </Text>
            <Icon name="info" size={13} colour="quiet" />
          </Inline>
          <Text variant="detail" colour="quiet" centred maxFontSizeMultiplier={1.2}>
            {place}
          </Text>
        </Press>
        {tool ?? <Box style={styles.noTool} />}
        <RoundButton
          kind="bare"
          icon={`chevron-${left}`}
          label={t('page.next')}
          disabled={stop === pages.length - 1}
          onPress={() => turn(1)}
        />
      </Box>
      {!!bar && <Box style={styles.bar}>{bar}</Box>}
      {explaining && <AboutPage marking={!!marking.onWord} onClose={() => setExplaining(false)} />}
    </Box>
  );
}

const useStyles = themed((palette) => ({
  fills: { flex: 1 },
  loading: { padding: SIDE },
  tools: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.border },
  place: { flex: 1 },
  surah: { justifyContent: 'center' },
  noTool: { width: 44 },
  bar: { paddingHorizontal: 10, paddingTop: 2, paddingBottom: 8 },
}));
