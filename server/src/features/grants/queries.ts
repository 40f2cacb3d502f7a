import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { grantFields, type Grant } from '@philanthropy/core/grants/schemas';
import type { Database } from '../../db/connect';
import { formatTimestamp, isInYear } from '../../db/expressions';
import { preparePageQuery, type RenderedPage } from '../../db/prepare-page-query';
import { prepareQuery, type Placeholders } from '../../db/prepare-query';
import { getFundRole, type FundContext } from '../../services';

export const GRANT_COLUMNS = [
  'grants.id',
  'grants.fund_id',
  'grants.nonprofit_id',
  'grants.amount_minor',
  'grants.purpose',
  'grants.restriction',
  'grants.cause',
  'grants.recognition',
  'grants.dedication',
  'grants.recommended_by',
  'grants.credited_as',
  'grants.campaign_id',
  'grants.pool_id',
  'grants.is_hidden_from_staff',
  'grants.status',
  'grants.decline_reason',
  formatTimestamp('grants.submitted_at').as('submitted_at'),
  'grants.submitted_on',
  'grants.paid_on',
] as const;

export function selectGrants(db: Database) {
  return db
    .selectFrom('grants')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .innerJoin('funds', 'funds.id', 'grants.fund_id')
    .select(GRANT_COLUMNS)
    .select(['nonprofits.name as nonprofit_name', 'funds.currency']);
}

const findGrant = prepareQuery((db, { grantId }: Placeholders<{ grantId: string }>) =>
  selectGrants(db).where('grants.id', '=', grantId),
);

export async function getGrant(db: Database, grantId: string): Promise<Grant> {
  const [grant] = await findGrant(db, { grantId });
  if (!grant) throw createNotFoundError();
  return grant;
}

type HistoryInput = InputOf<typeof grantEndpoints.listGrants>;
type HistoryFilter = Pick<HistoryInput, 'year' | 'status' | 'cause' | 'nonprofit_id'> & {
  fundId: string;
  isStaffView: boolean;
};

const fetchHistoryPage = preparePageQuery(
  (db, filter: Placeholders<HistoryFilter>) => {
    let query = selectGrants(db).where('grants.fund_id', '=', filter.fundId);
    if (filter.isStaffView) query = query.where('is_hidden_from_staff', '=', false);
    if (filter.year) query = query.where(isInYear('grants.history_on', filter.year));
    if (filter.status) query = query.where('grants.status', '=', filter.status);
    if (filter.cause) query = query.where('grants.cause', '=', filter.cause);
    if (filter.nonprofit_id) query = query.where('grants.nonprofit_id', '=', filter.nonprofit_id);
    return query;
  },
  {
    order: {
      direction: 'desc',
      keys: { 'grants.history_on': 'day', 'grants.sequence': 'integer' },
    },
    itemFields: grantFields,
    skewedValueNames: ['year', 'status', 'cause', 'nonprofit_id'],
  },
);

export function listGrants(
  { db, caller, fundId }: FundContext,
  { year, status, cause, nonprofit_id, ...page }: HistoryInput,
): Promise<RenderedPage<Grant>> {
  const isStaffView = !getFundRole(caller, fundId);
  return fetchHistoryPage(db, { fundId, isStaffView, year, status, cause, nonprofit_id }, page);
}
