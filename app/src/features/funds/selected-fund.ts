import { hasFundRole } from '@philanthropy/core/api/access';
import { pickDefaultFund } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { createStoredAtom } from '@/platform/stored-atoms';
import { myFundsOptions } from '@/session/stored-queries';

export const selectedFundIdAtom = createStoredAtom<string | undefined>(
  'selected-fund-id',
  undefined,
);

/** The funds that the user owns or advises. The shell refreshes them at every navigation. */
export function useMyFunds(): UseQueryResult<Fund[]> {
  return useQuery({ ...myFundsOptions, refetchOnMount: false });
}

/** The fund that the Giving screens are about. */
export function useSelectedFund(): Fund | undefined {
  const funds = useMyFunds().data ?? [];
  const selectedId = useAtomValue(selectedFundIdAtom);
  return funds.find((fund) => fund.id === selectedId) ?? pickDefaultFund(funds) ?? funds[0];
}

export function canRecommend(fund: Fund | undefined): fund is Fund {
  return fund !== undefined && hasFundRole(fund.my_role, 'recommend');
}

/** The user's own funds first, and then by name. */
export function sortFunds(funds: readonly Fund[]): Fund[] {
  const getRank = (fund: Fund): number => (fund.my_role === 'owner' ? 0 : 1);
  return [...funds].sort(
    (left, right) => getRank(left) - getRank(right) || left.name.localeCompare(right.name),
  );
}
