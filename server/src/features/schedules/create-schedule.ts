import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { AFFIRMATION } from '@philanthropy/core/grants/recognition';
import { checkGrantParties } from '@philanthropy/core/grants/rules';
import type { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { checkNewSchedule } from '@philanthropy/core/schedules/rules';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { enqueueJob } from '../../jobs/job';
import { lockFund } from '../../ledger/lock-fund';
import { getNow, getToday, type FundContext } from '../../services';
import { pickCause } from '../grants/pick-cause';
import { getRecipientFacts } from '../nonprofits/queries';
import { getSchedule } from './queries';
import { runDueSchedulesJob } from './run-due-schedules';

export async function createSchedule(
  context: FundContext,
  input: InputOf<typeof scheduleEndpoints.createSchedule>,
): Promise<Schedule> {
  const { caller, fundId } = context;
  const today = getToday(context);

  const scheduleId = await createOnce(context, async (transaction, id) => {
    const nonprofit = await getRecipientFacts(transaction, input.nonprofit_id, today);
    const fund = await lockFund(transaction, fundId);
    enforceRule(checkGrantParties(fund, nonprofit) ?? checkNewSchedule(fund, input, today));
    const access = await transaction
      .selectFrom('fund_access')
      .select('id')
      .where('fund_id', '=', fundId)
      .where('user_id', '=', caller.id)
      .executeTakeFirstOrThrow(createNotFoundError);

    await transaction
      .insertInto('grant_schedules')
      .values({
        ...input,
        id,
        fund_id: fundId,
        author_id: caller.id,
        access_id: access.id,
        cause: pickCause(nonprofit.causes, input.cause),
        recognition: input.recognition ?? fund.default_recognition,
        affirmation: AFFIRMATION,
        next_due_on: input.starts_on,
        created_at: getNow(context),
      })
      .execute();
    await recordActivity(transaction, context, {
      kind: 'schedule.created',
      subjectId: id,
      fundId,
      shouldAnnounce: true,
    });
    if (input.starts_on === today) await enqueueJob(transaction, runDueSchedulesJob, {});
  });
  return getSchedule(context.db, scheduleId);
}
