import type { Day } from '@philanthropy/core/calendar/day';
import { contributionEndpoints, type Reversal } from '@philanthropy/core/contributions/endpoints';
import { toMinor } from '@philanthropy/core/money/minor';
import { returnEndpoints, type GrantReturn } from '@philanthropy/core/returns/endpoints';
import { getToday } from '../../src/services';
import type { StaffedServer } from './account-factories';

export const US_ORGANISATION = {
  legal_name: 'Larkspur Trust',
  country: 'US',
  registration_id: '00-4821957',
  address: '18 Larkspur Court\nNew York, NY 10013',
  giving_prefix: '360G-larkspur',
  pay_in_instructions: 'Send a transfer to account 0000418822.',
};

export function createReversal(
  app: StaffedServer,
  { id }: { id: string },
  reversed_on?: Day,
): Promise<Reversal> {
  const reason = 'The transfer bounced.';
  return app.staff.call(contributionEndpoints.reverseContribution, { id, reason, reversed_on });
}

export function createReturn(
  app: StaffedServer,
  { id }: { id: string },
  amountMinor: number,
  returned_on = getToday(app),
): Promise<GrantReturn> {
  return app.staff.call(returnEndpoints.recordReturn, {
    id,
    amount_minor: toMinor(amountMinor),
    returned_on,
    reason: 'The account was closed.',
  });
}
