import { FlashList } from '@shopify/flash-list';
import { Hairline } from './Card';
import type { ListProps } from './ListProps';
import { useListStyles } from './ScreenFrame';

// By default a row that arrives at the top scrolls the page's header away.
const STAYS_PUT = { disabled: true };

/** A page's scrolling rows. */
export function List<Item>({ undivided, heights, ...list }: ListProps<Item>) {
  const styles = useListStyles();
  return (
    <FlashList
      contentContainerStyle={styles.padding}
      ItemSeparatorComponent={undivided ? undefined : Hairline}
      ListHeaderComponentStyle={styles.listHeader}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_PUT}
      {...list}
    />
  );
}
