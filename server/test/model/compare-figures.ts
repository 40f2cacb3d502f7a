import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { expect } from 'vitest';
import {
  findOpenPledge,
  getAvailable,
  getBalance,
  getNetPaid,
  getPledged,
  getReserved,
  getSharePercent,
  getUnfulfilled,
  listBankMovements,
  sumAmounts,
  sumGrants,
} from './formulas';
import type { Model } from './model';
import type { Campaign, Fund, Pool } from './records';

/** Sums by key and omits zero totals. */
export function sumByKey(entries: [key: string, amount: number][]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const [key, amount] of entries) totals.set(key, (totals.get(key) ?? 0) + amount);
  return new Map([...totals].filter(([, total]) => total !== 0));
}

export async function compareFund(fund: Fund): Promise<void> {
  expect(await fund.owner.call(fundEndpoints.getFund, { fund_id: fund.id })).toMatchObject({
    status: fund.status,
    balance_minor: getBalance(fund),
    available_minor: getAvailable(fund),
    pledged_minor: getPledged(fund),
    reserved_minor: getReserved(fund),
    approved_minor: sumGrants(fund.grants, 'approved'),
  });
}

export async function comparePool(model: Model, pool: Pool, fund: Fund): Promise<void> {
  const paid = getNetPaid(model.grants.filter((grant) => grant.pool === pool));
  const ownPaid = getNetPaid(fund.grants.filter((grant) => grant.pool === pool));
  const pledge = findOpenPledge(fund, pool);

  const actual = await fund.owner.call(poolEndpoints.getPool, { id: pool.id, fund_id: fund.id });

  expect(actual).toMatchObject({
    status: pool.isOpen ? 'open' : 'closed',
    paid_minor: paid,
    pledged_minor: sumAmounts(pool.pledges.filter(({ isOpen }) => isOpen)),
    my_paid_minor: ownPaid,
    my_share_percent: getSharePercent(ownPaid, paid),
    my_pledged_minor: pledge?.amount ?? 0,
    my_unfulfilled_minor: getUnfulfilled(pledge),
  });
}

export async function compareCampaign(model: Model, campaign: Campaign): Promise<void> {
  const grants = model.grants.filter((grant) => grant.campaign === campaign);
  const totals = sumByKey(grants.map((grant) => [grant.fund.currency, getNetPaid([grant])]));
  const otherTotals = [...totals].filter(([currency]) => currency !== campaign.currency);

  const actual = await model.delegate.call(campaignEndpoints.getCampaign, { id: campaign.id });

  expect(actual.paid_minor).toBe(totals.get(campaign.currency) ?? 0);
  expect(sumByKey(actual.other_currencies.map((item) => [item.currency, item.paid_minor]))).toEqual(
    new Map(otherTotals),
  );
}

export async function compareBankTotals({ app, funds }: Model): Promise<void> {
  const { currencies } = await app.staff.call(bookEndpoints.getOverview);

  expect(sumByKey(currencies.map((item) => [item.currency, item.bank_minor]))).toEqual(
    sumByKey(funds.map((fund) => [fund.currency, sumAmounts(listBankMovements(fund))])),
  );
}
