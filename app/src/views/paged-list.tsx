import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { reportVisibleRow } from '@/api/list-pages';
import { fetchMoreItems, type ApiList } from '@/api/queries';
import { EmptyState, type EmptyStateProps } from '@/ui/empty-state';
import { Skeleton } from '@/ui/skeleton';
import { ListQueryView } from './list-query-view';

const ESTIMATED_ROW_HEIGHT = 76;
/** Rows are rendered this far beyond the viewport, so that a slow frame shows no gap. */
const DRAW_DISTANCE = 600;
/** The next page is requested this many viewport heights before the last row. */
const PREFETCH_SCREEN_COUNT = 3;

const styles = StyleSheet.create({
  // Without the hint, a desktop browser scrolls on the main thread, which is busy rendering rows.
  scroller: { flex: 1, ...Platform.select({ web: { willChange: 'scroll-position' } }) },
});

// On the web, the list would pass these to a DOM element.
const NATIVE_SCROLL_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});

function getItemId(item: { id: string }): string {
  return item.id;
}

export interface PagedListProps<Item> {
  list: ApiList<Item>;
  /** Every row renders again when this function changes, so memoize it for a long list. */
  renderItem: (item: Item) => ReactNode;
  /** Reuses a row's components for another item. Only for rows that keep no state. */
  shouldRecycleRows?: boolean;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
  listRef?: RefObject<LegendListRef | null>;
}

/** A virtualized list that fills its pane and loads pages as it scrolls. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  shouldRecycleRows = false,
  empty,
  header,
  listRef,
}: PagedListProps<Item>): ReactNode {
  const fallbackRef = useRef<LegendListRef>(null);
  const scrollerRef = listRef ?? fallbackRef;
  const queryHash = hashKey(list.queryKey);

  // A new filter starts at the top, and so does the next visit to this one.
  useEffect(() => {
    const scroller = scrollerRef.current;
    if (scroller?.getState().scroll) void scroller.scrollToOffset({ offset: 0, animated: false });
    reportVisibleRow(queryHash, 0);
    return () => reportVisibleRow(queryHash, 0);
  }, [queryHash, scrollerRef]);

  return (
    <ListQueryView list={list}>
      {(items) =>
        items.length === 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            {header}
            <EmptyState {...empty} />
          </ScrollView>
        ) : (
          <View testID="paged-list" style={{ flex: 1 }}>
            <LegendList
              ref={scrollerRef}
              data={items}
              keyExtractor={getItemId}
              renderItem={({ item }) => renderItem(item)}
              // Rows are memoized, and `renderItem` can close over state such as the selection.
              extraData={renderItem}
              estimatedItemSize={ESTIMATED_ROW_HEIGHT}
              drawDistance={DRAW_DISTANCE}
              recycleItems={shouldRecycleRows}
              onFirstVisibleItemChanged={({ index }) => reportVisibleRow(queryHash, index)}
              onEndReached={() => fetchMoreItems(list)}
              onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
              ListHeaderComponent={header}
              ListFooterComponent={list.isFetchingNextPage ? <Skeleton /> : null}
              {...NATIVE_SCROLL_PROPS}
              style={styles.scroller}
            />
          </View>
        )
      }
    </ListQueryView>
  );
}
