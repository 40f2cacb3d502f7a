import type { MissionMatch } from '@philanthropy/core/mission-matches/endpoints';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { readFlags } from '../../db/flags';
import { getToday, type FundContext } from '../../services';
import type { GivingProfile } from './get-giving-profile';

const MAX_CANDIDATES_PER_SCAN = 40;
const MAX_SUMMARY_LENGTH = 300;

const DESCRIPTION_AS_SUMMARY = sql<string>`left(description, ${MAX_SUMMARY_LENGTH})`.as('summary');

export interface Candidate extends Pick<MissionMatch, 'id' | 'title' | 'summary'> {
  causes: string[];
  region?: string;
}

/** For each cause, the most recently vetted eligible nonprofits that have no grant from the fund. */
export function listNonprofitCandidates(
  context: FundContext,
  profile: GivingProfile,
): Promise<Candidate[]> {
  const { db, fundId } = context;
  const eligibleNonprofits = db
    .selectFrom('nonprofits')
    .select(['id', 'name as title', 'causes', 'region', DESCRIPTION_AS_SUMMARY])
    .where('eligible_until', '>=', getToday(context))
    .where(
      sql<boolean>`NOT EXISTS (SELECT FROM grants WHERE nonprofit_id = nonprofits.id AND fund_id = ${fundId})`,
    )
    .orderBy('eligible_until', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_CANDIDATES_PER_SCAN);
  // With one scan for each cause, the planner can choose the index that suits its frequency.
  const scans = profile.causes.map((cause) =>
    eligibleNonprofits.where('causes', '@>', sql.val([cause])),
  );
  const candidates = sql<Candidate>`(${sql.join(scans, sql` UNION ALL `)})`.as('candidates');
  return db.selectFrom(candidates).selectAll().execute();
}

/** The open pools in the fund's currency that it has not joined. */
export async function listPoolCandidates(
  { db, fundId }: FundContext,
  profile: GivingProfile,
): Promise<Candidate[]> {
  if (!(await readFlags(db)).pools) return [];
  return db
    .selectFrom('pools')
    .select(['id', 'name as title', 'causes', DESCRIPTION_AS_SUMMARY])
    .where('status', '=', 'open')
    .where('currency', '=', profile.currency)
    .where('causes', '&&', sql.val(profile.causes))
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM pool_pledges WHERE pool_id = pools.id AND fund_id = ${fundId} AND ended_at IS NULL
      )`,
    )
    .orderBy('sequence', 'desc')
    .limit(MAX_CANDIDATES_PER_SCAN)
    .execute();
}

export function listGuideCandidates(db: Database, profile: GivingProfile): Promise<Candidate[]> {
  return db
    .selectFrom('resources')
    .select(['id', 'title', 'summary', 'causes'])
    .where('kind', '=', 'guide')
    .where('published_at', 'is not', null)
    .where('causes', '&&', sql.val(profile.causes))
    .orderBy('published_at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(MAX_CANDIDATES_PER_SCAN)
    .execute();
}
