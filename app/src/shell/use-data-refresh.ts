import { causeEndpoints } from '@philanthropy/core/causes/endpoints';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { queryClient } from '@/api/query-client';
import { buildListOptions, buildQueryOptions } from '@/api/query-options';
import { useMyFunds, useSelectedFund } from '@/features/funds/selected-fund';
import { useCurrentUser } from '@/session/current-user';
import { isForeignFundQuery } from '@/session/stored-queries';

/** Keeps the cache current, and fills it with what must be readable offline before it is opened. */
export function useDataRefresh(): void {
  const pathname = usePathname();
  const isMember = useCurrentUser().role === 'member';
  const myFunds = useMyFunds().data;
  const fund_id = useSelectedFund()?.id;

  // Queries that the shell holds, such as the balance, never remount and so need this trigger.
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [pathname]);

  useEffect(() => {
    void queryClient.prefetchQuery(buildQueryOptions(causeEndpoints.getCauses, {}));
    void queryClient.prefetchQuery(buildQueryOptions(libraryEndpoints.getLibrary, {}));
    void queryClient.prefetchInfiniteQuery(buildListOptions(favoriteEndpoints.listFavorites, {}));
  }, []);

  useEffect(() => {
    if (!fund_id) return;
    void queryClient.prefetchInfiniteQuery(
      buildListOptions(grantEndpoints.listGrants, { fund_id }),
    );
    void queryClient.prefetchInfiniteQuery(
      buildListOptions(contributionEndpoints.listContributions, { fund_id }),
    );
  }, [fund_id]);

  useEffect(() => {
    if (isMember && myFunds)
      queryClient.removeQueries({ predicate: isForeignFundQuery, fetchStatus: 'idle' });
  }, [isMember, myFunds]);
}
