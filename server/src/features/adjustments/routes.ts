import {
  ADJUSTMENT_KINDS,
  adjustmentEndpoints,
  type Adjustment,
} from '@philanthropy/core/adjustments/endpoints';
import type { Page, PageInput } from '@philanthropy/core/api/page';
import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import { fetchPage } from '../../db/fetch-page';
import { defineRoute } from '../../http/route';
import type { FundContext } from '../../services';
import type { Feature } from '../feature';

function listAdjustments({ db, fundId }: FundContext, page: PageInput): Promise<Page<Adjustment>> {
  const query = db
    .selectFrom('activity')
    .leftJoin('contributions', 'contributions.id', 'activity.subject_id')
    .leftJoin('grants', 'grants.id', 'activity.subject_id')
    .leftJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .select([
      'activity.kind',
      'activity.subject_id',
      'activity.created_at as recorded_at',
      sql<string>`activity.id::text`.as('id'),
      sql<string | null>`coalesce(contributions.donor_name, nonprofits.name)`.as('party_name'),
      sql<Minor | null>`(activity.details ->> 'amount_minor')::bigint`.as('amount_minor'),
      sql<string | null>`activity.details ->> 'reason'`.as('reason'),
    ])
    .where('activity.fund_id', '=', fundId)
    .where('activity.kind', 'in', ADJUSTMENT_KINDS)
    .$narrowType<Pick<Adjustment, 'kind' | 'subject_id'>>();
  return fetchPage(query, page, { direction: 'desc', keys: { 'activity.id': 'integer' } });
}

export const adjustmentsFeature: Feature = {
  routes: [defineRoute(adjustmentEndpoints.listAdjustments, listAdjustments)],
};
