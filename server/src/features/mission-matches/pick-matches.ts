import type { MissionMatch } from '@philanthropy/core/mission-matches/endpoints';
import type { GivingProfile } from './get-giving-profile';
import type { Candidate } from './list-candidates';

const MAX_MATCHES: Record<MissionMatch['kind'], number> = { nonprofit: 4, pool: 2, guide: 2 };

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

interface RankableMatch extends MissionMatch {
  /** The index of `cause` among the candidate's causes, of which the first is its main one. */
  causeIndex: number;
}

function compareByFit(left: RankableMatch, right: RankableMatch): number {
  return (
    REASONS.indexOf(left.reason) - REASONS.indexOf(right.reason) ||
    left.causeIndex - right.causeIndex
  );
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
  const matchesById = new Map<string, RankableMatch>();
  for (const { causes, region = null, ...candidate } of candidates) {
    const [bestMatch] = causes
      .map((cause, causeIndex) => ({ ...candidate, kind, region, cause, causeIndex }))
      .filter(({ cause }) => profile.causes.includes(cause))
      .map((match) => ({ ...match, reason: getReason(profile, match.cause, region) }))
      .sort(compareByFit);
    if (bestMatch) matchesById.set(candidate.id, bestMatch);
  }
  const matches = [...matchesById.values()].sort(compareByFit);
  return interleaveCauses(matches).slice(0, MAX_MATCHES[kind]);
}
