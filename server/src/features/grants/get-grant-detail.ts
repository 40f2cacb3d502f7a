import type { ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { GrantDetail, GrantOrigin, TimelineEntry } from '@philanthropy/core/grants/schemas';
import type { Database } from '../../db/connect';
import { GRANT_REFERENCE } from '../../db/references';
import type { CallerContext } from '../../services';
import { selectUserName } from '../members/queries';
import { getGrant } from './queries';

/** The activity that a grant's timeline shows, by who performs it. Members see no staff names. */
const MEMBER_STEPS: ActivityKind[] = [
  'grant.sign_off_requested',
  'grant.signed_off',
  'grant.sign_off_cancelled',
  'grant.submitted',
  'grant.cancelled',
];
const STAFF_STEPS: ActivityKind[] = [
  'grant.closing_entered',
  'grant.approved',
  'grant.approval_withdrawn',
  'grant.declined',
  'grant.paid',
  'grant.returned',
];
/** Shown to staff only. */
const INTERNAL_STEPS: ActivityKind[] = ['grant.held_for_payment', 'grant.released_from_run'];

async function getTimeline(
  { db, caller }: CallerContext,
  grantId: string,
): Promise<TimelineEntry[]> {
  const isStaff = caller.role !== 'member';
  const rows = await db
    .selectFrom('activity')
    .select(['activity.kind', 'activity.created_at', 'activity.details'])
    .select(selectUserName('activity.actor_id').as('actor_name'))
    .where('activity.subject_id', '=', grantId)
    .where('activity.kind', 'in', [
      ...MEMBER_STEPS,
      ...STAFF_STEPS,
      ...(isStaff ? INTERNAL_STEPS : []),
    ])
    .orderBy('activity.id')
    .execute();

  return rows.map(({ kind, created_at, details, actor_name }) => ({
    kind,
    at: created_at,
    actor_name: isStaff || MEMBER_STEPS.includes(kind) ? actor_name : null,
    reason: details.reason ?? null,
  }));
}

function getGrantOrigin(db: Database, grantId: string): Promise<GrantOrigin> {
  return db
    .selectFrom('grants')
    .leftJoin('users', 'users.id', 'grants.recommended_by')
    .leftJoin('campaigns', 'campaigns.id', 'grants.campaign_id')
    .leftJoin('pools', 'pools.id', 'grants.pool_id')
    .leftJoin('schedule_occurrences', 'schedule_occurrences.grant_id', 'grants.id')
    .select([
      GRANT_REFERENCE.as('reference'),
      'users.display_name as recommender_name',
      'grants.affirmation',
      'campaigns.title as campaign_title',
      'pools.name as pool_name',
      'schedule_occurrences.schedule_id',
    ])
    .where('grants.id', '=', grantId)
    .executeTakeFirstOrThrow();
}

export async function getGrantDetail(
  context: CallerContext,
  { id, fund_id }: { id: string; fund_id?: string },
): Promise<GrantDetail> {
  const [grant, origin, timeline] = await Promise.all([
    getGrant(context.db, id),
    getGrantOrigin(context.db, id),
    getTimeline(context, id),
  ]);
  if (fund_id && fund_id !== grant.fund_id) throw createNotFoundError();
  return { ...grant, origin, timeline };
}
