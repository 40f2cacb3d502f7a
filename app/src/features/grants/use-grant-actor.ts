import type { GrantActor } from '@philanthropy/core/grants/rules';
import { useMyFunds } from '@/features/funds/selected-fund';
import { useCurrentUser } from '@/session/current-user';

/** The user as the grant rules see them, for the fund `fundId`. */
export function useGrantActor(fundId: string): GrantActor {
  const { id, role } = useCurrentUser();
  const fund = useMyFunds().data?.find((candidate) => candidate.id === fundId);
  return { id, role, fundRole: fund?.my_role ?? null };
}
