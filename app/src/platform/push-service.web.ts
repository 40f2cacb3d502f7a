import type { PushService } from './push-types';

/** Expo's push service does not deliver to browsers. There, the inbox and e-mail carry the news. */
export const pushService: PushService = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => undefined,
  getToken: async () => undefined,
  watchPushes: () => () => undefined,
  stopPushes: async () => undefined,
};
