// FlashList places each row by measuring it, which makes a browser lay the page out several times before it shows.
import { memo, startTransition, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TOUCH } from '@/constants/metrics';
import { Hairline } from './Card';
import type { ListProps } from './ListProps';
import { useListStyles } from './ScreenFrame';
import { Box } from './plain';
import { useDomStyle } from './useDomStyle';

const ANY_HEIGHTS = { row: TOUCH, rest: 0 };

type RowProps<Item> = Pick<ListProps<Item>, 'renderItem'> & { item: Item; index: number; divided: boolean };

function ListRow<Item>({ item, index, divided, renderItem }: RowProps<Item>) {
  return (
    <div className="box">
      {divided && <Hairline />}
      {renderItem({ item, index })}
    </div>
  );
}

const SteadyRow = memo(ListRow) as typeof ListRow;

/** A page's scrolling rows. It opens with those that fill the screen, and draws more as its end comes near. */
export function List<Item>(props: ListProps<Item>) {
  const { data, keyExtractor, renderItem, undivided, initialScrollIndex, heights = ANY_HEIGHTS } = props;
  const listStyles = useListStyles();
  const screenful = Math.max(1, Math.ceil((useWindowDimensions().height - heights.rest) / heights.row));
  const [firstShown] = useState(initialScrollIndex ?? 0);
  const [wanted, setWanted] = useState(firstShown + screenful);
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    if (firstShown > 0) rows.current!.children[firstShown]?.scrollIntoView({ block: 'start' });
  }, [firstShown]);

  const nearEnd = useEffectEvent(() => {
    if (wanted < data.length) startTransition(() => setWanted(wanted + screenful));
    else props.onEndReached?.();
  });
  // A new observer reports at once, so the list grows until its end is half a screen away.
  useEffect(() => {
    const observer = new IntersectionObserver((sightings) => sightings.at(-1)!.isIntersecting && nearEnd(), {
      root: scroller.current,
      rootMargin: '50% 0px',
    });
    observer.observe(end.current!);
    return () => observer.disconnect();
  }, [wanted, data.length]);

  return (
    <div ref={scroller} {...useDomStyle('box scrolls', listStyles.padding)}>
      {!!props.ListHeaderComponent && <Box style={listStyles.listHeader}>{props.ListHeaderComponent}</Box>}
      <div ref={rows}>
        {data.slice(0, wanted).map((item, index) => (
          <SteadyRow
            key={keyExtractor(item, index)}
            {...{ item, index, renderItem }}
            divided={!undivided && index > 0}
          />
        ))}
      </div>
      {data.length === 0 && props.ListEmptyComponent}
      <div ref={end} />
      {wanted >= data.length && <Box style={props.ListFooterComponentStyle}>{props.ListFooterComponent}</Box>}
    </div>
  );
}
