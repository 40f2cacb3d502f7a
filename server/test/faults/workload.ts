import { randomUUID } from 'node:crypto';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import type { Random } from '../../dev/demo/random';
import type { Account } from '../support/account-factories';
import type { HttpCall } from '../support/fetch-endpoint';
import type { OwnedFund } from '../support/giving-factories';
import type { Cluster } from './cluster';

const BANK_DAY = '2024-06-30';

export interface AcknowledgedRecord {
  id: string;
  fund: OwnedFund;
  amount: number;
}

export interface AcknowledgedGrant extends AcknowledgedRecord {
  /** Every status that a response confirmed. */
  statuses: Set<string>;
}

/** What the clients share. The records are those that a server acknowledged. */
export interface Workload {
  cluster: Cluster;
  random: Random;
  staff: Account;
  funds: OwnedFund[];
  nonprofitId: string;
  poolId: string;
  contributions: AcknowledgedRecord[];
  pledges: AcknowledgedRecord[];
  grants: AcknowledgedGrant[];
  returns: AcknowledgedRecord[];
}

/** Returns the ID, or undefined for a refusal. One call in five goes to both servers at once. */
async function createRecord({ cluster, random }: Workload, call: HttpCall) {
  const keyedCall = { ...call, idempotencyKey: randomUUID() };
  const copies = random.drawInteger(1, 5) === 1 ? [keyedCall, keyedCall] : [keyedCall];
  const responses = await Promise.all(copies.map(cluster.sendUntilAnswered));
  return responses.find(({ status }) => status === 201)?.body.id as string | undefined;
}

async function changeStatus({ cluster }: Workload, grant: AcknowledgedGrant, call: HttpCall) {
  // A refused transition also names the grant's status, as after a retry of a committed attempt.
  const { body } = await cluster.sendUntilAnswered(call);
  if (typeof body.status === 'string') grant.statuses.add(body.status);
}

/** One of the latest few grants that reached `status` and no later one, so that clients collide. */
function pickGrant({ grants, random }: Workload, status: 'submitted' | 'approved' | 'paid') {
  const statusCount = ['submitted', 'approved', 'paid'].indexOf(status) + 1;
  const matches = grants.filter(
    ({ statuses }) => statuses.has(status) && statuses.size === statusCount,
  );
  return matches.length > 0 ? random.pickItem(matches.slice(-8)) : undefined;
}

async function recordContribution(workload: Workload): Promise<void> {
  const fund = workload.random.pickItem(workload.funds);
  const amount = workload.random.drawInteger(100_00, 1000_00);
  const id = await createRecord(workload, {
    caller: workload.staff,
    endpoint: contributionEndpoints.recordContribution,
    input: { id: fund.id, amount_minor: amount, received_on: BANK_DAY },
  });
  if (id) workload.contributions.push({ id, fund, amount });
}

async function recommendGrant(workload: Workload): Promise<void> {
  const fund = workload.random.pickItem(workload.funds);
  const amount = workload.random.drawInteger(100_00, 800_00);
  const id = await createRecord(workload, {
    caller: fund.owner,
    endpoint: grantEndpoints.recommendGrant,
    input: {
      nonprofit_id: workload.nonprofitId,
      pool_id: workload.random.pickItem([null, null, workload.poolId]),
      amount_minor: amount,
      purpose: 'Saturday classes',
      restriction: 'general',
    },
  });
  if (id) workload.grants.push({ id, fund, amount, statuses: new Set(['submitted']) });
}

async function joinPool(workload: Workload): Promise<void> {
  const fund = workload.random.pickItem(workload.funds);
  const amount = workload.random.drawInteger(1, 400_00);
  const id = await createRecord(workload, {
    caller: fund.owner,
    endpoint: poolEndpoints.joinPool,
    input: { id: workload.poolId, amount_minor: amount },
  });
  if (id) workload.pledges.push({ id, fund, amount });
}

async function replacePool(workload: Workload): Promise<void> {
  const { cluster, staff: caller, poolId } = workload;
  const input = { name: 'Coaches for Girls', currency: 'USD', target_minor: 20_000_00 };
  const id = await createRecord(workload, { caller, endpoint: poolEndpoints.createPool, input });
  workload.poolId = id ?? poolId;
  await cluster.sendUntilAnswered({
    caller,
    endpoint: poolEndpoints.closePool,
    input: { id: poolId },
  });
}

function reviewGrant(workload: Workload, grant: AcknowledgedGrant, change: object): Promise<void> {
  return changeStatus(workload, grant, {
    caller: workload.staff,
    endpoint: grantEndpoints.reviewGrant,
    input: { id: grant.id, ...change },
  });
}

function cancelGrant(workload: Workload, grant: AcknowledgedGrant): Promise<void> {
  return changeStatus(workload, grant, {
    caller: grant.fund.owner,
    endpoint: grantEndpoints.cancelGrant,
    input: { id: grant.id },
  });
}

async function payThroughRun(workload: Workload, grant: AcknowledgedGrant): Promise<void> {
  const { cluster, staff: caller } = workload;
  const grants = [...new Set([grant, pickGrant(workload, 'approved') ?? grant])];
  const id = await createRecord(workload, {
    caller,
    endpoint: paymentEndpoints.createPaymentRun,
    input: { grant_ids: grants.map((item) => item.id) },
  });
  if (!id) return;
  const input = { id, paid_on: BANK_DAY };
  await cluster.sendUntilAnswered({ caller, endpoint: paymentEndpoints.payRunGrants, input });
  // No other client knows the run, so even a refusal means that an earlier attempt paid it.
  for (const { statuses } of grants) statuses.add('paid');
}

async function recordReturn(workload: Workload, grant: AcknowledgedGrant): Promise<void> {
  const amount = workload.random.drawInteger(1, grant.amount);
  const id = await createRecord(workload, {
    caller: workload.staff,
    endpoint: returnEndpoints.recordReturn,
    input: { id: grant.id, amount_minor: amount, returned_on: BANK_DAY, reason: 'Unspent.' },
  });
  if (id) workload.returns.push({ id, fund: grant.fund, amount });
}

/** Grants ask for more than contributions supply, so the clients compete for each fund's last money. */
export function runRandomOperation(workload: Workload): Promise<void> {
  const percentile = workload.random.drawInteger(1, 100);
  const submitted = pickGrant(workload, 'submitted');
  const approved = pickGrant(workload, 'approved');
  const paid = pickGrant(workload, 'paid');
  const payment = { status: 'paid', paid_on: BANK_DAY };

  if (percentile <= 2) return replacePool(workload);
  if (percentile <= 10) return joinPool(workload);
  if (percentile <= 22) return recordContribution(workload);
  if (percentile <= 26 && paid) return recordReturn(workload, paid);
  if (percentile <= 32 && approved) return payThroughRun(workload, approved);
  if (percentile <= 40 && approved) return reviewGrant(workload, approved, payment);
  if (percentile <= 58 && submitted)
    return reviewGrant(workload, submitted, { status: 'approved' });
  if (percentile <= 62 && submitted) return cancelGrant(workload, submitted);
  return recommendGrant(workload);
}
