import { getCountryName, UNKNOWN_COUNTRY_CODE } from '@philanthropy/core/geography/countries';
import { formatPlainAmount } from '@philanthropy/core/money/format-amount';
import { toMinor } from '@philanthropy/core/money/minor';
import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/connect';
import { isInPeriod } from '../../db/expressions';
import { GRANT_REFERENCE } from '../../db/references';
import { iterateRows } from '../../documents/iterate-rows';
import { streamText } from '../../documents/stream-text';
import type { FileResponse } from '../../http/route';
import type { Services } from '../../services';
import { getOrganisation } from '../organisation/queries';
import { RETURNED_AMOUNT } from '../returns/queries';
import { findCharityNumber, findOrgIdentifier } from './org-identifier';

/** The export is public. It selects no column that names a member or a fund, or that they wrote. */
function selectExportedGrants(db: Database, year: number) {
  return db
    .selectFrom('grants')
    .innerJoin('funds', 'funds.id', 'grants.fund_id')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .leftJoin('causes', 'causes.slug', 'grants.cause')
    .select([
      GRANT_REFERENCE.as('reference'),
      'grants.amount_minor',
      'grants.paid_on',
      'grants.restriction',
      'grants.cause',
      'grants.nonprofit_id',
      'funds.currency',
      'causes.label as cause_label',
      'nonprofits.name as nonprofit_name',
      'nonprofits.registration_id',
      'nonprofits.country',
      RETURNED_AMOUNT.as('returned_minor'),
    ])
    .where(isInPeriod('grants.paid_on', { year }));
}

type PaidGrant = InferResult<ReturnType<typeof selectExportedGrants>>[number];

function getIdentifierPrefix({ giving_prefix }: Organisation): string {
  return `360G-${giving_prefix.replace(/^360G-|-$/gi, '') || 'unregistered'}`;
}

function toStandardGrant(grant: PaidGrant, organisation: Organisation): object {
  const { currency } = grant;
  const prefix = getIdentifierPrefix(organisation);
  const use = grant.restriction === 'project' ? 'a specific project' : 'general support';
  const netAmount = toMinor(grant.amount_minor - grant.returned_minor);
  return {
    id: `${prefix}-${grant.reference}`,
    title: `Grant to ${grant.nonprofit_name}`,
    description: `A grant to ${grant.nonprofit_name} for ${use}.`,
    currency,
    amountAwarded: Number(formatPlainAmount(grant.amount_minor, currency)),
    amountDisbursed: Number(formatPlainAmount(netAmount, currency)),
    awardDate: grant.paid_on,
    recipientOrganization: [
      {
        id: findOrgIdentifier(grant) ?? `${prefix}-org-${grant.nonprofit_id}`,
        name: grant.nonprofit_name,
        charityNumber: findCharityNumber(grant),
        addressCountry:
          grant.country === UNKNOWN_COUNTRY_CODE ? undefined : getCountryName(grant.country),
      },
    ],
    fundingOrganization: [
      { id: findOrgIdentifier(organisation) ?? prefix, name: organisation.legal_name },
    ],
    classifications: [{ code: grant.cause, title: grant.cause_label }],
  };
}

async function* serializePackage(
  grants: AsyncIterable<PaidGrant>,
  organisation: Organisation,
): AsyncGenerator<string> {
  yield '{"version":"1.4","grants":[';
  let separator = '\n';
  for await (const grant of grants) {
    yield separator + JSON.stringify(toStandardGrant(grant, organisation));
    separator = ',\n';
  }
  yield '\n]}\n';
}

export async function export360Giving(
  { db }: Services,
  { year }: { year: number },
): Promise<FileResponse> {
  const grants = iterateRows(selectExportedGrants(db, year), {
    direction: 'asc',
    keys: { 'grants.paid_on': 'day', 'grants.sequence': 'integer' },
  });
  return {
    fileName: `360giving-${year}.json`,
    body: streamText(serializePackage(grants, await getOrganisation(db))),
  };
}
