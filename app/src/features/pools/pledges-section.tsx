import type { Fund } from '@philanthropy/core/funds/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useFlags } from '@/features/flags/use-flags';
import { useAmountFormatter } from '@/ui/amount';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { LeavePoolButton } from './leave-pool-button';

/** The fund's open pledges, if it has any. An owner can leave one here even with pools switched off. */
export function PledgesSection({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const flags = useFlags();
  const pledges = useApiList(poolEndpoints.listFundPledges, { fund_id: fund.id, limit: 10 });
  if (fund.pledged_minor === 0 && !pledges.data?.length) return null;

  return (
    <Section title="Pledges">
      <InlineList
        list={pledges}
        emptyMessage="No open pledges."
        describeRow={({ pool_id, pool_name, amount_minor, unfulfilled_minor, currency }) => ({
          title: pool_name,
          subtitle: `${formatAmount(unfulfilled_minor, currency)} left to grant, of ${formatAmount(amount_minor, currency)}`,
          onPress: flags.pools ? () => router.push(`/pools?id=${pool_id}`) : undefined,
          accessory: fund.my_role === 'owner' && (
            <LeavePoolButton
              variant="plain"
              label="Leave"
              accessibleLabel={`Leave ${pool_name}`}
              poolId={pool_id}
              fundId={fund.id}
            />
          ),
        })}
      />
    </Section>
  );
}
