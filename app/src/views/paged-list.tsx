import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import type { ApiList } from '@/api/queries';
import { Button } from '@/ui/button';
import { EmptyState, type EmptyStateProps } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { QueryView } from './query-view';

const ESTIMATED_ROW_HEIGHT = 76;

// On the web, the list would pass these to a DOM element.
const NATIVE_SCROLL_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});

function ListQueryView<Item>({
  list,
  children,
}: {
  list: ApiList<Item>;
  children: (items: Item[]) => ReactNode;
}): ReactNode {
  // Offline, the previous filter's rows would stay for good under the new filter.
  const data = list.isPlaceholderData && list.isPaused ? undefined : list.data;
  return (
    <QueryView query={{ data, error: list.error, refetch: list.refetch }}>{children}</QueryView>
  );
}

function fetchMoreItems(list: ApiList<unknown>): void {
  if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
}

export interface PagedListProps<Item> {
  list: ApiList<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
  listRef?: Ref<LegendListRef>;
}

/** A virtualized list that fills its pane and loads pages as it scrolls. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  listRef,
}: PagedListProps<Item>): ReactNode {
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
              ref={listRef}
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => renderItem(item)}
              // Rows are memoized, and `renderItem` can close over state such as the selection.
              extraData={renderItem}
              estimatedItemSize={ESTIMATED_ROW_HEIGHT}
              recycleItems={false}
              onEndReached={() => fetchMoreItems(list)}
              onEndReachedThreshold={2}
              ListHeaderComponent={header}
              ListFooterComponent={list.isFetchingNextPage ? <Skeleton /> : null}
              {...NATIVE_SCROLL_PROPS}
              style={{ flex: 1 }}
            />
          </View>
        )
      }
    </ListQueryView>
  );
}

interface InlineListProps<Item> {
  list: ApiList<Item>;
  describeRow: (item: Item) => ListRowProps;
  emptyMessage: string;
}

/** Rows inside a scrolling Screen, with "Show more". Give its list a small `limit`. */
export function InlineList<Item extends { id: string }>({
  list,
  describeRow,
  emptyMessage,
}: InlineListProps<Item>): ReactNode {
  return (
    <ListQueryView list={list}>
      {(items) => (
        <Column>
          {items.length === 0 && <Text tone="muted">{emptyMessage}</Text>}
          {items.map((item) => (
            <ListRow key={item.id} isInline {...describeRow(item)} />
          ))}
          {list.hasNextPage && (
            <Row>
              <Button
                variant="plain"
                label="Show more"
                isBusy={list.isFetchingNextPage}
                onPress={() => fetchMoreItems(list)}
              />
            </Row>
          )}
        </Column>
      )}
    </ListQueryView>
  );
}
