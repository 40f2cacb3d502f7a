import { hasFundRole, type FundRole, type UserRole } from '../api/access';
import type { Refusal } from '../api/refusal';
import { checkConflictOfInterest, checkFundActive } from '../funds/rules';
import type { FundStatus } from '../funds/schemas';
import { convertMajorToMinor } from '../money/currencies';
import type { Minor } from '../money/minor';
import type { GrantStatus, GrantTransition } from './lifecycle';

const MINIMUM_GRANT_MAJOR = 100;

interface FundFacts {
  status: FundStatus;
  currency: string;
  available_minor: Minor;
}

interface NonprofitFacts {
  eligible: boolean;
}

export function getMinimumGrant(currency: string): Minor {
  return convertMajorToMinor(MINIMUM_GRANT_MAJOR, currency);
}

/** Whether `fund` can give to `nonprofit` at all, whatever the amount. */
export function checkGrantParties(fund: FundFacts, nonprofit: NonprofitFacts): Refusal | undefined {
  return (
    checkFundActive(fund) ?? (nonprofit.eligible ? undefined : { error: 'nonprofit_not_eligible' })
  );
}

export function checkGrantAmount(fund: FundFacts, amount: Minor): Refusal | undefined {
  const { currency, available_minor } = fund;
  const minimum_minor = getMinimumGrant(currency);
  if (amount < minimum_minor) return { error: 'below_minimum', minimum_minor, currency };
  if (amount > available_minor)
    return { error: 'insufficient_available', available_minor, currency };
  return undefined;
}

/** Checked at approval and again at payment, since either fact can change after submission. */
export function checkGrantCanProceed(
  fund: FundFacts,
  nonprofit: NonprofitFacts,
): Refusal | undefined {
  if (fund.available_minor < 0) return { error: 'fund_overdrawn' };
  return checkGrantParties(fund, nonprofit);
}

export interface GrantActor {
  id: string;
  role: UserRole;
  fundRole: FundRole | null;
}

function checkGrantActor(
  transition: GrantTransition,
  recommenderId: string | null,
  actor: GrantActor,
): Refusal | undefined {
  if (transition.actor === 'staff') {
    return actor.role === 'staff'
      ? checkConflictOfInterest(actor.fundRole)
      : { error: 'forbidden' };
  }
  const requiredRole = actor.id === recommenderId ? 'recommend' : 'owner';
  return hasFundRole(actor.fundRole, requiredRole) ? undefined : { error: 'forbidden' };
}

/** Whether `actor` can apply `transition` to `grant` now. It guards both the button and the write. */
export function checkGrantTransition(
  transition: GrantTransition,
  grant: { status: GrantStatus; recommended_by: string | null },
  actor: GrantActor,
): Refusal | undefined {
  return (
    checkGrantActor(transition, grant.recommended_by, actor) ??
    (grant.status === transition.from
      ? undefined
      : { error: 'invalid_transition', status: grant.status })
  );
}
