import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { checkDayOrder } from '@philanthropy/core/calendar/check-day-order';
import type { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import { applyEdit } from '../../activity/apply-edit';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import type { CallerContext } from '../../services';
import { getCampaign } from './queries';

export async function createCampaign(
  context: CallerContext,
  input: InputOf<typeof campaignEndpoints.createCampaign>,
): Promise<Campaign> {
  enforceRule(checkDayOrder(input));
  const campaignId = await createOnce(context, async (transaction, id) => {
    await transaction
      .insertInto('campaigns')
      .values({ ...input, id })
      .execute();
    await recordActivity(transaction, context, { kind: 'campaign.created', subjectId: id });
  });
  return getCampaign(context, { id: campaignId });
}

export async function updateCampaign(
  context: CallerContext,
  { id, ...changes }: InputOf<typeof campaignEndpoints.updateCampaign>,
): Promise<Campaign> {
  await applyEdit(context, changes, async (transaction) => {
    const storedDays = await transaction
      .selectFrom('campaigns')
      .select(['starts_on', 'ends_on'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceRule(checkDayOrder({ ...storedDays, ...changes }));

    await transaction.updateTable('campaigns').set(changes).where('id', '=', id).execute();
    return { kind: 'campaign.updated', subjectId: id };
  });
  return getCampaign(context, { id });
}
