import { addDays } from '@philanthropy/core/calendar/day';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { convertMajorToMinor } from '@philanthropy/core/money/currencies';
import { reviewFlagEndpoints } from '@philanthropy/core/review-flags/endpoints';
import {
  DUPLICATE_WINDOW_DAYS,
  listReviewFlags,
  RECENT_GRANT_COUNT,
  type ReviewFacts,
  type ReviewFlag,
} from '@philanthropy/core/review-flags/rules';
import type { Database } from '../../db/connect';
import { defineRoute } from '../../http/route';
import type { Services } from '../../services';
import type { Feature } from '../feature';
import { getGrantForStaff } from '../grants/get-grant-for-staff';
import { getOrganisation } from '../organisation/queries';

async function readReviewFacts(db: Database, grant: Grant): Promise<ReviewFacts> {
  const otherGrants = db.selectFrom('grants').select('amount_minor').where('id', '<>', grant.id);
  const givenGrants = otherGrants.where('status', 'in', ['approved', 'paid']);
  const grantsToNonprofit = givenGrants.where('nonprofit_id', '=', grant.nonprofit_id).limit(1);

  const [anyFundGrant, thisFundGrant, similarGrant, recentGrants, acceptance, organisation] =
    await Promise.all([
      grantsToNonprofit.executeTakeFirst(),
      grantsToNonprofit.where('fund_id', '=', grant.fund_id).executeTakeFirst(),
      otherGrants
        .where('fund_id', '=', grant.fund_id)
        .where('nonprofit_id', '=', grant.nonprofit_id)
        .where('amount_minor', '=', grant.amount_minor)
        .where('status', 'in', ['submitted', 'approved', 'paid'])
        .where('submitted_on', '>=', addDays(grant.submitted_on, -DUPLICATE_WINDOW_DAYS))
        .where('submitted_on', '<=', addDays(grant.submitted_on, DUPLICATE_WINDOW_DAYS))
        .limit(1)
        .executeTakeFirst(),
      givenGrants
        .where('fund_id', '=', grant.fund_id)
        .orderBy('history_on', 'desc')
        .limit(RECENT_GRANT_COUNT)
        .execute(),
      db
        .selectFrom('activity')
        .select('created_at')
        .where('kind', '=', 'delegate.accepted')
        .where('fund_id', '=', grant.fund_id)
        .where('actor_id', '=', grant.recommended_by)
        .orderBy('created_at', 'desc')
        .limit(1)
        .executeTakeFirst(),
      getOrganisation(db),
    ]);

  return {
    amount: grant.amount_minor,
    submittedAt: grant.submitted_at,
    hasGrantFromAnyFund: anyFundGrant !== undefined,
    hasGrantFromThisFund: thisFundGrant !== undefined,
    hasSimilarGrant: similarGrant !== undefined,
    recentAmounts: recentGrants.map((row) => row.amount_minor),
    defaultLargeAmount: convertMajorToMinor(
      organisation.two_person_threshold_major,
      grant.currency,
    ),
    delegateSince: acceptance?.created_at,
  };
}

async function getReviewFlags(
  { db }: Services,
  { id }: { id: string },
): Promise<{ flags: ReviewFlag[] }> {
  const grant = await getGrantForStaff(db, id);
  return { flags: listReviewFlags(await readReviewFacts(db, grant)) };
}

export const reviewFlagsFeature: Feature = {
  routes: [defineRoute(reviewFlagEndpoints.getReviewFlags, getReviewFlags)],
};
