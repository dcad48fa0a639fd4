import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SECTION_GAP, SIDE, TOUCH, WIDE_COLUMN_WIDTH, WIDE_FROM } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { usePreview } from '@/hooks/useScreens';
import { useText } from '@/hooks/useText';
import { RoundButton } from './Button';
import { useNewSubject } from './doubleTap';
import { mayBeAskedToStay } from './guards';
import { AboveKeyboard, Scrolling } from './keyboard';
import { Column, Inline } from './Layout';
import { Box } from './plain';
import { stylesBy } from './stylesBy';
import { Text } from './Text';

/** What every page shows under its header: the state of the sync. */
export const BannerContext = createContext<ReactNode>(null);

/** A page that was opened from a link has no page before it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export interface FrameProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** The content is a `List`, which scrolls by itself. */
  isList?: boolean;
  /** Uses the room of a wide window, as a table can. */
  wide?: boolean;
  /** When this changes, as for the next student, the page returns to its top and ignores a second tap. */
  subject?: string;
  children: ReactNode;
}

/** Whether a `wide` page has more room than a phone gives. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

export const useListStyles = () => useStyles();

const clearOfSides = stylesBy((inset) => ({ paddingHorizontal: inset }));

export function Frame(props: FrameProps & { leading?: ReactNode; banner?: ReactNode; aboveTabs?: boolean }) {
  const { title, subtitle, leading, action, banner, footer, isList, aboveTabs, wide, subject, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const roomy = useIsWide() && wide;
  useNewSubject(subject);
  const Ground = isList ? AboveKeyboard : Box;
  const pinned = !!footer && <Box style={styles.footer}>{footer}</Box>;
  return (
    <Ground style={[styles.page, clearOfSides(Math.max(left, right))]}>
      <Box style={[styles.column, roomy && styles.roomy, { paddingTop: top, paddingBottom: aboveTabs ? 0 : bottom }]}>
        {title !== undefined && (
          <Inline style={styles.header}>
            <Box style={styles.corner}>{leading}</Box>
            <Column fills gap={0}>
              <Text role="heading" aria-level={1} variant="section" centred numberOfLines={subtitle ? 1 : 2}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="detail" colour="quiet" centred numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Column>
            <Box style={styles.corner}>{action}</Box>
          </Inline>
        )}
        {banner}
        {isList ? (
          <>
            <Box style={styles.fills}>{children}</Box>
            {pinned}
          </>
        ) : (
          <Scrolling subject={subject} contentStyle={[styles.padding, styles.sections]} footer={pinned}>
            {children}
          </Scrolling>
        )}
      </Box>
    </Ground>
  );
}

export type ScreenFrameProps = FrameProps & { kind?: 'inner' | 'tab' | 'first' };

/** An `inner` page has a back arrow. A `tab` sits above the tab bar, and a `first` one has nothing before it. */
export function ScreenFrame({ kind = 'inner', ...frame }: ScreenFrameProps) {
  const { t } = useText();
  const preview = usePreview();
  const leave = () => (mayBeAskedToStay() ? goBack() : void preview('below').then(goBack));
  const back = kind === 'inner' && (
    <RoundButton kind="bare" icon="arrow-left" label={t('common.back')} onPress={leave} />
  );
  return <Frame {...frame} leading={back} banner={use(BannerContext)} aboveTabs={kind === 'tab'} />;
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  roomy: { maxWidth: WIDE_COLUMN_WIDTH },
  fills: { flex: 1 },
  header: { minHeight: 60, paddingHorizontal: 10, paddingVertical: 4 },
  corner: { minWidth: TOUCH },
  padding: { paddingHorizontal: SIDE, paddingTop: 8, paddingBottom: SECTION_GAP },
  sections: { flexGrow: 1, gap: SECTION_GAP - 4 },
  listHeader: { paddingBottom: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: SIDE,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
}));
