import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { getToday } from '../../src/services';
import { createContribution } from '../../test/support/giving-factories';
import { HISTORY_DAYS, type Demo } from './demo';
import { approveGrant, recommendGrant } from './giving';

const ORGANISATION = {
  legal_name: 'Larkspur Philanthropic Trust, Inc.',
  country: 'US',
  registration_id: '00-4821957',
  address: '18 Larkspur Court, Fourth Floor\nNew York, NY 10013',
  giving_prefix: '360G-larkspur',
  pay_in_instructions: [
    'Send a bank transfer to Harbour & Vale Bank, New York.',
    'US dollars: routing 000000000, account 0000418822.',
    'Pounds and euros: IBAN GB00 HAVA 0000 0000 4188 23.',
  ].join('\n'),
};

function seedCorrection(demo: Demo): void {
  demo.scheduleStep(64, async () => {
    const { id, received_on } = await createContribution(demo, demo.funds.owner, 53_000_00);
    demo.scheduleStep(63, () =>
      demo.staff.call(contributionEndpoints.correctContribution, {
        id,
        received_on,
        amount_minor: toMinor(35_000_00),
        reason: 'We swapped two digits when we entered this. It now matches the bank’s record.',
      }),
    );
  });
}

function seedReturn(demo: Demo): void {
  demo.scheduleStep(40, async () => {
    const grant = demo.paidGrants.findLast(({ fund_id }) => fund_id === demo.funds.owner.id);
    if (!grant) throw new Error('The demo has no paid grant to return');
    await demo.staff.call(returnEndpoints.recordReturn, {
      id: grant.id,
      amount_minor: toMinor(640_00),
      returned_on: getToday(demo),
      reason: 'The work cost less than planned, and the nonprofit sent back the rest.',
    });
  });
}

async function createApprovedGrants(demo: Demo): Promise<Grant[]> {
  const grants = [];
  for (const fund of [demo.funds.musician, demo.funds.director, demo.funds.owner]) {
    grants.push(await approveGrant(demo, await recommendGrant(demo, fund)));
  }
  return grants;
}

async function createExportedRun(demo: Demo): Promise<{ id: string }> {
  const { secondStaff } = demo.people;
  const grant_ids = (await createApprovedGrants(demo)).map((grant) => grant.id);
  const { id } = await secondStaff.call(paymentEndpoints.createPaymentRun, { grant_ids });
  await secondStaff.call(paymentEndpoints.downloadPaymentFile, { id });
  return { id };
}

export function seedBooks(demo: Demo): void {
  demo.scheduleStep(HISTORY_DAYS + 9, () =>
    demo.staff.call(organisationEndpoints.updateOrganisation, ORGANISATION),
  );
  seedCorrection(demo);
  seedReturn(demo);
  demo.scheduleStep(18, async () =>
    demo.people.secondStaff.call(paymentEndpoints.payRunGrants, await createExportedRun(demo)),
  );
  demo.scheduleStep(2, () => createExportedRun(demo));
}
