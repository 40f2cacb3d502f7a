/** Tells a contribution from a grant in the `id` parameter of the Fund & history screen. */
export const CONTRIBUTION_ID_PREFIX = 'contribution-';

export function getContributionPath(contributionId: string): `/fund?id=${string}` {
  return `/fund?id=${CONTRIBUTION_ID_PREFIX}${contributionId}`;
}
