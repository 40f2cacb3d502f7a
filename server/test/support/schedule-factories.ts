import type { InputOf } from '@philanthropy/core/api/endpoint';
import { addDays } from '@philanthropy/core/calendar/day';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import { runDueSchedulesJob } from '../../src/features/schedules/run-due-schedules';
import { getToday, type Services } from '../../src/services';
import type { Account, StaffedServer } from './account-factories';
import { buildGrantInput, createNonprofit, type OwnedFund } from './giving-factories';

type ScheduleOptions = Partial<InputOf<typeof scheduleEndpoints.createSchedule>> & {
  author?: Account;
};

/** By default 500.00 a month from tomorrow, to a new nonprofit. */
export async function createSchedule(
  app: StaffedServer,
  fund: OwnedFund,
  { author = fund.owner, ...input }: ScheduleOptions = {},
): Promise<Schedule> {
  const nonprofit = input.nonprofit_id ? { id: input.nonprofit_id } : await createNonprofit(app);
  return author.call(scheduleEndpoints.createSchedule, {
    ...buildGrantInput(nonprofit),
    fund_id: fund.id,
    frequency: 'monthly',
    starts_on: addDays(getToday(app), 1),
    ...input,
  });
}

/** One run of the recurring job, at the stand-in clock's time. */
export function runDueSchedules(services: Services): Promise<void> {
  return runDueSchedulesJob.run(services, {});
}
