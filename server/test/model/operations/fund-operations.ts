import { closingEndpoints } from '@philanthropy/core/closing/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { createDelegate } from '../../support/giving-factories';
import { pickCaller, pickCurrency, pickFund, pickRecord } from '../draw-values';
import { getBalance, getMinimumGrant, getPledged, OPEN_STATUSES, sumGrants } from '../formulas';
import type { DrawOperation } from '../model';
import type { Fund } from '../records';
import { addGrant } from './grant-operations';

export const createFund: DrawOperation = (model) => {
  const owner = model.random.pickItem(model.owners);
  const currency = pickCurrency(model);
  return {
    caller: owner,
    endpoint: fundEndpoints.createFund,
    input: { name: 'Model Fund', mission: 'A fair start.', focus_causes: [], currency },
    isAllowed: !model.funds.some((fund) => fund.owner === owner && fund.status !== 'closed'),
    funds: [],
    async applyChange(id) {
      const records = { contributions: [], grants: [], pledges: [] };
      model.funds.push({ id, currency, owner, status: 'pending', signOffAbove: null, ...records });
      await createDelegate(model.app, { id, currency, owner }, 'recommend', model.delegate);
    },
  };
};

function defineStatusChange(
  status: Fund['status'],
  canChange: (fund: Fund) => boolean,
): DrawOperation {
  return (model) => {
    const fund = pickRecord(model, model.funds, canChange);
    if (!fund) return undefined;
    return {
      caller: model.app.staff,
      endpoint: fundEndpoints.setFundStatus,
      input: { id: fund.id, status },
      isAllowed: canChange(fund),
      funds: [fund],
      applyChange() {
        fund.status = status;
      },
    };
  };
}

export const activateFund = defineStatusChange('active', ({ status }) => status === 'pending');

function isSettled(fund: Fund): boolean {
  if (fund.status !== 'active') return false;
  return getPledged(fund) === 0 && sumGrants(fund.grants, ...OPEN_STATUSES) === 0;
}

export const closeFund = defineStatusChange(
  'closed',
  (fund) => isSettled(fund) && getBalance(fund) === 0,
);

function needsClosingGrant(fund: Fund): boolean {
  return isSettled(fund) && getBalance(fund) > 0 && getBalance(fund) < getMinimumGrant(fund);
}

export const enterClosingGrant: DrawOperation = (model) => {
  const fund = pickRecord(model, model.funds, needsClosingGrant);
  if (!fund) return undefined;
  const nonprofit = model.random.pickItem(model.nonprofits);
  return {
    caller: model.app.staff,
    endpoint: closingEndpoints.enterClosingGrant,
    input: { id: fund.id, nonprofit_id: nonprofit.id },
    isAllowed: needsClosingGrant(fund) && nonprofit.isEligible,
    funds: [fund],
    applyChange(id) {
      const terms = { fund, nonprofit, amount: getBalance(fund), cause: nonprofit.causes[0] };
      addGrant(model, { id, ...terms, status: 'submitted', returns: [] });
    },
  };
};

export const setSignOffLimit: DrawOperation = (model) => {
  const fund = pickFund(model);
  if (fund?.status !== 'active') return undefined;
  const caller = pickCaller(model, fund.owner);
  const minimum = getMinimumGrant(fund);
  const limit = model.random.pickItem([null, 0, minimum, minimum * 5]);
  return {
    caller,
    endpoint: fundEndpoints.updateFund,
    input: { id: fund.id, sign_off_above_minor: limit },
    isAllowed: caller === fund.owner,
    funds: [fund],
    applyChange() {
      fund.signOffAbove = limit;
    },
  };
};
