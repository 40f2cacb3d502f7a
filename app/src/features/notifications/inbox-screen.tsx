import {
  notificationEndpoints,
  type Notification,
} from '@philanthropy/core/notifications/endpoints';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiList } from '@/api/queries';
import { useApiMutation } from '@/api/use-api-mutation';
import { selectedFundIdAtom } from '@/features/funds/selected-fund';
import { ActionButton } from '@/forms/action-button';
import { ListScreen } from '@/ui/screen';
import { LIST_GUTTER, READING_WIDTH } from '@/ui/theme';
import { PagedList } from '@/views/paged-list';
import { NotificationRow } from './notification-row';
import { PushPermissionNotice } from './push-permission-notice';
import { usePushPermission } from './use-push-notifications';
import { INBOX_POLL_INTERVAL_MS, useUnreadCount } from './use-unread-count';

const styles = StyleSheet.create({
  page: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH + 2 * LIST_GUTTER },
});

const EMPTY_INBOX = {
  icon: Inbox,
  title: 'Nothing yet',
  message: 'Decisions on your grants, contributions and invitations arrive here.',
};

export function InboxScreen(): ReactNode {
  const notifications = useApiList(
    notificationEndpoints.listNotifications,
    {},
    { refetchInterval: INBOX_POLL_INTERVAL_MS },
  );
  const hasUnread = Boolean(useUnreadCount());
  const shouldOfferPush = usePushPermission().data === 'undecided';
  const markRead = useApiMutation(notificationEndpoints.markRead);
  const selectFund = useSetAtom(selectedFundIdAtom);

  function openNotification({ id, is_read, fund_id, path }: Notification): void {
    if (!is_read) markRead.mutate({ id });
    if (fund_id) selectFund(fund_id);
    router.push(path);
  }

  const markAllButton = hasUnread && (
    <ActionButton
      variant="plain"
      label="Mark all as read"
      endpoint={notificationEndpoints.markAllRead}
      input={{}}
    />
  );
  return (
    <View style={styles.page}>
      <ListScreen
        title="Inbox"
        actions={markAllButton}
        toolbar={shouldOfferPush && <PushPermissionNotice />}
      >
        <PagedList
          list={notifications}
          empty={EMPTY_INBOX}
          renderItem={(notification) => (
            <NotificationRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          )}
        />
      </ListScreen>
    </View>
  );
}
