import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { expect, test } from 'vitest';
import { createStaff } from '../support/account-factories';
import { createDelegate, createFund, createGrant } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const approver = app.staff;
const colleague = await createStaff(app);
await createStaff(app, { role: 'auditor' });

const REFUSAL = { error: 'second_person_required' };

async function createApprovedGrant(amount_minor = 25_000_00, currency = 'USD') {
  const fund = await createFund(app, { currency, balanceMinor: amount_minor });
  return { fund, ...(await createGrant(app, fund, { amount_minor, status: 'approved' })) };
}

async function payGrant(payer, { id }) {
  return (await payer.request(grantEndpoints.reviewGrant, { id, status: 'paid' })).body;
}

function setThreshold(two_person_threshold_major) {
  return colleague.call(organisationEndpoints.updateOrganisation, { two_person_threshold_major });
}

test.each([
  [25_000_00, 'USD'],
  [25_000, 'JPY'],
  [25_000_000, 'KWD'],
])('the approver cannot pay %i minor units of %s', async (amount, currency) => {
  expect(await payGrant(approver, await createApprovedGrant(amount, currency))).toEqual(REFUSAL);
});

test.each([
  [24_999_99, 'USD'],
  [24_999_999, 'KWD'],
])('the approver can pay %i minor units of %s', async (amount, currency) => {
  expect((await payGrant(approver, await createApprovedGrant(amount, currency))).status).toBe(
    'paid',
  );
});

test('a colleague can pay a large grant', async () => {
  expect((await payGrant(colleague, await createApprovedGrant())).status).toBe('paid');
});

test('the approver can pay when the only colleagues advise the fund or are auditors', async () => {
  const grant = await createApprovedGrant();
  await createDelegate(app, grant.fund, 'view', colleague);

  expect((await payGrant(approver, grant)).status).toBe('paid');
});

test('the latest approval counts', async () => {
  const { id } = await createApprovedGrant();
  await colleague.call(grantEndpoints.withdrawApproval, { id, reason: 'Check again.' });
  await colleague.call(grantEndpoints.reviewGrant, { id, status: 'approved' });

  expect(await payGrant(colleague, { id })).toEqual(REFUSAL);
});

test('the threshold is a setting', async ({ onTestFinished }) => {
  await setThreshold(500);
  onTestFinished(() => setThreshold(25_000));

  expect(await payGrant(approver, await createApprovedGrant(500_00))).toEqual(REFUSAL);
});

test('the approver cannot put a large grant in a run', async () => {
  const grant_ids = [(await createApprovedGrant()).id];

  expect((await approver.request(paymentEndpoints.createPaymentRun, { grant_ids })).body).toEqual(
    REFUSAL,
  );
});

test.each(['downloadPaymentFile', 'payRunGrants'])(
  "the approver cannot call %s on a colleague's run",
  async (endpointName) => {
    const grant_ids = [(await createApprovedGrant()).id];
    const { id } = await colleague.call(paymentEndpoints.createPaymentRun, { grant_ids });

    expect((await approver.request(paymentEndpoints[endpointName], { id })).body).toEqual(REFUSAL);
  },
);

test('raising the threshold does not free an approved grant', async ({ onTestFinished }) => {
  const grant = await createApprovedGrant();
  await setThreshold(50_000);
  onTestFinished(() => setThreshold(25_000));

  expect(await payGrant(approver, grant)).toEqual(REFUSAL);
});

test('approving again under a higher threshold does not free it', async ({ onTestFinished }) => {
  const { id } = await createApprovedGrant();
  await setThreshold(50_000);
  onTestFinished(() => setThreshold(25_000));
  await approver.call(grantEndpoints.withdrawApproval, { id, reason: 'Check again.' });
  await approver.call(grantEndpoints.reviewGrant, { id, status: 'approved' });

  expect(await payGrant(approver, { id })).toEqual(REFUSAL);
});

test('lowering the threshold holds for an approved grant', async ({ onTestFinished }) => {
  const grant = await createApprovedGrant(500_00);
  await setThreshold(500);
  onTestFinished(() => setThreshold(25_000));

  expect(await payGrant(approver, grant)).toEqual(REFUSAL);
});

test('the other staff are told of a new threshold', async ({ onTestFinished }) => {
  const earlierCount = (await readNotifications(app, approver)).length;
  await setThreshold(50_000);
  onTestFinished(() => setThreshold(25_000));

  const notifications = await readNotifications(app, approver);
  expect(notifications).toHaveLength(earlierCount + 1);
  expect(notifications[0].body).toContain('changed the two-person threshold');
});
