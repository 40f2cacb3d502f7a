import {
  MAX_QUEUE_COUNT,
  queueEndpoints,
  type QueueCounts,
} from '@philanthropy/core/queues/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { defineRoute } from '../../http/route';
import type { Services } from '../../services';
import type { Feature } from '../feature';

function countRows(rows: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`(SELECT count(*) FROM (SELECT FROM ${rows} LIMIT ${MAX_QUEUE_COUNT}) waiting)`;
}

function getQueueCounts({ db }: Services): Promise<QueueCounts> {
  return db
    .selectNoFrom([
      countRows(sql`users WHERE status = 'pending'`).as('applications'),
      countRows(sql`funds WHERE status = 'pending'`).as('funds'),
      countRows(sql`grants WHERE status = 'submitted'`).as('grants'),
      countRows(sql`grants WHERE status = 'approved'`).as('payments'),
      countRows(sql`nonprofits WHERE vetted_on IS NULL`).as('vetting'),
    ])
    .executeTakeFirstOrThrow();
}

export const queuesFeature: Feature = {
  routes: [defineRoute(queueEndpoints.getQueueCounts, getQueueCounts)],
};
