import type { MissionMatch } from '@philanthropy/core/mission-matches/endpoints';
import type { GivingProfile } from './get-giving-profile';
import type { Candidate } from './list-candidates';

const MAX_MATCHES: Record<MissionMatch['kind'], number> = { nonprofit: 5, pool: 2, guide: 2 };

/** Strongest first. */
const REASONS: readonly MissionMatch['reason'][] = ['past_region', 'focus_cause', 'past_cause'];

function getReason(
  profile: GivingProfile,
  cause: string,
  region: string | null,
): MissionMatch['reason'] {
  if (profile.recentGrants.some((grant) => grant.cause === cause && grant.region === region))
    return 'past_region';
  return profile.focusCauses.includes(cause) ? 'focus_cause' : 'past_cause';
}

function compareByReason(left: MissionMatch, right: MissionMatch): number {
  return REASONS.indexOf(left.reason) - REASONS.indexOf(right.reason);
}

/** Reorders `matches` so that every cause appears once before any cause appears again. */
function interleaveCauses(matches: MissionMatch[]): MissionMatch[] {
  const countsByCause = new Map<string, number>();
  const rankedMatches = matches.map((match) => {
    const rankInCause = countsByCause.get(match.cause) ?? 0;
    countsByCause.set(match.cause, rankInCause + 1);
    return { match, rankInCause };
  });
  return rankedMatches
    .sort((left, right) => left.rankInCause - right.rankInCause)
    .map(({ match }) => match);
}

/** The best few `candidates`, each once and with its strongest reason. */
export function pickMatches(
  profile: GivingProfile,
  kind: MissionMatch['kind'],
  candidates: readonly Candidate[],
): MissionMatch[] {
  const matchesById = new Map<string, MissionMatch>();
  for (const { id, title, causes, region = null } of candidates) {
    const [strongestMatch] = causes
      .filter((cause) => profile.causes.includes(cause))
      .map((cause) => ({
        kind,
        id,
        title,
        region,
        cause,
        reason: getReason(profile, cause, region),
      }))
      .sort(compareByReason);
    if (strongestMatch) matchesById.set(id, strongestMatch);
  }
  return interleaveCauses([...matchesById.values()].sort(compareByReason)).slice(
    0,
    MAX_MATCHES[kind],
  );
}
