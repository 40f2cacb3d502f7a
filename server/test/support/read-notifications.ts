import {
  notificationEndpoints,
  type Notification,
} from '@philanthropy/core/notifications/endpoints';
import type { Account } from './account-factories';
import type { TestApp } from './start-test-app';

/** Runs the queued jobs, which also sends the mail, and returns the inbox of `account`, newest first. */
export async function readNotifications(app: TestApp, account: Account): Promise<Notification[]> {
  await app.runJobs();
  return (await account.call(notificationEndpoints.listNotifications, { limit: 100 })).items;
}
