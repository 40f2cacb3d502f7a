import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { drawAmount, drawChance, pickCaller, pickFund, pickGrant } from '../draw-values';
import {
  canAdvance,
  findOpenPledge,
  getAvailable,
  getMinimumGrant,
  getUnfulfilled,
} from '../formulas';
import type { DrawOperation, Model } from '../model';
import type { Grant, Nonprofit } from '../records';
import { pickPool } from './pool-operations';

export function addGrant(model: Model, grant: Grant): void {
  model.grants.push(grant);
  grant.fund.grants.push(grant);
}

/** The `funds` and `applyChange` of an operation that assigns `changes` to each of `grants`. */
export function planGrantUpdate(grants: Grant[], changes: Partial<Grant>) {
  return {
    funds: [...new Set(grants.map(({ fund }) => fund))],
    applyChange() {
      for (const grant of grants) Object.assign(grant, changes);
    },
  };
}

export const recommendGrant: DrawOperation = (model) => {
  const fund = pickFund(model);
  if (!fund) return undefined;
  const { pickItem } = model.random;
  const recommender = pickItem([fund.owner, model.delegate]);
  const nonprofit = pickItem(model.nonprofits);
  const cause = drawChance(model, 20) ? pickItem([...nonprofit.causes, 'other']) : undefined;
  const campaign = drawChance(model, 25) ? pickItem(model.campaigns) : undefined;
  const pool = drawChance(model, 45) ? pickPool(model, fund) : undefined;
  const pledge = findOpenPledge(fund, pool);
  const limit = getAvailable(fund) + getUnfulfilled(pledge);
  const amount = drawAmount(model, fund, limit);
  const isDestinationOpen = pool
    ? pool.isOpen && pool.currency === fund.currency
    : !campaign || model.today <= campaign.endsOn;
  const needsSignOff = recommender !== fund.owner && amount > (fund.signOffAbove ?? Infinity);

  return {
    caller: recommender,
    endpoint: grantEndpoints.recommendGrant,
    input: {
      fund_id: fund.id,
      nonprofit_id: nonprofit.id,
      amount_minor: amount,
      purpose: 'Saturday classes',
      restriction: 'general',
      cause,
      campaign_id: campaign?.id,
      pool_id: pool?.id,
    },
    isAllowed:
      fund.status === 'active' &&
      nonprofit.isEligible &&
      (!cause || nonprofit.causes.includes(cause)) &&
      isDestinationOpen &&
      getAvailable(fund) >= 0 &&
      amount >= getMinimumGrant(fund) &&
      amount <= limit,
    funds: [fund],
    applyChange: (id) =>
      addGrant(model, {
        id,
        fund,
        nonprofit,
        amount,
        recommender,
        pool,
        campaign: pool ? pool.campaign : campaign,
        cause: cause ?? nonprofit.causes[0],
        status: needsSignOff ? 'awaiting_owner' : 'submitted',
        draw: pledge && { pledge, amount: Math.min(amount, getUnfulfilled(pledge)) },
        returns: [],
      }),
  };
};

export const signOffGrant: DrawOperation = (model) => {
  const grant = pickGrant(model, 'awaiting_owner');
  if (!grant) return undefined;
  const caller = pickCaller(model, grant.fund.owner);
  return {
    caller,
    endpoint: grantEndpoints.signOffGrant,
    input: { id: grant.id },
    isAllowed:
      caller === grant.fund.owner && grant.status === 'awaiting_owner' && canAdvance(grant),
    ...planGrantUpdate([grant], { status: 'submitted' }),
  };
};

export const cancelGrant: DrawOperation = (model) => {
  const grant = pickGrant(model, 'awaiting_owner', 'submitted');
  if (!grant) return undefined;
  const caller = model.random.pickItem([grant.fund.owner, model.delegate]);
  return {
    caller,
    endpoint: grantEndpoints.cancelGrant,
    input: { id: grant.id },
    isAllowed:
      (caller === grant.fund.owner || caller === grant.recommender) &&
      (grant.status === 'awaiting_owner' || grant.status === 'submitted'),
    ...planGrantUpdate([grant], { status: 'cancelled' }),
  };
};

export const approveGrant: DrawOperation = (model) => {
  const grant = pickGrant(model, 'submitted');
  if (!grant) return undefined;
  const approver = model.random.pickItem(model.staff);
  return {
    caller: approver,
    endpoint: grantEndpoints.reviewGrant,
    input: { id: grant.id, status: 'approved' },
    isAllowed: grant.status === 'submitted' && canAdvance(grant),
    ...planGrantUpdate([grant], { status: 'approved', approver }),
  };
};

export const declineGrant: DrawOperation = (model) => {
  const grant = pickGrant(model, 'submitted');
  if (!grant) return undefined;
  const reason = drawChance(model, 90) ? 'Outside the mission.' : undefined;
  return {
    caller: model.app.staff,
    endpoint: grantEndpoints.reviewGrant,
    input: { id: grant.id, status: 'declined', decline_reason: reason },
    isAllowed: grant.status === 'submitted' && reason !== undefined,
    ...planGrantUpdate([grant], { status: 'declined' }),
  };
};

export const withdrawApproval: DrawOperation = (model) => {
  const grant = pickGrant(model, 'approved');
  if (!grant) return undefined;
  return {
    caller: model.app.staff,
    endpoint: grantEndpoints.withdrawApproval,
    input: { id: grant.id, reason: 'Needs another review.' },
    isAllowed: grant.status === 'approved' && !grant.holdingRun,
    ...planGrantUpdate([grant], { status: 'submitted' }),
  };
};

export const editNonprofit: DrawOperation = (model) => {
  const { pickItem } = model.random;
  const nonprofit = pickItem(model.nonprofits);
  const caller = pickCaller(model, model.app.staff);
  const isEligible = drawChance(model, 85);
  const causes: Nonprofit['causes'] = [
    pickItem(['education', 'arts', 'sport']),
    pickItem(['health', 'environment']),
  ];
  return {
    caller,
    endpoint: nonprofitEndpoints.updateNonprofit,
    input: { id: nonprofit.id, eligible: isEligible, causes },
    isAllowed: caller === model.app.staff,
    funds: [],
    applyChange() {
      Object.assign(nonprofit, { isEligible, causes });
    },
  };
};
