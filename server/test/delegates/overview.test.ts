import { overviewEndpoints } from '@philanthropy/core/delegates/overview-endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { expect, test } from 'vitest';
import type { Account } from '../support/account-factories';
import { createReturn } from '../support/books-factories';
import { inviteDelegate, removeDelegate } from '../support/delegate-steps';
import { createDelegate, createFund, createGrant } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
app.clock.setTime('2026-06-15T12:00:00Z');

async function readCsvRows(account: Account, year?: number) {
  const csv = await account.call(overviewEndpoints.downloadCombinedCsv, { year });
  return String(csv).trimEnd().split('\r\n').slice(1);
}

async function readSummaries(account: Account) {
  return (await account.call(overviewEndpoints.listGrantSummaries)).items;
}

test('the total for this year counts only the grants paid in it', async () => {
  const fund = await createFund(app, { balanceMinor: 10_000_00 });
  await createGrant(app, fund, { amount_minor: 100_00, status: 'paid', paid_on: '2025-12-31' });
  await createGrant(app, fund, { amount_minor: 200_00, status: 'paid', paid_on: '2026-01-01' });
  await createGrant(app, fund, { amount_minor: 400_00, status: 'paid' });
  await createGrant(app, fund, { amount_minor: 800_00, status: 'approved' });

  expect(await readSummaries(fund.owner)).toMatchObject([{ paid_this_year_minor: 600_00 }]);
});

test('a summary counts the grants that wait or were declined', async () => {
  const fund = await createFund(app, { balanceMinor: 10_000_00 });
  await fund.owner.call(fundEndpoints.updateFund, { id: fund.id, sign_off_above_minor: 0 });
  await createGrant(app, fund, { recommender: await createDelegate(app, fund, 'recommend') });
  await createGrant(app, fund);
  await createGrant(app, fund);
  const { id } = await createGrant(app, fund);
  await app.staff.call(grantEndpoints.reviewGrant, {
    id,
    status: 'declined',
    decline_reason: 'No.',
  });

  expect(await readSummaries(fund.owner)).toMatchObject([
    { awaiting_owner_count: 1, in_review_count: 2, recently_declined_count: 1 },
  ]);
});

test('a fund that the caller is only invited to has no summary', async () => {
  const { id, owner } = await createFund(app);
  await inviteDelegate(await createFund(app), owner.email);

  expect(await readSummaries(owner)).toMatchObject([{ fund_id: id }]);
});

test('the combined CSV holds the paid grants of every fund, each in its own currency', async () => {
  const ownFund = await createFund(app, { name: 'Fundação Ọ̀ṣun', balanceMinor: 2000_00 });
  const advisedFund = await createFund(app, {
    name: '=Tokyo',
    currency: 'JPY',
    balanceMinor: 90_000,
  });
  await createDelegate(app, advisedFund, 'view', ownFund.owner);
  await createGrant(app, ownFund, { amount_minor: 1234_56, status: 'paid' });
  await createGrant(app, ownFund);
  await createGrant(app, advisedFund, { amount_minor: 50_000, status: 'paid' });

  expect(await readCsvRows(ownFund.owner)).toEqual([
    "'=Tokyo,2026-06-15,Riverbend Youth Arts,50000,JPY,Education,West Africa,Saturday classes,general,anonymous,,0,2026-06-15",
    'Fundação Ọ̀ṣun,2026-06-15,Riverbend Youth Arts,1234.56,USD,Education,West Africa,Saturday classes,general,anonymous,,0.00,2026-06-15',
  ]);
});

test('the combined CSV shows a return beside its grant', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const { id } = await createGrant(app, fund, { status: 'paid' });
  await createReturn(app, { id }, 120_00);

  expect(await readCsvRows(fund.owner)).toEqual([
    expect.stringMatching(/,500\.00,USD,.*,120\.00,/),
  ]);
});

test('the combined CSV can be limited to a year', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createGrant(app, fund, { status: 'paid', paid_on: '2025-12-31' });
  await createGrant(app, fund, { status: 'paid', paid_on: '2026-01-01' });

  expect(await readCsvRows(fund.owner, 2025)).toEqual([expect.stringContaining('2025-12-31')]);
});

test('the combined CSV of a removed delegate is empty', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const delegate = await createDelegate(app, fund, 'view');
  await createGrant(app, fund, { status: 'paid' });
  await removeDelegate(fund, delegate);

  expect(await readCsvRows(delegate)).toEqual([]);
});
