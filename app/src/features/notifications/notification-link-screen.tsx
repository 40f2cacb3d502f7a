import { RefusalError } from '@philanthropy/core/api/refusal';
import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { selectedFundIdAtom } from '@/features/funds/selected-fund';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Skeleton } from '@/ui/skeleton';
import { QueryView } from '@/views/query-view';

/** Where a link in a mail or a tapped push lands. It forwards to the notification's subject. */
export function NotificationLinkScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const notificationQuery = useApiQuery(notificationEndpoints.markRead, { id });
  const selectFund = useSetAtom(selectedFundIdAtom);
  const notification = notificationQuery.data;

  useEffect(() => {
    if (!notification) return;
    if (notification.fund_id) selectFund(notification.fund_id);
    router.replace(notification.path);
  }, [notification, selectFund]);

  if (notificationQuery.error instanceof RefusalError) {
    return (
      <EmptyState
        title="This link can’t be opened"
        message="It was sent to another account, or you no longer have access to what it’s about."
      >
        <Button variant="filled" label="Go to Inbox" onPress={() => router.replace('/inbox')} />
      </EmptyState>
    );
  }
  return <QueryView query={notificationQuery}>{() => <Skeleton />}</QueryView>;
}
