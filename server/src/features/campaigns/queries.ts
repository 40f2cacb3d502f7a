import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import { ZERO_MINOR } from '@philanthropy/core/money/minor';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import { enforceFlagForMembers } from '../../db/flags';
import type { DB } from '../../db/tables';
import { getToday, type CallerContext } from '../../services';

type CurrencyTotals = Campaign['other_currencies'];

const TOTALS_BY_CURRENCY = sql<CurrencyTotals>`(
  SELECT coalesce(json_agg(totals ORDER BY totals.currency), '[]') FROM (
    SELECT currency, sum(paid_minor) AS paid_minor FROM collective_subtotals
    WHERE collective_id = campaigns.id
    GROUP BY currency HAVING sum(paid_minor) > 0
  ) totals
)`;

function selectCampaigns(db: Database) {
  return db.selectFrom('campaigns').selectAll().select(TOTALS_BY_CURRENCY.as('totals'));
}

function toCampaign({
  totals,
  ...campaign
}: Selectable<DB['campaigns']> & { totals: CurrencyTotals }): Campaign {
  const ownTotal = totals.find(({ currency }) => currency === campaign.currency);
  return {
    ...campaign,
    paid_minor: ownTotal?.paid_minor ?? ZERO_MINOR,
    other_currencies: totals.filter((total) => total !== ownTotal),
  };
}

export async function getCampaign(
  context: CallerContext,
  { id }: { id: string },
): Promise<Campaign> {
  await enforceFlagForMembers(context, 'pools');
  const query = selectCampaigns(context.db).where('id', '=', id);
  return toCampaign(await query.executeTakeFirstOrThrow(createNotFoundError));
}

export async function listCampaigns(
  context: CallerContext,
  { has_ended, ...pageInput }: InputOf<typeof campaignEndpoints.listCampaigns>,
): Promise<Page<Campaign>> {
  await enforceFlagForMembers(context, 'pools');
  let query = selectCampaigns(context.db);
  if (has_ended !== undefined) {
    query = query.where('ends_on', has_ended ? '<' : '>=', getToday(context));
  }
  const page = await fetchPage(query, pageInput, {
    direction: 'desc',
    keys: { 'campaigns.ends_on': 'day', 'campaigns.sequence': 'integer' },
  });
  return { ...page, items: page.items.map(toCampaign) };
}
