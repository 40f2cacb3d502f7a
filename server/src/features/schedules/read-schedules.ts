import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import type { Occurrence, Schedule } from '@philanthropy/core/schedules/schemas';
import { fetchPage } from '../../db/fetch-page';
import type { FundContext } from '../../services';
import { endLapsedSchedules } from './end-lapsed-schedules';
import { getSchedule, selectSchedules } from './queries';

export async function readSchedule(
  context: FundContext,
  { id }: { id: string },
): Promise<Schedule> {
  await endLapsedSchedules(context, context.fundId);
  return getSchedule(context.db, id);
}

export async function listSchedules(
  context: FundContext,
  input: InputOf<typeof scheduleEndpoints.listSchedules>,
): Promise<Page<Schedule>> {
  await endLapsedSchedules(context, context.fundId);
  let query = selectSchedules(context.db).where('grant_schedules.fund_id', '=', context.fundId);
  if (input.has_ended !== undefined) {
    query = query.where('grant_schedules.status', input.has_ended ? '=' : '<>', 'ended');
  }
  return fetchPage(query, input, {
    direction: 'desc',
    keys: { 'grant_schedules.sequence': 'integer' },
  });
}

export function listOccurrences(
  { db }: FundContext,
  { id, ...page }: InputOf<typeof scheduleEndpoints.listOccurrences>,
): Promise<Page<Occurrence>> {
  const query = db
    .selectFrom('schedule_occurrences')
    .leftJoin('grants', 'grants.id', 'schedule_occurrences.grant_id')
    .selectAll('schedule_occurrences')
    .select('grants.status as grant_status')
    .where('schedule_id', '=', id);
  return fetchPage(query, page, { direction: 'desc', keys: { due_on: 'day' } });
}
