import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { isFundOpen } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { Database } from '../../db/connect';
import { buildContainsPattern } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { CallerContext } from '../../services';

const FUND_PAGE_KEYS = { 'funds.sequence': 'integer' } as const;

function selectFunds({ db, caller }: CallerContext) {
  return db
    .selectFrom('funds')
    .innerJoin('users as owners', 'owners.id', 'funds.owner_id')
    .leftJoin('fund_access', (join) =>
      join.onRef('fund_access.fund_id', '=', 'funds.id').on('fund_access.user_id', '=', caller.id),
    )
    .selectAll('funds')
    .select(['owners.display_name as owner_name', 'fund_access.role as my_role']);
}

export function getFund(context: CallerContext, fundId: string): Promise<Fund> {
  return selectFunds(context)
    .where('funds.id', '=', fundId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listMyFunds(
  context: CallerContext,
  input: InputOf<typeof fundEndpoints.listMyFunds>,
): Promise<Page<Fund>> {
  let query = selectFunds(context).where('fund_access.user_id', '=', context.caller.id);
  if (input.fund_id) query = query.where('funds.id', '=', input.fund_id);
  return fetchPage(query, input, { direction: 'desc', keys: FUND_PAGE_KEYS });
}

export function searchFunds(
  context: CallerContext,
  input: InputOf<typeof fundEndpoints.searchFunds>,
): Promise<Page<Fund>> {
  let query = selectFunds(context);
  if (input.status) query = query.where('funds.status', '=', input.status);
  if (input.owner_id) query = query.where('funds.owner_id', '=', input.owner_id);
  if (input.q) {
    const pattern = buildContainsPattern(input.q);
    // Banks often drop the hyphen of a reference.
    const reference = input.q.toUpperCase().replace(/^F[- ]?/, 'F-');
    query = query.where((where) =>
      where('funds.search_name', 'like', pattern)
        .or('owners.search_name', 'like', pattern)
        .or('funds.reference', '=', reference),
    );
  }
  // Pending funds are a queue, so the oldest comes first.
  return fetchPage(query, input, {
    direction: input.status === 'pending' ? 'asc' : 'desc',
    keys: FUND_PAGE_KEYS,
  });
}

/** The owner and the delegates who have accepted. */
export async function listFundUserIds(db: Database, fundId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('fund_access')
    .select('user_id')
    .where('fund_id', '=', fundId)
    .execute();
  return rows.flatMap((row) => row.user_id ?? []);
}

export async function hasOpenFund(db: Database, ownerId: string): Promise<boolean> {
  const ownFunds = await db
    .selectFrom('funds')
    .select('status')
    .where('owner_id', '=', ownerId)
    .execute();
  return ownFunds.some(isFundOpen);
}
