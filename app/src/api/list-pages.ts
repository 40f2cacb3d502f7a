/**
 * React Query refetches every loaded page of a list, one after another. For a list that reports its
 * viewport, this module limits the requests to the pages around it.
 */
import type { Page } from '@philanthropy/core/api/page';
import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/** The number of pages on each side of the visible one that a refetch requests. */
const MARGIN_PAGE_COUNT = 2;

export interface PageParam {
  index: number;
  cursor?: string;
}

/** `isStale` marks a page above the viewport that the last refetch skipped. */
type ListPage<Item> = Page<Item> & { isStale?: boolean };

const visiblePageIndexes = new WeakMap<Query, number>();

function getCachedPages<Item>(query: Query): ListPage<Item>[] {
  return (query.state.data as InfiniteData<ListPage<Item>> | undefined)?.pages ?? [];
}

function getNonEmptyPages<Item>(query: Query): ListPage<Item>[] {
  return getCachedPages<Item>(query).filter((page) => page.items.length > 0);
}

/**
 * Returns the result for a page that a refetch skips, or undefined when it must be requested.
 * A page above the viewport keeps its rows, so that the scroll position holds. A page below it
 * becomes empty and passes its cursor on, so that scrolling loads it again.
 */
export function findSkippedPage<Item>(
  queryKey: QueryKey,
  { index, cursor }: PageParam,
): ListPage<Item> | undefined {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  const visibleIndex = query && visiblePageIndexes.get(query);
  if (!query || visibleIndex === undefined) return undefined;

  const isRefetch = index < getCachedPages(query).length;
  if (!isRefetch || Math.abs(index - visibleIndex) <= MARGIN_PAGE_COUNT) return undefined;
  if (index > visibleIndex) return { items: [], next_cursor: cursor ?? null };

  const cachedPage = getNonEmptyPages<Item>(query)[index];
  return cachedPage && { ...cachedPage, isStale: true };
}

/** Records the first visible row of a list, and refetches before a stale page scrolls into view. */
export function reportVisibleRow(queryHash: string, rowIndex: number): void {
  const query = queryClient.getQueryCache().get(queryHash);
  if (!query) return;

  const pages = getNonEmptyPages(query);
  const pageIndex = pages[0] ? Math.floor(rowIndex / pages[0].items.length) : 0;
  if (pageIndex === visiblePageIndexes.get(query)) return;

  visiblePageIndexes.set(query, pageIndex);
  if (pages[Math.max(0, pageIndex - 1)]?.isStale)
    void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true, type: 'active' });
}
