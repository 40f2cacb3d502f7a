import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import type { Account } from '../../support/account-factories';
import { drawAmount, drawBankDay, drawChance, pickGrant, pickRecord } from '../draw-values';
import { canAdvance, convertToMinor, sumAmounts } from '../formulas';
import { TWO_PERSON_THRESHOLD_MAJOR, type DrawOperation, type Model } from '../model';
import type { Grant, PaymentRun } from '../records';
import { planGrantUpdate } from './grant-operations';

function passesTwoPersonRule({ amount, approver, fund }: Grant, payer: Account): boolean {
  return payer !== approver || amount < convertToMinor(TWO_PERSON_THRESHOLD_MAJOR, fund.currency);
}

function canPay(grant: Grant, payer: Account): boolean {
  const isDue = grant.status === 'approved' && !grant.holdingRun;
  return isDue && canAdvance(grant) && passesTwoPersonRule(grant, payer);
}

function listHeldGrants(run: PaymentRun): Grant[] {
  return run.grants.filter(({ holdingRun }) => holdingRun === run);
}

/** One grant of a run, or else all that it holds, which is the default of `grant_ids`. */
function drawRunSelection(model: Model) {
  const run = pickRecord(model, model.runs, (candidate) => listHeldGrants(candidate).length > 0);
  if (!run) return undefined;
  const namedGrants = drawChance(model, 40) ? [model.random.pickItem(run.grants)] : undefined;
  const grants = namedGrants ?? listHeldGrants(run);
  return {
    grants,
    input: { id: run.id, grant_ids: namedGrants?.map(({ id }) => id) },
    isHeld: grants.length > 0 && grants.every(({ holdingRun }) => holdingRun === run),
  };
}

export const payGrant: DrawOperation = (model) => {
  const grant = pickGrant(model, 'approved');
  if (!grant) return undefined;
  const caller = model.random.pickItem(model.staff);
  const paidOn = drawBankDay(model);
  return {
    caller,
    endpoint: grantEndpoints.reviewGrant,
    input: { id: grant.id, status: 'paid', paid_on: paidOn === model.today ? undefined : paidOn },
    isAllowed: canPay(grant, caller) && paidOn <= model.today,
    ...planGrantUpdate([grant], { status: 'paid', paidOn }),
  };
};

export const createPaymentRun: DrawOperation = (model) => {
  const length = model.random.drawInteger(1, 3);
  const picks = Array.from({ length }, () => pickGrant(model, 'approved'));
  const grants = [...new Set(picks)].filter((grant) => grant !== undefined);
  if (grants.length === 0) return undefined;
  const caller = model.random.pickItem(model.staff);
  const currencies = new Set(grants.map(({ fund }) => fund.currency));
  return {
    caller,
    endpoint: paymentEndpoints.createPaymentRun,
    input: { grant_ids: grants.map(({ id }) => id) },
    isAllowed: currencies.size === 1 && grants.every((grant) => canPay(grant, caller)),
    funds: grants.map(({ fund }) => fund),
    applyChange(id) {
      const run = { id, grants };
      model.runs.push(run);
      for (const grant of grants) grant.holdingRun = run;
    },
  };
};

// Eligibility and the balance were checked at the export, and the money has left since.
export const payRunGrants: DrawOperation = (model) => {
  const selection = drawRunSelection(model);
  if (!selection) return undefined;
  const caller = model.random.pickItem(model.staff);
  const paidOn = drawBankDay(model);
  return {
    caller,
    endpoint: paymentEndpoints.payRunGrants,
    input: { ...selection.input, paid_on: paidOn },
    isAllowed:
      selection.isHeld &&
      paidOn <= model.today &&
      selection.grants.every((grant) => passesTwoPersonRule(grant, caller)),
    ...planGrantUpdate(selection.grants, { status: 'paid', paidOn, holdingRun: undefined }),
  };
};

export const releaseRunGrants: DrawOperation = (model) => {
  const selection = drawRunSelection(model);
  if (!selection) return undefined;
  return {
    caller: model.random.pickItem(model.staff),
    endpoint: paymentEndpoints.releaseRunGrants,
    input: { ...selection.input, reason: 'The bank rejected it.' },
    isAllowed: selection.isHeld,
    ...planGrantUpdate(selection.grants, { holdingRun: undefined }),
  };
};

export const recordReturn: DrawOperation = (model) => {
  const grant = pickGrant(model, 'paid');
  if (!grant) return undefined;
  const returnable = grant.amount - sumAmounts(grant.returns);
  const amount = drawAmount(model, grant.fund, returnable);
  const returnedOn = drawBankDay(model, grant.paidOn);
  return {
    caller: model.app.staff,
    endpoint: returnEndpoints.recordReturn,
    input: { id: grant.id, amount_minor: amount, returned_on: returnedOn, reason: 'Unspent.' },
    isAllowed: grant.status === 'paid' && amount <= returnable && returnedOn <= model.today,
    funds: [grant.fund],
    applyChange() {
      grant.returns.push({ amount, returnedOn });
      grant.fund.status = 'active';
    },
  };
};
