import type { Refusal } from '../api/refusal';
import { convertMajorToMinor } from '../money/currencies';
import type { Minor } from '../money/minor';

interface PayerFacts {
  amount_minor: Minor;
  currency: string;
  approved_by: string | null;
  two_person_threshold_major: number;
  /** Staff other than the approver exist who hold no role in the grant's fund. */
  has_other_payer: boolean;
}

export function checkSecondPerson(grant: PayerFacts, payerId: string): Refusal | undefined {
  const threshold = convertMajorToMinor(grant.two_person_threshold_major, grant.currency);
  const needsSecondPerson = grant.amount_minor >= threshold && grant.has_other_payer;
  return needsSecondPerson && payerId === grant.approved_by
    ? { error: 'second_person_required' }
    : undefined;
}

/** A held grant changes only through its run. `runId` is null for a change outside any run. */
export function checkHold(
  grant: { holding_run_id: string | null },
  runId: string | null,
): Refusal | undefined {
  return grant.holding_run_id === runId ? undefined : { error: 'held_by_payment_run' };
}
