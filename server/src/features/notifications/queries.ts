import type { NotificationChannel } from '@philanthropy/core/notifications/endpoints';
import type { Database } from '../../db/connect';

/**
 * The notifications that their users may read now. The inbox, mail and push all start here, so a
 * suspension, a lost role in a fund or a flag also stops what was queued before it.
 */
export function selectReadableNotifications(db: Database) {
  return db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.user_id')
    .where((where) =>
      where('users.status', '=', 'approved').or('notifications.category', '=', 'account'),
    )
    .where((where) =>
      where('notifications.category', '<>', 'community').or(
        where.selectFrom('flags').select('community').$asScalar(),
      ),
    )
    .where((where) =>
      where.or([
        where('notifications.fund_id', 'is', null),
        where.exists(
          where
            .selectFrom('fund_access')
            .whereRef('fund_access.user_id', '=', 'notifications.user_id')
            .whereRef('fund_access.fund_id', '=', 'notifications.fund_id'),
        ),
      ]),
    );
}

/** The readable notifications, less those in a category for which `channel` is switched off. */
export function selectDeliverableNotifications(db: Database, channel: NotificationChannel) {
  return selectReadableNotifications(db).where((where) => {
    const optOut = where
      .selectFrom('notification_opt_outs as opt_outs')
      .whereRef('opt_outs.user_id', '=', 'notifications.user_id')
      .whereRef('opt_outs.category', '=', 'notifications.category')
      .where('opt_outs.channel', '=', channel);
    return where('notifications.is_security_notice', '=', true).or(where.not(where.exists(optOut)));
  });
}
