import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantLetterEndpoints } from '@philanthropy/core/grant-letters/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import {
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
} from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { createGrantWithContact } from '../support/outcome-factories';
import { readPdf } from '../support/read-pdf';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
await app.staff.call(organisationEndpoints.updateOrganisation, {
  legal_name: 'Meridian Giving Trust',
});

const OWNER_NAME = 'Zephyrine Quillfeather';
const FUND_NAME = 'Xanthic Lantern Fund';

let fund;
beforeEach(async () => {
  const owner = await createMember(app, { display_name: OWNER_NAME });
  fund = await createFund(app, { owner, name: FUND_NAME, balanceMinor: 5000_00 });
});

function requestLetter(grant, account = fund.owner) {
  return account.request(grantLetterEndpoints.getGrantLetter, { id: grant.id });
}

async function readLetterText(grant) {
  return (await readPdf((await requestLetter(grant)).body)).text;
}

function createPaidGrant(options = {}) {
  return createGrant(app, fund, { status: 'paid', ...options });
}

test.each([
  'Meridian Giving Trust',
  'Riverbend Youth Arts',
  '$1,234.56',
  'Saturday classes',
  'For Nana',
  '31 Dec 2025',
])('the letter states "%s"', async (expected) => {
  const grant = await createPaidGrant({
    amount_minor: 1234_56,
    paid_on: '2025-12-31',
    dedication: 'For Nana',
  });

  expect(await readLetterText(grant)).toContain(expected);
});

test.each([
  ['anonymous', []],
  ['fund', [FUND_NAME]],
  ['named', [FUND_NAME, OWNER_NAME]],
])('with recognition "%s", the letter names %j', async (recognition, expected) => {
  const text = await readLetterText(await createPaidGrant({ recognition }));

  expect([FUND_NAME, OWNER_NAME].filter((name) => text.includes(name))).toEqual(expected);
});

test('the metadata and the file name hold no name, even for a named grant', async () => {
  const { body, headers } = await requestLetter(await createPaidGrant({ recognition: 'named' }));

  expect(headers['content-disposition']).toBe('attachment; filename="grant-letter.pdf"');
  expect(JSON.stringify((await readPdf(body)).metadata)).not.toMatch(/Zephyrine|Xanthic/);
});

test('renaming the fund does not change a letter', async () => {
  const grant = await createPaidGrant({ recognition: 'fund' });

  await fund.owner.call(fundEndpoints.updateFund, { id: fund.id, name: `The ${OWNER_NAME} Fund` });

  expect(await readLetterText(grant)).toContain(`From ${FUND_NAME}`);
});

test('the letter of a grant that draws on a pledge does not mention one', async () => {
  const pool = await app.staff.call(poolEndpoints.createPool, {
    name: 'Ocean Pledge',
    currency: 'USD',
    target_minor: 9000_00,
  });
  await fund.owner.call(poolEndpoints.joinPool, { id: pool.id, amount_minor: 600_00 });
  const grant = await createPaidGrant({ pool_id: pool.id, purpose: 'Toward my pledge' });

  expect(await readLetterText(grant)).not.toMatch(/pledge/i);
});

test('an unpaid grant has no letter', async () => {
  const grant = await createGrant(app, fund, { status: 'approved' });

  expect(await requestLetter(grant)).toMatchObject({
    status: 409,
    body: { error: 'grant_not_paid' },
  });
});

test.each([
  ['a view delegate', 200, () => createDelegate(app, fund, 'view')],
  ['staff', 200, () => app.staff],
  ['another member', 404, () => createMember(app)],
])('a download by %s answers %i', async (_, expected, getAccount) => {
  expect((await requestLetter(await createPaidGrant(), await getAccount())).status).toBe(expected);
});

test('payment mails the contact the same letter that the member downloads', async () => {
  const { grant, contactEmail } = await createGrantWithContact(app, { fund });
  await app.runJobs();

  const messages = app.mailer.listMail(contactEmail);
  expect(messages).toMatchObject([
    { subject: 'Your grant letter', attachments: [{ filename: 'grant-letter.pdf' }] },
  ]);
  expect((await readPdf(messages[0].attachments[0].content)).text).toBe(
    await readLetterText(grant),
  );
});

test('approval mails the contact nothing', async () => {
  const { contactEmail } = await createGrantWithContact(app, { fund, status: 'approved' });
  await app.runJobs();

  expect(app.mailer.listMail(contactEmail)).toEqual([]);
});

test('an imported grant mails the contact nothing', async () => {
  const contact_email = 'choir@example.test';
  await createNonprofit(app, { name: 'Mill Lane Choir', registration_id: '77', contact_email });

  const lines = [
    'Date,Amount,Recipient,Registration number,Country',
    '2020-05-01,250,Mill Lane Choir,77,GH',
  ];
  await importFile(app, 'grants', lines, { fundId: fund.id });
  await app.runJobs();

  expect((await fund.owner.call(grantEndpoints.listGrants)).items).toMatchObject([
    { status: 'paid' },
  ]);
  expect(app.mailer.listMail(contact_email)).toEqual([]);
});

test('the mail of an anonymous grant holds no name, address or ID of the member', async () => {
  const { grant, contactEmail } = await createGrantWithContact(app, { fund });
  await app.runJobs();

  const [{ attachments, ...mail }] = app.mailer.listMail(contactEmail);
  const receivedText = JSON.stringify([mail, await readPdf(attachments[0].content)]);
  const secrets = [OWNER_NAME, FUND_NAME, fund.owner.email, fund.owner.id, fund.id, grant.id];
  expect(secrets.filter((secret) => receivedText.includes(secret))).toEqual([]);
});
