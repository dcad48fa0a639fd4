import { Fragment, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { usePageAhead } from '@/hooks/data/useQuran';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { FRESH_DAYS, JUZ_PAGES, shadeOf, SHADES, STALE_DAYS, type PageState, type Shade } from '@/services/quran/map';
import { Box, Column, Inline, Press, Text } from '../kit';
import { PageSigns } from './PageSigns';

interface Props {
  /** All 604, in order. */
  pages: readonly PageState[];
  onOpenPage: (page: number) => void;
}

const COLUMNS = 5;
const ROWS = [0, 1, 2, 3, 4, 5].map((row) => [1, 2, 3, 4, 5].map((column) => row * COLUMNS + column));

function useShadeName() {
  const { t } = useText();
  return (shade: Shade) => t(`page.shade_${shade}`, { fresh: FRESH_DAYS, stale: STALE_DAYS });
}

function JuzPages({ juz, pages, onOpenPage }: Props & { juz: number }) {
  const { t } = useText();
  const styles = useStyles();
  const nameOf = useShadeName();
  usePageAhead();
  return (
    <Box role="group" aria-label={t('page.juz', { juz })} style={styles.unfolded}>
      {JUZ_PAGES[juz - 1]!.map((page) => {
        const state = pages[page - 1]!;
        const heard = state.daysSinceHeard !== null && t('page.heard', { count: state.daysSinceHeard });
        const label = [t('page.number', { page }), nameOf(shadeOf(state)), heard].filter(Boolean).join(' · ');
        return (
          <Press key={page} role="button" label={label} onPress={() => onOpenPage(page)} style={styles.page}>
            <PageSigns shades={[shadeOf(state)]} size={16} />
            <Text variant="small" maxFontSizeMultiplier={1.5}>
              {page}
            </Text>
          </Press>
        );
      })}
    </Box>
  );
}

/** The 30 juz, page by page. A page's sign is too small for a thumb, so a juz unfolds into a button for each. */
export function JuzMap({ pages, onOpenPage }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const nameOf = useShadeName();
  const [open, setOpen] = useState<number>();
  const size = useWindowDimensions().width < 375 ? 8 : 10;

  function tile(juz: number) {
    const shades = JUZ_PAGES[juz - 1]!.map((page) => shadeOf(pages[page - 1]!));
    const counts = SHADES.filter((shade) => shades.includes(shade)).map(
      (shade) => `${nameOf(shade)}: ${shades.filter((each) => each === shade).length}`,
    );
    return (
      <Press
        key={juz}
        role="button"
        label={[t('page.juz', { juz }), ...counts].join(' · ')}
        aria-expanded={juz === open}
        onPress={() => setOpen(juz === open ? undefined : juz)}
        style={[styles.tile, juz === open && styles.open]}
      >
        <Text variant="small" colour="quiet">
          {juz}
        </Text>
        <PageSigns shades={shades} columns={COLUMNS} size={size} />
      </Press>
    );
  }

  return (
    <Column gap={4}>
      {ROWS.map((row) => (
        <Fragment key={row[0]}>
          <Box style={styles.row}>{row.map(tile)}</Box>
          {!!open && row.includes(open) && <JuzPages juz={open} pages={pages} onOpenPage={onOpenPage} />}
        </Fragment>
      ))}
      <Box style={styles.legend}>
        {SHADES.map((shade) => (
          <Inline key={shade} gap={6} style={styles.entry}>
            <PageSigns shades={[shade]} size={13} />
            <Text variant="detail" colour="quiet">
              {nameOf(shade)}
            </Text>
          </Inline>
        ))}
      </Box>
    </Column>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', gap: 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: 3,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  open: { borderColor: palette.ink, backgroundColor: palette.band },
  unfolded: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, backgroundColor: palette.band },
  page: { width: '20%', alignItems: 'center', gap: 2, paddingVertical: 8 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4, paddingTop: 8 },
  entry: { maxWidth: '100%' },
}));
