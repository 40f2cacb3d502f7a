import type { AuditFilter } from '@philanthropy/core/audit/endpoints';
import { addDays, type Day } from '@philanthropy/core/calendar/day';
import { ACTIVITY_HIDDEN_FROM_STAFF } from '@philanthropy/core/grants/lifecycle';
import type { Minor } from '@philanthropy/core/money/minor';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../../services';
import { selectUserName } from '../members/queries';

// IDs are UUIDs, so at most one of these tables has the subject.
const SUBJECT_NAME = sql<string | null>`coalesce(
  ${selectUserName('activity.subject_id')},
  (SELECT name FROM nonprofits WHERE id = coalesce(
    (SELECT nonprofit_id FROM grants WHERE id = activity.subject_id), activity.subject_id)),
  (SELECT name FROM pools WHERE id = activity.subject_id),
  (SELECT title FROM campaigns WHERE id = activity.subject_id),
  (SELECT title FROM resources WHERE id = activity.subject_id),
  (SELECT title FROM occasions WHERE id = activity.subject_id),
  (SELECT title FROM occasions WHERE id = activity.subject_id),
  (SELECT name FROM groups WHERE id = activity.subject_id),
  (SELECT ${selectUserName('from_id')} || ' and ' || ${selectUserName('to_id')}
    FROM introductions WHERE id = activity.subject_id)
)`;

/** The remaining details as text. A user's ID becomes their name, and other IDs are left out. */
const OTHER_DETAILS = sql<Record<string, string>>`(
  SELECT coalesce(jsonb_strip_nulls(jsonb_object_agg(key, CASE
    WHEN key ~ '_ids?$' THEN ${selectUserName('detail.user_id')} ELSE translate(value, '[]"', '')
  END)), '{}')
  FROM jsonb_each_text(activity.details - 'amount_minor' - 'reason'),
    LATERAL (SELECT substring(value FROM '^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$')::uuid AS user_id) detail
)`;

function getStartOfDay(day: Day, timeZone: string): RawBuilder<string> {
  return sql<string>`(${day}::timestamp AT TIME ZONE ${timeZone})`;
}

export function selectAuditEntries({ db, config }: Services, filter: AuditFilter) {
  let query = db
    .selectFrom('activity')
    .leftJoin('funds', 'funds.id', 'activity.fund_id')
    .select([
      'activity.created_at as at',
      'kind',
      'actor_id',
      'fund_id',
      'subject_id',
      'funds.name as fund_name',
      'funds.currency',
    ])
    .select([
      sql<string>`activity.id::text`.as('id'),
      sql<Minor | null>`(details ->> 'amount_minor')::bigint`.as('amount_minor'),
      sql<string | null>`details ->> 'reason'`.as('reason'),
      selectUserName('activity.actor_id').as('actor_name'),
      SUBJECT_NAME.as('subject_name'),
      OTHER_DETAILS.as('details'),
    ])
    .where('kind', 'not in', ACTIVITY_HIDDEN_FROM_STAFF);

  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.actor_id) query = query.where('actor_id', '=', filter.actor_id);
  if (filter.fund_id) query = query.where('fund_id', '=', filter.fund_id);
  if (filter.from)
    query = query.where('activity.created_at', '>=', getStartOfDay(filter.from, config.timeZone));
  if (filter.to)
    query = query.where(
      'activity.created_at',
      '<',
      getStartOfDay(addDays(filter.to, 1), config.timeZone),
    );
  return query;
}
