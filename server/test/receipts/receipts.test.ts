import { formatDay } from '@philanthropy/core/calendar/format-day';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { receiptEndpoints } from '@philanthropy/core/receipts/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { getToday } from '../../src/services';
import { createMember } from '../support/account-factories';
import { createReversal, US_ORGANISATION } from '../support/books-factories';
import { createContribution, createDelegate, createFund } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { readPdf } from '../support/read-pdf';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { getAnnualReceipt, getGiftReceipt, listAnnualReceipts } = receiptEndpoints;

let fund;
let gift;
beforeEach(async () => {
  await app.staff.call(organisationEndpoints.updateOrganisation, US_ORGANISATION);
  fund = await createFund(app, {
    owner: await createMember(app, { display_name: 'Amara Okonjo' }),
  });
  gift = await createContribution(app, fund, 1234_56, '2024-12-31');
});

async function readReceipt(endpoint, { id } = gift) {
  return (await readPdf(await fund.owner.call(endpoint, { id }))).text;
}

async function readAnnualNumber(contribution = gift) {
  return (await readReceipt(getAnnualReceipt, contribution)).match(/Y2024-\d+-\d+/)[0];
}

function recordOtherDonorsGift() {
  return app.staff.call(contributionEndpoints.recordContribution, {
    id: fund.id,
    amount_minor: 77_00,
    received_on: '2024-05-05',
    donor_name: 'Northlight Records',
  });
}

test.each([
  'Organisation Larkspur Trust',
  'Registration 00-4821957',
  'Address 18 Larkspur Court New York, NY 10013',
  'Donor Amara Okonjo',
  'USD 1,234.56',
  'Received on 31 Dec 2024',
  'No goods or services were provided',
  'Larkspur Trust has exclusive legal control over the contributed assets',
])('a US receipt says "%s"', async (expected) => {
  expect(await readReceipt(getGiftReceipt)).toContain(expected);
});

test('a receipt shows its number and its day of issue', async () => {
  expect(await readReceipt(getGiftReceipt)).toContain(
    `Receipt number ${gift.receipt_number} Issued on ${formatDay(getToday(app))}`,
  );
});

test('a receipt from another country leaves out the US wording', async () => {
  await app.staff.call(organisationEndpoints.updateOrganisation, { country: 'GB' });

  expect(await readReceipt(getGiftReceipt)).not.toContain('exclusive legal control');
});

test("a receipt warns when the issuer's details are incomplete", async () => {
  await app.staff.call(organisationEndpoints.updateOrganisation, { address: '' });

  expect(await readReceipt(getGiftReceipt)).toContain('details are incomplete');
});

test.each([getGiftReceipt, getAnnualReceipt])(
  '$path is void after a reversal',
  async (endpoint) => {
    await createReversal(app, gift);

    expect(await readReceipt(endpoint)).toContain('This receipt is void');
  },
);

test('a corrected receipt names its replacement', async () => {
  const { receipt_number } = await app.staff.call(contributionEndpoints.correctContribution, {
    id: gift.id,
    amount_minor: 123_45,
    received_on: gift.received_on,
    reason: 'Mistyped.',
  });

  expect(await readReceipt(getGiftReceipt)).toContain(
    `Receipt ${receipt_number} replaces this one`,
  );
});

test('the file name holds only the number', async () => {
  const { headers } = await fund.owner.request(getGiftReceipt, { id: gift.id });

  expect(headers['content-disposition']).toMatch(/filename="receipt-R-\d{6}\.pdf"/);
});

test('a delegate cannot download a receipt', async () => {
  const delegate = await createDelegate(app, fund, 'recommend');

  expect((await delegate.request(getGiftReceipt, { id: gift.id })).status).toBe(403);
});

test("an annual receipt adds up one donor's unreversed gifts of one year", async () => {
  await createContribution(app, fund, 1000_00, '2024-01-01');
  await createContribution(app, fund, 5_00, '2025-01-01');
  await createReversal(app, await createContribution(app, fund, 30_00, '2024-06-01'));
  await recordOtherDonorsGift();

  expect(await readReceipt(getAnnualReceipt)).toContain('USD 2,234.56');
});

test('an annual receipt has the same number through any of its gifts', async () => {
  const laterGift = await createContribution(app, fund, 1000_00, '2024-01-01');

  expect(await readAnnualNumber(laterGift)).toBe(await readAnnualNumber(gift));
});

test('an annual receipt gets a new number after a reversal', async () => {
  const laterGift = await createContribution(app, fund, 1000_00, '2024-01-01');
  const earlierNumber = await readAnnualNumber();
  await createReversal(app, laterGift);

  expect(await readAnnualNumber()).not.toBe(earlierNumber);
});

test('a year lists one receipt for each donor', async () => {
  await createContribution(app, fund, 1000_00, '2024-01-01');
  const otherGift = await recordOtherDonorsGift();

  expect((await fund.owner.call(listAnnualReceipts, { year: 2024 })).items).toEqual([
    { id: gift.id, donor_name: 'Amara Okonjo', gift_count: 2, total_minor: 2234_56 },
    { id: otherGift.id, donor_name: 'Northlight Records', gift_count: 1, total_minor: 77_00 },
  ]);
});

test('an imported gift has a receipt, issued on the day of the import', async () => {
  await importFile(app, 'contributions', ['Date,Amount', '2019-04-13,250.00'], { fundId: fund.id });
  const { items } = await fund.owner.call(contributionEndpoints.listContributions, { year: 2019 });

  expect(await readReceipt(getGiftReceipt, items[0])).toContain(
    `Issued on ${formatDay(getToday(app))} Donor Amara Okonjo Received on 13 Apr 2019`,
  );
});
