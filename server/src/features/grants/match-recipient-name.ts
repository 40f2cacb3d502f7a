import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/connect';
import {
  buildTermConditions,
  buildTermCriteria,
  estimateIsCommon,
} from '../nonprofits/match-conditions';

/** Above this, testing each grant in order costs less than collecting those of every match. */
const MAX_LISTED_NONPROFITS = 5000;

/** A condition on grants joined with nonprofits: the recipient matches `q`, as in the search. */
export async function matchRecipientName(db: Database, q: string): Promise<Expression<boolean>> {
  const termConditions = buildTermConditions(buildTermCriteria(q));
  if (!termConditions) return sql.lit(false);

  const { isCommon } = await db
    .selectNoFrom(
      sql<boolean>`${estimateIsCommon(termConditions.isInfix, MAX_LISTED_NONPROFITS)}`.as(
        'isCommon',
      ),
    )
    .executeTakeFirstOrThrow();
  if (isCommon) return termConditions.isMatch;

  const nonprofitIds = db.selectFrom('nonprofits').select('id');
  const matches = await nonprofitIds
    .where(termConditions.isPrefix)
    .unionAll(nonprofitIds.where(termConditions.isInfix))
    .limit(MAX_LISTED_NONPROFITS + 1)
    .execute();
  if (matches.length > MAX_LISTED_NONPROFITS) return termConditions.isMatch;
  return sql`grants.nonprofit_id = ANY(${matches.map(({ id }) => id)})`;
}
