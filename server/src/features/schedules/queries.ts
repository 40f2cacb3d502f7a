import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import type { Database } from '../../db/connect';

export function selectSchedules(db: Database) {
  return db
    .selectFrom('grant_schedules')
    .innerJoin('nonprofits', 'nonprofits.id', 'grant_schedules.nonprofit_id')
    .innerJoin('funds', 'funds.id', 'grant_schedules.fund_id')
    .innerJoin('users', 'users.id', 'grant_schedules.author_id')
    .selectAll('grant_schedules')
    .select([
      'nonprofits.name as nonprofit_name',
      'funds.currency',
      'users.display_name as author_name',
    ]);
}

export function getSchedule(db: Database, scheduleId: string): Promise<Schedule> {
  return selectSchedules(db)
    .where('grant_schedules.id', '=', scheduleId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
