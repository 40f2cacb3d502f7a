import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Day } from '@philanthropy/core/calendar/day';
import { toMinor } from '@philanthropy/core/money/minor';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import type { StaffedServer } from './account-factories';
import { createGrant, type OwnedFund } from './giving-factories';

export function createPaidGrant(
  app: StaffedServer,
  fund: OwnedFund,
  amountMinor: number,
  paidOn: Day,
  options?: Parameters<typeof createGrant>[2],
) {
  return createGrant(app, fund, {
    status: 'paid',
    amount_minor: toMinor(amountMinor),
    paid_on: paidOn,
    ...options,
  });
}

export function createReturn(
  app: StaffedServer,
  grant: { id: string },
  amountMinor: number,
  returnedOn: Day,
) {
  return app.staff.call(returnEndpoints.recordReturn, {
    id: grant.id,
    amount_minor: toMinor(amountMinor),
    returned_on: returnedOn,
    reason: 'The account was closed.',
  });
}

export function createOutcome(
  app: StaffedServer,
  grant: { id: string },
  reportedOn: Day,
  content?: Partial<InputOf<typeof outcomeEndpoints.recordOutcome>>,
) {
  return app.staff.call(outcomeEndpoints.recordOutcome, {
    id: grant.id,
    summary: 'Forty pupils finished the course.',
    reported_on: reportedOn,
    ...content,
  });
}
