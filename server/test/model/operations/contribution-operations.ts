import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { drawBankDay, pickFund, pickRecord } from '../draw-values';
import { getMinimumGrant } from '../formulas';
import type { DrawOperation, Model } from '../model';
import type { Contribution, Fund } from '../records';

function drawTerms(model: Model, fund: Fund) {
  const amount = model.random.drawInteger(1, getMinimumGrant(fund) * 20);
  return { fund, amount, receivedOn: drawBankDay(model) };
}

function addContribution(model: Model, contribution: Contribution): void {
  model.contributions.push(contribution);
  contribution.fund.contributions.push(contribution);
}

function pickContribution(model: Model): Contribution | undefined {
  return pickRecord(model, model.contributions, ({ reversedOn }) => !reversedOn);
}

export const recordContribution: DrawOperation = (model) => {
  const fund = pickFund(model);
  if (!fund) return undefined;
  const terms = drawTerms(model, fund);
  return {
    caller: model.app.staff,
    endpoint: contributionEndpoints.recordContribution,
    input: { id: fund.id, amount_minor: terms.amount, received_on: terms.receivedOn },
    isAllowed: fund.status === 'active' && terms.receivedOn <= model.today,
    funds: [fund],
    applyChange: (id) => addContribution(model, { id, ...terms }),
  };
};

export const reverseContribution: DrawOperation = (model) => {
  const contribution = pickContribution(model);
  if (!contribution) return undefined;
  const reversedOn = drawBankDay(model, contribution.receivedOn);
  return {
    caller: model.app.staff,
    endpoint: contributionEndpoints.reverseContribution,
    input: { id: contribution.id, reason: 'Bounced.', reversed_on: reversedOn },
    isAllowed: !contribution.reversedOn && reversedOn <= model.today,
    funds: [contribution.fund],
    applyChange() {
      contribution.reversedOn = reversedOn;
      contribution.fund.status = 'active';
    },
  };
};

export const correctContribution: DrawOperation = (model) => {
  const original = pickContribution(model);
  if (!original) return undefined;
  const terms = drawTerms(model, original.fund);
  return {
    caller: model.app.staff,
    endpoint: contributionEndpoints.correctContribution,
    input: {
      id: original.id,
      reason: 'Mistyped.',
      amount_minor: terms.amount,
      received_on: terms.receivedOn,
    },
    isAllowed: !original.reversedOn && terms.receivedOn <= model.today,
    funds: [original.fund],
    applyChange(id) {
      original.reversedOn = original.receivedOn;
      original.fund.status = 'active';
      addContribution(model, { id, ...terms });
    },
  };
};
