import { hasFundRole, type FundRole, type UserRole } from '../api/access';
import type { Refusal } from '../api/refusal';
import {
  checkAvailable,
  checkConflictOfInterest,
  checkFundActive,
  type FundFacts,
} from '../funds/rules';
import type { Fund } from '../funds/schemas';
import { convertMajorToMinor } from '../money/currencies';
import { sumMinor, ZERO_MINOR, type Minor } from '../money/minor';
import type { GrantTransition } from './lifecycle';
import type { Grant } from './schemas';

const MINIMUM_GRANT_MAJOR = 100;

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

export function checkMinimumGrant(currency: string, amount: Minor): Refusal | undefined {
  const minimum_minor = getMinimumGrant(currency);
  return amount < minimum_minor ? { error: 'below_minimum', minimum_minor, currency } : undefined;
}

/** A pool grant can also use the fund's `unfulfilledPledge`, unless the fund is overdrawn. */
export function getGrantLimit(
  { available_minor }: FundFacts,
  unfulfilledPledge = ZERO_MINOR,
): Minor {
  return available_minor < 0 ? available_minor : sumMinor([available_minor, unfulfilledPledge]);
}

export function checkGrantAmount(
  fund: FundFacts,
  amount: Minor,
  unfulfilledPledge?: Minor,
): Refusal | undefined {
  const { currency } = fund;
  const available_minor = getGrantLimit(fund, unfulfilledPledge);
  return (
    checkMinimumGrant(currency, amount) ?? checkAvailable({ currency, available_minor }, amount)
  );
}

export function needsOwnerSignOff(
  fund: Pick<Fund, 'owner_id' | 'sign_off_above_minor'>,
  recommenderId: string,
  amount: Minor,
): boolean {
  const threshold = fund.sign_off_above_minor;
  return recommenderId !== fund.owner_id && threshold !== null && amount > threshold;
}

/** Checked at sign-off, approval and payment, since either fact can change after submission. */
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

/** The owner manages every grant and schedule of a fund, and a delegate only their own. */
export function checkAuthorOrOwner(
  authorId: string | null,
  actor: Pick<GrantActor, 'id' | 'fundRole'>,
): Refusal | undefined {
  const requiredRole = actor.id === authorId ? 'recommend' : 'owner';
  return hasFundRole(actor.fundRole, requiredRole) ? undefined : { error: 'forbidden' };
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
  if (transition.actor === 'owner') {
    return actor.fundRole === 'owner' ? undefined : { error: 'forbidden' };
  }
  return checkAuthorOrOwner(recommenderId, actor);
}

/** Whether `actor` can apply `transition` to `grant` now. It guards both the button and the write. */
export function checkGrantTransition(
  transition: GrantTransition,
  grant: Pick<Grant, 'status' | 'recommended_by' | 'is_hidden_from_staff'>,
  actor: GrantActor,
): Refusal | undefined {
  if (grant.is_hidden_from_staff && actor.fundRole === null) return { error: 'not_found' };
  return (
    checkGrantActor(transition, grant.recommended_by, actor) ??
    (grant.status === transition.from
      ? undefined
      : { error: 'invalid_transition', status: grant.status })
  );
}
