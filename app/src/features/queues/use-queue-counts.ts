import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { queueEndpoints, type QueueCounts } from '@philanthropy/core/queues/endpoints';
import { useApiQuery } from '@/api/queries';
import { useCurrentUser } from '@/session/current-user';

export function useQueueCounts(): QueueCounts | undefined {
  const isStaff = useCurrentUser().role !== 'member';
  return useApiQuery(
    queueEndpoints.getQueueCounts,
    {},
    { enabled: isStaff, refetchInterval: MINUTE_MS },
  ).data;
}
