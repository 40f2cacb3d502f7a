import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getUnreadCount, listNotifications, markAllRead, markRead } from './inbox';
import { mailNotificationJob } from './mail-notification';
import { notificationPersonalData } from './personal-data';
import { getPreferences, updatePreference } from './preferences';
import { checkPushReceiptsJob, pushNotificationsJob } from './push-notifications';
import { registerPushToken } from './push-tokens';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(notificationEndpoints.listNotifications, listNotifications),
    defineRoute(notificationEndpoints.getUnreadCount, getUnreadCount),
    defineRoute(notificationEndpoints.markRead, markRead),
    defineRoute(notificationEndpoints.markAllRead, markAllRead),
    defineRoute(notificationEndpoints.getPreferences, ({ db, caller }) =>
      getPreferences(db, caller.id),
    ),
    defineRoute(notificationEndpoints.updatePreference, updatePreference),
    defineRoute(notificationEndpoints.registerPushToken, registerPushToken),
  ],
  jobs: [mailNotificationJob, pushNotificationsJob, checkPushReceiptsJob],
  personalData: notificationPersonalData,
};
