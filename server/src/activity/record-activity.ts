import type { ActivityDetails, ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import type { Insertable } from 'kysely';
import type { Transaction } from '../db/connect';
import { prepareQuery, type Placeholders } from '../db/prepare-query';
import type { DB } from '../db/tables';
import { enqueueJob } from '../jobs/job';
import { getNow, type Services } from '../services';
import { ANNOUNCE_ACTIVITY_JOB_NAME } from './announcer';

export interface NewActivity {
  kind: ActivityKind;
  /** The record that the activity is about. */
  subjectId?: string;
  fundId?: string;
  /** Permanent, so it holds IDs, amounts and reasons, and never a name or an address. */
  details?: ActivityDetails;
  /** Queues the notifications that the kind's announcer describes. */
  shouldAnnounce?: boolean;
}

/** Without a `caller`, the actor is the operator or a background job. */
export type ActorContext = Pick<Services, 'clock'> & { caller?: { id: string } };

const insertActivity = prepareQuery(
  (db, row: Placeholders<Insertable<DB['activity']>>) =>
    db.insertInto('activity').values(row).returning('id as activity_id'),
  { isCombinable: true },
);

export async function recordActivity(
  transaction: Transaction,
  context: ActorContext,
  activity: NewActivity,
): Promise<void> {
  const [jobPayload] = await insertActivity(transaction, {
    kind: activity.kind,
    actor_id: context.caller?.id,
    fund_id: activity.fundId,
    subject_id: activity.subjectId,
    details: activity.details ?? {},
    created_at: getNow(context),
  });

  if (activity.shouldAnnounce) {
    await enqueueJob(transaction, { name: ANNOUNCE_ACTIVITY_JOB_NAME }, jobPayload);
  }
}
