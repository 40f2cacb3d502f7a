import { formatAmount } from '@philanthropy/core/money/format-amount';
import { sql } from 'kysely';
import type { Activity, Announcer, Announcers } from '../../activity/announcer';
import type { Database } from '../../db/connect';
import { readFlags } from '../../db/flags';
import { getActivityFund } from '../funds/get-activity-fund';

function getActivityPool(db: Database, activity: Activity) {
  return db
    .selectFrom('pools')
    .select(['id', 'name', 'currency', 'causes', 'status'])
    .where('id', '=', activity.subject_id)
    .executeTakeFirstOrThrow();
}

/** Only to owners who can join, and whose fund shares a cause with the pool. */
const announceNewPool: Announcer = async ({ db }, activity) => {
  const pool = await getActivityPool(db, activity);
  if (pool.status === 'closed' || !(await readFlags(db)).pools) return [];

  const funds = await db
    .selectFrom('funds')
    .select('owner_id')
    .where('status', '=', 'active')
    .where('currency', '=', pool.currency)
    .where('focus_causes', '&&', sql.val(pool.causes))
    .execute();
  return [
    {
      recipientIds: funds.map((fund) => fund.owner_id),
      category: 'fund',
      title: 'A new pool fits your causes',
      body: `${pool.name} is open to members who would like to give together.`,
      path: `/pools?id=${pool.id}`,
    },
  ];
};

const announceReleasedPledge: Announcer = async ({ db }, activity) => {
  const pool = await getActivityPool(db, activity);
  const { name, recipientIds } = await getActivityFund(db, activity);
  const { amount_minor } = activity.details;
  const result = amount_minor
    ? `The ${formatAmount(amount_minor, pool.currency)} left of the pledge is available to ${name} again.`
    : `${name} had granted all of its pledge.`;
  return [
    {
      recipientIds,
      category: 'fund',
      title: 'A pool has closed',
      body: `${pool.name} has closed. ${result}`,
      path: `/pools?id=${pool.id}`,
    },
  ];
};

export const poolAnnouncers: Announcers = {
  'pledge.released': announceReleasedPledge,
  'pool.created': announceNewPool,
};
