import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { queryClient } from '@/api/query-client';
import {
  buildAllItemsOptions,
  STORED_QUERY_LIFETIME_MS,
  type ApiQueryKey,
} from '@/api/query-options';
import type { PrivateStorage } from '@/platform/private-storage';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Raise it when a stored response changes shape. The old cache is then dropped and refetched. */
const CACHE_FORMAT_VERSION = '2';
const MAX_STORED_PAGES = 4;
const SAVE_INTERVAL_MS = 250;
// Android cannot read back a stored value of more than 2 MB.
const MAX_STORED_CHARACTERS = 1_000_000;

export const myFundsOptions = buildAllItemsOptions(fundEndpoints.listMyFunds, {});

/** True for data of a fund in which the user has no role: one that they lost, or that staff looked at. */
export function isForeignFundQuery({ queryKey, state }: Query): boolean {
  const [input, data] = [queryKey[1], state.data] as ({ fund_id?: string } | undefined)[];
  const fundId = input?.fund_id ?? data?.fund_id;
  const myFunds = queryClient.getQueryData(myFundsOptions.queryKey);
  return fundId !== undefined && !myFunds?.some((fund) => fund.id === fundId);
}

// The persister's own maxAge is renewed by every save, so each query expires by its fetch time.
function isUnexpired({ state }: Pick<StoredQuery, 'state'>): boolean {
  return Date.now() - state.dataUpdatedAt < STORED_QUERY_LIFETIME_MS;
}

// The status is ignored on purpose: a failed refetch must not erase what was stored.
function shouldStoreQuery(query: Query): boolean {
  return query.meta?.isStoredOffline === true && isUnexpired(query) && !isForeignFundQuery(query);
}

function limitPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_STORED_PAGES),
    pageParams: pageParams.slice(0, MAX_STORED_PAGES),
  };
}

function toSettledQuery({ state, ...query }: StoredQuery): StoredQuery {
  const [, , shape] = query.queryKey as ApiQueryKey;
  const data = shape === 'pages' ? limitPages(state.data as InfiniteData<unknown>) : state.data;
  return {
    ...query,
    state: {
      ...state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

function replaceQueries(client: PersistedClient, queries: StoredQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

function serializeClient(client: PersistedClient): string {
  const text = JSON.stringify(
    replaceQueries(client, client.clientState.queries.map(toSettledQuery)),
  );
  // The persister then retries without the oldest query.
  if (text.length > MAX_STORED_CHARACTERS)
    throw new RangeError('The cache exceeds MAX_STORED_CHARACTERS');
  return text;
}

function deserializeClient(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  return replaceQueries(client, client.clientState.queries.filter(isUnexpired));
}

// The library's own subscription would serialize the cache at every event of every query.
function changesStoredData(event: QueryCacheNotifyEvent): boolean {
  const { meta, state } = event.query as Query;
  if (meta?.isStoredOffline !== true) return false;
  if (event.type === 'removed') return true;
  if (event.type !== 'updated' || event.action.type !== 'success') return false;

  const isAppendedPage = state.fetchMeta?.fetchMore !== undefined;
  return !isAppendedPage || (state.data as InfiniteData<unknown>).pages.length <= MAX_STORED_PAGES;
}

/** Loads the stored queries and saves their changes. The returned function stops the saving. */
export async function persistQueries(storage: PrivateStorage): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeClient,
    deserialize: deserializeClient,
    retry: removeOldestQuery,
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };
  // The library removes an unreadable cache, and the app then starts without one.
  await persistQueryClientRestore({
    ...options,
    maxAge: STORED_QUERY_LIFETIME_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: STORED_QUERY_LIFETIME_MS } } },
  }).catch(console.warn);
  // However recent, a stored response is fetched again at its first use after a launch.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const dehydrateOptions = { shouldDehydrateQuery: shouldStoreQuery };
  const saveQueries = (): void => void persistQueryClientSave({ ...options, dehydrateOptions });
  // This first save erases the queries that have expired.
  saveQueries();
  return queryClient.getQueryCache().subscribe((event) => {
    if (changesStoredData(event)) saveQueries();
  });
}
