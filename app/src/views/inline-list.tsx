import type { ReactNode } from 'react';
import { fetchMoreItems, type ApiList } from '@/api/queries';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { ListQueryView } from './list-query-view';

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
