import type { OutputOf } from '@philanthropy/core/api/endpoint';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { communitySummaryEndpoint } from '@philanthropy/core/community/summary-endpoint';
import { useApiQuery } from '@/api/queries';
import { useFlags } from '@/features/flags/use-flags';

export function useCommunitySummary(): OutputOf<typeof communitySummaryEndpoint> | undefined {
  const enabled = useFlags().community;
  return useApiQuery(
    communitySummaryEndpoint,
    {},
    { enabled, staleTime: MINUTE_MS, refetchInterval: MINUTE_MS, refetchOnMount: 'always' },
  ).data;
}
