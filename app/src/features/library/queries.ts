import type { Page } from '@philanthropy/core/api/page';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { buildResourceSearchText } from '@philanthropy/core/library/rules';
import type { Resource, ResourceKind, ResourceSummary } from '@philanthropy/core/library/schemas';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { useApiQuery, useList, type ApiList } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { buildListOptions, buildQueryOptions } from '@/api/query-options';
import { ConnectionError, sendRequest } from '@/api/send-request';

const { getLibrary, getResource, listResources } = libraryEndpoints;

interface ResourceFilters {
  kind: ResourceKind;
  topic?: string;
  q?: string;
}

/** The topics and the newest resources in full, as stored on the device. */
export function useStoredLibrary(): { topics: string[]; resources: Resource[] } | undefined {
  return useApiQuery(getLibrary, {}, { staleTime: 5 * MINUTE_MS }).data;
}

function matchesFilters(resource: Resource, { kind, topic, q }: ResourceFilters): boolean {
  if (resource.kind !== kind) return false;
  if (topic && !resource.topics.includes(topic)) return false;
  return !q || buildResourceSearchText(resource).includes(normalizeForSearch(q));
}

async function fetchResourcePage(
  filters: ResourceFilters,
  cursor: string | undefined,
): Promise<Page<ResourceSummary>> {
  try {
    return await sendRequest(listResources, { ...filters, cursor });
  } catch (error) {
    const library = queryClient.getQueryData(buildQueryOptions(getLibrary, {}).queryKey);
    // The stored library is one page, so it cannot continue from a cursor.
    if (!(error instanceof ConnectionError) || !library || cursor) throw error;
    return {
      items: library.resources.filter((resource) => matchesFilters(resource, filters)),
      next_cursor: null,
    };
  }
}

/** Searches on the server, or in the stored library when the server cannot be reached. */
export function useResourceList(filters: ResourceFilters): ApiList<ResourceSummary> {
  return useList({
    ...buildListOptions(listResources, filters),
    queryFn: ({ pageParam }) => fetchResourcePage(filters, pageParam.cursor),
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

/** The stored copy shows at once and stays when the request fails. */
export function useResource(id: string) {
  const storedResource = useStoredLibrary()?.resources.find((resource) => resource.id === id);
  const { data = storedResource, error, refetch } = useApiQuery(getResource, { id });
  return { data, error, refetch };
}
