import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import type { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import { checkCampaignDays } from '@philanthropy/core/campaigns/rules';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import type { CallerContext } from '../../services';
import { getCampaign } from './queries';

export async function createCampaign(
  context: CallerContext,
  input: InputOf<typeof campaignEndpoints.createCampaign>,
): Promise<Campaign> {
  enforceRule(checkCampaignDays(input));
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
  const fields = Object.keys(changes);
  if (fields.length === 0) return getCampaign(context, { id });

  await context.db.transaction().execute(async (transaction) => {
    const storedDays = await transaction
      .selectFrom('campaigns')
      .select(['starts_on', 'ends_on'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceRule(checkCampaignDays({ ...storedDays, ...changes }));

    await transaction.updateTable('campaigns').set(changes).where('id', '=', id).execute();
    await recordActivity(transaction, context, {
      kind: 'campaign.updated',
      subjectId: id,
      details: { fields },
    });
  });
  return getCampaign(context, { id });
}
