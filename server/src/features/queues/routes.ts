import {
  MAX_QUEUE_COUNT,
  queueEndpoints,
  type QueueCounts,
} from '@philanthropy/core/queues/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { defineRoute } from '../../http/route';
import { getToday, type Services } from '../../services';
import type { Feature } from '../feature';
import { isVettingExpiring } from '../vetting/queries';

function countRows(rows: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`(SELECT count(*) FROM (SELECT FROM ${rows} LIMIT ${MAX_QUEUE_COUNT}) waiting)`;
}

function getQueueCounts(services: Services): Promise<QueueCounts> {
  const today = getToday(services);
  return services.db
    .selectNoFrom([
      countRows(sql`users WHERE status = 'pending'`).as('applications'),
      countRows(sql`funds WHERE status = 'pending'`).as('funds'),
      countRows(sql`grants WHERE status = 'submitted'`).as('grants'),
      countRows(sql`posts WHERE has_open_report`).as('moderation'),
      countRows(sql`outcome_requests WHERE status = 'submitted'`).as('outcome_reports'),
      countRows(sql`outcome_requests WHERE status = 'awaiting' AND due_on < ${today}`).as(
        'overdue_outcomes',
      ),
      countRows(sql`grants WHERE status = 'approved'`).as('payments'),
      countRows(sql`nonprofit_suggestions WHERE status = 'pending' GROUP BY nonprofit_id`).as(
        'suggestions',
      ),
      countRows(sql`nonprofits WHERE vetted_on IS NULL`).as('vetting'),
      countRows(sql`nonprofits WHERE ${isVettingExpiring(services)}`).as('expiring'),
    ])
    .executeTakeFirstOrThrow();
}

export const queuesFeature: Feature = {
  routes: [defineRoute(queueEndpoints.getQueueCounts, getQueueCounts)],
};
