import type { InputOf } from '@philanthropy/core/api/endpoint';
import { NOTIFICATION_CATEGORIES } from '@philanthropy/core/notifications/categories';
import {
  NOTIFICATION_CHANNELS,
  type notificationEndpoints,
  type NotificationPreferences,
} from '@philanthropy/core/notifications/endpoints';
import type { Database } from '../../db/connect';
import type { CallerContext } from '../../services';

export async function getPreferences(
  db: Database,
  userId: string,
): Promise<NotificationPreferences> {
  const optOuts = await db
    .selectFrom('notification_opt_outs')
    .select(['category', 'channel'])
    .where('user_id', '=', userId)
    .execute();

  const categories = NOTIFICATION_CATEGORIES.map((category) => {
    const offChannels = optOuts
      .filter((row) => row.category === category)
      .map((row) => row.channel);
    return { category, email: !offChannels.includes('email'), push: !offChannels.includes('push') };
  });
  return { categories };
}

export function updatePreference(
  { db, caller }: CallerContext,
  input: InputOf<typeof notificationEndpoints.updatePreference>,
): Promise<NotificationPreferences> {
  return db.transaction().execute(async (transaction) => {
    for (const channel of NOTIFICATION_CHANNELS) {
      const optOut = { user_id: caller.id, category: input.category, channel };
      if (input[channel] === true) {
        await transaction
          .deleteFrom('notification_opt_outs')
          .where((where) => where.and(optOut))
          .execute();
      } else if (input[channel] === false) {
        await transaction
          .insertInto('notification_opt_outs')
          .values(optOut)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
    }
    return getPreferences(transaction, caller.id);
  });
}
