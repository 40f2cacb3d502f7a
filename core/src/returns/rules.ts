import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Day } from '../calendar/day';
import { checkBankDay } from '../funds/rules';
import type { Grant } from '../grants/schemas';
import { sumMinor, toMinor, type Minor } from '../money/minor';
import type { GrantReturn } from './endpoints';

interface GrantWithReturns extends Pick<Grant, 'status' | 'paid_on' | 'amount_minor' | 'currency'> {
  returns: readonly Pick<GrantReturn, 'amount_minor'>[];
}

export function getReturnableAmount(grant: GrantWithReturns): Minor {
  return toMinor(grant.amount_minor - sumMinor(grant.returns.map((item) => item.amount_minor)));
}

export function checkReturn(
  grant: GrantWithReturns,
  newReturn: Pick<GrantReturn, 'amount_minor' | 'returned_on'>,
  today: Day,
): Refusal | undefined {
  if (grant.paid_on === null) return { error: 'invalid_transition', status: grant.status };

  const returnable_minor = getReturnableAmount(grant);
  if (newReturn.amount_minor > returnable_minor) {
    return { error: 'return_exceeds_grant', returnable_minor, currency: grant.currency };
  }
  if (newReturn.returned_on < grant.paid_on) {
    return createFieldRefusal('returned_on', 'Choose the day it was paid, or a later one.');
  }
  return checkBankDay('returned_on', newReturn.returned_on, today);
}
