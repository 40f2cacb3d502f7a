import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import {
  drawAmount,
  drawChance,
  pickCaller,
  pickCurrency,
  pickFund,
  pickRecord,
} from '../draw-values';
import { findOpenPledge, getAvailable } from '../formulas';
import type { DrawOperation, Model } from '../model';
import type { Fund, Pool } from '../records';

const MIN_OPEN_POOL_COUNT = 5;

/** Often a pool to which `fund` has pledged, and otherwise mostly one that it can join. */
export function pickPool(model: Model, fund: Fund): Pool | undefined {
  const openPledges = fund.pledges.filter(({ isOpen }) => isOpen);
  if (openPledges.length > 0 && drawChance(model, 70)) {
    return model.random.pickItem(openPledges).pool;
  }
  return pickRecord(model, model.pools, (pool) => pool.isOpen && pool.currency === fund.currency);
}

export const createPool: DrawOperation = (model) => {
  const caller = pickCaller(model, model.app.staff);
  const currency = pickCurrency(model);
  const campaign = drawChance(model, 60) ? model.random.pickItem(model.campaigns) : undefined;
  return {
    caller,
    endpoint: poolEndpoints.createPool,
    input: { name: 'Model Pool', currency, target_minor: 1_000_000, campaign_id: campaign?.id },
    isAllowed: caller === model.app.staff,
    funds: [],
    applyChange(id) {
      model.pools.push({ id, currency, campaign, isOpen: true, pledges: [] });
    },
  };
};

export const closePool: DrawOperation = (model) => {
  const openPoolCount = model.pools.filter(({ isOpen }) => isOpen).length;
  const pool = pickRecord(model, model.pools, ({ isOpen }) => isOpen);
  if (!pool || openPoolCount <= MIN_OPEN_POOL_COUNT) return undefined;
  const caller = pickCaller(model, model.app.staff);
  return {
    caller,
    endpoint: poolEndpoints.closePool,
    input: { id: pool.id },
    isAllowed: caller === model.app.staff && pool.isOpen,
    funds: pool.pledges.map(({ fund }) => fund),
    applyChange() {
      pool.isOpen = false;
      for (const pledge of pool.pledges) pledge.isOpen = false;
    },
  };
};

export const joinPool: DrawOperation = (model) => {
  const fund = pickFund(model);
  const pool = fund && pickPool(model, fund);
  if (!fund || !pool) return undefined;
  const caller = pickCaller(model, fund.owner);
  const amount = drawAmount(model, fund, getAvailable(fund));
  return {
    caller,
    endpoint: poolEndpoints.joinPool,
    input: { id: pool.id, fund_id: fund.id, amount_minor: amount },
    isAllowed:
      caller === fund.owner &&
      fund.status === 'active' &&
      pool.isOpen &&
      pool.currency === fund.currency &&
      amount <= getAvailable(fund),
    funds: [fund],
    applyChange() {
      const openPledge = findOpenPledge(fund, pool);
      if (openPledge) {
        openPledge.amount += amount;
        return;
      }
      const pledge = { fund, pool, amount, isOpen: true };
      fund.pledges.push(pledge);
      pool.pledges.push(pledge);
    },
  };
};

export const leavePool: DrawOperation = (model) => {
  const fund = pickFund(model);
  const pool = fund && pickPool(model, fund);
  if (!fund || !pool) return undefined;
  const caller = pickCaller(model, fund.owner);
  return {
    caller,
    endpoint: poolEndpoints.leavePool,
    input: { id: pool.id, fund_id: fund.id },
    isAllowed: caller === fund.owner,
    funds: [fund],
    applyChange() {
      const pledge = findOpenPledge(fund, pool);
      if (pledge) pledge.isOpen = false;
    },
  };
};
