import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { useApiQuery } from '@/api/queries';

export const INBOX_POLL_INTERVAL_MS = MINUTE_MS;

export function useUnreadCount(): number | undefined {
  return useApiQuery(
    notificationEndpoints.getUnreadCount,
    {},
    { refetchInterval: INBOX_POLL_INTERVAL_MS },
  ).data?.unread_count;
}
