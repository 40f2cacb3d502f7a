import {
  missionMatchEndpoints,
  type MissionMatch,
} from '@philanthropy/core/mission-matches/endpoints';
import { defineRoute } from '../../http/route';
import type { FundContext } from '../../services';
import type { Feature } from '../feature';
import { getGivingProfile } from './get-giving-profile';
import {
  listGuideCandidates,
  listNonprofitCandidates,
  listPoolCandidates,
} from './list-candidates';
import { pickMatches } from './pick-matches';

async function getMissionMatches(context: FundContext): Promise<{ matches: MissionMatch[] }> {
  const profile = await getGivingProfile(context.db, context.fundId);
  if (profile.causes.length === 0) return { matches: [] };

  const [nonprofits, pools, guides] = await Promise.all([
    listNonprofitCandidates(context, profile),
    listPoolCandidates(context, profile),
    listGuideCandidates(context.db, profile),
  ]);
  return {
    matches: [
      ...pickMatches(profile, 'nonprofit', nonprofits),
      ...pickMatches(profile, 'pool', pools),
      ...pickMatches(profile, 'guide', guides),
    ],
  };
}

export const missionMatchesFeature: Feature = {
  routes: [defineRoute(missionMatchEndpoints.getMissionMatches, getMissionMatches)],
};
