import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type {
  Contribution,
  contributionEndpoints,
  PayInDetails,
} from '@philanthropy/core/contributions/endpoints';
import type { Database } from '../../db/connect';
import { isInPeriod } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import { RECEIPT_NUMBER } from '../../db/references';
import type { FundContext } from '../../services';

export function selectContributions(db: Database) {
  return db
    .selectFrom('contributions')
    .innerJoin('funds', 'funds.id', 'contributions.fund_id')
    .leftJoin(
      'contribution_reversals as reversals',
      'reversals.contribution_id',
      'contributions.id',
    )
    .selectAll('contributions')
    .select([
      'funds.currency',
      RECEIPT_NUMBER.as('receipt_number'),
      'reversals.reversed_on',
      'reversals.reason as reversal_reason',
      'reversals.replacement_id',
    ]);
}

export function getContribution(db: Database, contributionId: string): Promise<Contribution> {
  return selectContributions(db)
    .where('contributions.id', '=', contributionId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listContributions(
  { db, fundId }: FundContext,
  input: InputOf<typeof contributionEndpoints.listContributions>,
): Promise<Page<Contribution>> {
  let query = selectContributions(db).where('contributions.fund_id', '=', fundId);
  if (input.year)
    query = query.where(isInPeriod('contributions.received_on', { year: input.year }));
  return fetchPage(query, input, {
    direction: 'desc',
    keys: { 'contributions.received_on': 'day', 'contributions.sequence': 'integer' },
  });
}

export function getPayInDetails({ db, fundId }: FundContext): Promise<PayInDetails> {
  return db
    .selectFrom(['funds', 'organisation'])
    .select([
      'funds.reference',
      'organisation.legal_name as payee_name',
      'organisation.pay_in_instructions as instructions',
    ])
    .where('funds.id', '=', fundId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
