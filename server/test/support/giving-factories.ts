import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Day } from '@philanthropy/core/calendar/day';
import {
  contributionEndpoints,
  type Contribution,
} from '@philanthropy/core/contributions/endpoints';
import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { getToday } from '../../src/services';
import { createMember, type Account, type StaffedServer } from './account-factories';

export interface OwnedFund {
  id: string;
  currency: string;
  owner: Account;
}

type FundOptions = Partial<InputOf<typeof fundEndpoints.createFund>> & {
  owner?: Account;
  balanceMinor?: number;
};

/** An active fund, with a new owner unless one is given. */
export async function createFund(
  app: StaffedServer,
  options: FundOptions = {},
): Promise<OwnedFund> {
  const { owner = await createMember(app), balanceMinor = 0, ...input } = options;
  const { id, currency } = await owner.call(fundEndpoints.createFund, {
    name: 'Open Field Fund',
    mission: 'A fair start for every young person.',
    focus_causes: ['education'],
    currency: 'USD',
    ...input,
  });
  await app.staff.call(fundEndpoints.setFundStatus, { id, status: 'active' });
  if (balanceMinor > 0) await createContribution(app, { id }, balanceMinor);
  return { id, currency, owner };
}

export function readFund(fund: OwnedFund): Promise<Fund> {
  return fund.owner.call(fundEndpoints.getFund, { fund_id: fund.id });
}

export function createContribution(
  app: StaffedServer,
  fund: { id: string },
  amountMinor: number,
  receivedOn = getToday(app),
): Promise<Contribution> {
  return app.staff.call(contributionEndpoints.recordContribution, {
    id: fund.id,
    amount_minor: toMinor(amountMinor),
    received_on: receivedOn,
  });
}

/** Gives `account`, or a new member, a role in `fund`. */
export async function createDelegate(
  app: StaffedServer,
  fund: OwnedFund,
  role: 'view' | 'recommend',
  account?: Account,
): Promise<Account> {
  const delegate = account ?? (await createMember(app));
  const { id } = await fund.owner.call(delegateEndpoints.inviteDelegate, {
    id: fund.id,
    email: delegate.email,
    role,
  });
  await delegate.call(delegateEndpoints.acceptInvitation, { id });
  return delegate;
}

export function createNonprofit(
  app: StaffedServer,
  input: Partial<InputOf<typeof nonprofitEndpoints.createNonprofit>> = {},
): Promise<Nonprofit> {
  return app.staff.call(nonprofitEndpoints.createNonprofit, {
    name: 'Riverbend Youth Arts',
    country: 'GH',
    causes: ['education', 'arts'],
    eligible: true,
    ...input,
  });
}

type GrantInput = InputOf<typeof grantEndpoints.recommendGrant>;

export function buildGrantInput(nonprofit: { id: string }, amountMinor = 500_00): GrantInput {
  return {
    nonprofit_id: nonprofit.id,
    amount_minor: toMinor(amountMinor),
    purpose: 'Saturday classes',
    restriction: 'general',
  };
}

type GrantOptions = Partial<GrantInput> & {
  status?: 'submitted' | 'approved' | 'paid';
  paid_on?: Day;
  recommender?: Account;
};

/** Recommends a grant, to a new nonprofit unless one is given, and takes it to `status`. */
export async function createGrant(
  app: StaffedServer,
  fund: OwnedFund,
  options: GrantOptions = {},
): Promise<Grant> {
  const { status = 'submitted', paid_on, recommender = fund.owner, ...input } = options;
  const nonprofit = input.nonprofit_id ? { id: input.nonprofit_id } : await createNonprofit(app);

  const grant = await recommender.call(grantEndpoints.recommendGrant, {
    ...buildGrantInput(nonprofit),
    fund_id: fund.id,
    ...input,
  });
  if (status === 'submitted') return grant;
  const approvedGrant = await app.staff.call(grantEndpoints.reviewGrant, {
    id: grant.id,
    status: 'approved',
  });
  if (status === 'approved') return approvedGrant;
  return app.staff.call(grantEndpoints.reviewGrant, { id: grant.id, status, paid_on });
}
