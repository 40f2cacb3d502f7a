import type { Endpoint } from '@philanthropy/core/api/endpoint';
import { useEffect } from 'react';
import { useApiMutation } from '@/api/use-api-mutation';

/** Marks the open group or thread read whenever it has unread posts. A failure only leaves the count. */
export function useMarkRead(endpoint: Endpoint<{ id: string }>, id: string, unreadCount = 0): void {
  const { mutate } = useApiMutation(endpoint);
  useEffect(() => {
    if (unreadCount > 0) mutate({ id });
  }, [mutate, id, unreadCount]);
}
