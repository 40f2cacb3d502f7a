import { DAY_MS, MINUTE_MS } from '@philanthropy/core/calendar/day';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/connect';
import { enqueueJob, type Job } from '../../jobs/job';
import { getNow, type Services } from '../../services';
import { deletePushTokens } from './push-tokens';
import { selectDeliverableNotifications } from './queries';

// After a longer outage the news is stale, and it is in the inbox all the same.
const MAX_PUSH_AGE_MS = DAY_MS;
// Expo advises this wait between sending a push and reading its receipt.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

function selectPushes(db: Database, services: Pick<Services, 'clock'>, notificationIds: string[]) {
  return selectDeliverableNotifications(db, 'push')
    .innerJoin('sessions', 'sessions.user_id', 'users.id')
    .innerJoin('push_tokens', 'push_tokens.session_id', 'sessions.id')
    .select([
      'push_tokens.token',
      'notifications.title as text',
      'notifications.id as notificationId',
    ])
    .where('notifications.id', '=', sql<string>`ANY(${notificationIds}::uuid[])`)
    .where('notifications.created_at', '>', getNow(services, -MAX_PUSH_AGE_MS))
    .where('sessions.expires_at', '>', getNow(services));
}

export const pushNotificationsJob: Job<{ notification_ids: string[] }> = {
  name: 'push-notifications',
  async run(services, { notification_ids }) {
    const { db, pusher } = services;
    const pushes = await selectPushes(db, services, notification_ids).execute();
    const { tickets, unregisteredTokens } = await pusher.sendPushes(pushes);

    await deletePushTokens(db, unregisteredTokens);
    await sql`
      INSERT INTO push_tickets (id, token, created_at)
      SELECT id, token, ${getNow(services)}
      FROM json_to_recordset(${JSON.stringify(tickets)}) AS ticket (id text, token text)
    `.execute(db);
  },
};

/** Enqueues nothing where no recipient has a device to push to. */
export async function enqueuePushes(
  transaction: Transaction,
  services: Pick<Services, 'clock'>,
  notificationIds: string[],
): Promise<void> {
  if (await selectPushes(transaction, services, notificationIds).limit(1).executeTakeFirst()) {
    await enqueueJob(transaction, pushNotificationsJob, { notification_ids: notificationIds });
  }
}

export const checkPushReceiptsJob: Job = {
  name: 'check-push-receipts',
  cron: '*/15 * * * *',
  async run(services) {
    const { db, pusher } = services;
    const cutoff = getNow(services, -RECEIPT_DELAY_MS);
    const tickets = await db
      .selectFrom('push_tickets')
      .select(['id', 'token'])
      .where('created_at', '<', cutoff)
      .execute();

    await deletePushTokens(db, await pusher.findUnregisteredTokens(tickets));
    await db.deleteFrom('push_tickets').where('created_at', '<', cutoff).execute();
  },
};
