import type { ImportFieldName, ImportKind } from '@philanthropy/core/imports/fields';

type Aliases = Partial<Record<ImportFieldName, string>>;

const NONPROFIT_NAME = `nonprofit name, recipient org:name, charity legal name, legal name, charity name,
  organisation name, organization name, recipient name, grantee name, nonprofit, recipient, grantee,
  charity, organisation, organization, payee, beneficiary, name`;

const OWNER_EMAIL = 'owner’s email, owner email address, member email';

const NONPROFIT_IDENTITY: Aliases = {
  country: 'recipient org:country, recipient country, nonprofit country, country code',
  registration_id: `recipient org:identifier, recipient org:charity number, bn/registration number,
    registered charity number, reg charity number, charity number, charity no, regno, ein, abn, bn,
    business number, registration no, registration, tax id`,
};

const MONEY_RECORD: Aliases = {
  fund_name: 'fund reference, fund, fund id',
  owner_email: OWNER_EMAIL,
  currency: 'currency code, ccy',
  id: `identifier, source id, row id, transaction id, grant id, contribution id, gift id, donation id,
    payment id, reference, ref`,
};

/** The headers that match a field besides its name and label: comma-separated, best first. */
export const HEADER_ALIASES: Record<ImportKind, Aliases> = {
  nonprofits: {
    ...NONPROFIT_IDENTITY,
    name: NONPROFIT_NAME,
    eligible: 'is eligible, eligibility',
    causes: 'cause, cause area',
    themes: 'theme',
    description: 'recipient org:description, charity activities, activities, objectives, mission',
    contact_email: 'charity contact email, email, email address',
  },
  funds: {
    name: 'fund name, fund',
    owner_name: 'display name, owner, member name, member, donor name, donor, name',
    owner_email: `${OWNER_EMAIL}, email, email address`,
    currency: 'currency code, ccy',
    mission: 'mission statement',
    focus_causes: 'causes, cause',
  },
  contributions: {
    ...MONEY_RECORD,
    amount: `amount received, contribution amount, gift amount, donation amount, contribution, donation,
      gift, sum, value`,
    received_on: `date received, received date, received, contribution date, gift date, donation date,
      date, transaction date, day`,
    donor_name: 'donor, contributor, payer, received from, from, name',
    note: 'notes, memo, comment, comments, description',
  },
  grants: {
    ...MONEY_RECORD,
    ...NONPROFIT_IDENTITY,
    amount: 'amount paid, amount awarded, grant amount, amount disbursed, sum, value',
    paid_on: 'date paid, paid date, payment date, award date, grant date, date, day',
    nonprofit_name: NONPROFIT_NAME,
    purpose: 'grant purpose, description, title',
    cause: 'cause area',
    status: 'grant status',
  },
};

/** The headers that together identify a national register, whose rows need not name the country. */
export const REGISTER_SIGNATURES = [
  { country: 'US', headers: ['ein'] },
  { country: 'AU', headers: ['abn'] },
  { country: 'CA', headers: ['bn'] },
  { country: 'CA', headers: ['bn/registration number'] },
  { country: 'GB', headers: ['registered charity number', 'charity name'] },
  { country: 'GB', headers: ['reg charity number', 'charity name'] },
  { country: 'GB', headers: ['charity number', 'charity name'] },
  { country: 'GB', headers: ['regno', 'subno'] },
];

/** The IRS's Publication 78 has no header row and no quoting. */
export const PUBLICATION_78 = {
  rowPattern: /^\d{9}(\|[^|\r\n]*){4}\|[A-Z,]+$/m,
  headers: ['EIN', 'Legal name', 'City', 'State', 'Country', 'Deductibility status'],
};
