import {
  overviewEndpoints,
  type GrantSummary,
} from '@philanthropy/core/delegates/overview-endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { useAllItems } from '@/api/queries';
import { sortFunds, useMyFunds } from '@/features/funds/selected-fund';

export interface SummarizedFund extends Fund {
  /** Missing while it loads and offline, when the stored balances still show. */
  summary: GrantSummary | undefined;
}

export function useSummarizedFunds(): SummarizedFund[] {
  const funds = useMyFunds().data ?? [];
  const summaries = useAllItems(overviewEndpoints.listGrantSummaries, {}).data ?? [];
  const summariesByFundId = new Map(summaries.map((summary) => [summary.fund_id, summary]));
  return sortFunds(funds).map((fund) => ({ ...fund, summary: summariesByFundId.get(fund.id) }));
}
