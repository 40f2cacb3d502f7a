import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import type { NonprofitIdentity } from '@philanthropy/core/suggestions/endpoints';
import { sql } from 'kysely';
import type { Transaction } from '../../db/connect';
import { getToday, type CallerContext } from '../../services';
import { buildSearchText } from '../nonprofits/derived-columns';
import { isEligibleOn, selectNonprofitSummaries } from '../nonprofits/queries';

const MAX_CANDIDATES_PER_SCAN = 100;
const MIN_NAME_SIMILARITY = 0.5;
const MAX_SIMILAR_NONPROFITS = 6;

// These are the expressions of the indexes nonprofits_name_key and nonprofits_registration_key.
const STORED_NAME_KEY = sql<string>`get_name_key(search_text)`;
const STORED_REGISTRATION_KEY = sql<string | null>`get_registration_key(search_text)`;

function buildKeys({ name, registration_id }: NonprofitIdentity) {
  const searchText = buildSearchText(name, registration_id ?? null);
  return {
    nameKey: sql<string>`get_name_key(${searchText})`,
    registrationKey: sql<string | null>`get_registration_key(${searchText})`,
  };
}

/**
 * Finds and locks the one nonprofit that `identity` certainly names: by its registration ID, or
 * else by a name that is unique in its country and has no conflicting registration ID.
 */
export async function lockExactDuplicate(
  transaction: Transaction,
  context: CallerContext,
  identity: NonprofitIdentity,
): Promise<{ id: string; eligible: boolean } | undefined> {
  const { nameKey, registrationKey } = buildKeys(identity);
  const query = transaction
    .selectFrom('nonprofits')
    .select(['id', isEligibleOn(getToday(context)).as('eligible')])
    .where('country', '=', identity.country)
    .forNoKeyUpdate()
    .limit(2);

  const [registered] = await query.where(STORED_REGISTRATION_KEY, '=', registrationKey).execute();
  if (registered) return registered;

  const nameMatches = await query
    .where(STORED_NAME_KEY, '=', nameKey)
    .where(sql<boolean>`(${STORED_REGISTRATION_KEY} IS NULL OR ${registrationKey} IS NULL)`)
    .execute();
  return nameMatches.length === 1 ? nameMatches[0] : undefined;
}

/**
 * Trigram similarity over a whole register takes seconds. So the candidates come from three
 * bounded index scans: the same registration ID, and the nearest names on each side.
 */
export async function findSimilarNonprofits(
  context: CallerContext,
  identity: NonprofitIdentity,
): Promise<{ nonprofits: NonprofitSummary[] }> {
  const { nameKey, registrationKey } = buildKeys(identity);
  const scan = context.db
    .selectFrom('nonprofits')
    .select('id')
    .where('country', '=', identity.country)
    .limit(MAX_CANDIDATES_PER_SCAN);
  const candidateIds = sql<string>`(
    ${scan.where(STORED_REGISTRATION_KEY, '=', registrationKey)}
    UNION ${scan.where(STORED_NAME_KEY, '>=', nameKey).orderBy(STORED_NAME_KEY, 'asc')}
    UNION ${scan.where(STORED_NAME_KEY, '<', nameKey).orderBy(STORED_NAME_KEY, 'desc')})`;
  // The same registration ID outranks any name, whose similarity is at most 1.
  const score = sql<number>`CASE WHEN ${STORED_REGISTRATION_KEY} = ${registrationKey} THEN 2
    ELSE similarity(${STORED_NAME_KEY}, ${nameKey}) END`;

  let query = selectNonprofitSummaries(context)
    .where('nonprofits.id', 'in', candidateIds)
    .where(score, '>=', MIN_NAME_SIMILARITY);
  if (context.caller.role === 'member') query = query.where('vetted_on', 'is not', null);

  return {
    nonprofits: await query
      .orderBy(score, 'desc')
      .orderBy('search_text')
      .limit(MAX_SIMILAR_NONPROFITS)
      .execute(),
  };
}
