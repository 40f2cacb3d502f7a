import type { Database } from '../../db/connect';

const RECENT_GRANT_COUNT = 200;
const MAX_PAST_CAUSES = 3;

export interface GivingProfile {
  currency: string;
  focusCauses: string[];
  /** The focus causes, then the other causes to which the fund gave most recently. */
  causes: string[];
  recentGrants: { cause: string; region: string }[];
}

export async function getGivingProfile(db: Database, fundId: string): Promise<GivingProfile> {
  const [fund, recentGrants] = await Promise.all([
    db
      .selectFrom('funds')
      .select(['currency', 'focus_causes'])
      .where('id', '=', fundId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('grants')
      .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
      .select(['grants.cause', 'nonprofits.region'])
      .where('grants.fund_id', '=', fundId)
      .where('grants.status', '=', 'paid')
      .orderBy('grants.history_on', 'desc')
      .orderBy('grants.sequence', 'desc')
      .limit(RECENT_GRANT_COUNT)
      .execute(),
  ]);

  const focusCauses = fund.focus_causes;
  const pastCauses = [...new Set(recentGrants.map((grant) => grant.cause))]
    .filter((cause) => !focusCauses.includes(cause))
    .slice(0, MAX_PAST_CAUSES);
  // Two records with the cause `other` have nothing in common.
  const causes = [...focusCauses, ...pastCauses].filter((cause) => cause !== 'other');
  return { currency: fund.currency, focusCauses, causes, recentGrants };
}
