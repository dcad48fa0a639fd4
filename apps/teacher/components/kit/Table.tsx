import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { Box } from './plain';
import { Press } from './Press';
import { stylesBy } from './stylesBy';
import { Text } from './Text';

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Any column's total gives the table a last row. */
  total?: string;
  /** Its least width at the usual text size. Spare room is shared in proportion. */
  width?: number;
}

interface Props<Item> {
  /** What a screen reader calls the table. */
  label: string;
  /** The first names its row, and the others are centred. */
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Makes each row's name a button. */
  onOpen?: (item: Item) => void;
}

const NAME_WIDTH = 128;
const FIGURE_WIDTH = 84;

const sized = stylesBy((width) => ({ width, flexGrow: width }));

/** Rows of figures under their headings. It scrolls sideways where it does not fit. */
export function Table<Item>({ label, columns, items, keyOf, onOpen }: Props<Item>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function cellsOf(
    kind: 'heading' | 'item' | 'total',
    contentOf: (column: TableColumn<Item>) => ReactNode,
    open?: () => void,
  ) {
    return columns.map((column, index) => {
      const names = index === 0;
      const width = column.width ?? (names ? NAME_WIDTH : FIGURE_WIDTH);
      const content = contentOf(column);
      const shown =
        typeof content === 'object' ? (
          content
        ) : (
          <Text
            variant={kind === 'heading' ? 'small' : names || kind === 'total' ? 'control' : 'body'}
            colour={kind === 'heading' ? 'quiet' : 'ink'}
            centred={!names}
          >
            {content}
          </Text>
        );
      return (
        <Box
          key={index}
          role={kind === 'heading' ? 'columnheader' : names ? 'rowheader' : 'cell'}
          style={[styles.cell, sized(width * fontScale), !names && styles.centred]}
        >
          {names && open ? (
            <Press role="button" label={null} onPress={open}>
              {shown}
            </Press>
          ) : (
            shown
          )}
        </Box>
      );
    });
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.fills}
    >
      <Box role="table" aria-label={label} style={styles.fills}>
        <Box role="row" style={[styles.row, styles.tinted]}>
          {cellsOf('heading', ({ title }) => title)}
        </Box>
        {items.map((item) => (
          <Box key={keyOf(item)} role="row" style={[styles.row, styles.divided]}>
            {cellsOf('item', ({ cell }) => cell(item), onOpen && (() => onOpen(item)))}
          </Box>
        ))}
        {columns.some(({ total }) => total !== undefined) && (
          <Box role="row" style={[styles.row, styles.divided, styles.tinted]}>
            {cellsOf('total', ({ total }) => total)}
          </Box>
        )}
      </Box>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.card,
  },
  fills: { flexGrow: 1 },
  row: { flexDirection: 'row', minHeight: TOUCH + 4, paddingHorizontal: 8 },
  tinted: { backgroundColor: palette.band },
  divided: { borderTopWidth: 1, borderColor: palette.border },
  cell: { justifyContent: 'center', paddingHorizontal: 6, paddingVertical: 4 },
  centred: { alignItems: 'center' },
}));
