import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

export interface ListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  /** A phone reuses a row only for another of its type. */
  getItemType?: (item: Item) => string;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListFooterComponentStyle?: ViewProps['style'];
  initialScrollIndex?: number;
  onEndReached?: () => void;
  /** No hairlines between the rows. */
  undivided?: boolean;
  /** The least height of a row, and of all else on the screen. They tell a browser how few rows will fill it. */
  heights?: { row: number; rest: number };
}
