/** The groups of notifications that a member switches on or off together. */
export const NOTIFICATION_CATEGORIES = [
  'account',
  'fund',
  'grants',
  'impact',
  'community',
  'events',
] as const;

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
