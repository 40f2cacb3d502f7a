import { getEndpointKey, type Endpoint } from '@philanthropy/core/api/endpoint';
import { MAX_PAGE_SIZE, type Page, type PageInput } from '@philanthropy/core/api/page';
import { DAY_MS, MINUTE_MS } from '@philanthropy/core/calendar/day';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { findSkippedPage, type PageParam } from './list-pages';
import { sendRequest } from './send-request';

export const STORED_QUERY_LIFETIME_MS = 14 * DAY_MS;

const FIRST_PAGE: PageParam = { index: 0 };

export type ApiQueryKey = readonly [
  endpointKey: string,
  input: unknown,
  shape: 'one' | 'pages' | 'all',
];

function buildCommonOptions(endpoint: Endpoint, input: unknown, shape: ApiQueryKey[2]) {
  const queryKey: ApiQueryKey = [getEndpointKey(endpoint), input, shape];
  const { isStoredOffline = false } = endpoint;
  return {
    queryKey,
    meta: { isStoredOffline },
    gcTime: isStoredOffline ? STORED_QUERY_LIFETIME_MS : 5 * MINUTE_MS,
  };
}

export function buildQueryOptions<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  input: NoInfer<Input>,
) {
  return queryOptions({
    ...buildCommonOptions(endpoint, input, 'one'),
    queryFn: () => sendRequest(endpoint, input),
  });
}

export function buildListOptions<Input extends PageInput, Item>(
  endpoint: Endpoint<Input, Page<Item>>,
  input: NoInfer<Input>,
) {
  return infiniteQueryOptions({
    ...buildCommonOptions(endpoint, input, 'pages'),
    queryFn: ({ queryKey, pageParam }): Page<Item> | Promise<Page<Item>> =>
      findSkippedPage<Item>(queryKey, pageParam) ??
      sendRequest(endpoint, { ...input, cursor: pageParam.cursor }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ next_cursor }, pages) =>
      next_cursor === null ? null : { index: pages.length, cursor: next_cursor },
  });
}

/** Reads every page, for a short list such as the options of a picker. */
export function buildAllItemsOptions<Input extends PageInput, Item>(
  endpoint: Endpoint<Input, Page<Item>>,
  input: NoInfer<Input>,
) {
  async function fetchAllItems(): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await sendRequest(endpoint, { ...input, cursor, limit: MAX_PAGE_SIZE });
      items.push(...page.items);
      cursor = page.next_cursor ?? undefined;
    } while (cursor);
    return items;
  }
  return queryOptions({ ...buildCommonOptions(endpoint, input, 'all'), queryFn: fetchAllItems });
}
