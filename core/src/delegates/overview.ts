import type { Fund } from '../funds/schemas';
import { getMinimumGrant } from '../grants/rules';
import type { GrantSummary } from './overview-endpoints';

export type AttentionItem =
  | { kind: 'overdrawn' | 'low_available' | 'pending' }
  | { kind: 'awaiting_owner' | 'recently_declined'; grantCount: number };

/** What needs attention in `fund`, most urgent first. Offline there is no `summary`. */
export function listAttentionItems(
  fund: Pick<Fund, 'status' | 'currency' | 'available_minor'>,
  summary: Pick<GrantSummary, 'awaiting_owner_count' | 'recently_declined_count'> | undefined,
): AttentionItem[] {
  if (fund.status === 'pending') return [{ kind: 'pending' }];
  if (fund.status !== 'active') return [];

  const items: AttentionItem[] = [];
  if (fund.available_minor < 0) items.push({ kind: 'overdrawn' });
  if (summary?.awaiting_owner_count)
    items.push({ kind: 'awaiting_owner', grantCount: summary.awaiting_owner_count });
  if (summary?.recently_declined_count)
    items.push({ kind: 'recently_declined', grantCount: summary.recently_declined_count });
  if (fund.available_minor >= 0 && fund.available_minor < getMinimumGrant(fund.currency))
    items.push({ kind: 'low_available' });
  return items;
}

/** Currencies are never added together, so every total is taken within one of these groups. */
export function groupByCurrency<F extends { currency: string }>(
  funds: readonly F[],
): { currency: string; funds: F[] }[] {
  const currencies = [...new Set(funds.map((fund) => fund.currency))].sort();
  return currencies.map((currency) => ({
    currency,
    funds: funds.filter((fund) => fund.currency === currency),
  }));
}
