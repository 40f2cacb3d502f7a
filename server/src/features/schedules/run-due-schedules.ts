import { randomUUID } from 'node:crypto';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import { getDueDayAfter } from '@philanthropy/core/schedules/due-days';
import { SKIP_REASONS, type Occurrence } from '@philanthropy/core/schedules/schemas';
import type { Selectable } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import type { DB } from '../../db/tables';
import type { Job } from '../../jobs/job';
import { getToday, type Services } from '../../services';
import { submitGrant, type NewGrant } from '../grants/submit-grant';
import { getRecipientFacts } from '../nonprofits/queries';
import { endLapsedSchedules, LAPSE_REASON } from './end-lapsed-schedules';

type DueSchedule = Selectable<DB['grant_schedules']> & { next_due_on: Day };

/** The earliest due day comes first, so after downtime the money goes to grants in their order. */
function lockNextDueSchedule(
  transaction: Transaction,
  today: Day,
): Promise<DueSchedule | undefined> {
  return transaction
    .selectFrom('grant_schedules')
    .selectAll()
    .where('status', '=', 'active')
    .where('next_due_on', '<=', today)
    .where(LAPSE_REASON, 'is', null)
    .orderBy('next_due_on')
    .orderBy('sequence')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .$narrowType<{ next_due_on: Day }>()
    .executeTakeFirst();
}

async function submitOrSkipGrant(
  transaction: Transaction,
  services: Services,
  schedule: DueSchedule,
): Promise<Pick<Occurrence, 'grant_id' | 'skip_reason'>> {
  const { causes } = await getRecipientFacts(
    transaction,
    schedule.nonprofit_id,
    getToday(services),
  );
  const grant: NewGrant = {
    id: randomUUID(),
    fund_id: schedule.fund_id,
    nonprofit_id: schedule.nonprofit_id,
    recommended_by: schedule.author_id,
    amount_minor: schedule.amount_minor,
    purpose: schedule.purpose,
    restriction: schedule.restriction,
    // If staff have since removed the cause from the nonprofit, the default applies.
    cause: causes.find((cause) => cause === schedule.cause),
    recognition: schedule.recognition,
    dedication: schedule.dedication,
    affirmation: schedule.affirmation,
  };

  try {
    await submitGrant(transaction, services, grant, { isScheduled: true });
    return { grant_id: grant.id, skip_reason: null };
  } catch (error) {
    const refusalCode = error instanceof RefusalError ? error.refusal.error : undefined;
    const skip_reason = SKIP_REASONS.find((reason) => reason === refusalCode);
    if (!skip_reason) throw error;
    return { grant_id: null, skip_reason };
  }
}

/** Handles one due day. Its grant and the step to the next day commit together, or not at all. */
async function runNextOccurrence(transaction: Transaction, services: Services): Promise<boolean> {
  const schedule = await lockNextDueSchedule(transaction, getToday(services));
  if (!schedule) return false;

  const { id, next_due_on: due_on } = schedule;
  const result = await submitOrSkipGrant(transaction, services, schedule);
  await transaction
    .insertInto('schedule_occurrences')
    .values({ ...result, schedule_id: id, due_on })
    .execute();

  const next_due_on = getDueDayAfter(schedule, due_on);
  await transaction
    .updateTable('grant_schedules')
    .set(next_due_on ? { next_due_on } : { next_due_on, status: 'ended', end_reason: 'completed' })
    .where('id', '=', id)
    .execute();
  await recordActivity(transaction, services, {
    kind: result.grant_id ? 'schedule.grant_recommended' : 'schedule.grant_skipped',
    subjectId: id,
    fundId: schedule.fund_id,
    details: { due_on },
    shouldAnnounce: true,
  });
  return true;
}

export const runDueSchedulesJob: Job = {
  name: 'run-due-schedules',
  cron: '*/15 * * * *',
  async run(services) {
    await endLapsedSchedules(services);
    let hasRunOccurrence: boolean;
    do {
      hasRunOccurrence = await services.db
        .transaction()
        .execute((transaction) => runNextOccurrence(transaction, services));
    } while (hasRunOccurrence);
  },
};
