import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Day } from '@philanthropy/core/calendar/day';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { Outcome } from '@philanthropy/core/outcomes/schemas';
import type { StaffedServer } from './account-factories';
import { createGrant, type OwnedFund } from './giving-factories';

export function createPaidGrant(
  app: StaffedServer,
  fund: OwnedFund,
  amountMinor: number,
  paidOn: Day,
  options?: Parameters<typeof createGrant>[2],
): Promise<Grant> {
  return createGrant(app, fund, {
    status: 'paid',
    amount_minor: toMinor(amountMinor),
    paid_on: paidOn,
    ...options,
  });
}

export function createOutcome(
  app: StaffedServer,
  grant: { id: string },
  reportedOn: Day,
  content?: Partial<InputOf<typeof outcomeEndpoints.recordOutcome>>,
): Promise<Outcome> {
  return app.staff.call(outcomeEndpoints.recordOutcome, {
    id: grant.id,
    summary: 'Forty pupils finished the course.',
    reported_on: reportedOn,
    ...content,
  });
}
