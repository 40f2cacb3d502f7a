import { getEndpointKey } from '@philanthropy/core/api/endpoint';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { causeEndpoints } from '@philanthropy/core/causes/endpoints';
import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { queryClient } from './query-client';
import { buildQueryOptions } from './query-options';

/** The endpoints whose responses only a write by staff can change. */
const REFERENCE_DATA_KEYS = new Set<unknown>(
  [
    causeEndpoints.getCauses,
    flagEndpoints.getFlags,
    libraryEndpoints.getLibrary,
    nonprofitEndpoints.getThemes,
  ].map(getEndpointKey),
);

/** Refetches what is on screen, so that no caller has to know which lists and figures it changed. */
export function refetchAfterWrite(): Promise<void> {
  const { queryKey } = buildQueryOptions(authEndpoints.getCurrentUser, {});
  const isStaff = queryClient.getQueryData(queryKey)?.role === 'staff';
  return queryClient.invalidateQueries({
    predicate: (query) => isStaff || !REFERENCE_DATA_KEYS.has(query.queryKey[0]),
  });
}
