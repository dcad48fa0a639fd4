import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useAfterOpening } from '@/hooks/useAfterOpening';
import { Hairline } from './Card';
import { useListPadding } from './Page';

// The default draws two rows at a time, and measures the page after each pair.
const WHOLE_SCREEN = { initialDrawBatchSize: 12 };
// By default a row that arrives at the top scrolls the page's header away.
const STAYS_PUT = { disabled: true };
const BELOW_HEADER = { paddingBottom: 8 };

/** A page's scrolling rows, divided by hairlines unless `undivided`. It opens with only the rows that show. */
export function List<Item>({ undivided, ...list }: FlashListProps<Item> & { undivided?: boolean }) {
  return (
    <FlashList
      contentContainerStyle={useListPadding()}
      ItemSeparatorComponent={undivided ? undefined : Hairline}
      ListHeaderComponentStyle={BELOW_HEADER}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_PUT}
      drawDistance={useAfterOpening() ? 250 : 0}
      overrideProps={WHOLE_SCREEN}
      {...list}
    />
  );
}
