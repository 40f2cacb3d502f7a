import type { InputOf } from '@philanthropy/core/api/endpoint';
import { addDays } from '@philanthropy/core/calendar/day';
import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pledge, Pool } from '@philanthropy/core/pools/schemas';
import { getToday } from '../../src/services';
import type { StaffedServer } from './account-factories';
import type { OwnedFund } from './giving-factories';

export function createCampaign(
  app: StaffedServer,
  input: Partial<InputOf<typeof campaignEndpoints.createCampaign>> = {},
): Promise<Campaign> {
  return app.staff.call(campaignEndpoints.createCampaign, {
    title: 'Level Ground',
    theme: 'A summer of women’s sport',
    starts_on: getToday(app),
    ends_on: addDays(getToday(app), 90),
    goal_minor: toMinor(10_000_00),
    currency: 'USD',
    ...input,
  });
}

export function createPool(
  app: StaffedServer,
  input: Partial<InputOf<typeof poolEndpoints.createPool>> = {},
): Promise<Pool> {
  return app.staff.call(poolEndpoints.createPool, {
    name: 'Coaches for Girls',
    currency: 'USD',
    target_minor: toMinor(20_000_00),
    ...input,
  });
}

export function createPledge(
  fund: OwnedFund,
  pool: { id: string },
  amountMinor: number,
): Promise<Pledge> {
  return fund.owner.call(poolEndpoints.joinPool, {
    id: pool.id,
    fund_id: fund.id,
    amount_minor: toMinor(amountMinor),
  });
}
