import { Children, Fragment, type ReactNode } from 'react';
import { RADIUS, SHADOW } from '@/constants/metrics';
import { themed, useLook } from '@/hooks/useLook';
import { Column, Inline } from './Layout';
import { Box } from './plain';
import type { BoxProps } from './PlainProps';
import { Text } from './Text';

export function Card({ kind = 'plain', style, ...rest }: BoxProps & { kind?: 'plain' | 'lead' | 'tinted' }) {
  const styles = useStyles();
  return <Box {...rest} style={[styles.padded, styles[kind], style]} />;
}

export function Hairline() {
  return <Box style={useStyles().hairline} />;
}

/** Rows in one card, divided by hairlines. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Box style={[styles.plain, styles.group]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Box>
  );
}

export function Section({ title, action, children }: { title: string; action?: ReactNode; children?: ReactNode }) {
  const styles = useStyles();
  const { rtl } = useLook();
  return (
    <Column gap={10}>
      <Inline>
        <Text role="heading" aria-level={2} variant="control" colour="quiet" fills style={!rtl && styles.capitals}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = themed((palette) => ({
  padded: { padding: 16, gap: 12 },
  plain: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    boxShadow: SHADOW,
  },
  lead: { backgroundColor: palette.lead, borderRadius: RADIUS.lead, padding: 20, boxShadow: SHADOW },
  tinted: { backgroundColor: palette.band, borderRadius: RADIUS.dialog },
  group: { paddingHorizontal: 16 },
  hairline: { height: 1, backgroundColor: palette.border },
  capitals: { fontSize: 12, textTransform: 'uppercase', letterSpacing: 1.2 },
}));
