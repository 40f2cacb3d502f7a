import type { PersonalData } from '../feature';
import { selectInbox } from './inbox';
import { getPreferences } from './preferences';

export const notificationPersonalData: PersonalData = {
  async exportData(db, userId) {
    const notifications = await selectInbox(db, userId)
      .select(['title', 'body', 'is_read', 'notifications.created_at'])
      .orderBy('activity_id')
      .execute();
    const { categories } = await getPreferences(db, userId);
    return { notifications, notification_preferences: categories };
  },

  async eraseData(transaction, { caller }) {
    await transaction.deleteFrom('notifications').where('user_id', '=', caller.id).execute();
    await transaction
      .deleteFrom('notification_opt_outs')
      .where('user_id', '=', caller.id)
      .execute();
    await transaction
      .deleteFrom('push_tickets')
      .using(['push_tokens', 'sessions'])
      .whereRef('push_tokens.token', '=', 'push_tickets.token')
      .whereRef('sessions.id', '=', 'push_tokens.session_id')
      .where('sessions.user_id', '=', caller.id)
      .execute();
    await transaction
      .deleteFrom('notifications')
      .using('funds')
      .whereRef('funds.id', '=', 'notifications.fund_id')
      .where('funds.owner_id', '=', caller.id)
      .execute();
    await transaction
      .deleteFrom('notifications')
      .using('activity')
      .whereRef('activity.id', '=', 'notifications.activity_id')
      .where('activity.actor_id', '=', caller.id)
      .where('notifications.is_actor_named', '=', true)
      .execute();
  },
};
