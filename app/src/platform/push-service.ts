import { ANDROID_CHANNEL_ID } from '@philanthropy/core/notifications/endpoints';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from './push-types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** `eas init` writes it into app.json. */
function getProjectId(): string | undefined {
  const eas = Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined;
  return eas?.projectId;
}

// Android 13 shows its permission prompt only once a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const pushService: PushService = {
  async getPermission() {
    if (isRunningInExpoGo() || !getProjectId()) return 'unavailable';
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undecided' : 'blocked';
  },

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getToken() {
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync({ projectId: getProjectId() })).data;
  },

  watchPushes({ onReceive, onOpen }) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const notificationId = response?.notification.request.content.data?.notification_id;
      if (typeof notificationId !== 'string') return;
      // Otherwise the next sign-in would open it again.
      Notifications.clearLastNotificationResponse();
      onOpen(notificationId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onReceive),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async stopPushes() {
    await Notifications.dismissAllNotificationsAsync();
    // Left on, the library would register the device again at the next launch.
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
  },
};
