import { expect, test } from 'vitest';
import { setUpTestApp } from '../support/set-up-test-app';
import { compareBankTotals, compareCampaign, compareFund, comparePool } from './compare-figures';
import { compareDashboard, compareReport, compareStatement } from './compare-reports';
import { createModel, createOwners, DAY_COUNT, setClockDay, TIME_ZONE } from './create-model';
import { drawBankDay, shiftDay } from './draw-values';
import type { DrawOperation, Model, Operation } from './model';
import * as contributions from './operations/contribution-operations';
import * as funds from './operations/fund-operations';
import * as grants from './operations/grant-operations';
import * as payments from './operations/payment-operations';
import * as pools from './operations/pool-operations';
import { retryWrite } from './operations/retry-write';
import type { Fund } from './records';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATIONS ?? 3000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const OPERATIONS_PER_FULL_COMPARISON = 30;
// An old fund always has something open, so a long run needs new ones to exercise closing.
const OPERATIONS_PER_OWNER_GROUP = 3000;
const TIMEOUT_MS = 60_000 + OPERATION_COUNT * 100;

const OPERATION_WEIGHTS: Record<string, [DrawOperation, number]> = {
  createFund: [funds.createFund, 3],
  activateFund: [funds.activateFund, 3],
  closeFund: [funds.closeFund, 2],
  enterClosingGrant: [funds.enterClosingGrant, 3],
  setSignOffLimit: [funds.setSignOffLimit, 2],
  recordContribution: [contributions.recordContribution, 8],
  reverseContribution: [contributions.reverseContribution, 2],
  correctContribution: [contributions.correctContribution, 1],
  recommendGrant: [grants.recommendGrant, 30],
  signOffGrant: [grants.signOffGrant, 5],
  cancelGrant: [grants.cancelGrant, 2],
  approveGrant: [grants.approveGrant, 14],
  declineGrant: [grants.declineGrant, 2],
  withdrawApproval: [grants.withdrawApproval, 2],
  editNonprofit: [grants.editNonprofit, 4],
  payGrant: [payments.payGrant, 8],
  createPaymentRun: [payments.createPaymentRun, 6],
  payRunGrants: [payments.payRunGrants, 5],
  releaseRunGrants: [payments.releaseRunGrants, 2],
  recordReturn: [payments.recordReturn, 3],
  createPool: [pools.createPool, 2],
  closePool: [pools.closePool, 3],
  joinPool: [pools.joinPool, 8],
  leavePool: [pools.leavePool, 2],
  retryWrite: [retryWrite, 4],
};

const weightedKinds = Object.entries(OPERATION_WEIGHTS).flatMap(([kind, [drawOperation, length]]) =>
  Array.from({ length }, () => ({ kind, drawOperation })),
);

const app = await setUpTestApp({ config: { timeZone: TIME_ZONE } });

async function runOperation(model: Model, operation: Operation): Promise<void> {
  const { caller, endpoint, input, isAllowed, idempotencyKey } = operation;
  // The key changes only after an accepted write, so a stored refusal would break a later request.
  const key = idempotencyKey ?? `model-write-${model.keyedWrites.length}`;

  const { status, body } = await caller.request(endpoint, input, { 'idempotency-key': key });

  const expectedStatuses = isAllowed ? [200, 201] : [400, 403, 404, 409, 422];
  expect(status, JSON.stringify(body)).toBeOneOf(expectedStatuses);
  if (isAllowed) {
    const { id: recordId } = body as { id: string };
    await operation.applyChange(recordId);
    if (endpoint.isIdempotent && !idempotencyKey) {
      model.keyedWrites.push({ operation, key, recordId });
    }
  }
  for (const fund of operation.funds) await compareFund(fund);
}

async function compareAllFigures(model: Model, fund: Fund): Promise<void> {
  const { drawInteger, pickItem } = model.random;
  const currentYear = Number(model.today.slice(0, 4));
  const year = currentYear - drawInteger(0, 1);
  const startsOn = drawBankDay(model);
  const usedPools = [...fund.grants, ...fund.pledges].flatMap(({ pool }) => pool ?? []);

  await compareDashboard(fund, currentYear);
  await compareReport(fund, { year });
  await compareReport(fund, { year, quarter: drawInteger(1, 4) });
  await compareStatement(fund, startsOn, shiftDay(startsOn, drawInteger(0, 400)));
  await compareCampaign(model, pickItem(model.campaigns));
  await compareBankTotals(model);
  if (usedPools.length > 0) await comparePool(model, pickItem(usedPools), fund);
  for (const { pool, isOpen } of fund.pledges) if (isOpen) await comparePool(model, pool, fund);
}

test(
  `the API agrees with the model over ${OPERATION_COUNT} operations with seed ${SEED}`,
  { timeout: TIMEOUT_MS },
  async () => {
    const model = await createModel(app, SEED);
    const acceptedKinds = new Set<string>();
    const refusedKinds = new Set<string>();

    const allKinds = new Set(Object.keys(OPERATION_WEIGHTS));
    const isCovered = () =>
      acceptedKinds.size === allKinds.size && refusedKinds.size === allKinds.size;

    let index = 0;
    // With some seeds, a rare refusal first occurs after OPERATION_COUNT operations.
    while (index < (isCovered() ? OPERATION_COUNT : 2 * OPERATION_COUNT)) {
      model.today = setClockDay(app, Math.floor((index / OPERATION_COUNT) * DAY_COUNT));
      const { kind, drawOperation } = model.random.pickItem(weightedKinds);
      const operation = drawOperation(model);
      if (!operation) continue;
      index += 1;
      try {
        await runOperation(model, operation);
        if (index % OPERATIONS_PER_FULL_COMPARISON === 0 && model.funds.length > 0) {
          await compareAllFigures(model, operation.funds[0] ?? model.random.pickItem(model.funds));
        }
      } catch (error) {
        const input = JSON.stringify(operation.input);
        throw new Error(`Mismatch at operation ${index}, ${kind} ${input}`, { cause: error });
      }
      (operation.isAllowed ? acceptedKinds : refusedKinds).add(kind);
      if (index % OPERATIONS_PER_OWNER_GROUP === 0) model.owners = await createOwners(app);
    }
    for (const fund of model.funds) await compareAllFigures(model, fund);

    expect(acceptedKinds, 'kinds that were accepted at least once').toEqual(allKinds);
    expect(refusedKinds, 'kinds that were refused at least once').toEqual(allKinds);
  },
);
