import type { Endpoint } from '@philanthropy/core/api/endpoint';
import type { Page, PageInput } from '@philanthropy/core/api/page';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  buildAllItemsOptions,
  buildListOptions,
  buildQueryOptions,
  type ApiQueryKey,
} from './query-options';

type QueryTuning<Data> = Pick<
  UseQueryOptions<Data, Error, Data, ApiQueryKey>,
  'enabled' | 'placeholderData' | 'refetchInterval' | 'refetchOnMount' | 'staleTime'
>;

export type ApiList<Item> = UseInfiniteQueryResult<Item[]> & { queryKey: ApiQueryKey };

export function useApiQuery<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  input: NoInfer<Input>,
  tuning?: QueryTuning<NoInfer<Output>>,
): UseQueryResult<Output> {
  return useQuery({ ...buildQueryOptions(endpoint, input), ...tuning });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A paged list for PagedList. It keeps its rows while the result of a new filter loads. */
export function useList<Item>(
  options: ReturnType<typeof buildListOptions<PageInput, Item>>,
): ApiList<Item> {
  const list = useInfiniteQuery({
    ...options,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });
  return { ...list, queryKey: options.queryKey };
}

export function useApiList<Input extends PageInput, Item>(
  endpoint: Endpoint<Input, Page<Item>>,
  input: NoInfer<Input>,
  tuning?: { enabled?: boolean; refetchInterval?: number },
): ApiList<Item> {
  return useList({ ...buildListOptions(endpoint, input), ...tuning });
}

export async function fetchMoreItems(list: ApiList<unknown>): Promise<void> {
  if (!list.hasNextPage) return;
  // Cancelling a refetch in progress would leave the loaded rows stale, so this waits for it.
  if (list.isRefetching) await list.refetch({ cancelRefetch: false });
  await list.fetchNextPage({ cancelRefetch: false });
}

/** Every item of a short list. */
export function useAllItems<Input extends PageInput, Item>(
  endpoint: Endpoint<Input, Page<Item>>,
  input: NoInfer<Input>,
  tuning?: QueryTuning<NoInfer<Item>[]>,
): UseQueryResult<Item[]> {
  return useQuery({ ...buildAllItemsOptions(endpoint, input), ...tuning });
}
