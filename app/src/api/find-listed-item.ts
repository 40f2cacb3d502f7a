import { getEndpointKey, type Endpoint } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './query-client';

/** Finds a record in the cached pages of a list, so its detail can show at once, and offline. */
export function findListedItem<Item extends { id: string }>(
  listEndpoint: Endpoint<unknown, Page<Item>>,
  id: string,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({
      queryKey: [getEndpointKey(listEndpoint)],
      predicate: ({ queryKey }) => queryKey[2] === 'pages',
    })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
