import type { Activity } from '../../activity/announcer';
import type { Database } from '../../db/connect';
import { listFundUserIds } from './queries';

interface ActivityFund {
  name: string;
  owner_id: string;
  /** The owner and the delegates, without whoever acted. */
  recipientIds: string[];
}

/** Throws unless `activity` has a `fund_id`. */
export async function getActivityFund(db: Database, activity: Activity): Promise<ActivityFund> {
  const { id, ...fund } = await db
    .selectFrom('funds')
    .select(['id', 'name', 'owner_id'])
    .where('id', '=', activity.fund_id)
    .executeTakeFirstOrThrow();
  const userIds = await listFundUserIds(db, id);
  return { ...fund, recipientIds: userIds.filter((userId) => userId !== activity.actor_id) };
}
