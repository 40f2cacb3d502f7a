import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { NOTIFICATION_CATEGORIES } from './categories';

export const NOTIFICATION_CHANNELS = ['email', 'push'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** The app creates this Android notification channel, and the server addresses it. */
export const ANDROID_CHANNEL_ID = 'updates';

/** The screen that marks a notification as read and opens its subject. Mail and push lead here. */
export function getNotificationPath(notificationId: string): string {
  return `/notification?id=${notificationId}`;
}

const categorySchema = schema.oneOf(NOTIFICATION_CATEGORIES);

const notificationSchema = schema.object({
  id: schema.uuid(),
  fund_id: schema.nullable(schema.uuid()),
  category: categorySchema,
  title: schema.string(),
  body: schema.string(),
  path: schema.string(),
  is_read: schema.boolean(),
  created_at: schema.timestamp(),
});
export type Notification = schema.Infer<typeof notificationSchema>;

const channelFields = { email: schema.boolean(), push: schema.boolean() };
const preferenceSchema = schema.object({ category: categorySchema, ...channelFields });
export type NotificationPreference = schema.Infer<typeof preferenceSchema>;

const preferencesSchema = schema.object({ categories: schema.array(preferenceSchema) });
export type NotificationPreferences = schema.Infer<typeof preferencesSchema>;

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List the inbox of the caller, newest first',
    access: 'member',
    input: schema.object(pageFields),
    output: createPageSchema(notificationSchema),
  }),
  getUnreadCount: defineEndpoint({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count the unread notifications of the caller, up to 1,000',
    access: 'member',
    input: emptySchema,
    output: schema.object({ unread_count: schema.integer() }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/{id}/read',
    summary: 'Mark a notification as read',
    access: 'member',
    input: idSchema,
    output: notificationSchema,
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification of the caller as read',
    access: 'member',
    input: emptySchema,
    output: emptySchema,
  }),
  getPreferences: defineEndpoint({
    method: 'GET',
    path: '/notification-preferences',
    summary: 'Read which categories reach the caller by e-mail and by push',
    access: 'member',
    input: emptySchema,
    output: preferencesSchema,
  }),
  updatePreference: defineEndpoint({
    method: 'PATCH',
    path: '/notification-preferences/{category}',
    summary: 'Switch e-mail or push on or off for one category',
    access: 'member',
    input: schema.object({ category: categorySchema, ...schema.partial(channelFields) }),
    output: preferencesSchema,
  }),
  registerPushToken: defineEndpoint({
    method: 'PUT',
    path: '/push-token',
    summary: 'Send pushes to a device for as long as the session of this request lasts',
    access: 'member',
    input: schema.object({
      token: schema.pattern(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Send an Expo push token.'),
    }),
    output: emptySchema,
  }),
};
