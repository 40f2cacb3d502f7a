import type { FundRole } from '@philanthropy/core/api/access';
import type { DelegateRole } from '@philanthropy/core/delegates/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { joinDetails } from '@/ui/list-row';

export const ROLE_LABELS: Record<FundRole, string> = {
  owner: 'Your fund',
  recommend: 'Can recommend',
  view: 'View only',
};

export const ROLE_DESCRIPTIONS: Record<DelegateRole, string> = {
  view: 'See the balance, history and reports.',
  recommend: 'See the balance, history and reports, and recommend grants.',
};

/** Whose fund it is, and what the user can do in it. */
export function describeFundRole({ my_role, owner_name }: Fund): string {
  return joinDetails(my_role !== 'owner' && owner_name, my_role && ROLE_LABELS[my_role]);
}
