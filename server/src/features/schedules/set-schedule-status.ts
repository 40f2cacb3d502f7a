import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { requireTransition } from '@philanthropy/core/api/transition';
import type { Day } from '@philanthropy/core/calendar/day';
import { checkAuthorOrOwner } from '@philanthropy/core/grants/rules';
import { getDueDayOnResume } from '@philanthropy/core/schedules/due-days';
import type { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { SCHEDULE_TRANSITIONS } from '@philanthropy/core/schedules/rules';
import type { Schedule, ScheduleStatus } from '@philanthropy/core/schedules/schemas';
import { recordActivity } from '../../activity/record-activity';
import { enqueueJob } from '../../jobs/job';
import { getFundRole, getToday, type FundContext } from '../../services';
import { endLapsedSchedules } from './end-lapsed-schedules';
import { getSchedule } from './queries';
import { runDueSchedulesJob } from './run-due-schedules';

function getNextDueDay(
  schedule: Pick<Schedule, 'frequency' | 'starts_on' | 'next_due_on'>,
  newStatus: ScheduleStatus,
  today: Day,
): Day | null {
  const { next_due_on } = schedule;
  if (newStatus === 'ended' || next_due_on === null) return null;
  return newStatus === 'active' ? getDueDayOnResume(schedule, next_due_on, today) : next_due_on;
}

export async function setScheduleStatus(
  context: FundContext,
  { id, status }: InputOf<typeof scheduleEndpoints.setScheduleStatus>,
): Promise<Schedule> {
  const { caller, fundId } = context;
  const actor = { id: caller.id, fundRole: getFundRole(caller, fundId) };
  const today = getToday(context);
  await endLapsedSchedules(context, fundId);

  await context.db.transaction().execute(async (transaction) => {
    const schedule = await transaction
      .selectFrom('grant_schedules')
      .select(['author_id', 'status', 'frequency', 'starts_on', 'next_due_on'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceRule(checkAuthorOrOwner(schedule.author_id, actor));
    const transition = requireTransition(SCHEDULE_TRANSITIONS, {
      from: schedule.status,
      to: status,
    });

    const next_due_on = getNextDueDay(schedule, status, today);
    await transaction
      .updateTable('grant_schedules')
      .set({ status, next_due_on, end_reason: status === 'ended' ? 'ended_by_member' : null })
      .where('id', '=', id)
      .execute();
    await recordActivity(transaction, context, {
      kind: transition.activity,
      subjectId: id,
      fundId,
      shouldAnnounce: true,
    });
    if (status === 'active' && next_due_on === today) {
      await enqueueJob(transaction, runDueSchedulesJob, {});
    }
  });
  return getSchedule(context.db, id);
}
